"""The opening "this one is for my friend" of a free idea that is sung to someone."""

import re

from keepsong.engine.lyrics.writing.parsing.lexicon import create_token
from keepsong.engine.lyrics.writing.parsing.tokens import Token
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient

RELATIVE_PRONOUNS = frozenset({"who", "whose", "that"})
STRANDED_PATTERN = re.compile(
    r"who (i|we) .*?\b(to|from|with|seen?|miss|love)(?= in | for | since |$)"
)


def split_dedication(tokens: list[Token], recipient: Recipient) -> list[list[Token]]:
    """Turn "my friend (who) moved" into the sentences "my friend" and "my friend moved".

    The first keeps the description, which becomes "you" in the second.
    """
    first, *rest = tokens
    clause = rest[1:] if rest and rest[0].key == "," else rest
    if is_mention(first) and (sentence := restate_for_singer(clause)):
        return [[first], sentence]
    if is_mention(first) and clause and clause[0].key in RELATIVE_PRONOUNS:
        genitive = [create_token("'s")] if clause[0].key == "whose" else []
        return [[first], [first, *genitive, *clause[1:]]]
    if is_descriptive_mention(first) and [token.key for token in rest[:2]] == ["and", "i"]:
        return [[first], [create_token("we"), *rest[2:]]] if rest[2:] else [[first]]
    if is_descriptive_mention(first):
        has_own_subject = clause != rest or any(token.key in ("he", "she") for token in clause[:1])
        return [[first], clause if has_own_subject else tokens] if clause else [tokens]
    description = next(filter(is_descriptive_mention, rest), None)
    return [[description], tokens] if description and not recipient.name else [tokens]


def restate_for_singer(clause: list[Token]) -> list[Token]:
    """Turn "who I miss" into "I miss you" and "while I'm away" into "I'm away", or return []."""
    text = " ".join(token.key for token in clause)
    if match := STRANDED_PATTERN.match(text):
        gap_index = len(match[0].split())
        return [*clause[1:gap_index], create_token("you"), *clause[gap_index:]]
    return clause[1:] if text.startswith(("while i ", "while we ")) else []


def is_mention(token: Token) -> bool:
    return any(reading.category.startswith("RECIPIENT") for reading in token.readings)


def is_descriptive_mention(token: Token) -> bool:
    return is_mention(token) and not {"my", "our"}.isdisjoint(token.key.split())
