"""Closings of up to two lines, which bring any story lines to an even count and a rhyme."""

from collections.abc import Iterable

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate
from keepsong.engine.lyrics.writing.assembly.closings import Closing, LeadIn
from keepsong.engine.lyrics.writing.assembly.length_costs import get_pairing_cost
from keepsong.engine.lyrics.writing.assembly.stanza_phrases import StanzaPhrases
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.prosody import rate_rhyme

LEAD_IN_COST = 0.8
LATE_RHYME_COST = 8.5  # For a quatrain whose only rhyme is between its last two lines.
COUPLET_COST = 11.0  # A couplet leaves the story lines before it without a rhyme.
UNRHYMED_COST = 14.0
# With this few rhymes, the rest of the song may use them all, so unrhymed answers are offered too.
MAX_SCARCE_ANSWER_COUNT = 1
UNRHYMED_ANSWER_COUNT = 12
# The choice of a stanza counts this share of how well its lead-in or couplet fits the story.
FIT_WEIGHT = 0.6


def close_without_lines(lines: Lines) -> Closing:
    partners = [line for line in lines[-3:-1] if rate_rhyme(line, lines[-1])]
    costs = (get_pairing_cost(line, lines[-1]) for line in partners)
    return Closing(min(costs, default=UNRHYMED_COST), has_rhyme=bool(partners))


def close_with_one_line(lines: Lines, phrases: StanzaPhrases) -> Closing:
    """Prefer to end a quatrain with the rhyme of its second line."""
    starts_couplet = len(lines) == 1 or rate_rhyme(lines[-3], lines[-2])
    partner = lines[-1] if starts_couplet else lines[-2]
    answers = list(phrases.list_answers(partner))
    if not starts_couplet:
        answers += [answer.add_cost(LATE_RHYME_COST) for answer in phrases.list_answers(lines[-1])]
    if not answers:
        return Closing(UNRHYMED_COST, list_unrhymed_answers(partner, phrases), has_rhyme=False)
    if len({answer.template for answer in answers}) <= MAX_SCARCE_ANSWER_COUNT:
        answers += list_unrhymed_answers(partner, phrases)
    return Closing(get_min_cost(answers), answers)


def list_unrhymed_answers(line: str, phrases: StanzaPhrases) -> list[Candidate]:
    """Return the remarks on the topic, or else the last and most specific general answers."""
    return [
        answer.add_cost(UNRHYMED_COST + get_pairing_cost(line, answer.lines[0]))
        for answer in phrases.list_unrhymed_answers(line)[-UNRHYMED_ANSWER_COUNT:]
    ]


def close_with_two_lines(lines: Lines, phrases: StanzaPhrases) -> Closing:
    lead_ins = phrases.list_lead_ins(lines[-1])
    couplets = phrases.list_couplets()
    couplet_cost = get_pairing_cost(*lines[-2:]) + (0 if rate_rhyme(*lines[-2:]) else COUPLET_COST)
    answers = phrases.list_two_line_answers(lines[-1])
    costs = [
        *(answer.cost for answer in answers),
        *map(get_lead_in_cost, lead_ins),
        *(couplet_cost + FIT_WEIGHT * couplet.cost for couplet in couplets),
    ]
    alternatives = [*answers, *(couplet.add_cost(couplet_cost) for couplet in couplets)]
    return Closing(min(costs), alternatives, lead_ins) if costs else close_without_lines(lines)


def get_lead_in_cost(lead_in: LeadIn) -> float:
    return LEAD_IN_COST + FIT_WEIGHT * lead_in.candidate.cost + get_min_cost(lead_in.endings)


def get_min_cost(candidates: Iterable[Candidate]) -> float:
    return min(candidate.cost for candidate in candidates)
