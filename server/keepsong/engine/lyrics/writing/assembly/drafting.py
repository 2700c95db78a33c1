"""Assembly of a whole song from its stories and the phrase bank."""

from collections.abc import Sequence

from keepsong.engine.lyrics.model import Lyrics
from keepsong.engine.lyrics.writing.assembly.phrase_picker import (
    Candidate,
    PhraseCatalog,
    PhrasePicker,
    add_cost,
)
from keepsong.engine.lyrics.writing.assembly.planning import (
    MAX_BRIDGE_LINES,
    MAX_VERSE_LINES,
    SongPlan,
    StoryOptions,
    plan_song,
)
from keepsong.engine.lyrics.writing.assembly.song_form import Draft, SongLength
from keepsong.engine.lyrics.writing.assembly.stanzas import (
    Stanza,
    list_stanzas,
    list_topic_couplets,
    write_stanza,
)
from keepsong.engine.lyrics.writing.stories.model import Story

MIN_VERSE_COUNT = 2
MIN_VERSE_LINES = 4
# Tried in order until the song fits its length.
SYLLABLE_COSTS = (0.05, 0.3, 0.6, 1.0, 1.6, 2.2, 2.6, 3.0, 3.5, 4.5, 8.0, 50.0)
MOTIF_CHORUS_BONUS = 0.5
TOPIC_BONUS = 2.0


def assemble_lyrics(stories: Sequence[Story], catalog: PhraseCatalog, length: SongLength) -> Lyrics:
    options = [StoryOptions(story, list_stanzas(story, catalog)) for story in stories]
    for syllable_cost in SYLLABLE_COSTS:
        draft = DraftWriter(plan_song(options, syllable_cost), catalog).write_draft(length)
        if draft.fits(length):
            break
    return draft.build_lyrics()


class DraftWriter:
    """Writes out one plan, and fills it up with bank couplets."""

    def __init__(self, plan: SongPlan, catalog: PhraseCatalog) -> None:
        self._catalog = catalog
        self._picker = PhrasePicker()
        self._verse_plans = [*plan.verses, *[()] * (MIN_VERSE_COUNT - len(plan.verses))]
        for stanzas in (*plan.verses, plan.bridge):
            for stanza in stanzas:
                self._picker.record_lines(stanza.story_lines)
        self._draft = Draft(
            chorus=self._pick_chorus(),
            verses=[self._write_stanzas(stanzas) for stanzas in self._verse_plans],
            bridge=self._write_stanzas(plan.bridge),
        )

    def write_draft(self, length: SongLength) -> Draft:
        draft = self._draft
        has_opener = len(draft.verses[0]) < MIN_VERSE_LINES
        if has_opener:
            self._add_opener()
        while min(map(len, draft.verses)) < MIN_VERSE_LINES:
            self._extend_shortest_verse()
        if not draft.bridge:
            self._extend_bridge()
        additions = [self._add_outro, *([] if has_opener else [self._add_opener])]
        additions += [self._extend_bridge, *[self._extend_shortest_verse] * 4]
        for add_lines in additions:
            if len(draft.list_lines()) < length.target_line_count:
                add_lines()
        return draft

    def _pick_chorus(self) -> list[str]:
        candidates = (
            add_cost(chorus, -MOTIF_CHORUS_BONUS * ("<motifs>" in chorus.template))
            for chorus in self._catalog.list_candidates("choruses")
        )
        return list(self._picker.pick_lines(candidates))

    def _write_stanzas(self, stanzas: Sequence[Stanza]) -> list[str]:
        return [line for stanza in stanzas for line in write_stanza(stanza, self._picker)]

    def _pick_from(self, collection: str, others: Sequence[Candidate] = ()) -> list[str]:
        return list(self._picker.pick_lines([*self._catalog.list_candidates(collection), *others]))

    def _add_opener(self) -> None:
        if len(self._draft.verses[0]) < MAX_VERSE_LINES:
            self._draft.verses[0][:0] = self._pick_from("openers")

    def _add_outro(self) -> None:
        self._draft.outro = self._pick_from("outros")

    def _extend_bridge(self) -> None:
        if len(self._draft.bridge) < MAX_BRIDGE_LINES:
            self._draft.bridge.extend(self._pick_from("bridge_couplets"))

    def _extend_shortest_verse(self) -> None:
        verses = self._draft.verses
        index = min(range(len(verses)), key=lambda index: len(verses[index]))
        if len(verses[index]) < MAX_VERSE_LINES:
            verses[index].extend(self._pick_from("verse_couplets", self._list_topical(index)))

    def _list_topical(self, verse_index: int) -> list[Candidate]:
        """Return couplets on the topics of a verse or, in a free idea, of any verse."""
        statements = [
            statement
            for index, stanzas in enumerate(self._verse_plans)
            for stanza in stanzas
            for statement in stanza.statements
            if index == verse_index or statement.kind.is_idea
        ]
        couplets = list_topic_couplets(statements, self._catalog)
        return [add_cost(couplet, -TOPIC_BONUS) for couplet in couplets]
