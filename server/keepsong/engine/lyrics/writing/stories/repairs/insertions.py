"""Insertion of the small words and commas that people leave out when they type."""

from keepsong.engine.lyrics.writing.parsing.content_word_costs import USUAL_VOCATIVES
from keepsong.engine.lyrics.writing.parsing.morphology import (
    find_lemmas,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.repairs.list_repairs import punctuate_lists
from keepsong.engine.lyrics.writing.stories.repairs.noun_repairs import repair_object
from keepsong.engine.lyrics.writing.stories.repairs.verb_repairs import repair_verbs
from keepsong.engine.lyrics.writing.stories.rewriting.conjugation import conjugate_for_plural
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    PEOPLE,
    PERSON_NOUNS,
    list_relations,
    list_terms,
)

CLAUSE_INTRODUCERS = frozenset("appear believe hear hope out realize say seem think write".split())
SUPERLATIVES = frozenset("best worst most first last same".split())
TERMS_OF_ADDRESS = USUAL_VOCATIVES | CONTENT_WORDS["family_titles"]
PHRASE_END_SYMBOLS = frozenset({"OBJECT", "PRONOUN.s"})
GREETINGS = frozenset({"happy birthday", "happy anniversary", "good luck", "well done"})


def repair_segment(segment: Node) -> None:
    for node in segment.walk():
        repair_verbs(node)
        match node.label:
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
            case "Object":
                repair_object(node)
            case "Opener" if needs_opener_comma(node):
                append_missing_comma(node)
    punctuate_lists(segment)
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
        is_one = phrase.keys[0] == "a" and noun.key not in ("boys", "girls", "kids")
        is_singular = is_one or phrase.keys[0] in ("every", "each")
        is_listed = noun.key in PEOPLE["usually_plural"] and not is_singular
        is_plural = is_listed or is_quantified(phrase)
        noun.replacement = f"{noun.word}'" if is_plural else f"{noun.word[:-1]}'s"


def is_quantified(phrase: Node) -> bool:
    outer_phrase = phrase.find_ancestor("Noun") or phrase
    return outer_phrase.keys[0] in ("all", "any", "both")


def needs_opener_comma(opener: Node) -> bool:
    """Return False for "when she told Mom | the wind did it", where the opener may go on."""
    may_take_clause = (
        list_terms(opener.keys[-2:]) & CONTENT_WORDS["object_clause_verbs"]
        or list_terms(opener.keys[-1:]) & CLAUSE_INTRODUCERS
    )
    is_clause = opener.find_child("Subordinate") is not None
    # In "when it rained yesterday I", the second opener may belong to the first.
    has_second_opener = opener.parent and opener.parent.children[-1].find_child("Opener")
    return (is_clause or opener.text.endswith(" you")) and not (
        may_take_clause or has_second_opener
    )


def append_missing_comma(opener: Node) -> None:
    if opener.parent and not opener.parent.find_child("COMMA"):
        opener.leaves[-1].suffix = ","


def insert_before(phrase: Node, words: str) -> None:
    first_leaf = phrase.leaves[0]
    first_leaf.replacement = f"{words} {first_leaf.text}"


def is_superlative(word: str) -> bool:
    is_inflected = word not in find_lemmas(word).get("ADJ", (word,))
    return word in SUPERLATIVES or (word.endswith("est") and is_inflected)
