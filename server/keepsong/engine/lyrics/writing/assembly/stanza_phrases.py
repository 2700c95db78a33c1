"""The bank phrases that suit one stanza."""

import re
from collections.abc import Sequence
from functools import cached_property

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate, list_salient_words
from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.closings import LeadIn
from keepsong.engine.lyrics.writing.assembly.phrase_pairing import (
    join_phrases,
    keep_rhyming,
    remove_repetitions,
)
from keepsong.engine.lyrics.writing.assembly.stanza_tags import Tags, list_stanza_tags
from keepsong.engine.lyrics.writing.assembly.topic_phrases import (
    is_on_main_topic,
    list_topic_phrases,
)
from keepsong.engine.lyrics.writing.prosody import have_similar_length
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind

COMPOUND_PATTERN = re.compile(r",| (and|but) ")
ANSWER_AFTER_REMARK_COST = 2.0  # The two lines are separate thoughts.
JOINED_COUPLET_COST = 1.0  # A lead-in and an ending were not written for each other.
MAX_LEAD_IN_COUNT = 6
PLAIN_LEAD_IN_COST = 1.0  # Without a pattern, the two halves of the sentence fit loosely.


class StanzaPhrases:
    def __init__(self, statements: Sequence[Statement], catalog: PhraseCatalog) -> None:
        self.statements = statements
        self.catalog = catalog
        self._kind = statements[-1].kind
        self._answer_collection = f"answers/{self._kind.answer_kind}"
        self.tags = list_stanza_tags(statements)

    @cached_property
    def topic_phrases(self) -> list[Candidate]:
        """The phrases of any line count about the statements, cheapest first."""
        if self._kind.is_idea:
            return []
        return list_topic_phrases(self.statements, self.tags, self.catalog)

    def list_intros(self) -> list[Candidate]:
        return self.catalog.list_candidates("answers/intros", self._intro_tags)

    def list_rhyming_intros(self, line: str) -> list[Candidate]:
        """Return the intros that rhyme with line and have none of its content words."""
        intros = self.catalog.list_rhymes("answers/rhyming_intros", self._intro_tags, line)
        words = list_salient_words((line,))
        return [intro for intro in intros if intro.words.isdisjoint(words)]

    @cached_property
    def _intro_tags(self) -> Tags:
        return list_stanza_tags(self.statements[:1]) | (self.tags & {"hardship"})

    def list_tercets(self) -> list[Candidate]:
        return self.catalog.list_candidates("people/tercets", self.tags)

    def list_topic_tercets(self) -> list[Candidate]:
        """A tercet continues the sentence, so the whole statement must be on its topic."""
        is_compound = COMPOUND_PATTERN.search(self.statements[-1].text)
        return [] if is_compound else self._list_topic_phrases(line_count=3)

    def list_couplets(self) -> list[Candidate]:
        """Return the couplets that continue the thought of the statements."""
        is_last = self._kind in (StoryKind.WISH, StoryKind.ENDING)
        name = "bridge_couplets" if is_last else "verse_couplets"
        return [*self.catalog.list_section_phrases(name, self.tags), *self.topic_couplets]

    @cached_property
    def topic_couplets(self) -> list[Candidate]:
        """The couplets about the statements, or else lead-ins joined to endings that rhyme."""
        return self._list_topic_phrases(line_count=2) or [
            join_phrases(lead_in, ending).add_cost(JOINED_COUPLET_COST)
            for lead_in in self._list_topic_lead_ins()
            if lead_in.theme
            for ending in self._list_endings(lead_in.theme, lead_in.lines[0])
        ]

    def list_unrhymed_answers(self, line: str) -> list[Candidate]:
        remarks = [item for item in self._list_remarks() if have_similar_length(line, *item.lines)]
        return remarks or self.catalog.list_candidates(self._answer_collection, self.tags)

    def list_answers(self, line: str) -> list[Candidate]:
        answers = self.catalog.list_rhymes(self._answer_collection, self.tags, line)
        return [*answers, *keep_rhyming(self._list_remarks(), line)]

    def list_two_line_answers(self, line: str) -> list[Candidate]:
        if self._has_main_topic_couplets:
            return keep_rhyming(self._list_topic_phrases(line_count=2), line)
        return self.catalog.list_rhymes("answers/two_lines", self.tags, line)

    @cached_property
    def _has_main_topic_couplets(self) -> bool:
        """Such a couplet is better than two general lines, even if only those would rhyme."""
        return any(map(is_on_main_topic, self._list_topic_phrases(line_count=2)))

    def list_lead_ins(self, line: str) -> list[LeadIn]:
        """Return the lead-ins that follow line, and whose sentence can end with a rhyme for it."""
        topical = [
            LeadIn(item, remove_repetitions(self._list_endings(item.theme, line), item))
            for item in self._list_topic_lead_ins()
        ]
        general = [] if self._has_main_topic_couplets else self._list_general_lead_ins(line)
        return [item for item in general + topical if item.endings]

    def _list_general_lead_ins(self, line: str) -> list[LeadIn]:
        main_clauses = self._list_main_clauses(line)
        return [
            LeadIn(candidate, self._list_endings(candidate.theme, line))
            if candidate.theme
            else LeadIn(candidate.add_cost(PLAIN_LEAD_IN_COST), main_clauses)
            for candidate in self.catalog.list_candidates("answers/lead_ins", self.tags)
        ]

    def _list_main_clauses(self, line: str) -> list[Candidate]:
        """Return the answers to line that can end the sentence of a lead-in without a pattern."""
        answers = self.catalog.list_rhymes(self._answer_collection, self.tags | {"led"}, line)
        return [item._replace(lines=(item.lines[0].removeprefix("And "),)) for item in answers]

    @cached_property
    def lead_ins_after_aside(self) -> list[LeadIn]:
        """Each aside joined to each lead-in, with the rhymes for it."""
        return [
            LeadIn(join_phrases(aside._replace(cost=0), lead_in), endings)
            for lead_in in self._list_topic_lead_ins()
            if lead_in.theme
            for aside in self._list_asides()
            if (endings := self._list_endings(lead_in.theme, aside.lines[0]))
        ]

    def list_couplets_after_aside(self, line: str) -> list[Candidate]:
        """Return each aside about as long as line, joined to each couplet."""
        return [
            join_phrases(aside._replace(cost=0), couplet)
            for aside in self._list_asides()
            if have_similar_length(line, *aside.lines)
            for couplet in self._list_topic_phrases(line_count=2)
            if aside.words.isdisjoint(couplet.words)  # Or they would make one point twice.
        ]

    def _list_asides(self) -> list[Candidate]:
        return self._list_remarks() or self.catalog.list_candidates("answers/asides", self.tags)

    def _list_remarks(self) -> list[Candidate]:
        return [phrase for phrase in self._list_topic_lead_ins() if not phrase.theme]

    def _list_endings(self, pattern: str, line: str) -> list[Candidate]:
        """Return the rhymes for line that end pattern. Any answer can follow a remark."""
        if pattern:
            return self.catalog.list_rhymes(f"endings/{pattern}", self.tags, line)
        answers = self.catalog.list_rhymes(self._answer_collection, self.tags | {"remarked"}, line)
        return [answer.add_cost(ANSWER_AFTER_REMARK_COST) for answer in answers]

    def _list_topic_lead_ins(self) -> list[Candidate]:
        return self._list_topic_phrases(line_count=1)[:MAX_LEAD_IN_COUNT]

    def _list_topic_phrases(self, line_count: int) -> list[Candidate]:
        return [phrase for phrase in self.topic_phrases if len(phrase.lines) == line_count]
