import pytest

from tests.engine.lyrics.writing.helpers import MEMORY, TRAIT, WISH, rewrite_story


@pytest.mark.parametrize(
    "story",
    ["lighting the candles", "falling asleep at my show", "telling the same joke every day"],
)
def test_act_of_an_unknown_agent_is_not_given_to_the_singer(story):
    assert rewrite_story(story).endswith(f", {story}")


@pytest.mark.parametrize(
    "story", ["getting lost in Lisbon", "picking plums", "laughing till we cried"]
)
def test_shared_act_is_the_singers_memory(story):
    assert rewrite_story(story) == f"I remember {story}"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("come home safe", "here's my wish for you, come home safe"),
        ("save me a seat", "here's all I ask, save me a seat"),
        ("thank you", "I just want to say, thank you"),
        ("i love you", "I just want to say, I love you"),
        ("proud of you", "I want you to know I'm proud of you"),
    ],
)
def test_wish_that_is_too_short_for_a_line_gets_an_introduction(story, expected):
    assert rewrite_story(story, WISH) == expected


@pytest.mark.parametrize(
    ("story", "prompt_index", "expected"),
    [
        ("slow cooked ribs", TRAIT, "I love your slow cooked ribs"),
        ("self taught, brave", TRAIT, "you're self taught and brave"),
        ("talks in the car", MEMORY, "I remember talks in the car"),
        ("work she loves", WISH, "I wish you work you love"),
    ],
)
def test_noun_phrase_that_starts_like_a_verb_gets_no_subject(story, prompt_index, expected):
    assert rewrite_story(story, prompt_index) == expected


@pytest.mark.parametrize("story", ["pay bump", "fly free"])
def test_wish_that_may_be_a_noun_or_a_command_follows_a_clause(story):
    assert rewrite_story(story, WISH) == f"here's my wish for you, {story}"


@pytest.mark.parametrize("lead_in", ["because", "the fact that", "honestly just that"])
def test_words_that_continue_the_prompt_are_not_sung(lead_in):
    story = f"{lead_in} she did it on her own"
    assert rewrite_story(story, TRAIT, occasion="graduation") == "you did it on your own"


def test_list_of_traits_and_things_follows_a_clause():
    story = "bossy, big heart, always late"
    assert rewrite_story(story, TRAIT) == f"this is how I see you, {story}"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("someone you can trust", "you're someone I can trust"),
        ("will drop everything for you", "you will drop everything for me"),
        ("never forgot your birthday", "you never forgot my birthday"),
    ],
)
def test_generic_you_in_a_fragment_is_the_singer(story, expected):
    assert rewrite_story(story, TRAIT) == expected


def test_recipient_can_be_both_subject_and_object_of_let():
    assert rewrite_story("didn't let fear stop her", TRAIT) == "you didn't let fear stop you"


def test_each_bare_noun_of_a_list_gets_its_article():
    assert rewrite_story("job, apartment, cat", WISH) == "I wish you a job, an apartment and a cat"


def test_infinitive_with_the_singer_as_object_is_the_recipients_act():
    story = "to stop worrying about us"
    assert rewrite_story(story, WISH) == f"I want you {story}"


def test_memorial_infinitive_with_an_unknown_subject_follows_a_clause():
    story = "to see how big the kids got"
    assert rewrite_story(story, WISH, occasion="memorial") == f"here's my wish, {story}"


@pytest.mark.parametrize(
    ("story", "prompt_index"),
    [("let me stay up past midnight", MEMORY), ("stuck with it for years", TRAIT)],
)
def test_ambiguous_verb_form_is_read_as_past_tense(story, prompt_index):
    assert rewrite_story(story, prompt_index) == f"you {story}"


def test_vocative_is_not_a_list_item():
    story = "all the happiness, idiot"
    assert rewrite_story(story, WISH) == f"I wish you {story}"


def test_adjective_and_noun_of_a_portrait_get_no_conjunction():
    story = "loud!! red lipstick"
    assert (
        rewrite_story(story, TRAIT, occasion="memorial")
        == "this is how I picture you, loud, red lipstick"
    )
