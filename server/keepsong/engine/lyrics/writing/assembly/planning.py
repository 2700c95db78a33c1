"""Choice of the stanzas to sing, and their distribution over the verses and the bridge."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from keepsong.engine.lyrics.writing.assembly.stanzas import Stanza
from keepsong.engine.lyrics.writing.stories.model import Story

MAX_VERSE_COUNT = 3
MAX_VERSE_LINES = 8
MAX_BRIDGE_LINES = 4
OMISSION_COST = 14.0
OMITTED_DETAIL_COST = 9.0
OMITTED_STORY_COST = 1000.0
THIRD_VERSE_COST = 2.0
SHARED_VERSE_COST = 3.0  # For a story that starts in the middle of a verse.
SPLIT_STORY_COST = 1.0  # For a story that continues in the next verse.
EMPTY_BRIDGE_COST = 5.0


@dataclass(frozen=True)
class StoryOptions:
    story: Story
    stanzas: Sequence[Sequence[Stanza]]  # By the index of their first statement.


@dataclass(frozen=True)
class SongPlan:
    verses: tuple[tuple[Stanza, ...], ...] = ()
    bridge: tuple[Stanza, ...] = ()
    cost: float = 0.0

    @property
    def shape(self) -> tuple[int, int, int]:
        """Plans of equal shape have the same room for further stanzas."""
        last_verse = self.verses[-1] if self.verses else ()
        return len(self.verses), count_lines(last_verse), count_lines(self.bridge)


def count_lines(stanzas: Sequence[Stanza]) -> int:
    return sum(stanza.line_count for stanza in stanzas)


def plan_song(stories: Sequence[StoryOptions], syllable_cost: float) -> SongPlan:
    """Return the cheapest plan. A higher syllable_cost gives a denser and then a shorter song."""
    plans = [SongPlan()]
    for options in stories:
        plans = add_story(plans, options, syllable_cost, is_last=options is stories[-1])
    return min(plans, key=lambda plan: plan.cost + (not plan.bridge) * EMPTY_BRIDGE_COST)


def add_story(
    plans: list[SongPlan], options: StoryOptions, syllable_cost: float, is_last: bool
) -> list[SongPlan]:
    plans_by_index: list[list[SongPlan]] = [plans, *([] for _ in options.story)]
    for index, stanzas in enumerate(options.stanzas):
        omission_cost = get_omission_cost(options.story, index)
        for plan in keep_cheapest_plans(plans_by_index[index]):
            plans_by_index[index + 1].append(
                SongPlan(plan.verses, plan.bridge, plan.cost + omission_cost)
            )
            for stanza in stanzas:
                cost = plan.cost + stanza.cost + stanza.syllable_count * syllable_cost
                plans_by_index[index + len(stanza.statements)].extend(
                    place_stanza(
                        SongPlan(plan.verses, plan.bridge, cost), stanza, index == 0, is_last
                    )
                )
    return keep_cheapest_plans(plans_by_index[-1])


def place_stanza(
    plan: SongPlan, stanza: Stanza, starts_story: bool, allows_bridge: bool
) -> Iterator[SongPlan]:
    verse_count, verse_line_count, bridge_line_count = plan.shape
    if allows_bridge and bridge_line_count + stanza.line_count <= MAX_BRIDGE_LINES:
        yield SongPlan(plan.verses, (*plan.bridge, stanza), plan.cost)
    if plan.bridge:
        return
    if verse_count and verse_line_count + stanza.line_count <= MAX_VERSE_LINES:
        verses = (*plan.verses[:-1], (*plan.verses[-1], stanza))
        yield SongPlan(verses, (), plan.cost + starts_story * SHARED_VERSE_COST)
    if verse_count < MAX_VERSE_COUNT:
        cost = (not starts_story) * SPLIT_STORY_COST + (verse_count == 2) * THIRD_VERSE_COST
        yield SongPlan((*plan.verses, (stanza,)), (), plan.cost + cost)


def keep_cheapest_plans(plans: list[SongPlan]) -> list[SongPlan]:
    return list({plan.shape: plan for plan in sorted(plans, key=lambda plan: -plan.cost)}.values())


def get_omission_cost(story: Story, index: int) -> float:
    """Return the cost of not singing a statement. Each story keeps its most detailed one."""
    statement = story[index]
    if statement is max(story, key=lambda item: (not item.needs_previous, len(item.details))):
        return OMITTED_STORY_COST
    dependents = [item for item in story[index + 1 : index + 2] if item.needs_previous]
    detail_count = sum(len(item.details) for item in (statement, *dependents))
    return OMISSION_COST + detail_count * OMITTED_DETAIL_COST
