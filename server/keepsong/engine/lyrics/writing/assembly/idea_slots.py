"""The slots that put a free idea's own words into bank lines."""

import re

from keepsong.engine.lyrics.writing.assembly.candidates import Filler, Slots
from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.hook import Hook, find_hook
from keepsong.engine.lyrics.writing.stories.idea_statements import MAX_HOOK_SYLLABLES
from keepsong.engine.lyrics.writing.stories.model import Story
from keepsong.engine.lyrics.writing.stories.purposes import Purpose
from keepsong.engine.request import SongRequest

MESSAGE_BONUS = 0.7
SUBJECT_BONUS = 0.9
# The first 100 characters, and the rest of their last phrase. A slot takes no later words.
OPENING_PATTERN = re.compile(r"^.{,100}[^,.!?\n]{,50}", re.DOTALL)


def build_idea_slots(request: SongRequest, purpose: Purpose, name: str, ending: Story) -> Slots:
    """Return the fillers of the idea's slots.

    <message> and <hook> are whole lines. <subject> is a noun phrase inside a line. A song with a
    name has <refrain> instead of the last two, because only its choruses have room for the name.
    """
    if purpose.address:
        return {"message": list_messages(ending)}
    hook = find_hook(truncate_stories(request), purpose)
    lines = [Filler(write_hook_line(hook, purpose))]
    if name:
        return {"refrain": lines}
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
    leads = (purpose.lead, "there's something about") if hook.is_noun else ("oh,",)
    lines = (hook.text, *(f"{lead} {hook.text}" for lead in leads))
    fitting_lines = (line for line in lines if count_syllables(line) >= MIN_LINE_SYLLABLES)
    return next(fitting_lines, f"I keep on saying, {hook.text}")
