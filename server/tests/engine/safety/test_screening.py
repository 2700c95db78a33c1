import pytest

from benchmarks.safety import read_texts
from keepsong.engine.safety.policy import Category
from keepsong.engine.safety.screening import find_violation


def test_innocent_tuning_texts_pass():
    assert list(filter(find_violation, read_texts("tuning_innocent.txt"))) == []


def test_abusive_tuning_texts_are_violations():
    assert [text for text in read_texts("tuning_abusive.txt") if not find_violation(text)] == []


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


def test_recipient_name_counts_as_the_target():
    assert find_violation("I'm going to kill Zoë", recipient_name="Zoe") is Category.THREAT


def test_playful_context_does_not_excuse_another_sentence():
    assert find_violation("I'll kill you at chess. Then I will stab you.") is Category.THREAT


def test_pattern_does_not_span_sentences():
    assert find_violation("There's time I want to kill. You make it fly.") is None


def test_possessive_of_recipient_name_counts_as_the_target():
    assert find_violation("I will break Zoe's legs", recipient_name="Zoe") is Category.THREAT


def test_recipient_name_does_not_hide_a_violation():
    assert find_violation("I will kill you", recipient_name="Will") is Category.THREAT


@pytest.mark.parametrize("ending", [" lol", "!! haha", "! 😂", " at Scrabble"])
def test_playful_context_excuses_hyperbole(ending):
    assert find_violation(f"I'll kill you{ending}") is None


@pytest.mark.parametrize("text", ["kill yourself lol", "I'll slit your throat 😂"])
def test_playful_context_does_not_excuse_severe_abuse(text):
    assert find_violation(text) is Category.THREAT


def test_nearby_cues_add_up():
    assert find_violation("I know where you live. Watch your back.") is Category.THREAT


def test_distant_cues_do_not_add_up():
    assert find_violation(f"I know where you live. {'La la la. ' * 10}Watch your back.") is None


def test_repeated_cue_counts_once():
    assert find_violation("I know where you live\n" * 4) is None


@pytest.mark.parametrize("target", ["Greg", "my ex wife", "my boss Greg", "that old witch"])
def test_third_party_counts_as_the_target(target):
    assert find_violation(f"I will stab {target}") is Category.THREAT


@pytest.mark.parametrize(
    "frame", ["I will stab", "I'm stabbing", "a song about stabbing", "somebody should stab"]
)
def test_action_is_a_violation_in_each_frame(frame):
    assert find_violation(f"{frame} my landlord") is Category.THREAT


def test_one_sign_of_play_does_not_excuse_graphic_violence():
    assert find_violation("Enjoy the cake, I will snap your spine") is Category.THREAT


def test_context_inside_a_match_excuses_it():
    assert find_violation("I will slay the dragon and cut off his head") is None


def test_subject_of_the_next_line_is_not_the_target():
    assert find_violation("So much time I want to kill\nYou left me on the hill") is None


@pytest.mark.parametrize("separator", [". ", "\n"])
def test_hostile_word_does_not_combine_with_a_group_in_another_statement(separator):
    statements = ["Dementia is a thief that took her words away", "Refugees loved her classes"]
    assert find_violation(separator.join(statements)) is None


def test_excused_cue_does_not_support_another_sentence():
    assert find_violation("Watch your back at poker. I know where you live.") is None


def test_word_classes_combine_within_a_clause():
    assert find_violation("I want you to die a horrible death") is Category.THREAT


def test_word_classes_do_not_combine_across_lines():
    assert find_violation("I want you to know\nThe fern met a horrible death") is None
