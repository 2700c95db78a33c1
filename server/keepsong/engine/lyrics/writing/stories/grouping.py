"""Grouping of a sentence's segments into the units that become statements."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field

from keepsong.engine.lyrics.writing.parsing.segmentation import CONNECTOR, UNPARSED
from keepsong.engine.lyrics.writing.parsing.tree import Node

MAX_GROUP_LENGTH = 36
# Segments that continue the previous one even after a comma or "and".
DEPENDENT_LABELS = frozenset({"Subordinate", "Prepositional", "Adjunct", "Vocative", UNPARSED})
# Segments that start a group even when nothing separates them from the previous one.
INDEPENDENT_LABELS = frozenset({"Clause", "Question", "Verb", "Undetermined"})


@dataclass
class Group:
    head: Node  # Decides the frame.
    connectors: list[str]  # The connectors before head, such as [",", "but"].
    tail: list[Node] = field(default_factory=list)  # Sung after head, as typed.

    @property
    def leaves(self) -> list[Node]:
        return [leaf for segment in (self.head, *self.tail) for leaf in segment.leaves]


def group_segments(segments: Sequence[Node]) -> Iterator[Group]:
    group: Group | None = None
    connectors: list[Node] = []
    for segment in segments:
        if segment.label == CONNECTOR:
            connectors.append(segment)
            continue
        if group and continues_group(group, segment, bool(connectors)):
            group.tail.extend([*connectors, segment])
        else:
            yield from filter(None, [group])
            group = Group(segment, [connector.key for connector in connectors])
        connectors = []
    yield from filter(None, [group])


def continues_group(group: Group, segment: Node, has_connector: bool) -> bool:
    if segment.end - group.head.start > MAX_GROUP_LENGTH:
        return False
    if has_connector:
        return segment.label in DEPENDENT_LABELS
    return segment.label not in INDEPENDENT_LABELS or group.leaves[-1].label == UNPARSED
