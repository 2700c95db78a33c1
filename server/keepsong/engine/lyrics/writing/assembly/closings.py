"""The ways to bring story lines to an even count and a rhyme."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.assembly.candidates import (
    Candidate,
    get_fit_cost,
    get_pairing_cost,
)
from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.stanza_forms import (
    Closing,
    LeadIn,
)
from keepsong.engine.lyrics.writing.assembly.stanza_tags import list_stanza_tags, list_stanza_topics
from keepsong.engine.lyrics.writing.bank.phrases import LINE_SEPARATOR, Lines
from keepsong.engine.lyrics.writing.prosody import rate_rhyme
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind

LEAD_IN_COST = 0.8
PLAIN_LEAD_IN_COST = 1.0  # Without a pattern, the two halves of the sentence fit loosely.
INTRO_COST = 1.4
ASIDE_COST = 2.4
TERCET_COST = 2.8
COUPLET_COST = 5.0  # A couplet leaves the story lines before it without a rhyme.
LATE_RHYME_COST = 4.0  # For a quatrain whose only rhyme is between its last two lines.
UNRHYMED_COST = 7.0
TOPIC_BONUS = 1.8
MAX_INTRODUCED_LINE_COUNT = 2
# With this few rhymes, the rest of the song may use them all, so unrhymed answers are offered too.
MAX_SCARCE_ANSWER_COUNT = 1
# The choice of a stanza counts this share of how well its lead-in or couplet fits the story.
FIT_WEIGHT = 0.4


class StanzaCloser:
    """Lists the bank lines that can follow some statements."""

    def __init__(self, statements: Sequence[Statement], catalog: PhraseCatalog) -> None:
        self._statements = statements
        self._catalog = catalog
        self._kind = statements[-1].kind
        self._tags = list_stanza_tags(statements)
        self._topics = list_stanza_topics(statements)
        self._answer_collection = f"answers/{self._kind.answer_kind}"

    def list_forms(self, lines: Lines, allows_intro: bool) -> Iterator[Closing]:
        yield from self._list_closings(lines)
        if allows_intro and len(lines) <= MAX_INTRODUCED_LINE_COUNT:
            yield from self._list_introduced_closings(lines)
        if len(lines) == 1:
            yield from self._list_three_line_closings()

    def _list_three_line_closings(self) -> Iterator[Closing]:
        """The lines of these closings rhyme with each other, so the story line needs no rhyme."""
        if tercets := self._catalog.list_candidates("answers/tercets", self._tags):
            yield Closing(TERCET_COST, tercets)
        lead_ins = [
            LeadIn(join_phrases(aside, lead_in), endings)
            for lead_in in self._list_topic_lead_ins()
            for aside in self._catalog.list_candidates("answers/asides", self._tags)
            if (endings := self._list_endings(lead_in.theme, aside.lines[0]))
        ]
        if lead_ins:
            yield Closing(ASIDE_COST, lead_ins=lead_ins)

    def _list_introduced_closings(self, lines: Lines) -> Iterator[Closing]:
        """An intro makes the first story line the second of a quatrain, so the rhyme is with it."""
        tags = list_stanza_tags(self._statements[:1]) | self._tags & {"hardship"}
        intros = self._catalog.list_candidates("answers/intros", tags)
        if not intros:
            return
        if len(lines) == 1 and (lead_ins := self._list_lead_ins(lines[0])):
            cost = INTRO_COST + min(map(get_lead_in_cost, lead_ins))
            yield Closing(cost, lead_ins=lead_ins, intros=intros)
        if len(lines) == 2 and (answers := self._list_answers(lines[0])):
            yield Closing(INTRO_COST + min(item.cost for item in answers), answers, intros=intros)

    def _list_closings(self, lines: Lines) -> Iterator[Closing]:
        if len(lines) % 2:
            yield self._close_with_one_line(lines)
            return
        yield self._close_with_two_lines(lines)
        if "hardship" in self._tags:  # Without a closing, any general couplet could follow it.
            return
        partners = [line for line in lines[-3:-1] if rate_rhyme(line, lines[-1])]
        costs = (get_pairing_cost(line, lines[-1]) for line in partners)
        yield Closing(min(costs, default=UNRHYMED_COST), has_rhyme=bool(partners))

    def list_couplets(self) -> list[Candidate]:
        """Return the couplets that continue the thought of the statements."""
        directory = self._catalog.context.directory
        is_last = self._kind in (StoryKind.WISH, StoryKind.ENDING)
        collection = f"{directory}/{'bridge_couplets' if is_last else 'verse_couplets'}"
        couplets = self._catalog.list_candidates(collection, self._tags)
        return [*couplets, *self._list_topic_couplets()]

    def _list_topic_couplets(self) -> list[Candidate]:
        return self._list_topical_phrases(f"{self._catalog.context.directory}/topic_couplets")

    def _list_topical_phrases(self, collection: str) -> list[Candidate]:
        """Only a free idea can have several phrases on one topic."""
        if not self._topics:
            return []
        facts = frozenset(f"<{topic}>" for topic in self._topics if not self._kind.is_idea)
        return [
            candidate._replace(cost=candidate.cost - TOPIC_BONUS, facts=facts)
            for candidate in self._catalog.list_candidates(collection, self._tags | self._topics)
        ]

    def _close_with_one_line(self, lines: Lines) -> Closing:
        """Prefer to end a quatrain with the rhyme of its second line."""
        follows_couplet = len(lines) == 1 or rate_rhyme(lines[-3], lines[-2])
        partner = lines[-1] if follows_couplet else lines[-2]
        answers = self._list_answers(partner)
        if not follows_couplet:
            answers += [item.add_cost(LATE_RHYME_COST) for item in self._list_answers(lines[-1])]
        has_rhyme = bool(answers)
        if len({answer.template for answer in answers}) <= MAX_SCARCE_ANSWER_COUNT:
            answers += [
                answer.add_cost(UNRHYMED_COST + get_pairing_cost(partner, answer.lines[0]))
                for answer in self._catalog.list_candidates(self._answer_collection, self._tags)
            ]
        if not has_rhyme:
            return Closing(UNRHYMED_COST, answers, has_rhyme=False)
        # A couplet on the topic is a good way to fill the rest of the section.
        bonus = TOPIC_BONUS if len(lines) == 1 and self._list_topic_couplets() else 0
        return Closing(min(answer.cost for answer in answers) - bonus, answers)

    def _list_answers(self, line: str) -> list[Candidate]:
        """Return the answers that rhyme with line, and the short sentences of a pattern."""
        sentences = [
            join_sentence(opening, ending, line)
            for opening in self._catalog.list_candidates("answers/openings", self._tags)
            for ending in self._catalog.list_rhymes_of_any_length(
                f"endings/{opening.theme}", self._tags, line
            )
        ]
        return [
            *self._catalog.list_rhymes(self._answer_collection, self._tags, line),
            *(sentence for sentence in sentences if sentence.cost < UNRHYMED_COST),
        ]

    def _close_with_two_lines(self, lines: Lines) -> Closing:
        lead_ins = self._list_lead_ins(lines[-1])
        couplets = self.list_couplets()
        couplet_cost = 0 if rate_rhyme(*lines[-2:]) else COUPLET_COST
        costs = [couplet_cost + FIT_WEIGHT * couplet.cost for couplet in couplets]
        cost = min([*costs, *map(get_lead_in_cost, lead_ins)])
        return Closing(cost, [couplet.add_cost(couplet_cost) for couplet in couplets], lead_ins)

    def _list_lead_ins(self, line: str) -> list[LeadIn]:
        """Return the lead-ins whose sentence can end with a rhyme for line."""
        return [
            LeadIn(candidate, endings)
            for candidate in self._list_lead_in_lines(line)
            if (endings := self._list_endings(candidate.theme, line))
        ]

    def _list_endings(self, pattern: str, line: str) -> list[Candidate]:
        if pattern:
            return self._catalog.list_rhymes(f"endings/{pattern}", self._tags, line)
        return self._catalog.list_rhymes(self._answer_collection, self._tags | {"led"}, line)

    def _list_lead_in_lines(self, line: str) -> list[Candidate]:
        # A lead-in does not repeat a word of the line just before it.
        motifs = tuple(
            motif
            for statement in self._statements
            for motif in statement.motifs
            if motif.text.split()[-1] not in line and statement.kind is self._kind
        )
        general = self._catalog.list_candidates("answers/lead_ins", self._tags, motifs)
        return [
            candidate.add_cost(0 if candidate.theme else PLAIN_LEAD_IN_COST)
            for candidate in (*general, *self._list_topic_lead_ins())
        ]

    def _list_topic_lead_ins(self) -> list[Candidate]:
        return [] if self._kind.is_idea else self._list_topical_phrases("answers/topic_lead_ins")


def get_lead_in_cost(lead_in: LeadIn) -> float:
    ending_cost = min(ending.cost for ending in lead_in.endings)
    return LEAD_IN_COST + FIT_WEIGHT * lead_in.candidate.cost + ending_cost


def join_phrases(first: Candidate, second: Candidate) -> Candidate:
    return second._replace(
        template=f"{first.template}{LINE_SEPARATOR}{second.template}",
        lines=first.lines + second.lines,
        cost=first.cost + second.cost,
        words=first.words | second.words,
    )


def join_sentence(opening: Candidate, ending: Candidate, rhymed_line: str) -> Candidate:
    text = f"{opening.lines[0]} {ending.lines[0]}"
    cost = opening.cost + ending.cost + get_pairing_cost(rhymed_line, text) + get_fit_cost((text,))
    return Candidate(ending.template, (text,), cost, opening.words | ending.words, opening.theme)
