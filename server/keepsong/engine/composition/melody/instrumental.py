"""Composes phrases and solos without words."""

import random
from collections.abc import Sequence

import numpy as np

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.melody import phrase_costs
from keepsong.engine.composition.melody.figures import slice_figures
from keepsong.engine.composition.melody.pitch import Ending, PitchSearch
from keepsong.engine.composition.notation import BeatNote, ChordChart
from keepsong.engine.composition.patterns import Hit, repeat_pattern
from keepsong.engine.composition.rhythm.phrasing import TimedSyllable
from keepsong.engine.composition.rhythm.prosody import SyllableProsody
from keepsong.engine.composition.style.data_files import load_figures, load_motifs
from keepsong.engine.composition.style.schema import Theme

NEUTRAL_PROSODY = SyllableProsody(is_stressed=True)
SOLO_PHRASE_BEATS = 8


def compose_instrumental_phrase(
    hits: Sequence[Hit],
    chart: ChordChart,
    center_pitch: int,
    stream: random.Random,
    context: SongContext,
    ending: Ending = Ending.FREE,
) -> list[BeatNote]:
    """Return a note for each of hits, from the run that best suits chart and center_pitch."""
    syllables = [TimedSyllable(hit.start_beat, hit.end_beat, NEUTRAL_PROSODY) for hit in hits]
    search = PitchSearch(syllables, chart, context, ending)
    targets, costs = slice_figures(load_figures().runs, len(hits), center_pitch, stream, context)
    costs += search.estimate_costs(targets)
    costs += phrase_costs.compute_register_costs(targets, syllables, center_pitch)
    _, pitches = search.fit_target(targets[costs.argmin()])
    return [
        BeatNote(hit.start_beat, hit.end_beat, pitch)
        for hit, pitch in zip(hits, pitches, strict=True)
    ]


def compose_solo(beat_count: int, chart: ChordChart, context: SongContext) -> list[BeatNote]:
    """Alternate one lick's rhythm with runs, climbing from the verse's register to the chorus's."""
    motifs, syncopation = load_motifs(), context.style.genre.syncopation
    stream = context.create_stream("solo")
    lick_rhythm = stream.choice(motifs.solo_lick_rhythms.choose_group(syncopation, stream))
    start_beats = range(0, beat_count, SOLO_PHRASE_BEATS)
    center_pitches = np.linspace(
        context.get_center_pitch(Theme.VERSE),
        context.get_center_pitch(Theme.CHORUS),
        len(start_beats),
    )
    notes = []
    for index, start_beat in enumerate(start_beats):
        run_rhythm = stream.choice(motifs.solo_run_rhythms.choose_group(syncopation, stream))
        rhythm = run_rhythm if index % 2 else lick_rhythm
        hits = repeat_pattern(rhythm, start_beat, start_beat + SOLO_PHRASE_BEATS)
        notes += compose_instrumental_phrase(
            hits, chart, round(center_pitches[index]), stream, context
        )
    return notes
