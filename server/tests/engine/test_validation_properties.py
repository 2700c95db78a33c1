"""Any text is either refused or converted to valid phones."""

import re

from hypothesis import given, settings
from hypothesis import strategies as st

from keepsong.engine.errors import RequestRefusedError
from keepsong.engine.lyrics.parser import parse_lyrics
from keepsong.engine.pronunciation.model import CONSONANTS, VOWELS
from keepsong.engine.pronunciation.pronouncer import pronounce_line, pronounce_lyrics
from keepsong.engine.validation import validate_request
from tests.support.text_stages import build_request

FRAGMENTS = [
    *" \n'’-.,:/()[]*$%&#0179",
    *"a I s in the love Niamh St May am th x2 Chorus Male repeat solo é ß 美 ー ь ع ½ 🎉".split(),
    *"x xx <br> </p> &amp; &#0; Spoken: Both: ft min A-".split(),
]
SEEDED = settings(derandomize=True, database=None, deadline=None, max_examples=300)


def generate_text(max_length):
    """Mix arbitrary characters with fragments that reach the parser's and reader's rules."""
    parts = st.lists(st.sampled_from(FRAGMENTS) | st.characters(), min_size=1, max_size=30)
    return parts.map(lambda texts: "".join(texts)[:max_length])


def assert_valid_words(words):
    for word in words:
        assert word.syllables
        assert all(re.fullmatch("[a-z']+", spoken.spelling) for spoken in word.spoken_words)
        for syllable in word.syllables:
            assert set(syllable.phones) <= VOWELS | CONSONANTS
            assert sum(phone in VOWELS for phone in syllable.phones) == 1


@SEEDED
@given(generate_text(200), st.booleans())
def test_any_line_yields_valid_phones(text, is_name):
    assert_valid_words(pronounce_line(text, names=[text] if is_name else []))


@SEEDED
@given(generate_text(200))
def test_sung_line_is_displayed_as_typed(text):
    line = f"{text} love"
    assert " ".join(word.text for word in pronounce_line(line)).split() == line.split()


@SEEDED
@given(generate_text(200), generate_text(12), st.just("") | generate_text(20))
def test_any_request_is_refused_or_yields_valid_phones(text, name, hint):
    request = build_request(
        approved_lyrics=f"{text}\nWe sing for {name} all through the night",
        pronunciations=[{"name": name, "hint": hint}],
    )
    try:
        validate_request(request)
    except RequestRefusedError:
        return
    for section in pronounce_lyrics(parse_lyrics(request.verbatim_lyrics), request):
        for line in section.lines:
            assert line.words
            assert_valid_words(line.words)
