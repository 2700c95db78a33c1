"""Division and truncation of very long sentences, which bounds the time to write a song."""

from keepsong.engine.lyrics.writing.parsing.morphology import is_plain_noun
from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word

MIN_RUN_ON_PART_LENGTH = 14
LONG_RUN_ON_LENGTH = 36
MAIN_CLAUSE_MARKERS = frozenset("'m 's also always hope is just never still was wish".split())
RUN_ON_OPENERS = frozenset("he she we they now".split())
CONNECTORS = frozenset({"and", "because", "but"})
MAX_EXCESS_LENGTH = 25  # How far a sentence can run past its story's word limit.
MAX_UNKNOWN_WORD_COUNT = 25  # Each needs a guessed pronunciation, and English never reaches it.


def split_run_on(words: list[str]) -> list[list[str]]:
    """Cut a very long sentence before "and she" and the like, which shortens its parse."""
    for index in range(MIN_RUN_ON_PART_LENGTH, len(words) - MIN_RUN_ON_PART_LENGTH):
        is_long = index >= LONG_RUN_ON_LENGTH
        if joins_clause(words, index) or (is_long and starts_main_clause(words, index)):
            return [words[:index], *split_run_on(words[index:])]
    return [words]


def joins_clause(words: list[str], index: int) -> bool:
    return words[index] in ("and", "but") and words[index + 1] in RUN_ON_OPENERS


def starts_main_clause(words: list[str], index: int) -> bool:
    """Return True for "(her tea) she always", but not for "(the cake) she made"."""
    previous_word, subject, next_word = words[index - 1 : index + 2]
    is_clause = subject in RUN_ON_OPENERS | {"I"} and next_word in MAIN_CLAUSE_MARKERS
    return is_clause and is_plain_noun(previous_word) and previous_word not in ("way", "hope")


def truncate_run_on(words: list[str], word_limit: int) -> list[str]:
    """Return the start of a sentence that runs far past word_limit, or has many unknown words."""
    unknown_indexes = [
        index for index, word in enumerate(words) if word.islower() and not is_common_word(word)
    ]
    end_indexes = [
        find_truncation_index(words, word_limit),
        *unknown_indexes[MAX_UNKNOWN_WORD_COUNT:],
    ]
    return words[: min(end_indexes)]


def find_truncation_index(words: list[str], word_limit: int) -> int:
    """Return the best end for words among the MAX_EXCESS_LENGTH indexes after word_limit."""
    indexes = range(word_limit, word_limit + MAX_EXCESS_LENGTH)
    if len(words) <= indexes.stop:
        return len(words)
    clause_starts = [
        index for index in indexes if joins_clause(words, index) or starts_main_clause(words, index)
    ]
    connectors = [index for index in indexes if words[index] in CONNECTORS]
    return [*clause_starts, *connectors, indexes.stop][0]
