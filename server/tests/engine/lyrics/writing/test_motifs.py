"""What a bank line may repeat from a story."""

import pytest

from tests.engine.lyrics.writing.helpers import MEMORY, TRAIT, WISH, list_statements


def list_motifs(story, prompt_index, **fields):
    statements = list_statements(story, prompt_index, **fields)
    return [motif for statement in statements for motif in statement.motifs]


def list_motif_texts(story, prompt_index, **fields):
    return [motif.text for motif in list_motifs(story, prompt_index, **fields)]


@pytest.mark.parametrize(
    ("story", "prompt_index", "expected"),
    [
        ("we missed our flight in vegas", MEMORY, "Vegas"),
        ("she let me drive a tractor", MEMORY, "the tractor"),
        ("she drove a tractor", MEMORY, "the time you drove a tractor"),
        ("we ate chips on the beach", MEMORY, "eating chips on the beach"),
        ("she used to line up her teddies", MEMORY, "the way you'd line up your teddies"),
        ("our trip to goa when the scooter broke down", MEMORY, "Goa"),
        ("she makes the best jollof", TRAIT, "your jollof"),
        ("she always has mints in her purse", TRAIT, "mints in your purse"),
        ("she checks my oil every time i visit", TRAIT, "the way you check my oil"),
        ("her 9 minute voice notes", TRAIT, "your voice notes"),
        ("she never gives up", TRAIT, "the way you never give up"),
        ("i hope she opens her own bakery", WISH, "your bakery"),
        ("i hope she grows lots of tomatoes", WISH, "more tomatoes"),
        ("i hope she becomes a vet", WISH, "life as a vet"),
        ("she is now a qualified midwife", TRAIT, "a midwife"),
        ("she makes pancakes shaped like dinosaurs", TRAIT, "your dinosaur pancakes"),
        ("she leaves sticky notes in my lunchbox", TRAIT, "sticky notes"),
        ("she wears red lipstick", TRAIT, "your red lipstick"),
        ("she knows every bus route", TRAIT, "bus routes"),
        ("she grills the best ribs", TRAIT, "your ribs"),
        ('she always says "big stretch"', TRAIT, '"big stretch"'),
        ("we all call her Bug", TRAIT, "Bug"),
        ("she took me to my first Cubs game", MEMORY, "the Cubs game"),
        ("she backed into my Buick", MEMORY, "my Buick"),
        ("she mends the boiler", TRAIT, "the boiler"),
        ("she charges my phone", TRAIT, "the way you charge my phone"),
        ("nobody makes gumbo like her", TRAIT, "gumbo"),
        ("blackpool 1977", MEMORY, "Blackpool"),
        ("nursing school", MEMORY, "nursing school"),
        ("we had a picnic at Tramore", MEMORY, "Tramore"),
        ("we met at a bus stop in the rain", MEMORY, "how we met at a bus stop"),
        ("she taught me to knit", MEMORY, "the way you taught me to knit"),
        ("i hope she gets a puppy", WISH, "that puppy"),
        ("the morning we got snowed in", MEMORY, "the morning we got snowed in"),
        ("her first hackathon", MEMORY, "your first hackathon"),
        ("oiling my hair with coconut oil", MEMORY, "you oiling my hair with coconut oil"),
        ("we found a fossil", MEMORY, "finding a fossil"),
        ("we argue about the thermostat", TRAIT, "the thermostat"),
        ("she hates mornings but loves pancakes", TRAIT, "pancakes"),
    ],
)
def test_motif_is_clear_away_from_its_story(story, prompt_index, expected):
    assert expected in list_motif_texts(story, prompt_index)


