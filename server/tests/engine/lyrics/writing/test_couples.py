from tests.engine.lyrics.writing.helpers import PARENTS, TRAIT, rewrite_story


def test_each_member_is_named_once():
    expected = "Dad stood on Mum's foot | and she married him anyway"
    assert rewrite_story("he stood on her foot and she married him anyway", **PARENTS) == expected


def test_given_names_tell_the_members_apart():
    fields = {"recipient_name": "Mike and Jen", "relationship": "friends"}
    assert (
        rewrite_story("she always hides his sweets", TRAIT, **fields)
        == "Jen always hides Mike's sweets"
    )


def test_third_party_is_not_taken_for_a_member():
    story = "my uncle drove them home and he got lost"
    assert rewrite_story(story, **PARENTS) == "my uncle drove you home and he got lost"


def test_singer_does_not_remember_the_first_meeting():
    assert rewrite_story("they met at work", **PARENTS) == "I love that you met at work"


def test_time_since_the_wedding_is_not_the_beginning():
    assert rewrite_story("one year since their wedding", **PARENTS) == "one year since your wedding"
