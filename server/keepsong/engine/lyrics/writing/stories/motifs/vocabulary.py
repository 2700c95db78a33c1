"""The word lists of motifs.toml."""

from keepsong.engine.lyrics.writing.stories.motifs.model import MotifKind
from keepsong.engine.lyrics.writing.stories.vocabulary import DATA_DIRECTORY
from keepsong.engine.lyrics.writing.word_lists import load_word_sets

MOTIF_WORDS = load_word_sets(DATA_DIRECTORY / "motifs.toml")
NOUN_KINDS = {noun: kind for kind in MotifKind for noun in MOTIF_WORDS.get(kind, ())}
