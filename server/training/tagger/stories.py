"""Model-written answers to the app's prompts, tagged by the parser."""

from collections.abc import Iterator, Sequence
from pathlib import Path

from keepsong.engine.lyrics.writing.parsing.lexicon import create_token
from keepsong.engine.lyrics.writing.parsing.sentence_parser import parse_sentence
from keepsong.engine.lyrics.writing.parsing.syntax import CLAUSE_LABELS
from keepsong.engine.lyrics.writing.parsing.tagging.costs import list_tags
from keepsong.engine.lyrics.writing.parsing.tagging.labels import Tag
from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from keepsong.engine.lyrics.writing.parsing.tokens import Reading
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence, list_leaves
from training.tagger.treebank import Word

STORIES_PATH = Path(__file__).parent / "data" / "stories.txt"
MAX_PHRASE_LENGTH = 8


def parse_stories() -> list[Sentence]:
    lines = STORIES_PATH.read_text(encoding="utf-8").splitlines()
    sentences = (words for line in lines for words in split_sentences(line))
    return [parse_sentence(list(map(create_token, words))) for words in sentences]


def list_phrases(sentences: Sequence[Sentence], *symbols: str) -> Iterator[list[Word]]:
    """Yield each short phrase with one of symbols that is a whole object, predicate or fragment."""
    nodes = (node for sentence in sentences for segment in sentence for node in segment.walk())
    for node in nodes:
        is_whole = node.parent is None or node.parent.label in ("Clause", "Item", "Object")
        is_short = len(node.leaves) <= MAX_PHRASE_LENGTH and {",", "and"}.isdisjoint(node.keys)
        is_open = node.leaves[0].label not in ("BE", "HAVE", "NUMBER", "PRONOUN")
        if node.symbol in symbols and is_whole and is_short and is_open:
            yield convert_nodes([node])


def list_relative_phrases(sentences: Sequence[Sentence]) -> Iterator[list[Word]]:
    """Yield "the cake she made for me" for "she made the cake for me", which has no boundary."""
    clauses = [
        segment for sentence in sentences for segment in sentence if is_plain_clause(segment)
    ]
    for clause in clauses:
        for node in clause.walk():
            if node.label == "Object" and node.keys[0] in ("a", "an", "that", "the"):
                rest = [leaf for leaf in clause.leaves if leaf not in node.leaves]
                yield convert_nodes([node, *rest])


def is_plain_clause(segment: Node) -> bool:
    clause_count = sum(node.label in CLAUSE_LABELS for node in segment.walk())
    has_pronoun_subject = segment.label == "Clause" and segment.leaves[0].label == "SUBJECT"
    return has_pronoun_subject and clause_count == 1 and {",", "and"}.isdisjoint(segment.keys)


def convert_nodes(nodes: Sequence[Node]) -> list[Word]:
    return [Word(leaf.word, find_tag(leaf)) for leaf in list_leaves(nodes)]


def find_tag(leaf: Node) -> Tag | None:
    if leaf.label in Tag.__members__:
        return Tag[leaf.label]
    return next(iter(list_tags(Reading(leaf.symbol))), None)
