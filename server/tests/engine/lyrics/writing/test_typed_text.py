import pytest

from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from tests.engine.lyrics.writing.helpers import rewrite_story


@pytest.mark.parametrize(
    "story",
    [
        "She doesn't like Mondays in Paris.",
        "she doesnt like mondays in paris",
        "SHE DOESN'T LIKE MONDAYS IN PARIS!!!",
        "She Doesn’t Like Mondays In Paris",
        "she  doesn't\u00a0like mondays in paris 😂😂 lol",
        "ok so she DOESNT like mondays in paris :)",
        "- she doesn't like mondays in paris https://example.com #mood",
    ],
)
def test_typing_style_does_not_change_the_words(story):
    assert rewrite_story(story) == "you don't like Mondays in Paris"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("im so glad u came", "I'm so glad you came"),
        ("ur the best at ur job", "you're the best at your job"),
        ("your the best listener", "you're the best listener"),
        ("ill never forget it", "I'll never forget it"),
        ("she was ill for a week", "you were ill for a week"),
        ("its always sunny there", "it's always sunny there"),
        ("we danced at my cousins wedding", "we danced at my cousin's wedding"),
        ("she came w/ soup & bread", "you came with soup and bread"),
        ("she ❤️ old movies", "you love old movies"),
        ("she keeps her friends close", "you keep your friends close"),
        ("she got a full nights sleep", "you got a full night's sleep"),
        ("she never angry with me", "you're never angry with me"),
        ("she woke up at 5 am", "you woke up at 5am"),
        ("she did my braids b4 school", "you did my braids before school"),
        ("she always got a's", "you always got A's"),
        ("she was 40 min late", "you were 40 minutes late"),
        ("she gave me her fathers watch", "you gave me your father's watch"),
        ("we finish each others crosswords", "we finish each other's crosswords"),
        ("she knew every kids name", "you knew every kid's name"),
    ],
)
def test_shorthand_is_written_out(story, expected):
    assert rewrite_story(story) == expected


@pytest.mark.parametrize(
    ("typo", "expected"),
    [
        ("freind", "friend"),
        ("suprise", "surprise"),
        ("choclate", "chocolate"),
        ("partyyy", "party"),
    ],
)
def test_typing_error_is_corrected(typo, expected):
    assert rewrite_story(f"she loved the little {typo}") == f"you loved the little {expected}"


@pytest.mark.parametrize("word", ["jollof", "arepas", "pierogi", "biryani", "matcha", "adobo"])
def test_unfamiliar_word_is_not_corrected(word):
    assert rewrite_story(f"she makes the best {word}") == f"you make the best {word}"


def test_emoji_between_list_items_separate_them():
    assert rewrite_story("she loves cats 🐱 wine 🍷 books 📚") == "you love cats, wine and books"


def test_run_on_is_divided_between_clauses():
    story = "we drove to wales in her van she fixed the door with tape then we ate chips outside"
    assert rewrite_story(story).split(" | ") == [
        "we drove to Wales in your van",
        "you fixed the door with tape",
        "then we ate chips outside",
    ]


def test_final_so_is_not_taken_for_a_connector():
    assert rewrite_story("she never says i told u so") == "you never say I told you so"


def test_title_of_function_words_keeps_its_capitals():
    assert rewrite_story("She sang My Way at every party") == "you sang My Way at every party"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("we met threw old friends", "we met through old friends"),
        ("we had a amazing day an she cried", "we had an amazing day and you cried"),
        ("she is the funniest person i no", "you are the funniest person I know"),
        ("she made me to feel at home", "you made me feel at home"),
        ("we have been friends since 15 years", "we have been friends for 15 years"),
    ],
)
def test_common_usage_error_is_corrected(story, expected):
    assert rewrite_story(story) == expected


@pytest.mark.parametrize(
    "story",
    ["we rode a unicycle", "we took a one hour nap", "we have been friends since 5 years old"],
)
def test_correct_usage_that_resembles_an_error_is_kept(story):
    assert rewrite_story(story) == story


def test_sentence_that_starts_after_the_word_limit_is_not_read():
    sentences = split_sentences("we ran. we swam far. we slept", max_sentence_start=3)
    assert sentences == [["we", "ran"], ["we", "swam", "far"]]


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she fixes everything, incl. our toaster", "you fix everything, including our toaster"),
        ("we met on Sept. 3rd at noon", "we met on September 3rd at noon"),
        ("she is my no. 1 fan", "you are my number one fan"),
        ("she got her Ph.D. last year", "you got your PhD last year"),
    ],
)
def test_period_of_an_abbreviation_does_not_end_the_sentence(story, expected):
    assert rewrite_story(story) == expected


@pytest.mark.parametrize(("typo", "expected"), [("nigjt", "night"), ("peopke", "people")])
def test_adjacent_key_is_corrected(typo, expected):
    assert rewrite_story(f"she loved the quiet {typo}") == f"you loved the quiet {expected}"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she walked me down the isle", "you walked me down the aisle"),
        ("she thought me how to ride a bike", "you taught me how to ride a bike"),
        ("she called form the airport", "you called from the airport"),
    ],
)
def test_wrong_real_word_is_corrected(story, expected):
    assert rewrite_story(story) == expected


def test_acronym_is_not_read_as_a_possessive_name():
    assert split_sentences("His ALS is worse") == [["his", "ALS", "is", "worse"]]


def test_quoted_chat_word_is_kept():
    assert split_sentences('she types "lol"') == [["she", "types", '"lol"']]


def test_run_on_far_past_the_word_limit_ends_with_a_clause():
    text = "we ran very far and I slept" + " and slept" * 15
    assert split_sentences(text, max_sentence_start=3) == [["we", "ran", "very", "far"]]


def test_sentence_is_cut_after_25_unknown_words():
    assert split_sentences("zuvoki " * 40) == [["zuvoki"] * 25]


def test_cited_mispronunciation_is_not_corrected():
    assert rewrite_story("she always says hopital") == "you always say hopital"


def test_run_on_without_a_clause_ends_25_words_past_the_word_limit():
    assert split_sentences("go " * 60, max_sentence_start=5) == [["go"] * 30]
