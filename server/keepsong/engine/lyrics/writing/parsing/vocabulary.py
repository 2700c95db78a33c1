"""The word lists of the parser."""

from pathlib import Path

from keepsong.engine.lyrics.writing.word_lists import load_table, load_word_sets

DATA_DIRECTORY = Path(__file__).parent / "data"

WORD_CLASSES = load_word_sets(DATA_DIRECTORY / "function_words.toml")
FUNCTION_WORDS = frozenset[str]().union(*WORD_CLASSES.values())
CONTENT_WORDS = load_word_sets(DATA_DIRECTORY / "content_words.toml")
PROPER_NOUNS = load_word_sets(DATA_DIRECTORY / "proper_nouns.toml")
PROPER_SPELLINGS = {
    typed_name.lower(): name
    for names in PROPER_NOUNS.values()
    for name in names
    for typed_name in (name, name.replace("-", " "), name.replace("-", "").replace("'", ""))
}
NAMES_BY_GENDER = load_word_sets(DATA_DIRECTORY / "given_names.toml")
GIVEN_NAMES = frozenset[str]().union(*NAMES_BY_GENDER.values())
RESPELLINGS = load_table(DATA_DIRECTORY / "respellings.toml")
HOMOGRAPHS = load_table(DATA_DIRECTORY / "homographs.toml")
