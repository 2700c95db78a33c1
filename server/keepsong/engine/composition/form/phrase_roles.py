"""Maps any number of lines or chord pairs onto the four phrases of a theme."""

from enum import IntEnum


class PhraseRole(IntEnum):
    OPENING = 0
    ANSWER = 1
    RESTATEMENT = 2
    CADENCE = 3


def assign_phrase_roles(phrase_count: int) -> list[PhraseRole]:
    """Return phrase_count roles that end with CADENCE. Six phrases get roles 0 1 0 1 2 3."""
    roles = list(PhraseRole)
    period_count, extra_count = divmod(phrase_count, len(roles))
    if period_count == 0:
        return [*roles[: extra_count - 1], PhraseRole.CADENCE]
    leading_couplet = roles[:2] if extra_count >= 2 else []
    repeated_cadence = [PhraseRole.CADENCE] if extra_count % 2 else []
    return leading_couplet + roles * period_count + repeated_cadence
