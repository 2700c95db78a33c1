"""The slots that put a free idea's own words into bank lines."""

import re

from keepsong.engine.lyrics.writing.assembly.candidates import Filler, Slots
from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.hook import Hook, find_hook
from keepsong.engine.lyrics.writing.stories.idea_statements import LONGEST_LEAD, MAX_HOOK_SYLLABLES
from keepsong.engine.lyrics.writing.stories.model import Story
from keepsong.engine.lyrics.writing.stories.purposes import Purpose
from keepsong.engine.request import SongRequest

MESSAGE_BONUS = 0.7
SUBJECT_BONUS = 0.9
# The first 100 characters, and the rest of their last phrase. A slot takes no later words.
OPENING_PATTERN = re.compile(r"^.{,100}[^,.!?\n]{,50}", re.DOTALL)


def build_idea_slots(request: SongRequest, purpose: Purpose, name: str, ending: Story) -> Slots:
    """Return the fillers of the idea's slots.

    <message>, <hook> and <refrain> are whole lines, and <subject> is a noun phrase inside a line.
    <refrain> is the hook in the choruses that also have room for a name.
    """
    if purpose.address:
        return {"message": list_messages(ending)}
    hook = find_hook(truncate_stories(request), purpose)
    lines = [Filler(write_hook_line(hook, purpose))]
    if name.lower() not in hook.text.lower():
        # A theme's chorus can follow a dedication, unless it is a joke about the hook.
        is_dedicated = purpose.tags.isdisjoint({"background", "humorous", "narrative"})
        dedication = Filler(f"this one's for you, {name}")
        return {"refrain": lines, "hook": [dedication] if is_dedicated else []}
    return {"hook": lines, "subject": [Filler(hook.text, -SUBJECT_BONUS)] if hook.is_noun else []}


def list_messages(ending: Story) -> list[Filler]:
    return [
        Filler(statement.text, -MESSAGE_BONUS)
        for statement in ending
        if len(ending) == 1
        and not statement.is_fragment
        and MIN_LINE_SYLLABLES <= count_syllables(statement.text) <= MAX_HOOK_SYLLABLES
    ]


def truncate_stories(request: SongRequest) -> SongRequest:
    """Keep only the opening of each story, which bounds the time to parse it again."""
    openings = [OPENING_PATTERN.findall(story)[0] for story in request.stories]
    return request.model_copy(update={"stories": openings})


def write_hook_line(hook: Hook, purpose: Purpose) -> str:
    """Lengthen a hook that is too short for a line: "give me Sunday rain"."""
    if hook.is_noun:
        leads = ["", purpose.lead, f"oh, {purpose.lead}", LONGEST_LEAD]
    else:
        leads = ["", LONGEST_LEAD] if hook.is_gerund else ["", "oh,", "I keep on thinking,"]
    lines = (f"{lead} {hook.text}".strip() for lead in leads)
    return next(line for line in lines if count_syllables(line) >= MIN_LINE_SYLLABLES)
