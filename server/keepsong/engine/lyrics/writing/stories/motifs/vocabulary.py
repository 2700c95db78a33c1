"""The word lists of motifs.toml and motif_nouns.toml."""

from collections.abc import Mapping, Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas, list_lemmas
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.motifs.model import MotifKind
from keepsong.engine.lyrics.writing.stories.vocabulary import DATA_DIRECTORY
from keepsong.engine.lyrics.writing.word_lists import load_word_sets

MOTIF_WORDS = load_word_sets(DATA_DIRECTORY / "motifs.toml")
MOTIF_NOUNS = load_word_sets(DATA_DIRECTORY / "motif_nouns.toml")
NOUN_KINDS = {noun: kind for kind in MotifKind for noun in MOTIF_NOUNS.get(kind, ())}
GENERIC_NOUN_KINDS = {
    noun: kind for kind in MotifKind for noun in MOTIF_NOUNS.get(f"generic_{kind}", ())
}


def has_lemma(leaf: Node, list_name: str) -> bool:
    return not list_lemmas(leaf.word).isdisjoint(MOTIF_WORDS[list_name])


def find_entry(words: Sequence[str], kinds: Mapping[str, MotifKind] = NOUN_KINDS) -> str:
    """Return the longest key of kinds that words end with, such as "hot dog", or else ""."""
    *modifiers, head = (word.lower() for word in words)
    lemmas = [head, *find_lemmas(head).get("NOUN", ()), head.removesuffix("s")]
    entries = (
        " ".join([*modifiers[index:], lemma]) for index in range(len(words)) for lemma in lemmas
    )
    return next((entry for entry in entries if entry in kinds), "")
