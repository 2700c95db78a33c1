"""The slots that put a free idea's own words into bank lines."""

import re
from collections.abc import Iterable, Sequence

from keepsong.engine.lyrics.writing.assembly.candidates import Filler, Slots
from keepsong.engine.lyrics.writing.prosody import (
    MAX_LINE_SYLLABLES,
    MIN_LINE_SYLLABLES,
    count_syllables,
)
from keepsong.engine.lyrics.writing.stories.ideas.hook import Hook, find_hook
from keepsong.engine.lyrics.writing.stories.ideas.purposes import Purpose
from keepsong.engine.lyrics.writing.stories.ideas.statements import LONGEST_LEAD
from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind
from keepsong.engine.request import SongRequest

MESSAGE_BONUS = 0.7
HOOK_MESSAGE_BONUS = 2.0  # The hook and the message together say what the song is for.
IMAGE_BONUS = 1.2
SUBJECT_BONUS = 0.9
DEPENDENT_IMAGE_PATTERN = re.compile(r"^(after|and|because|but|even|or)\b|\b(it|them|too)\b")
# The first 100 characters, and the rest of their last phrase. A slot takes no later words.
OPENING_PATTERN = re.compile(r"^.{,100}[^,.!?\n]{,50}", re.DOTALL)


def build_idea_slots(request: SongRequest, purpose: Purpose, name: str, *stories: Story) -> Slots:
    """Return the fillers of the idea's slots.

    <subject> is a noun phrase inside a line, and the others are whole lines. <refrain> is the hook
    in the choruses that also have room for a name.
    """
    if purpose.address:
        sentences = [item for item in list_messages(stories[-1]) if not item.is_fragment]
        return {"message": [Filler(item.text, -MESSAGE_BONUS) for item in sentences]}
    hook = find_hook(truncate_stories(request), purpose)
    return {
        **build_hook_slots(hook, purpose, name),
        "message": build_line_fillers(list_messages(stories[-1]), hook, HOOK_MESSAGE_BONUS),
        "image": build_line_fillers(list_images(stories), hook, IMAGE_BONUS),
    }


def build_hook_slots(hook: Hook, purpose: Purpose, name: str) -> Slots:
    lines = [Filler(write_hook_line(hook, purpose))]
    if name.lower() not in hook.text.lower():
        # A theme's chorus can follow a dedication, unless it is a joke about the hook.
        is_dedicated = purpose.theme and purpose.stance not in ("humorous", "narrative")
        dedication = Filler(f"this one's for you, {name}")
        return {"refrain": lines, "hook": [dedication] if is_dedicated else []}
    return {
        "hook": lines,
        "subject": [Filler(hook.text, -SUBJECT_BONUS)] if hook.is_noun else [],
        "activity": [Filler(hook.text, -SUBJECT_BONUS)] if hook.is_gerund else [],
    }


def build_line_fillers(statements: Iterable[Statement], hook: Hook, bonus: float) -> list[Filler]:
    """Return a filler for each of statements that does not repeat hook."""
    texts = (statement.text for statement in statements)
    return [Filler(text, -bonus) for text in texts if hook.text.lower() not in text.lower()]


def list_messages(ending: Story) -> list[Statement]:
    return [statement for statement in ending if len(ending) == 1 and fits_line(statement)]


def list_images(stories: Sequence[Story]) -> list[Statement]:
    statements = (item for story in stories for item in story if item.kind is StoryKind.IMAGES)
    return [item for item in statements if is_independent_image(item) and fits_line(item)]


def is_independent_image(statement: Statement) -> bool:
    return statement.is_fragment and not DEPENDENT_IMAGE_PATTERN.search(statement.text)


def fits_line(statement: Statement) -> bool:
    return MIN_LINE_SYLLABLES <= count_syllables(statement.text) <= MAX_LINE_SYLLABLES


def truncate_stories(request: SongRequest) -> SongRequest:
    """Keep only the opening of each story, which bounds the time to parse it again."""
    openings = [OPENING_PATTERN.findall(story)[0] for story in request.stories]
    return request.model_copy(update={"stories": openings})


def write_hook_line(hook: Hook, purpose: Purpose) -> str:
    """Lengthen a hook that is too short for a line: "give me Sunday rain"."""
    if hook.is_noun:
        leads = ["", purpose.lead, f"oh, {purpose.lead}", LONGEST_LEAD]
    else:
        leads = ["", f"{hook.text},", LONGEST_LEAD if hook.is_gerund else "I keep on thinking,"]
    lines = (f"{lead} {hook.text}".strip() for lead in leads)
    return next(line for line in lines if count_syllables(line) >= MIN_LINE_SYLLABLES)
