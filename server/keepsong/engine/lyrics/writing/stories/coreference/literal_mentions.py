"""Which mentions of the recipient become "you", and which are sung as typed."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word
from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    Discourse,
    has_recipient_subject,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, is_person_noun

GREETINGS = frozenset(
    "bye cheers congratulations dear goodbye goodnight hello hey hi please sorry thanks".split()
)
NAMING_WORDS = frozenset("called named nicknamed became become as spell".split())


def is_referring_mention(mention: Node, discourse: Discourse) -> bool:
    """Return False for "she is my sister", "we named her Ana" and "love you, Ana"."""
    if mention.find_ancestor("Owner") or mention.find_role("Subject", "Conjunct"):
        return True
    if starts_listed_subject(mention):
        return True
    is_literal = is_literal_mention(mention, discourse.sentence_leaves)
    is_address = discourse.is_second_person and mention is discourse.sentence_leaves[-1]
    if is_literal or is_address or mention.find_role("Predicate", "Vocative"):
        return False
    is_alone = len(mention.find_root().leaves) == 1
    return not (is_alone or has_recipient_subject(mention, discourse.references))


def starts_listed_subject(mention: Node) -> bool:
    """Return True for "Mike, Dave and I drove", which parses as an address to Mike."""
    subject = find_subject(mention) if mention.find_role("Vocative") else None
    is_list = subject is not None and subject.keys[-2:] in (["and", "i"], ["and", "me"])
    return is_list and {"you", "your"}.isdisjoint(mention.find_root().keys)


def is_literal_mention(mention: Node, leaves: Sequence[Node]) -> bool:
    """Return whether mention, one of a sentence's leaves, must not become "you"."""
    preceding = leaves[max(0, mention.start - 2) : mention.start]
    if not preceding:
        return False
    following = [leaf.key for leaf in leaves[mention.end : mention.end + 1]]
    is_set_off = preceding[-1].key in GREETINGS or (
        preceding[-1].key == "," and following in ([], [","])
    )
    is_address = (
        is_set_off
        or ends_command(mention, preceding[-1])
        or mention.key in CONTENT_WORDS["endearments"]
    )
    is_naming = preceding[-1].key in NAMING_WORDS and preceding[0].label != "SUBJECT"
    return is_address or is_naming or preceding[-1].label == "OBJECT" or is_ordinary_word(mention)


def ends_command(mention: Node, previous_leaf: Node) -> bool:
    """Return True for "go fishing dad", but not for "miss dad" or "dance with dad"."""
    phrase = mention.find_root()
    if phrase.symbol != "Verb.p" or mention.end != phrase.end:
        return False
    is_governed = (
        previous_leaf.label in ("PREPOSITION", "OF") or previous_leaf.start == phrase.start
    )
    return not is_governed and phrase.keys[0] not in CUES["singer_verbs"]


def is_ordinary_word(mention: Node) -> bool:
    """Return True for the "joy" of "brings joy" in a song for Joy, but not for "mum"."""
    return (
        mention.word.islower() and is_common_word(mention.word) and not is_person_noun(mention.word)
    )
