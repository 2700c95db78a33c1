"""Whether the subject and the verb of a keyword's clause suit the lines on its topic."""

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import find_subject, list_enclosing_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.topics.keywords import (
    COMIC_TOPICS,
    TOPIC_TABLES,
    VERBS_BY_THEME,
)
from keepsong.engine.lyrics.writing.stories.topics.roles import find_preposition, is_verb

# Subjects that leave the act to the recipient, as in "nobody cooks like you" and "it rained".
RECIPIENT_SUBJECT_WORDS = frozenset("it no nobody our that us we who you your".split())


def supports_topic(keyword: Node, topic: str, kind: StoryKind) -> bool:
    if kind is not StoryKind.WISH and keyword.key != "for" and find_preposition(keyword) == "for":
        return False  # "You lit candles for my driving test".
    if keyword.label == "ADJECTIVE":  # Not in "I hope the wind is gentle".
        return bool(keyword.find_ancestor("Noun")) or not has_other_subject(keyword)
    if keyword.label in ("NOUN", "MASS", "NAME"):
        return follows_suitable_verb(keyword, topic)
    return not has_other_agent(keyword, topic, kind)


def follows_suitable_verb(noun: Node, topic: str) -> bool:
    """Return True for the last word of "you play the guitar", and False after "you sold"."""
    table = TOPIC_TABLES[topic]
    if (
        "nouns" not in table
        or table["theme"] not in VERBS_BY_THEME
        or noun.find_ancestor("Subject")
    ):
        return True
    verbs = [leaf for leaf in noun.find_root().leaves if is_verb(leaf) and leaf.start < noun.start]
    if not verbs or verbs[-1].key.startswith("'"):  # A fragment, or a contracted "be" or "have".
        return True
    suitable_verbs = VERBS_BY_THEME["general"] | VERBS_BY_THEME[table["theme"]]
    return bool(list_lemmas(verbs[-1].word) & suitable_verbs)


def has_other_agent(verb: Node, topic: str, kind: StoryKind) -> bool:
    """Return whether the lines on topic would credit the recipient with the act of someone else.

    The singer's own promise or mishap keeps its topic.
    """
    agent = find_other_agent(verb)
    if agent == "I":
        return kind is StoryKind.TRAIT or (kind is StoryKind.MEMORY and topic not in COMIC_TOPICS)
    return agent is not None


def has_other_subject(leaf: Node) -> bool:
    """Return whether the clause of leaf leaves out the recipient, from its subject up to leaf."""
    subject = find_subject(leaf)
    if subject is None:
        return False
    leaves = (item for item in leaf.find_root().leaves if subject.start <= item.start < leaf.start)
    words = {word for item in leaves for word in item.text.lower().split()}
    return words.isdisjoint(RECIPIENT_SUBJECT_WORDS)


def find_other_agent(leaf: Node) -> str | None:
    """Return the sung subject of the verb leaf, if the recipient is no part of it."""
    is_main_verb = leaf.form and leaf in list_enclosing_verbs(leaf)
    subject = find_subject(leaf) if is_main_verb and has_other_subject(leaf) else None
    return subject.text if subject else None
