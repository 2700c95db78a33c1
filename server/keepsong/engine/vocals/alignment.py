"""Fit spoken phones to notes. A vowel starts on its note, so consonants precede the beat."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise

from keepsong.engine.composition.model import VocalPart
from keepsong.engine.vocals.frames import Contour, interpolate_knots
from keepsong.engine.vocals.phonetics import Excitation, Segment

MAX_CONSONANT_SHARE = 0.6  # The rest of a note is reserved for its vowel.
MAX_CONSONANT_SECONDS = 0.18
MIN_CONSONANT_SECONDS = 0.06  # Before a cluster is compressed to fit its note.
DOUBLED_CONSONANT_SECONDS = 0.025  # The first "s" of "this song", which is sung with one "s".
ONSET_STRETCH = 0.85  # For the consonants before a phrase's first note.
MAX_TRANSITION_STRETCH = 2.5  # Slower formant transitions turn into extra syllables.


@dataclass(frozen=True)
class AlignedPhone:
    spoken: Segment
    sung: Segment

    @property
    def spoken_sustain(self) -> tuple[float, float]:
        return self._find_sustain(self.spoken, self.spoken.duration_seconds)

    @property
    def sung_sustain(self) -> tuple[float, float]:
        # An obstruent's edges keep their spoken rate: a slowed burst turns "d" into "j".
        is_sonorant = self.sung.articulation.excitation is Excitation.VOICED
        stretch = MAX_TRANSITION_STRETCH if is_sonorant else 1
        limit_seconds = stretch * self.spoken.duration_seconds
        return self._find_sustain(self.sung, min(self.sung.duration_seconds, limit_seconds))

    @staticmethod
    def _find_sustain(segment: Segment, reference_seconds: float) -> tuple[float, float]:
        """Return the span of segment between the transitions of a phone of reference_seconds."""
        start_fraction, end_fraction = segment.articulation.sustain
        return (
            segment.start_seconds + start_fraction * reference_seconds,
            segment.end_seconds - (1 - end_fraction) * reference_seconds,
        )


def align_phones(
    segments: Sequence[Segment], part: VocalPart, max_onset_seconds: float
) -> list[AlignedPhone]:
    """Time segments, which have one vowel per syllable of part, without gaps."""
    vowel_indexes = [index for index, segment in enumerate(segments) if segment.is_vowel]
    durations = _fit_consonants(segments[: vowel_indexes[0]], ONSET_STRETCH, max_onset_seconds)
    beats = [notes[0].start_seconds for notes in part.syllable_notes]
    start_seconds = beats[0] - sum(durations)
    groups = [segments[start:end] for start, end in pairwise([*vowel_indexes, len(segments)])]
    ends = [*beats[1:], part.notes[-1].end_seconds]
    for group, notes, end in zip(groups, part.syllable_notes, ends, strict=True):
        durations += _fit_group(group, end - notes[0].start_seconds, end - notes[-1].start_seconds)
    spans = pairwise(accumulate(durations, initial=start_seconds))
    return [
        AlignedPhone(segment, Segment(segment.phone, *span))
        for segment, span in zip(segments, spans, strict=True)
    ]


def map_to_spoken_times(times: Contour, phones: Sequence[AlignedPhone]) -> Contour:
    """Return the time in the speech that is heard at each of the sung times."""
    knots = []
    for phone in phones:
        knots.append((phone.sung.start_seconds, phone.spoken.start_seconds))
        knots += zip(phone.sung_sustain, phone.spoken_sustain, strict=True)
    knots.append((phones[-1].sung.end_seconds, phones[-1].spoken.end_seconds))
    # Interpolating the offset continues at the spoken rate before and after the phones.
    return times + interpolate_knots(times, [(sung, spoken - sung) for sung, spoken in knots])


def _fit_group(
    group: Sequence[Segment], total_seconds: float, last_note_seconds: float
) -> list[float]:
    """Divide total_seconds between a vowel and the consonants up to the next vowel."""
    spoken_seconds = sum(segment.duration_seconds for segment in group)
    stretch = total_seconds / spoken_seconds
    durations = _fit_consonants(group[1:], stretch, MAX_CONSONANT_SHARE * last_note_seconds)
    return [total_seconds - sum(durations), *durations]


def _fit_consonants(
    consonants: Sequence[Segment], stretch: float, limit_seconds: float
) -> list[float]:
    durations = [_stretch_consonant(consonant, stretch) for consonant in consonants]
    for index, (consonant, next_consonant) in enumerate(pairwise(consonants)):
        if consonant.phone == next_consonant.phone:
            durations[index] = DOUBLED_CONSONANT_SECONDS
    compression = limit_seconds / max(sum(durations), limit_seconds)
    return [compression * duration for duration in durations]


def _stretch_consonant(consonant: Segment, stretch: float) -> float:
    duration = consonant.duration_seconds * min(stretch, consonant.articulation.max_stretch)
    return min(max(duration, MIN_CONSONANT_SECONDS), MAX_CONSONANT_SECONDS)
