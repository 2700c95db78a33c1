import pytest

from tests.engine.lyrics.writing.helpers import MEMORY, TRAIT, WISH, rewrite_story


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("our trip to vegas", "I remember our trip to Vegas"),
        ("road trip to maine", "I remember the road trip to Maine"),
        ("camping in the rain", "I remember camping in the rain"),
        ("that time we missed the ferry", "I remember that time we missed the ferry"),
        ("when she fell in the pond", "I remember when you fell in the pond"),
        ("teaching me to bake", "I remember you teaching me to bake"),
        ("held my hand and sang to me", "you held my hand and sang to me"),
        ("took her to the zoo", "I took you to the zoo"),
        ("took her six years to finish", "it took you six years to finish"),
        ("the night we got locked out", "I remember the night we got locked out"),
        ("met at a bus stop", "we met at a bus stop"),
    ],
)
def test_memory_fragment_becomes_a_sentence(story, expected):
    assert rewrite_story(story, MEMORY) == expected


def test_no_subject_is_invented_for_a_memory():
    assert rewrite_story("cried when she moved to perth") == "cried when you moved to Perth"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("loves fishing, bad jokes, bbq", "you love fishing, bad jokes and BBQ"),
        ("likes unicorns rainbows and glitter", "you like unicorns, rainbows and glitter"),
        ("selfless, patient, wise", "you're selfless, patient and wise"),
        ("hardworking, loves tea", "you're hardworking, you love tea"),
        ("kind caring funny", "you're kind, caring and funny"),
        ("tinkers with radios", "you tinker with radios"),
        ("knows when to yell and when to hug", "you know when to yell and when to hug"),
        ("terrible driver", "you're a terrible driver"),
        ("best cook in the family", "you're the best cook in the family"),
        ("heart of gold", "you've got a heart of gold"),
        ("always singing in the car", "you're always singing in the car"),
        ("addicted to podcasts", "you're addicted to podcasts"),
        ("her biryani and her gossip", "I love your biryani and your gossip"),
        ("the way she laughs", "I love the way you laugh"),
        ("coffee, dogs, hiking", "here's to coffee, dogs and hiking"),
    ],
)
def test_trait_fragment_becomes_a_sentence(story, expected):
    assert rewrite_story(story, TRAIT) == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("that she gets the job", "I hope you get the job"),
        ("that her tomatoes win a prize", "I hope your tomatoes win a prize"),
        ("to hold her hand forever", "I want to hold your hand forever"),
        ("unlimited tuna", "I wish you unlimited tuna"),
        ("she gets the job", "I hope you get the job"),
        ("gets the job", "I hope you get the job"),
        ("hope she gets the job", "I hope you get the job"),
        ("to travel the world", "I want you to travel the world"),
        ("to see her more often", "I want to see you more often"),
        ("to grow old together", "I want us to grow old together"),
        ("for her to rest", "my wish is for you to rest"),
        ("health and happiness", "I wish you health and happiness"),
        ("fresh start", "I wish you a fresh start"),
        ("Liverpool to win the league", "I want Liverpool to win the league"),
        ("employment", "I wish you employment"),
        ("smooth sailing", "I wish you smooth sailing"),
        ("only good things", "I wish you only good things"),
        ("wishing her luck", "I'm wishing you luck"),
        ("so proud of her", "I'm so proud of you"),
        ("never stop dancing", "never stop dancing"),
        ("she deserves the world", "you deserve the world"),
    ],
)
def test_wish_fragment_becomes_a_sentence(story, expected):
    assert rewrite_story(story, WISH) == expected


def test_message_to_pass_on_is_said_directly():
    assert rewrite_story("tell her i kept it", WISH) == "I want you to know I kept it"


