"""Insertion of the small words and commas that people leave out when they type."""

from keepsong.engine.lyrics.writing.parsing.morphology import (
    find_lemmas,
    is_mass_noun,
)
from keepsong.engine.lyrics.writing.parsing.syntax import list_conjuncts, list_items
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.conjugation import conjugate_for_plural
from keepsong.engine.lyrics.writing.stories.grammar_repairs import repair_grammar
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    PEOPLE,
    PERSON_NOUNS,
    list_relations,
    list_terms,
)

MIN_LIST_LENGTH = 3  # Two nouns with a comma may be in apposition, as in "Rome, the best week".
SUPERLATIVES = frozenset("best worst most first last same".split())
AFTERTHOUGHT_OPENERS = frozenset(
    "all especially even just maybe mostly not really whatever".split()
)
NON_ITEM_LABELS = frozenset({"ADJECTIVE", "TIME", "TAKES_GERUND"})
TERMS_OF_ADDRESS = CONTENT_WORDS["endearments"] | CONTENT_WORDS["family_titles"]
PHRASE_END_SYMBOLS = frozenset({"OBJECT", "PRONOUN.s"})
GREETINGS = frozenset({"happy birthday", "happy anniversary", "good luck", "well done"})
PLACE_PREPOSITIONS = frozenset("at in on into from with".split())


def repair_segment(segment: Node) -> None:
    for node in segment.walk():
        repair_grammar(node)
        match node.label:
            case "Noun" if len(items := list_items(node)) >= MIN_LIST_LENGTH:
                join_last_item(segment, items)
            case "Adjective" if node.find_child("ADJECTIVE") and node.find_child("Adjective"):
                separate_adjectives(node, has_conjunction="and" in segment.keys)
            case "Adjective" | "Verb" if node.form != "p":
                join_last_item(segment, list_conjuncts(node)[::2])
            case "Subject":
                repair_subject(node)
            case "Modifier" if node.find_child("NOUN") and node.children[0].form == "p":
                repair_possessive(node.children[0])
            case "Prepositional" if node.text == "to you" and segment.text.startswith(
                "thank you to"
            ):
                node.omit_words()
            case "Vocative":
                append_missing_comma(node)
            case "RECIPIENT" if node.text == "you":
                move_particle(node)
            case "Prepositional":
                repair_place(node)
            case "Opener" if node.find_child("Subordinate") or node.text.endswith(" you"):
                append_missing_comma(node)
    separate_list_items(segment.leaves)
    if len(segment.leaves) > 1 and ends_with_address(segment):
        segment.leaves[-2].suffix = ","


def ends_with_address(segment: Node) -> bool:
    """Return True for "we'll keep making them Tia", but not for "we call her Tia"."""
    previous_leaf, last_leaf = segment.leaves[-2:]
    is_address = last_leaf.label == "RECIPIENT" or last_leaf.key in TERMS_OF_ADDRESS
    is_naming = list_terms(segment.keys) & {"call", "name", "nickname"}
    if not is_address or is_naming or last_leaf.replacement or last_leaf.find_ancestor("Vocative"):
        return False
    is_greeting = " ".join(segment.keys[-3:-1]) in GREETINGS
    return is_greeting or previous_leaf.symbol in PHRASE_END_SYMBOLS


def move_particle(mention: Node) -> None:
    """Turn "picked up you", from "picked up Dad", into "picked you up"."""
    direct_object = mention.find_ancestor("Object")
    phrase = direct_object.parent if direct_object else None
    particle = phrase.find_child("PARTICLE") if phrase else None
    if particle and particle.end == mention.start:
        particle.replacement, mention.replacement = mention.text, particle.text


def separate_adjectives(phrase: Node, has_conjunction: bool) -> None:
    """Turn "kind caring funny" into "kind, caring and funny", but leave "bright red"."""
    first, second, *others = phrase.leaves
    if not (has_conjunction or second.key in CONTENT_WORDS["trait_adjectives"]):
        return
    if has_conjunction or others:
        first.suffix = ","
    else:
        insert_before(second, "and")


