"""Reading costs for the function words whose neighbors show their category."""

from keepsong.engine.lyrics.writing.parsing.her_costs import RELATIVE_TIMES
from keepsong.engine.lyrics.writing.parsing.morphology import (
    find_lemmas,
    is_mostly_adjective,
    list_lemmas,
)
from keepsong.engine.lyrics.writing.parsing.tokens import PROHIBITIVE_COST, STRONG_COST
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
    WORD_CLASSES,
)

CLAUSE_STARTS = frozenset("i you he she we they my your his her our their the".split())
CLAUSE_BOUNDARIES = WORD_CLASSES["SUBORDINATOR"] | WORD_CLASSES["CONJUNCTION"] | {","}
ITS_PREDICATE_STARTS = FUNCTION_WORDS - WORD_CLASSES["ADVERB 1.5"] | {"time"}
ADVERBS = WORD_CLASSES["ADVERB"] | WORD_CLASSES["ADVERB 1.5"]
LOCATING_VERBS = frozenset("be been being go going sat stayed stood went".split())
VERB_STARTS = CONTENT_WORDS["verb_prefixes"] | {"better"}
GENERAL_SUBJECTS = frozenset("family friendship happiness home hope kindness life love".split())


def find_function_word_costs(previous_key: str, key: str, next_key: str) -> dict[str, float]:
    if key == "'s":
        return find_clitic_costs(previous_key, next_key)
    return (
        find_homograph_costs(previous_key, key, next_key)
        or find_pronoun_costs(previous_key, key, next_key)
        or find_determiner_costs(previous_key, key, next_key)
        or find_preposition_costs(previous_key, key, next_key)
    )


def find_clitic_costs(previous_key: str, next_key: str) -> dict[str, float]:
    """Return the costs of reading "'s" as "is" or "has"."""
    follows_content_word = previous_key not in FUNCTION_WORDS
    is_before_boundary = follows_content_word and next_key in CLAUSE_BOUNDARIES
    if next_key in ("been", "got", "had") or is_before_boundary:
        return {"BE.s": PROHIBITIVE_COST}
    if follows_content_word:  # "Ana's wedding day"
        return {"BE.s": STRONG_COST, "HAVE.s": STRONG_COST}
    return {}


def find_homograph_costs(previous_key: str, key: str, next_key: str) -> dict[str, float]:
    """Return the costs that choose between key and its respellings in homographs.toml."""
    may_start_verb = next_key in VERB_STARTS or "VERB" in find_lemmas(next_key)
    match key:
        case "he" | "she" if may_start_verb and not next_key.endswith("ing"):
            return {"SUBJECT_BE": PROHIBITIVE_COST}
        case "there" if next_key in FUNCTION_WORDS or previous_key in LOCATING_VERBS:
            return {"POSSESSIVE": PROHIBITIVE_COST}  # "Get there first"
        case "its" if next_key in ITS_PREDICATE_STARTS or next_key.isdigit():
            return {"POSSESSIVE": PROHIBITIVE_COST}  # "Its so loud"
        case "too" if next_key in ADVERBS or is_mostly_adjective(next_key):
            return dict.fromkeys(("PREPOSITION", "'to'"), 2 * PROHIBITIVE_COST)  # "Too close"
        case "to" if not (next_key in FUNCTION_WORDS or "ADJ" in find_lemmas(next_key)):
            return {"DEGREE": 2 * PROHIBITIVE_COST}  # "How to resize"
        case "well" if previous_key in ("as", "very", "you"):
            return {"SUBJECT_MODAL": 2 * PROHIBITIVE_COST}  # "As you well know"
        case "were" if next_key in WORD_CLASSES["SUBJECT.p"]:
            return {"SUBJECT_BE": 2 * PROHIBITIVE_COST}  # "Where were you"
        case "were" if previous_key == "," and next_key.endswith("ing"):
            return {"BE.past": PROHIBITIVE_COST}  # "Were going"
        case "were" if previous_key in ("and", "me") and is_mostly_adjective(next_key):
            return {"SUBJECT_BE": PROHIBITIVE_COST}  # "And were able"
    return {}


def find_pronoun_costs(previous_key: str, key: str, next_key: str) -> dict[str, float]:
    if key == "it" and previous_key in ("and", "but"):
        return {"OBJECT": PROHIBITIVE_COST}
    if key == "his" and next_key not in FUNCTION_WORDS:
        return {"PRONOUN.s": PROHIBITIVE_COST}
    if key == "that" and previous_key in (",", "and") and next_key in CLAUSE_STARTS:
        return {"PRONOUN.s": PROHIBITIVE_COST}
    is_final_reflexive = key in WORD_CLASSES["REFLEXIVE"] and next_key in CLAUSE_BOUNDARIES
    if is_final_reflexive and list_lemmas(previous_key) & CONTENT_WORDS["creation_verbs"]:
        return {"OBJECT": PROHIBITIVE_COST}  # "The boat he built himself"
    return {}


def find_determiner_costs(previous_key: str, key: str, next_key: str) -> dict[str, float]:
    is_date = key in ("last", "next") and next_key in RELATIVE_TIMES
    if is_date and previous_key not in FUNCTION_WORDS:  # "The water last summer"
        return dict.fromkeys(("ADJECTIVE", "NOUN.s"), 2 * STRONG_COST)
    if key == "that" and previous_key == "," and next_key in GENERAL_SUBJECTS:  # "That love wins"
        return {"DETERMINER.s": STRONG_COST}
    return {}


def find_preposition_costs(previous_key: str, key: str, next_key: str) -> dict[str, float]:
    if key in ("off", "up", "down") and previous_key.endswith("ing") and next_key == "the":
        return {"PARTICLE": STRONG_COST}  # "Fishing off the pier"
    if key in WORD_CLASSES["PREPOSITION"] and next_key in ("i", "he", "she", "we", "they"):
        return {"PREPOSITION": STRONG_COST}  # "Before I do"
    if key in ("before", "until", "till") and next_key in ("everyone", "everybody", "everything"):
        return {"PREPOSITION": 2 * STRONG_COST}  # "The summer before everyone left"
    if key == "about" and next_key in CLAUSE_BOUNDARIES:  # "The class she talks about because"
        return {"FOCUS": PROHIBITIVE_COST, "PARTICLE": STRONG_COST}
    if key in ("in", "on", "over") and next_key == "when":  # "Took her in when"
        return {"PREPOSITION": STRONG_COST}
    return {}
