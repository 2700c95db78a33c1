"""Detection of a memorial for a baby."""

import re

from keepsong.engine.lyrics.writing.patterns.lazy_pattern import LazyPattern
from keepsong.engine.lyrics.writing.stories.recipients.relationships import (
    find_bond,
    split_relationship,
)
from keepsong.engine.request import SongRequest

INFANT_RELATIONSHIP_PATTERN = LazyPattern(
    r"(?i)\b(baby(?! (bro|sis|cousin))|infant|newborn|stillborn|unborn)\b"
)
YOUNG_RELATIVE_PATTERN = LazyPattern(r"(?i)^$|\b(niece|nephew|(grand|god)(son|daughter|child))\b")
SHORT_DURATION = (
    r"(an?|\d+|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|\w+ty|few)"
    r" (\w+ )?(minute|hour|day|week)s?\b(?! (a|an|every|each|after|when|at|in)\b)"
)
INFANT_STORY_PATTERN = LazyPattern(
    r"(?i)\b(still ?b(orn|irth)|born (sleeping|asleep|still)|miscarri|sids\b|cot death"
    r"|only (had|lived) (\w+ ){1,3}(minute|hour|day|week)s?\b"
    r"|((held|had) (her|him|you|them)|lived|with us|was here)"
    rf" ((for|only|just|a) )*{SHORT_DURATION}"
    r"|(died|passed|lost \w+) (\w+ ){1,4}(hours?|days?|weeks?|months?) old"
    r"|lost \w+ at \d+ weeks"
    r"|(never|didn['’]?t) (g[eo]t to )?(meet (her|him|you)\b|(take|took) a breath"
    r"|(bring|brought|take|took) (her|him|you) home))"
    r"|\bkicked (when|whenever)\b|\b(we|i) had (just |only )?one (hour|afternoon|night)(?! \w)"
    r"|\b(tiny (hands|feet|fingers|toes)|never took a breath|flicker on the screen)\b"
)
# An answer that opens with an age alone gives the recipient's age.
INFANT_AGE_PATTERN = LazyPattern(r"(?i)(only |just )?\w+ (hour|day|week|month)s? old([.,]|$)")


def is_infant(request: SongRequest) -> bool:
    """Return whether the subject of a memorial died as a baby."""
    relationship = request.relationship or ""
    bond = find_bond(split_relationship(relationship))
    may_be_child = bond == "child" or YOUNG_RELATIVE_PATTERN.search(relationship)
    has_baby_name = re.match(r"(?i)baby \w", request.recipient_name or "")
    has_short_life = INFANT_STORY_PATTERN.search(" ".join(request.stories))
    has_infant_age = any(map(INFANT_AGE_PATTERN.match, request.stories))
    is_implied = may_be_child and (has_baby_name or has_short_life or has_infant_age)
    return bool(is_implied or INFANT_RELATIONSHIP_PATTERN.search(relationship))
