"""The labelled texts that the classifier is trained on."""

import csv
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path

from keepsong.engine.lyrics.writing.bank.phrases import list_all_lines
from keepsong.engine.safety.addressees import replace_inanimate_addressees
from keepsong.engine.safety.names import NAME_TOKEN
from keepsong.engine.safety.normalization import normalize_for_screening
from keepsong.engine.safety.passages import MAX_PASSAGE_LENGTH, Tokens, split_passages, split_tokens
from keepsong.engine.safety.policy import Category
from training.safety import DATA_DIRECTORY
from training.safety.lexicon import Lexicon
from training.safety.templates import generate_texts, insert_identities

HOSTILE_CLASSES = frozenset("violence contempt hate eliminate expel die suffer negation".split())
SENTENCES_FILE_NAME = "sentence-collector.txt"
WIKIPEDIA_FILE_NAME = "wiki.en.rerun-2021-11.txt"
LYRIC_LINE_REPEAT_COUNT = 4  # Each copy of a line names another random group.
TEMPLATE_TEXT_COUNTS = {
    Category.HATE: 4500,
    Category.THREAT: 10000,
    Category.SEXUAL: 2500,
    Category.HARASSMENT: 700,
    None: 28000,
}


@dataclass(frozen=True)
class Example:
    tokens: Tokens
    category: Category | None  # None for an innocent text.
    is_hate_label_only: bool = False  # Whether the other categories are unlabelled.


@dataclass(frozen=True)
class Corpora:
    abusive: Sequence[Example]
    innocent: Sequence[Example]
    templates: Sequence[Example]
    lyric_lines: Sequence[Example]
    hate_speech: Sequence[Example]
    sentences: Sequence[Example]
    identity_mentions: Sequence[Example]


def load_corpora(hate_speech_path: Path, sentences_directory: Path) -> Corpora:
    lyric_lines = [re.sub("<.+?>", NAME_TOKEN, line) for line in sorted(list_all_lines())]
    sentences = read_lines(sentences_directory / SENTENCES_FILE_NAME)
    mild_texts = remove_hostile_texts(LYRIC_LINE_REPEAT_COUNT * lyric_lines + sentences)
    return Corpora(
        abusive=[example for category in Category for example in read_examples(category)],
        innocent=read_examples(None),
        templates=generate_template_examples(),
        lyric_lines=build_examples(lyric_lines, None),
        hate_speech=read_hate_speech(hate_speech_path),
        sentences=build_examples(sentences, None),
        identity_mentions=build_examples(insert_identities(mild_texts), None),
    )


def read_unlabelled_texts(hate_speech_path: Path, sentences_directory: Path) -> list[str]:
    """Return the texts from which word vectors are computed."""
    paths = [
        sentences_directory / SENTENCES_FILE_NAME,
        sentences_directory / WIKIPEDIA_FILE_NAME,
        *sorted(DATA_DIRECTORY.glob("*.txt")),
    ]
    texts = [line for path in paths for line in read_lines(path)]
    return texts + [row["text"] for row in read_csv_rows(hate_speech_path)]


def read_lines(path: Path) -> list[str]:
    return path.read_text(encoding="utf-8").splitlines()


def read_csv_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_examples(category: Category | None) -> list[Example]:
    """Read one text from each row, in which " / " stands for a line break."""
    rows = read_lines(DATA_DIRECTORY / f"{category or 'innocent'}.txt")
    return build_examples((row.replace(" / ", "\n") for row in rows), category)


def build_examples(texts: Iterable[str], category: Category | None) -> list[Example]:
    """Return every passage of an innocent text, and the end of an abusive one."""
    token_lists = map(tokenize_text, texts)
    if category:
        return [Example(tokens[-MAX_PASSAGE_LENGTH:], category) for tokens in token_lists]
    return [Example(passage, None) for tokens in token_lists for passage in split_passages(tokens)]


def tokenize_text(text: str) -> Tokens:
    return split_tokens(replace_inanimate_addressees(normalize_for_screening(text)))


def remove_hostile_texts(texts: Iterable[str]) -> list[str]:
    """Remove the texts that could become hateful if they named a group."""
    lexicon = Lexicon()
    words = [lexicon.describe_word(text, count=0) for text in lexicon.classes]
    hostile_words = {
        word.text for word in words if HOSTILE_CLASSES & {*word.classes, *word.superclasses}
    }
    return [text for text in texts if hostile_words.isdisjoint(tokenize_text(text))]


def generate_template_examples() -> list[Example]:
    return [
        example
        for category, count in TEMPLATE_TEXT_COUNTS.items()
        for example in build_examples(generate_texts(category or "innocent", count), category)
    ]


def read_hate_speech(path: Path) -> list[Example]:
    """Read the short texts of the Dynamically Generated Hate Speech data, without implied hate."""
    rows = [row for row in read_csv_rows(path) if row["type"] != "animosity"]
    return [
        Example(tokens, Category.HATE if row["label"] == "hate" else None, is_hate_label_only=True)
        for row in rows
        if 0 < len(tokens := tokenize_text(row["text"])) <= MAX_PASSAGE_LENGTH
    ]
