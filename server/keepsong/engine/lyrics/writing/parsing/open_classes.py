"""The readings of nouns, verbs, adjectives, adverbs and unknown words."""

from collections.abc import Iterator

from keepsong.engine.lyrics.writing.parsing.morphology import (
    LISTED_ADJECTIVES,
    can_be_mass_noun,
    find_lemmas,
    find_verb_forms,
    is_mass_noun,
    is_mostly_adjective,
)
from keepsong.engine.lyrics.writing.parsing.tokens import Reading
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
    GIVEN_NAMES,
    HOMOGRAPHS,
    PROPER_SPELLINGS,
)

COMMON_COST = 0.7
UNUSUAL_COST = 2.5
RARE_COST = 4.0
CONVERSION_COST = 6.0  # Of a noun or verb reading that the inflection lexicon does not list.
UNKNOWN_VERB_COST = 7.0
# The verbs of each list in content_words.toml take the complement that the category names.
COMPLEMENT_CATEGORIES = {
    "ditransitive_verbs": "DITRANSITIVE",
    "receiver_verbs": "TAKES_RECEIVER",
    "direction_verbs": "TAKES_DIRECTION",
    "naming_verbs": "TAKES_NICKNAME",
    "list_verbs": "TAKES_LIST",
    "object_gerund_verbs": "TAKES_OBJECT_GERUND",
    "speech_verbs": "TAKES_SPEECH",
    "clause_verbs": "TAKES_CLAUSE",
    "object_clause_verbs": "TAKES_OBJECT_CLAUSE",
    "object_infinitive_verbs": "TAKES_OBJECT_INFINITIVE",
    "object_adjective_verbs": "TAKES_OBJECT_ADJECTIVE",
    "infinitive_verbs": "TAKES_INFINITIVE",
    "bare_infinitive_verbs": "TAKES_BARE",
    "gerund_verbs": "TAKES_GERUND",
    "linking_verbs": "LINKING",
}


def list_open_class_readings(word: str) -> Iterator[Reading]:
    lemmas = find_lemmas(word)
    if not lemmas and word not in HOMOGRAPHS:
        yield from list_unknown_readings(word)
    for lemma in lemmas.get("NOUN", ()):
        yield from list_noun_readings(word, lemma)
    for lemma in lemmas.get("VERB", ()):
        yield from list_verb_readings(word, lemma)
    yield from list_conversion_readings(word)
    if {word, word.removesuffix("s")} & CONTENT_WORDS["family_titles"]:
        yield from list_title_readings(word)
    if word.endswith("s") and word[:-1] in CONTENT_WORDS["owner_nouns"]:
        yield Reading("OWNER_NOUN", 2 * COMMON_COST, f"{word[:-1]}'s")
    if lemmas and word in GIVEN_NAMES:
        yield Reading("NAME", UNUSUAL_COST)
    yield from list_modifier_readings(word)


def list_conversion_readings(word: str) -> Iterator[Reading]:
    """Yield the readings of a noun as a verb, and of any other known word as a noun."""
    lemmas = find_lemmas(word)
    if lemmas.keys() <= {"NOUN"} and word.endswith("s") and not word.endswith(("ss", "us")):
        yield from list_complement_readings(word, "s", CONVERSION_COST)
    if lemmas and "NOUN" not in lemmas and word not in FUNCTION_WORDS:
        is_verb_stem = "VERB" in lemmas and word.removesuffix("s") in lemmas["VERB"]
        cost = RARE_COST if is_verb_stem else CONVERSION_COST
        yield Reading("NOUN.p" if word.endswith("s") else "NOUN.s", cost)


def list_title_readings(word: str) -> Iterator[Reading]:
    if word in CONTENT_WORDS["family_titles"]:
        yield Reading("NAME", COMMON_COST)
    elif word.endswith("s"):
        yield Reading("OWNER", COMMON_COST, f"{word[:-1]}'s")
        yield Reading("OWNER_NOUN", COMMON_COST, f"{word[:-1]}'s")


def list_unknown_readings(word: str) -> Iterator[Reading]:
    if word.endswith("s"):
        yield Reading("NOUN.p", COMMON_COST)
    yield from (Reading("NOUN.s", 1.0), Reading("MASS", 1.0))
    yield from list_name_readings(word, 1.0)
    is_adjective_like = "-" in word or word.endswith(("y", "est", "ed", "ish", "ful", "ous"))
    yield Reading("ADJECTIVE", COMMON_COST if is_adjective_like else RARE_COST)
    if word.endswith("-handed"):
        yield Reading("ADVERB")
    if word.endswith("ly"):
        yield Reading("MANNER", 0.0 if "ADJ" in find_lemmas(word[:-2]) else UNUSUAL_COST)
    for suffix, form in (("ed", "past"), ("ed", "en"), ("ing", "ing")):
        if word.endswith(suffix):
            yield from list_complement_readings(word, form, COMMON_COST)
    # Dialect and slang, as in "she telt him" and "he yeets it".
    yield from list_complement_readings(
        word, "s" if word.endswith("s") else "past", UNKNOWN_VERB_COST
    )


