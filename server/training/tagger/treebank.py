"""Conversion of Universal Dependencies treebanks to the parser's tokens and the tagger's labels."""

from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.tagging.labels import Boundary, Tag
from keepsong.engine.lyrics.writing.parsing.vocabulary import RESPELLINGS

PENN_TAGS = {
    Tag.NOUN: "NN NNS NNP NNPS",
    Tag.SUBJECT: "EX",
    Tag.OBJECT: "PRP",
    Tag.POSSESSIVE: "PRP$",
    Tag.GENITIVE: "POS",
    Tag.DETERMINER: "DT PDT WP$",
    Tag.NUMBER: "CD",
    Tag.WH: "WP WDT",
    Tag.ADJECTIVE: "JJ JJR JJS",
    Tag.ADVERB: "RB RBR RBS",
    Tag.PARTICLE: "RP",
    Tag.PREPOSITION: "IN",
    Tag.SUBORDINATOR: "WRB",
    Tag.CONJUNCTION: "CC",
    Tag.TO: "TO",
    Tag.DO: "MD",
    Tag.VERB_S: "VBZ",
    Tag.VERB_P: "VB VBP",
    Tag.VERB_PAST: "VBD",
    Tag.VERB_ING: "VBG",
    Tag.VERB_EN: "VBN",
}
TAGS_BY_PENN_TAG = {name: tag for tag, names in PENN_TAGS.items() for name in names.split()}
PAUSES = frozenset(", : ; - -- ( ) ... ..".split())
JOINED_ENDINGS = frozenset({"n't", "nt", "na", "ta"})
BE_FORMS = frozenset("am are be been being is was were 's 'm 're".split())
BARE_CLITICS = frozenset({"s", "m", "re", "ve", "ll", "d"})


class Row(NamedTuple):
    """One word of a CoNLL-U file."""

    number: int
    text: str
    universal_tag: str
    penn_tag: str
    head: int
    relation: str


class Word(NamedTuple):
    text: str
    tag: Tag | None = None  # None in text without annotation.
    boundary: Boundary = Boundary.NONE


COMMA = Word(",", Tag.OTHER)


def read_treebank(path: Path) -> Iterator[list[Row]]:
    """Yield the sentences that have Penn tags, except those that children spoke."""
    for block in path.read_text(encoding="utf-8").replace("’", "'").split("\n\n"):
        lines = [line.split("\t") for line in block.splitlines()]
        rows = [
            Row(int(line[0]), line[1], line[3], line[4], int(line[6]), line[7].partition(":")[0])
            for line in lines
            if line[0].isdigit()
        ]
        if rows and "Target_Child" not in block and all(row.penn_tag != "_" for row in rows):
            yield rows


def list_subtree(head: Row, rows: Sequence[Row]) -> list[Row]:
    children = [row for row in rows if row.head == head.number]
    return sorted([head, *(row for child in children for row in list_subtree(child, rows))])


def convert_rows(rows: Sequence[Row]) -> list[Word]:
    """Return rows as the tokenizer would split them: "doesn't" and "well-read" are one word."""
    clause_starts = find_clause_starts(rows)
    words: list[Word] = []
    for row in rows:
        is_joined = row.penn_tag == "HYPH" or row.text.lower() in JOINED_ENDINGS
        if words and (is_joined or words[-1].text.endswith("-")):
            words.append(join_row(words.pop(), row))
        elif row.text in PAUSES:
            if words and words[-1].text != ",":
                words.append(COMMA)
        elif row.universal_tag not in ("PUNCT", "SYM"):
            boundary = Boundary.STOP if row in clause_starts else Boundary.NONE
            words.append(Word(spell_row(row), find_tag(row, rows), boundary))
    return words[:-1] if words and words[-1].text == "," else words


def find_clause_starts(rows: Sequence[Row]) -> set[Row]:
    """Return the first word of each main clause that follows another without a conjunction."""
    clause_numbers = {row.head for row in rows if row.relation in ("nsubj", "expl")}
    heads = [row for row in rows if row.relation in ("parataxis", "conj")]
    subtrees = [list_subtree(head, rows) for head in heads if head.number in clause_numbers]
    starts = [next(row for row in subtree if row.relation != "punct") for subtree in subtrees]
    return {row for row in starts if row.relation != "cc"}


def join_row(word: Word, row: Row) -> Word:
    text = word.text + row.text.lower()
    return Word(RESPELLINGS.get(text) or text, None if "-" in text else word.tag, word.boundary)


def spell_row(row: Row) -> str:
    key = row.text.lower()
    if key in BARE_CLITICS and row.universal_tag in ("AUX", "PART", "VERB"):
        return f"'{key}"
    if row.penn_tag.startswith("NNP") or key == "i":
        return row.text.capitalize()
    return RESPELLINGS.get(key) or key


def find_tag(row: Row, rows: Sequence[Row]) -> Tag:
    tag = TAGS_BY_PENN_TAG.get(row.penn_tag, Tag.OTHER)
    if row.penn_tag.startswith("VB"):
        return find_auxiliary_tag(row, rows) or tag
    if tag is Tag.OBJECT and row.relation in ("nsubj", "expl"):
        return Tag.SUBJECT
    is_lone_determiner = tag is Tag.DETERMINER and row.relation not in ("det", "nmod")
    if is_lone_determiner or (tag is Tag.NOUN and row.universal_tag == "PRON"):
        return Tag.PRONOUN
    has_subject = any(other.head == row.head and other.relation == "nsubj" for other in rows)
    if tag is Tag.PREPOSITION and row.relation == "mark" and has_subject:
        return Tag.SUBORDINATOR
    return Tag.PREPOSITION if tag is Tag.TO and row.relation == "case" else tag


def find_auxiliary_tag(verb: Row, rows: Sequence[Row]) -> Tag | None:
    text = spell_row(verb)
    has_participle = any(row.number == verb.head and row.penn_tag == "VBN" for row in rows)
    if verb.relation == "aux" and text in ("have", "has", "had", "having", "'ve", "'d"):
        return Tag.HAVE
    if text == "'s" and has_participle:
        return Tag.HAVE
    if text in BE_FORMS:
        return Tag.BE
    return Tag.DO if verb.relation == "aux" and text in ("do", "does", "did") else None
