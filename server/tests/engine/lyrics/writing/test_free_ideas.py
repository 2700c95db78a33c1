"""Free ideas, which are written for their purpose."""

import pytest

from benchmarks.lyrics_measures import list_lines
from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.lyrics.writing.stories.ideas.purposes import find_purpose
from tests.engine.lyrics.writing.helpers import FREE_IDEA, rewrite_story, write_song, write_text
from tests.engine.lyrics.writing.idea_helpers import ANONYMOUS_IDEA, IMAGES, build_idea_request


@pytest.mark.parametrize(
    ("subject", "mood", "expected"),
    [
        ("a song to help Ella fall asleep", "calm", "lullaby"),
        ("I want to ask her to marry me", "romantic", "proposal"),
        ("thank you to the nurses who cared for dad before he died", "heartfelt", "gratitude"),
        ("my hamster died", "playful", "grief"),
        ("my phone died again", "playful", "anecdote"),
        ("our first christmas without dad", "joyful", "grief"),
        ("the baby we lost", "heartfelt", "infant_loss"),
        ("telling my husband I'm pregnant", "playful", "expecting"),
        ("drifting apart from my best friend", "bittersweet", "goodbye"),
        ("our town after the flood", "heartfelt", "place"),
        ("losing my way", "uplifting", "optimism"),
        ("for my friend whose dad just died", "heartfelt", "comfort"),
        ("one year sober", "uplifting", "sobriety"),
        ("my brother is 2 years sober", "uplifting", "congratulations"),
        ("welcome baby Isla", "joyful", "newborn"),
        ("my sister just had a baby", "joyful", "congratulations"),
        ("our old dog", "bittersweet", "companion"),
        ("our old dog", "playful", "animal"),
        ("i hate mondays", "playful", "complaint"),
        ("an ode to my love of cheese", "playful", "ode"),
        ("living with depression", "playful", "struggle"),
        ("a farmer waiting for rain", "heartfelt", "portrait"),
        ("a song for our dog grooming shop", "joyful", "business"),
        ("dragon boat crew song", "uplifting", "team"),
        ("love song to my air fryer", "playful", "ode"),
        ("she didnt make the team", "uplifting", "encouragement"),
        ("dial up internet", "nostalgic", "reminiscence"),
        ("I hate doing laundry", "heartfelt", "complaint"),
        ("our old dog being put down tomorrow", "playful", "last_days"),
        ("my dad's last Christmas with us", "heartfelt", "last_days"),
        ("my brother who I haven't spoken to in ten years", "heartfelt", "estrangement"),
        ("finally left my ex and got my own place", "uplifting", "liberation"),
        ("my dad has dementia", "heartfelt", "fading"),
        ("a sock who lost his partner", "playful", "tale"),
        ("retirement road trip in our camper", "joyful", "celebration"),
        ("I burned thanksgiving dinner", "playful", "anecdote"),
        ("i finally learned to swim at 61", "uplifting", "optimism"),
        ("deploying on a friday", "playful", "anecdote"),
        ("save our branch library", "uplifting", "appeal"),
        ("selling my wedding dress", "bittersweet", "goodbye"),
        ("an old couple dancing at a wedding", "romantic", "romance"),
        ("my mother singing while she ironed", "nostalgic", "reminiscence"),
        ("my laptop died before the exam", "uplifting", "optimism"),
        ("the lullaby my mother sang", "nostalgic", "reminiscence"),
        ("dragon fruit is a scam", "playful", "anecdote"),
        ("mondays are actually great", "joyful", "celebration"),
        ("the day my husband came home from deployment", "heartfelt", "story"),
        ("for all the moms who lost a child", "heartfelt", "comfort"),
        ("teach the planets to 3rd graders", "joyful", "lesson"),
    ],
)
def test_subject_and_mood_select_the_purpose(subject, mood, expected):
    request = build_idea_request(subject, mood=mood)
    assert find_purpose(request).name == expected


def test_divorce_that_only_dates_the_subject_does_not_select_a_breakup():
    request = build_idea_request("my first marathon after my divorce")
    assert find_purpose(request).name != "breakup"


def test_message_selects_the_purpose():
    request = build_idea_request("five years", "", "Will you marry me?")
    assert find_purpose(request).name == "proposal"


def test_death_among_the_images_selects_grief():
    request = build_idea_request("our dog Max", "he died in June")
    assert find_purpose(request).name == "grief"


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ("A lullaby for my baby boy", "this lullaby is for my baby boy"),
        ("Thank you song for the nurses", "this one is for the nurses"),
        ("a song to say sorry for being late", "I want to say sorry for being late"),
        ("a song to get my twins to brush their teeth", "it's time to brush your teeth"),
        ("apology for eating the last cookie", "I'm sorry for eating the last cookie"),
        ("make a funny song roasting my dad", "this one is for my dad"),
        ("motivational gym song", ""),
        ("Write something sad", ""),
        ("i want a song that makes me feel powerful", ""),
        ("a song to fall asleep to", ""),
    ],
)
def test_subject_is_sung_without_the_request(subject, expected):
    assert rewrite_story(subject, mood="joyful", **ANONYMOUS_IDEA) == expected


def test_short_address_does_not_join_the_dedication():
    song = write_song(stories=["A lullaby for my son who won't sleep"], **FREE_IDEA)
    assert "This lullaby is for my son" in list_lines(song)


def test_relationship_alone_does_not_make_a_tribute():
    fields = {"recipient_name": "Vern", "relationship": "aunt", "mood": "calm"}
    assert find_purpose(build_idea_request("rain on a tin roof", **fields)).name == "stillness"


def test_diagnosis_is_not_sung_to_its_patient():
    assert "dementia" not in write_text(stories=["for my mum who has dementia"], **ANONYMOUS_IDEA)


def test_thanks_to_god_is_not_a_tribute():
    request = build_idea_request("a morning prayer", "", "Thank you Lord", mood="calm")
    assert find_purpose(request).name == "stillness"


def test_song_among_the_images_is_sung():
    assert "bird song" in rewrite_story("bird song, wet grass", IMAGES, **ANONYMOUS_IDEA)


def test_proposal_is_sung_to_the_recipient():
    story = "a song asking my boyfriend Ben to marry me"
    fields = {**ANONYMOUS_IDEA, "recipient_name": "Ben"}
    assert rewrite_story(story, **fields) == "I'm asking you to marry me"


def test_recipient_and_singer_become_we():
    text = write_text(stories=["My best friend and I don't talk anymore"], **ANONYMOUS_IDEA)
    assert "We don't talk anymore" in text


def test_third_party_of_the_subject_keeps_its_pronoun():
    stories = ["for my friend whose dad just died", "he taught us both to drive"]
    assert "He taught us both to drive" in write_text(stories=stories, **ANONYMOUS_IDEA)


def test_family_title_replaces_a_missing_name():
    song = write_song(stories=["missing my mum who passed away"], **ANONYMOUS_IDEA)
    assert list_lines(song, SectionKind.CHORUS)[0].endswith(", Mum")


def test_only_rhyming_answer_is_not_sung_twice():
    stories = ["I want to ask her to marry me", "", "Will you marry me?"]
    song = write_song(stories=stories, **ANONYMOUS_IDEA)
    lines = [*list_lines(song, SectionKind.VERSE), *list_lines(song, SectionKind.BRIDGE)]
    assert len(set(lines)) == len(lines)
