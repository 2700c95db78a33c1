import pytest

from tests.engine.lyrics.writing.helpers import TRAIT, WISH, rewrite_story


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("i hope nursing is everything she dreamed", "I hope nursing is everything you dreamed"),
        ("she found the ring I threw away", "you found the ring I threw away"),
        ("she was told she could never walk again", "you were told you could never walk again"),
    ],
)
def test_clause_without_that_stays_in_its_sentence(story, expected):
    assert rewrite_story(story) == expected


def test_past_time_joins_the_past_clause_of_a_run_on():
    story = "she loves the water last summer she learned to swim"
    assert rewrite_story(story) == "you love the water | last summer you learned to swim"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("Enjoy the cruise you two", "enjoy the cruise, you two"),
        ("keep shining my beautiful girl", "keep shining, my beautiful girl"),
        ("happy birthday you old goat", "happy birthday, you old goat"),
        ("thanks for everything mom", "thanks for everything, Mom"),
    ],
)
def test_final_term_of_address_gets_a_comma(story, expected):
    assert rewrite_story(story, WISH) == expected


def test_her_before_an_action_is_an_object():
    story = "i remember her playing doctor with her teddy bears"
    assert rewrite_story(story) == "I remember you playing doctor with your teddy bears"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        (
            "she loves her dog her garden and her bike",
            "you love your dog, your garden and your bike",
        ),
        ("she feeds the birds knows their names", "you feed the birds, know their names"),
    ],
)
def test_list_without_commas_gets_them(story, expected):
    assert rewrite_story(story, TRAIT) == expected


def test_compound_noun_in_a_list_gets_no_comma():
    assert rewrite_story("she loves wind chimes and jazz", TRAIT) == "you love wind chimes and jazz"


def test_object_that_is_also_an_endearment_gets_no_comma():
    assert rewrite_story("she always brings me honey", TRAIT) == "you always bring me honey"


@pytest.mark.parametrize(
    "story",
    ["we lost roughly one umbrella a month", "we practiced fades on every man in our family"],
)
def test_correct_sentence_gets_no_comma(story):
    assert rewrite_story(story) == story
