"""The topics of a statement: what its main clause is about, and what it mentions in passing."""

from collections.abc import Iterator, Sequence
from functools import cache
from itertools import filterfalse, pairwise, takewhile

from keepsong.engine.lyrics.writing.bank.topic_index import list_answered_topics
from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.tokens import join_words
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import PROPER_SPELLINGS
from keepsong.engine.lyrics.writing.stories.affirmation import has_blocker, list_affirmed_leaves
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tones import find_trouble_tones
from keepsong.engine.lyrics.writing.stories.topic_keywords import (
    COMIC_TOPICS,
    TOPIC_TABLES,
    TOPICS_BY_WORD,
    UNHAPPY_TOPICS,
    WORD_ROLES,
    Tokens,
    list_parents,
    list_phrase_matches,
    list_tokens,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES

NOUN_LABELS = ("NOUN", "MASS", "NAME", "PASTIME", "TIME", "ADJECTIVE")
SIDE_CLAUSE_LABELS = ("Subordinate", "Relative", "Opener", "Time")
SETTING_PREPOSITIONS = frozenset("along at by down in into off on through to under up".split())
# "Obsessed with dinosaurs" is as much about dinosaurs as "loves dinosaurs".
OBJECT_PREPOSITIONS = frozenset({"about", "of", "with"})
LIST_SEPARATORS = frozenset({",", "and"})
CLAUSE_BOUNDARIES = frozenset(", and because but so until when".split())
# Praise of cooking would mock "your terrible cooking".
CRITICISMS = frozenset("awful bad badly burn burnt disaster horrible terrible worst".split())
# After a negation, these affirm what follows: "never stop dancing".
NEGATIVE_VERBS = frozenset("fail forget lose miss resist stop wait without".split())


class TopicMatcher:
    """The keywords in one statement."""

    def __init__(self, leaves: Sequence[Node]) -> None:
        self._leaves = leaves
        self._tokens = list_tokens(join_words(leaf.text for leaf in leaves))
        self._matches = list_phrase_matches(self._tokens)
        self._excluded_topics = {match.topic for match in self._matches if match.role == "unless"}

    def find_main_topics(self, allowed_topics: frozenset[str]) -> frozenset[str]:
        ranks = self._list_ranks(self._leaves)
        unhappy_topics = self._choose_topics(ranks, allowed_topics & UNHAPPY_TOPICS)
        if "hardship" in find_trouble_tones(self._leaves):
            return unhappy_topics | {"hardship"}
        ranks = self._list_ranks(self._list_literal_leaves(), allows_negation=False)
        topics = unhappy_topics or self._choose_topics(ranks, allowed_topics & COMIC_TOPICS)
        is_critical = any(CRITICISMS & lemmas for lemmas in self._tokens)
        return topics if topics or is_critical else self._choose_topics(ranks, allowed_topics)

    def find_all_topics(self) -> frozenset[str]:
        topics = {match.topic for match in self._matches}
        for leaf in self._leaves:
            if not (is_unlisted_name(leaf) or is_in_simile(leaf)):
                topics.update(*(find_word_topics(leaf, role) for role in list_possible_roles(leaf)))
        topics -= self._excluded_topics
        return list_parents(topics) | topics

    def _list_literal_leaves(self) -> Sequence[Node]:
        leaves = remove_double_negatives(list(filterfalse(is_in_side_clause, self._leaves)))
        return () if has_blocker(leaves) else list_affirmed_leaves(leaves)

    def _list_ranks(self, leaves: Sequence[Node], allows_negation: bool = True) -> list[set[str]]:
        """Return the topics of the statement's phrases, and then those of leaves in each role."""
        phrase_topics = {
            topic
            for topic, role, start in self._matches
            if role == "phrases" and (allows_negation or not ends_in_negation(self._tokens[:start]))
        }
        topics_by_role = {role: set[str]() for role in WORD_ROLES}
        for leaf in leaves:
            for role in list_possible_roles(leaf):
                if (topics := find_word_topics(leaf, role)) and has_main_role(leaf, role):
                    topics_by_role[role] |= topics
        if any(lemmas & LIST_SEPARATORS for lemmas in self._tokens):  # "More golf and less work"
            phrase_topics |= topics_by_role["nouns"]
        return [phrase_topics, *topics_by_role.values()]

    def _choose_topics(
        self, ranks: Sequence[set[str]], allowed_topics: frozenset[str]
    ) -> frozenset[str]:
        """Return the allowed topics of the first rank that has any, and their parents."""
        for rank in ranks:
            if topics := (rank & allowed_topics) - self._excluded_topics:
                return list_parents(topics) | topics
        return frozenset()


def find_topics(leaves: Sequence[Node], kind: StoryKind, is_memorial: bool) -> frozenset[str]:
    """Return the main topics, among those that the phrase bank can answer for kind."""
    wish_situations = ["farewell"] if is_memorial else ["wish", "assurance"]
    situations = wish_situations if kind is StoryKind.WISH else [kind.value]
    return TopicMatcher(leaves).find_main_topics(list_allowed_topics(*situations))


@cache
def list_allowed_topics(*situations: str) -> frozenset[str]:
    answered = list_answered_topics(*situations)
    return answered | {name for name in TOPIC_TABLES if list_parents([name]) & answered}


def find_side_topics(leaves: Sequence[Node]) -> frozenset[str]:
    return TopicMatcher(leaves).find_all_topics()


def remove_double_negatives(leaves: Sequence[Node]) -> list[Node]:
    pairs = [
        (first, second)
        for first, second in pairwise(leaves)
        if first.key in CUES["negation"] and list_lemmas(second.word) & NEGATIVE_VERBS
    ]
    return [leaf for leaf in leaves if not any(leaf in pair for pair in pairs)]


def ends_in_negation(tokens: Tokens) -> bool:
    """Return whether the last clause of tokens negates or dislikes what follows it."""
    lemmas = frozenset[str]().union(*takewhile(CLAUSE_BOUNDARIES.isdisjoint, reversed(tokens)))
    if lemmas & CUES["negation"]:
        return lemmas.isdisjoint(NEGATIVE_VERBS)
    return bool(lemmas & CUES["dislike"])


def find_word_topics(leaf: Node, role: str) -> set[str]:
    lemmas = list_lemmas(leaf.word)
    return {name for lemma in lemmas for name in TOPICS_BY_WORD.get((role, lemma), ())}


def list_possible_roles(leaf: Node) -> Iterator[str]:
    if leaf.label in NOUN_LABELS:
        yield from ("nouns", "settings")
    elif leaf.form:
        yield "verbs"


def has_main_role(leaf: Node, role: str) -> bool:
    """Return whether the segment of leaf is about it, in role."""
    if is_unlisted_name(leaf) or leaf.find_role("Modifier") or is_owned_by_another(leaf):
        return False  # A cat named Biscuit, "garden gate" or "Mom's house".
    if is_in_side_clause(leaf):
        return False
    preposition = find_preposition(leaf)
    if role == "settings":
        return preposition in SETTING_PREPOSITIONS
    return role == "verbs" or preposition is None or preposition in OBJECT_PREPOSITIONS


def is_in_side_clause(leaf: Node) -> bool:
    inner_ancestors = leaf.list_ancestors()[:-1]
    return any(
        node.label in SIDE_CLAUSE_LABELS or node.leaves[0].key == "without"
        for node in inner_ancestors
    )


def find_preposition(leaf: Node) -> str | None:
    phrase = leaf.find_ancestor("Prepositional", "Verb")
    return phrase.keys[0] if phrase and phrase.label == "Prepositional" else None


def is_in_simile(leaf: Node) -> bool:
    return find_preposition(leaf) in ("like", "than")


def is_unlisted_name(leaf: Node) -> bool:
    return leaf.label in ("NAME", "RECIPIENT") and leaf.key not in PROPER_SPELLINGS


def is_owned_by_another(leaf: Node) -> bool:
    """Return True for the last word of "Mom's house"."""
    phrase = leaf.find_ancestor("Noun")
    owner = phrase.find_child("Owner") if phrase else None
    return owner is not None and owner.text.endswith("'s")
