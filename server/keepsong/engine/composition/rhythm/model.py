"""A line's rhythm, which also serves as a motif for later lines, and its time window."""

from dataclasses import dataclass

from keepsong.engine.composition.form.model import SECTION_PICKUP_BEATS
from keepsong.engine.composition.notation import BEATS_PER_BAR
from keepsong.engine.composition.patterns import parse_pattern


@dataclass(frozen=True)
class LineRhythm:
    """The onsets of a line or a motif, in beats from the start of a slot of slot_beats."""

    onset_beats: tuple[float, ...]
    stress_beats: tuple[float, ...]  # Never empty. The last one is the cadence.
    slot_beats: float

    @property
    def cadence_index(self) -> int:
        return self.onset_beats.index(self.stress_beats[-1])

    def fit_slot(self, slot_beats: float, step_beats: float) -> "LineRhythm":
        """Repeat the first bar if the slot is at least a bar longer; otherwise scale the onsets."""

        def scale_beats(beats: tuple[float, ...]) -> tuple[float, ...]:
            return tuple(
                round(beat * slot_beats / self.slot_beats / step_beats) * step_beats
                for beat in beats
            )

        def repeat_first_bar(beats: tuple[float, ...]) -> tuple[float, ...]:
            delayed = (beat + BEATS_PER_BAR for beat in beats if beat >= 0)
            return (*(beat for beat in beats if beat < BEATS_PER_BAR), *delayed)

        if slot_beats == self.slot_beats:
            return self
        fit_beats = (
            repeat_first_bar if slot_beats >= self.slot_beats + BEATS_PER_BAR else scale_beats
        )
        return LineRhythm(fit_beats(self.onset_beats), fit_beats(self.stress_beats), slot_beats)


@dataclass(frozen=True)
class LineWindow:
    """The time available to a line, in beats from the start of its section."""

    earliest_beat: float
    latest_beat: float
    previous_onset_beat: float  # The last onset of the previous line.
    follows_held_note: bool  # Whether the previous line holds its last syllable.
    next_entry_beat: float  # Where the next line is expected to start.
    abrupt_change_beats: tuple[float, ...]


def parse_rhythm_motif(text: str) -> LineRhythm:
    """Parse a pattern of one pickup beat and two bars."""
    pattern = parse_pattern(text)
    onset_beats = tuple(hit.start_beat - SECTION_PICKUP_BEATS for hit in pattern.hits)
    stress_beats = (
        *(beat for beat in onset_beats[:-1] if beat >= 0 and beat % 1 == 0),
        onset_beats[-1],
    )
    return LineRhythm(onset_beats, stress_beats, pattern.beat_count - SECTION_PICKUP_BEATS)
