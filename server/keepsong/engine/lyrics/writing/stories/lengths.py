"""Treatment of statements that are too short for a line, or that cannot stand alone."""

from collections.abc import Iterable
from dataclasses import replace

from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.break_costs import split_words
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.frames.picker import FramePicker
from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES
from keepsong.engine.lyrics.writing.stories.wording import SUNG_CONNECTORS, append_comma

MAX_EXTENDED_SYLLABLES = 36


def lengthen_statements(
    statements: Iterable[Statement], context: FrameContext, picker: FramePicker
) -> Story:
    """Join each short statement to a neighbor, or pad it if the story has no other."""
    result: list[Statement] = []
    for statement in statements:
        if result and (is_short(result[-1]) or can_extend(result[-1], statement)):
            statement = join_statements(result.pop(), statement)
        result.append(statement)
    if result and is_short(result[-1]):
        last = result.pop()
        result.append(
            join_statements(result.pop(), last) if result else pad_statement(last, context, picker)
        )
    return tuple(result)


def can_extend(previous: Statement, statement: Statement) -> bool:
    """Return whether statement is a fragment that can be sung as the end of previous."""
    syllable_count = count_syllables(previous.text) + count_syllables(statement.text)
    return statement.is_fragment and syllable_count <= MAX_EXTENDED_SYLLABLES


def is_short(statement: Statement) -> bool:
    return count_syllables(statement.text) < MIN_LINE_SYLLABLES


def join_statements(first: Statement, second: Statement) -> Statement:
    words = list(first.words)
    if second.words[0].text not in SUNG_CONNECTORS or second.words[0].text == "so":
        append_comma(words)
    return replace(
        first,
        words=(*words, *second.words),
        kind=second.kind,
        tones=first.tones | second.tones,
        topics=first.topics | second.topics,
        side_topics=first.side_topics | second.side_topics,
        details=first.details | second.details,
        motifs=first.motifs + second.motifs,
    )


def pad_statement(statement: Statement, context: FrameContext, picker: FramePicker) -> Statement:
    padding = picker.pick_wording(choose_padding_frame(statement, context))
    return replace(statement, words=(*split_words(padding, 0.0), *statement.words))


def choose_padding_frame(statement: Statement, context: FrameContext) -> str:
    first_word, *other_words = statement.text.split()
    is_memory = statement.kind is StoryKind.MEMORY
    if first_word.partition("'")[0] in ("you", "we") and statement.kind is not StoryKind.WISH:
        is_witnessed = not (context.is_for_couple and context.tells_beginning)
        return "padding_memory" if is_memory and is_witnessed else "padding_trait"
    is_own_act = first_word == "I" and CUES["singer_verbs"].isdisjoint(other_words)
    return "recalled_scene" if is_memory and is_own_act else "message"
