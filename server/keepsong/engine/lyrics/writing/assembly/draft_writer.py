"""Writes out one plan, and fills it up to its length with bank lines."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.choruses import write_chorus_tag, write_choruses
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.assembly.planning import (
    BRIDGE_INDEX,
    MAX_VERSE_COUNT,
    SongPlan,
)
from keepsong.engine.lyrics.writing.assembly.song_form import Draft, SongLength
from keepsong.engine.lyrics.writing.assembly.stanza_phrases import StanzaPhrases
from keepsong.engine.lyrics.writing.assembly.stanzas import Stanza
from keepsong.engine.lyrics.writing.assembly.verse_filler import VerseFiller

MIN_VERSE_COUNT = 2
MAX_ADDED_COUPLET_COUNT = 4
FULL_BRIDGE_LINES = 4  # Only a long wish takes a bridge further.
MIN_MISSING_LINES_FOR_TAG = 4  # A tag adds a couplet to each of three choruses.


class DraftWriter:
    def __init__(self, plan: SongPlan, catalog: PhraseCatalog, picker: PhrasePicker) -> None:
        self._catalog = catalog
        self._picker = picker
        verse_plans = [
            stanzas
            for index in range(MAX_VERSE_COUNT)
            if (stanzas := plan.list_stanzas(index)) or index < MIN_VERSE_COUNT
        ]
        self._bridge_plan = plan.list_stanzas(BRIDGE_INDEX)
        for _, stanza in plan.placements:
            picker.record_lines(stanza.story_lines)
        chorus, last_chorus = write_choruses(catalog, picker)
        self._draft = Draft(
            chorus=list(chorus),
            last_chorus=list(last_chorus),
            verses=[self._write_stanzas(stanzas) for stanzas in verse_plans],
            bridge=self._write_stanzas(self._bridge_plan),
        )
        self._verse_filler = VerseFiller(self._draft.verses, verse_plans, catalog, picker)

    def write_draft(self, length: SongLength) -> Draft:
        for index in range(len(self._draft.verses)):
            self._verse_filler.complete_verse(index)
        if not self._draft.bridge:
            self._extend_bridge()
        self._fill_to_length(length)
        return self._draft

    def _fill_to_length(self, length: SongLength) -> None:
        if self._count_missing_lines(length) > 0:
            self._add_outro()
        if self._count_missing_lines(length) > 0:
            self._extend_bridge()
        if self._count_missing_lines(length) >= MIN_MISSING_LINES_FOR_TAG:
            self._add_chorus_tag()
        for _ in range(MAX_ADDED_COUPLET_COUNT):
            if self._count_missing_lines(length) > 0:
                self._verse_filler.add_best_couplet(range(len(self._draft.verses)))

    def _count_missing_lines(self, length: SongLength) -> int:
        return length.target_line_count - len(self._draft.list_lines())

    def _write_stanzas(self, stanzas: Sequence[Stanza]) -> list[str]:
        return [
            line
            for stanza in stanzas
            for line in stanza.closing.write_stanza(stanza.story_lines, self._picker)
        ]

    def _add_outro(self) -> None:
        outros = self._catalog.list_section_phrases("outros")
        self._draft.outro.extend(self._picker.pick_lines(outros))

    def _add_chorus_tag(self) -> None:
        chorus_lines = self._draft.chorus + self._draft.last_chorus
        tag = write_chorus_tag(chorus_lines, self._catalog, self._picker)
        self._draft.chorus.extend(tag)
        self._draft.last_chorus.extend(tag)

    def _extend_bridge(self) -> None:
        if len(self._draft.bridge) >= FULL_BRIDGE_LINES:
            return
        couplets = (
            StanzaPhrases(self._bridge_plan[-1].statements, self._catalog).list_couplets()
            if self._bridge_plan
            else self._catalog.list_section_phrases("bridge_couplets")
        )
        self._draft.bridge.extend(self._picker.pick_lines(couplets))
