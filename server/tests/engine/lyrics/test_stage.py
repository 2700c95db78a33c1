import pytest

from keepsong.engine.errors import RequestRefusedError
from keepsong.engine.lyrics.formatter import format_lyrics
from keepsong.engine.lyrics.stage import prepare_lyrics
from keepsong.engine.options import Occasion
from tests.support.text_stages import build_request

STORIES = ["She taught me to swim at Zoë's lake when I was 7."]


def test_own_lyrics_are_sung_as_written():
    text = "[Chorus]\nHold on, we're nearly home\nHold on a little more"
    assert format_lyrics(prepare_lyrics(build_request(own_lyrics=text), seed=1)) == text


def test_row_that_repeats_the_title_is_not_sung():
    text = "[Chorus]\nHold on, we're nearly home\nHold on a little more"
    request = build_request(title="Nearly Home", own_lyrics=f"Nearly Home\n\n{text}")
    assert format_lyrics(prepare_lyrics(request, seed=1)) == text


@pytest.mark.parametrize("occasion", Occasion)
def test_approved_lyrics_equal_the_preview_for_any_seed(occasion):
    preview = prepare_lyrics(build_request(occasion=occasion, stories=STORIES), seed=1)
    request = build_request(
        occasion=occasion, stories=STORIES, approved_lyrics=format_lyrics(preview)
    )
    assert prepare_lyrics(request, seed=2) == preview


def test_refused_request_gets_no_lyrics():
    with pytest.raises(RequestRefusedError):
        prepare_lyrics(build_request(stories=["I will kill you"]), seed=1)
