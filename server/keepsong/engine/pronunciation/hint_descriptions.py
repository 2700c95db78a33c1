"""Hints that describe a name instead of respelling it, such as "rhymes with Mia".

Each function in DESCRIPTIONS takes its pattern's match and one part of the name. It returns the
part's transcription, or None if the description cannot apply to that part.
"""

import re
from collections.abc import Callable, Iterable

from keepsong.engine.pronunciation.phones import count_edits, count_vowels, split_phones
from keepsong.engine.pronunciation.rewrite_rules import apply_stress, is_vowel
from keepsong.engine.pronunciation.spelling import fold_spelling
from keepsong.engine.pronunciation.terms import transcribe_name

SYLLABLE_INDEXES = {"first": 0, "1st": 0, "second": 1, "2nd": 1, "third": 2, "3rd": 2, "last": -1}
PHONES_WITHOUT_H = {"th": "t", "dh": "d", "ch": "k", "hh": ""}
# A phrase that exceeds the name by this many syllables cannot be its respelling.
MIN_EXCESS_SYLLABLE_COUNT = 2


def select_closest_transcription(transcriptions: Iterable[str], part: str) -> str:
    """Return the first of transcriptions that differs least from the default for part."""
    default_phones = split_phones(transcribe_name(part))
    return min(
        transcriptions, key=lambda candidate: count_edits(split_phones(candidate), default_phones)
    )


def keep_default(_match: re.Match[str], part: str) -> str:
    return transcribe_name(part)


def apply_rhyme(match: re.Match[str], part: str) -> str:
    """Replace the phones from one of part's vowels by those from the word's stressed vowel."""
    rime = re.sub(r"^.*?(?=\w\w1)", "", transcribe_name(match["word"]))
    phones = split_phones(transcribe_name(part))
    vowel_indexes = (index for index, phone in enumerate(phones) if is_vowel(phone))
    candidates = (" ".join([*phones[:index], rime]) for index in vowel_indexes)
    return select_closest_transcription(candidates, part)


def select_closest_word(match: re.Match[str], part: str) -> str | None:
    """Return the "Leia" of "like Princess Leia"."""
    transcriptions = list(map(transcribe_name, match["words"].split()))
    syllable_counts = list(map(count_vowels, transcriptions))
    excess_count = sum(syllable_counts) - count_vowels(transcribe_name(part))
    if excess_count < MIN_EXCESS_SYLLABLE_COUNT or max(syllable_counts) == 1:
        return None
    return select_closest_transcription(transcriptions, part)


def replace_onset(match: re.Match[str], part: str) -> str | None:
    """Give the word the initial consonants of part: "Karen with a T", "Karen without the K"."""
    word, letter = match["word"], match["letter"].lower()
    if not fold_spelling(word if match["omission"] else part).startswith(letter):
        # "Sarah without the H" describes only the spelling.
        return transcribe_name(word) if letter in "aehiy" else None
    part_onset, _ = split_onset(transcribe_name(part))
    _, word_remainder = split_onset(transcribe_name(word))
    return " ".join(part_onset + word_remainder)


def split_onset(transcription: str) -> tuple[list[str], list[str]]:
    phones = transcription.split()
    index = next(index for index, phone in enumerate(phones) if is_vowel(phone))
    return phones[:index], phones[index:]


def remove_h_sound(_match: re.Match[str], part: str) -> str | None:
    if "h" not in fold_spelling(part):
        return None
    phones = (PHONES_WITHOUT_H.get(phone, phone) for phone in transcribe_name(part).split())
    return " ".join(filter(None, phones))


def replace_g_sound(match: re.Match[str], part: str) -> str | None:
    if "g" not in fold_spelling(part):
        return None
    phone = "g" if match["hard"] else "jh"
    return re.sub(r"\b(?:g|jh|zh)\b", phone, transcribe_name(part), count=1)


def move_stress(match: re.Match[str], part: str) -> str | None:
    index, transcription = SYLLABLE_INDEXES[match["ordinal"].lower()], transcribe_name(part)
    if index >= count_vowels(transcription):
        return None
    return apply_stress(transcription.split(), index)


WORD = r"[a-zà-öø-ÿ]{2,}"
LIKE = r"(?:(?:just |sounds |pronounced )?like|same as|as in)"
# The first pattern that matches the whole hint applies.
DESCRIPTIONS: dict[str, Callable[[re.Match[str], str], str | None]] = {
    r"(?:just |the )?(?:as )?(?:normal(?:ly)?|usual|regular|standard)(?: way)?|n/a"
    r"|(?:just |exactly )?(?:as|how|like|the way) (?:it['’]?s? (?:is )?)?"
    r"(?:spell?[et]d?|written|looks|sounds|reads)": keep_default,
    rf"(?:it )?rh?[yi]h?mes (?:with|w/) ?['\"“]?(?P<word>{WORD})": apply_rhyme,
    rf"(?:{LIKE} )?(?P<word>{WORD}),? (?:but )?with(?P<omission>out)? (?:an?|the) (?P<letter>[a-z])"
    r"(?: in front| at the (?:start|front|beginning))?": replace_onset,
    r"(?:with )?(?:a |the )?(?:silent h|h is silent)": remove_h_sound,
    r"(?:with )?(?:a )?(?:(?P<hard>hard)|soft) g": replace_g_sound,
    r"(?:the )?(?:stress|emphasis|accent)(?: is)?(?: on)?(?: the)? "
    rf"(?P<ordinal>{'|'.join(SYLLABLE_INDEXES)})(?: syllable| part| bit)?": move_stress,
    rf"{LIKE} (?!the (?:letter|word))(?!.*\b(?:with|without|but|not)\b)"
    rf"(?P<words>{WORD}(?: {WORD})+)": select_closest_word,
}


def transcribe_description(hint_text: str, part: str) -> str | None:
    """Return the transcription of part, or None if hint_text is no description of it."""
    for pattern, transcribe in DESCRIPTIONS.items():
        if match := re.fullmatch(rf"\W*(?:it['’]?s )?(?:{pattern})\W*", hint_text, re.IGNORECASE):
            return transcribe(match, part)
    return None
