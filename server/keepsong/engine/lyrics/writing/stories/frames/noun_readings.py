"""Fragments that were parsed as verb phrases but may be noun phrases, and so get no subject."""

from keepsong.engine.lyrics.writing.parsing.lexicon import is_mostly_noun
from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas, is_mass_noun
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS

OBJECT_OPENERS = frozenset("DETERMINER NAME OBJECT PARTICLE POSSESSIVE PRONOUN".split())


def may_be_noun_phrase(phrase: Node) -> bool:
    """Return True for "naps for all" and "pay rise", but not for "visit her sister"."""
    has_object = any(leaf.label in OBJECT_OPENERS for leaf in phrase.leaves[1:2])
    return may_be_compound(phrase) or (is_often_noun(phrase.keys[0]) and not has_object)


def may_be_compound(phrase: Node) -> bool:
    """Return True for "care packages" and "pay rise", but not for "find love"."""
    match phrase.leaves:
        case [first, second, *_] if second.label in ("MASS", "NAME", "NOUN"):
            is_ambiguous = is_often_noun(first.key) or not can_be_bare_object(second)
            return "NOUN" in find_lemmas(first.key) and second.word.islower() and is_ambiguous
    return False


def is_often_noun(word: str) -> bool:
    lemmas = find_lemmas(word).get("NOUN", ())
    return bool(lemmas) and CONTENT_WORDS["mostly_verbs"].isdisjoint(lemmas)


def can_be_bare_object(noun: Node) -> bool:
    return noun.form == "p" or is_mass_noun(noun.key) or noun.key in CONTENT_WORDS["bare_nouns"]


def is_misread_noun(verb: Node) -> bool:
    """Return True for the first words of "weekends, at last" and "masters next"."""
    lemmas = find_lemmas(verb.key).get("VERB", ())
    return verb.label in ("INTRANSITIVE", "VERB") and all(map(is_mostly_noun, lemmas))
