"""Motifs that name the recipient's profession, or the one that they hope for."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.patterns.lazy_pattern import LazyPattern
from keepsong.engine.lyrics.writing.prosody import choose_indefinite_article
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.salience import create_motif
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_NOUNS

PROFESSION = (
    r"(?:an?|the first) (?:(?:amazing|certified|fine|good|great|licensed|qualified|real) )?"
    rf"({'|'.join(sorted(MOTIF_NOUNS['professions']))})(?=$|,| (?:and|in|now|one|someday|who)\b)"
)
ACHIEVED_PATTERN = LazyPattern(
    rf"\b(?:you're|you are|you became|now)(?: finally| now| officially)? {PROFESSION}"
)
WISHED_PATTERN = LazyPattern(rf"\byou(?:'ll| will| get to)? (?:be|become) {PROFESSION}")


def list_professions(sung_words: Sequence[str]) -> Iterator[Motif]:
    """Yield "a midwife" for "you're a qualified midwife now"."""
    for match in ACHIEVED_PATTERN.list_matches(" ".join(sung_words)):
        yield create_motif(add_article(match[1]), MotifKind.PROFESSION)


def list_wished_professions(sung_words: Sequence[str]) -> Iterator[Motif]:
    """Yield "life as a vet" for "I hope you'll be a fine vet"."""
    for match in WISHED_PATTERN.list_matches(" ".join(sung_words)):
        yield create_motif(f"life as {add_article(match[1])}", MotifKind.GOAL)


def add_article(noun: str) -> str:
    return f"{choose_indefinite_article(noun)} {noun}"