@pytest.mark.parametrize(
    ("story", "prompt_index", "expected"),
    [
        ("we slept in the car. best night ever", MEMORY, "we slept in the car, best night ever"),
        ("fed you until you burst", TRAIT, "fed you until you burst"),
        ("new job, new city, same idiot", WISH, "new job, new city, same idiot"),
        ("reunited with Grandad", WISH, "reunited with Grandad"),
        ("green lights all the way", WISH, "green lights all the way"),
        ("law school better watch out", WISH, "law school better watch out"),
        ("never puts on weight, so unfair", TRAIT, "you never put on weight, so unfair"),
        ("big school here we come", WISH, "big school here we come"),
        ("sleep well little guy", WISH, "sleep well little guy"),
        ("stay wild, little one", WISH, "stay wild, little one"),
        ("te quiero mucho", WISH, "te quiero mucho"),
        ("love at first sight, for me anyway", MEMORY, "love at first sight, for me anyway"),
        ("sees the best in people, even me", TRAIT, "you see the best in people, even me"),
    ],
)
def test_fragment_that_no_frame_suits_gets_none(story, prompt_index, expected):
    assert rewrite_story(story, prompt_index) == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("her visa comes through", "I hope your visa comes through"),
        ("put a ring on it", "I hope you put a ring on it"),
        ("hoping this year treats her well", "I'm hoping this year treats you well"),
        ("I wish she will find a flat", "I hope you will find a flat"),
        ("that she could see us now", "I wish you could see us now"),
        ("she turns 40 next week", "you turn 40 next week"),
    ],
)
def test_wish_is_told_from_a_fact(story, expected):
    assert rewrite_story(story, WISH) == expected


def test_anniversary_fragment_tells_how_it_began():
    assert rewrite_story("blind date", occasion="anniversary") == "it all began with a blind date"


@pytest.mark.parametrize(
    ("story", "prompt_index", "occasion", "expected"),
    [
        ("writing her thesis", MEMORY, "birthday", "I can picture it now, writing your thesis"),
        ("stuck in a lift", MEMORY, "anniversary", "here's how it began, stuck in a lift"),
        (
            "sunshine in human form",
            TRAIT,
            "memorial",
            "this is how I picture you, sunshine in human form",
        ),
    ],
)
def test_fragment_that_cannot_be_an_object_follows_a_clause(
    story, prompt_index, occasion, expected
):
    assert rewrite_story(story, prompt_index, occasion=occasion) == expected


def test_list_item_after_a_full_stop_shares_the_frame():
    story = "sleep lol. and a job in new york"
    assert rewrite_story(story, WISH) == "I wish you sleep and a job in New York"


def test_couple_started_out_as_what_they_were():
    story = "high school sweethearts"
    assert rewrite_story(story, occasion="anniversary") == f"we started out as {story}"


def test_wish_for_the_singers_own_anniversary_is_shared():
    fields = {"occasion": "anniversary", "relationship": "girlfriend"}
    assert rewrite_story("get married", WISH, **fields) == "I hope we get married"


def test_gerund_about_a_graduate_is_the_reason_for_pride():
    expected = "I'm proud of you for never giving up"
    assert rewrite_story("never giving up", TRAIT, occasion="graduation") == expected


@pytest.mark.parametrize(
    ("story", "occasion", "expected"),
    [
        ("took two buses every day", "graduation", "you took two buses every day"),
        ("scored her first goal", "birthday", "you scored your first goal"),
    ],
)
def test_milestone_without_a_subject_is_the_recipients(story, occasion, expected):
    assert rewrite_story(story, occasion=occasion) == expected


def test_warning_about_the_recipient_is_not_a_command_to_them():
    assert rewrite_story("dont touch her tongs", TRAIT) == "I know not to touch your tongs"


def test_participle_before_a_bare_noun_is_not_an_act():
    assert rewrite_story("iced coffee in january", TRAIT) == "here's to iced coffee in January"


def test_plural_noun_is_not_put_in_the_past_tense():
    assert "tamales every" in rewrite_story("tamales every christmas eve", occasion="memorial")


def test_wished_noun_that_ends_like_a_verb_gets_no_hope():
    assert "hope" not in rewrite_story("a year with no hospital visits", WISH)


def test_participle_after_a_comma_is_not_a_second_act():
    expected = "I found you behind a shed, covered in mud"
    assert rewrite_story("found her behind a shed, covered in mud") == expected


@pytest.mark.parametrize("story", ["naps for everyone", "ring please"])
def test_wish_that_may_be_a_noun_is_not_sung_as_an_action(story):
    assert "hope" not in rewrite_story(story, WISH)


@pytest.mark.parametrize(
    ("prompt_index", "expected"),
    [(MEMORY, "I remember rides on your motorbike"), (TRAIT, "you ride on your motorbike")],
)
def test_prompt_decides_whether_the_first_word_is_a_noun(prompt_index, expected):
    assert rewrite_story("rides on her motorbike", prompt_index) == expected


def test_relative_clause_stays_with_its_noun():
    story = "she kept every drawing we ever gave her"
    assert rewrite_story(story) == "you kept every drawing we ever gave you"
