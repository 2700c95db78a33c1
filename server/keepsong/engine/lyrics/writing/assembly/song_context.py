"""The facts of one request that select and fill phrases."""

import calendar
import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.hook import find_hook, find_message
from keepsong.engine.lyrics.writing.stories.model import Story
from keepsong.engine.lyrics.writing.stories.purposes import Purpose, find_purpose
from keepsong.engine.lyrics.writing.stories.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, PERSON_NOUNS, list_relations
from keepsong.engine.options import Occasion
from keepsong.engine.request import SongRequest

MAX_NAME_SYLLABLES = 10
# With other stances, the person named may be the singer: "a lullaby from Grandma".
TITLED_STANCES = frozenset({"appreciative", "remorseful", "sorrowful"})


@dataclass(frozen=True)
class SongContext:
    tags: frozenset[str]  # Matched against the conditions of the phrase bank.
    slots: Mapping[str, str]  # An empty value rules out the phrases that have the slot.


def build_song_context(
    request: SongRequest, recipient: Recipient, stories: Sequence[Story]
) -> SongContext:
    if request.occasion is Occasion.FREE_IDEA:
        return build_idea_context(request, shorten_name(recipient.name))
    flags = {"couple": recipient.is_plural, "dated": request.event_date}
    tags = {request.occasion.value, request.mood.value, *(tag for tag in flags if flags[tag])}
    # A memorial may speak of love for anyone but an acquaintance.
    is_acquaintance = PEOPLE["acquaintances"].intersection(recipient.relationship)
    is_distant = request.occasion is not Occasion.MEMORIAL or is_acquaintance
    tags.add(recipient.bond or ("distant" if is_distant else "relative"))
    slots = {
        "name": shorten_name(recipient.name) or "my dear",
        "month": calendar.month_name[request.event_date.month] if request.event_date else "",
    }
    return SongContext(frozenset(tags), slots)


def build_idea_context(request: SongRequest, name: str) -> SongContext:
    purpose = find_purpose(request)
    hook = find_hook(request)
    slots = {
        "name": name or find_family_title(request, purpose) or purpose.address,
        "hook": hook,
        "refrain": write_dedication(name) if name else find_message(request) or hook,
    }
    return SongContext(purpose.tags | {request.occasion.value, request.mood.value}, slots)


def find_family_title(request: SongRequest, purpose: Purpose) -> str:
    """Return "Mum" for a song to "my mum", or "" unless the subject names one such person only."""
    words = re.findall(r"[\w'’]+", " ".join(request.stories[:1]).lower())
    people = [word for word in words if list_relations(word) & (PERSON_NOUNS - {"miss"})]
    is_title = len(people) == 1 and people[0] in CONTENT_WORDS["family_titles"]
    return people[0].title() if is_title and purpose.stance in TITLED_STANCES else ""


def write_dedication(name: str) -> str:
    line = f"here's to {name}"
    return line if count_syllables(line) >= MIN_LINE_SYLLABLES else f"this one is for {name}"


def shorten_name(name: str) -> str:
    """Drop trailing words until name leaves room for other words in a line."""
    words = name.split()
    while len(words) > 1 and (
        count_syllables(" ".join(words)) > MAX_NAME_SYLLABLES or words[-1].islower()
    ):
        words.pop()
    return " ".join(words).rstrip(",")
