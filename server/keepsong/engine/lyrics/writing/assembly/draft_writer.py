"""Writes out one plan, and fills it up to its length with bank lines."""

from collections.abc import Iterable, Sequence

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate
from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.choruses import write_chorus_tag, write_choruses
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.assembly.planning import (
    BRIDGE_INDEX,
    MAX_VERSE_COUNT,
    MAX_VERSE_LINES,
    MIN_VERSE_LINES,
    SongPlan,
)
from keepsong.engine.lyrics.writing.assembly.song_form import Draft, SongLength
from keepsong.engine.lyrics.writing.assembly.stanza_phrases import StanzaPhrases
from keepsong.engine.lyrics.writing.assembly.stanza_tags import Tags, list_stanza_tags
from keepsong.engine.lyrics.writing.assembly.stanzas import Stanza

MIN_VERSE_COUNT = 2
MAX_ADDED_COUPLET_COUNT = 4
FULL_BRIDGE_LINES = 4  # Only a long wish takes a bridge further.
VERSE_LINE_COST = 0.6  # For each line that a verse has before a couplet is added.
CONTINUATION_COST = 1.2  # A couplet after an answer adds less than one that leads into a story.
SECOND_ANSWER_COST = 6.0  # For a couplet after a verse that is already complete.
DELAYED_STORY_COST = 1.5  # For a song that does not open with the user's words.
IDEA_OPENER_BONUS = 1.5  # The subject of a free idea is often too bare to open a song.
MIN_MISSING_LINES_FOR_TAG = 4  # A tag adds a couplet to each of three choruses.


class DraftWriter:
    def __init__(self, plan: SongPlan, catalog: PhraseCatalog, picker: PhrasePicker) -> None:
        self._catalog = catalog
        self._picker = picker
        self._verse_plans = [
            stanzas
            for index in range(MAX_VERSE_COUNT)
            if (stanzas := plan.list_stanzas(index)) or index < MIN_VERSE_COUNT
        ]
        self._bridge_plan = plan.list_stanzas(BRIDGE_INDEX)
        self._opened_verse_indexes: set[int] = set()
        for _, stanza in plan.placements:
            picker.record_lines(stanza.story_lines)
        chorus, last_chorus = write_choruses(catalog, picker)
        self._draft = Draft(
            chorus=list(chorus),
            last_chorus=list(last_chorus),
            verses=[self._write_stanzas(stanzas) for stanzas in self._verse_plans],
            bridge=self._write_stanzas(self._bridge_plan),
        )

    def write_draft(self, length: SongLength) -> Draft:
        for index in range(len(self._draft.verses)):
            self._complete_verse(index)
        if not self._draft.bridge:
            self._extend_bridge()
        if self._count_missing_lines(length) > 0:
            self._draft.outro = self._pick_from("outros")
        if self._count_missing_lines(length) > 0:
            self._extend_bridge()
        if self._count_missing_lines(length) >= MIN_MISSING_LINES_FOR_TAG:
            chorus_lines = self._draft.chorus + self._draft.last_chorus
            tag = write_chorus_tag(chorus_lines, self._catalog, self._picker)
            self._draft.chorus.extend(tag)
            self._draft.last_chorus.extend(tag)
        for _ in range(MAX_ADDED_COUPLET_COUNT):
            if self._count_missing_lines(length) > 0:
                self._add_best_couplet(range(len(self._draft.verses)))
        return self._draft

    def _count_missing_lines(self, length: SongLength) -> int:
        return length.target_line_count - len(self._draft.list_lines())

    def _write_stanzas(self, stanzas: Sequence[Stanza]) -> list[str]:
        return [
            line
            for stanza in stanzas
            for line in stanza.closing.write_stanza(stanza.story_lines, self._picker)
        ]

    def _list_phrases(self, collection: str, tags: Tags = frozenset()) -> list[Candidate]:
        path = f"{self._catalog.context.directory}/{collection}"
        return self._catalog.list_candidates(path, tags)

    def _pick_from(self, collection: str) -> list[str]:
        return list(self._picker.pick_lines(self._list_phrases(collection)))

    def _complete_verse(self, index: int) -> None:
        verse = self._draft.verses[index]
        tags = frozenset({"later_verse" if index else "first_verse"})
        # A free idea opens with its theme's images, and not every one has a whole verse.
        needs_whole_verse = not verse and (index or "themed" not in self._catalog.context.tags)
        if needs_whole_verse and (whole_verses := self._list_phrases("verses", tags)):
            verse.extend(self._picker.pick_lines(whole_verses))
        while len(verse) < MIN_VERSE_LINES:
            self._add_best_couplet([index])

    def _add_best_couplet(self, verse_indexes: Iterable[int]) -> None:
        """Add the one couplet that best opens or continues any of the verses."""
        verses = self._draft.verses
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
        first_stanzas = self._verse_plans[index][:1]
        has_opening = any(item.closing.has_intro or not item.starts_story for item in first_stanzas)
        if has_opening or index in self._opened_verse_indexes:
            return []
        if self._catalog.context.is_idea:
            openers = self._list_phrases("openers") if index == 0 else []
            return [opener.add_cost(-IDEA_OPENER_BONUS) for opener in openers]
        tags = list_stanza_tags(first_stanzas[0].statements[:1]) if first_stanzas else frozenset()
        if index:
            return self._list_phrases("openers", tags)
        openers = self._list_phrases("openers", tags | {"first_verse"})
        return [opener.add_cost(DELAYED_STORY_COST * bool(first_stanzas)) for opener in openers]

    def _list_continuations(self, index: int) -> list[Candidate]:
        is_idea = self._catalog.context.is_idea
        # An empty verse of a free idea continues with the scenery of its subject.
        stanzas = self._verse_plans[index] or (self._verse_plans[0][:1] if is_idea else [])
        couplets = (
            StanzaPhrases(stanzas[-1].statements, self._catalog).list_couplets()
            if stanzas
            else self._list_phrases("verse_couplets")
        )
        is_complete = len(self._draft.verses[index]) >= MIN_VERSE_LINES and not is_idea
        cost = SECOND_ANSWER_COST if is_complete else CONTINUATION_COST
        return [couplet.add_cost(cost) for couplet in couplets]

    def _extend_bridge(self) -> None:
        if len(self._draft.bridge) >= FULL_BRIDGE_LINES:
            return
        couplets = (
            StanzaPhrases(self._bridge_plan[-1].statements, self._catalog).list_couplets()
            if self._bridge_plan
            else self._list_phrases("bridge_couplets")
        )
        self._draft.bridge.extend(self._picker.pick_lines(couplets))
