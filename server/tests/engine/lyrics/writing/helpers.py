"""Readable views of the lyrics writer's output."""

import random

from keepsong.engine.lyrics.formatter import format_lyrics
from keepsong.engine.lyrics.writing.stories.analysis import analyze_stories
from keepsong.engine.lyrics.writing.stories.recipients.recipient import describe_recipient
from keepsong.engine.lyrics.writing.writer import write_lyrics
from tests.support.text_stages import build_request

MEMORY, TRAIT, WISH = range(3)
SISTER = {"recipient_name": "Ana", "relationship": "sister"}
BROTHER = {"recipient_name": "Tom", "relationship": "brother"}
PARENTS = {"recipient_name": "Mum and Dad", "relationship": "parents", "occasion": "anniversary"}
FREE_IDEA = {"recipient_name": None, "occasion": "free_idea"}
MEMORIAL_WITH_STORIES = {
    "occasion": "memorial",
    "recipient_name": "Guido",
    "stories": ["He died of cancer in May. We sang at Guido's funeral!", "He loves opera"],
}


class FirstChoiceStream(random.Random):
    """Keeps the wordings of each frame in their listed order."""

    def sample(self, population, k):
        return list(population)[:k]


def list_statements(story, prompt_index=MEMORY, **fields):
    request = build_request(stories=[""] * prompt_index + [story], **{**SISTER, **fields})
    return analyze_stories(request, describe_recipient(request), FirstChoiceStream())[prompt_index]


def rewrite_story(story, prompt_index=MEMORY, **fields):
    """Return the statements of story, separated by " | "."""
    return " | ".join(item.text for item in list_statements(story, prompt_index, **fields))


def write_song(seed=1, **fields):
    return write_lyrics(build_request(**fields), seed)


def write_text(seed=1, **fields):
    return format_lyrics(write_song(seed, **fields))


def write_versions(**fields):
    """Return the text of enough versions to draw most of the phrases that suit a request."""
    return "\n".join(write_text(seed, **fields) for seed in range(25))
