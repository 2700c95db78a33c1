"""Division of normalized text into the overlapping passages that the classifier scores."""

import re
from collections.abc import Iterator

Tokens = tuple[str, ...]

SEPARATORS = (",", ".")
MAX_PASSAGE_LENGTH = 32  # In tokens.
MAX_PASSAGE_STRIDE = 20


def split_tokens(plain_text: str) -> Tokens:
    """Return the words of plain_text, with "," between clauses and "." between sentences."""
    text = re.sub(r"[\s.]*\.[\s.]*", " . ", plain_text.strip(" .\n"))
    return tuple(text.replace("\n", " , ").split())


def split_passages(tokens: Tokens) -> Iterator[Tokens]:
    while len(tokens) > MAX_PASSAGE_LENGTH:
        yield split_at_separator(tokens, MAX_PASSAGE_LENGTH)[0]
        tokens = split_at_separator(tokens, MAX_PASSAGE_STRIDE)[1]
    if tokens:
        yield tokens


def split_at_separator(tokens: Tokens, max_index: int) -> tuple[Tokens, Tokens]:
    """Split at the last separator between max_index / 2 and max_index, or else at max_index."""
    for index in range(max_index, max_index // 2, -1):
        if tokens[index] in SEPARATORS:
            return tokens[:index], tokens[index + 1 :]
    return tokens[:max_index], tokens[max_index:]
