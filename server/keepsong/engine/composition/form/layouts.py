"""Candidate layouts of a group of sections, and how singable each is at a given tempo."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from statistics import fmean

from keepsong.engine.composition.form import pacing as pacings
from keepsong.engine.composition.form.model import SectionPlan
from keepsong.engine.composition.form.outline import OutlineSection
from keepsong.engine.composition.form.pacing import Pacing, lay_out_section
from keepsong.engine.composition.limits import MIN_CLEAR_NOTE_SECONDS
from keepsong.engine.composition.notation import SIXTEENTH
from keepsong.engine.composition.style.resolver import Style
from keepsong.engine.composition.style.schema import Theme
from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.options import Tempo

PACING_COSTS = {
    pacings.SQUARE: 0.0,
    pacings.RELAXED: 0.05,
    pacings.COMPACT: 1.5,
    pacings.DENSE: 2.0,
    pacings.PACKED: 3.0,
}
# Keeps an instrumental-light song from compressing its lines to make room for a solo.
LIGHT_PACING_COST_FACTOR = 3.0
BROAD_COST = 1.2
VERSE_TWELVE_BAR_COST = -8.0
CHORUS_TWELVE_BAR_COST = -2.5  # At a slow tempo, three twelve-bar choruses exceed the duration.
VERSE_DOUBLE_TIME_COST = 1.6
CHORUS_DOUBLE_TIME_COST = 3.0
RAPPED_DOUBLE_TIME_COST = -1.5
LOST_SWING_COST = 3.0  # In double time, the swing moves from eighths to sixteenths.
MISSING_STEP_COST = 1.2  # For each step that the mean line lacks.
REGULAR_SLOT_BEATS = (4, 8, 16)
IRREGULAR_PHRASE_COST = 2.0  # Times the share of slots with any other length.
PREFERRED_MIN_STEP_SECONDS = {Tempo.SLOW: 0.32, Tempo.MEDIUM: 0.24, Tempo.FAST: 0.2}
SHORT_STEP_COST_PER_SECOND = 30.0
UNCLEAR_NOTE_COST_PER_SECOND = 250.0
MAX_PHRASE_SECONDS = 8.0
LONG_PHRASE_COST_PER_SECOND = 1.0


@dataclass(frozen=True)
class Layout:
    sections: dict[int, SectionPlan]  # By index in the outline.
    bar_count: int
    step_beats: float
    preferred_min_step_seconds: float
    mean_slot_beats: float
    base_cost: float

    def compute_cost(self, beat_seconds: float) -> float:
        """Add the cost of syllables that are rushed or unclear, and of phrases that drag."""
        step_seconds = self.step_beats * beat_seconds
        phrase_seconds = self.mean_slot_beats * beat_seconds
        return (
            self.base_cost
            + SHORT_STEP_COST_PER_SECOND * max(0, self.preferred_min_step_seconds - step_seconds)
            + UNCLEAR_NOTE_COST_PER_SECOND * max(0, MIN_CLEAR_NOTE_SECONDS - step_seconds)
            + LONG_PHRASE_COST_PER_SECOND * max(0, phrase_seconds - MAX_PHRASE_SECONDS)
        )


def list_layouts(sections: Mapping[int, OutlineSection], style: Style) -> list[Layout]:
    """Return one layout for each pacing that suits sections, which are keyed by outline index."""
    costs = dict(PACING_COSTS)
    double_time_cost = _get_double_time_cost(sections, style)
    for pacing, cost in PACING_COSTS.items():
        costs[replace(pacing, step_beats=SIXTEENTH)] = cost + double_time_cost
    if style.is_light:
        costs = {pacing: LIGHT_PACING_COST_FACTOR * cost for pacing, cost in costs.items()}
    if style.genre.has_twelve_bar_form:
        costs[pacings.TWELVE_BAR] = (
            VERSE_TWELVE_BAR_COST if _has_verse(sections) else CHORUS_TWELVE_BAR_COST
        )
    elif not _has_verse(sections):
        costs[pacings.BROAD] = BROAD_COST
    return [_build_layout(sections, pacing, cost, style) for pacing, cost in costs.items()]


def _get_double_time_cost(sections: Mapping[int, OutlineSection], style: Style) -> float:
    if any(_is_rapped(section, style) for section in sections.values()):
        return RAPPED_DOUBLE_TIME_COST
    cost = VERSE_DOUBLE_TIME_COST if _has_verse(sections) else CHORUS_DOUBLE_TIME_COST
    return cost + LOST_SWING_COST * style.preferred_tempo.has_triplet_feel


def _has_verse(sections: Mapping[int, OutlineSection]) -> bool:
    return any(section.theme is Theme.VERSE for section in sections.values())


def _is_rapped(section: OutlineSection, style: Style) -> bool:
    is_verse = section.kind is SectionKind.VERSE and section.theme is Theme.VERSE
    return is_verse and style.genre.has_rapped_verses and not style.is_light


def _build_layout(
    sections: Mapping[int, OutlineSection], pacing: Pacing, pacing_cost: float, style: Style
) -> Layout:
    plans = {
        index: replace(
            lay_out_section(section, _adapt_pacing(pacing, section.theme)),
            is_rapped=_is_rapped(section, style),
        )
        for index, section in sections.items()
    }
    slots = [slot for plan in plans.values() for slot in plan.slots]
    sizes = [size for section in sections.values() for size in section.line_sizes]
    missing_steps = fmean(
        max(0, size.natural_steps - slot.beat_count / pacing.step_beats)
        for size, slot in zip(sizes, slots, strict=True)
    )
    irregular_share = fmean(slot.beat_count not in REGULAR_SLOT_BEATS for slot in slots)
    is_rapped = any(plan.is_rapped for plan in plans.values())
    return Layout(
        plans,
        bar_count=sum(plan.bar_count for plan in plans.values()),
        step_beats=pacing.step_beats,
        preferred_min_step_seconds=0 if is_rapped else PREFERRED_MIN_STEP_SECONDS[style.tempo_id],
        mean_slot_beats=fmean(slot.beat_count for slot in slots),
        base_cost=pacing_cost
        + MISSING_STEP_COST * missing_steps
        + IRREGULAR_PHRASE_COST * irregular_share,
    )


def _adapt_pacing(pacing: Pacing, theme: Theme) -> Pacing:
    """Bridges and pre-choruses keep two-bar lines when the chorus is stretched."""
    is_stretched = pacing in (pacings.BROAD, pacings.TWELVE_BAR)
    return pacings.SQUARE if is_stretched and theme in (Theme.BRIDGE, Theme.PRE_CHORUS) else pacing
