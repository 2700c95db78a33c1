"""The closings of the stanzas about a recipient, each with its cost."""

import re
from collections.abc import Iterator
from dataclasses import replace

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate
from keepsong.engine.lyrics.writing.assembly.closing_options import (
    FIT_WEIGHT,
    close_with_one_line,
    close_with_two_lines,
    close_without_lines,
    get_lead_in_cost,
    get_min_cost,
)
from keepsong.engine.lyrics.writing.assembly.closings import Closing
from keepsong.engine.lyrics.writing.assembly.stanza_phrases import StanzaPhrases
from keepsong.engine.lyrics.writing.bank.phrases import Lines

# The forms, in order of preference.
TOPIC_TERCET_COST = 1.0
RHYMING_INTRO_COST = 1.5
ONE_LINE_COST = 1.5  # A single line has room for little but its rhyme.
TERCET_COST = 2.8
PLAIN_INTRO_COST = 3.2
ASIDE_COST = 4.6
ASIDE_COUPLET_COST = 6.0  # An aside before a couplet leaves the story line without a rhyme.

MISSED_TOPIC_COST = 2.0  # For a single line, when the bank has a couplet about the story.
LATE_TERCET_COST = 11.0  # The story lines before the last one get no rhyme.
FALLBACK_COST = 12.0

# A story line that introduces itself, so that an intro would be a second introduction.
ANNOUNCEMENT_PATTERN = re.compile(
    r"this is|here's (my|all|how|what)|I just want to say|I (can \w+|remember) it"
    r"|I'll never forget|I still think about|I think back to",
    re.IGNORECASE,
)


def list_story_closings(
    lines: Lines, phrases: StanzaPhrases, starts_story: bool
) -> Iterator[Closing]:
    if len(lines) % 2:
        yield close_with_one_line(lines, phrases).add_cost(get_one_line_cost(phrases))
    else:
        yield close_with_two_lines(lines, phrases)
        if "hardship" not in phrases.tags:  # A hardship always gets a gentle answer.
            yield close_without_lines(lines)
    # Each story has at most one of these, so that their few phrases are not repeated.
    if starts_story and len(lines) % 2:
        yield from list_three_line_closings(lines, phrases)
    if starts_story and not ANNOUNCEMENT_PATTERN.match(lines[0]):
        yield from list_plain_intro_closings(lines, phrases)
        yield from list_rhyming_intro_closings(lines, phrases)


def get_one_line_cost(phrases: StanzaPhrases) -> float:
    return ONE_LINE_COST + bool(phrases.topic_couplets) * MISSED_TOPIC_COST


def list_three_line_closings(lines: Lines, phrases: StanzaPhrases) -> Iterator[Closing]:
    """The lines of these closings rhyme with each other, so the story line needs no rhyme."""
    cost = LATE_TERCET_COST if len(lines) > 1 else 0
    tercets = phrases.list_tercets()
    fallbacks = list_fallbacks(tercets)
    if topic_tercets := phrases.list_topic_tercets():
        cost += TOPIC_TERCET_COST + FIT_WEIGHT * get_min_cost(topic_tercets)
        yield Closing(cost, topic_tercets + fallbacks)
    elif lead_ins := phrases.lead_ins_after_aside:
        cost += ASIDE_COST + min(map(get_lead_in_cost, lead_ins))
        yield Closing(cost, fallbacks, lead_ins)
    elif couplets := phrases.list_couplets_after_aside(lines[-1]):
        yield Closing(cost + ASIDE_COUPLET_COST, couplets + fallbacks)
    elif tercets:
        yield Closing(cost + TERCET_COST, tercets)


def list_plain_intro_closings(lines: Lines, phrases: StanzaPhrases) -> Iterator[Closing]:
    """An intro makes the first story line the second of a quatrain, so the rhyme is with it."""
    intros = phrases.list_intros()
    if intros and len(lines) == 1 and (lead_ins := phrases.list_lead_ins(lines[0])):
        cost = PLAIN_INTRO_COST + min(map(get_lead_in_cost, lead_ins))
        yield Closing(cost, lead_ins=lead_ins, intros=intros)
    if intros and len(lines) == 2 and (answers := phrases.list_answers(lines[0])):
        cost = PLAIN_INTRO_COST + get_one_line_cost(phrases) + get_min_cost(answers)
        yield Closing(cost, answers, intros=intros)


def list_rhyming_intro_closings(lines: Lines, phrases: StanzaPhrases) -> Iterator[Closing]:
    """An intro forms a couplet with the first story line, so only the others need a rhyme."""
    if intros := phrases.list_rhyming_intros(lines[0]):
        cost = RHYMING_INTRO_COST + get_min_cost(intros)
        for closing in list_closings_after_couplet(lines[1:], phrases):
            yield replace(closing, intros=intros).add_cost(cost)


def list_closings_after_couplet(lines: Lines, phrases: StanzaPhrases) -> Iterator[Closing]:
    if len(lines) % 2:
        yield close_with_one_line(lines, phrases).add_cost(get_one_line_cost(phrases))
        if len(lines) == 1:
            yield from list_three_line_closings(lines, phrases)
    elif lines:
        yield close_with_two_lines(lines, phrases)
    elif couplets := phrases.topic_couplets:
        fallbacks = list_fallbacks(phrases.list_couplets())
        yield Closing(FIT_WEIGHT * get_min_cost(couplets), couplets + fallbacks)


def list_fallbacks(general_phrases: list[Candidate]) -> list[Candidate]:
    """Return general_phrases at a cost that wins only if another story used the topic's phrases."""
    return [phrase.add_cost(FALLBACK_COST) for phrase in general_phrases]
