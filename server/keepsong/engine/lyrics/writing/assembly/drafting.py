"""Assembly of a whole song from its stories and the phrase bank."""

import random
from collections.abc import Sequence

from keepsong.engine.lyrics.model import Lyrics
from keepsong.engine.lyrics.rows import SungRow, parse_rows
from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.draft_writer import DraftWriter
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.assembly.planning import StoryOptions, plan_song
from keepsong.engine.lyrics.writing.assembly.song_context import SongContext
from keepsong.engine.lyrics.writing.assembly.song_form import Draft, SongLength
from keepsong.engine.lyrics.writing.assembly.stanzas import list_stanzas
from keepsong.engine.lyrics.writing.stories.model import Story
from keepsong.engine.safety.screening import find_violation

MAX_DRAFT_COUNT = 3
TEMPERATURE = 0.7
# Songs without stories differ only in their bank lines, so they sample them more evenly.
STORYLESS_TEMPERATURE = 1.1
# Tried in order until the song fits its length.
SYLLABLE_COSTS = (0.05, 0.3, 0.6, 1.0, 1.6, 2.2, 2.6, 3.0, 3.5, 4.5, 8.0, 50.0)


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
    return all(is_sung_once) and find_violation(text, context.name) is None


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
        plan = plan_song(options, syllable_cost, length.max_verse_count)
        picker = PhrasePicker(stream, TEMPERATURE if plan.placements else STORYLESS_TEMPERATURE)
        draft = DraftWriter(plan, catalog, picker).write_draft(length)
        if draft.fits(length):
            break
    return draft
