"""The word lists of story analysis."""

from collections.abc import Iterable
from itertools import pairwise
from pathlib import Path

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.word_lists import load_table, load_word_sets

DATA_DIRECTORY = Path(__file__).parent / "data"

PEOPLE = load_word_sets(DATA_DIRECTORY / "people.toml")
CUES = load_word_sets(DATA_DIRECTORY / "cues.toml")
FRAGMENT_WORDS = load_word_sets(DATA_DIRECTORY / "fragments.toml")
FRAMES = {
    name: tuple(alternative.strip() for alternative in alternatives.split("|"))
    for name, alternatives in load_table(DATA_DIRECTORY / "frames.toml").items()
}
SYNONYMS = {
    key.removeprefix("synonyms_"): words
    for key, words in PEOPLE.items()
    if key.startswith("synonyms_")
}
STANDARD_RELATIONS = {word: relation for relation, words in SYNONYMS.items() for word in words}
PERSON_NOUNS = PEOPLE["female"] | PEOPLE["male"] | PEOPLE["other"]
ROLE_NOUNS = PERSON_NOUNS | PEOPLE["pet"]
JOINT_WORDS = frozenset({"we", "us", "our", "together", "each other"})
PERSONAL_SUBJECTS = frozenset({"I", "we", "you"})  # As sung.
SINGER_OBJECTS = frozenset({"me", "us"})


def list_terms(words: Iterable[str]) -> set[str]:
    """Return the forms under which word lists can contain words: lemmas and adjacent pairs."""
    keys = [word.lower() for word in words]
    pairs = {f"{first} {second}" for first, second in pairwise(keys)}
    return pairs.union(*map(list_lemmas, keys))


def list_relations(word: str) -> set[str]:
    """Return the lemmas of word, with "mum" and the like replaced by "mother"."""
    return {STANDARD_RELATIONS.get(lemma, lemma) for lemma in list_lemmas(word)}


def is_role_noun(word: str) -> bool:
    """Return whether word is a common noun for a person or a pet."""
    return not ROLE_NOUNS.isdisjoint(list_relations(word))


def is_person_noun(word: str) -> bool:
    return not PERSON_NOUNS.isdisjoint(list_relations(word))


def can_describe_person(word: str) -> bool:
    """Return True for "sister", and also for "legend" and "rock"."""
    return is_person_noun(word) or not PEOPLE["descriptions"].isdisjoint(list_relations(word))
