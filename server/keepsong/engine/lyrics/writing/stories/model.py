"""The output of story analysis."""

from dataclasses import dataclass
from enum import StrEnum

from keepsong.engine.lyrics.writing.stories.motifs.model import Motif


class StoryKind(StrEnum):
    MEMORY = "memory"
    TRAIT = "trait"
    WISH = "wish"
    # The three prompts of the free idea occasion.
    SUBJECT = "subject"
    IMAGES = "images"
    ENDING = "ending"

    @property
    def is_idea(self) -> bool:
        return self in IDEA_KINDS

    @property
    def answer_kind(self) -> str:
        """The phrase bank's tag for lines that answer this kind."""
        return "idea" if self.is_idea else self.value


PERSONAL_KINDS = (StoryKind.MEMORY, StoryKind.TRAIT, StoryKind.WISH)
IDEA_KINDS = (StoryKind.SUBJECT, StoryKind.IMAGES, StoryKind.ENDING)


@dataclass(frozen=True)
class StoryWord:
    text: str  # Includes any clitic and comma.
    break_cost: float  # How unnatural it is to start a line with this word; 0 at a clause start.


@dataclass(frozen=True)
class Statement:
    """One singable sentence of a story."""

    words: tuple[StoryWord, ...]
    kind: StoryKind  # By its content, which may differ from the prompt that it answers.
    tones: frozenset[str] = frozenset()  # Phrase bank tags, such as hardship and comic.
    topics: frozenset[str] = frozenset()
    side_topics: frozenset[str] = frozenset()  # All that it mentions, even in passing.
    details: frozenset[str] = frozenset()  # Its concrete words, in lowercase.
    motifs: tuple[Motif, ...] = ()  # Short noun phrases that a chorus can repeat.
    is_fragment: bool = False  # It has no main clause, and belongs to the previous statement.
    continues_sentence: bool = False
    needs_previous: bool = False  # It refers back, as in "he barks all day".

    @property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)


Story = tuple[Statement, ...]
