"""Who acted in a memory that was typed without a subject."""

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.tree_queries import (
    has_verb,
    list_outer_terms,
    list_sung_terms,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    FRAGMENT_WORDS,
    JOINT_WORDS,
    SINGER_OBJECTS,
)
from keepsong.engine.options import Occasion

BENEFICIARY_TERMS = SINGER_OBJECTS | {"for our", "with our"}
NEED_TERMS = frozenset({"no questions", "up with", "when i"})  # "Showed up with soup"
# Before these, the subject is a guest: "went to her first game".
VISIT_TERMS = frozenset({"at your", "for your", "on your", "to your"})
HABIT_OPENINGS = ("always ", "never ", "used to ", "would ", "made the best ")
SINGER_HABIT_TERMS = VISIT_TERMS | {"forget", "got to", "hate", "i", "like", "love"}


def choose_memory_subject(phrase: Node, context: FrameContext) -> str:
    terms = list_sung_terms(phrase)
    if "myself" in terms:
        return "you" if "me" in terms else "i"
    if terms & {"between us", "of us"} and "me" not in terms:
        return "we"
    if is_for_singer(phrase, context) or (context.is_for_couple and context.tells_beginning):
        return "you"
    if "we" in terms - list_outer_terms(phrase) and has_verb(phrase, FRAGMENT_WORDS["favor_verbs"]):
        return "none"  # "Brought soup the day we moved in"
    is_joint = terms & JOINT_WORDS or has_joint_marker(terms)
    if is_joint or (has_verb(phrase, CUES["joint_verbs"]) and not context.is_for_pet):
        return "we"
    if is_recipients_act(phrase, context):
        return "you"
    is_outing = context.starts_story and has_verb(phrase, FRAGMENT_WORDS["outing_verbs"])
    return choose_outing_subject(terms) if is_outing else "none"


def has_joint_marker(terms: set[str]) -> bool:
    """Return True for "wore the same dress", but not for "told the same joke every year"."""
    return "every" not in terms and not terms.isdisjoint(FRAGMENT_WORDS["joint_markers"])


def is_for_singer(phrase: Node, context: FrameContext) -> bool:
    """Return True for "taught me chess" and a neighbor's "shoveled our drive"."""
    is_chore = has_verb(phrase, CUES["chore_verbs"]) and phrase.keys[1:2] == ["our"]
    has_beneficiary = not BENEFICIARY_TERMS.isdisjoint(list_sung_terms(phrase))
    return has_beneficiary or (is_chore and not context.is_shared_future)


def choose_outing_subject(terms: set[str]) -> str:
    if "at your" in terms:
        return "i"
    return "none" if terms & {"i", "my", "your"} else "we"


def is_recipients_act(phrase: Node, context: FrameContext) -> bool:
    has_observer_verb = has_verb(phrase, CUES["observer_verbs"]) and "when I" not in phrase.text
    if has_observer_verb or context.previous_subject in ("i", "we"):
        return False
    if is_favor(phrase) or is_habit(phrase, context):
        return True
    return context.starts_story and (has_own_possession(phrase) or is_likely_agent(phrase, context))


def is_favor(phrase: Node) -> bool:
    """Return True for "sang at my wedding", but not for "lost my passport"."""
    terms = list_sung_terms(phrase)
    if terms & {"you", "your"}:
        return False
    if has_verb(phrase, FRAGMENT_WORDS["favor_verbs"]):
        return bool(terms & {"my", *NEED_TERMS})
    is_own_event = "my first" in terms or has_verb(phrase, FRAGMENT_WORDS["own_event_verbs"])
    return "my" in terms and not is_own_event


def is_habit(phrase: Node, context: FrameContext) -> bool:
    """Return True for "used to cut my hair" and "always had mints in her purse"."""
    terms = list_sung_terms(phrase)
    is_personal = context.is_memorial or bool(terms & {"my", "your"})
    return phrase.text.startswith(HABIT_OPENINGS) and is_personal and not terms & SINGER_HABIT_TERMS


def has_own_possession(phrase: Node) -> bool:
    """Return True for "got his first job", "ran out in his towel" and "said I was his hero"."""
    terms = list_sung_terms(phrase)
    is_milestone = "your first" in terms and terms.isdisjoint(VISIT_TERMS)
    has_own_garment = "in your" in terms and phrase.keys[-1] in FRAGMENT_WORDS["garments"]
    return is_milestone or has_own_garment or {"said i", "your"} <= terms


def is_likely_agent(phrase: Node, context: FrameContext) -> bool:
    """Return whether the recipient is one whom the singer watches: a pet, a child or a graduate."""
    terms = list_sung_terms(phrase)
    has_caregiver_verb = has_verb(phrase, FRAGMENT_WORDS["caregiver_verbs"])
    if context.is_for_pet:
        return "my" in terms or not has_caregiver_verb
    is_own = phrase.text.split()[1:2] == ["your"]  # "Did her homework at my table"
    is_default_agent = (context.is_for_child or context.is_for_couple) and (
        is_own or not has_caregiver_verb
    )
    lacks_other_agent = is_own or terms.isdisjoint({"i", "my", "to your"})
    return lacks_other_agent and (is_default_agent or context.occasion is Occasion.GRADUATION)
