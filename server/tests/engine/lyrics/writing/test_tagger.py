import numpy as np
import pytest

from keepsong.engine.lyrics.writing.parsing.lexicon import create_token
from keepsong.engine.lyrics.writing.parsing.tagging.labels import Tag
from keepsong.engine.lyrics.writing.parsing.tagging.network import shift_rows
from keepsong.engine.lyrics.writing.parsing.tagging.tagger import predict_labels


def predict_words(text):
    words = text.split()
    return dict(zip(words, predict_labels(list(map(create_token, words))), strict=True))


@pytest.mark.parametrize(
    ("text", "expected"),
    [("she parks like a champion", Tag.VERB_S), ("we love the parks in spring", Tag.NOUN)],
)
def test_tag_depends_on_the_context(text, expected):
    assert np.argmax(predict_words(text)["parks"].tags) == expected


def test_pause_is_predicted_where_a_run_on_clause_starts():
    predictions = predict_words("we drove to the coast it was raining")
    pauses = [word for word, item in predictions.items() if item.pause_probability > 0.5]
    assert pauses == ["we", "it"]


def test_neighbor_in_another_passage_is_not_read():
    rows = np.array([[1], [2], [3], [4]])
    assert shift_rows(rows, np.array([0, 1, 0, 1]), 1).tolist() == [[2], [0], [4], [0]]
