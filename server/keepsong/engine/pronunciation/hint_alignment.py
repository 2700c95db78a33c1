"""Division of a hint's segments among the parts of a name."""

import re
from collections.abc import Sequence
from functools import cache

from keepsong.engine.pronunciation.english import look_up_word
from keepsong.engine.pronunciation.model import VOWELS
from keepsong.engine.pronunciation.phones import count_edits, split_phones
from keepsong.engine.pronunciation.respelling import transcribe_respelling
from keepsong.engine.pronunciation.spelling import fold_spelling, is_common_word
from keepsong.engine.pronunciation.terms import transcribe_name

# A name that has an "o", and no spelling of the vowel of "cow".
LONG_O_PATTERN = re.compile("(?!.*(?:a[ou]|o[uw])).*o.*")

Alignment = tuple[float, tuple[str | None, ...]]  # Cost, and a transcription for each name part.


def align_segments(parts: Sequence[str], segments: Sequence[str]) -> tuple[str | None, ...]:
    """Divide segments among the parts of a name, so that each part changes as little as possible.

    A part that gets no segment is None: "shi-VAWN" respells only the second part of "Aunt Siobhan".
    """
    defaults = list(map(transcribe_name, parts))

    @cache
    def align_remainder(part_index: int, start: int) -> Alignment:
        if part_index == len(parts):
            return (0 if start == len(segments) else float("inf"), ())
        part, default = parts[part_index], defaults[part_index]
        cost, remainder = align_remainder(part_index + 1, start)
        omission_cost = measure_omission_cost(part, default)
        alignments: list[Alignment] = [(cost + omission_cost, (None, *remainder))]
        part_segments = [resolve_segment(segment, part, default) for segment in segments]
        for end in range(start + 1, len(segments) + 1):
            transcription = transcribe_respelling(part_segments[start:end], default)
            cost, remainder = align_remainder(part_index + 1, end)
            cost += measure_distance(transcription, default)
            alignments.append((cost, (transcription, *remainder)))
        return min(alignments, key=lambda alignment: alignment[0])

    return align_remainder(0, 0)[1]


def resolve_segment(segment: str, part: str, default_transcription: str) -> str:
    """Respell a segment that has two readings with the one that fits the name part."""
    spelling, lowercase_segment = fold_spelling(part), segment.lower()
    if lowercase_segment.startswith("ge") and "jh" in default_transcription:  # Angie, unlike Geeta.
        resolved_segment = f"j{lowercase_segment[1:]}"
    elif lowercase_segment.endswith(("ow", "own")) and LONG_O_PATTERN.fullmatch(spelling):  # Chloe
        resolved_segment = lowercase_segment.replace("ow", "oh")
    elif segment == "A" and default_transcription.startswith("ey"):  # Eilidh, unlike Amir.
        resolved_segment = "ay"
    else:
        return segment
    return resolved_segment.upper() if segment[1:].isupper() else resolved_segment


def measure_omission_cost(part: str, transcription: str) -> float:
    """Return a cost that is higher for parts that are more likely to need a hint."""
    spelling = fold_spelling(part)
    if is_common_word(spelling):
        return 0.5
    return len(transcription.split()) * (0.4 if look_up_word(spelling) else 0.8)


def measure_distance(first_transcription: str, second_transcription: str) -> int:
    """Return the number of phones that differ, with all vowels counted as equal."""
    first, second = (
        ["vowel" if phone in VOWELS else phone for phone in split_phones(transcription)]
        for transcription in (first_transcription, second_transcription)
    )
    return count_edits(first, second)
