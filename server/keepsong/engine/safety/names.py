"""Replacement of the recipient's name by a token that the classifier knows as a person."""

import re

from keepsong.engine.safety.normalization import normalize_for_screening

NAME_TOKEN = "givenname"
AMBIGUOUS_NAMES = frozenset(
    "aryan bj dick dong fanny gay isis kike lynch randy semen willy".split()
)


def list_name_variants(plain_text: str, recipient_name: str) -> list[str]:
    """Return plain_text with recipient_name read as a person, and read as ordinary words.

    The second variant stops a name such as "Will" from hiding a violation. It still reads
    AMBIGUOUS_NAMES as a person.
    """
    plain_name = normalize_for_screening(recipient_name).strip(" .\n")
    if not plain_name:
        return [plain_text]
    literal_text = plain_text
    for word in AMBIGUOUS_NAMES.intersection(plain_name.split()):
        literal_text = replace_name(literal_text, word)
    return [replace_name(plain_text, plain_name), literal_text]


def replace_name(plain_text: str, plain_name: str) -> str:
    return re.sub(rf"\b{re.escape(plain_name)}(?=s?\b)", NAME_TOKEN, plain_text)