def list_noun_readings(word: str, lemma: str) -> Iterator[Reading]:
    cost = get_noun_cost(word)
    if word != lemma or word in CONTENT_WORDS["plural_nouns"]:
        yield Reading("NOUN.p", cost)
    if word == lemma:
        yield Reading("NOUN.s", cost)
        is_adjective = is_mostly_adjective(word) and word not in CONTENT_WORDS["mass_nouns"]
        if word in GIVEN_NAMES or is_adjective or word == "same":
            yield Reading("MASS", RARE_COST + COMMON_COST)
        elif is_mass_noun(lemma) or lemma in CONTENT_WORDS["bare_nouns"]:
            yield Reading("MASS", cost)
        elif can_be_mass_noun(lemma):
            yield Reading("MASS", cost + 2 * COMMON_COST)


def get_noun_cost(word: str) -> float:
    verb_lemmas = set(find_lemmas(word).get("VERB", ()))
    if word in LISTED_ADJECTIVES:
        return CONVERSION_COST
    if verb_lemmas & CONTENT_WORDS["mostly_verbs"] or is_mostly_adjective(word):
        return 2 * COMMON_COST if word in CONTENT_WORDS["mass_nouns"] else UNUSUAL_COST
    return COMMON_COST if verb_lemmas & CONTENT_WORDS["noun_or_verb"] else 0.0


def list_verb_readings(word: str, lemma: str) -> Iterator[Reading]:
    cost = get_verb_cost(word, lemma)
    for form in find_verb_forms(word, lemma):
        is_adjectival = word in LISTED_ADJECTIVES
        yield from list_complement_readings(lemma, form, cost + is_adjectival * 2 * COMMON_COST)
        if form == "ing" and word not in LISTED_ADJECTIVES:
            yield from (Reading("NOUN.s", 1.5), Reading("MASS", 1.5))


def get_verb_cost(word: str, lemma: str) -> float:
    if word in CONTENT_WORDS["rarely_verbs"]:
        return CONVERSION_COST
    is_ambiguous = bool(find_lemmas(word).keys() & {"NOUN", "ADJ"})
    if not is_ambiguous or lemma in CONTENT_WORDS["mostly_verbs"] or word.endswith("ed"):
        return 0.0
    return COMMON_COST if lemma in CONTENT_WORDS["noun_or_verb"] else RARE_COST


def list_complement_readings(lemma: str, form: str, cost: float) -> Iterator[Reading]:
    yield Reading(f"VERB.{form}", cost)
    object_cost = UNUSUAL_COST if lemma in CONTENT_WORDS["intransitive_verbs"] else 0.0
    yield Reading(f"TRANSITIVE.{form}", cost + object_cost)
    no_object_cost = UNUSUAL_COST if lemma in CONTENT_WORDS["transitive_verbs"] else 0.3
    yield Reading(f"INTRANSITIVE.{form}", cost + no_object_cost)
    for list_name, category in COMPLEMENT_CATEGORIES.items():
        if lemma in CONTENT_WORDS[list_name]:
            yield Reading(f"{category}.{form}", cost)


def list_modifier_readings(word: str) -> Iterator[Reading]:
    lemmas = find_lemmas(word)
    if "ADJ" in lemmas or word in CONTENT_WORDS["participle_adjectives"]:
        is_noun_first = "NOUN" in lemmas and not is_mostly_adjective(word)
        noun_cost = COMMON_COST if word in CONTENT_WORDS["noun_or_adjective"] else UNUSUAL_COST
        yield Reading("ADJECTIVE", noun_cost if is_noun_first else 0.0)
    if word in CONTENT_WORDS["attributive_participles"]:
        yield Reading("ADJECTIVE", 2 * COMMON_COST)
    if "ADV" in lemmas:
        is_manner = word.endswith("ly") and "ADJ" not in lemmas
        yield Reading("MANNER") if is_manner else Reading("ADVERB", UNUSUAL_COST)


def list_name_readings(word: str, cost: float) -> Iterator[Reading]:
    yield Reading("NAME", cost)
    if word.lower() in PROPER_SPELLINGS:  # The "s" of "Leeds airport" is part of the name.
        return
    if word.endswith("s") and not word.endswith(("ss", "us", "is", "as", "-ins", "-ups")):
        yield Reading("OWNER", cost + UNUSUAL_COST, f"{word[:-1]}'s")
