"""The parser's entry point."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.context_costs import apply_context_costs
from keepsong.engine.lyrics.writing.parsing.lexicon import create_token
from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.segmentation import segment_tokens
from keepsong.engine.lyrics.writing.parsing.spelling import is_dictionary_word
from keepsong.engine.lyrics.writing.parsing.standardization import split_clitic
from keepsong.engine.lyrics.writing.parsing.tagging.boundary_costs import list_boundary_costs
from keepsong.engine.lyrics.writing.parsing.tagging.costs import add_tag_costs
from keepsong.engine.lyrics.writing.parsing.tagging.tagger import predict_labels
from keepsong.engine.lyrics.writing.parsing.tokens import Token
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, GIVEN_NAMES

COMPANION_MARKERS = frozenset("called met named to told with".split())
NAME_MARKERS = frozenset("called named in at from".split()) | CONTENT_WORDS["owner_nouns"]
TRAVEL_WORDS = frozenset(
    "back bus come drive ferry flight fly go move ride take train travel trip".split()
)


def parse_sentence(tokens: Sequence[Token]) -> list[Node]:
    """Return the segments of a sentence, with homographs respelled and names capitalized."""
    predictions = predict_labels(tokens)
    weighted_tokens = list(map(add_tag_costs, apply_context_costs(tokens), predictions))
    segments = segment_tokens(weighted_tokens, list_boundary_costs(tokens, predictions))
    leaves = [leaf for segment in segments for leaf in segment.leaves]
    respelled_tokens = [
        token for leaf in leaves for token in respell_token(tokens[leaf.start], leaf)
    ]
    if respelled_tokens != list(tokens):
        return parse_sentence(list(map(remove_homographs, respelled_tokens)))
    for previous_leaf, leaf in zip([None, *leaves], leaves, strict=False):
        leaf.pause_probability = predictions[leaf.start].pause_probability
        if leaf.word.islower() and is_in_name_position(leaf, previous_leaf):
            leaf.word = leaf.word.capitalize()
    return segments


def respell_token(token: Token, leaf: Node) -> list[Token]:
    """Return the tokens that token stands for under the reading that the parser chose for leaf."""
    readings = [reading for reading in token.readings if reading.category == leaf.symbol]
    chosen_reading = min(readings, key=lambda reading: reading.cost, default=None)
    if not (chosen_reading and chosen_reading.respelling):
        return [token]
    return list(map(create_token, split_clitic(chosen_reading.respelling)))


def remove_homographs(token: Token) -> Token:
    return Token(token.text, tuple(reading for reading in token.readings if not reading.respelling))


def is_in_name_position(leaf: Node, previous_leaf: Node | None) -> bool:
    if leaf.label == "RECIPIENT" and leaf.word not in CONTENT_WORDS["endearments"]:
        is_label = leaf.find_role("Vocative") or (previous_leaf and previous_leaf.label == "OBJECT")
        return leaf.word in CONTENT_WORDS["family_titles"] or (
            bool(is_label) and " " not in leaf.word
        )
    if leaf.label != "NAME" or "-" in leaf.word or leaf.find_role("Modifier", "Nominal"):
        return False
    is_companion = previous_leaf is not None and previous_leaf.key in COMPANION_MARKERS
    may_be_substance = leaf.word in CONTENT_WORDS["mass_nouns"] and not is_companion  # "Jasmine"
    if may_be_substance and not leaf.find_ancestor("Conjunct", "Owner", "Subject"):
        return False
    is_listed = leaf.word in CONTENT_WORDS["family_titles"] or leaf.word in GIVEN_NAMES
    if is_listed or leaf.find_role("Subject", "Conjunct") or leaf.find_ancestor("Owner"):
        return is_listed or not is_dictionary_word(leaf.word)
    is_marked = previous_leaf is not None and is_name_marker(previous_leaf)
    return is_marked and not is_dictionary_word(leaf.word)


def is_name_marker(leaf: Node) -> bool:
    """Return True for the "to" of "drove to", but not for that of "had to"."""
    if leaf.key != "to":
        return leaf.key in NAME_MARKERS
    return any(list_lemmas(key) & TRAVEL_WORDS for key in leaf.find_root().keys)
