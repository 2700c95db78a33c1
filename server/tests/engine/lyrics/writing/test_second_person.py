import pytest

from tests.engine.lyrics.writing.helpers import (
    BROTHER,
    PARENTS,
    TRAIT,
    WISH,
    rewrite_story,
    write_text,
)


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("She always burns the toast", "you always burn the toast"),
        ("she cries at adverts", "you cry at adverts"),
        ("she dies laughing every time", "you die laughing every time"),
        ("she was my maid of honor", "you were my maid of honor"),
        ("she doesn't eat olives", "you don't eat olives"),
        ("she isn't afraid of anything", "you aren't afraid of anything"),
        ("she's obsessed with plants", "you're obsessed with plants"),
        ("she's always been my rock", "you've always been my rock"),
        ("she's taught me so much", "you've taught me so much"),
        ("she works hard, plays hard and naps harder", "you work hard, play hard and nap harder"),
        ("she thinks she can sing", "you think you can sing"),
        ("nobody makes lasagna like she does", "nobody makes lasagna like you do"),
        ("Isn't she amazing?", "aren't you amazing"),
        ("she microwaves her tea", "you microwave your tea"),
        ("color codes her notes", "you color code your notes"),
        ("she no longer smokes", "you no longer smoke"),
        ("she's deployed right now", "you're deployed right now"),
        ("Ana, who hates heights, climbs with me", "you, who hate heights, climb with me"),
        ("she, my mum and I cook on Sundays", "you, my mum and I cook on Sundays"),
        ("never once does she complain", "never once do you complain"),
    ],
)
def test_verbs_agree_with_you(story, expected):
    assert rewrite_story(story, TRAIT) == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she loves long walks and naps", "you love long walks and naps"),
        ("she gives the best hugs and kisses", "you give the best hugs and kisses"),
        ("she loves kids and works at a school", "you love kids and work at a school"),
        ("she runs marathons and rescues greyhounds", "you run marathons and rescue greyhounds"),
        ("she leaves me doodles on receipts", "you leave me doodles on receipts"),
        ("her kitchen smells like cinnamon", "your kitchen smells like cinnamon"),
    ],
)
def test_only_the_recipients_verbs_change(story, expected):
    assert rewrite_story(story, TRAIT) == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("i gave her flowers", "I gave you flowers"),
        ("i borrowed her bike", "I borrowed your bike"),
        ("dad always made her laugh", "Dad always made you laugh"),
        ("i drove her home in the snow", "I drove you home in the snow"),
        ("i saw her last week", "I saw you last week"),
        ("she makes her dresses herself", "you make your dresses yourself"),
        ("we had sleepovers at hers", "we had sleepovers at yours"),
        ("she deserves a life of her own again", "you deserve a life of your own again"),
        ("i called her crying", "I called you crying"),
        ("they wanted to hold her back", "they wanted to hold you back"),
        ("we spent her last birthday in rome", "we spent your last birthday in Rome"),
        ("i watched her dance in the rain", "I watched you dance in the rain"),
        ("i kept her company all night", "I kept you company all night"),
        ("she lets nobody tell her what to do", "you let nobody tell you what to do"),
        ("now hers is better", "now yours is better"),
    ],
)
def test_her_becomes_you_or_your_by_its_function(story, expected):
    assert rewrite_story(story) == expected


def test_me_and_the_recipient_become_you_and_i():
    assert rewrite_story("me and her got lost in rome") == "you and I got lost in Rome"


def test_generic_you_becomes_the_singer():
    assert rewrite_story("she makes you feel welcome") == "you make me feel welcome"


def test_pronoun_in_a_general_description_stays_general():
    expected = "you're someone who speaks their mind"
    assert rewrite_story("shes someone who speaks her mind") == expected


def test_quotation_is_not_rewritten():
    expected = 'you always say "she who dares wins"'
    assert rewrite_story("She always says “she who dares wins”") == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("his dog Bruno ate my hat and he barked all night", "and he barked all night"),
        ("he has a dog and he walks him at dawn", "you walk him at dawn"),
        ("his brother pushed him in and he never forgave him", "and you never forgave him"),
        ("we got a puppy and named him Scout", "named him Scout"),
        ("my son hated math until he met Tom", "until he met you"),
        ("he called my mum and she cried for an hour", "and she cried for an hour"),
    ],
)
def test_third_parties_keep_their_pronouns(story, expected):
    assert expected in rewrite_story(story, **BROTHER)


def test_they_for_the_recipient_and_one_other_becomes_you_two():
    story = "my dad didnt like him but now they go fishing"
    assert rewrite_story(story, **BROTHER).endswith("now you two go fishing")


def test_singular_they_becomes_you():
    story = "they love their friends and they dye their hair blue"
    assert rewrite_story(story, relationship="friend").endswith("you dye your hair blue")


def test_their_after_an_indefinite_pronoun_stays():
    story = "remembers how everyone takes their tea"
    assert rewrite_story(story, TRAIT, relationship="boss").endswith("everyone takes their tea")


def test_they_after_a_group_stays_when_the_recipient_is_named():
    story = "my parents visited and Ana cooked all day and they barely ate"
    stories = [story, "They leave the porch light on"]
    assert "they barely ate" in write_text(
        stories=stories, recipient_name="Ana", relationship="partner"
    )


def test_they_for_things_stays():
    story = "we built rockets and they always exploded"
    assert rewrite_story(story, relationship="friend").endswith("they always exploded")


def test_couple_is_addressed_together():
    assert rewrite_story("they built it themselves", **PARENTS) == "you built it yourselves"


