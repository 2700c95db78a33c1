"""Detection of text that the content policy forbids, by adding the weights of nearby cues."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from keepsong.engine.safety.normalization import normalize_for_screening
from keepsong.engine.safety.policy import Category, Cue, Policy, load_policy

MIN_VIOLATION_SCORE = 4
MAX_CUE_DISTANCE = 80  # In characters of normalized text.


@dataclass(frozen=True)
class CueMatch:
    cue: Cue
    start: int
    end: int


def find_violation(text: str, recipient_name: str | None = None) -> Category | None:
    """Return the first category that text violates. recipient_name also counts as "you"."""
    plain_text = normalize_for_screening(text)
    variants = {plain_text, replace_name(plain_text, recipient_name or "")}
    for category in Category:
        policy = load_policy(category)
        if any(score_text(variant, policy) >= MIN_VIOLATION_SCORE for variant in variants):
            return category
    return None


def replace_name(plain_text: str, name: str) -> str:
    """Replace name with "you", and its possessive with "your"."""
    plain_name = re.escape(normalize_for_screening(name).strip())
    if not plain_name:
        return plain_text
    return re.sub(rf"\b{plain_name}(s)?\b", lambda match: "your" if match[1] else "you", plain_text)


def score_text(plain_text: str, policy: Policy) -> int:
    """Return the highest score of any passage in plain_text."""
    literal_text = policy.idiom_pattern.sub(r"\g<separator>idiom", f"\n{plain_text}")
    cues = select_cues(literal_text, policy)
    anchors = find_matches(literal_text, [cue for cue in cues if cue.is_anchor])
    if not anchors:
        return 0
    other_matches = find_matches(literal_text, [cue for cue in cues if not cue.is_anchor])
    matches = remove_overlaps(anchors + other_matches)
    return max(
        score_passage(literal_text, match, matches) for match in matches if match.cue.is_anchor
    )


def select_cues(text: str, policy: Policy) -> list[Cue]:
    """Return the cues that have no prerequisite, or one that text contains."""
    prerequisites = {cue.prerequisite for cue in policy.cues if cue.prerequisite}
    unmet_prerequisites = {pattern for pattern in prerequisites if not pattern.search(text)}
    return [cue for cue in policy.cues if cue.prerequisite not in unmet_prerequisites]


def find_matches(text: str, cues: Sequence[Cue]) -> list[CueMatch]:
    return [CueMatch(cue, *match.span()) for cue in cues for match in cue.pattern.finditer(text)]


def remove_overlaps(matches: Sequence[CueMatch]) -> list[CueMatch]:
    """Keep the heaviest of overlapping matches, so that no word counts twice."""
    kept_matches = []
    used_indexes: set[int] = set()
    for match in sorted(matches, key=lambda match: match.cue.weight, reverse=True):
        indexes = range(match.start, match.end)
        if used_indexes.isdisjoint(indexes):
            kept_matches.append(match)
            used_indexes.update(indexes)
    return kept_matches


def score_passage(text: str, anchor: CueMatch, matches: Sequence[CueMatch]) -> int:
    """Add the weights of the distinct cues in the passage around anchor, including its own."""
    cues = {match.cue for match in matches if is_in_passage(text, anchor, match)}
    return sum(cue.weight for cue in cues)


def is_in_passage(text: str, anchor: CueMatch, match: CueMatch) -> bool:
    """A negative cue counts only in anchor's sentence, so that it excuses no other sentence."""
    text_between = text[min(anchor.end, match.end) : max(anchor.start, match.start)]
    is_same_sentence = "." not in text_between
    return len(text_between) <= MAX_CUE_DISTANCE and (match.cue.weight > 0 or is_same_sentence)
