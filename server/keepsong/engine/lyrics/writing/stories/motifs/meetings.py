"""Motifs that name a first meeting, such as "how we met at the laundromat"."""

import re
from collections.abc import Iterable, Iterator, Sequence

from keepsong.engine.lyrics.writing.stories.motifs.determiners import remove_determiner
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.roles import VENUE_KINDS

MEETING_SALIENCE = 2.2
MEETING_PATTERN = (
    r"\b(?:we|you|you two|I(?= met you)) (?:first )?met (?:you )?(?:at|in|on) (?:\w+ )?"
)
VENUE_END = r"(?=$|,| (?:and|at|in|on|when|where|while|\d+)\b)"


def list_meetings(things: Iterable[Motif], sung_words: Sequence[str]) -> Iterator[Motif]:
    """Yield the meeting whose venue is one of things."""
    for venue in (remove_determiner(item.text) for item in things if item.kind in VENUE_KINDS):
        if match := re.search(MEETING_PATTERN + re.escape(venue) + VENUE_END, " ".join(sung_words)):
            yield Motif(f"how {match[0]}", MotifKind.MOMENT, MEETING_SALIENCE)
