"""Search for a policy's cues in normalized text."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from keepsong.engine.safety.policy import Cue, Policy

MAX_NEARBY_WORD_COUNT = 12
CLAUSE_SEPARATOR_PATTERN = re.compile("[.\n]")


@dataclass(frozen=True)
class CueMatch:
    cue: Cue
    start: int
    end: int
    sentence_index: int
    clause_index: int


def find_cue_matches(plain_text: str, policy: Policy) -> list[CueMatch]:
    """Return the matches outside idioms, or none if plain_text contains no anchor."""
    anchor_cues = [cue for cue in policy.cues if cue.is_anchor and can_match(plain_text, cue)]
    if not anchor_cues:
        return []
    literal_text = policy.idiom_pattern.sub(r"\g<separator>idiom", f"\n{plain_text}")
    anchors = find_matches(literal_text, anchor_cues)
    if not anchors:
        return []
    other_cues = [cue for cue in policy.cues if not cue.is_anchor and can_match(plain_text, cue)]
    return remove_overlaps(anchors + find_matches(literal_text, other_cues))


def can_match(plain_text: str, cue: Cue) -> bool:
    """Return whether plain_text contains the keywords and the prerequisite of cue."""
    if not cue.keywords.are_in(plain_text):
        return False
    return cue.prerequisite_pattern.search(f"\n{plain_text}") is not None


def find_matches(text: str, cues: Sequence[Cue]) -> list[CueMatch]:
    return [
        build_cue_match(cue, match)
        for cue in cues
        for match in cue.pattern.finditer(text)
        if all(pattern.search(get_nearby_text(match)) for pattern in cue.nearby_patterns)
    ]


def build_cue_match(cue: Cue, match: re.Match[str]) -> CueMatch:
    text_before = match.string[: match.end("separator")]
    sentence_index = text_before.count(".")
    clause_index = sentence_index + text_before.count("\n")
    return CueMatch(cue, match.start(), match.end(), sentence_index, clause_index)


def get_nearby_text(match: re.Match[str]) -> str:
    """Return up to MAX_NEARBY_WORD_COUNT words of the clause on each side of match."""
    words_before = CLAUSE_SEPARATOR_PATTERN.split(match.string[: match.end("separator")])[
        -1
    ].split()
    words_after = CLAUSE_SEPARATOR_PATTERN.split(match.string[match.end() :])[0].split()
    words = [*words_before[-MAX_NEARBY_WORD_COUNT:], ".", *words_after[:MAX_NEARBY_WORD_COUNT]]
    return "\n" + " ".join(words)


def remove_overlaps(matches: Sequence[CueMatch]) -> list[CueMatch]:
    """Keep the heaviest of overlapping matches, so that no word counts twice."""
    kept_matches = []
    used_indexes: set[int] = set()
    for match in sorted(matches, key=lambda match: match.cue.weight, reverse=True):
        indexes = range(match.start, match.end)
        if match.cue.is_context or used_indexes.isdisjoint(indexes):
            kept_matches.append(match)
            used_indexes.update(indexes)
    return kept_matches
