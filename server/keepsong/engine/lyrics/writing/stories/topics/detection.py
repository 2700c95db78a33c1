"""The topics of a statement: what its main clause is about, and what it mentions in passing."""

from collections.abc import Iterable, Sequence, Set
from functools import cache
from itertools import filterfalse

from keepsong.engine.lyrics.writing.bank.topic_index import list_answered_topics
from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.tokens import join_words
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tone.affirmation import (
    has_blocker,
    list_affirmed_leaves,
)
from keepsong.engine.lyrics.writing.stories.tone.statement_tones import find_trouble_tones
from keepsong.engine.lyrics.writing.stories.topics.keywords import (
    COMIC_TOPICS,
    SINGER_TOPICS,
    TOPIC_TABLES,
    TOPICS_BY_WORD,
    UNHAPPY_TOPICS,
    WORD_ROLES,
    Tokens,
    list_parents,
    list_phrase_matches,
    list_tokens,
)
from keepsong.engine.lyrics.writing.stories.topics.negation import (
    asserts_next_word,
    ends_in_negation,
    remove_double_negatives,
)
from keepsong.engine.lyrics.writing.stories.topics.roles import (
    has_main_role,
    is_in_side_clause,
    is_literal_mention,
    is_verb,
    list_possible_roles,
    names_object,
)
from keepsong.engine.lyrics.writing.stories.topics.usage import supports_topic

SINGER_WORDS = frozenset({"i", "me", "mine", "my", "our", "us"})
LIST_SEPARATORS = frozenset({",", "and"})
CLAUSE_OPENERS = frozenset("so when while who without".split())  # As in "while working".
# Praise of cooking would mock "your terrible cooking".
CRITICISMS = frozenset("awful bad badly burn burnt disaster horrible terrible worst".split())


def find_topics(leaves: Sequence[Node], kind: StoryKind, is_memorial: bool) -> frozenset[str]:
    """Return the main topics, among those that the phrase bank can answer for kind."""
    tokens = list_sung_tokens(leaves)
    excluded_topics = list_excluded_topics(tokens)
    allowed_topics = list_allowed_topics(kind, is_memorial) - excluded_topics
    unhappy_topics = choose_topics(rank_all_topics(leaves, kind), allowed_topics & UNHAPPY_TOPICS)
    if "hardship" in find_trouble_tones(leaves):
        return unhappy_topics | {"hardship"}
    ranks = rank_affirmed_topics(leaves, kind)
    topics = unhappy_topics or choose_topics(ranks, allowed_topics & COMIC_TOPICS)
    if topics or any(CRITICISMS & lemmas for lemmas in tokens):
        return topics
    mentionable_topics = list_answered_topics("mention") - excluded_topics
    return choose_topics(ranks, allowed_topics) or choose_topics(ranks, mentionable_topics)


def find_side_topics(leaves: Sequence[Node]) -> frozenset[str]:
    tokens = list_sung_tokens(leaves)
    matches = list_phrase_matches(tokens)
    topics = {match.topic for match in matches if not ends_in_negation(tokens[: match.start])}
    for index, leaf in enumerate(leaves):
        roles = list_possible_roles(leaf)
        word_topics = {topic for role in roles for topic in find_word_topics(leaf, role)}
        is_literal = word_topics and is_literal_mention(leaf)
        if is_literal and not ends_in_negation(list_sung_tokens(leaves[:index])):
            topics |= word_topics
    topics -= list_excluded_topics(tokens)
    return list_parents(topics) | topics


def list_sung_tokens(leaves: Iterable[Node]) -> Tokens:
    """Return the tokens of leaves, with only the marks of a quotation."""
    return list_tokens(join_words('""' if leaf.label == "QUOTE" else leaf.text for leaf in leaves))


def list_excluded_topics(tokens: Tokens) -> set[str]:
    topics = {match.topic for match in list_phrase_matches(tokens) if match.role == "unless"}
    mentions_singer = any(lemmas & SINGER_WORDS for lemmas in tokens)
    return topics if mentions_singer else topics | SINGER_TOPICS


