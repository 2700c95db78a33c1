"""Fits lyrics to the duration limits by searching over pacing, passage lengths and tempo."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import product

from keepsong.engine.composition import limits
from keepsong.engine.composition.form.layouts import Layout, list_layouts
from keepsong.engine.composition.form.model import SectionPlan, SongPlan
from keepsong.engine.composition.form.outline import OutlineSection, outline_song
from keepsong.engine.composition.form.pacing import SQUARE, lay_out_section
from keepsong.engine.composition.form.passages import (
    ENDING_BAR_COUNT,
    PassageLengths,
    apply_key_change,
    assign_textures,
    insert_passages,
)
from keepsong.engine.composition.notation import BEATS_PER_BAR
from keepsong.engine.composition.style.resolver import Style
from keepsong.engine.composition.style.schema import Theme
from keepsong.engine.composition.tempo_map import STRAIGHT_RATIO, TempoMap
from keepsong.engine.pronunciation.model import PronouncedSection

FINAL_CHORD_SECONDS = 5.0
DURATION_MARGIN_SECONDS = 1.5  # Covers the ritardando.
MAX_INTRO_SECONDS = 12.0  # The first line can start up to a bar after the intro.
TEMPO_CHANGE_COST = 60.0  # Times the squared log ratio to the preferred tempo.
DURATION_COST_PER_SECOND = 0.015

# Each entry has its cost in a normal song and in an instrumental-light one.
PASSAGE_CHOICES = (
    (PassageLengths(intro=2, build=0, interlude=0, solo=0, outro=0), 1.3, 7.0),
    (PassageLengths(intro=2, build=0, interlude=2, solo=0, outro=0), 0.8, 6.0),
    (PassageLengths(intro=4, build=0, interlude=2, solo=0, outro=0), 0.5, 5.5),
    (PassageLengths(intro=4, build=0, interlude=2, solo=0, outro=2), 0.3, 5.0),
    (PassageLengths(intro=2, build=0, interlude=2, solo=4, outro=2), 0.4, 2.5),
    (PassageLengths(intro=4, build=0, interlude=2, solo=4, outro=2), 0.1, 2.2),
    (PassageLengths(intro=2, build=0, interlude=4, solo=8, outro=2), 0.4, 1.5),
    (PassageLengths(intro=4, build=0, interlude=4, solo=8, outro=2), 0.0, 1.2),
    (PassageLengths(intro=4, build=2, interlude=4, solo=8, outro=6), 0.3, 0.5),
    (PassageLengths(intro=4, build=2, interlude=8, solo=16, outro=6), 1.5, 0.0),
)


@dataclass(frozen=True)
class _Candidate:
    cost: float
    beats_per_minute: int
    layouts: tuple[Layout, ...]
    lengths: PassageLengths


def plan_song(
    sections: Sequence[PronouncedSection], style: Style, duration_range: tuple[float, float]
) -> SongPlan:
    """Return the most natural form whose duration in seconds is within duration_range."""
    beat_seconds = style.preferred_tempo.beat_seconds
    outline = outline_song(
        sections, lambda section: lay_out_section(section, SQUARE).beat_count * beat_seconds
    )
    best = min(_list_candidates(outline, style, duration_range), key=lambda item: item.cost)
    form = insert_passages(_merge_layouts(outline, best.layouts), best.lengths, style)
    tempo_map = build_tempo_map(form, style, best.beats_per_minute)
    if style.genre.has_ritardando:
        bar_count = sum(section.bar_count for section in form) - ENDING_BAR_COUNT
        tempo_map = replace(tempo_map, ritardando_start_beat=bar_count * BEATS_PER_BAR)
    return SongPlan(
        apply_key_change(form, style.key_change_semitones), tempo_map, FINAL_CHORD_SECONDS
    )


def build_tempo_map(form: Sequence[SectionPlan], style: Style, beats_per_minute: float) -> TempoMap:
    """Reduce the style's swing until the short syllable of a swung pair is clear."""
    tempo_map = replace(style.preferred_tempo, beats_per_minute=beats_per_minute)
    pair_beats = 2 * min(section.step_beats for section in form)
    if pair_beats > tempo_map.swing_pair_beats:
        return tempo_map
    max_ratio = 1 - limits.MIN_CLEAR_NOTE_SECONDS / (pair_beats * tempo_map.beat_seconds)
    swing_ratio = max(STRAIGHT_RATIO, min(tempo_map.swing_ratio, max_ratio))
    return replace(tempo_map, swing_ratio=swing_ratio, swing_pair_beats=pair_beats)


def fit_tempo(style: Style, bar_count: int, min_seconds: float, max_seconds: float) -> int:
    """Return the beats per minute nearest the style's at which bar_count bars fit the range."""
    beat_count = bar_count * BEATS_PER_BAR
    slowest = math.ceil(60 * beat_count / max_seconds)
    fastest = math.floor(60 * beat_count / min_seconds)
    return max(slowest, min(round(style.preferred_tempo.beats_per_minute), fastest))


def _list_candidates(
    outline: Sequence[OutlineSection], style: Style, duration_range: tuple[float, float]
) -> Iterator[_Candidate]:
    min_seconds = duration_range[0] - FINAL_CHORD_SECONDS + DURATION_MARGIN_SECONDS
    max_seconds = duration_range[1] - FINAL_CHORD_SECONDS - DURATION_MARGIN_SECONDS
    layout_pairs = _list_layout_pairs(outline, style)
    sections = _merge_layouts(outline, layout_pairs[0])
    for lengths, normal_cost, light_cost in PASSAGE_CHOICES:
        form = insert_passages(sections, lengths, style)
        passage_bar_count = sum(section.bar_count for section in form if section.passage)
        for layouts in layout_pairs:
            bar_count = passage_bar_count + sum(layout.bar_count for layout in layouts)
            beats_per_minute = fit_tempo(style, bar_count, min_seconds, max_seconds)
            beat_seconds = 60 / beats_per_minute
            if lengths.intro * BEATS_PER_BAR * beat_seconds <= MAX_INTRO_SECONDS:
                cost = light_cost if style.is_light else normal_cost
                cost += _compute_timing_cost(style, bar_count, beat_seconds)
                cost += sum(layout.compute_cost(beat_seconds) for layout in layouts)
                yield _Candidate(cost, beats_per_minute, layouts, lengths)


def _list_layout_pairs(
    outline: Sequence[OutlineSection], style: Style
) -> list[tuple[Layout, Layout]]:
    """Verses share one pacing, and all other sung sections share another."""
    sung = {index: section for index, section in enumerate(outline) if section.lines}
    verses = {index: section for index, section in sung.items() if section.theme is Theme.VERSE}
    others = {index: section for index, section in sung.items() if index not in verses}
    return list(product(list_layouts(verses, style), list_layouts(others, style)))


def _merge_layouts(
    outline: Sequence[OutlineSection], layouts: Sequence[Layout]
) -> list[SectionPlan]:
    sections = [SectionPlan(section.kind, section.theme, bar_count=0) for section in outline]
    for layout in layouts:
        for index, section in layout.sections.items():
            sections[index] = section
    return assign_textures(sections)


def _compute_timing_cost(style: Style, bar_count: int, beat_seconds: float) -> float:
    tempo_change = math.log(beat_seconds / style.preferred_tempo.beat_seconds)
    duration_seconds = bar_count * BEATS_PER_BAR * beat_seconds + FINAL_CHORD_SECONDS
    duration_error = abs(duration_seconds - limits.TARGET_DURATION_SECONDS)
    return TEMPO_CHANGE_COST * tempo_change**2 + DURATION_COST_PER_SECOND * duration_error
