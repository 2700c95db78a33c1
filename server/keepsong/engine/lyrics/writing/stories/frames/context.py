"""What the choice of a frame depends on."""

from dataclasses import dataclass

from keepsong.engine.lyrics.writing.parsing.lexicon import is_mostly_noun
from keepsong.engine.lyrics.writing.parsing.syntax import list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.ideas.purposes import Purpose
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms
from keepsong.engine.options import Occasion

NOUN_LABELS = ("Noun", "Undetermined")
JOINT_WORDS = frozenset({"we", "us", "our", "together", "each other"})


@dataclass(frozen=True)
class FrameContext:
    kind: StoryKind  # The prompt that the story answers.
    occasion: Occasion
    is_for_couple: bool
    is_for_pet: bool
    is_for_child: bool  # The recipient is the singer's child or grandchild, of any age.
    is_shared_future: bool  # The singer's own anniversary, where "to travel" is a wish for both.
    previous_subject: str | None = None  # "i", "we" or "you", if the last statement had one.
    previous_frame: str = "none"
    is_whole_story: bool = False  # The story has no other statement.
    starts_story: bool = True
    ends_sentence: bool = True
    follows_hope: bool = False  # The segment continues a sentence that began "I hope".
    follows_report: bool = False  # It continues a sentence that began "I want you to know".
    sentence_has_clause: bool = False  # A saying counts as a clause.
    purpose: Purpose | None = None  # Only a free idea has one.

    @property
    def is_memorial(self) -> bool:
        return self.occasion is Occasion.MEMORIAL

    @property
    def tells_achievement(self) -> bool:
        """Whether the segment answers a graduation's "what makes you proud"."""
        return self.kind is StoryKind.TRAIT and self.occasion is Occasion.GRADUATION

    @property
    def tells_beginning(self) -> bool:
        """Whether the segment opens the answer to an anniversary's "how it all began"."""
        is_opening = self.kind is StoryKind.MEMORY and self.starts_story
        return is_opening and self.occasion is Occasion.ANNIVERSARY


def is_verbless(segment: Node) -> bool:
    if segment.symbol == "Verb.p":  # "Radio on" is a scene and not a command.
        return is_mostly_noun(segment.keys[0]) and segment.keys[0] not in FUNCTION_WORDS
    return segment.label not in ("Clause", "Content", "Question", "Exclamation", "Verb")


def mentions_recipient(segment: Node) -> bool:
    """Return whether the recipient is an object in segment, and so cannot be its subject."""
    terms = list_outer_terms(segment)
    is_reflexive = {"your", "with you"} <= terms  # "Take your drums with you"
    return "you" in terms and not (is_reflexive or terms & {"be you", "being you"})


def list_outer_terms(segment: Node) -> set[str]:
    """Return the terms of a fragment, without those of the clauses inside it."""
    inner_labels = ("Clause", "GapClause", "Relative", "Embedded")
    return list_terms(leaf.text for leaf in segment.leaves if not leaf.find_ancestor(*inner_labels))


def list_sung_terms(phrase: Node) -> set[str]:
    return list_terms(leaf.text for leaf in phrase.leaves)


def has_verb(phrase: Node, lemmas: frozenset[str]) -> bool:
    return not lemmas.isdisjoint(list_terms([list_head_verbs(phrase)[0].key]))
