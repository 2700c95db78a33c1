"""Parse trees."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field

from keepsong.engine.lyrics.writing.parsing.tokens import join_words


@dataclass(eq=False)
class Node:
    """A phrase or, without children, the word at index start of its sentence."""

    symbol: str  # As in grammar.txt, such as "Verb.past".
    start: int
    end: int
    children: tuple["Node", ...] = ()
    word: str = ""
    replacement: str | None = None  # The text to sing instead of word.
    suffix: str = ""  # Punctuation to add after the word.
    is_omitted: bool = False  # The word is not sung, whatever its replacement.
    pause_probability: float = 0.0  # That a comma or a full stop is missing before the word.
    parent: "Node | None" = field(default=None, repr=False)

    def __post_init__(self) -> None:
        self.label, _, self.form = self.symbol.partition(".")
        self.key = self.word.lower()
        self.leaves: list[Node] = list_leaves(self.children) if self.children else [self]
        for child in self.children:
            child.parent = self

    @property
    def text(self) -> str:
        if self.children:
            return join_words(leaf.text for leaf in self.leaves)
        if self.is_omitted:
            return ""
        return self.word if self.replacement is None else self.replacement

    @property
    def keys(self) -> list[str]:
        return [leaf.key for leaf in self.leaves]

    def replace_last_child(self, child: "Node") -> None:
        self.children = (*self.children[:-1], child)
        for node in (self, *self.list_ancestors()):
            node.leaves = list_leaves(node.children)

    def omit_words(self) -> None:
        for leaf in self.leaves:
            leaf.is_omitted = True

    def walk(self) -> Iterator["Node"]:
        """Yield this node and its descendants in pre-order."""
        yield self
        for child in self.children:
            yield from child.walk()

    def list_ancestors(self) -> list["Node"]:
        """Return the ancestors, innermost first."""
        ancestors = []
        node = self
        while node.parent:
            node = node.parent
            ancestors.append(node)
        return ancestors

    def find_root(self) -> "Node":
        return self.parent.find_root() if self.parent else self

    def find_ancestor(self, *labels: str) -> "Node | None":
        ancestor = self.parent
        while ancestor and ancestor.label not in labels:
            ancestor = ancestor.parent
        return ancestor

    def find_child(self, *labels: str) -> "Node | None":
        for child in self.children:
            if child.label in labels:
                return child
        return None

    def find_role(self, *labels: str) -> "Node | None":
        """Return the innermost ancestor with one of labels that spans only this node."""
        ancestor = self.find_ancestor(*labels)
        is_same_span = ancestor and (ancestor.start, ancestor.end) == (self.start, self.end)
        return ancestor if is_same_span else None

    def __str__(self) -> str:
        return f"({self.symbol} {self.word or ' '.join(map(str, self.children))})"


Sentence = Sequence[Node]  # Its segments.


def list_leaves(nodes: Sequence[Node]) -> list[Node]:
    return [leaf for node in nodes for leaf in node.leaves]
