"""Lengthens verses with bank couplets before or after their stanzas."""

from collections.abc import Iterable, Sequence

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate
from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.assembly.planning import MAX_VERSE_LINES, MIN_VERSE_LINES
from keepsong.engine.lyrics.writing.assembly.stanza_phrases import StanzaPhrases
from keepsong.engine.lyrics.writing.assembly.stanza_tags import list_stanza_tags
from keepsong.engine.lyrics.writing.assembly.stanzas import Stanza

VERSE_LINE_COST = 0.6  # For each line that a verse has before a couplet is added.
CONTINUATION_COST = 1.2  # A couplet after an answer adds less than one that leads into a story.
SECOND_ANSWER_COST = 6.0  # For a couplet after a verse that is already complete.
DELAYED_STORY_COST = 1.5  # For a song that does not open with the user's words.
IDEA_OPENER_BONUS = 1.5  # The subject of a free idea is often too bare to open a song.


class VerseFiller:
    def __init__(
        self,
        verses: Sequence[list[str]],
        plans: Sequence[Sequence[Stanza]],
        catalog: PhraseCatalog,
        picker: PhrasePicker,
    ) -> None:
        """The methods modify verses in place. plans has the stanzas of each verse."""
        self._verses = verses
        self._plans = plans
        self._catalog = catalog
        self._picker = picker
        self._opened_verse_indexes: set[int] = set()

    def complete_verse(self, index: int) -> None:
        verse = self._verses[index]
        tags = frozenset({"later_verse" if index else "first_verse"})
        # A free idea opens with its theme's images, and not every one has a whole verse.
        if not verse and (index or "themed" not in self._catalog.context.tags):
            whole_verses = self._catalog.list_section_phrases("verses", tags)
            verse.extend(self._picker.pick_lines(whole_verses))
        for _ in range((MIN_VERSE_LINES - len(verse)) // 2):
            self.add_best_couplet([index])

    def add_best_couplet(self, verse_indexes: Iterable[int]) -> None:
        """Add the one couplet that best opens or continues any of the verses."""
        verses = self._verses
        indexes = [index for index in verse_indexes if len(verses[index]) < MAX_VERSE_LINES]
        # The shortest verse comes last, so it gets a couplet that suits several verses.
        placements = {
            couplet.add_cost(len(verses[index]) * VERSE_LINE_COST): (index, is_opener)
            for index in sorted(indexes, key=lambda index: -len(verses[index]))
            for is_opener in (True, False)
            for couplet in (self._list_openers if is_opener else self._list_continuations)(index)
        }
        if not placements:
            return
        couplet = self._picker.pick_candidate(placements)
        index, is_opener = placements[couplet]
        if is_opener:
            self._opened_verse_indexes.add(index)
            verses[index][:0] = couplet.lines
        else:
            verses[index].extend(couplet.lines)

    def _list_openers(self, index: int) -> list[Candidate]:
        first_stanzas = self._plans[index][:1]
        has_opening = any(item.closing.has_intro or not item.starts_story for item in first_stanzas)
        if has_opening or index in self._opened_verse_indexes:
            return []
        if self._catalog.context.is_idea:
            openers = self._catalog.list_section_phrases("openers") if index == 0 else []
            return [opener.add_cost(-IDEA_OPENER_BONUS) for opener in openers]
        tags = list_stanza_tags(first_stanzas[0].statements[:1]) if first_stanzas else frozenset()
        if index:
            return self._catalog.list_section_phrases("openers", tags)
        openers = self._catalog.list_section_phrases("openers", tags | {"first_verse"})
        return [opener.add_cost(DELAYED_STORY_COST * bool(first_stanzas)) for opener in openers]

    def _list_continuations(self, index: int) -> list[Candidate]:
        is_idea = self._catalog.context.is_idea
        # An empty verse of a free idea continues with the scenery of its subject.
        stanzas = self._plans[index] or (self._plans[0][:1] if is_idea else [])
        couplets = (
            StanzaPhrases(stanzas[-1].statements, self._catalog).list_couplets()
            if stanzas
            else self._catalog.list_section_phrases("verse_couplets")
        )
        is_complete = len(self._verses[index]) >= MIN_VERSE_LINES and not is_idea
        cost = SECOND_ANSWER_COST if is_complete else CONTINUATION_COST
        return [couplet.add_cost(cost) for couplet in couplets]
