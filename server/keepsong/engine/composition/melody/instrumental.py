"""Composes a short phrase without words."""

from collections.abc import Sequence

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.melody.contour import list_contour_scales, move_along_scale
from keepsong.engine.composition.melody.pitch import Ending, PitchSearch
from keepsong.engine.composition.notation import BeatNote, ChordChart
from keepsong.engine.composition.patterns import Hit
from keepsong.engine.composition.rhythm.phrasing import TimedSyllable
from keepsong.engine.composition.rhythm.prosody import SyllableProsody
from keepsong.engine.composition.style.schema import Contour, Theme

NEUTRAL_PROSODY = SyllableProsody(
    is_stressed=True, is_name_stress=False, ends_clause=False, phone_count=1
)
CONTOUR_FIDELITY = 2.0
SCALE_STEP_SHIFTS = (0, -1, 1, -2, -3)


def compose_instrumental_phrase(
    hits: Sequence[Hit],
    contour: Contour,
    chart: ChordChart,
    context: SongContext,
    ending: Ending = Ending.FREE,
) -> list[BeatNote]:
    """Return a note for each of hits, tracing the end of contour in the chorus register."""
    syllables = [TimedSyllable(hit.start_beat, hit.end_beat, NEUTRAL_PROSODY) for hit in hits]
    search = PitchSearch(syllables, chart, context, ending)
    scale = list_contour_scales(context.key, context.style.genre.melody_scale)[-1]
    center_pitch = context.get_center_pitch(Theme.CHORUS)
    targets = [
        [move_along_scale(center_pitch, step + shift, scale) for step in contour[-len(hits) :]]
        for shift in SCALE_STEP_SHIFTS
    ]
    _, pitches = search.fit_target(
        targets[search.estimate_costs(targets).argmin()], CONTOUR_FIDELITY
    )
    return [
        BeatNote(hit.start_beat, hit.end_beat, pitch)
        for hit, pitch in zip(hits, pitches, strict=True)
    ]
