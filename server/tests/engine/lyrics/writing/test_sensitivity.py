"""Which requests get a gentle song, and what it may say."""

import re

import pytest

from keepsong.engine.lyrics.writing.stories.recipients.recipient import describe_recipient
from keepsong.engine.lyrics.writing.stories.tone.infants import is_infant
from keepsong.engine.lyrics.writing.stories.tone.memorials import correct_occasion, is_tragic
from keepsong.engine.lyrics.writing.stories.tone.sensitivity import find_sensitivity_tags
from tests.engine.lyrics.writing.helpers import SISTER, write_versions
from tests.support.text_stages import build_request

CHEERFUL_PATTERN = r"never stop|many more|cake|party|hooray|cheer|in store"


def find_tags(memory="", trait="", wish="", **fields):
    fields = {**SISTER, "mood": "heartfelt", **fields}
    request = build_request(stories=[memory, trait, wish], **fields)
    return find_sensitivity_tags(request, describe_recipient(request))


@pytest.mark.parametrize(
    ("trait", "kind"),
    [
        ("she paints her nails before chemo", "ill"),
        ("she doesnt always know my name", "memory_loss"),
        ("this may be her last birthday", "terminal"),
        ("her husband died last month", "bereaved"),
        ("we havent spoken in years", "estranged"),
        ("she writes from her deployment", "absent"),
        ("she just lost her job", "setback"),
    ],
)
def test_present_hardship_has_its_kind(trait, kind):
    assert find_tags(trait=trait) == {"gentle", "troubled", kind}


def test_quarrel_in_a_memory_is_no_estrangement():
    assert "gentle" not in find_tags(memory="we fell out over a boy and made up in a day")


@pytest.mark.parametrize("trait", ["her husband has dementia", "Her Peter is in the ICU"])
def test_illness_of_a_third_party_is_not_the_recipients(trait):
    assert find_tags(trait=trait) == {"gentle", "troubled"}


def test_forgetful_singer_is_no_memory_loss():
    assert "memory_loss" not in find_tags(memory="karaoke, I don't remember much of it")


def test_private_hardship_is_not_acknowledged():
    assert find_tags(wish="she has cancer but please don't mention it") == {"gentle"}


@pytest.mark.parametrize(
    "trait", ["on good days she hums along", "she used to have the loudest laugh"]
)
def test_hint_of_decline_makes_the_song_gentle(trait):
    assert find_tags(trait=trait) == {"gentle"}


@pytest.mark.parametrize(
    "wish", ["that she can manage a few steps by june", "that she isn't so frightened at night now"]
)
def test_hardship_in_everyday_words_makes_the_song_gentle(wish):
    assert find_tags("we baked bread", wish=wish) == {"gentle"}


@pytest.mark.parametrize(("mood", "expected"), [("bittersweet", "gentle"), ("playful", "cautious")])
def test_mood_decides_a_weak_hint(mood, expected):
    assert find_tags(trait="she is quieter now", mood=mood) == {expected}


def test_request_without_stories_is_ordinary():
    assert find_tags(mood="bittersweet", tempo="slow") == set()


@pytest.mark.parametrize(
    "trait",
    [
        "she beat cancer ten years ago",
        "she drove me to all my chemo",
        "she is a hospice nurse",
        "she has us dying of laughter",
        "she is a coffee addict",
    ],
)
def test_past_or_figurative_hardship_leaves_the_song_cheerful(trait):
    assert "gentle" not in find_tags(trait=trait)


def test_hardship_of_strangers_leaves_the_song_cheerful():
    assert "gentle" not in find_tags(trait="she visits people who are lonely")


@pytest.mark.parametrize("occasion", ["birthday", "graduation", "anniversary", "just_because"])
def test_gentle_song_has_no_cheerful_line(occasion):
    stories = ["we baked bread", "she is in a hospice", "one more summer"]
    text = write_versions(occasion=occasion, mood="joyful", tempo="fast", stories=stories, **SISTER)
    assert re.findall(CHEERFUL_PATTERN, text, re.IGNORECASE) == []


@pytest.mark.parametrize(
    "fields",
    [{"relationship": "my late husband"}, {"stories": ["", "", "Happy heavenly birthday"]}],
)
def test_birthday_of_someone_who_has_died_is_a_memorial(fields):
    assert correct_occasion(build_request(occasion="birthday", **fields)).occasion == "memorial"


@pytest.mark.parametrize(
    "fields",
    [
        {"relationship": "my late husband's sister"},
        {"relationship": "friend whose mum passed"},
        {"stories": ["And happy heavenly birthday to her twin"]},
        {"stories": ["Happy heavenly birthday, Grandpa"]},
        {"stories": ["Her dad is in heaven"]},
        {"relationship": "always late"},
        {"relationship": "our late arrival"},
        {"relationship": "my late husbands sister"},
        {"stories": ["Her heavenly birthday cake"]},
        {"stories": ["Happy heavenly birthday - Grandpa"]},
        {"stories": ["You're so old. I promise to visit your grave"]},
        {"stories": ["Dad, she has been so brave since you passed away"]},
        {"stories": ["She bakes for her twin. Happy heavenly birthday"]},
    ],
)
def test_birthday_is_kept_if_the_recipient_may_be_alive(fields):
    assert correct_occasion(build_request(occasion="birthday", **fields)).occasion == "birthday"


@pytest.mark.parametrize(
    ("story", "expected"), [("she was killed in a crash", True), ("we met by accident", False)]
)
def test_sudden_death_is_tragic(story, expected):
    request = build_request(occasion="memorial", stories=[story], **SISTER)
    assert is_tragic(request, describe_recipient(request)) is expected


def test_apology_in_the_wish_gets_no_cheerful_line():
    text = write_versions(stories=["", "", "I'm sorry I missed your wedding"], **SISTER)
    assert re.findall(CHEERFUL_PATTERN, text, re.IGNORECASE) == []


@pytest.mark.parametrize(
    ("story", "expected"), [("we had one afternoon", True), ("we had one day at Disney", False)]
)
def test_infant_is_recognized_without_the_word_baby(story, expected):
    request = build_request(occasion="memorial", relationship="son", stories=[story])
    assert is_infant(request) is expected


@pytest.mark.parametrize("occasion", ["birthday", "memorial"])
def test_prayer_gets_no_flippant_answer(occasion):
    text = write_versions(
        occasion=occasion, stories=["", "", "May Allah grant her Jannah"], **SISTER
    )
    assert re.findall(r"up there|show them how|fingers|magic wand", text) == []


def test_cautious_song_predicts_nothing():
    text = write_versions(mood="playful", stories=["", "she is quieter now", ""], **SISTER)
    assert re.findall(r"in store|next year|round the sun|hope you always will", text) == []


@pytest.mark.parametrize(
    ("story", "expected"),
    [("five months old, one dimple", True), ("he got his puppy at two months old", False)],
)
def test_infant_is_recognized_by_an_age_that_opens_an_answer(story, expected):
    request = build_request(occasion="memorial", relationship="son", stories=[story])
    assert is_infant(request) is expected
