"""The article or the owner that a noun phrase needs after its frame."""

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import list_head_verbs, list_items
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.articles import insert_article
from keepsong.engine.lyrics.writing.stories.frames.context import NOUN_LABELS, FrameContext
from keepsong.engine.lyrics.writing.stories.frames.predicate_frames import find_leading_noun
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.repairs.insertions import insert_before
from keepsong.engine.lyrics.writing.stories.vocabulary import FRAGMENT_WORDS

DEFINITE_FRAMES = frozenset(
    """admiration admired_result association dedication grievance imagery longing recollection toast
    you_gave you_give""".split()
)
INDEFINITE_FRAMES = frozenset(
    """beginning desire first_setting_at first_setting_in gift legend shared_wish tale topic
    wished_toast you_are you_had you_have you_were""".split()
)


def insert_determiners(segment: Node, frame: str, context: FrameContext) -> None:
    if segment.label in NOUN_LABELS and frame in INDEFINITE_FRAMES | DEFINITE_FRAMES:
        is_idiom = segment.keys[1:3] == ["and", "soul"]
        for item in [segment] if is_idiom else list_items(segment):
            insert_determiner(item, frame, context)
    elif segment.label == "Predicate" and (noun := find_leading_noun(segment)) and not noun.start:
        insert_determiners(noun, frame, context)
    elif frame == "hope" and context.is_whole_story and has_bare_subject(segment):
        insert_before(segment, "the")


def has_bare_subject(clause: Node) -> bool:
    """Return True for "surgery goes well", but not for the team of "villa win the league"."""
    subject = clause.find_child("Subject")
    is_bare = clause.leaves[0].label in ("NOUN", "MASS")
    return is_bare and subject is not None and subject.form == list_head_verbs(clause)[0].form


def insert_determiner(phrase: Node, frame: str, context: FrameContext) -> None:
    if owner := find_omitted_owner(phrase, context):
        insert_before(phrase, owner)
    elif phrase.keys[0] == "mostly" and frame == "admiration":
        phrase.leaves[0].omit_words()
    elif phrase.keys == ["everything"] and frame in ("admiration", "admired_result"):
        phrase.leaves[0].replacement = "everything you do"
    else:
        insert_article(phrase, is_indefinite=frame in INDEFINITE_FRAMES)


def find_omitted_owner(phrase: Node, context: FrameContext) -> str:
    """Return "your" for "own shop", "my" for "best friend", and "" if phrase needs no owner."""
    if context.purpose:
        return ""
    match phrase.keys:
        case ["own" | "dream", _, *_]:
            return "our" if context.is_shared_future else "your"
        case ["best", "friend"]:
            return "my"
        case ["first" | "1st", noun, *_]:
            return find_milestone_owner(noun, context)
    return ""


def find_milestone_owner(noun: str, context: FrameContext) -> str:
    """Return "our" for a first "kiss" and "your" for first "steps"."""
    terms = list_lemmas(noun)
    if terms & FRAGMENT_WORDS["joint_firsts"]:
        return "our" if context.kind is StoryKind.MEMORY and not context.is_for_couple else "your"
    is_childs_day = noun == "day" and (context.is_for_child or context.is_for_pet)
    return "your" if is_childs_day or terms & FRAGMENT_WORDS["own_firsts"] else ""