def separate_list_items(leaves: list[Node]) -> None:
    """Turn "unicorns rainbows and glitter" into "unicorns, rainbows and glitter"."""
    for first, second, third in zip(leaves, leaves[1:], leaves[2:], strict=False):
        keys = {first.key, second.key}
        if third.key != "and" or keys & FUNCTION_WORDS or first.label in NON_ITEM_LABELS:
            continue
        is_alike = keys <= CUES["blessings"] or all(key.endswith("ing") for key in keys)
        is_plural = first.symbol == "NOUN.p" and second.label in ("NOUN", "MASS")
        if is_alike or (is_plural and not first.replacement):
            first.suffix = ","


def join_last_item(segment: Node, items: list[Node]) -> None:
    """Turn "tea, cats, naps" into "tea, cats and naps", unless the list goes on."""
    if len(items) < 2 or items[0].find_ancestor("Subject") or is_afterthought(items[-1]):
        return
    separator = segment.leaves[items[-1].start - segment.start - 1]
    next_keys = segment.keys[items[-1].end - segment.start :][:1]
    if separator.word == "," and {"and", "but", ","}.isdisjoint(next_keys):
        separator.replacement = "and"


def is_afterthought(item: Node) -> bool:
    """Return True for "even naps", and for the participle of "found him, covered in fleas"."""
    first_leaf = item.leaves[0]
    is_participle = first_leaf.symbol == "INTRANSITIVE.past" and first_leaf.key.endswith("ed")
    return is_participle or first_leaf.key in AFTERTHOUGHT_OPENERS


def repair_subject(subject: Node) -> None:
    if subject.text in ("me and you", "you and me"):
        first, _, last = subject.leaves
        first.replacement, last.replacement = "you", "I"
    if subject.text in ("we", "you", "they") and subject.parent:
        conjugate_for_plural(subject.parent)


def repair_possessive(noun: Node) -> None:
    """Turn "my sisters wedding" into "my sister's wedding"."""
    phrase = noun.find_ancestor("Noun", "Undetermined") or noun
    is_duration = phrase.keys[0] == "a" and noun.key[:-1] in CONTENT_WORDS["time_nouns"]
    is_person = list_relations(noun.word) & (PERSON_NOUNS | PEOPLE["descriptions"])
    is_owner = noun.key.endswith("s") and (is_duration or is_person)
    is_apposition = f"us {noun.key}" in noun.find_root().text  # "Taught us grandkids poker"
    has_possession = phrase.keys[-1] not in FUNCTION_WORDS  # Not "keeps her friends close".
    if is_owner and has_possession and not is_apposition:
        is_listed = noun.key in PEOPLE["usually_plural"] and phrase.keys[0] not in ("every", "each")
        is_plural = is_listed or is_quantified(phrase)
        noun.replacement = f"{noun.word}'" if is_plural else f"{noun.word[:-1]}'s"


def is_quantified(phrase: Node) -> bool:
    outer_phrase = phrase.find_ancestor("Noun") or phrase
    return outer_phrase.keys[0] in ("all", "any", "both")


def repair_place(phrase: Node) -> None:
    """Turn "to beach" into "to the beach"."""
    preposition, noun = phrase.leaves[:2]
    is_bare = (
        noun.find_role("Undetermined", "Mass")
        and not is_mass_noun(noun.key)
        and noun.key in CUES["definite_places"]
    )
    if preposition.key in PLACE_PREPOSITIONS and is_bare:
        insert_before(noun, "the")


def append_missing_comma(opener: Node) -> None:
    if opener.parent and not opener.parent.find_child("COMMA"):
        opener.leaves[-1].suffix = ","


def insert_before(phrase: Node, words: str) -> None:
    first_leaf = phrase.leaves[0]
    first_leaf.replacement = f"{words} {first_leaf.text}"


def is_superlative(word: str) -> bool:
    is_inflected = word not in find_lemmas(word).get("ADJ", (word,))
    return word in SUPERLATIVES or (word.endswith("est") and is_inflected)
