"""The ways to bring story lines to an even count and a rhyme, each with its cost."""

from collections.abc import Iterable, Iterator
from dataclasses import replace

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate, get_pairing_cost
from keepsong.engine.lyrics.writing.assembly.closings import Closing, LeadIn
from keepsong.engine.lyrics.writing.assembly.stanza_phrases import StanzaPhrases
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.prosody import rate_rhyme

LEAD_IN_COST = 0.8
TOPIC_TERCET_COST = 1.0
INTRO_COST = 3.2
ASIDE_COST = 4.6
TERCET_COST = 2.8
RESERVE_TERCET_COST = 12.0
ASIDE_COUPLET_COST = 6.0  # An aside before a couplet leaves the story line without a rhyme.
LATE_RHYME_COST = 8.5  # For a quatrain whose only rhyme is between its last two lines.
COUPLET_COST = 10.0  # A couplet leaves the story lines before it without a rhyme.
UNRHYMED_COST = 11.0
RHYMING_INTRO_COST = 1.5
ONE_LINE_COST = 1.5  # A single line has room for little but its rhyme.
MISSED_TOPIC_COST = 2.0  # For a single line, when the bank has a couplet about the story.
# With this few rhymes, the rest of the song may use them all, so unrhymed answers are offered too.
MAX_SCARCE_ANSWER_COUNT = 1
UNRHYMED_ANSWER_COUNT = 12
# The choice of a stanza counts this share of how well its lead-in or couplet fits the story.
FIT_WEIGHT = 0.6


def list_closings(lines: Lines, phrases: StanzaPhrases, starts_story: bool) -> Iterator[Closing]:
    if len(lines) % 2:
        yield close_with_one_line(lines, phrases).add_cost(get_one_line_cost(phrases))
    else:
        yield close_with_two_lines(lines, phrases)
        if "hardship" not in phrases.tags:  # A hardship always gets a gentle answer.
            yield close_without_lines(lines)
    # Each story has at most one of these, so that their few phrases are not repeated.
    if starts_story and len(lines) % 2:
        yield from list_three_line_closings(lines, phrases)
    if starts_story:
        yield from list_introduced_closings(lines, phrases)
        yield from list_rhyming_intro_closings(lines, phrases)


def get_one_line_cost(phrases: StanzaPhrases) -> float:
    return ONE_LINE_COST + bool(phrases.topic_couplets) * MISSED_TOPIC_COST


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


def list_three_line_closings(lines: Lines, phrases: StanzaPhrases) -> Iterator[Closing]:
    """The lines of these closings rhyme with each other, so the story line needs no rhyme."""
    cost = LATE_RHYME_COST if len(lines) > 1 else 0
    tercets = phrases.list_tercets()
    # Another story on the same topic may have used its phrases.
    reserves = [tercet.add_cost(RESERVE_TERCET_COST) for tercet in tercets]
    if topic_tercets := phrases.list_topic_tercets():
        cost += TOPIC_TERCET_COST + FIT_WEIGHT * topic_tercets[0].cost
        yield Closing(cost, topic_tercets + reserves)
    elif lead_ins := phrases.list_lead_ins_after_aside():
        yield Closing(cost + ASIDE_COST + min(map(get_lead_in_cost, lead_ins)), reserves, lead_ins)
    elif couplets := phrases.list_couplets_after_aside(lines[-1]):
        yield Closing(cost + ASIDE_COUPLET_COST, couplets + reserves)
    elif tercets:
        yield Closing(cost + TERCET_COST, tercets)


def list_introduced_closings(lines: Lines, phrases: StanzaPhrases) -> Iterator[Closing]:
    """An intro makes the first story line the second of a quatrain, so the rhyme is with it."""
    intros = phrases.list_intros()
    if intros and len(lines) == 1 and (lead_ins := phrases.list_lead_ins(lines[0])):
        cost = INTRO_COST + min(map(get_lead_in_cost, lead_ins))
        yield Closing(cost, lead_ins=lead_ins, intros=intros)
    if intros and len(lines) == 2 and (answers := phrases.list_answers(lines[0])):
        cost = INTRO_COST + get_one_line_cost(phrases) + get_min_cost(answers)
        yield Closing(cost, answers, intros=intros)


def list_rhyming_intro_closings(lines: Lines, phrases: StanzaPhrases) -> Iterator[Closing]:
    """An intro forms a couplet with the first story line, so only the others need a rhyme."""
    if intros := phrases.list_rhyming_intros(lines[0]):
        cost = RHYMING_INTRO_COST + get_min_cost(intros)
        for closing in list_closings_after_couplet(lines[1:], phrases):
            yield replace(closing, intros=intros).add_cost(cost)


def list_closings_after_couplet(lines: Lines, phrases: StanzaPhrases) -> Iterator[Closing]:
    if len(lines) % 2:
        yield from list_three_line_closings(lines, phrases)
    elif lines:
        yield close_with_two_lines(lines, phrases)
    elif couplets := phrases.topic_couplets:
        yield Closing(FIT_WEIGHT * get_min_cost(couplets), phrases.list_couplets())


def get_lead_in_cost(lead_in: LeadIn) -> float:
    return LEAD_IN_COST + FIT_WEIGHT * lead_in.candidate.cost + get_min_cost(lead_in.endings)


def get_min_cost(candidates: Iterable[Candidate]) -> float:
    return min(candidate.cost for candidate in candidates)
