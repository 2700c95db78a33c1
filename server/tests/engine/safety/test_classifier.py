import pytest

from keepsong.engine.safety.classifier import score_passages


def test_score_does_not_depend_on_the_other_passages():
    passage = ("i", "will", "hurt", "you")
    scores = score_passages([("la",) * 30, passage])
    assert scores[1] == pytest.approx(score_passages([passage])[0], abs=1e-4)


def test_unknown_word_has_the_score_of_a_given_name():
    first, second = score_passages([("kill", "zxqv"), ("kill", "greg")])
    assert first == pytest.approx(second, abs=1e-4)
