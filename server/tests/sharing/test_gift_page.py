import html
import re

import pytest

from keepsong.engine.options import Occasion
from keepsong.sharing.gift_page import GREETINGS
from keepsong.songs.jobs import GENERATE_VERSION

OWN_LYRICS = "Morning light is on the water\nYou & me < all the sea\nWe will sing it all day long"


@pytest.fixture
def fetch_gift_page(client, user, job_queue):
    """Returns a function that makes and shares a song, and returns the HTML of its page."""

    def fetch_html(**overrides):
        user.grant_credits(pack=1)
        song = user.create_song(**overrides).json()
        job_queue.run_jobs(GENERATE_VERSION)
        link = user.post(f"/songs/{song['id']}/share", json={"versionNumber": 1}).json()
        return client.get(link["url"]).text

    return fetch_html


def get_heading(page):
    return html.unescape(re.search(r"<h1[^>]*>(.*)</h1>", page)[1])


def test_page_is_dedicated_to_the_recipient(fetch_gift_page):
    assert get_heading(fetch_gift_page()) == "For Maya"


def test_memorial_page_is_in_memory_of_the_recipient(fetch_gift_page):
    assert get_heading(fetch_gift_page(occasion="memorial")) == "In memory of Maya"


def test_page_without_a_recipient_is_headed_by_the_title(fetch_gift_page):
    page = fetch_gift_page(occasion="free_idea", recipientName=None, title="Rainy Sunday")

    assert get_heading(page) == "Rainy Sunday"


def test_every_occasion_has_a_greeting():
    assert set(GREETINGS) == set(Occasion)


def test_page_has_every_sung_word_in_order(client, user, ready_song, link_url):
    timings = user.get(f"/songs/{ready_song['id']}/versions/1/timings").json()

    page_words = re.findall(r"<span data-start[^>]*>(.*)</span>", client.get(link_url).text)

    expected_words = [word["text"] for line in timings["lines"] for word in line["words"]]
    assert list(map(html.unescape, page_words)) == expected_words


def test_page_has_link_preview_tags(client, link_url):
    tags = dict(re.findall(r'<meta property="(.*)" content="(.*)">', client.get(link_url).text))

    assert tags["og:title"] == "Maya at Thirty · For Maya"
    assert tags["og:image"] == f"{link_url}/cover"


def test_page_loads_only_files_that_this_server_has(client, link_url):
    urls = set(re.findall(r'(?:src|href)="([^"]*)"', client.get(link_url).text))

    assert {url.split("/")[1] for url in urls} == {"s", "static"}
    assert {client.get(url).status_code for url in urls} == {200}


def test_page_reveals_nothing_private(user, fetch_gift_page):
    page = fetch_gift_page(stories=["We hid in the greenhouse.", "", ""], approvedLyrics=OWN_LYRICS)

    private_texts = ["greenhouse", "sister", "MY-uh", "example.com", str(user.id)]
    assert [text for text in private_texts if text in page] == []


@pytest.mark.parametrize("field", ["title", "recipientName"])
def test_markup_in_a_field_stays_text(fetch_gift_page, field):
    page = fetch_gift_page(**{field: '<b>"Jo"</b>'})

    assert "<b>" not in page
    assert "&lt;b&gt;&#34;Jo&#34;&lt;/b&gt;" in page


def test_markup_characters_in_lyrics_stay_text(fetch_gift_page):
    page = fetch_gift_page(lyricsMode="own", ownLyrics=OWN_LYRICS)

    assert ">&amp;</span>" in page
