"""The text of a free idea's three answers, before it is parsed."""

from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.lexicon import is_mostly_noun
from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.stories.ideas.words import split_keys
from keepsong.engine.lyrics.writing.stories.instructions import remove_instructions
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tone.asides import remove_asides
from keepsong.engine.request import SongRequest

MIN_DETAIL_WORD_COUNT = 3
DEPENDENT_WORDS = frozenset(
    "after because but even from he her hes his it its only she shes so their they theyre".split()
)
VERB_COMPLEMENTS = frozenset("a an her him his it me my our the their them up us when".split())


class IdeaAnswers(NamedTuple):
    typed_subject: str  # "A song about rain"
    subject: str  # "rain"
    images: str
    ending: str

    @property
    def has_details(self) -> bool:
        return len(self.images.split()) >= MIN_DETAIL_WORD_COUNT

    @property
    def has_back_reference(self) -> bool:
        """Whether images needs the subject before it, as "it leaks" and "steals socks" do."""
        word, next_word, *_ = (*split_keys(self.images), "", "")
        is_verb = "VERB" in find_lemmas(word) and not word.endswith("ing")
        is_predicate = is_verb and (next_word in VERB_COMPLEMENTS or not is_mostly_noun(word))
        return is_predicate or word.partition("'")[0] in DEPENDENT_WORDS


def read_answers(request: SongRequest) -> IdeaAnswers:
    """Return the answers of request, with private notes removed from the first two."""
    first_story, second_story, ending, *_ = (*request.stories, "", "", "")
    typed_subject = remove_asides(first_story)
    subject = remove_instructions(typed_subject, StoryKind.SUBJECT)
    return IdeaAnswers(typed_subject, subject, remove_asides(second_story), ending)
