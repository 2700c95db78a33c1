"""Choice of the stanzas to sing, and their distribution over the verses and the bridge."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import NamedTuple

from keepsong.engine.lyrics.writing.assembly.stanzas import Stanza
from keepsong.engine.lyrics.writing.stories.model import Story

MAX_VERSE_COUNT = 3
MIN_VERSE_LINES = 4
MAX_VERSE_LINES = 8
MAX_BRIDGE_LINES = 6
BRIDGE_INDEX = MAX_VERSE_COUNT  # The verses are the sections before it.
OMISSION_COST = 26.0  # Exceeds the cost of singing a statement without a rhyme.
OMITTED_DETAIL_COST = 9.0
OMITTED_OPENING_COST = 25.0  # The first statement of a story sets its scene.
OMITTED_STORY_COST = 5000.0
THIRD_VERSE_COST = 2.0
SHARED_VERSE_COST = 12.0  # For a story that starts in the middle of a verse.
SPLIT_STORY_COST = 1.0  # For a story that continues in the next verse.
SPLIT_BRIDGE_COST = 6.0  # For a story that starts in a verse and ends in the bridge.
EMPTY_BRIDGE_COST = 5.0
EMPTY_VERSE_COST = 3.0  # For a second verse without any story lines.
# For a section that a separate couplet has to fill.
SHORT_VERSE_COST = 2.8
SHORT_BRIDGE_COST = 6.0  # No opener can precede its story, so the couplet is a second answer.
UNRHYMED_SECTION_COST = 2.5  # For each line of a section that does not end with a rhyme.


@dataclass(frozen=True)
class StoryOptions:
    story: Story
    stanzas: Sequence[Sequence[Stanza]]  # By the index of their first statement.


class Position(NamedTuple):
    """All that the rest of a plan depends on."""

    section_index: int
    line_count: int
    ends_with_rhyme: bool

    @property
    def section_end_cost(self) -> float:
        rhyme_cost = 0 if self.ends_with_rhyme else self.line_count * UNRHYMED_SECTION_COST
        filling_cost = SHORT_BRIDGE_COST if self.section_index == BRIDGE_INDEX else SHORT_VERSE_COST
        return rhyme_cost + (0 < self.line_count < MIN_VERSE_LINES) * filling_cost

    @property
    def verses_end_cost(self) -> float:
        """The cost of singing no further stanza in any verse."""
        return self.section_end_cost + (self.section_index == 0) * EMPTY_VERSE_COST


class SectionLimits(NamedTuple):
    """The sections that a story can be sung in."""

    verse_count: int
    allows_bridge: bool


class StanzaShape(NamedTuple):
    """All that the possible placements of a stanza depend on."""

    line_count: int
    has_rhyme: bool
    starts_story: bool
    limits: SectionLimits


class SongPlan(NamedTuple):
    cost: float
    placements: tuple[tuple[int, Stanza], ...]  # Each stanza after the index of its section.

    def list_stanzas(self, section_index: int) -> list[Stanza]:
        return [stanza for index, stanza in self.placements if index == section_index]


Plans = dict[Position, SongPlan]  # The cheapest plan that reaches each position.


def plan_song(
    stories: Sequence[StoryOptions], syllable_cost: float, max_verse_count: int
) -> SongPlan:
    """Return the cheapest plan. A higher syllable_cost gives a denser and then a shorter song."""
    plans = {Position(0, 0, ends_with_rhyme=True): SongPlan(0, ())}
    for options in stories:
        limits = SectionLimits(max_verse_count, allows_bridge=options is stories[-1])
        plans = add_story(plans, options, syllable_cost, limits)

    def get_final_cost(position: Position) -> float:
        bridge_cost = 0 if position.section_index == BRIDGE_INDEX else EMPTY_BRIDGE_COST
        return plans[position].cost + position.verses_end_cost + bridge_cost

    return plans[min(plans, key=get_final_cost)]


def add_story(
    plans: Plans, options: StoryOptions, syllable_cost: float, limits: SectionLimits
) -> Plans:
    plans_by_index: list[Plans] = [plans, *({} for _ in options.story)]
    for index, stanzas in enumerate(options.stanzas):
        sources = plans_by_index[index]
        end = find_reference_end(options.story, index)
        omit_statements(sources, plans_by_index[end], get_omission_cost(options.story, index, end))
        for stanza, stanza_cost in keep_cheapest_stanzas(stanzas, syllable_cost):
            shape = StanzaShape(stanza.line_count, stanza.closing.has_rhyme, index == 0, limits)
            targets = plans_by_index[index + len(stanza.statements)]
            add_stanza(sources, targets, stanza, stanza_cost, shape)
    return plans_by_index[-1]


def omit_statements(sources: Plans, targets: Plans, omission_cost: float) -> None:
    for position, plan in sources.items():
        cost = plan.cost + omission_cost
        if position not in targets or cost < targets[position].cost:
            targets[position] = SongPlan(cost, plan.placements)


def add_stanza(
    sources: Plans, targets: Plans, stanza: Stanza, stanza_cost: float, shape: StanzaShape
) -> None:
    """Extend each plan of sources with stanza, and keep the cheapest results in targets."""
    for position, plan in sources.items():
        for target, move_cost in list_moves(position, shape).items():
            cost = plan.cost + stanza_cost + move_cost
            if target not in targets or cost < targets[target].cost:
                targets[target] = SongPlan(cost, (*plan.placements, (target.section_index, stanza)))


def keep_cheapest_stanzas(
    stanzas: Iterable[Stanza], syllable_cost: float
) -> list[tuple[Stanza, float]]:
    """Return the cheapest of each set of interchangeable stanzas, with its cost."""
    costed = [(stanza, stanza.cost + stanza.syllable_count * syllable_cost) for stanza in stanzas]
    cheapest = {
        (len(stanza.statements), stanza.line_count, stanza.closing.has_rhyme): (stanza, cost)
        for stanza, cost in sorted(costed, key=lambda item: -item[1])
    }
    return list(cheapest.values())


@cache
def list_moves(position: Position, shape: StanzaShape) -> Mapping[Position, float]:
    """Return the position after each possible placement of a stanza, with the placement's cost."""
    section_index, line_count, _ = position
    added_count, has_rhyme, starts_story, limits = shape
    is_in_bridge = section_index == BRIDGE_INDEX
    moves = {}
    if line_count + added_count <= (MAX_BRIDGE_LINES if is_in_bridge else MAX_VERSE_LINES):
        cost = SHARED_VERSE_COST if starts_story and line_count else 0
        moves[Position(section_index, line_count + added_count, has_rhyme)] = cost
    if line_count and section_index + 1 < limits.verse_count and added_count <= MAX_VERSE_LINES:
        cost = (not starts_story) * SPLIT_STORY_COST + (section_index > 0) * THIRD_VERSE_COST
        moves[Position(section_index + 1, added_count, has_rhyme)] = (
            cost + position.section_end_cost
        )
    if limits.allows_bridge and not is_in_bridge and added_count <= MAX_BRIDGE_LINES:
        cost = (not starts_story) * SPLIT_BRIDGE_COST + position.verses_end_cost
        moves[Position(BRIDGE_INDEX, added_count, has_rhyme)] = cost
    return moves


def find_reference_end(story: Story, start: int) -> int:
    """Return the index after the statement at start and those that refer back to it."""
    indexes = (index for index in range(start + 1, len(story)) if not story[index].needs_previous)
    return next(indexes, len(story))


def get_omission_cost(story: Story, start: int, end: int) -> float:
    """Return the cost of not singing the statements of a range. The most detailed one stays."""
    essential = max(story, key=lambda item: (not item.needs_previous, len(item.details)))
    if any(statement is essential for statement in story[start:end]):
        return OMITTED_STORY_COST
    costs = (OMISSION_COST + len(item.details) * OMITTED_DETAIL_COST for item in story[start:end])
    return sum(costs) + (start == 0) * OMITTED_OPENING_COST
