"""Entry points of the lyrics writer."""

import gc

from keepsong.engine.lyrics.model import Line, Lyrics
from keepsong.engine.lyrics.writing.assembly.drafting import assemble_lyrics
from keepsong.engine.lyrics.writing.assembly.song_context import build_song_context
from keepsong.engine.lyrics.writing.patterns.lazy_pattern import compile_lazy_patterns
from keepsong.engine.lyrics.writing.stories.analysis import analyze_stories
from keepsong.engine.lyrics.writing.stories.model import Story
from keepsong.engine.lyrics.writing.stories.recipients.recipient import describe_recipient
from keepsong.engine.lyrics.writing.stories.tone.memorials import correct_occasion
from keepsong.engine.lyrics.writing.warm_up import (
    WARM_UP_IDEA_REQUEST,
    WARM_UP_REQUEST,
    load_resources,
)
from keepsong.engine.options import Occasion
from keepsong.engine.randomness import create_random_stream
from keepsong.engine.request import SongRequest

RECIPIENT_GREETINGS = {
    Occasion.BIRTHDAY: "Happy birthday",
    Occasion.GRADUATION: "Congratulations",
    Occasion.MEMORIAL: "I remember you",
}


def load_writer() -> None:
    """Load and compile everything that the first songs would otherwise wait for."""
    gc.disable()  # Each collection would scan all that is loaded so far.
    try:
        load_resources()
        for request in (WARM_UP_REQUEST, WARM_UP_IDEA_REQUEST):
            write_lyrics(request, seed=0)
        compile_lazy_patterns()
        gc.freeze()  # The lexicons are permanent, and scanning them would pause a song for 150 ms.
    finally:
        gc.enable()


def write_lyrics(request: SongRequest, seed: int) -> Lyrics:
    """Return lyrics that depend only on seed and on request without its pronunciations."""
    request = correct_occasion(request)
    recipient = describe_recipient(request)
    stories = analyze_stories(request, recipient, create_random_stream(seed, "lyrics", "frames"))
    context = build_song_context(request, recipient, stories)
    # Two requests with one seed still get different phrases.
    stream = create_random_stream(seed, "lyrics", recipient.name, *list_statement_texts(stories))
    return assemble_lyrics(request, stories, context, stream)


def list_statement_texts(stories: list[Story]) -> list[str]:
    return [statement.text.lower() for story in stories for statement in story]


def write_name_line(request: SongRequest, name: str) -> Line:
    """Return one short line that ends with name, for the pronunciation preview."""
    if name.casefold() != (request.recipient_name or "").casefold():
        return Line(f"I'm singing of {name}")
    greeting = RECIPIENT_GREETINGS.get(request.occasion, "This one's for you")
    return Line(f"{greeting}, {name}")
