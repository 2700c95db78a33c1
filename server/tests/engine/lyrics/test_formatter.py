from hypothesis import given, settings
from hypothesis import strategies as st

from keepsong.engine.lyrics.formatter import format_lyrics
from keepsong.engine.lyrics.model import Line, Lyrics, Section, SectionKind, Singer
from keepsong.engine.lyrics.parser import parse_lyrics

LINES = st.builds(
    Line,
    st.sampled_from(["Hold on (oh yeah)", "Born in 1987, Dr. Lee", "The bridge", "美玲, it's you"]),
    st.sampled_from([None, *Singer]),
)
SUNG_SECTIONS = st.builds(
    Section,
    st.sampled_from([kind for kind in SectionKind if kind is not SectionKind.INSTRUMENTAL]),
    st.lists(LINES, min_size=1, max_size=10).map(tuple),
)


def test_sections_have_headers_and_verses_have_numbers():
    lyrics = parse_lyrics("intro\n\nWe met\npre chorus\nhim: Hold on\n(solo)\nWe left")
    assert format_lyrics(lyrics).split("\n\n") == [
        "[Intro]",
        "[Verse 1]\nWe met",
        "[Pre-Chorus]\n[Male]\nHold on",
        "[Instrumental]",
        "[Verse 2]\nWe left",
    ]


@settings(derandomize=True, database=None, deadline=None)
@given(st.lists(SUNG_SECTIONS, max_size=8))
def test_parsing_inverts_formatting(sections):
    lyrics = Lyrics(tuple(sections))
    assert parse_lyrics(format_lyrics(lyrics)) == lyrics
