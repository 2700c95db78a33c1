"""Conversion of lyrics to words, syllables and phones."""

import re
from collections.abc import Sequence
from dataclasses import replace
from functools import lru_cache

from anyascii import anyascii
from num2words import num2words

from keepsong.engine.lyrics.model import Lyrics
from keepsong.engine.pronunciation.dictionary import look_up_dictionary
from keepsong.engine.pronunciation.letter_to_sound import predict_transcription
from keepsong.engine.pronunciation.model import PronouncedLine, PronouncedSection, SpokenWord, Word
from keepsong.engine.pronunciation.phones import build_syllables, count_vowels
from keepsong.engine.request import PronunciationHint, SongRequest

FUNCTION_WORDS = frozenset(
    """a an the and or but nor if as than that of to in on at by for from with i you he she it we
    they me him her us them my your his its our their am is are was were be been has have had do
    does did can could will would shall should i'm i'll i've i'd you're you'll you've you'd he's
    she's it's we're we'll we've we'd they're they'll they've they'd so when""".split()
)
CORRECTIONS = {
    "and": "ae n d",
    "live": "l ih1 v",
    "wind": "w ih1 n d",
    "tears": "t ih1 r z",
    "read": "r iy1 d",
    "lead": "l iy1 d",
    "our": "aa r",
    "every": "eh1 v r iy",
}


def pronounce_lyrics(lyrics: Lyrics, request: SongRequest) -> tuple[PronouncedSection, ...]:
    names = (request.recipient_name,) if request.recipient_name else ()
    return tuple(
        PronouncedSection(
            section.kind,
            tuple(
                PronouncedLine(
                    pronounce_line(line.text, request.pronunciations, names), line.singer
                )
                for line in section.lines
            ),
        )
        for section in lyrics.sections
    )


def pronounce_line(
    text: str, hints: Sequence[PronunciationHint] = (), names: Sequence[str] = ()
) -> tuple[Word, ...]:
    name_parts = " ".join(names).lower().split()
    words = (pronounce_token(token) for token in text.split())
    return tuple(
        replace(word, is_name=True) if word.spoken_words[0].spelling in name_parts else word
        for word in words
        if word.spoken_words
    )


def count_syllables(text: str) -> int:
    return sum(len(word.syllables) for word in pronounce_line(text))


@lru_cache(maxsize=50_000)
def pronounce_token(token: str) -> Word:
    text = anyascii(re.sub(r"[^\w'’]", " ", token)).lower()
    text = re.sub(r"\d{1,9}", lambda match: f" {num2words(int(match[0]))} ", text)
    return Word(token, tuple(map(pronounce_spelling, re.findall(r"[a-z]+(?:'[a-z]+)*", text))))


def pronounce_spelling(spelling: str) -> SpokenWord:
    phones = (
        CORRECTIONS.get(spelling) or look_up_dictionary(spelling) or predict_transcription(spelling)
    )
    if spelling in FUNCTION_WORDS:
        phones = phones.replace("1", "")
    return SpokenWord(spelling, build_syllables(phones if count_vowels(phones) else f"{phones} ax"))