@pytest.mark.parametrize(
    "story",
    [
        "she brought pizza the night my divorce was final",
        "she had cancer. we sat in the garden",
        "we cried in the airport bathroom",
        "we went to paris and hated it",
        "she served in vietnam",
        "she gave up chocolate",
        "she is allergic to strawberries",
        "she doesn't like tacos",
        "she threw up on the ferry",
        "we found a dead bird",
        "she hates olives, pickles and jam",
        "she can't eat peanuts or shrimp",
        "we lived on food stamps",
        "she carried a grudge",
        "the day she moved away",
        "she fell off the trampoline",
        "she sprained her wrist at the roller rink",
        "the doctor checked her ribs",
        'she said "get out"',
    ],
)
def test_hardship_or_negative_statement_has_no_motif(story):
    assert list_motif_texts(story, MEMORY) == []


@pytest.mark.parametrize(
    "story",
    [
        "she is a peach",
        "she is a night owl",
        "she swims like a duck",
        "she is tiny but eats like a horse",
    ],
)
def test_figure_of_speech_names_no_thing(story):
    assert [text for text in list_motif_texts(story, TRAIT) if "the way" not in text] == []


def test_passive_verb_is_no_activity():
    motifs = list_motif_texts("locked out in galway in our slippers", MEMORY)
    assert [text for text in motifs if "locking" in text] == []


def test_action_keeps_the_place_that_its_verb_needs():
    motifs = list_motif_texts("she puts her freezing feet on my side of the bed", TRAIT)
    assert "the way you put your freezing feet" not in motifs


@pytest.mark.parametrize(
    ("story", "unexpected"),
    [
        ("A gentleman.", "the way you a gentleman"),
        ("she peels apples in one very long curly strip", "the way you peel apples"),
        ("she orders a salad and eats my chips", "the way you order a salad"),
        ("she knows every patients name", "the way you know every patients name"),
        ("she knows the weather wherever i am in the world", "the way you know the weather"),
        ("picnics on primrose hill", "the primrose hill"),
        ("she braids b4 school", "the way you braid B4 school"),
        ("she knows the capital of australia", "Australia"),
        ("she always leaves the porch light on", "the porch"),
        (
            "she picks up the phone at 3am for guys she barely knows",
            "the way you pick up the phone",
        ),
    ],
)
def test_incomplete_or_malformed_phrase_is_no_motif(story, unexpected):
    assert unexpected not in list_motif_texts(story, TRAIT)


@pytest.mark.parametrize(
    "story",
    [
        "she forgets a lot now",
        "she falls in the garden",
        "she cries in the kitchen",
        "she drinks wine every morning",
        "she struggles with stairs",
        "she plays alone these days",
        "she reads slowly now",
        "she takes ages on the stairs",
        "she lets me down",
    ],
)
def test_habit_that_may_be_a_trouble_is_no_motif(story):
    assert [text for text in list_motif_texts(story, TRAIT) if "the way" in text] == []


@pytest.mark.parametrize(
    "wish",
    [
        "i hope she comes home from dubai",
        "i hope the heron leaves her pond alone",
        "a printer that works",
        "a man with a boat",
        "india winning the world cup",
    ],
)
def test_thing_that_is_not_wished_for_is_no_motif(wish):
    assert list_motif_texts(wish, WISH) == []


@pytest.mark.parametrize(
    ("story", "prompt_index", "expected"),
    [
        ("she steals socks", TRAIT, "the way you steal socks"),
        ("she had pancakes at Costco", MEMORY, "pancakes"),
    ],
)
def test_prop_or_setting_is_not_the_most_salient_motif(story, prompt_index, expected):
    motifs = list_motifs(story, prompt_index)
    assert max(motifs, key=lambda motif: motif.salience).text == expected


def test_rare_thing_is_more_salient_than_a_common_one():
    (statement,) = list_statements("she loves coffee and pierogi", TRAIT)
    assert max(statement.motifs, key=lambda motif: motif.salience).text == "pierogi"


def test_gerund_with_an_unknown_agent_is_no_motif():
    [statement] = list_statements("sleeping on my keyboard", relationship="cat")
    assert [motif.text for motif in statement.motifs if "sleeping" in motif.text] == []
