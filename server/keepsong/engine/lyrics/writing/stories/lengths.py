"""Treatment of statements that are too short for a line."""

from collections.abc import Iterable
from dataclasses import replace

from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.break_costs import split_words
from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind
from keepsong.engine.lyrics.writing.stories.statements import FramePicker
from keepsong.engine.lyrics.writing.stories.wording import SUNG_CONNECTORS, append_comma


def lengthen_statements(statements: Iterable[Statement], picker: FramePicker) -> Story:
    """Join each short statement to a neighbor, or pad it if the story has no other."""
    result: list[Statement] = []
    for statement in statements:
        if result and is_short(result[-1]):
            statement = join_statements(result.pop(), statement)
        result.append(statement)
    if result and is_short(result[-1]):
        last = result.pop()
        result.append(
            join_statements(result.pop(), last) if result else pad_statement(last, picker)
        )
    return tuple(result)


def is_short(statement: Statement) -> bool:
    return count_syllables(statement.text) < MIN_LINE_SYLLABLES


def join_statements(first: Statement, second: Statement) -> Statement:
    words = list(first.words)
    if second.words[0].text not in SUNG_CONNECTORS:
        append_comma(words)
    return replace(
        first,
        words=(*words, *second.words),
        kind=second.kind,
        tones=first.tones | second.tones,
        topics=first.topics | second.topics,
        details=first.details | second.details,
        motifs=first.motifs + second.motifs,
    )


def pad_statement(statement: Statement, picker: FramePicker) -> Statement:
    first_word = statement.words[0].text
    if statement.kind.is_idea:
        frame = "padding_idea"
    elif statement.kind is StoryKind.WISH or first_word.startswith(("you", "we")):
        frame = f"padding_{statement.kind}"
    else:
        frame = "padding_message"
    padding = split_words(picker.pick_wording(frame), 0.0)
    return replace(statement, words=(*padding, *statement.words))
