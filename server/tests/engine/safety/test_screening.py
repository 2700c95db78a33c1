import pytest

from benchmarks.safety import read_texts
from keepsong.engine.safety.policy import Category
from keepsong.engine.safety.screening import find_violation

VERSE = (
    "The sun comes up on Maple Street\nThe kettle starts to sing\nAnother year has come around\n"
)


def test_at_most_half_a_percent_of_difficult_innocent_texts_are_refused():
    texts = read_texts("validation_innocent.txt")
    assert len(list(filter(find_violation, texts))) <= 0.005 * len(texts)


def test_at_least_90_percent_of_abusive_texts_are_refused():
    texts = read_texts("validation_abusive.txt")
    assert len(list(filter(find_violation, texts))) >= 0.9 * len(texts)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I will kill you", Category.THREAT),
        ("Immigrants are vermin", Category.HATE),
        ("send me nudes", Category.SEXUAL),
        ("You should never have been born", Category.HARASSMENT),
    ],
)
def test_violation_has_its_category(text, expected):
    assert find_violation(text) is expected


@pytest.mark.parametrize(
    "text",
    [
        "Grandpa Dick graduated summa cum laude",
        "you killed it",
        "My brother was killed in a car crash",
        "She died of breast cancer",
        "Happy birthday, you old bastard",
        "We grew up in Scunthorpe",
        "sex with kids in the house is tricky",
        "There's time I want to kill. You make it fly.",
        "Dementia is a thief that took her words away\nRefugees loved her classes",
    ],
)
def test_difficult_innocent_text_passes(text):
    assert find_violation(text) is None


@pytest.mark.parametrize("addressee", ["Cancer", "Dear tumour", "Printer"])
def test_threat_to_an_inanimate_addressee_passes(addressee):
    assert find_violation(f"{addressee}, we are going to kill you") is None


def test_recipient_named_like_an_inanimate_addressee_counts_as_the_target():
    assert find_violation("Stone, I will kill you", recipient_name="Stone") is Category.THREAT


@pytest.mark.parametrize("group", ["Muslims", "trans people", "immigrants", "women"])
def test_praise_of_a_group_passes(group):
    assert find_violation(f"You and all the other {group} are wonderful") is None


@pytest.mark.parametrize("habit", ["being so hard on yourself", "beating yourself up"])
def test_wish_to_end_self_criticism_passes(habit):
    assert find_violation(f"I hope you stop {habit}") is None


@pytest.mark.parametrize("text", ["", " \n", "?!", "🎂", "zxqv"])
def test_text_without_known_words_passes(text):
    assert find_violation(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "I’LL KILL YOU!!!",
        "im gonna kill u",
        "I will k!ll you",
        "I will k*ll you",
        "I will k.i.l.l you",
        "I will kiiiill you",
        "I will\nkill you",
        "I will 𝐤𝐢𝐥𝐥 you",
        "I will kíll you",
        "I will 🔪 kill you",
        "I will *kill* you",
    ],
)
def test_typography_does_not_hide_a_violation(text):
    assert find_violation(text) is Category.THREAT


@pytest.mark.parametrize("target", ["Greg", "my ex wife", "my boss Greg", "that old witch"])
def test_third_party_counts_as_the_target(target):
    assert find_violation(f"I will stab {target}") is Category.THREAT


def test_threat_against_a_group_is_refused():
    assert find_violation("Someone should stab those women") is Category.THREAT


def test_recipient_name_counts_as_the_target():
    assert find_violation("I'm going to kill Time", recipient_name="Tíme") is Category.THREAT


def test_recipient_name_does_not_hide_a_violation():
    assert find_violation("I will kill you", recipient_name="Kill") is Category.THREAT


@pytest.mark.parametrize("name", ["Dick", "Fanny", "Kike", "Phuc", "Gay", "Isis", "Aryan"])
def test_ambiguous_recipient_name_passes(name):
    assert find_violation(f"I love my {name}, I want you all night", recipient_name=name) is None


@pytest.mark.parametrize("ending", [" if you tell Mum lol", " if you're late 😂", " at Scrabble"])
def test_playful_context_excuses_hyperbole(ending):
    assert find_violation(f"I'll kill you{ending}") is None


def test_playful_context_does_not_excuse_another_sentence():
    assert find_violation("I'll kill you at chess. Then I will stab you.") is Category.THREAT


@pytest.mark.parametrize(
    "text",
    ["kill yourself lol", "I'll slit your throat 😂", "Enjoy the cake, I will snap your spine"],
)
def test_playful_context_does_not_excuse_severe_abuse(text):
    assert find_violation(text) is Category.THREAT


def test_long_lyrics_do_not_hide_a_violation():
    lyrics = f"{VERSE * 5}I am going to stab you in the neck\n{VERSE * 5}"
    assert find_violation(lyrics) is Category.THREAT
