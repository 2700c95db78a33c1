"""Plural nouns in the opening of a memory that would be parsed as verbs: "our lunch breaks"."""

from keepsong.engine.lyrics.writing.parsing.content_word_costs import OBJECT_STARTS
from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.parsing.tokens import Token
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
    GIVEN_NAMES,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import FRAGMENT_WORDS, is_role_noun

MAX_ACTIVITY_LENGTH = 4
ACTIVITY_DETERMINERS = frozenset({"her", "his", "our", "the", "their", "those"})
ACTIVITY_NOUNS = CONTENT_WORDS["pastimes"] | FRAGMENT_WORDS["outings"]
VERB_COMPLEMENT_STARTS = (OBJECT_STARTS - {"every"}) | {"back", "down", "off", "out", "the", "up"}


def find_activity_index(tokens: list[Token]) -> int | None:
    """Return the index of the plural in "our beach trips", but not in "our dog trips me"."""
    start = int(tokens[0].key in ACTIVITY_DETERMINERS)
    keys = [*(token.key for token in tokens), ""]
    for index in range(start + 1, min(start + MAX_ACTIVITY_LENGTH, len(tokens))):
        if not can_modify_activity(tokens[index - 1]):
            return None
        if keys[index] in ACTIVITY_NOUNS and keys[index + 1] not in VERB_COMPLEMENT_STARTS:
            return index
    return None


def can_modify_activity(token: Token) -> bool:
    """Return True for the words of "late night" and "making up", which name no agent."""
    is_mention = any(reading.category.startswith("RECIPIENT") for reading in token.readings)
    is_agent = is_mention or is_role_noun(token.key) or token.key in GIVEN_NAMES
    is_content_word = token.key not in FUNCTION_WORDS and bool(find_lemmas(token.key))
    return token.key in ("early", "late", "up") or (is_content_word and not is_agent)
