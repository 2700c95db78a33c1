"""Grouping of a sentence's segments into the units that become statements."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas, list_lemmas
from keepsong.engine.lyrics.writing.parsing.segmentation import CONNECTOR, UNPARSED
from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_main_clause,
    find_subject,
    list_conjuncts,
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node, list_leaves
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.frames.context import NOUN_LABELS, is_verbless
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import is_description
from keepsong.engine.lyrics.writing.stories.repairs.relative_clauses import may_be_relative
from keepsong.engine.lyrics.writing.stories.tree_queries import PERSONAL_SUBJECTS
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES

MAX_GROUP_LENGTH = 36
MIN_CLAUSE_PAUSE_PROBABILITY = 0.25  # Below it, a run-on clause more likely shows a parse error.
MIN_CONJUNCT_SYLLABLES = MIN_LINE_SYLLABLES - 2  # "And you" makes it a line.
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


def group_segments(segments: Sequence[Node]) -> Iterator[Group]:
    group: Group | None = None
    connectors: list[Node] = []
    for segment in segments:
        if segment.label == CONNECTOR:
            connectors.append(segment)
            continue
        if group and continues_group(group, segment, [node.key for node in connectors]):
            group.tail.extend([*connectors, segment])
        else:
            yield from split_conjuncts(group) if group else ()
            implied_comma = [","] if group else []  # A run-on is sung without interruption.
            group = Group(segment, [connector.key for connector in connectors] or implied_comma)
        connectors = []
    if group and [node.key for node in connectors] in (["so"], ["then"]):  # "I told you so"
        group.tail.extend(connectors)
    yield from split_conjuncts(group) if group else ()


def continues_group(group: Group, segment: Node, connectors: list[str]) -> bool:
    if segment.end - group.head.start > MAX_GROUP_LENGTH:
        return False
    if segment.symbol == "Verb.past" and any(node.label == UNPARSED for node in group.tail):
        return True  # Its subject is unknown, and it agrees with any.
    if connectors == ["and"] and group.head.label in ("Clause", "Verb"):
        return segment.label not in (*INDEPENDENT_LABELS, "Content", "Embedded", "Noun")
    if connectors:
        is_lone_noun = [leaf.label for leaf in segment.leaves] in (["NAME"], ["NOUN"])
        is_new_trait = is_description(segment) and group.head.label not in ("Clause", "Verb")
        return segment.label in DEPENDENT_LABELS or (is_lone_noun and not is_new_trait)
    if segment.label == "Verb" and is_doubtful_verb(list_head_verbs(segment)[0], group):
        return True
    is_cut_off = group.leaves[-1].label == UNPARSED or group.leaves[-1].key in ("like", "time")
    # "Stuck in a Pringles can" parses as a clause, but real run-on clauses start less oddly.
    has_bare_subject = segment.label == "Clause" and segment.leaves[0].label in ("MASS", "NOUN")
    is_dependent = segment.label not in INDEPENDENT_LABELS or may_be_relative(
        segment, group.leaves[-1]
    )
    is_doubtful = segment.label == "Clause" and (
        segment.leaves[0].pause_probability < MIN_CLAUSE_PAUSE_PROBABILITY
    )
    return is_cut_off or has_bare_subject or is_dependent or is_doubtful


def is_doubtful_verb(verb: Node, group: Group) -> bool:
    """Return whether a verb that runs on from group more likely shows a parse error."""
    previous_label = group.leaves[-1].label
    if previous_label in ("OBJECT", "ADJECTIVE") and verb.label == "INTRANSITIVE":
        return True  # "Leaves me doodles", "sweet dreams"
    if group.leaves[-1].symbol == "INTRANSITIVE.past" and verb.symbol == "INTRANSITIVE.s":
        return True  # "Practiced fades on"
    if previous_label == "ADJECTIVE" and list_lemmas(verb.key) & CONTENT_WORDS["noun_or_verb"]:
        return True  # "Green lights all the way"
    is_command = verb.key in CUES["imperative_verbs"] and group.head.label not in NOUN_LABELS
    if verb.form == "p" and not (is_command or verb.key in CUES["singer_verbs"]):
        return True  # "All you did was fix the light"
    return verb.label == "BE" or verb.form == "past" or "VERB" not in find_lemmas(verb.key)


def split_conjuncts(group: Group) -> list[Group]:
    """Split "you laugh at my jokes and burn the toast" so that each part can have a subject."""
    if group.head.label == "Verb":
        return split_contrast(group)
    clause = find_main_clause(group.head) if group.head.label == "Clause" else None
    subject = find_subject(clause) if clause else None
    predicate = clause.find_child("Verb") if clause else None
    if not (clause and subject and predicate and subject.text in PERSONAL_SUBJECTS):
        return [group]
    first, *others = list_conjuncts(predicate)
    joints, conjuncts = others[::2], others[1::2]
    # In "you sold it so I could go and told me", the last verb belongs to an earlier subject.
    is_misattached = subject.text != "you" and any("me" in item.keys for item in conjuncts)
    if not conjuncts or is_misattached or not can_split_conjuncts([first, *conjuncts], joints):
        return [group]
    clause.replace_last_child(first)
    groups = [Group(group.head, group.connectors)]
    for joint, conjunct in zip(joints, conjuncts, strict=True):
        groups.append(Group(conjunct, joint.keys, subject=subject.text.lower()))
    groups[-1].tail = group.tail
    return groups


def split_contrast(group: Group) -> list[Group]:
    """Split "can't cook but brings me coffee", where "but bring" would fall under "can't"."""
    match list_conjuncts(group.head):
        case [Node(form="past") as first, joint, Node(form="s") as last] if "but" in joint.keys:
            return [
                Group(first, group.connectors, subject="you"),
                Group(last, joint.keys, group.tail, subject="you"),
            ]
    return [group]


def can_split_conjuncts(conjuncts: Sequence[Node], joints: Sequence[Node]) -> bool:
    # A negation can extend over "or", as in "you never shout or slam the door".
    is_alternative = any({"or", "nor"} & set(joint.keys) for joint in joints)
    is_wish = conjuncts[0].find_root().keys[0] in ("may", "hopefully")
    lengths = [count_syllables(conjunct.text) for conjunct in conjuncts]
    is_long = sum(lengths) >= 2 * MIN_LINE_SYLLABLES and lengths[0] >= MIN_LINE_SYLLABLES - 1
    return is_long and min(lengths) >= MIN_CONJUNCT_SYLLABLES and not (is_alternative or is_wish)
