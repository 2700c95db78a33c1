"""Motifs that name the recipient's profession, or the one that they hope for."""

import re
from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.prosody import starts_with_vowel
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.salience import create_motif
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_NOUNS

PROFESSION = (
    r"(?:an?|the first) (?:(?:amazing|certified|fine|good|great|licensed|qualified|real) )?"
    rf"({'|'.join(sorted(MOTIF_NOUNS['professions']))})(?=$|,| (?:and|in|now|one|someday|who)\b)"
)
ACHIEVED_PATTERN = re.compile(
    rf"\b(?:you're|you are|you became|now)(?: finally| now| officially)? {PROFESSION}"
)
WISHED_PATTERN = re.compile(rf"\byou(?:'ll| will| get to)? (?:be|become) {PROFESSION}")


def list_professions(sung_words: Sequence[str]) -> Iterator[Motif]:
    """Yield "a midwife" for "you're a qualified midwife now"."""
    for noun in ACHIEVED_PATTERN.findall(" ".join(sung_words)):
        yield create_motif(add_article(noun), MotifKind.PROFESSION)


def list_wished_professions(sung_words: Sequence[str]) -> Iterator[Motif]:
    """Yield "life as a vet" for "I hope you'll be a fine vet"."""
    for noun in WISHED_PATTERN.findall(" ".join(sung_words)):
        yield create_motif(f"life as {add_article(noun)}", MotifKind.GOAL)


def add_article(noun: str) -> str:
    return f"an {noun}" if starts_with_vowel(noun) else f"a {noun}"
