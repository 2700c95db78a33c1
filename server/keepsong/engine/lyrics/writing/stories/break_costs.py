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
    WH WH_ADVERB PREDETERMINER 'to' 'that' 'and' 'like' 'may' 'for' 'when' 'where'""".split()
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
    return not pairs.isdisjoint(CONTENT_WORDS["prepositional_verbs"])


def get_break_cost(previous_leaf: Node, leaf: Node) -> float:
    if previous_leaf.text == "," or leaf.word == ",":
        return AFTER_COMMA_COST
    if is_prepositional_verb(previous_leaf, leaf):
        return INSIDE_PHRASE_COST + AFTER_FUNCTION_WORD_COST
    ancestors = leaf.list_ancestors()
    starting_labels = [node.label for node in ancestors if node.start == leaf.start]
    costs = [PHRASE_START_COSTS.get(label, INSIDE_PHRASE_COST) for label in starting_labels]
    if "Complement" in starting_labels:
        costs = [PHRASE_START_COSTS["Complement"]]
    cost = min(costs, default=INSIDE_PHRASE_COST)
    if previous_leaf.label in LEADING_CATEGORIES or previous_leaf.text == "and":
        cost += AFTER_FUNCTION_WORD_COST
    completes_verb = {"Gerund", "Bare", "Object"} & set(starting_labels)
    if previous_leaf.label in ("OBJECT", "PARTICLE") and completes_verb:
        cost += AFTER_FUNCTION_WORD_COST  # "You took us" sounds complete without "crabbing".
    if [item.label for item in ancestors[0].leaves] == ["PREPOSITION", "OBJECT"]:
        cost += SHORT_PHRASE_COST  # "For me" leans on the words before it.
    divided_phrase = ancestors[len(starting_labels)]
    if divided_phrase.end - divided_phrase.start <= MAX_SHORT_PHRASE_LENGTH:
        cost += SHORT_PHRASE_COST
    return cost
