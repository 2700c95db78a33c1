"""The closings of a free idea's stanzas, which prefer lines about its subject to a bare rhyme."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.closing_options import (
    close_with_one_line,
    close_with_two_lines,
    close_without_lines,
)
from keepsong.engine.lyrics.writing.assembly.closings import Closing
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.assembly.stanza_phrases import StanzaPhrases
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind

INTERLEAVED_COST = -5.0
INTERLEAVED_CLAUSE_COST = 1.5  # For each story line that is a sentence and not an image.
ONE_LINE_COST = 6.0  # A single line has room for little but its rhyme.
TERCET_COST = -3.0
MIN_TERCET_COUNT_TO_SPREAD = 3  # With fewer, the images of two verses could get the same one.
LATE_TERCET_COST = 8.0  # The story lines before the last one get no rhyme.


class InterleavedClosing(Closing):
    """Two bank lines that rhyme with each other, one after each of two story lines."""

    def write_stanza(self, story_lines: Lines, picker: PhrasePicker) -> Lines:
        pairs = zip(story_lines, picker.pick_lines(self.phrases), strict=True)
        return tuple(line for pair in pairs for line in pair)


def list_idea_closings(
    lines: Lines, phrases: StanzaPhrases, starts_story: bool
) -> Iterator[Closing]:
    statements, catalog = phrases.statements, phrases.catalog
    if len(lines) % 2:
        yield close_with_one_line(lines, phrases).add_cost(ONE_LINE_COST)
        tercets = catalog.list_candidates(f"ideas/{statements[-1].kind}_tercets")
        min_count = 1 if starts_story else MIN_TERCET_COUNT_TO_SPREAD
        starts_verse = starts_story or can_start_verse(lines, statements, catalog)
        if starts_verse and len(tercets) >= min_count:
            yield Closing(TERCET_COST if len(lines) == 1 else LATE_TERCET_COST, tercets)
        return
    yield close_with_two_lines(lines, phrases)
    if "hardship" not in phrases.tags:
        yield close_without_lines(lines)
    pairs = catalog.list_candidates("ideas/pairs", phrases.tags)
    if len(pairs) > 1 and are_separate_images(lines, statements):
        clause_count = sum(not statement.is_fragment for statement in statements)
        yield InterleavedClosing(INTERLEAVED_COST + clause_count * INTERLEAVED_CLAUSE_COST, pairs)


def can_start_verse(lines: Lines, statements: Sequence[Statement], catalog: PhraseCatalog) -> bool:
    """Return True for a single image of an idea that has no theme to supply a whole verse."""
    last = statements[-1]
    is_image = last.kind is StoryKind.IMAGES and last.is_fragment and not last.needs_previous
    return is_image and len(lines) == 1 and "themed" not in catalog.context.tags


def are_separate_images(lines: Lines, statements: Sequence[Statement]) -> bool:
    last = statements[-1]
    is_dependent = last.needs_previous or (last.words[0].text == "and" and not last.is_fragment)
    return last.kind is StoryKind.IMAGES and not is_dependent and len(lines) == len(statements) == 2
