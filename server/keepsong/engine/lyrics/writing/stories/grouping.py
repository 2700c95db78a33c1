"""Grouping of a sentence's segments into the units that become statements."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from keepsong.engine.lyrics.writing.parsing.lexicon import is_mostly_noun
from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas, list_lemmas
from keepsong.engine.lyrics.writing.parsing.segmentation import CONNECTOR, UNPARSED
from keepsong.engine.lyrics.writing.parsing.syntax import list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node, list_leaves
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.frames.context import NOUN_LABELS
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import is_description
from keepsong.engine.lyrics.writing.stories.repairs.relative_clauses import may_be_relative
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES

MAX_GROUP_LENGTH = 36
MIN_CLAUSE_PAUSE_PROBABILITY = 0.25  # Below it, a run-on clause more likely shows a parse error.
# Segments that continue the previous one even after a comma or "and".
DEPENDENT_LABELS = frozenset(
    {"Subordinate", "Prepositional", "Adjunct", "Adjective", "Vocative", UNPARSED}
)
# Segments that start a group even when nothing separates them from the previous one.
INDEPENDENT_LABELS = frozenset({"Clause", "Question", "Verb"})


@dataclass
class Group:
    head: Node  # Decides the frame.
    connectors: list[str]  # The connectors before head, such as [",", "but"].
    tail: list[Node] = field(default_factory=list)  # Sung after head, as typed.
    subject: str | None = None  # For a later conjunct, the subject of the first one.

    @property
    def leaves(self) -> list[Node]:
        return list_leaves([self.head, *self.tail])

    @property
    def has_clause(self) -> bool:
        return not all(map(is_verbless, [self.head, *self.tail]))

    @property
    def is_misparsed(self) -> bool:
        """Whether a verbless head runs into words that it cannot take, so no frame is safe."""
        next_label = self.tail[0].label if self.tail else ""
        if self.head.label == "Embedded":  # "How you did it I will never know"
            return next_label == "Clause"
        if self.head.label == "Adjective":
            return next_label in ("Verb", "Gerund", UNPARSED, *NOUN_LABELS)
        return self.head.label in NOUN_LABELS and next_label in ("Verb", "Gerund", UNPARSED)


def group_segments(segments: Sequence[Node]) -> list[Group]:
    groups: list[Group] = []
    connectors: list[Node] = []
    for segment in segments:
        if segment.label == CONNECTOR:
            connectors.append(segment)
        else:
            add_segment(groups, segment, connectors)
            connectors = []
    if groups and [node.key for node in connectors] in (["so"], ["then"]):  # "I told you so"
        groups[-1].tail.extend(connectors)
    return groups


def add_segment(groups: list[Group], segment: Node, connectors: list[Node]) -> None:
    """Append segment to the last of groups, or start a group with it."""
    connector_keys = [connector.key for connector in connectors]
    if groups and continues_group(groups[-1], segment, connector_keys):
        groups[-1].tail.extend([*connectors, segment])
    else:
        implied_comma = [","] if groups else []  # A run-on is sung without interruption.
        groups.append(Group(segment, connector_keys or implied_comma))


def continues_group(group: Group, segment: Node, connectors: list[str]) -> bool:
    if segment.end - group.head.start > MAX_GROUP_LENGTH:
        return False
    if segment.symbol == "Verb.past" and any(node.label == UNPARSED for node in group.tail):
        return True  # Its subject is unknown, and it agrees with any.
    if connectors:
        return continues_after_connectors(group, segment, connectors)
    return continues_without_connector(group, segment)


def continues_after_connectors(group: Group, segment: Node, connectors: list[str]) -> bool:
    follows_verb = group.head.label in ("Clause", "Verb")
    if connectors == ["and"] and follows_verb:
        return segment.label not in (*INDEPENDENT_LABELS, "Content", "Embedded", "Noun")
    is_lone_noun = [leaf.label for leaf in segment.leaves] in (["NAME"], ["NOUN"])
    is_new_trait = not follows_verb and is_description(segment)
    return segment.label in DEPENDENT_LABELS or (is_lone_noun and not is_new_trait)


def continues_without_connector(group: Group, segment: Node) -> bool:
    previous_leaf = group.leaves[-1]
    if segment.label == "Verb" and is_doubtful_verb(list_head_verbs(segment)[0], group):
        return True
    is_cut_off = previous_leaf.label == UNPARSED or previous_leaf.key in ("like", "time")
    # "Stuck in a Pringles can" parses as a clause, but real run-on clauses start less oddly.
    has_bare_subject = segment.label == "Clause" and segment.leaves[0].label in ("MASS", "NOUN")
    is_dependent = segment.label not in INDEPENDENT_LABELS or may_be_relative(
        segment, previous_leaf
    )
    is_doubtful = segment.label == "Clause" and (
        segment.leaves[0].pause_probability < MIN_CLAUSE_PAUSE_PROBABILITY
    )
    return is_cut_off or has_bare_subject or is_dependent or is_doubtful


def is_doubtful_verb(verb: Node, group: Group) -> bool:
    """Return whether a verb that runs on from group more likely shows a parse error."""
    previous_leaf = group.leaves[-1]
    if previous_leaf.label in ("OBJECT", "ADJECTIVE") and verb.label == "INTRANSITIVE":
        return True  # "Leaves me doodles", "sweet dreams"
    if previous_leaf.symbol == "INTRANSITIVE.past" and verb.symbol == "INTRANSITIVE.s":
        return True  # "Practiced fades on"
    if previous_leaf.label == "ADJECTIVE" and list_lemmas(verb.key) & CONTENT_WORDS["noun_or_verb"]:
        return True  # "Green lights all the way"
    is_command = verb.key in CUES["imperative_verbs"] and group.head.label not in NOUN_LABELS
    if verb.form == "p" and not (is_command or verb.key in CUES["singer_verbs"]):
        return True  # "All you did was fix the light"
    return verb.label == "BE" or verb.form == "past" or "VERB" not in find_lemmas(verb.key)


def is_verbless(segment: Node) -> bool:
    if segment.symbol == "Verb.p":  # "Radio on" is a scene and not a command.
        return is_mostly_noun(segment.keys[0]) and segment.keys[0] not in FUNCTION_WORDS
    return segment.label not in ("Clause", "Content", "Question", "Exclamation", "Verb")
