"""Choice of the word that a mistyped word most likely stands for."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping
from enum import IntEnum
from itertools import accumulate, chain, zip_longest

DOUBLE_LETTER_PATTERN = re.compile(r"(.)\1")
KEYBOARD_ROWS = "qwertyuiop asdfghjkl zxcvbnm"


class Edit(IntEnum):
    """The kinds of typing error, from the likeliest."""

    SAME_LETTERS = 0  # Two letters are swapped, or one is doubled or omitted inside the word.
    ADJACENT_KEY = 1
    OTHER = 2


# The frequency that a correction needs, by the word's length and then by Edit. A short unknown word
# is often a name or a dish that is one letter away from a common word.
MIN_FREQUENCIES = {
    3: (1e7, 1e7, float("inf")),
    4: (3e5, 1e6, float("inf")),
    5: (2500, 1e5, float("inf")),
    6: (1500, 2e4, 3e5),
    7: (600, 1500, 2500),
}
MIN_FREQUENCY_FOR_FIRST_LETTER = 1e6  # A word's first letter is rarely mistyped.


class TypoCorrector:
    def __init__(self, word_frequencies: Mapping[str, int]) -> None:
        min_frequency = min(map(min, MIN_FREQUENCIES.values()))
        self._frequencies = {
            word: count for word, count in word_frequencies.items() if count >= min_frequency
        }
        prefixes = set(chain.from_iterable(map(accumulate, self._frequencies)))
        self._letters_by_prefix: defaultdict[str, str] = defaultdict(str)
        for prefix in prefixes:
            self._letters_by_prefix[prefix[:-1]] += prefix[-1]

    def correct_word(self, word: str) -> str:
        """Return the likeliest known word that is one edit from word, or else word."""
        ranking = []
        for candidate in self._frequencies.keys() & self._list_edited_words(word):
            edit, frequency = classify_edit(word, candidate), self._frequencies[candidate]
            if frequency >= get_min_frequency(word, candidate, edit):
                ranking.append((edit, -frequency, candidate))
        return min(ranking)[-1] if ranking else word

    def _list_edited_words(self, word: str) -> Iterator[str]:
        """Yield word with each deletion and swap, and with each letter that can follow a prefix.

        SpellChecker.edit_distance_1 tries every letter at every index, which is much slower.
        """
        for index in range(len(word) + 1):
            prefix, rest = word[:index], word[index:]
            yield from (prefix + rest[1:], prefix + rest[1::-1] + rest[2:])
            for letter in self._letters_by_prefix.get(prefix, ""):
                yield from (prefix + letter + rest, prefix + letter + rest[1:])


def get_min_frequency(word: str, candidate: str, edit: Edit) -> float:
    length = min(max(len(word.removesuffix("s")), min(MIN_FREQUENCIES)), max(MIN_FREQUENCIES))
    frequency = MIN_FREQUENCIES[length][edit]
    return frequency if word[0] == candidate[0] else max(frequency, MIN_FREQUENCY_FOR_FIRST_LETTER)


def classify_edit(word: str, candidate: str) -> Edit:
    index = [typed == intended for typed, intended in zip_longest(word, candidate)].index(False)
    is_inner_omission = len(candidate) > len(word) > index
    is_doubling = len({DOUBLE_LETTER_PATTERN.sub(r"\1", text) for text in (word, candidate)}) == 1
    if is_inner_omission or is_doubling or sorted(word) == sorted(candidate):
        return Edit.SAME_LETTERS
    if len(candidate) > len(word):
        return Edit.OTHER
    is_insertion = len(candidate) < len(word)
    intended_keys = candidate[max(index - is_insertion, 0) : index + 1]
    is_adjacent = any(are_adjacent_keys(word[index], key) for key in intended_keys)
    return Edit.ADJACENT_KEY if is_adjacent else Edit.OTHER


def are_adjacent_keys(first_key: str, second_key: str) -> bool:
    return first_key + second_key in KEYBOARD_ROWS or second_key + first_key in KEYBOARD_ROWS