def test_possessive_at_the_end_of_a_clause_is_not_a_verb():
    story = "she painted it while I was at my aunt's because I asked"
    assert "at my aunt's because" in rewrite_story(story, occasion="memorial")


def test_recipe_in_a_memorial_is_the_recipients():
    story = "i still make her scones"
    assert rewrite_story(story, occasion="memorial") == "I still make your scones"


def test_they_for_every_member_of_a_group_stays():
    story = "she makes every kid think they matter"
    assert rewrite_story(story, TRAIT) == "you make every kid think they matter"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("to see rome together", "I want you to see Rome together"),
        ("see rome together", "I hope you see Rome together"),
    ],
)
def test_singer_does_not_join_a_couples_future(story, expected):
    assert rewrite_story(story, WISH, **PARENTS) == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she looks after her little niece when she has nightmares", "when she has nightmares"),
        ("my mum was dying and she sat with her all night", "you sat with her all night"),
        ("our mum sold her bangles to pay the fees", "our mum sold her bangles"),
        ("her mum died and she misses her every day", "you miss her every day"),
        ("after Mom's stroke she moved back home", "you moved back home"),
        ("our mother drove a taxi to pay her fees", "our mother drove a taxi to pay the fees"),
        ("my mum loves her cooking", "my mum loves your cooking"),
        ("her mum caught us and she made us weed the garden", "she made us weed the garden"),
        ("i showed her the baby. she has her eyes", "she has your eyes"),
        ("she has a rabbit called Bun. she chewed through the cable", "she chewed through"),
    ],
)
def test_pronoun_shared_with_a_third_party_follows_the_verb(story, expected):
    assert expected in rewrite_story(story)


def test_subordinate_clause_with_an_uncertain_pronoun_is_left_out():
    story = "she rang my aunt every day because she felt guilty"
    assert rewrite_story(story) == "you rang my aunt every day"


def test_subject_is_repeated_after_a_negated_verb():
    expected = "you can't cook an egg | but you bring me coffee"
    assert rewrite_story("can't cook an egg but brings me coffee", TRAIT) == expected


def test_singer_is_not_made_the_subject_of_a_verb_before_me():
    story = "You sold your piano so I could go on the school trip and told me you never played it"
    assert "I told me" not in rewrite_story(story)


def test_thank_you_is_not_a_generic_you():
    assert rewrite_story("thank you Ana for all the lifts", WISH).startswith("thank you")


def test_clitic_before_a_state_stands_for_is():
    assert rewrite_story("she sings when shes shattered") == "you sing when you're shattered"


def test_verb_with_the_singer_as_object_does_not_get_the_singer_as_subject():
    assert "I danced" not in rewrite_story("she saved so i could have a party and danced with me")


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she did her last year from home", "you did your last year from home"),
        ("her reading glasses on a chain", "I remember your reading glasses on a chain"),
    ],
)
def test_her_before_an_ambiguous_noun_is_possessive(story, expected):
    assert rewrite_story(story) == expected


def test_you_that_is_described_is_the_recipient():
    story = "ur the only person i know who color codes her snacks"
    assert rewrite_story(story, TRAIT).startswith("you're the only person")


@pytest.mark.parametrize(
    ("story", "prompt_index", "expected"),
    [
        ("Wren stands up for people even when their voice shakes", TRAIT, "your voice shakes"),
        ("I hope they find people who get them", WISH, "people who get you"),
    ],
)
def test_they_that_cannot_be_the_group_is_the_recipient(story, prompt_index, expected):
    stories = ["They came out to me on a ski lift", "", ""]
    stories[prompt_index] = story
    assert (
        expected in write_text(stories=stories, recipient_name="Wren", relationship="kid").lower()
    )


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she knows when something is wrong and calls", "wrong and call"),
        ("she insists the map is wrong and keeps driving", "and keep driving"),
        ("she has a truck that barely runs and loves it", "runs and love it"),
        ("she calls when mom is sick and needs help", "and needs help"),
        ("she is someone who comes early and stays late", "and stays late"),
    ],
)
def test_verb_after_an_inner_clause_agrees_with_its_own_subject(story, expected):
    assert rewrite_story(story).endswith(expected)


def test_object_in_a_free_relative_clause_is_the_recipient():
    expected = "you always do what makes you happy"
    assert rewrite_story("he always does what makes him happy", **BROTHER) == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("he has his whole life ahead of him", "you have your whole life ahead of you"),
        ("he always has a pen on him", "you always have a pen on you"),
        ("he found work that excites him", "you found work that excites you"),
    ],
)
def test_later_object_without_a_third_party_is_the_recipient(story, expected):
    assert rewrite_story(story, **BROTHER) == expected


def test_you_after_an_impersonal_verb_is_the_recipient():
    story = "seems like yesterday you were learning to ride a bike"
    assert rewrite_story(story) == story


@pytest.mark.parametrize("act", ["walk across the stage", "fight for every grade"])
def test_her_before_a_watched_act_becomes_you(act):
    assert rewrite_story(f"I watched her {act}") == f"I watched you {act}"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("I will always have her back", "I will always have your back"),
        ("it's good to have her back", "it's good to have you back"),
    ],
)
def test_her_back_is_possessive_only_in_the_idiom(story, expected):
    assert rewrite_story(story) == expected


def test_object_of_a_later_verb_of_the_recipient_is_a_third_party():
    expected = "you found a stray and gave him a home"
    assert rewrite_story("he found a stray and gave him a home", **BROTHER) == expected


def test_her_before_the_subject_of_a_watched_act_becomes_your():
    assert rewrite_story("I watched her train leave") == "I watched your train leave"
