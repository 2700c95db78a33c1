"""The bank phrases that suit one stanza."""

import re
from collections.abc import Sequence

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate
from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.closings import LeadIn
from keepsong.engine.lyrics.writing.assembly.stanza_tags import list_stanza_tags, list_stanza_topics
from keepsong.engine.lyrics.writing.bank.phrases import LINE_SEPARATOR
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.model import MotifKind

COMPOUND_PATTERN = re.compile(r",| (and|but) ")
NAMED_KINDS = (MotifKind.PLACE, MotifKind.TITLE)
TOPIC_BONUS = 3.0
PLAIN_LEAD_IN_COST = 1.0  # Without a pattern, the two halves of the sentence fit loosely.


class StanzaPhrases:
    def __init__(self, statements: Sequence[Statement], catalog: PhraseCatalog) -> None:
        self._statements = statements
        self._catalog = catalog
        self._kind = statements[-1].kind
        self._answer_collection = f"answers/{self._kind.answer_kind}"
        self.tags = list_stanza_tags(statements)
        if self._kind is StoryKind.WISH and "troubled" in catalog.context.tags:
            self.tags = self.tags - {"pleasant"} | {"hardship"}
        self._topics = list_stanza_topics(statements, self.tags)

    def list_intros(self) -> list[Candidate]:
        tags = list_stanza_tags(self._statements[:1]) | (self.tags & {"hardship"})
        return self._catalog.list_candidates("answers/intros", tags)

    def list_tercets(self) -> list[Candidate]:
        return self._catalog.list_candidates(
            f"{self._catalog.context.directory}/tercets", self.tags
        )

    def list_topic_tercets(self) -> list[Candidate]:
        """A tercet continues the sentence, so the whole statement must be on its topic."""
        is_compound = COMPOUND_PATTERN.search(self._statements[-1].text) or len(self._topics) > 1
        is_suitable = not (is_compound or self._kind.is_idea)
        return self._list_topical_phrases("people/topic_tercets") if is_suitable else []

    def list_couplets(self) -> list[Candidate]:
        """Return the couplets that continue the thought of the statements."""
        is_last = self._kind in (StoryKind.WISH, StoryKind.ENDING)
        name = "bridge_couplets" if is_last else "verse_couplets"
        collection = f"{self._catalog.context.directory}/{name}"
        return [*self._catalog.list_candidates(collection, self.tags), *self._list_topic_couplets()]

    def has_specific_couplets(self) -> bool:
        """Return whether some couplets are about the statements' topic or the idea's purpose."""
        return self._kind.is_idea or bool(self._list_topic_couplets())

    def _list_topic_couplets(self) -> list[Candidate]:
        return self._list_topical_phrases(f"{self._catalog.context.directory}/topic_couplets")

    def list_unrhymed_answers(self) -> list[Candidate]:
        return self._catalog.list_candidates(self._answer_collection, self.tags)

    def list_answers(self, line: str) -> list[Candidate]:
        return self._catalog.list_rhymes(self._answer_collection, self.tags, line)

    def list_two_line_answers(self, line: str) -> list[Candidate]:
        return self._catalog.list_rhymes("answers/two_lines", self.tags, line)

    def list_lead_ins(self, line: str) -> list[LeadIn]:
        """Return the lead-ins that follow line, and whose sentence can end with a rhyme for it."""
        # A lead-in does not repeat a name from the line just before it.
        motifs = tuple(
            motif
            for statement in self._statements
            for motif in statement.motifs
            if motif.kind in NAMED_KINDS and motif.text not in line and statement.kind is self._kind
        )
        general_lead_ins = self._catalog.list_candidates("answers/lead_ins", self.tags, motifs)
        return [
            LeadIn(candidate.add_cost(0 if candidate.theme else PLAIN_LEAD_IN_COST), endings)
            for candidate in (*general_lead_ins, *self._list_topic_lead_ins())
            if (endings := self._list_endings(candidate.theme, line))
        ]

    def list_lead_ins_after_aside(self) -> list[LeadIn]:
        """Return each aside joined to each lead-in on the topic, with the rhymes for the aside."""
        return [
            LeadIn(join_phrases(aside, lead_in), endings)
            for lead_in in self._list_topic_lead_ins()
            for aside in self._catalog.list_candidates("answers/asides", self.tags)
            if (endings := self._list_endings(lead_in.theme, aside.lines[0]))
        ]

    def _list_endings(self, pattern: str, line: str) -> list[Candidate]:
        if pattern:
            return self._catalog.list_rhymes(f"endings/{pattern}", self.tags, line)
        return self._catalog.list_rhymes(self._answer_collection, self.tags | {"led"}, line)

    def _list_topic_lead_ins(self) -> list[Candidate]:
        return [] if self._kind.is_idea else self._list_topical_phrases("answers/topic_lead_ins")

    def _list_topical_phrases(self, collection: str) -> list[Candidate]:
        if not self._topics:
            return []
        # Only a free idea can have several phrases on one topic.
        facts = frozenset(f"<{topic}>" for topic in self._topics if not self._kind.is_idea)
        return [
            candidate._replace(cost=candidate.cost - TOPIC_BONUS, facts=facts)
            for candidate in self._catalog.list_candidates(collection, self.tags | self._topics)
        ]


def join_phrases(first: Candidate, second: Candidate) -> Candidate:
    return second._replace(
        template=f"{first.template}{LINE_SEPARATOR}{second.template}",
        lines=first.lines + second.lines,
        cost=first.cost + second.cost,
        words=first.words | second.words,
    )
