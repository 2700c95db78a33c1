"""The images of a free idea that a chorus can sing as a line of their own."""

from itertools import combinations

from keepsong.engine.lyrics.writing.parsing.syntax import list_items
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.affirmation import has_blocker
from keepsong.engine.lyrics.writing.stories.analysis import parse_story
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tones import is_affirmative
from keepsong.engine.request import SongRequest

MAX_IMAGE_SYLLABLES = 10
MAX_ITEM_COUNT = 4
# An item with one of these is a sentence, refers to someone, or lacks its article.
UNSUITABLE_LABELS = frozenset({"Clause", "GapClause", "OBJECT", "QUOTE", "Joint", "Undetermined"})
THIRD_PERSON_POSSESSIVES = frozenset({"his", "her", "their", "its"})


def list_image_lines(request: SongRequest) -> list[str]:
    """Return pairs of the listed images that fit a line, and then single images that do."""
    sentences = parse_story("".join(request.stories[1:2]), StoryKind.IMAGES)
    phrases = [segment for sentence in sentences for segment in sentence[:1]]
    items = [item for phrase in phrases if phrase.label == "Noun" for item in list_items(phrase)]
    texts = [item.text for item in items if is_image(item)][:MAX_ITEM_COUNT]
    lines = [*(f"{first} and {second}" for first, second in combinations(texts, 2)), *texts]
    return [
        line for line in lines if MIN_LINE_SYLLABLES <= count_syllables(line) <= MAX_IMAGE_SYLLABLES
    ]


def is_image(item: Node) -> bool:
    is_plain = UNSUITABLE_LABELS.isdisjoint(node.label for node in item.walk())
    is_welcome = is_affirmative(item.leaves) and not has_blocker(item.leaves)
    return is_plain and is_welcome and THIRD_PERSON_POSSESSIVES.isdisjoint(item.keys)
