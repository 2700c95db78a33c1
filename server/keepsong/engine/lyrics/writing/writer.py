"""Entry points of the lyrics writer."""

import textwrap

from keepsong.engine.lyrics.model import Line, Lyrics, Section, SectionKind
from keepsong.engine.randomness import create_random_stream
from keepsong.engine.request import SongRequest

MAX_LINE_LENGTH = 40
STORY_LINE_COUNT = 4
COUPLETS = (
    ("I keep a shelf of moments", "And I take them down at night"),
    ("Some stories fade like photographs", "But this one holds the light"),
    ("I tried to fit it on a card", "But there was more to say"),
    ("The little things are what I keep", "They carry me all day"),
    ("If I could send the morning sun", "I'd leave it at your door"),
    ("I've told this tale a hundred times", "I'll tell it hundreds more"),
)
CHORUS_LINES = ("Every word of it is true", "Let it ring out clear and strong", "This is your song")


def write_lyrics(request: SongRequest, seed: int) -> Lyrics:
    """Return lyrics that depend only on seed and on request without its pronunciations."""
    couplets = create_random_stream(seed, "lyrics").sample(COUPLETS, len(COUPLETS))
    memory, trait, wish = (split_story(story) for story in (*request.stories, "", "", "")[:3])
    hook = write_name_line(request, request.recipient_name or "Friend").text
    chorus = build_section(SectionKind.CHORUS, [hook, *CHORUS_LINES])
    first_verse = build_section(SectionKind.VERSE, [*couplets[0], *(memory or couplets[1])])
    second_verse = build_section(SectionKind.VERSE, [*couplets[2], *(trait or couplets[3])])
    bridge = build_section(SectionKind.BRIDGE, wish or [*couplets[4], *couplets[5]])
    return Lyrics((first_verse, chorus, second_verse, chorus, bridge, chorus))


def write_name_line(request: SongRequest, name: str) -> Line:
    """Return one short line that contains name, for the pronunciation preview."""
    return Line(f"{name}, this song is for you")


def split_story(story: str) -> list[str]:
    lines = textwrap.wrap(story, MAX_LINE_LENGTH)[:STORY_LINE_COUNT]
    return [*lines, "And that is worth a song"] if len(lines) % 2 else lines


def build_section(kind: SectionKind, texts: list[str]) -> Section:
    return Section(kind, tuple(Line(text) for text in texts))
