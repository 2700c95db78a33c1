"""Chooses a song's chord progressions and fits them to the phrases of each section."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.form.model import SectionPlan
from keepsong.engine.composition.form.phrase_roles import assign_phrase_roles
from keepsong.engine.composition.notation import BEATS_PER_BAR, BeatNote, ChordChart, ChordSpan
from keepsong.engine.composition.style.schema import Theme
from keepsong.engine.composition.theory import (
    Chord,
    is_semitone_apart,
    parse_chord,
    transpose_pitch_classes,
)

PHRASE_BAR_COUNT = 2
TURNAROUND_CHORD = "V7"

Bar = list[str]  # Chord symbols of equal length.


def split_bars(progression: str) -> list[Bar]:
    return [bar.split() for bar in progression.split("|")]


def harmonize_section(section: SectionPlan, context: SongContext) -> ChordChart:
    """Return the chords of a sung section, in beats from its start."""
    bars = _choose_fixed_form(section, context) or _fit_progression(section, context)
    return _build_chart(bars, context)


def harmonize_build(bar_count: int, context: SongContext) -> ChordChart:
    """Return bar_count bars that end on the dominant."""
    return _build_chart(_choose_progression(Theme.BRIDGE, context)[-bar_count:], context)


def harmonize_solo(bar_count: int, context: SongContext) -> ChordChart:
    """Return the last bar_count bars of the verse's looped progression, or of a twelve-bar form."""
    forms = context.style.progressions.fixed_forms
    bars = split_bars(forms[0]) if forms else _choose_progression(Theme.VERSE, context)
    return _build_chart([bars[index % len(bars)] for index in range(-bar_count, 0)], context)


def harmonize_ending(context: SongContext) -> ChordChart:
    """Return the closing cadence, whose last span is the final chord."""
    progression = context.create_stream("ending").choice(context.style.progressions.ending)
    return _build_chart(split_bars(progression), context)


def add_turnaround(chart: ChordChart, start_beat: float, context: SongContext) -> ChordChart:
    """Change the last chord to the dominant at start_beat, which is within its span."""
    *spans, last = chart.spans
    turnaround = ChordSpan(start_beat, last.end_beat, parse_chord(TURNAROUND_CHORD, context.key))
    return ChordChart((*spans, last._replace(end_beat=start_beat), turnaround))


def remove_clashing_extensions(chart: ChordChart, held_notes: Sequence[BeatNote]) -> ChordChart:
    """Drop each seventh, sixth or ninth that is a semitone from a note held over its chord."""
    chords = {span.start_beat: span.chord for span in chart.spans}
    for note in held_notes:
        for span in chart.list_spans(note.start_beat, note.end_beat):
            chord = chords[span.start_beat]
            kept = tuple(
                tone for tone in chord.extensions if not is_semitone_apart(tone, note.pitch)
            )
            chords[span.start_beat] = replace(chord, extensions=kept)
    return ChordChart(span._replace(chord=chords[span.start_beat]) for span in chart.spans)


def _choose_progression(theme: Theme, context: SongContext) -> list[Bar]:
    progressions = context.style.progressions
    stream = context.create_stream("progression", theme)
    if theme is Theme.CHORUS:
        return split_bars(stream.choice(progressions.chorus))
    # Where the style can, a verse opens unlike the chorus, and a bridge on a chord of its own.
    chorus = _choose_progression(Theme.CHORUS, context)
    if theme is Theme.VERSE:
        options = list(map(split_bars, progressions.verse))
        contrasting = [
            bars for bars in options if bars[:PHRASE_BAR_COUNT] != chorus[:PHRASE_BAR_COUNT]
        ]
    else:
        verse = _choose_progression(Theme.VERSE, context)
        used_roots = {_find_first_root(bars, context) for bars in (verse, chorus)}
        options = list(map(split_bars, progressions.bridge))
        contrasting = [
            bars for bars in options if _find_first_root(bars, context) not in used_roots
        ]
    return stream.choice(contrasting or options)


def _find_first_root(bars: Sequence[Bar], context: SongContext) -> int:
    return parse_chord(bars[0][0], context.key).root


def _choose_fixed_form(section: SectionPlan, context: SongContext) -> list[Bar] | None:
    forms = map(split_bars, context.style.progressions.fixed_forms)
    matching = [bars for bars in forms if len(bars) == section.bar_count]
    if not matching or section.theme not in (Theme.VERSE, Theme.CHORUS):
        return None
    bars = context.create_stream("progression", section.theme).choice(matching)
    last_slot = section.slots[-1]
    is_last_bar_sung = (
        last_slot.start_beat + last_slot.beat_count > section.beat_count - BEATS_PER_BAR
    )
    # The tonic replaces the turnaround if the voice is still resolving in that bar.
    return [*bars[:-1], bars[0]] if is_last_bar_sung and section.ends_on_tonic else bars


def _fit_progression(section: SectionPlan, context: SongContext) -> list[Bar]:
    """Give each phrase the two bars of the theme's progression that match its role."""
    progression = _choose_progression(section.theme, context)
    bar_counts = _list_phrase_bar_counts(section)
    phrases = [
        progression[PHRASE_BAR_COUNT * role : PHRASE_BAR_COUNT * (role + 1)]
        for role in assign_phrase_roles(len(bar_counts))
    ]
    if section.ends_on_tonic:
        phrases[-1] = _choose_progression(Theme.CHORUS, context)[-PHRASE_BAR_COUNT:]
    bars: list[Bar] = []
    for (first_bar, last_bar), bar_count in zip(phrases, bar_counts, strict=True):
        bars += [first_bar, last_bar, last_bar][:bar_count] if bar_count > 1 else [last_bar]
    if section.slots[-1].beat_count >= 2 * PHRASE_BAR_COUNT * BEATS_PER_BAR:
        # A four-bar line reaches its last word in its third bar, so the cadence comes a bar early.
        return [*bars[:-3], *bars[-2:], bars[-1]]
    return bars


def _list_phrase_bar_counts(section: SectionPlan) -> list[int]:
    """Divide section into phrases of two or three bars that start with a line where possible."""
    boundaries = [0]
    for slot in section.slots:
        bar_index = round(slot.start_beat / BEATS_PER_BAR)
        if boundaries[-1] + PHRASE_BAR_COUNT <= bar_index <= section.bar_count - PHRASE_BAR_COUNT:
            boundaries.append(bar_index)
    bar_counts = []
    for start_bar, end_bar in pairwise([*boundaries, section.bar_count]):
        leading = [PHRASE_BAR_COUNT] * ((end_bar - start_bar) // PHRASE_BAR_COUNT - 1)
        bar_counts += [*leading, end_bar - start_bar - sum(leading)]
    return bar_counts


def _build_chart(bars: Sequence[Bar], context: SongContext) -> ChordChart:
    spans = []
    for bar_index, symbols in enumerate(bars):
        beat_count = BEATS_PER_BAR / len(symbols)
        for index, symbol in enumerate(symbols):
            start_beat = bar_index * BEATS_PER_BAR + index * beat_count
            chord = _add_mood_extension(parse_chord(symbol, context.key), context)
            spans.append(ChordSpan(start_beat, start_beat + beat_count, chord))
    return ChordChart(spans)


def _add_mood_extension(chord: Chord, context: SongContext) -> Chord:
    tones = transpose_pitch_classes(context.style.mood.added_intervals, chord.root)
    diatonic_tones = tuple(tone for tone in tones if tone in chord.scale)
    return replace(chord, extensions=chord.extensions or diatonic_tones[:1])
