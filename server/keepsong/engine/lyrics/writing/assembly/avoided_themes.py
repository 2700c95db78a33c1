"""Themes that a user asks the song to stay away from, as in "nothing about cake or food"."""

import re
from collections.abc import Sequence

from keepsong.engine.lyrics.writing.bank.phrases import EXCLUSIONS
from keepsong.engine.lyrics.writing.stories.model import PERSONAL_KINDS
from keepsong.engine.lyrics.writing.stories.tone.asides import split_asides

THEME_TAGS = tuple(tag for tag in EXCLUSIONS if tag.startswith("avoids_"))


def find_avoided_themes(stories: Sequence[str]) -> set[str]:
    """Return the tags of exclusions.toml whose words occur in the private notes of stories."""
    text = "\n".join(story.private_text for story in map(split_asides, stories, PERSONAL_KINDS))
    return {tag for tag in THEME_TAGS if re.search(EXCLUSIONS[tag], text, re.IGNORECASE)}
