"""Fits lyrics to the duration limits by searching over pacing, passage lengths and tempo."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import product

from keepsong.engine.composition import limits
from keepsong.engine.composition.form.layouts import Layout, list_layouts
from keepsong.engine.composition.form.model import Passage, SectionPlan, SongPlan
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
from keepsong.engine.options import Tempo
from keepsong.engine.pronunciation.model import PronouncedSection

FINAL_CHORD_SECONDS = 5.0
DURATION_MARGIN_SECONDS = 1.5  # Covers the ritardando.
MAX_INTRO_SECONDS = 12.0  # The first line can start up to a bar after the intro.
BALLAD_BEATS_PER_MINUTE = 62
TEMPO_CHANGE_COST = 120.0  # Times the squared log ratio to the preferred tempo.
DURATION_COST_PER_SECOND = 0.015
MAX_SOLO_SECONDS = 20.0
LONG_SOLO_COST_PER_SECOND = 0.25
LIGHT_PASSAGE_COST = -4.0  # Times the log of an instrumental-light song's bars without lyrics.

PASSAGE_COSTS = {
    PassageLengths(intro=2, build=0, interlude=0, solo=0, outro=0): 1.3,
    PassageLengths(intro=2, build=0, interlude=2, solo=0, outro=0): 0.8,
    PassageLengths(intro=2, build=0, interlude=4, solo=0, outro=0): 0.8,
    PassageLengths(intro=4, build=0, interlude=2, solo=0, outro=0): 0.5,
    PassageLengths(intro=4, build=0, interlude=2, solo=0, outro=2): 0.3,
    PassageLengths(intro=2, build=0, interlude=2, solo=4, outro=2): 0.4,
    PassageLengths(intro=4, build=0, interlude=2, solo=4, outro=2): 0.1,
    PassageLengths(intro=4, build=0, interlude=4, solo=4, outro=2): 0.1,
    PassageLengths(intro=2, build=0, interlude=4, solo=8, outro=2): 0.4,
    PassageLengths(intro=4, build=0, interlude=4, solo=8, outro=2): 0.0,
    PassageLengths(intro=4, build=0, interlude=4, solo=8, outro=4): 0.1,
    PassageLengths(intro=4, build=2, interlude=4, solo=8, outro=6): 0.3,
    PassageLengths(intro=4, build=2, interlude=8, solo=8, outro=6): 0.6,
    PassageLengths(intro=4, build=2, interlude=8, solo=16, outro=6): 1.5,
}


@dataclass(frozen=True)
class _Candidate:
    beats_per_minute: int
    target_beats_per_minute: float
    bar_count: int
    passage_bar_count: int
    solo_bar_count: int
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
    candidates = _list_candidates(outline, style, duration_range)
    best = min(candidates, key=lambda candidate: _compute_cost(candidate, style))
    form = insert_passages(_merge_layouts(outline, best.layouts, style), best.lengths, style)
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


def fit_tempo(target: float, bar_count: int, min_seconds: float, max_seconds: float) -> int:
    """Return the beats per minute nearest target at which bar_count bars fit the range."""
    beat_count = bar_count * BEATS_PER_BAR
    slowest = math.ceil(60 * beat_count / max_seconds)
    fastest = math.floor(60 * beat_count / min_seconds)
    return max(slowest, min(round(target), fastest))


def _list_candidates(
    outline: Sequence[OutlineSection], style: Style, duration_range: tuple[float, float]
) -> Iterator[_Candidate]:
    min_seconds = duration_range[0] - FINAL_CHORD_SECONDS + DURATION_MARGIN_SECONDS
    max_seconds = duration_range[1] - FINAL_CHORD_SECONDS - DURATION_MARGIN_SECONDS
    layout_combinations = _list_layout_combinations(outline, style)
    sections = _merge_layouts(outline, layout_combinations[0], style)
    targets = [_choose_target_tempo(layouts, style) for layouts in layout_combinations]
    for lengths in PASSAGE_COSTS:
        form = insert_passages(sections, lengths, style)
        passage_bar_count = sum(section.bar_count for section in form if section.passage)
        solo_bar_count = max(
            (section.bar_count for section in form if section.passage is Passage.SOLO), default=0
        )
        for layouts, target in zip(layout_combinations, targets, strict=True):
            bar_count = passage_bar_count + sum(layout.bar_count for layout in layouts)
            beats_per_minute = fit_tempo(target, bar_count, min_seconds, max_seconds)
            if 60 * lengths.intro * BEATS_PER_BAR / beats_per_minute < MAX_INTRO_SECONDS:
                yield _Candidate(
                    beats_per_minute,
                    target,
                    bar_count,
                    passage_bar_count,
                    solo_bar_count,
                    layouts,
                    lengths,
                )


def _list_layout_combinations(
    outline: Sequence[OutlineSection], style: Style
) -> list[tuple[Layout, ...]]:
    """Verses share one pacing, and all other sung sections share another."""
    sung = {index: section for index, section in enumerate(outline) if section.lines}
    verses = {index: section for index, section in sung.items() if section.theme is Theme.VERSE}
    others = {index: section for index, section in sung.items() if index not in verses}
    return list(product(*(list_layouts(group, style) for group in (verses, others) if group)))


def _merge_layouts(
    outline: Sequence[OutlineSection], layouts: Sequence[Layout], style: Style
) -> list[SectionPlan]:
    sections = [SectionPlan(section.kind, section.theme, bar_count=0) for section in outline]
    for layout in layouts:
        for index, section in layout.sections.items():
            sections[index] = section
    return assign_textures(sections, style)


def _choose_target_tempo(layouts: Sequence[Layout], style: Style) -> float:
    """A slow song whose syllables would be rushed slows down further, into a ballad."""
    tempo = style.preferred_tempo
    has_short_steps = any(
        layout.step_beats * tempo.beat_seconds < layout.preferred_min_step_seconds
        for layout in layouts
    )
    if style.tempo_id is Tempo.SLOW and has_short_steps:
        return BALLAD_BEATS_PER_MINUTE
    return tempo.beats_per_minute


def _compute_cost(candidate: _Candidate, style: Style) -> float:
    beat_seconds = 60 / candidate.beats_per_minute
    tempo_ratio = candidate.beats_per_minute / candidate.target_beats_per_minute
    duration_seconds = candidate.bar_count * BEATS_PER_BAR * beat_seconds + FINAL_CHORD_SECONDS
    solo_seconds = candidate.solo_bar_count * BEATS_PER_BAR * beat_seconds
    return (
        PASSAGE_COSTS[candidate.lengths]
        + LIGHT_PASSAGE_COST * style.is_light * math.log(candidate.passage_bar_count)
        + sum(layout.compute_cost(beat_seconds) for layout in candidate.layouts)
        + LONG_SOLO_COST_PER_SECOND * max(0, solo_seconds - MAX_SOLO_SECONDS)
        + TEMPO_CHANGE_COST * math.log(tempo_ratio) ** 2
        + DURATION_COST_PER_SECOND * abs(duration_seconds - limits.TARGET_DURATION_SECONDS)
    )
