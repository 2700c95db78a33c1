"""Requests and songs for the composition tests."""

from functools import cache

from keepsong.engine.composition.composer import build_score, write_song
from keepsong.engine.lyrics.parser import parse_lyrics
from keepsong.engine.pronunciation.pronouncer import pronounce_lyrics
from tests.support import text_stages

FIRST_VERSE = """[Verse]
You taught me to swim at the lake
And I remember every mistake
I was seven and afraid of the deep
Now that's a memory I will keep
"""
SECOND_VERSE = """[Verse]
You laugh before the punchline
You turn the rain to sunshine
And you always burn the toast
It's the little things I love the most
I hope you finally see Japan
Go and wander while you can
Forty years and shining bright
So we're singing it tonight
"""
CHORUS = """[Chorus]
Siobhan, this day is yours
Throw open all the doors
The candles start to glow
We love you more than you know
"""
BRIDGE = """[Bridge]
And if the road gets long
You can carry this song
Wherever you may roam
It will bring you back home
"""
LYRICS = "\n".join((FIRST_VERSE, CHORUS, SECOND_VERSE, CHORUS, BRIDGE, CHORUS))
QUATRAIN_LYRICS = "\n".join((FIRST_VERSE, CHORUS, FIRST_VERSE, CHORUS, BRIDGE, CHORUS))


def build_request(hint=None, **fields):
    """Return a request that sings LYRICS as written lyrics, unless fields has other lyrics."""
    hints = [{"name": "Siobhan", "hint": hint}] if hint else []
    return text_stages.build_request(**{"approved_lyrics": LYRICS, **fields}, pronunciations=hints)


def pronounce_request(request):
    return pronounce_lyrics(parse_lyrics(request.verbatim_lyrics), request)


@cache
def create_song(seed=1, **fields):
    request = build_request(**fields)
    return write_song(pronounce_request(request), request, seed)


@cache
def create_score(seed=1, **fields):
    return build_score(create_song(seed, **fields))


def list_sections(score, kind):
    return [section for section in score.sections if section.kind == kind]


def list_lines(score):
    return [line for section in score.sections for line in section.lines]


def get_text(line):
    return " ".join(word.text for word in line.words)


def list_pitches(notes):
    return [note.pitch for note in notes]


def get_track(score, name):
    return next(track for track in score.tracks if track.name == name)


def select_notes(track, section):
    """Return the notes of track that start in section, allowing for human timing."""
    tolerance_seconds = 0.02
    return [
        note
        for note in track.notes
        if section.start_seconds <= note.start_seconds + tolerance_seconds < section.end_seconds
    ]


def describe_notes(notes, start_seconds):
    """Return notes in a form that compares equal wherever they occur in a song."""
    return [(round(note.start_seconds - start_seconds, 3), note.pitch) for note in notes]
