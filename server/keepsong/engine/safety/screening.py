"""Detection of text that the content policy forbids."""

from keepsong.engine.safety.classifier import score_passages
from keepsong.engine.safety.names import list_name_variants
from keepsong.engine.safety.normalization import normalize_for_screening
from keepsong.engine.safety.passages import Tokens, split_passages, split_tokens
from keepsong.engine.safety.policy import Category
from keepsong.engine.safety.rules import match_rules

# In log-odds, chosen on the benchmark. Innocent texts resemble threats most often.
MIN_VIOLATION_SCORES = {
    Category.HATE: 0.6,
    Category.THREAT: 1.1,
    Category.SEXUAL: 0.8,
    Category.HARASSMENT: 0.8,
}


def find_violation(text: str, recipient_name: str | None = None) -> Category | None:
    """Return the category that text violates, if any. recipient_name is read as a person."""
    plain_text = normalize_for_screening(text)
    return match_rules(plain_text) or classify_text(plain_text, recipient_name or "")


def classify_text(plain_text: str, recipient_name: str) -> Category | None:
    passages = list_passages(plain_text, recipient_name)
    if not passages:
        return None
    min_scores = [MIN_VIOLATION_SCORES[category] for category in Category]
    margins = score_passages(passages).max(axis=0) - min_scores
    return list(Category)[margins.argmax()] if margins.max() >= 0 else None


def list_passages(plain_text: str, recipient_name: str) -> list[Tokens]:
    variants = list_name_variants(plain_text, recipient_name)
    return sorted({passage for text in variants for passage in split_passages(split_tokens(text))})
