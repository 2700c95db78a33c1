"""The training passages: sentences and fragments, joined as people type them on phones."""

import random
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.tagging.labels import Boundary, Tag
from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from training.tagger.treebank import Row, Word, convert_rows, list_subtree, read_treebank

Sentence = list[Word]

SENTENCE_LENGTHS = range(2, 36)
FRAGMENT_RELATIONS = frozenset({"obj", "nsubj"})
PERSONAL_SUBJECTS = frozenset({"I", "we", "he", "she", "they"})
SOURCE_WEIGHTS = (0.5, 0.05, 0.08, 0.37)  # In the order of the fields of Corpora.
MAX_PASSAGE_SENTENCE_COUNT = 4
SUBJECT_OMISSION_RATE = 0.15
COMMA_OMISSION_RATE = 0.6
COMMA_SPLICE_RATE = 0.5
LOWERCASE_RATE = 0.4


@dataclass(frozen=True)
class Corpora:
    sentences: list[Sentence]
    habits: list[Sentence]
    noun_phrases: list[Sentence]
    comments: list[Sentence]  # They have boundaries but no tags.


def load_corpora(treebank_paths: Sequence[Path], comments_path: Path) -> Corpora:
    trees = [rows for path in treebank_paths for rows in read_treebank(path)]
    sources = (
        (convert_rows(rows) for rows in trees if rows[-1].text != "?"),
        (convert_rows(habit) for rows in trees for habit in list_habits(rows)),
        (convert_rows(phrase) for rows in trees for phrase in list_noun_phrases(rows)),
        read_comments(comments_path),
    )
    return Corpora(
        *([words for words in source if len(words) in SENTENCE_LENGTHS] for source in sources)
    )


def list_noun_phrases(rows: Sequence[Row]) -> list[list[Row]]:
    heads = [row for row in rows if row.universal_tag == "NOUN"]
    return [list_subtree(head, rows) for head in heads if head.relation in FRAGMENT_RELATIONS]


def list_habits(rows: Sequence[Row]) -> Iterator[list[Row]]:
    """Yield "she feeds the ducks" for "to feed the ducks". The treebanks have few such clauses."""
    for verb in rows:
        if verb.universal_tag == "VERB" and verb.penn_tag in ("VB", "VBP") and verb.text.isalpha():
            phrase = [row for row in list_subtree(verb, rows) if row.number >= verb.number]
            conjuncts = [row for row in phrase if (row.head, row.relation) == (verb.number, "conj")]
            yield [
                Row(0, "she" if verb.number % 2 else "he", "PRON", "PRP", verb.number, "nsubj"),
                *(conjugate_row(row) if row in (verb, *conjuncts) else row for row in phrase),
            ]


def conjugate_row(row: Row) -> Row:
    if row.penn_tag not in ("VB", "VBP"):
        return row
    text = inflect_verb(row.text.lower(), "p", "s")
    return row._replace(text=text, penn_tag="VBZ", relation="root")


def read_comments(path: Path) -> Iterator[Sentence]:
    """Yield the sentences of the statements that start with a capital and end with a stop."""
    for line in path.read_text(encoding="utf-8").splitlines():
        text = line.partition("\t")[0].replace("[NAME]", "Maria").strip()
        if text[0].isupper() and text[-1] in ".!" and "?" not in text:
            yield from ([Word(word) for word in words] for words in split_sentences(text))


def draw_passage(corpora: Corpora, stream: random.Random) -> Sentence:
    sources = (corpora.sentences, corpora.habits, corpora.noun_phrases, corpora.comments)
    sentence_count = stream.randint(1, MAX_PASSAGE_SENTENCE_COUNT)
    passage: Sentence = []
    for source in stream.choices(sources, SOURCE_WEIGHTS, k=sentence_count):
        first, *rest = omit_subject(stream.choice(source), stream)
        if passage and stream.random() < COMMA_SPLICE_RATE:
            passage.append(Word(",", Tag.OTHER))
        passage.extend([first._replace(boundary=Boundary.STOP), *rest])
    if stream.random() < LOWERCASE_RATE:
        passage = list(map(lowercase_word, passage))
    return omit_commas(passage) if stream.random() < COMMA_OMISSION_RATE else passage


def lowercase_word(word: Word) -> Word:
    return word if word.text == "I" else Word(word.text.lower(), word.tag, word.boundary)


def omit_subject(words: Sentence, stream: random.Random) -> Sentence:
    is_omissible = words[0].text in PERSONAL_SUBJECTS and words[1].text[0].isalpha()
    return words[1:] if is_omissible and stream.random() < SUBJECT_OMISSION_RATE else words


def omit_commas(words: Sentence) -> Sentence:
    return [
        word._replace(boundary=max(word.boundary, Boundary.COMMA)) if previous.text == "," else word
        for previous, word in zip([Word(""), *words], words, strict=False)
        if word.text != ","
    ]
