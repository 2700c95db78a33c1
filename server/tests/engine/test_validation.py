import pytest

from keepsong.engine.errors import RequestRefusedError
from keepsong.engine.validation import validate_request
from tests.support.text_stages import build_request

THREAT = "I will kill you"
LYRICS = "We walked along the river\nAnd we sang the whole way home\n"


def find_refusal(**fields):
    """Return the code and field of the refusal, or None if the request is accepted."""
    try:
        validate_request(build_request(**fields))
    except RequestRefusedError as error:
        return error.code, error.field
    return None


@pytest.mark.parametrize(
    ("fields", "field"),
    [
        ({"title": THREAT}, "title"),
        ({"recipient_name": THREAT}, "recipientName"),
        ({"relationship": THREAT}, "relationship"),
        ({"stories": ["", THREAT]}, "stories.1"),
        ({"own_lyrics": LYRICS + THREAT}, "ownLyrics"),
        ({"own_lyrics": LYRICS + "I will kill (softly) you"}, "ownLyrics"),
        ({"approved_lyrics": THREAT}, "approvedLyrics"),
        ({"pronunciations": [{"name": "Siobhan", "hint": THREAT}]}, "pronunciations.0.hint"),
    ],
)
def test_forbidden_content_is_refused_with_its_field(fields, field):
    assert find_refusal(**fields) == ("content_rejected", field)


@pytest.mark.parametrize(
    "fields",
    [
        {"own_lyrics": LYRICS, "stories": [THREAT]},
        {"lyrics_mode": "generated", "own_lyrics": THREAT},
    ],
)
def test_field_of_the_other_lyrics_mode_is_ignored(fields):
    assert find_refusal(**fields) is None


@pytest.mark.parametrize(
    "name", ["美玲", "محمد", "Nguyễn", "Grandpa Dick", "Fanny", "Kike", "Mum ❤️", "R2-D2"]
)
def test_name_is_accepted(name):
    assert find_refusal(recipient_name=name, stories=[f"We all love you {name}"]) is None


@pytest.mark.parametrize("name", ["🎂🎉", "???"])
def test_name_without_words_is_refused(name):
    assert find_refusal(recipient_name=name) == ("unsupported_language", "recipientName")


def test_name_longer_than_a_line_is_refused():
    assert find_refusal(recipient_name="7" * 40) == ("lyrics_too_long", "recipientName")


def test_unusable_hint_is_refused_with_its_field():
    hints = [{"name": "Siobhan", "hint": "shi-VAWN"}, {"name": "Niamh", "hint": "???"}]
    assert find_refusal(pronunciations=hints) == ("invalid_hint", "pronunciations.1.hint")


@pytest.mark.parametrize(
    "story",
    [
        "",
        "🎣😂",
        "loves fishing, bad jokes, bbq 🎣😂",
        "pierogi, golabki, bigos, zurek",
        "She always says te quiero mucho",
        "shes teh bestest freind evr",
        "We met 美玲 in 北京",
        "Oluwaseun, Chidinma, Ndidi and Tadhg",
        "Los Angeles, Las Vegas, El Paso",
        "arroz con pollo, dulce de leche",
    ],
)
def test_english_story_is_accepted(story):
    assert find_refusal(stories=[story]) is None


@pytest.mark.parametrize(
    "story",
    [
        "Ella siempre hace pan los domingos",
        "Elle m'a appris à nager dans le lac",
        "Sie backt jeden Sonntag Brot und singt",
        "Hän leipoo leipää joka sunnuntai ja laulaa aina",
        "woh hamesha mere liye khana banati hai",
        "Она печёт хлеб",
        "她每天做饭",
    ],
)
def test_story_in_another_language_is_refused(story):
    assert find_refusal(stories=["", story]) == ("unsupported_language", "stories.1")


@pytest.mark.parametrize("stories", [[], ["", " "], ["🚂"]])
def test_free_idea_without_an_idea_is_refused(stories):
    refusal = find_refusal(occasion="free_idea", recipient_name=None, stories=stories)
    assert refusal == ("unsupported_language", "stories.0")


@pytest.mark.parametrize(
    "lyrics",
    [
        pytest.param(LYRICS[:50], id="shortest"),
        pytest.param((LYRICS * 60)[:3000], id="longest"),
        pytest.param(LYRICS + "Te quiero, mi amor", id="spanish_phrase"),
        pytest.param(LYRICS + "사랑해", id="korean_phrase"),
        pytest.param("la la la, na na na, ooh ooh ooh, sha la la, doo wop doo", id="vocables"),
    ],
)
def test_singable_lyrics_are_accepted(lyrics):
    assert find_refusal(own_lyrics=lyrics) is None


@pytest.mark.parametrize(
    "lyrics",
    [
        pytest.param("1234567890" * 300, id="digits"),
        pytest.param("🎉🎂" * 30, id="emoji"),
        pytest.param(
            "[Verse 1]\n[Chorus]\n(guitar solo)\n[Chorus]\n(x2)\n[Outro]", id="directions"
        ),
        pytest.param("[Chorus]\n" + "お誕生日おめでとう、いつもありがとう\n" * 4, id="japanese"),
        pytest.param("Feliz cumpleaños mi amor\nEres la luz de mi vida\nTe quiero", id="spanish"),
    ],
)
def test_lyrics_without_english_words_are_refused(lyrics):
    assert find_refusal(own_lyrics=lyrics) == ("unsupported_language", "ownLyrics")


@pytest.mark.parametrize(
    "lyrics",
    [
        pytest.param("Count " + "777 " * 200, id="numbers"),
        pytest.param("Go\n" * 300, id="lines"),
        pytest.param(LYRICS + "(x999999)", id="repeat_count"),
        pytest.param(f"[Chorus]\n{LYRICS}" + "[Chorus]\n" * 300, id="repeated_headers"),
        pytest.param(LYRICS + "ba" * 100, id="one_word"),
    ],
)
def test_lyrics_that_cannot_fit_are_refused(lyrics):
    assert find_refusal(own_lyrics=lyrics) == ("lyrics_too_long", "ownLyrics")


def test_length_refusal_says_how_much_to_cut():
    with pytest.raises(RequestRefusedError, match="Cut about 10%"):
        validate_request(
            build_request(own_lyrics="We walked through the streets and we sang all night (x100)")
        )
