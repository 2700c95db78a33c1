"""Stanzas: consecutive story lines, and the bank lines that close them with a rhyme."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.closings import Closing
from keepsong.engine.lyrics.writing.assembly.idea_closings import list_idea_closings
from keepsong.engine.lyrics.writing.assembly.line_breaking import (
    Layout,
    keep_cheapest,
    list_layouts,
)
from keepsong.engine.lyrics.writing.assembly.stanza_phrases import StanzaPhrases
from keepsong.engine.lyrics.writing.assembly.story_closings import list_story_closings
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.prosody import count_syllables, rate_rhyme
from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind

MAX_STORY_LINE_COUNT = 7
BANK_LINE_SYLLABLES = 9  # An estimate, for planning.
MAX_LINES_BEFORE_RHYME = 3
DELAYED_RHYME_COST = 7.5  # For each story line beyond MAX_LINES_BEFORE_RHYME.
INTERRUPTED_NARRATIVE_COST = 2.0
INTERRUPTED_SENTENCE_COST = 11.0
INTERRUPTED_REFERENCE_COST = 5.0


@dataclass(frozen=True)
class Stanza:
    statements: Sequence[Statement]
    story_lines: Lines
    closing: Closing
    cost: float
    starts_story: bool

    @cached_property
    def line_count(self) -> int:
        return len(self.story_lines) + self.closing.line_count

    @cached_property
    def syllable_count(self) -> int:
        story_count = sum(map(count_syllables, self.story_lines))
        return story_count + self.closing.line_count * BANK_LINE_SYLLABLES


def list_stanzas(story: Story, catalog: PhraseCatalog) -> list[list[Stanza]]:
    """Return, for each statement of story, the stanzas that can start with it."""
    layouts = [list_layouts(statement) for statement in story]
    return [
        list(list_opening_stanzas(story[start:], layouts[start:], catalog, starts_story=not start))
        for start in range(len(story))
    ]


def list_opening_stanzas(
    story: Story, layouts: list[list[Layout]], catalog: PhraseCatalog, starts_story: bool
) -> Iterator[Stanza]:
    passages = [Layout()]
    for end in range(1, len(story) + 1):
        passages = extend_passages(passages, layouts[end - 1])
        if not passages:
            return
        interruption_cost = get_interruption_cost(story[end]) if end < len(story) else 0
        phrases = StanzaPhrases(story[:end], catalog)
        for passage in passages:
            for closing in list_closings(passage.lines, phrases, starts_story):
                delay_cost = get_delay_cost(passage.lines, closing)
                cost = passage.total_cost + closing.cost + delay_cost + interruption_cost
                yield Stanza(story[:end], passage.lines, closing, cost, starts_story)


def list_closings(lines: Lines, phrases: StanzaPhrases, starts_story: bool) -> list[Closing]:
    """Return the closings that give lines an even count. One without phrases may not."""
    list_all = list_idea_closings if phrases.catalog.context.is_idea else list_story_closings
    closings = list_all(lines, phrases, starts_story)
    return [closing for closing in closings if (len(lines) + closing.line_count) % 2 == 0]


def extend_passages(passages: list[Layout], layouts: list[Layout]) -> list[Layout]:
    extended = [passage.extend(layout) for passage in passages for layout in layouts]
    return keep_cheapest([item for item in extended if len(item.lines) <= MAX_STORY_LINE_COUNT])


def get_interruption_cost(next_statement: Statement) -> float:
    """Return the cost of bank lines before next_statement, which may continue a narrative."""
    return (
        (next_statement.kind is StoryKind.MEMORY) * INTERRUPTED_NARRATIVE_COST
        + next_statement.continues_sentence * INTERRUPTED_SENTENCE_COST
        + next_statement.needs_previous * INTERRUPTED_REFERENCE_COST
    )


def get_delay_cost(lines: Lines, closing: Closing) -> float:
    """Return the cost of the lines before the closing rhyme, not counting opening couplets."""
    if closing.has_intro:
        lines = lines[1:]
    while len(lines) > MAX_LINES_BEFORE_RHYME and rate_rhyme(*lines[:2]):
        lines = lines[2:]
    return max(len(lines) - MAX_LINES_BEFORE_RHYME, 0) * DELAYED_RHYME_COST
