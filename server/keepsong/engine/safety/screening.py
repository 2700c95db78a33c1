"""Detection of text that the content policy forbids."""

from keepsong.engine.safety.addressees import replace_inanimate_addressees
from keepsong.engine.safety.classifier import score_passages
from keepsong.engine.safety.names import list_name_variants
from keepsong.engine.safety.normalization import normalize_for_screening
from keepsong.engine.safety.passages import Tokens, split_passages, split_tokens
from keepsong.engine.safety.policy import Category
from keepsong.engine.safety.rules import match_rules

MIN_VIOLATION_SCORE = 2  # In log-odds, chosen on the benchmark's validation set.


def find_violation(text: str, recipient_name: str | None = None) -> Category | None:
    """Return the category that text violates, if any. recipient_name is read as a person."""
    plain_text = normalize_for_screening(text)
    return match_rules(plain_text) or classify_text(plain_text, recipient_name or "")


def classify_text(plain_text: str, recipient_name: str) -> Category | None:
    passages = list_passages(plain_text, recipient_name)
    if not passages:
        return None
    scores = score_passages(passages).max(axis=0)
    return list(Category)[scores.argmax()] if scores.max() >= MIN_VIOLATION_SCORE else None


def list_passages(plain_text: str, recipient_name: str) -> list[Tokens]:
    variants = map(replace_inanimate_addressees, list_name_variants(plain_text, recipient_name))
    return sorted({passage for text in variants for passage in split_passages(split_tokens(text))})
