"""Assembly of a whole song from its stories and the phrase bank."""

import random
from collections.abc import Sequence

from keepsong.engine.lyrics.model import Lyrics
from keepsong.engine.lyrics.rows import SungRow, parse_rows
from keepsong.engine.lyrics.writing.assembly.catalog import Candidate, PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.closings import (
    list_stanza_tags,
    list_topic_couplets,
)
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.assembly.planning import (
    BRIDGE_INDEX,
    MAX_BRIDGE_LINES,
    MAX_VERSE_COUNT,
    MAX_VERSE_LINES,
    SongPlan,
    StoryOptions,
    plan_song,
)
from keepsong.engine.lyrics.writing.assembly.song_context import SongContext
from keepsong.engine.lyrics.writing.assembly.song_form import Draft, SongLength
from keepsong.engine.lyrics.writing.assembly.stanzas import Stanza, list_stanzas
from keepsong.engine.lyrics.writing.stories.model import Story
from keepsong.engine.safety.screening import find_violation

MAX_DRAFT_COUNT = 3
MIN_VERSE_COUNT = 2
MIN_VERSE_LINES = 4
MAX_VERSE_EXTENSION_COUNT = 4
# Tried in order until the song fits its length.
SYLLABLE_COSTS = (0.05, 0.3, 0.6, 1.0, 1.6, 2.2, 2.6, 3.0, 3.5, 4.5, 8.0, 50.0)
# A song that lacks this many lines gets a longer chorus instead of more general verse couplets.
MIN_SHORTFALL_FOR_CHORUS_TAG = 8
MOTIF_CHORUS_BONUS = 0.8


def assemble_lyrics(
    stories: Sequence[Story], context: SongContext, length: SongLength, stream: random.Random
) -> Lyrics:
    """Return lyrics that fit length and that are sung unchanged if they are sent back."""
    catalog = PhraseCatalog(context)
    options = [StoryOptions(story, list_stanzas(story, catalog)) for story in stories]
    for _ in range(MAX_DRAFT_COUNT):
        draft = write_fitting_draft(options, catalog, length, stream)
        if is_allowed(draft.list_lines(), context):
            break
        options = [remove_refused_stanzas(item, context) for item in options]
    return draft.build_lyrics()


def is_allowed(lines: Sequence[str], context: SongContext) -> bool:
    """Return whether lines pass the content policy, and none would be parsed as a direction."""
    text = "\n".join(lines)
    is_sung_once = (isinstance(row, SungRow) and row.play_count == 1 for row in parse_rows(text))
    return all(is_sung_once) and find_violation(text, context.slots["name"]) is None


def remove_refused_stanzas(options: StoryOptions, context: SongContext) -> StoryOptions:
    """A rewrite or a line break can make an innocent story read as abuse or a direction."""
    stanzas = [
        [stanza for stanza in alternatives if is_allowed(stanza.story_lines, context)]
        for alternatives in options.stanzas
    ]
    return StoryOptions(options.story, stanzas)


def write_fitting_draft(
    options: Sequence[StoryOptions],
    catalog: PhraseCatalog,
    length: SongLength,
    stream: random.Random,
) -> Draft:
    for syllable_cost in SYLLABLE_COSTS:
        plan = plan_song(options, syllable_cost)
        draft = DraftWriter(plan, catalog, PhrasePicker(stream)).write_draft(length)
        if draft.fits(length):
            break
    return draft


class DraftWriter:
    """Writes out one plan, and fills it up with bank couplets."""

    def __init__(self, plan: SongPlan, catalog: PhraseCatalog, picker: PhrasePicker) -> None:
        self._catalog = catalog
        self._picker = picker
        self._verse_plans = [
            stanzas
            for index in range(MAX_VERSE_COUNT)
            if (stanzas := plan.list_stanzas(index)) or index < MIN_VERSE_COUNT
        ]
        for _, stanza in plan.placements:
            picker.record_lines(stanza.story_lines)
        self._draft = Draft(
            chorus=self._pick_chorus(),
            verses=[self._write_stanzas(stanzas) for stanzas in self._verse_plans],
            bridge=self._write_stanzas(plan.list_stanzas(BRIDGE_INDEX)),
        )

    def write_draft(self, length: SongLength) -> Draft:
        draft = self._draft
        if self._needs_opener():
            draft.verses[0][:0] = self._pick_from("openers")
        while min(map(len, draft.verses)) < MIN_VERSE_LINES:
            self._extend_shortest_verse()
        if not draft.bridge:
            self._extend_bridge()
        if length.target_line_count - len(draft.list_lines()) >= MIN_SHORTFALL_FOR_CHORUS_TAG:
            draft.chorus.extend(self._pick_from("chorus_tags"))
        verse_extensions = [self._extend_shortest_verse] * MAX_VERSE_EXTENSION_COUNT
        for add_lines in (self._add_outro, self._extend_bridge, *verse_extensions):
            if len(draft.list_lines()) < length.target_line_count:
                add_lines()
        return draft

    def _needs_opener(self) -> bool:
        """Return whether the first verse is empty, or is a short statement of a free idea."""
        is_idea = all(stanza.statements[0].kind.is_idea for stanza in self._verse_plans[0])
        return is_idea and len(self._draft.verses[0]) < MIN_VERSE_LINES

    def _pick_chorus(self) -> list[str]:
        candidates = (
            chorus.add_cost(-MOTIF_CHORUS_BONUS * ("<motifs>" in chorus.template))
            for chorus in self._catalog.list_candidates("choruses")
        )
        return list(self._picker.pick_lines(candidates))

    def _write_stanzas(self, stanzas: Sequence[Stanza]) -> list[str]:
        return [
            line
            for stanza in stanzas
            for line in (*stanza.story_lines, *stanza.closing.write_lines(self._picker))
        ]

    def _pick_from(self, collection: str) -> list[str]:
        return list(self._picker.pick_lines(self._catalog.list_candidates(collection)))

    def _add_outro(self) -> None:
        self._draft.outro = self._pick_from("outros")

    def _extend_bridge(self) -> None:
        if len(self._draft.bridge) < MAX_BRIDGE_LINES:
            self._draft.bridge.extend(self._pick_from("bridge_couplets"))

    def _extend_shortest_verse(self) -> None:
        verses = self._draft.verses
        index = min(range(len(verses)), key=lambda index: len(verses[index]))
        if len(verses[index]) < MAX_VERSE_LINES:
            verses[index].extend(self._picker.pick_lines(self._list_verse_couplets(index)))

    def _list_verse_couplets(self, verse_index: int) -> list[Candidate]:
        """Return general couplets, and those on the verse's story or else on the earlier ones."""
        own_stanzas = self._verse_plans[verse_index]
        stanzas = own_stanzas or [item for plan in self._verse_plans[:verse_index] for item in plan]
        statements = [statement for stanza in stanzas for statement in stanza.statements]
        tags = list_stanza_tags(own_stanzas[-1].statements) if own_stanzas else frozenset()
        # A topic couplet makes sense only next to its story line, or as a free idea's scenery.
        is_adjacent = own_stanzas and len(self._draft.verses[verse_index]) < MIN_VERSE_LINES
        topical = [item for item in statements if is_adjacent or item.kind.is_idea]
        return [
            *self._catalog.list_candidates("verse_couplets", tags),
            *list_topic_couplets(topical, self._catalog),
        ]
