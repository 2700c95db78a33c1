"""Motifs that name a whole memory: "the night we got snowed in", "how we met at the gym"."""

import re
from collections.abc import Iterable, Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.motifs.action_bounds import REFERRING_WORDS
from keepsong.engine.lyrics.writing.stories.motifs.determiners import remove_determiner
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.roles import VENUE_KINDS
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_WORDS
from keepsong.engine.lyrics.writing.stories.tone.statement_tones import is_affirmative

OCCASION_SALIENCE = 2.3
EXCLUDED_WORDS = REFERRING_WORDS | MOTIF_WORDS["parting_words"]
# The frame, such as "I remember", shows that the rest is a noun phrase and not a sentence.
NAMED_OCCASION_PATTERN = re.compile(
    r"I[\w' ]*? (?:about|forget|of|recall|remember|back to) (y?our first [a-z].+"
    r"|th(?:e|at) (?:day|evening|morning|night|summer|time|weekend) (?:we|y?our|you) .+)"
)
MEETING = r"\b(?:we|you|you two|I(?= met you)) (?:first )?met (?:you )?(?:at|in|on) (?:\w+ )?"
VENUE_END = r"(?=$|,| (?:and|at|in|on|when|where|while|\d+)\b)"


def list_named_occasions(leaves: Sequence[Node], sung_words: Sequence[str]) -> Iterator[Motif]:
    """Yield a statement that is the name of a memory, such as "our first date"."""
    match = NAMED_OCCASION_PATTERN.fullmatch(" ".join(sung_words))
    if match and is_affirmative(leaves) and EXCLUDED_WORDS.isdisjoint(match[1].split()[1:]):
        yield Motif(match[1], MotifKind.MOMENT, OCCASION_SALIENCE)


def list_meetings(things: Iterable[Motif], sung_words: Sequence[str]) -> Iterator[Motif]:
    """Yield the meeting whose venue is one of things."""
    if "met" not in sung_words:  # Saves compiling a pattern for each venue.
        return
    for venue in (remove_determiner(item.text) for item in things if item.kind in VENUE_KINDS):
        if match := re.search(MEETING + re.escape(venue) + VENUE_END, " ".join(sung_words)):
            yield Motif(f"how {match[0]}", MotifKind.MOMENT, OCCASION_SALIENCE)
