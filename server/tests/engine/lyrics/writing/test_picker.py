import random

import pytest

from keepsong.engine.lyrics.writing.assembly.candidates import Filler, list_unfilled_candidates
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker

SPECIFICITIES = {"I could sing all day about <detail>": 1, "I think of <detail>": 0}


@pytest.mark.parametrize(
    ("detail", "expected"),
    [
        ("Rome", "I could sing all day about Rome"),
        ("the way you sing to the cat", "I think of the way you sing to the cat"),
    ],
)
def test_cheapest_phrase_wins_unless_its_filler_does_not_fit(detail, expected):
    unfilled = [
        candidate
        for template, specificity in SPECIFICITIES.items()
        for candidate in list_unfilled_candidates(template, specificity, is_past=False)
    ]
    picker = PhrasePicker(random.Random(1), temperature=0)
    assert picker.pick_filled_candidate(unfilled, {"detail": [Filler(detail)]}).lines == (expected,)


def test_phrase_that_shares_a_line_with_an_earlier_one_is_avoided():
    picker = PhrasePicker(random.Random(1), temperature=0)
    picker.pick_lines(list_unfilled_candidates("I think of you", 0, is_past=False))
    candidates = [
        *list_unfilled_candidates("I think of you / The whole day through", 9, is_past=False),
        *list_unfilled_candidates("You're on my mind / All of the time", 0, is_past=False),
    ]
    assert picker.pick_lines(candidates) == ("You're on my mind", "All of the time")
