"""Compound modifiers that were typed without a hyphen, and so look like verb phrases."""

from keepsong.engine.lyrics.writing.parsing.tokens import Reading, Token
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.vocabulary import FRAGMENT_WORDS


def merge_compound_modifiers(tokens: list[Token]) -> list[Token]:
    """Make one adjective of the first two words of each list item such as "hand knitted socks"."""
    if starts_with_compound_modifier(tokens):
        modifier = Token(f"{tokens[0].text} {tokens[1].text}", (Reading("ADJECTIVE"),))
        tokens = [modifier, *tokens[2:]]
    keys = [token.key for token in tokens]
    if "," not in keys:
        return tokens
    item_end = keys.index(",") + 1
    return [*tokens[:item_end], *merge_compound_modifiers(tokens[item_end:])]


def starts_with_compound_modifier(tokens: list[Token]) -> bool:
    """Return True for "self taught" and "self taught coder", but not for "hand made my dress"."""
    match tokens:
        case [prefix, verb, *rest] if prefix.key in FRAGMENT_WORDS["modifier_prefixes"]:
            is_participle = any(reading.category == "VERB.en" for reading in verb.readings)
            has_complement = any(token.key in FUNCTION_WORDS - {","} for token in rest[:1])
            return is_participle and not has_complement
    return False
