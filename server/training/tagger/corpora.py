"""The sentences and phrases that the tagger's training passages are made of."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from training.tagger.stories import (
    convert_nodes,
    list_phrases,
    list_relative_phrases,
    parse_stories,
)
from training.tagger.treebank import Row, Word, convert_rows, list_subtree, read_treebank

Sentence = list[Word]

SENTENCE_LENGTHS = range(2, 30)
BASE_FORM_TAGS = frozenset({"VB", "VBP"})
FRAGMENT_RELATIONS = frozenset({"obj", "nsubj"})


@dataclass(frozen=True)
class Corpora:
    sentences: list[Sentence]
    habits: list[Sentence]
    noun_phrases: list[Sentence]
    comments: list[Sentence]  # They have boundaries but no tags.
    stories: list[Sentence]
    relative_phrases: list[Sentence]
    story_nouns: list[Sentence]
    story_habits: list[Sentence]
    story_events: list[Sentence]

    def list_weighted_sources(self) -> list[tuple[list[Sentence], float]]:
        """Return the sources of whole sentences, each with its share of the passages."""
        return [
            (self.sentences, 0.37),
            (self.habits, 0.07),
            (self.noun_phrases, 0.03),
            (self.comments, 0.38),
            (self.stories, 0.13),
            (self.story_nouns, 0.02),
        ]


def load_corpora(treebank_paths: Sequence[Path], comments_path: Path) -> Corpora:
    trees = [rows for path in treebank_paths for rows in read_treebank(path)]
    stories = parse_stories()
    return Corpora(
        sentences=convert_trees(rows for rows in trees if rows[-1].text != "?"),
        habits=convert_trees(habit for rows in trees for habit in list_habits(rows)),
        noun_phrases=convert_trees(phrase for rows in trees for phrase in list_noun_phrases(rows)),
        comments=filter_by_length(read_comments(comments_path)),
        stories=filter_by_length(map(convert_nodes, stories)),
        relative_phrases=filter_by_length(list_relative_phrases(stories)),
        story_nouns=list(list_phrases(stories, "Noun.s", "Noun.p")),
        story_habits=list(list_phrases(stories, "Verb.s")),
        story_events=list(list_phrases(stories, "Verb.past")),
    )


def convert_trees(trees: Iterable[Sequence[Row]]) -> list[Sentence]:
    return filter_by_length(map(convert_rows, trees))


def filter_by_length(sentences: Iterable[Sentence]) -> list[Sentence]:
    return [words for words in sentences if len(words) in SENTENCE_LENGTHS]


def list_noun_phrases(rows: Sequence[Row]) -> list[list[Row]]:
    heads = [row for row in rows if row.universal_tag == "NOUN"]
    return [list_subtree(head, rows) for head in heads if head.relation in FRAGMENT_RELATIONS]


def list_habits(rows: Sequence[Row]) -> Iterator[list[Row]]:
    """Yield "she feeds the ducks" for "to feed the ducks". The treebanks have few such clauses."""
    for verb in rows:
        if verb.universal_tag == "VERB" and verb.penn_tag in BASE_FORM_TAGS and verb.text.isalpha():
            phrase = [row for row in list_subtree(verb, rows) if row.number >= verb.number]
            conjuncts = [row for row in phrase if (row.head, row.relation) == (verb.number, "conj")]
            yield [
                Row(0, "she" if verb.number % 2 else "he", "PRON", "PRP", verb.number, "nsubj"),
                *(conjugate_row(row) if row in (verb, *conjuncts) else row for row in phrase),
            ]


def conjugate_row(row: Row) -> Row:
    if row.penn_tag not in BASE_FORM_TAGS:
        return row
    text = inflect_verb(row.text.lower(), "p", "s")
    return row._replace(text=text, penn_tag="VBZ", relation="root")


def read_comments(path: Path) -> Iterator[Sentence]:
    """Yield the sentences of the statements that start with a capital and end with a stop."""
    for line in path.read_text(encoding="utf-8").splitlines():
        text = line.partition("\t")[0].replace("[NAME]", "Maria").strip()
        if text[0].isupper() and text[-1] in ".!" and "?" not in text:
            yield from ([Word(word) for word in words] for words in split_sentences(text))
