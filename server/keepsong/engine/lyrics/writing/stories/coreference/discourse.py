"""Who a story has mentioned so far."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from enum import Enum, auto

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import Antecedent
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.recipients.relationships import Gender
from keepsong.engine.lyrics.writing.stories.tree_queries import find_subject_head

PRONOUN_GENDERS = {
    **dict.fromkeys("she her hers herself".split(), Gender.FEMALE),
    **dict.fromkeys("he him his himself".split(), Gender.MALE),
    **dict.fromkeys("they them their theirs themselves themself".split(), Gender.NEUTRAL),
}


class Referent(Enum):
    RECIPIENT = auto()
    OTHER = auto()
    BOTH = auto()  # The recipient and a third party: "he met my dad and they went fishing".
    UNCERTAIN = auto()


References = dict[Node, Referent]


@dataclass
class Discourse:
    recipient: Recipient
    antecedents: list[Antecedent] = field(default_factory=list)  # In order of mention.
    earlier_antecedents: tuple[Antecedent, ...] = ()  # Of the previous stories.
    is_wish: bool = False  # The story answers the last prompt.
    references: References = field(default_factory=dict)
    leaves: list[Node] = field(default_factory=list)  # Of the story, before the current word.
    sentence_leaves: list[Node] = field(default_factory=list)  # Of the whole current sentence.
    is_second_person: bool = False  # The story called the recipient "you" first.

    @property
    def has_mentioned_recipient(self) -> bool:
        return self.mentions_recipient(self.leaves)

    def find_candidate(self, gender: Gender) -> Antecedent | None:
        """Return the last mentioned third party that a pronoun of gender can stand for."""
        return next((other for other in reversed(self.antecedents) if other.accepts(gender)), None)

    def list_leaves_after(self, leaf: Node) -> list[Node]:
        """Return the words between leaf, which may be in an earlier story, and the current one."""
        return self.leaves[self.leaves.index(leaf) + 1 :] if leaf in self.leaves else self.leaves

    def get_next_key(self, leaf: Node) -> str:
        """Return the key after leaf in the current sentence, or "" at its end."""
        return "".join(other.key for other in self.sentence_leaves[leaf.end : leaf.end + 1])

    def mentions_recipient(self, leaves: Iterable[Node]) -> bool:
        return Referent.RECIPIENT in map(self.references.get, leaves)


def has_recipient_subject(node: Node, references: References) -> bool:
    head = find_subject_head(node)
    return head is not None and references.get(head) is Referent.RECIPIENT
