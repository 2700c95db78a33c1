"""The cost of a line break before each word, from the phrase that starts there."""

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.tokens import is_attached
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.model import StoryWord

AFTER_COMMA_COST = 0.3
INSIDE_PHRASE_COST = 9.0
INSIDE_QUOTATION_COST = 6.0
AFTER_FUNCTION_WORD_COST = 5.0
AFTER_DETERMINER_COST = 20.0
AFTER_VERB_COST = 2.0
NAMING_PHRASE_COST = 4.0
NOUN_MODIFIER_COST = 0.5
PARTICIPLE_PHRASE_COST = 1.2
SHORT_PHRASE_COST = 2.5
MAX_SHORT_PHRASE_LENGTH = 3
PHRASE_START_COSTS = {
    "Joint": 0.2,
    "Clause": 0.3,
    "'and'": 1.5,
    "Subordinate": 0.3,
    "Relative": 0.7,
    "Content": 1.0,
    "Prepositional": 1.2,
    "Time": 1.5,
    "Quote": 0.7,
    "Circumstance": 1.5,
    "Complement": 1.5,
    "GapClause": 2.5,
    "Reduced": 1.7,
    "Infinitive": 2.0,
    "Gerund": 2.0,
    "Embedded": 2.0,
    "Verb": 2.2,
    "Object": 3.0,
    "List": 3.0,
    "Predicate": 3.0,
    "Adjunct": 3.5,
    "Partitive": 3.5,
    "Bare": 3.5,
}
# A line that ends with one of these categories sounds cut off.
LEADING_CATEGORIES = frozenset(
    """SUBJECT PREPOSITION OF CONJUNCTION SUBORDINATOR RELATIVE PREVERB FOCUS DEGREE DO HAVE BE
    WH WH_ADVERB PREDETERMINER 'to' 'that' 'and' 'like' 'may' 'for' 'when' 'where' 'though'
    LINKING 'as' 'so' 'if' 'than' 'how' 'out' 'because' 'which' 'before' 'after' 'in'
    'at'""".split()
)
DETERMINER_CATEGORIES = frozenset(
    """DETERMINER TIME_DETERMINER POSSESSIVE GENITIVE VERB_PREFIX COMPOUND_START 'a' 'the' 'no'
    'each' 'every'""".split()
)


def list_story_words(phrase: Node) -> list[StoryWord]:
    """Return the sung words of phrase. The first has no break cost."""
    words: list[StoryWord] = []
    previous_leaf = None
    for leaf in phrase.leaves:
        if words and is_attached(leaf.text):
            words[-1] = StoryWord(words[-1].text + leaf.text, words[-1].break_cost)
        elif leaf.text:
            cost = get_break_cost(previous_leaf, leaf) if words and previous_leaf else 0.0
            words.extend(split_words(leaf.text + leaf.suffix, cost))
        previous_leaf = leaf
    return words


def split_words(text: str, first_break_cost: float) -> list[StoryWord]:
    """Return the words of text that has no parse tree, such as a frame or a quotation."""
    words: list[StoryWord] = []
    for word in text.split():
        if not words:
            cost = first_break_cost
        elif words[-1].text.endswith(","):
            cost = AFTER_COMMA_COST
        else:
            is_cut_off = words[-1].text.lower().strip('"') in FUNCTION_WORDS
            is_quoted = text.startswith('"')
            cost = INSIDE_QUOTATION_COST if is_quoted and not is_cut_off else INSIDE_PHRASE_COST
        words.append(StoryWord(word, cost))
    return words


def is_prepositional_verb(verb: Node, preposition: Node) -> bool:
    pairs = {f"{lemma} {preposition.key}" for lemma in list_lemmas(verb.key)}
    is_phrasal = preposition.key == "out" and verb.label in ("INTRANSITIVE", "TRANSITIVE")
    return is_phrasal or not pairs.isdisjoint(CONTENT_WORDS["prepositional_verbs"])


def get_break_cost(previous_leaf: Node, leaf: Node) -> float:
    if "," in (previous_leaf.text, previous_leaf.suffix, leaf.word):
        return AFTER_COMMA_COST
    if previous_leaf.label in DETERMINER_CATEGORIES and leaf.label not in LEADING_CATEGORIES:
        return AFTER_DETERMINER_COST
    if is_prepositional_verb(previous_leaf, leaf) or previous_leaf.label == leaf.label == "NAME":
        return INSIDE_PHRASE_COST + AFTER_FUNCTION_WORD_COST
    ancestors = leaf.list_ancestors()
    starting_phrases = [node for node in ancestors if node.start == leaf.start]
    divided_phrase = ancestors[len(starting_phrases)]
    # "For me" leans on the words before it.
    is_leaning = [item.label for item in ancestors[0].leaves] == ["PREPOSITION", "OBJECT"]
    return (
        get_phrase_start_cost(starting_phrases, divided_phrase)
        + get_line_end_cost(previous_leaf, {phrase.label for phrase in starting_phrases})
        + SHORT_PHRASE_COST * is_leaning
        + SHORT_PHRASE_COST * (len(divided_phrase.leaves) <= MAX_SHORT_PHRASE_LENGTH)
    )


def get_phrase_start_cost(starting_phrases: list[Node], divided_phrase: Node) -> float:
    labels = [phrase.label for phrase in starting_phrases]
    if "Reduced" in labels and starting_phrases[0].keys[0] in ("called", "named"):
        return NAMING_PHRASE_COST
    if divided_phrase.label in ("List", "Object") and len(divided_phrase.children[0].leaves) == 1:
        return SHORT_PHRASE_COST  # "With you and Uncle Hemi"
    if "Complement" in labels:
        return PHRASE_START_COSTS["Complement"]
    if labels[-2:] in (["Gerund", "Reduced"], ["Gerund", "Adjunct"]):
        return PARTICIPLE_PHRASE_COST
    costs = [PHRASE_START_COSTS.get(label, INSIDE_PHRASE_COST) for label in labels]
    modifies_noun = labels[-1:] == ["Prepositional"] and divided_phrase.label == "Noun"
    return min(costs, default=INSIDE_PHRASE_COST) + NOUN_MODIFIER_COST * modifies_noun


def get_line_end_cost(last_leaf: Node, next_labels: set[str]) -> float:
    """Return how cut off a line sounds that ends with last_leaf before phrases of next_labels."""
    if last_leaf.label in LEADING_CATEGORIES or last_leaf.text == "and":
        return AFTER_FUNCTION_WORD_COST
    if last_leaf.label in ("OBJECT", "PARTICLE") and next_labels & {"Gerund", "Bare", "Object"}:
        return AFTER_FUNCTION_WORD_COST  # "You took us" sounds complete without "crabbing".
    is_verb = last_leaf.label in ("INTRANSITIVE", "TRANSITIVE", "DITRANSITIVE", "ADJECTIVE")
    return AFTER_VERB_COST * bool(is_verb and next_labels & {"Prepositional", "Object"})
