"""The tags that select a free idea's phrases, besides those of its purpose and its theme."""

from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.lexicon import is_mostly_noun
from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.stories.feelings import find_named_feeling
from keepsong.engine.lyrics.writing.stories.idea_patterns import FIRST_PERSON_PATTERN, has_match
from keepsong.engine.lyrics.writing.stories.idea_words import split_keys
from keepsong.engine.lyrics.writing.stories.subject_kinds import find_subject_kind
from keepsong.engine.lyrics.writing.stories.themes import THEME_TAG_PREFIX

FEELING_TAG_PREFIX = f"{THEME_TAG_PREFIX}of_"
QUESTION_TAG = f"{FEELING_TAG_PREFIX}doubt"
KIND_TAG_PREFIX = "about_"
MAX_SPARSE_WORD_COUNT = 2
MAX_SCENIC_WORD_COUNT = 6
THIRD_PERSON_PRONOUNS = frozenset("he hes her his it its she shes their they".split())
QUESTION_PATTERN = r"""^((how|what|when|where|who|why) (am|are|can|did|do|does|is|was|will)
|(am|are|is|was|will|would|can|did|does) (i|it|you|we|this|that|anyone)|what (if|now))"""


class IdeaAnswers(NamedTuple):
    """The three answers. The first two are without what only addresses the app."""

    subject: str
    images: str
    ending: str

    @property
    def has_details(self) -> bool:
        return len(self.images.split()) > MAX_SPARSE_WORD_COUNT

    @property
    def has_back_reference(self) -> bool:
        """Whether images needs the subject before it, as "it leaks" and "steals socks" do."""
        word, *_ = (*split_keys(self.images), "")
        is_verb = word.endswith("s") and "VERB" in find_lemmas(word) and not is_mostly_noun(word)
        return is_verb or word.partition("'")[0] in THIRD_PERSON_PRONOUNS


def find_answer_tags(answers: IdeaAnswers, stance: str) -> frozenset[str]:
    """Return the kind of subject, the closing feeling, and how much a theme may add.

    "scenic" allows a theme's scenery, and "sparse" its anecdotes in the first person. Both would
    compete with the user's own details, or contradict them.
    """
    is_personal = has_match(FIRST_PERSON_PATTERN, f"{answers.subject} {answers.images}")
    is_brief = len(answers.images.split()) <= MAX_SCENIC_WORD_COUNT
    kind, feeling = find_subject_kind(answers.subject), find_named_feeling(answers.ending)
    flags = {
        KIND_TAG_PREFIX + kind: kind,
        FEELING_TAG_PREFIX + feeling: feeling,
        QUESTION_TAG: has_match(QUESTION_PATTERN, answers.ending),
        "scenic": not answers.has_details or (is_brief and not is_personal),
        "sparse": not answers.has_details and (stance == "humorous" or not is_personal),
    }
    return frozenset(filter(flags.get, flags))
