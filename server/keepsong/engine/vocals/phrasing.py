"""Split vocal lines into phrases: the runs of words that are sung without a rest."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import accumulate, pairwise

from keepsong.engine.composition.model import Delivery, Note, VocalLine, VocalPart
from keepsong.engine.lyrics.model import Singer
from keepsong.engine.pronunciation.model import VOWELS, SpokenWord, Word

MIN_REST_SECONDS = 0.12  # A shorter gap inside a line is sung legato.
RELEASE_SECONDS = 0.05  # Time between a phrase's last phone and the next phrase's first.
ONSET_CONSONANT_SECONDS = 0.08
MIN_ONSET_SECONDS = 0.04
MAX_ONSET_SECONDS = 0.22
MIN_LAST_NOTE_SHARE = 0.7  # Of a last note that is shortened for the next phrase's consonants.
MAX_RAPPED_LAST_NOTE_SECONDS = 0.4
# Rounding makes the repeats of a phrase compare equal, so that they are rendered once.
TIME_DECIMALS = 4


@dataclass(frozen=True)
class Phrase:
    words: tuple[Word, ...]
    singer: Singer
    parts: tuple[VocalPart, ...]  # The lead, then the harmonies. Times count from start_seconds.
    start_seconds: float  # The start of the first note in the song.
    rest_seconds: float = 0.0  # The silence before start_seconds.

    @property
    def spoken_words(self) -> tuple[SpokenWord, ...]:
        return tuple(spoken_word for word in self.words for spoken_word in word.spoken_words)

    @property
    def end_seconds(self) -> float:
        return self.start_seconds + self.parts[0].notes[-1].end_seconds

    @property
    def max_onset_seconds(self) -> float:
        """The time available for the consonants before the first note."""
        available_seconds = round(self.rest_seconds - RELEASE_SECONDS, 2)
        return min(max(available_seconds, MIN_ONSET_SECONDS), MAX_ONSET_SECONDS)


def plan_phrases(lines: Sequence[VocalLine]) -> list[Phrase]:
    """Return the phrases of lines, each ending in time for the next one's initial consonants."""
    phrases = [phrase for line in lines for phrase in _split_line(line)]
    deadlines = [*map(_estimate_entry_seconds, phrases), float("inf")][1:]
    planned_phrases: list[Phrase] = []
    for phrase, deadline in zip(phrases, deadlines, strict=True):
        previous_end = planned_phrases[-1].end_seconds if planned_phrases else 0.0
        parts = tuple(_shorten_part(part, deadline - phrase.start_seconds) for part in phrase.parts)
        rest_seconds = phrase.start_seconds - previous_end
        planned_phrases.append(replace(phrase, parts=parts, rest_seconds=rest_seconds))
    return planned_phrases


def _split_line(line: VocalLine) -> Iterator[Phrase]:
    notes = line.lead.syllable_notes
    offsets = list(accumulate((len(word.syllables) for word in line.words), initial=0))
    rest_indexes = [
        word_index
        for word_index, offset in enumerate(offsets[1:-1], start=1)
        if notes[offset][0].start_seconds - notes[offset - 1][-1].end_seconds >= MIN_REST_SECONDS
    ]
    for start, end in pairwise([0, *rest_indexes, len(line.words)]):
        syllable_slice = slice(offsets[start], offsets[end])
        start_seconds = notes[offsets[start]][0].start_seconds
        parts = tuple(
            slice_part(part, syllable_slice, start_seconds) for part in (line.lead, *line.harmonies)
        )
        yield Phrase(line.words[start:end], line.singer, parts, start_seconds)


def slice_part(part: VocalPart, syllable_slice: slice, origin_seconds: float) -> VocalPart:
    """Return the syllables of part in syllable_slice, with times that count from origin_seconds."""
    syllable_notes = tuple(
        tuple(_shift_note(note, origin_seconds) for note in notes)
        for notes in part.syllable_notes[syllable_slice]
    )
    return replace(part, syllable_notes=syllable_notes)


def _shift_note(note: Note, origin_seconds: float) -> Note:
    return replace(
        note,
        start_seconds=round(note.start_seconds - origin_seconds, TIME_DECIMALS),
        duration_seconds=round(note.duration_seconds, TIME_DECIMALS),
    )


def _shorten_part(part: VocalPart, deadline_seconds: float) -> VocalPart:
    *melisma, note = part.syllable_notes[-1]
    duration = min(note.duration_seconds, deadline_seconds - note.start_seconds)
    duration = max(duration, MIN_LAST_NOTE_SHARE * note.duration_seconds)
    if part.delivery is Delivery.RAPPED:
        duration = min(duration, MAX_RAPPED_LAST_NOTE_SECONDS)
    last_notes = (*melisma, replace(note, duration_seconds=round(duration, TIME_DECIMALS)))
    return replace(part, syllable_notes=(*part.syllable_notes[:-1], last_notes))


def _estimate_entry_seconds(phrase: Phrase) -> float:
    phones = phrase.words[0].syllables[0].phones
    consonant_count = next(index for index, phone in enumerate(phones) if phone in VOWELS)
    return phrase.start_seconds - consonant_count * ONSET_CONSONANT_SECONDS - RELEASE_SECONDS
