"""The grammatical kind of a free idea's subject, which selects lines when it has no theme."""

import re
from functools import cache
from itertools import dropwhile, takewhile

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.stories.ideas.words import (
    is_content_word,
    list_singular_forms,
    split_keys,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import DATA_DIRECTORY, PERSON_NOUNS
from keepsong.engine.lyrics.writing.word_lists import load_table

STATEMENT_PATTERN = re.compile(r"(?i)(i|im|ive|finally|just)\b")
GROUP_PATTERN = re.compile(r"(?i)(our|we)\b")


@cache
def load_subject_kinds() -> dict[str, str]:
    """Return the kind of subject that each head word gives."""
    table = load_table(DATA_DIRECTORY / "subject_kinds.toml")
    kinds = {word: kind for kind, words in table.items() for word in words.split()}
    return dict.fromkeys(PERSON_NOUNS, "person") | kinds


def find_subject_kind(subject: str) -> str:
    """Return "statement", "group", a value of load_subject_kinds, or "" for an unknown kind."""
    if STATEMENT_PATTERN.match(subject):
        return "statement"
    forms = list_singular_forms(find_head_word(split_keys(subject)))
    default_kind = "group" if GROUP_PATTERN.match(subject) else ""
    return next(filter(None, map(load_subject_kinds().get, forms)), default_kind)


def find_head_word(words: list[str]) -> str:
    """Return an opening gerund, or else the last word of the first noun phrase."""
    if words and is_gerund(words[0]):
        return words[0]
    phrase = takewhile(is_content_word, dropwhile(lambda word: not is_content_word(word), words))
    nouns = [word for word in phrase if not is_gerund(word)]
    return nouns[-1] if nouns else ""


def is_gerund(word: str) -> bool:
    return word.endswith("ing") and word not in find_lemmas(word).get("VERB", (word,))
