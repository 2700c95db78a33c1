"""Repair of the words and the punctuation of a parsed segment."""

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.repairs.comma_repairs import (
    append_missing_comma,
    needs_opener_comma,
    separate_final_address,
)
from keepsong.engine.lyrics.writing.stories.repairs.list_repairs import punctuate_lists
from keepsong.engine.lyrics.writing.stories.repairs.noun_repairs import repair_object
from keepsong.engine.lyrics.writing.stories.repairs.possessive_repairs import repair_possessive
from keepsong.engine.lyrics.writing.stories.repairs.verb_repairs import repair_verbs
from keepsong.engine.lyrics.writing.stories.rewriting.conjugation import conjugate_for_plural

SUPERLATIVES = frozenset("best worst most first last same".split())


def repair_segment(segment: Node) -> None:
    for node in segment.walk():
        repair_verbs(node)
        match node.label:
            case "Subject":
                repair_subject(node)
            case "Modifier" if node.find_child("NOUN") and node.children[0].form == "p":
                repair_possessive(node.children[0])
            case "Prepositional" if repeats_addressee(node, segment):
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
    separate_final_address(segment)


def repeats_addressee(phrase: Node, segment: Node) -> bool:
    """Return True for the end of "thank you to you", which was typed as "thank you to Ana"."""
    return phrase.text == "to you" and segment.text.startswith("thank you to")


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


def insert_before(phrase: Node, words: str) -> None:
    first_leaf = phrase.leaves[0]
    first_leaf.replacement = f"{words} {first_leaf.text}"


def is_superlative(word: str) -> bool:
    is_inflected = word not in find_lemmas(word).get("ADJ", (word,))
    return word in SUPERLATIVES or (word.endswith("est") and is_inflected)
