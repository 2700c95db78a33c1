"""The tags that select a free idea's phrases, besides those of its purpose and its theme."""

from keepsong.engine.lyrics.writing.stories.ideas.answers import IdeaAnswers
from keepsong.engine.lyrics.writing.stories.ideas.feelings import find_named_feeling
from keepsong.engine.lyrics.writing.stories.ideas.patterns import FIRST_PERSON_PATTERN, has_match
from keepsong.engine.lyrics.writing.stories.ideas.subject_kinds import find_subject_kind
from keepsong.engine.lyrics.writing.stories.ideas.themes import THEME_TAG_PREFIX

FEELING_TAG_PREFIX = f"{THEME_TAG_PREFIX}of_"  # A feeling's lines get the weight of a theme's.
QUESTION_TAG = f"{FEELING_TAG_PREFIX}doubt"
KIND_TAG_PREFIX = "about_"
MAX_SCENIC_WORD_COUNT = 6
FAMILY_PATTERNS = {
    "with_child": r"(my|our) (\w+ )?(baby|kid|toddler|(grand)?(child|children|daughter|son))s?",
    "with_elder": r"""(^|my |our |with |at )(m[ou]m|mother|dad|father|parents|nana?|nonna|abuela
|granny|grand(ma|pa|d?ad|mother|father|parents))(?![ -]in[ -]law)""",
}
QUESTION_PATTERN = r"""^((how|what|when|where|who|why) (am|are|can|did|do|does|is|was|will)
|(am|are|is|was|will|would|can|did|does) (i|it|you|we|this|that|anyone)|what (if|now))"""


def find_answer_tags(answers: IdeaAnswers, stance: str) -> frozenset[str]:
    return frozenset[str]().union(
        find_subject_tags(answers.subject),
        find_ending_tags(answers.ending),
        find_scenery_tags(answers, stance),
    )


def find_subject_tags(subject: str) -> set[str]:
    tags = {tag for tag, pattern in FAMILY_PATTERNS.items() if has_match(pattern, subject)}
    kind = find_subject_kind(subject)
    return tags | {KIND_TAG_PREFIX + kind} if kind else tags


def find_ending_tags(ending: str) -> set[str]:
    if feeling := find_named_feeling(ending):
        return {FEELING_TAG_PREFIX + feeling}
    return {QUESTION_TAG} if has_match(QUESTION_PATTERN, ending) else set()


def find_scenery_tags(answers: IdeaAnswers, stance: str) -> set[str]:
    """Return "scenic" to allow a theme's scenery, and "sparse" for its first-person anecdotes.

    Both would compete with the user's own details, or contradict them.
    """
    is_personal = has_match(FIRST_PERSON_PATTERN, f"{answers.subject} {answers.images}")
    if not answers.has_details:
        return {"scenic"} if is_personal and stance != "humorous" else {"scenic", "sparse"}
    is_brief = len(answers.images.split()) <= MAX_SCENIC_WORD_COUNT
    return {"scenic"} if is_brief and not is_personal else set()
