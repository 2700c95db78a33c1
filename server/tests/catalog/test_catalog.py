import pytest
from pydantic import ValidationError

from keepsong.catalog.service import load_catalog
from keepsong.engine.lyrics.formatter import format_lyrics
from keepsong.engine.lyrics.stage import prepare_lyrics
from keepsong.engine.options import Era, Genre, Mood, Occasion, Tempo, Vocal
from keepsong.engine.request import MAX_NAME_LENGTH, MAX_STORY_COUNT, MAX_TITLE_LENGTH
from tests.support.text_stages import build_request

OCCASIONS = {occasion.id: occasion for occasion in load_catalog().occasions}


@pytest.fixture(params=Occasion)
def occasion(request):
    return OCCASIONS[request.param]


def is_request_valid(**fields):
    try:
        build_request(**fields)
    except ValidationError:
        return False
    return True


def test_catalog_needs_no_session(client):
    assert client.get("/catalog").json()["limits"]["maxStoryLength"] == 500


@pytest.mark.parametrize(
    ("list_name", "enum_class"),
    [("genres", Genre), ("moods", Mood), ("tempos", Tempo), ("vocals", Vocal), ("eras", Era)],
)
def test_every_sound_option_is_explained(list_name, enum_class):
    options = getattr(load_catalog(), list_name)

    assert sorted(option.id for option in options if option.description) == sorted(enum_class)


def test_occasion_has_a_prompt_for_each_story(occasion):
    assert len(occasion.prompts) == MAX_STORY_COUNT


def test_suggested_title_fits_the_longest_name(occasion):
    name = "N" * MAX_NAME_LENGTH

    title = occasion.title_template.format(name=name)

    assert name in title
    assert len(title) <= MAX_TITLE_LENGTH


def test_name_requirement_matches_request_validation(occasion):
    is_name_optional = is_request_valid(occasion=occasion.id, recipient_name=None)

    assert occasion.is_name_required is not is_name_optional


def test_lyrics_previewed_from_the_examples_are_sung_unchanged(occasion):
    stories = [prompt.example for prompt in occasion.prompts]
    fields = {"occasion": occasion.id, "stories": stories, **occasion.default_sound.model_dump()}
    preview = format_lyrics(prepare_lyrics(build_request(**fields), seed=1))

    sung_lyrics = prepare_lyrics(build_request(**fields, approved_lyrics=preview), seed=2)

    assert format_lyrics(sung_lyrics) == preview


def test_memorial_starts_slow_and_heartfelt():
    sound = OCCASIONS[Occasion.MEMORIAL].default_sound

    assert (sound.tempo, sound.mood) == (Tempo.SLOW, Mood.HEARTFELT)


def test_memorial_texts_have_no_exclamation_mark():
    assert "!" not in OCCASIONS[Occasion.MEMORIAL].model_dump_json()
