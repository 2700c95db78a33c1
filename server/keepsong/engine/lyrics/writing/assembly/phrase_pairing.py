"""Operations on bank phrases that are sung one after the other."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate
from keepsong.engine.lyrics.writing.assembly.catalog import RHYME_COSTS
from keepsong.engine.lyrics.writing.bank.phrases import LINE_SEPARATOR
from keepsong.engine.lyrics.writing.prosody import have_similar_length, rate_rhyme


def remove_repetitions(endings: Sequence[Candidate], lead_in: Candidate) -> list[Candidate]:
    """Return the endings whose last word is not in lead_in."""
    return [ending for ending in endings if ending.lines[-1].split()[-1] not in lead_in.words]


def keep_rhyming(phrases: Sequence[Candidate], line: str) -> list[Candidate]:
    return [
        phrase.add_cost(RHYME_COSTS[quality])
        for phrase in phrases
        if (quality := rate_rhyme(line, phrase.lines[-1]))
        and have_similar_length(line, phrase.lines[-1])
    ]


def join_phrases(first: Candidate, second: Candidate) -> Candidate:
    return second._replace(
        template=f"{first.template}{LINE_SEPARATOR}{second.template}",
        lines=first.lines + second.lines,
        cost=first.cost + second.cost,
        words=first.words | second.words,
        theme=first.theme or second.theme,
        facts=first.facts | second.facts,
    )
