"""The phrases of a free idea that its chorus repeats."""

from collections.abc import Iterator

from keepsong.engine.lyrics.writing.parsing.tokens import join_words
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence, list_leaves
from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.analysis import parse_story
from keepsong.engine.lyrics.writing.stories.model import IDEA_KINDS, StoryKind
from keepsong.engine.lyrics.writing.stories.repairs import repair_segment
from keepsong.engine.request import SongRequest

BEST_HOOK_SYLLABLES = 8
MAX_HOOK_SYLLABLES = 12
PADDED_HOOK_COST = 2.0
HOOK_SOURCES = (StoryKind.SUBJECT, StoryKind.ENDING, StoryKind.IMAGES)  # In order of preference.
DEFAULT_HOOK = "right here and right now"
# A phrase is still complete when it is cut before one of these.
OPTIONAL_LABELS = frozenset({"Adjunct", "Relative", "Reduced", "Joint", "COMMA"})
GENERIC_NOUNS = frozenset("boy day girl guy man people person someone things time woman".split())


def find_hook(request: SongRequest) -> str:
    """Return the complete opening of the idea that is closest to the length of a chorus line."""
    texts = dict(zip(IDEA_KINDS, request.stories, strict=False))
    sources = [(texts.get(kind, ""), kind) for kind in HOOK_SOURCES]
    for text, kind in (*sources, (request.title, StoryKind.SUBJECT)):
        sentences = parse_story(text, kind)
        openings = [item for sentence in sentences[:1] for item in list_openings(sentence)]
        if hooks := [item for item in openings if 0 < count_syllables(item) <= MAX_HOOK_SYLLABLES]:
            return lengthen_hook(min(hooks, key=get_hook_cost))
    return DEFAULT_HOOK


def get_hook_cost(hook: str) -> float:
    syllable_count = count_syllables(hook)
    needs_padding = syllable_count < MIN_LINE_SYLLABLES
    return abs(syllable_count - BEST_HOOK_SYLLABLES) + needs_padding * PADDED_HOOK_COST


def find_message(request: SongRequest) -> str:
    """Return the idea's closing message if it is one sentence that fits a line, or else ""."""
    sentences = parse_story("".join(request.stories[2:]), StoryKind.ENDING)
    if len(sentences) != 1 or sentences[0][0].symbol not in ("Clause", "Content", "Verb.p"):
        return ""
    text = join_words(leaf.text for leaf in list_leaves(sentences[0]))
    message = text.removeprefix("that ") if sentences[0][0].label == "Content" else text
    fits_line = MIN_LINE_SYLLABLES - 1 <= count_syllables(message) <= MAX_HOOK_SYLLABLES
    return lengthen_hook(message) if fits_line else ""


def list_openings(sentence: Sentence) -> Iterator[str]:
    """Yield sentence, and each prefix of it that is a complete phrase."""
    for segment in sentence:
        repair_segment(segment)
    leaves = list_leaves(sentence)
    ends = [len(leaves), *(list_phrase_ends(sentence[0]) if sentence[0].children else ())]
    for end in ends:
        # "A robot who falls" is not the point of "a robot who falls in love".
        last_leaf = leaves[end - 1]
        is_incomplete = last_leaf.label == "INTRANSITIVE" or last_leaf.key in GENERIC_NOUNS
        if end == len(leaves) or not is_incomplete:
            text = join_words(leaf.text for leaf in leaves[:end]).replace("how much I ", "I ")
            yield text.removeprefix("me ") if sentence[0].label == "Scene" else text


def list_phrase_ends(phrase: Node) -> Iterator[int]:
    yield phrase.end
    for node in phrase.walk():
        subject = node.find_ancestor("Subject")
        if node.find_ancestor("Opener", "Modifier", "GapClause") or (subject and subject.start):
            continue
        if node.keys == ["home"]:  # The parser takes the end of "a care home" for an adverb.
            continue
        modifies_noun = node.parent is not None and node.parent.label in ("Noun", "Undetermined")
        if node.label in OPTIONAL_LABELS or (node.label == "Prepositional" and modifies_noun):
            yield node.start
        elif node.label == "Noun" and not node.start:
            yield node.end


def lengthen_hook(hook: str) -> str:
    """Repeat a hook that is too short for a line: "Mondays, oh Mondays"."""
    line = f"oh, {hook}" if count_syllables(hook) == MIN_LINE_SYLLABLES - 1 else hook
    while count_syllables(line) < MIN_LINE_SYLLABLES:
        line = f"{line}, oh {hook}"
    return line
