"""The keywords that select each topic of the phrase bank.

A table of data/topics/*.toml has these keys, each a list of lemmas:

phrases: sung words anywhere in a statement. "_" joins adjacent words, "~" allows up to
    MAX_GAP_LENGTH words between two, and "/" separates alternatives: "take/pull~apart".
    "$" is the end of the statement.
nouns: the subject, the object or the predicate of the main clause, or the head of a fragment.
verbs: a verb of the main clause.
settings: where it happens, as in "at the lake".
hints: phrases that only mention the topic, such as "every_sunday".
unless: phrases that show another sense of a keyword, such as "coffee_table".

parent names a wider topic whose lines suit this one too. A topic with is_comic outranks the others
and can be a fault. One with is_unhappy also matches a hardship, a complaint or a negation. One with
is_minor, such as a snack, is seldom the point of a story, and yields to the others. One with
needs_singer requires "me" or "my", because its lines give thanks for what the singer received.
"""

import re
import tomllib
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from functools import cache, lru_cache
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.stories.vocabulary import DATA_DIRECTORY
from keepsong.engine.lyrics.writing.word_lists import load_word_sets

WORD_ROLES = ("nouns", "verbs", "settings")  # In order of precedence.
PHRASE_ROLES = ("phrases", "hints", "unless")
MAX_GAP_LENGTH = 4
CACHE_SIZE = 100
END_TOKEN = frozenset({"$"})
TOKEN_PATTERN = re.compile(r"[\w']+|[,\"]")
STEP_PATTERN = re.compile(r"(^|[_~])([^_~]+)")

TOPIC_TABLES = {
    name: {"theme": path.stem, **table}
    for path in sorted((DATA_DIRECTORY / "topics").glob("*.toml"))
    for name, table in tomllib.loads(path.read_text(encoding="utf-8")).items()
}
VERBS_BY_THEME = load_word_sets(DATA_DIRECTORY / "topic_verbs.toml")

Tokens = tuple[frozenset[str], ...]  # The lemmas of each word, comma and quotation mark.


class PhraseStep(NamedTuple):
    max_gap_length: int
    lemmas: frozenset[str]


class PhraseKeyword(NamedTuple):
    topic: str
    role: str
    phrase: str


class PhraseMatch(NamedTuple):
    topic: str
    role: str
    start: int  # The index of its first token.


def list_keywords(roles: Iterable[str]) -> Iterator[tuple[str, str, str]]:
    """Yield the topic, the role and the text of each keyword in roles."""
    for role in roles:
        for name, table in TOPIC_TABLES.items():
            yield from ((name, role, keyword) for keyword in table.get(role, "").split())


def index_words() -> dict[tuple[str, str], set[str]]:
    topics = defaultdict(set)
    for name, role, lemma in list_keywords(WORD_ROLES):
        topics[role, lemma].add(name)
    return dict(topics)


def index_phrases() -> dict[str, list[PhraseKeyword]]:
    keywords = defaultdict(list)
    for name, role, phrase in list_keywords(PHRASE_ROLES):
        first_step = phrase.lower().replace("~", "_").partition("_")[0]
        for lemma in first_step.split("/"):
            keywords[lemma].append(PhraseKeyword(name, role, phrase))
    return dict(keywords)


@cache
def parse_steps(phrase: str) -> tuple[PhraseStep, ...]:
    return tuple(
        PhraseStep(MAX_GAP_LENGTH if joint == "~" else 0, frozenset(lemmas.split("/")))
        for joint, lemmas in STEP_PATTERN.findall(phrase.lower())
    )


def list_flagged_topics(flag: str) -> frozenset[str]:
    return frozenset(name for name, table in TOPIC_TABLES.items() if table.get(flag))


UNHAPPY_TOPICS = list_flagged_topics("is_unhappy")
MINOR_TOPICS = list_flagged_topics("is_minor")
COMIC_TOPICS = list_flagged_topics("is_comic")
SINGER_TOPICS = list_flagged_topics("needs_singer")
TOPICS_BY_WORD = index_words()  # By role and lemma.
PHRASES_BY_FIRST_LEMMA = index_phrases()


@lru_cache(CACHE_SIZE)
def list_tokens(text: str) -> Tokens:
    return tuple(map(list_lemmas, TOKEN_PATTERN.findall(text)))


@lru_cache(CACHE_SIZE)
def list_phrase_matches(tokens: Tokens) -> Sequence[PhraseMatch]:
    return [
        PhraseMatch(topic, role, start)
        for start, lemmas in enumerate(tokens)
        for lemma in lemmas
        for topic, role, phrase in PHRASES_BY_FIRST_LEMMA.get(lemma, ())
        if matches_steps((*tokens[start + 1 :], END_TOKEN), parse_steps(phrase)[1:])
    ]


def matches_steps(tokens: Tokens, steps: Sequence[PhraseStep]) -> bool:
    """Return whether tokens start with steps. A gap never includes a comma."""
    if not steps:
        return True
    for index, lemmas in enumerate(tokens[: steps[0].max_gap_length + 1]):
        if lemmas & steps[0].lemmas and matches_steps(tokens[index + 1 :], steps[1:]):
            return True
        if "," in lemmas:
            break
    return False


def list_parents(topics: Iterable[str]) -> frozenset[str]:
    tables = (TOPIC_TABLES.get(name, {}) for name in topics)
    return frozenset(table["parent"] for table in tables if "parent" in table)
