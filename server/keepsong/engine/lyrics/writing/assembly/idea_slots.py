"""The slots that are whole lines of a free idea's chorus."""

import re
from collections.abc import Sequence

from keepsong.engine.lyrics.writing.assembly.candidates import Filler, Slots
from keepsong.engine.lyrics.writing.prosody import (
    MIN_LINE_SYLLABLES,
    count_syllables,
    have_similar_length,
)
from keepsong.engine.lyrics.writing.stories.hook import find_hook, find_message
from keepsong.engine.lyrics.writing.stories.images import list_image_lines
from keepsong.engine.lyrics.writing.stories.model import Story
from keepsong.engine.lyrics.writing.stories.purposes import Purpose
from keepsong.engine.request import SongRequest

MESSAGE_BONUS = 3.5
# The first 100 characters, and the rest of their last phrase. A slot takes no later words.
OPENING_PATTERN = re.compile(r"^.{,100}[^,.!?\n]{,50}", re.DOTALL)


def build_idea_slots(request: SongRequest, purpose: Purpose, name: str, ending: Story) -> Slots:
    short_request = truncate_stories(request)
    message = find_message(short_request) if len(ending) == 1 else ""
    slots = {"message": [Filler(ending[0].text, -MESSAGE_BONUS)] if message else []}
    if purpose.address:  # Its choruses have the name in place of a hook and a refrain.
        return slots
    hook = find_hook(short_request)
    images = [] if name else list_image_lines(short_request)
    last_refrain = write_dedication(name) if name else message or hook
    return slots | {
        "hook": [Filler(hook)],
        "refrain": [Filler(choose_refrain(images, last_refrain))],
        "last_refrain": [Filler(last_refrain)],
    }


def truncate_stories(request: SongRequest) -> SongRequest:
    """Keep only the opening of each story, which bounds the time to parse it again."""
    openings = [OPENING_PATTERN.findall(story)[0] for story in request.stories]
    return request.model_copy(update={"stories": openings})


def choose_refrain(images: Sequence[str], last_refrain: str) -> str:
    """Return the first image that shares a tune with last_refrain, or else the first of all."""
    matches = [image for image in images if have_similar_length(image, last_refrain)]
    return [*matches, *images, last_refrain][0]


def write_dedication(name: str) -> str:
    line = f"here's to {name}"
    return line if count_syllables(line) >= MIN_LINE_SYLLABLES else f"this one is for {name}"
