"""The cost of a line break between two words without a comma, from the phrases that meet there."""

from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, WORD_CLASSES

AFTER_SHORT_SUBJECT_COSTS = {1: 5.0, 2: 3.6, 3: 2.7}  # By the subject's word count.
AFTER_LONG_SUBJECT_COST = 1.2
COHESION_COST = 5.5  # Between words that are heard as one unit, although the parse divides them.
INSIDE_PHRASE_COST = 9.0
INSIDE_NAME_COST = 14.0
AFTER_DETERMINER_COST = 20.0
# These are added to the cost of the phrase that starts the line.
NOUN_MODIFIER_COST = 0.5
AFTER_LIGHT_WORD_COST = 1.2  # After a pronoun or a particle.
AFTER_VERB_COST = 2.0
SHORT_PHRASE_COST = 2.5
AFTER_FUNCTION_WORD_COST = 5.0

MAX_SHORT_PHRASE_LENGTH = 3
PHRASE_START_COSTS = {
    "Joint": 0.2,
    "Clause": 0.3,
    "Subordinate": 0.3,
    "'which'": 0.5,
    "Relative": 0.7,
    "Quote": 0.7,
    "Content": 1.0,
    "Prepositional": 1.2,
    "'and'": 1.5,
    "Time": 1.5,
    "Infinitive": 1.5,
    "Circumstance": 1.5,
    "Reduced": 1.7,
    "Gerund": 2.0,
    "Embedded": 2.0,
    "Speech": 2.0,
    "GapClause": 2.2,
    "Verb": 2.7,
    "Object": 3.0,
    "List": 3.0,
    "Predicate": 3.0,
    "Adjunct": 3.5,
    "Bare": 3.5,
    "Partitive": 4.0,
}
# Exceptions to PHRASE_START_COSTS, by the two outermost phrases that start at the break.
NESTED_START_COSTS = {
    ("Adjunct", "Gerund"): 1.2,
    ("Adjunct", "'the'"): 1.0,  # "The way you do"
    ("Complement", "Clause"): 2.5,
    ("Complement", "Content"): 1.5,
    ("Reduced", "Gerund"): 1.2,
    ("Reduced", "'called'"): 4.0,
    ("Reduced", "'named'"): 4.0,
    ("Relative", "GapClause"): 2.2,
}
# A line that ends with one of these categories sounds cut off.
LEADING_CATEGORIES = frozenset(
    """SUBJECT PREPOSITION OF CONJUNCTION SUBORDINATOR RELATIVE PREVERB FOCUS DEGREE DO DID HAVE BE
    WH WH_ADVERB PREDETERMINER LINKING TAKES_INFINITIVE TAKES_GERUND 'to' 'that' 'and' 'like' 'may'
    'for' 'when' 'where' 'though' 'as' 'so' 'if' 'than' 'how' 'out' 'because' 'which' 'before'
    'after' 'in' 'at' 'with' 'while' 'then' 'who'""".split()
)
DETERMINER_CATEGORIES = frozenset(
    """DETERMINER TIME_DETERMINER POSSESSIVE GENITIVE VERB_PREFIX COMPOUND_START 'a' 'the' 'no'
    'each' 'every' 'last'""".split()
)
GOVERNING_CATEGORIES = frozenset({"INTRANSITIVE", "TRANSITIVE", "DITRANSITIVE", "ADJECTIVE"})
COMPLEMENT_LABELS = frozenset({"Prepositional", "Object", "Infinitive"})
PRONOUN_PHRASES = (["PREPOSITION", "OBJECT"], ["OF", "OBJECT"])
# A time noun measures these: "ten minutes into", "the night before".
MEASURED_PREPOSITIONS = frozenset({"after", "before", "into"})


class Junction(NamedTuple):
    """The smallest phrase that contains both words, and its child on each side of the break."""

    parent: Node
    left: Node
    right: Node

    @property
    def starting_labels(self) -> list[str]:
        """The labels of the nodes that start at the break, outermost first."""
        nodes = [self.right]
        while nodes[-1].children:
            nodes.append(nodes[-1].children[0])
        return [node.label for node in nodes]


def get_junction_cost(previous_leaf: Node, leaf: Node) -> float:
    junction = find_junction(leaf)
    continues_noun = leaf.label == "DEGREE" or leaf.label not in LEADING_CATEGORIES
    if previous_leaf.label in DETERMINER_CATEGORIES and continues_noun:
        return AFTER_DETERMINER_COST
    if is_prepositional_verb(previous_leaf, leaf) or previous_leaf.label == leaf.label == "NAME":
        return INSIDE_NAME_COST
    is_short = len(junction.parent.leaves) <= MAX_SHORT_PHRASE_LENGTH
    cost = get_start_cost(junction) + get_end_cost(junction) + SHORT_PHRASE_COST * is_short
    return max(cost, COHESION_COST) if is_cohesive(junction) else cost


