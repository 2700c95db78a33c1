"""Interpretation of the user's pronunciation hints."""

import re
from collections.abc import Sequence

from keepsong.engine.pronunciation.data_files import load_table
from keepsong.engine.pronunciation.expansion import expand_text
from keepsong.engine.pronunciation.hint_alignment import align_segments
from keepsong.engine.pronunciation.hint_descriptions import transcribe_description
from keepsong.engine.pronunciation.phones import count_vowels
from keepsong.engine.pronunciation.respelling import split_segments, transcribe_respelling
from keepsong.engine.pronunciation.spelling import (
    build_name_key,
    fold_spelling,
    has_non_latin_letter,
    is_common_word,
    split_clitic,
)
from keepsong.engine.pronunciation.terms import expand_abbreviation
from keepsong.engine.request import PronunciationHint

MAX_NAME_SYLLABLE_COUNT = 16
MAX_NAME_PART_COUNT = 8
# "Siobhan → ", "it's pronounced ", "not TAM-ruh, it's ", "just like the letter "
PREFIX_PATTERN = re.compile(
    r"^(?:.*(?:→|->|=|:)\s*|not [\w-]+(?:,| but| -|(?= it))(?: but| its)? )?\W*"
    r"(?:(?:it['’]?s? |we |just )?(?:pronounced?(?: it)?|say it|said|sounds)(?: as| like)? "
    r"|(?:it['’]?s )?(?:just )?(?:like|same as) (?=\S{3})|(?:it['’]s|(?:we|just) say|just) "
    r"|(?:its|say) (?=\w+-))?(?:(?:the )?letters? |the (?:word|name) )?",
    re.IGNORECASE,
)
# A description, from its first word to the end: "(rhymes with Steve)", ", not NEE-am"
COMMENT_PATTERN = re.compile(
    r"(?:\s\(|(?:^|[\s,;])(?:rhymes?|as in|not|stress|emphasis|accent|same as)\s"
    r"|, (?:with |the |silent |hard |soft )"
    r"|\s(?:sounds )?like\s|\sor\s(?=\S*(?-i:[-A-Z]))|\s(?:please|pls|thanks)\b).*",
    re.IGNORECASE,
)
# Descriptions that modify the rest of the hint, and phonetic symbols.
UNREADABLE_PATTERN = re.compile(
    r"\b(?:silent|without|with an?|but|spell\w*|spelt|sounds?|looks|written|normal\w*|usual|idk)\s"
    r"|^(?:the|hard|soft|long|short)\s\w\s|^the\s|\bn/a\b|[\u0250-\u02af\u02c8\u02d0æðθŋ]",
    re.IGNORECASE,
)


class InvalidHintError(ValueError):
    """The hint is neither a respelling nor a supported description of its name."""


def transcribe_hint(hint: PronunciationHint) -> dict[str, str]:
    """Return transcriptions by name key for the parts of hint.name that hint.hint respells.

    A hint that is blank or repeats the name gives none.
    """
    if not hint.hint or hint.hint in (hint.name, hint.name.lower(), hint.name.capitalize()):
        return {}
    parts = [split_clitic(term)[0] for term in expand_text(hint.name) if build_name_key(term)]
    if not 1 <= len(parts) <= MAX_NAME_PART_COUNT:
        raise InvalidHintError(f"name={hint.name!r} must have 1 to {MAX_NAME_PART_COUNT} words")
    hint_text = remove_restated_name(hint)
    if described_transcriptions := transcribe_described_part(parts, hint_text):
        return described_transcriptions
    transcriptions = align_segments(parts, extract_segments(hint_text))
    return {
        build_name_key(part): transcription
        for part, transcription in zip(parts, transcriptions, strict=True)
        if transcription
    }


def transcribe_described_part(parts: Sequence[str], hint_text: str) -> dict[str, str]:
    """Return the transcription, by name key, of the first part that hint_text can describe."""
    for part in sorted(parts, key=is_title):
        if transcription := transcribe_description(hint_text, part):
            return {build_name_key(part): transcription}
    return {}


def is_title(part: str) -> bool:
    """Return whether a name part is a common word or an abbreviation, like "Aunt" and "Mrs"."""
    return is_common_word(fold_spelling(part)) or bool(expand_abbreviation(part, is_name=True))


def remove_restated_name(hint: PronunciationHint) -> str:
    """Return the "my-uh" of "Mya is my-uh", "Mya - my-uh" or "Mya (my-uh)"."""
    pattern = rf"^{re.escape(hint.name)}(?: is | [-–—] | ?\(| (?=rhymes ))"
    return re.sub(pattern, "", hint.hint, flags=re.IGNORECASE)


def extract_segments(hint_text: str) -> list[str]:
    respelling = COMMENT_PATTERN.sub("", PREFIX_PATTERN.sub("", hint_text))
    segments = split_segments(respelling)
    is_unreadable = UNREADABLE_PATTERN.search(f"{respelling} ") or has_non_latin_letter(respelling)
    if is_unreadable or any(map(str.isnumeric, respelling)) or not segments:
        raise InvalidHintError(f"hint_text={hint_text!r} is not a respelling")
    if count_vowels(transcribe_respelling(segments)) > MAX_NAME_SYLLABLE_COUNT:
        raise InvalidHintError(f"hint_text={hint_text!r} exceeds MAX_NAME_SYLLABLE_COUNT")
    return expand_listed_name(segments[0]) if len(segments) == 1 else segments


def expand_listed_name(segment: str) -> list[str]:
    """Return the segments of a hint that is another name, such as "Callie" for Kaleigh."""
    return split_segments(load_table("names.txt").get(segment.lower(), segment))