def choose_topics(ranks: Sequence[set[str]], allowed_topics: frozenset[str]) -> frozenset[str]:
    """Return the allowed topics of the first rank that has any, and their parents."""
    topics = next(filter(None, (allowed_topics & rank for rank in ranks)), frozenset[str]())
    return topics | list_parents(topics)


def rank_all_topics(leaves: Sequence[Node], kind: StoryKind) -> list[set[str]]:
    matches = list_phrase_matches(list_sung_tokens(leaves))
    phrase_topics = {match.topic for match in matches if match.role == "phrases"}
    return [phrase_topics, *rank_word_topics(leaves, kind)]


def rank_affirmed_topics(leaves: Sequence[Node], kind: StoryKind) -> list[set[str]]:
    main_leaves = list(filterfalse(is_in_side_clause, leaves))
    affirmed = remove_double_negatives(main_leaves)
    literal_leaves = () if has_blocker(affirmed) else list_affirmed_leaves(affirmed)
    noun_topics, *other_ranks = rank_word_topics(literal_leaves, kind)
    # The point of a memory is often in a side clause: "our trip when the van broke down".
    phrase_topics = find_phrase_topics(leaves if kind is StoryKind.MEMORY else main_leaves, kind)
    # A phrase such as "ring every Sunday" can continue into a side clause.
    first_words = CLAUSE_OPENERS | {leaf.key for leaf in main_leaves if is_verb(leaf)}
    phrase_topics |= find_phrase_topics(leaves, kind, first_words)
    # The items of "more golf and less work" are equals, and the events of a memory are not.
    is_list = kind is not StoryKind.MEMORY and any(leaf.key in LIST_SEPARATORS for leaf in leaves)
    return [phrase_topics | noun_topics if is_list else phrase_topics, noun_topics, *other_ranks]


def find_phrase_topics(
    leaves: Sequence[Node], kind: StoryKind, first_words: Set[str] | None = None
) -> set[str]:
    """Return the topics of the asserted phrases that start with any of first_words."""
    tokens = list_sung_tokens(leaves)
    return {
        topic
        for topic, role, start in list_phrase_matches(tokens)
        if role == "phrases" and asserts_next_word(tokens[:start], kind)
        if first_words is None or tokens[start] & first_words
        if all(
            supports_topic(leaf, topic, kind)
            for leaf in leaves
            if list_lemmas(leaf.word) == tokens[start]
        )
    }


def rank_word_topics(leaves: Sequence[Node], kind: StoryKind) -> list[set[str]]:
    """Return the topics of leaves in each of WORD_ROLES."""
    topics_by_role = {role: set[str]() for role in WORD_ROLES}
    for index, leaf in enumerate(leaves):
        for role in list_possible_roles(leaf):
            topics = find_main_word_topics(leaf, role, kind)
            if topics and not asserts_next_word(list_sung_tokens(leaves[:index]), kind):
                topics &= UNHAPPY_TOPICS
            topics_by_role[role] |= topics
    if topics_by_role["settings"] and kind is not StoryKind.WISH and names_object(leaves):
        topics_by_role["settings"].clear()
    return list(topics_by_role.values())


def find_main_word_topics(leaf: Node, role: str, kind: StoryKind) -> set[str]:
    """Return the topics of leaf if it has role in the main clause. A memory's subject has none."""
    topics = find_word_topics(leaf, role)
    is_agent = topics and kind is StoryKind.MEMORY and leaf.find_ancestor("Subject")
    if not topics or is_agent or not has_main_role(leaf, role):
        return set()
    return {topic for topic in topics if supports_topic(leaf, topic, kind)}


@cache
def list_allowed_topics(kind: StoryKind, is_memorial: bool) -> frozenset[str]:
    wish_situations = ["farewell"] if is_memorial else ["wish", "assurance"]
    answered = list_answered_topics(*(wish_situations if kind is StoryKind.WISH else [kind]))
    return answered | {name for name in TOPIC_TABLES if list_parents([name]) & answered}


def find_word_topics(leaf: Node, role: str) -> set[str]:
    lemmas = list_lemmas(leaf.word)
    return {name for lemma in lemmas for name in TOPICS_BY_WORD.get((role, lemma), ())}