def find_junction(leaf: Node) -> Junction:
    parent = next(node for node in leaf.list_ancestors() if node.start < leaf.start)
    right_index = [child.start for child in parent.children].index(leaf.start)
    return Junction(parent, parent.children[right_index - 1], parent.children[right_index])


def is_prepositional_verb(verb: Node, preposition: Node) -> bool:
    pairs = {f"{lemma} {preposition.key}" for lemma in list_lemmas(verb.key)}
    is_phrasal = preposition.key == "out" and verb.label in ("INTRANSITIVE", "TRANSITIVE")
    return is_phrasal or not pairs.isdisjoint(CONTENT_WORDS["prepositional_verbs"])


def get_start_cost(junction: Junction) -> float:
    """Return how unnatural it is for a line to start with the right side of junction."""
    labels = junction.starting_labels
    if len(labels) > 1 and (nested_cost := NESTED_START_COSTS.get((labels[0], labels[1]))):
        return nested_cost
    if junction.left.label == "Subject":
        return AFTER_SHORT_SUBJECT_COSTS.get(len(junction.left.leaves), AFTER_LONG_SUBJECT_COST)
    modifies_noun = labels[0] == "Prepositional" and junction.parent.label == "Noun"
    cost = min(PHRASE_START_COSTS.get(label, INSIDE_PHRASE_COST) for label in labels)
    return cost + NOUN_MODIFIER_COST * modifies_noun


def get_end_cost(junction: Junction) -> float:
    """Return how cut off a line sounds that ends with the left side of junction."""
    last_leaf, next_labels = junction.left.leaves[-1], set(junction.starting_labels)
    ends_clause = not next_labels.isdisjoint({"Joint", "Subordinate"}) and junction.left.children
    if (last_leaf.label in LEADING_CATEGORIES and not ends_clause) or last_leaf.text == "and":
        return AFTER_FUNCTION_WORD_COST
    if last_leaf.label in ("OBJECT", "PARTICLE") and next_labels & {"Gerund", "Bare", "Object"}:
        return AFTER_FUNCTION_WORD_COST  # "You took us" sounds complete without "crabbing".
    if next_labels.isdisjoint(COMPLEMENT_LABELS):
        return 0.0
    if last_leaf.label == "OBJECT":
        return AFTER_VERB_COST if "Infinitive" in next_labels else AFTER_LIGHT_WORD_COST
    if last_leaf.label == "PARTICLE" and "Prepositional" in next_labels:
        return AFTER_LIGHT_WORD_COST
    return AFTER_VERB_COST * (last_leaf.label in GOVERNING_CATEGORIES)


def is_cohesive(junction: Junction) -> bool:
    """Return True inside "the way you do", "the night before", "better than" and "did for me"."""
    last_key, next_keys = junction.left.keys[-1], junction.right.keys
    if junction.right.label == "Circumstance":
        return next_keys[0] != "when"
    if junction.right.label in ("GapClause", "Clause"):
        return junction.left.label in ("PRONOUN", "Extent", "'time'")
    if next_keys[0] in MEASURED_PREPOSITIONS:
        return is_time_measure(junction.left.keys)
    if last_key in ("nothing", "anything", "everything") and next_keys[0] == "but":
        return True
    if next_keys[0] == "than":
        return last_key.endswith("er") or last_key in ("more", "less", "worse")
    has_pronoun_object = [leaf.label for leaf in junction.right.leaves[:2]] in PRONOUN_PHRASES
    return has_pronoun_object or is_word_pair(junction)


def is_time_measure(keys: list[str]) -> bool:
    is_time = not list_lemmas(keys[-1]).isdisjoint(CONTENT_WORDS["time_nouns"])
    return is_time and (WORD_CLASSES["TIME_DETERMINER"] | {"for", "in", "on"}).isdisjoint(keys[-3:])


def is_word_pair(junction: Junction) -> bool:
    """Return True inside "cap and gown", "went and sat" and "you and Uncle Hemi"."""
    if junction.right.keys not in (["and"], ["or"]):
        return False
    is_left_bound = junction.parent.label != "List" and junction.left.label != "Predicate"
    is_right_short = len(junction.parent.children[-1].leaves) == 1
    return len(junction.left.leaves) == 1 and (is_left_bound or is_right_short)
