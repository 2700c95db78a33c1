"""What the choice of a frame depends on."""

from dataclasses import dataclass

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.ideas.purposes import Purpose
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.tree_queries import list_outer_terms
from keepsong.engine.options import Occasion

DESCRIPTION_FRAMES = ("you_are", "you_were")
NOUN_LABELS = ("Noun", "Undetermined")


@dataclass(frozen=True)
class FrameContext:
    kind: StoryKind  # The prompt that the story answers.
    occasion: Occasion
    is_for_couple: bool  # Also for a family or a team.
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
    def description_frame(self) -> str:
        """The frame of a fragment that says what the recipient is like."""
        return "you_were" if self.is_memorial else "you_are"

    @property
    def tells_achievement(self) -> bool:
        """Whether the segment answers a graduation's "what makes you proud"."""
        return self.kind is StoryKind.TRAIT and self.occasion is Occasion.GRADUATION

    @property
    def starts_memory(self) -> bool:
        return self.kind is StoryKind.MEMORY and self.starts_story

    @property
    def tells_beginning(self) -> bool:
        """Whether the segment opens the answer to an anniversary's "how it all began"."""
        return self.starts_memory and self.occasion is Occasion.ANNIVERSARY


def mentions_recipient(segment: Node) -> bool:
    """Return whether the recipient is an object in segment, and so cannot be its subject."""
    terms = list_outer_terms(segment)
    is_reflexive = {"your", "with you"} <= terms  # "Take your drums with you"
    return "you" in terms and not (is_reflexive or terms & {"be you", "being you"})


def create_frame_context(
    kind: StoryKind, occasion: Occasion, recipient: Recipient, purpose: Purpose | None
) -> FrameContext:
    return FrameContext(
        kind,
        occasion,
        is_for_couple=recipient.is_plural,
        is_for_pet=recipient.bond == "pet",
        is_for_child=recipient.bond == "child",
        is_shared_future=occasion is Occasion.ANNIVERSARY and recipient.bond == "partner",
        purpose=purpose,
    )
