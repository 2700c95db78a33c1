"""Choice among the wordings of a frame."""

import random
from itertools import chain, cycle

from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.prosody import (
    MAX_LINE_SYLLABLES,
    MIN_LINE_SYLLABLES,
    count_syllables,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import FRAMES


class FramePicker:
    """Returns the wordings of each frame in a random rotation, to avoid repeats."""

    def __init__(self, stream: random.Random) -> None:
        self._rotations = {
            name: cycle(stream.sample(wordings, len(wordings))) for name, wordings in FRAMES.items()
        }

    def pick_wording(self, frame: str, fragment: str = "") -> str:
        """Return the next wording that fits one line with fragment, or that is a line itself."""
        wordings = [next(self._rotations[frame]), *FRAMES[frame]]
        syllable_count = count_syllables(fragment)
        min_syllables = MIN_LINE_SYLLABLES if fragment else 0
        fitting_wordings = (
            wording
            for wording in (*wordings, *FRAMES.get(f"{frame}_long", ()))
            if min_syllables <= syllable_count + count_syllables(wording) <= MAX_LINE_SYLLABLES
        )
        whole_lines = filter(can_be_line, wordings if syllable_count <= MAX_LINE_SYLLABLES else ())
        return next(chain(fitting_wordings, whole_lines), min(wordings, key=count_syllables))


def can_be_line(wording: str) -> bool:
    ends_with_function_word = wording.rpartition(" ")[2] in FUNCTION_WORDS
    return count_syllables(wording) >= MIN_LINE_SYLLABLES and not ends_with_function_word
