import pytest

from keepsong.engine.safety.passages import MAX_PASSAGE_LENGTH, split_passages, split_tokens


def build_tokens(line_length):
    words = [f"w{index}" + ("\n" if index % line_length == 0 else "") for index in range(1, 201)]
    return split_tokens(" ".join(words))


def test_adjacent_separators_become_one_token():
    assert split_tokens("\nhi\nsam . .\nbye .") == ("hi", ",", "sam", ".", "bye")


@pytest.mark.parametrize("line_length", [1, 7, 25, 1000])
def test_no_passage_exceeds_the_maximum_length(line_length):
    assert max(map(len, split_passages(build_tokens(line_length)))) <= MAX_PASSAGE_LENGTH


@pytest.mark.parametrize("line_length", [1, 7, 25, 1000])
def test_every_word_is_in_a_passage(line_length):
    tokens = build_tokens(line_length)
    assert set().union(*split_passages(tokens)) == set(tokens)


def test_passages_consist_of_whole_lines():
    passages = list(split_passages(build_tokens(line_length=5)))
    assert [(passage[0], passage[-1]) for passage in passages[:2]] == [
        ("w1", "w25"),
        ("w16", "w40"),
    ]
