"""The tagger's input features."""

from keepsong.engine.lyrics.writing.parsing.open_classes import UNUSUAL_COST
from keepsong.engine.lyrics.writing.parsing.tokens import Token

SUFFIX_LENGTHS = (1, 2, 3)


def list_features(token: Token) -> list[str]:
    """Return the word, then its suffixes and readings, which also describe an unseen word."""
    categories = {
        reading.category.replace("RECIPIENT.s", "NAME").replace("RECIPIENT.p", "NAME")
        + ("" if reading.cost < UNUSUAL_COST else "?")
        for reading in token.readings
        if not reading.category.startswith("'")
    }
    return [
        f"word={token.key}",
        *(f"suffix={token.key[-length:]}" for length in SUFFIX_LENGTHS if length < len(token.key)),
        f"lowercase={token.text.islower()}",
        *sorted(categories),
    ]
