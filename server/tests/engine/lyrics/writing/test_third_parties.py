"""Pronouns that the recipient shares with someone else in the story."""

import pytest

from tests.engine.lyrics.writing.helpers import BROTHER, TRAIT, rewrite_story


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("her daughter Lily is 3 and she loves dinosaurs", "and she loves dinosaurs"),
        ("aunt denise was waiting on the porch. she had a torch", "she had a torch"),
        ("her mom packed me a lunch because she knew i had none", "because she knew"),
        ("the waitress thought we were twins and she gave us cake", "and she gave us cake"),
    ],
)
def test_third_party_stays_the_subject(story, expected):
    assert expected in rewrite_story(story)


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("His grandad gave him a rod. He slept with it for a week", "you slept with it"),
        ("His coach cut him in June. He practiced every day", "you practiced every day"),
        ("my uncle brought pizza and we sat on the bed and he told a story", "you told a story"),
        ("He looks after my dad. He is so kind", "you are so kind"),
    ],
)
def test_recipient_becomes_the_subject_again(story, expected):
    assert expected in rewrite_story(story, **BROTHER)


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("She calls grandma every day. She is 94", "she is 94"),
        ("My daughter came early. Ana flew over. She was so tiny", "she was so tiny"),
        ("She introduced me to her friend Kate. She's now my wife", "she's now my wife"),
        ("Her teacher said she would never read. She was wrong", "she was wrong"),
        ("Her niece copies all she does. She even walks like her", "she even walks like you"),
    ],
)
def test_description_goes_to_the_person_it_suits(story, expected):
    assert expected in rewrite_story(story)


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("A cop stopped us. He asked Tom to wait and he gave him a mint", "you gave him a mint"),
        ("He was my uncle's lodger. He told him about me", "you told him about me"),
        ("we took him to meet santa and he pulled his beard", "you pulled his beard"),
    ],
)
def test_object_differs_from_its_subject(story, expected):
    assert expected in rewrite_story(story, **BROTHER)


def test_present_tense_in_a_memorial_is_about_the_living():
    story = "My daughter has her name. She asks about her all the time"
    assert "she asks about you" in rewrite_story(story, TRAIT, occasion="memorial")


def test_human_act_is_not_given_to_a_pet():
    story = "My dad said he didnt want a dog. He ended up cooking him eggs"
    expected = "my dad said he didn't want a dog | he ended up cooking you eggs"
    assert rewrite_story(story, recipient_name="Max", relationship="dog") == expected


def test_clause_with_an_uncertain_subject_is_left_out():
    story = "He takes care of his little cousin Ben. He has autism"
    assert rewrite_story(story, TRAIT, **BROTHER) == "you take care of your little cousin Ben"


def test_unlisted_name_is_no_candidate():
    story = "He bought a beat up Civic when he was 17"
    assert rewrite_story(story, **BROTHER).endswith("when you were 17")


def test_keepsake_belongs_to_the_person_who_died():
    story = "His dad passed last year and he wore his watch to every exam"
    assert "you wore his watch" in rewrite_story(story, **BROTHER)


def test_them_after_a_plural_noun_is_not_the_recipient():
    story = "They knit tiny hats for their cat and he hates them"
    assert rewrite_story(story, relationship="sibling").endswith("he hates them")


def test_companion_of_the_recipient_is_a_third_party():
    story = "my son was sad so he shot hoops with him"
    assert rewrite_story(story, **BROTHER).endswith("you shot hoops with him")


def test_subject_of_an_indirect_question_is_not_the_asker():
    assert (
        rewrite_story("the nurse asked if she was hungry") == "the nurse asked if you were hungry"
    )


def test_they_after_a_joint_subject_includes_the_recipient():
    story = "him and Marco took dads truck and they got it stuck"
    assert rewrite_story(story, **BROTHER).endswith("you two got it stuck")


def test_person_who_is_helped_owns_the_task():
    assert rewrite_story("she helped my aunt with her baby") == "you helped my aunt with her baby"


def test_newborn_is_not_the_subject_of_an_adults_act():
    assert rewrite_story("our son was born and he fainted", **BROTHER).endswith("you fainted")


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she taught my daughter to ride her bike", "ride her bike"),
        ("she carried my gran upstairs so she could see", "so she could see"),
        ("my mum loves her more than she loves me", "loves you more than she loves me"),
        ("she crashed my mum's car and she still doesn't know", "she still doesn't know"),
        ("her daughter drew on the wall and she framed it", "you framed it"),
        ("a cop pulled us over and she talked her way out", "you talked your way out"),
        ("as a little girl she wanted to be a vet", "you wanted to be a vet"),
        ("she rings my mum to ask how she is", "to ask how she is"),
        ("she found a boss as nice as she is", "as nice as you are"),
        ("gave my daughter her first haircut", "her first haircut"),
        ("Ana, Dave and I drove to Vegas", "you, Dave and I drove"),
    ],
)
def test_structure_of_the_sentence_decides_the_referent(story, expected):
    assert expected in rewrite_story(story)


def test_person_who_was_lost_is_not_a_living_recipient():
    story = "His dad helped him move in three weeks before we lost him"
    assert rewrite_story(story, **BROTHER).endswith("before we lost him")


def test_pronoun_in_an_event_addressed_to_the_recipient_is_someone_else():
    story = "you drove four hours when he dumped me"
    assert rewrite_story(story, recipient_name="Sam", relationship="friend") == story


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("you felt safe with her", "I felt safe with you"),
        ("you can hear her from the street", "I can hear you from the street"),
        ("you will love her", "people will love you"),
    ],
)
def test_pronoun_after_a_generic_you_is_the_recipient(story, expected):
    assert rewrite_story(story) == expected


def test_two_generic_pronouns_become_the_same_person():
    story = "you will always know where you stand with her"
    assert rewrite_story(story) == "I will always know where I stand with you"
