import pytest

from tests.engine.lyrics.writing.helpers import MEMORY, TRAIT, WISH, rewrite_story

WIFE = {"occasion": "anniversary", "relationship": "wife"}


@pytest.mark.parametrize(
    ("story", "prompt_index", "expected"),
    [
        ("Funny. Kind. Loud.", TRAIT, "you're funny, kind and loud"),
        ("good listener, great cook", TRAIT, "you're a good listener and a great cook"),
        ("Health. Wealth. Wine.", WISH, "I wish you health, wealth and wine"),
        ("less overtime, more pottery", WISH, "I wish you less overtime and more pottery"),
        ("Happy 80th! Many more", WISH, "happy 80th and many more"),
        ("puddles, yellow boots", MEMORY, "I remember puddles and yellow boots"),
    ],
)
def test_list_has_one_frame_and_a_final_conjunction(story, prompt_index, expected):
    assert rewrite_story(story, prompt_index) == expected


def test_afterthought_is_not_a_list_item():
    story = "ordinary Tuesdays, lots of them"
    assert rewrite_story(story, WISH) == f"I wish you {story}"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("coin tricks", "I love your coin tricks"),
        ("singing off key", "I love the way you sing off key"),
        ("bringing me tea", "thank you for bringing me tea"),
        ("would give you anything", "you would give anyone anything"),
        ("passion for teaching", "I love your passion for teaching"),
        ("phone calls", "I love your phone calls"),
        ("flowers every friday", "here's to flowers every Friday"),
        ("light up a room", "I love the way you light up a room"),
        ("honestly her pancakes", "I love your pancakes"),
        ("best hugs", "you give the best hugs"),
        ("everything", "I love everything you do"),
    ],
)
def test_bare_trait_belongs_to_the_recipient(story, expected):
    assert rewrite_story(story, TRAIT) == expected


@pytest.mark.parametrize(
    ("story", "prompt_index", "expected"),
    [
        ("first in our family to graduate", MEMORY, "you're the first in our family to graduate"),
        ("captain of the debate team", MEMORY, "you were the captain of the debate team"),
        ("homecoming queen", MEMORY, "you were the homecoming queen"),
        ("diagnosed with dyslexia at 9", MEMORY, "you were diagnosed with dyslexia at 9"),
        ("accepted into med school", TRAIT, "you were accepted into med school"),
        ("raised three kids", TRAIT, "I love that you raised three kids"),
        ("full scholarship", TRAIT, "I'm proud of your full scholarship"),
    ],
)
def test_fragment_about_a_graduate_keeps_its_voice(story, prompt_index, expected):
    assert rewrite_story(story, prompt_index, occasion="graduation") == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("art school in Glasgow", "here's to art school in Glasgow"),
        ("surgery goes well", "I hope the surgery goes well"),
        ("to keep being her", "I want you to keep being you"),
        ("own bakery", "here's to your own bakery"),
        ("peace", "I'm wishing you peace"),
        ("health and family first", "here's my wish for you, health and family first"),
    ],
)
def test_terse_wish_gets_a_frame_that_can_govern_it(story, expected):
    assert rewrite_story(story, WISH) == expected


def test_wished_thing_is_indefinite():
    assert rewrite_story("bigger greenhouse", WISH, **WIFE) == "here's to a bigger greenhouse"


def test_news_after_i_want_her_to_know_is_not_a_hope():
    story = "I want her to know that I am managing, that I have fixed the gate"
    assert "hope" not in rewrite_story(story, WISH)


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("used to cut my hair", "you used to cut my hair"),
        ("brought soup when i was sick", "you brought soup when I was sick"),
        ("riding on my shoulders", "I remember you riding on my shoulders"),
        ("first kiss in the rain", "I remember our first kiss in the rain"),
        ("sang at my wedding", "you sang at my wedding"),
        ("lost my passport in Rome", "lost my passport in Rome"),
        ("brought soup the day we moved in", "brought soup the day we moved in"),
        ("got matching tattoos", "we got matching tattoos"),
    ],
)
def test_omitted_subject_follows_from_the_act(story, expected):
    assert rewrite_story(story) == expected


def test_act_in_a_pets_memory_is_the_pets():
    assert rewrite_story("ate a whole cake", relationship="dog") == "you ate a whole cake"


@pytest.mark.parametrize(
    ("story", "expected"),
    [("high school", "it all began in high school"), ("a bar", "it all began at a bar")],
)
def test_setting_of_a_first_meeting_gets_its_preposition(story, expected):
    assert rewrite_story(story, **WIFE) == expected


def test_list_with_things_does_not_follow_you_were():
    story = "loud, gold shoes, rum cake and no filter"
    assert rewrite_story(story, TRAIT, occasion="memorial").startswith("this is how I picture you")


@pytest.mark.parametrize("story", ["thank you", "I love you"])
def test_short_message_is_introduced_and_not_repeated(story):
    assert rewrite_story(story, TRAIT) == f"I just want to say, {story}"


def test_part_of_a_named_day_takes_no_article():
    assert rewrite_story("christmas morning") == "I remember Christmas morning"


@pytest.mark.parametrize(
    "story",
    ["our beach trips every summer", "our lunch breaks in the car", "late night pizza runs"],
)
def test_plural_that_ends_a_compound_in_a_memory_is_a_noun(story):
    assert rewrite_story(story) == f"I remember {story}"


@pytest.mark.parametrize(
    "story",
    [
        "the car breaks down in Wales",
        "the cat walks on the piano",
        "our friendship dates back to 1999",
    ],
)
def test_present_verb_in_a_memory_is_kept(story):
    assert rewrite_story(story) == story


def test_verdict_on_a_memory_is_not_a_list_item():
    assert rewrite_story("rain, mud, best day ever") == "I remember rain, mud, the best day ever"


def test_added_noun_is_not_a_habit():
    assert rewrite_story("kids adore her, dogs too", TRAIT) == "kids adore you, dogs too"


def test_recalled_act_of_the_singer_needs_no_pronoun():
    assert rewrite_story("me teaching her to drive") == "I remember teaching you to drive"


def test_plural_before_a_school_year_is_no_possessive():
    assert (
        rewrite_story("being roommates freshman year") == "I remember being roommates freshman year"
    )


def test_noun_before_an_outcome_is_not_a_gift():
    assert (
        rewrite_story("good things to come her way", WISH) == "I want good things to come your way"
    )
