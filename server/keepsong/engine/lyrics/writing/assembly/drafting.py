"""Assembly of a whole song from its stories and the phrase bank."""

import random
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import combinations

from keepsong.engine.errors import RequestRefusedError
from keepsong.engine.lyrics.model import Lyrics
from keepsong.engine.lyrics.writing.assembly.approval import can_be_approved, is_allowed
from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.draft_writer import DraftWriter
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.assembly.planning import StoryOptions, plan_song
from keepsong.engine.lyrics.writing.assembly.song_context import SongContext
from keepsong.engine.lyrics.writing.assembly.song_form import Draft, SongLength, choose_length
from keepsong.engine.lyrics.writing.assembly.stanzas import list_stanzas
from keepsong.engine.lyrics.writing.stories.model import Story
from keepsong.engine.request import SongRequest

NO_ALLOWED_DRAFT_MESSAGE = "We couldn't write a song around these words. Please reword this."
RETRY_COUNT = 2
TEMPERATURE = 0.7
# Songs without stories differ only in their bank lines, so they sample them more evenly.
STORYLESS_TEMPERATURE = 1.1
# Tried in order until the song fits its length.
SYLLABLE_COSTS = (0.05, 0.3, 0.6, 1.0, 1.6, 2.2, 2.6, 3.0, 3.5, 4.5, 8.0, 50.0)


def assemble_lyrics(
    request: SongRequest, stories: Sequence[Story], context: SongContext, stream: random.Random
) -> Lyrics:
    """Return lyrics that are sung unchanged once approved, or raise RequestRefusedError."""
    for draft in write_drafts(request, stories, context, stream):
        lyrics = draft.build_lyrics()
        if can_be_approved(lyrics, request.recipient_name):
            return lyrics
    # The last drafts have none of the user's words but the name or the idea's hook.
    field = "stories.0" if context.is_idea else "recipientName"
    raise RequestRefusedError("content_rejected", field, NO_ALLOWED_DRAFT_MESSAGE)


def write_drafts(
    request: SongRequest, stories: Sequence[Story], context: SongContext, stream: random.Random
) -> Iterator[Draft]:
    """Yield drafts with progressively fewer of the user's words."""
    length = choose_length(request)
    catalog = PhraseCatalog(context)
    options = [StoryOptions(story, list_stanzas(story, catalog)) for story in stories]
    yield write_fitting_draft(options, catalog, length, stream)
    options = [remove_refused_stanzas(item, request.recipient_name) for item in options]
    for _ in range(RETRY_COUNT):
        yield write_fitting_draft(options, catalog, length, stream)
    catalog = PhraseCatalog(
        replace(context, motif_slots={name: [] for name in context.motif_slots})
    )
    for omitted_count in range(len(options) + 1):
        for omitted_indexes in combinations(range(len(options)), omitted_count):
            remaining = [
                StoryOptions((), ()) if index in omitted_indexes else item
                for index, item in enumerate(options)
            ]
            yield write_fitting_draft(remaining, catalog, length, stream)


def remove_refused_stanzas(options: StoryOptions, recipient_name: str | None) -> StoryOptions:
    """A rewrite or a line break can make an innocent story read as abuse or a direction."""
    stanzas = [
        [stanza for stanza in alternatives if is_allowed(stanza.story_lines, recipient_name)]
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
