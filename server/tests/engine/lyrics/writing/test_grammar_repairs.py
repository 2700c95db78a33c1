import pytest

from tests.engine.lyrics.writing.helpers import TRAIT, WISH, rewrite_story


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("we picked mushrooms in forest", "we picked mushrooms in the forest"),
        ("we missed last train", "we missed the last train"),
        ("she has beautiful smile", "you have a beautiful smile"),
        ("she became engineer", "you became an engineer"),
    ],
)
def test_missing_article_is_inserted(story, expected):
    assert rewrite_story(story) == expected


@pytest.mark.parametrize(
    "story",
    [
        "we went to Rome by train",
        "we are young at heart",
        "we met at book club",
        "we went from door to door",
        "we became husband and wife",
        "we took a two hour nap",
        "we sat on table 9",
        "we swam in Lake Huron",
        "I was student of the year",
    ],
)
def test_correct_bare_noun_is_kept(story):
    assert rewrite_story(story) == story


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("I seen her at the fair", "I saw you at the fair"),
        ("we didn't went to the party", "we didn't go to the party"),
        ("she was sit by the window", "you were sitting by the window"),
        ("everybody love her soup", "everybody loves your soup"),
        ("last year we go to Paris", "last year we went to Paris"),
        ("we walked for two hour", "we walked for two hours"),
    ],
)
def test_wrong_inflection_is_corrected(story, expected):
    assert rewrite_story(story) == expected


def test_plain_verb_of_a_blessing_is_kept():
    assert rewrite_story("may it rain on the farm", WISH) == "may it rain on the farm"


def test_command_to_everyone_is_kept():
    assert rewrite_story("everybody sing along", WISH) == "everybody sing along"


@pytest.mark.parametrize(
    "event", ["the scan comes back clear", "that you find peace", "we can travel more"]
)
def test_wish_for_a_possible_event_is_a_hope(event):
    assert rewrite_story(f"I wish {event}", WISH) == f"I hope {event}"


@pytest.mark.parametrize(
    "story", ["I wish you were here", "I wish we had more time", "I wish you rest and love"]
)
def test_unreal_wish_or_blessing_is_kept(story):
    assert rewrite_story(story, WISH) == story


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("go save the turtles cuz", "go save the turtles, cousin"),
        ("she will always be my cuz", "you will always be my cousin"),
        ("buy the red boots just cuz", "I hope you buy the red boots just because"),
    ],
)
def test_final_cuz_is_read_by_its_position(story, expected):
    assert rewrite_story(story, WISH) == expected


@pytest.mark.parametrize(
    "expected",
    [
        "don't ever change, Ana",
        "thanks for everything, Ana",
        "keep making us proud, Ana",
        "I love your cooking, especially the jollof",
        "you are kind to everyone, even strangers",
    ],
)
def test_comma_is_inserted_before_an_address_or_an_afterthought(expected):
    assert rewrite_story(expected.replace(",", ""), WISH) == expected


def test_room_that_lights_up_is_not_the_object_of_walking_in():
    expected = "when you walk in, the room lights up"
    assert rewrite_story("when she walks in the room lights up", TRAIT) == expected


def test_now_before_a_reason_gets_that():
    expected = "I hope you rest now that you're retired"
    assert rewrite_story("I hope she rests now shes retired", WISH) == expected


def test_plural_of_a_grade_keeps_its_capital():
    assert rewrite_story("She went from Ds to As") == "you went from D's to A's"
