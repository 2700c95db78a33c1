"""Detection of text that the content policy forbids, by adding the weights of nearby cues."""

from collections.abc import Iterable, Sequence

from keepsong.engine.safety.matching import CueMatch, find_cue_matches
from keepsong.engine.safety.normalization import normalize_for_screening
from keepsong.engine.safety.policy import Category, Policy, load_policy
from keepsong.engine.safety.references import replace_references

MIN_VIOLATION_SCORE = 4
MAX_CUE_DISTANCE = 80  # In characters of normalized text.
MAX_CROSS_CLAUSE_DISTANCE = 15


def find_violation(text: str, recipient_name: str | None = None) -> Category | None:
    """Return the first category that text violates. recipient_name also counts as "you"."""
    plain_text = normalize_for_screening(text)
    variants = {plain_text, replace_references(plain_text, recipient_name or "")}
    for category in Category:
        policy = load_policy(category)
        if any(score_text(variant, policy) >= MIN_VIOLATION_SCORE for variant in variants):
            return category
    return None


def score_text(plain_text: str, policy: Policy) -> int:
    """Return the highest score of any passage in plain_text."""
    matches = find_cue_matches(plain_text, policy)
    anchors = [match for match in matches if match.cue.is_anchor]
    return max((score_passage(anchor, matches) for anchor in anchors), default=0)


def score_passage(anchor: CueMatch, matches: Sequence[CueMatch]) -> int:
    """Score a strong anchor alone, and a weak anchor with the weak matches that support it."""
    if not is_weak(anchor):
        return get_net_weight(anchor, matches)
    supporting_matches = [
        match
        for match in matches
        if is_weak(match) and can_combine(anchor, match) and get_net_weight(match, matches) > 0
    ]
    return get_net_weight(anchor, matches) + sum_weights(supporting_matches)


def is_weak(match: CueMatch) -> bool:
    return 0 < match.cue.weight < MIN_VIOLATION_SCORE


def can_combine(first: CueMatch, second: CueMatch) -> bool:
    distance = get_distance(first, second)
    if first.cue is second.cue or distance > MAX_CUE_DISTANCE:
        return False
    if first.cue.spans_sentences and second.cue.spans_sentences:
        return True
    if first.sentence_index != second.sentence_index:
        return False
    return first.clause_index == second.clause_index or distance <= MAX_CROSS_CLAUSE_DISTANCE


def get_net_weight(match: CueMatch, matches: Sequence[CueMatch]) -> int:
    """Return the weight of match plus the weights of nearby negative cues in its sentence."""
    return match.cue.weight + sum_weights(
        other
        for other in matches
        if other.cue.weight < 0
        and other.sentence_index == match.sentence_index
        and get_distance(match, other) <= MAX_CUE_DISTANCE
    )


def sum_weights(matches: Iterable[CueMatch]) -> int:
    """Count each cue once, so that a repeated line adds nothing."""
    return sum(cue.weight for cue in {match.cue for match in matches})


def get_distance(first: CueMatch, second: CueMatch) -> int:
    return max(first.start, second.start) - min(first.end, second.end)
