"""Detection of text that the content policy forbids."""

import re

from keepsong.engine.safety.normalization import normalize_for_screening
from keepsong.engine.safety.policy import Category, load_policy


def find_violation(text: str, recipient_name: str | None = None) -> Category | None:
    """Return the first category that text violates. recipient_name also counts as "you"."""
    policy = load_policy()
    plain_text = normalize_for_screening(text)
    variants = {plain_text}
    if name := normalize_for_screening(recipient_name or "").strip():
        variants.add(re.sub(rf"\b{re.escape(name)}\b", "you", plain_text))
    literal_texts = [policy.idiom_pattern.sub("idiom", variant) for variant in variants]
    for category, pattern in policy.patterns.items():
        if any(map(pattern.search, literal_texts)):
            return category
    return None
