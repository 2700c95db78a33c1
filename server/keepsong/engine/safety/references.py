"""Replacement of the many ways to refer to a person by the few tokens that patterns match."""

import re

from keepsong.engine.safety.normalization import normalize_for_screening
from keepsong.engine.safety.policy import load_reference_patterns


def replace_references(plain_text: str, recipient_name: str) -> str:
    """Replace the recipient with "you", and other people with their references.toml tokens."""
    text = f"\n{replace_recipient_name(plain_text, recipient_name)}"
    for token, pattern in load_reference_patterns().items():
        text = pattern.sub(rf"\g<separator>{token}", text)
    return text.removeprefix("\n")


def replace_recipient_name(plain_text: str, name: str) -> str:
    """Replace name with "you", and its possessive with "your"."""
    plain_name = re.escape(normalize_for_screening(name).strip())
    if not plain_name:
        return plain_text
    return re.sub(rf"\b{plain_name}(s)?\b", lambda match: "your" if match[1] else "you", plain_text)
