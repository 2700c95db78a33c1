"""Written lyrics pass the content policy when the user approves them."""

import pytest

from keepsong.engine.errors import RequestRefusedError
from keepsong.engine.lyrics.writing.assembly import approval
from keepsong.engine.safety.policy import Category
from tests.engine.lyrics.writing.helpers import FREE_IDEA, SISTER, write_text

STORIES = ["we got lost in Rome", "she makes the best tacos", "I hope she sees Japan"]


@pytest.fixture
def refuse_words(monkeypatch):
    """Replace the content policy with one that refuses any text that has all the given words."""

    def set_words(*words):
        def find_violation(text, _recipient_name):
            return Category.THREAT if all(word in text for word in words) else None

        monkeypatch.setattr(approval, "find_violation", find_violation)

    return set_words


def test_one_of_two_stories_that_are_refused_together_is_omitted(refuse_words):
    refuse_words("Rome", "tacos")
    text = write_text(stories=STORIES, **SISTER)
    assert [word for word in ("Rome", "tacos", "Japan") if word in text] == ["tacos", "Japan"]


def test_lyrics_are_screened_with_their_section_headers(refuse_words):
    refuse_words("[Chorus]", "Rome")
    assert "Rome" not in write_text(stories=STORIES, **SISTER)


@pytest.mark.parametrize(
    ("fields", "expected_field"), [(SISTER, "recipientName"), (FREE_IDEA, "stories.0")]
)
def test_request_without_an_allowed_draft_is_refused(refuse_words, fields, expected_field):
    refuse_words("[Chorus]")
    with pytest.raises(RequestRefusedError) as error:
        write_text(stories=STORIES, **fields)
    assert (error.value.code, error.value.field) == ("content_rejected", expected_field)
