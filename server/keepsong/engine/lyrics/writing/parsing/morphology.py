"""Lemmas and inflections, from the LemmInflect lexicon."""

import re
from functools import lru_cache

from lemminflect import getAllInflections, getAllInflectionsOOV, getAllLemmas

from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, FUNCTION_WORDS

CACHE_SIZE = 20_000
ADJECTIVE_SUFFIXES = tuple("able al ant ate ect ed ent ful ic ing ish ite ive less ous ar".split())
LISTED_ADJECTIVES = CONTENT_WORDS["participle_adjectives"] | CONTENT_WORDS["trait_adjectives"]
THIRD_PERSON_SUFFIX_PATTERN = re.compile(r"(?:(?<=x)e|(?<=[cs]h|ss|zz)e)?s$")
PENN_TAGS = {"p": "VB", "s": "VBZ", "past": "VBD", "ing": "VBG", "en": "VBN"}
EXTRA_VERB_LEMMAS = {
    spelling: lemma
    for lemma in CONTENT_WORDS["extra_verbs"]
    for spellings in getAllInflectionsOOV(lemma, "VERB").values()
    for spelling in spellings
}


@lru_cache(CACHE_SIZE)
def find_lemmas(word: str) -> dict[str, tuple[str, ...]]:
    """Return the lemmas of a lowercase word by part of speech: NOUN, VERB, ADJ or ADV."""
    lemmas: dict[str, tuple[str, ...]] = dict(getAllLemmas(word))
    if word in CONTENT_WORDS["single_lemma_verbs"]:
        lemmas["VERB"] = lemmas["VERB"][:1]
    if word in EXTRA_VERB_LEMMAS:
        lemmas.setdefault("VERB", (EXTRA_VERB_LEMMAS[word],))
    if word in CONTENT_WORDS["trait_adjectives"]:
        lemmas.setdefault("ADJ", (word,))
    for singular in sorted({word, word.removesuffix("s")} & CONTENT_WORDS["extra_nouns"]):
        lemmas.setdefault("NOUN", (singular,))
    return lemmas


@lru_cache(CACHE_SIZE)
def conjugate_verb(lemma: str) -> dict[str, tuple[str, ...]]:
    """Return the spellings of lemma for each verb form of grammar.txt."""
    inflections = getAllInflections(lemma, "VERB")
    if "VBD" in inflections:
        inflections.setdefault("VBN", inflections["VBD"])
    if not inflections.keys() >= set(PENN_TAGS.values()):
        inflections = getAllInflectionsOOV(lemma, "VERB") | inflections
    return {form: inflections[tag] for form, tag in PENN_TAGS.items()}


def find_verb_forms(word: str, lemma: str) -> list[str]:
    forms = [form for form, spellings in conjugate_verb(lemma).items() if word in spellings]
    if word.endswith("ed") and word != lemma:
        return ["past", "en"]
    is_participle = word.endswith("nt") or word in CONTENT_WORDS["extra_participles"]
    return [*forms, "en"] if forms == ["past"] and is_participle and word != "went" else forms


def inflect_verb(word: str, source_form: str, target_form: str) -> str:
    """Return word, a verb in source_form, in target_form."""
    for lemma in find_lemmas(word).get("VERB", ()):
        if source_form in find_verb_forms(word, lemma):
            return conjugate_verb(lemma)[target_form][0]
    # A noun that is used as a verb, as in "she microwaves it".
    lemma = find_lemmas(word).get("NOUN", (THIRD_PERSON_SUFFIX_PATTERN.sub("", word),))[0]
    return conjugate_verb(lemma)[target_form][0] if source_form == "s" and len(lemma) > 1 else word


@lru_cache(CACHE_SIZE)
def list_lemmas(word: str) -> frozenset[str]:
    """Return lowercase word and its noun and verb lemmas."""
    key = word.lower()
    lemmas = find_lemmas(key)
    return frozenset({key, *lemmas.get("NOUN", ()), *lemmas.get("VERB", ())})


@lru_cache(CACHE_SIZE)
def is_mostly_adjective(word: str) -> bool:
    """Return False for a noun that the lexicon also lists as an adjective, such as "house"."""
    if word in LISTED_ADJECTIVES:
        return True
    lemmas = find_lemmas(word).get("ADJ", ())
    if not lemmas or word in CONTENT_WORDS["noun_or_adjective"]:
        return False
    is_gradable = "JJR" in getAllInflections(lemmas[0], "ADJ")
    return is_gradable or word.endswith(ADJECTIVE_SUFFIXES)


def is_mass_noun(lemma: str) -> bool:
    """Return whether lemma is usually uncountable, or is not a known noun."""
    return lemma in CONTENT_WORDS["mass_nouns"] or list_plurals(lemma) == (lemma,)


def can_be_mass_noun(lemma: str) -> bool:
    return lemma in list_plurals(lemma) and lemma not in CONTENT_WORDS["count_nouns"]


@lru_cache(CACHE_SIZE)
def list_plurals(lemma: str) -> tuple[str, ...]:
    """Return the plurals of lemma. The lexicon lists an uncountable noun as its own plural."""
    if lemma in CONTENT_WORDS["extra_nouns"]:
        return (f"{lemma}s",)
    return tuple(getAllInflections(lemma, "NOUN").get("NNS", (lemma,)))


def is_proper_noun(word: str) -> bool:
    """Return whether the lexicon lists lowercase word only with a capital."""
    return not find_lemmas(word) and bool(getAllLemmas(word, "PROPN"))


def is_plain_noun(word: str) -> bool:
    return word not in FUNCTION_WORDS and "NOUN" in find_lemmas(word) and not word.endswith("ing")
