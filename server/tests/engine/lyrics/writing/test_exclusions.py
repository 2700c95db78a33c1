"""The exclusions of the phrase bank."""

from itertools import product

import pytest

from keepsong.engine.lyrics.writing.assembly.avoided_themes import THEME_TAGS
from keepsong.engine.lyrics.writing.bank.phrases import is_excluded, list_templates

SONG_TAGS = [
    ("people", "just_because cautious earnest solemn"),
    ("people", "memorial tragic solemn"),
    ("gentle", "just_because earnest solemn terminal memory_loss estranged"),
    ("gentle", "memorial solemn"),
]
RECIPIENT_TAGS = ["distant", "partner", "child young", "pet", "couple plural parent"]
STANZA_TAGS = {
    "verse_couplets": ["memory", "memory meeting", "trait nominal", "trait third_party"],
    "bridge_couplets": ["wish hope", "wish personal", "wish declaration", "wish prayer"],
}
TONE_TAGS = ["negative", "negative hardship death"]


@pytest.mark.parametrize(("directory", "song_tags"), SONG_TAGS)
@pytest.mark.parametrize("name", STANZA_TAGS)
def test_every_stanza_has_a_couplet_that_is_not_excluded(directory, song_tags, name):
    common_tags = {"apart", *THEME_TAGS, *song_tags.split()}
    unanswered_cases = [
        tags
        for tags in map(" ".join, product(RECIPIENT_TAGS, STANZA_TAGS[name], TONE_TAGS))
        if not any(list_templates(f"{directory}/{name}", common_tags.union(tags.split())))
    ]
    assert unanswered_cases == []


def test_partner_does_not_sing_for_a_group():
    assert is_excluded("And you {mean|meant} so much to (all of) us", "partner")
