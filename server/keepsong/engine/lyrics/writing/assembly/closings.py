"""Closings: the bank lines of a stanza, held as alternatives until they are written."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.bank.phrases import Lines


@dataclass(frozen=True)
class LeadIn:
    """The first half of a sentence, and the rhyming lines that can end it."""

    candidate: Candidate
    endings: Sequence[Candidate]


@dataclass(frozen=True)
class Closing:
    """Up to three bank lines after the story lines, and optionally one before them."""

    cost: float
    phrases: Sequence[Candidate] = ()  # All of one line count.
    lead_ins: Sequence[LeadIn] = ()  # With an ending, each has that line count too.
    intros: Sequence[Candidate] = ()
    has_rhyme: bool = True

    @property
    def has_intro(self) -> bool:
        return bool(self.intros)

    @property
    def answer_length(self) -> int:
        """The number of bank lines after the story lines."""
        if self.lead_ins:
            return len(self.lead_ins[0].candidate.lines) + 1
        return len(self.phrases[0].lines) if self.phrases else 0

    @property
    def line_count(self) -> int:
        return self.has_intro + self.answer_length

    def add_cost(self, cost: float) -> "Closing":
        return replace(self, cost=self.cost + cost)

    def write_stanza(self, story_lines: Lines, picker: PhrasePicker) -> Lines:
        intro_lines = picker.pick_lines(self.intros)
        closing_lines = self._write_closing_lines(picker) if self.phrases or self.lead_ins else ()
        return (*intro_lines, *story_lines, *closing_lines)

    def _write_closing_lines(self, picker: PhrasePicker) -> Lines:
        endings_by_lead_in = {
            item.candidate.add_cost(min(map(picker.get_cost, item.endings))): item.endings
            for item in self.lead_ins
        }
        choice = picker.pick_candidate([*self.phrases, *endings_by_lead_in])
        if choice not in endings_by_lead_in:
            return choice.lines
        return choice.lines + picker.pick_lines(endings_by_lead_in[choice])
