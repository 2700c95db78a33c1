"""The hook of a free idea: the phrase that its chorus repeats."""

from collections.abc import Iterator

from keepsong.engine.lyrics.writing.parsing.tokens import join_words
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.analysis import parse_story
from keepsong.engine.request import SongRequest

MAX_HOOK_SYLLABLES = 11
DEFAULT_HOOK = "here's a little song"
# A phrase is still complete when it is cut before one of these.
OPTIONAL_LABELS = frozenset({"Adjunct", "Relative", "Reduced", "Joint", "COMMA"})


def find_hook(request: SongRequest) -> str:
    """Return the longest complete opening of the idea that fits a line, or else of the title."""
    for text in (*request.stories[:1], request.title, *request.stories[:0:-1]):
        phrases = [node for sentence in parse_story(text)[:1] for node in sentence if node.children]
        openings = [opening for phrase in phrases[:1] for opening in list_openings(phrase)]
        hooks = [hook for hook in openings if 0 < count_syllables(hook) <= MAX_HOOK_SYLLABLES]
        if hooks:
            return lengthen_hook(max(hooks, key=len))
    return DEFAULT_HOOK


def list_openings(phrase: Node) -> Iterator[str]:
    yield phrase.text
    for node in phrase.walk():
        modifies_noun = node.parent is not None and node.parent.label in ("Noun", "Undetermined")
        is_optional = node.label in OPTIONAL_LABELS or (
            node.label == "Prepositional" and modifies_noun
        )
        if is_optional and not node.find_ancestor("Subject", "Opener", "Modifier"):
            yield join_words(leaf.text for leaf in phrase.leaves if leaf.start < node.start)


def lengthen_hook(hook: str) -> str:
    """Repeat a hook that is too short for a line: "Mondays, oh Mondays"."""
    line = hook
    while count_syllables(line) < MIN_LINE_SYLLABLES:
        line = f"{line}, oh {hook}"
    return line
