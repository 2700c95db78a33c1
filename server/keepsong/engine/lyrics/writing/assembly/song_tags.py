"""The phrase bank's tags that hold for a whole song."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.assembly.avoided_themes import find_avoided_themes
from keepsong.engine.lyrics.writing.assembly.request_facts import (
    find_circumstances,
    may_count_months,
)
from keepsong.engine.lyrics.writing.assembly.stanza_tags import Tags, select_tags
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.model import Story, StoryKind
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.tone.infants import is_infant
from keepsong.engine.lyrics.writing.stories.tone.memorials import is_tragic
from keepsong.engine.lyrics.writing.stories.tone.sensitivity import find_sensitivity_tags
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE
from keepsong.engine.options import Mood, Occasion
from keepsong.engine.request import SongRequest

MAX_SHORT_NAME_SYLLABLES = 6
LIGHT_MOODS = frozenset({Mood.PLAYFUL, Mood.JOYFUL})  # Their jokes suit no song with a hardship.
EARNEST_MOODS = frozenset({Mood.BITTERSWEET, Mood.CALM, Mood.HEARTFELT, Mood.NOSTALGIC})


def list_personal_tags(
    request: SongRequest, recipient: Recipient, stories: Sequence[Story]
) -> Tags:
    """Return the tags that a free idea does not have."""
    flags = {
        "couple": recipient.is_couple,
        "plural": recipient.is_plural,
        "monthly": may_count_months(request),
        "earnest": request.mood in EARNEST_MOODS and request.occasion is not Occasion.GRADUATION,
    }
    sensitivity_tags = list_sensitivity_tags(request, recipient, stories)
    return select_tags(flags) | sensitivity_tags | {choose_bond_tag(request, recipient)}


def list_common_tags(request: SongRequest, name: str, stories: Sequence[Story]) -> Tags:
    tone_sets = [statement.tones for story in stories for statement in story]
    flags = {
        "long_name": count_syllables(name) > MAX_SHORT_NAME_SYLLABLES,
        "solemn": any("hardship" in tones for tones in tone_sets),
        "helped": any({"hardship", "support"} <= tones for tones in tone_sets),
    }
    tags = {request.occasion, *find_circumstances(request), *select_tags(flags)}
    tags |= find_avoided_themes(request.stories)
    is_mood_unsuitable = flags["solemn"] and request.mood in LIGHT_MOODS
    return frozenset(tags if is_mood_unsuitable else {*tags, request.mood})


def list_sensitivity_tags(
    request: SongRequest, recipient: Recipient, stories: Sequence[Story]
) -> Tags:
    if not recipient.has_died:
        tags = find_sensitivity_tags(request, recipient)
        tags |= {"gentle"} if has_sad_wish(stories) else set()
        # No gentle line of a light mood is a joke.
        return tags | {request.mood} if "gentle" in tags else tags
    # The other memorial lines assume habits, deeds and years.
    if is_infant(request):
        return frozenset({"gentle"})
    return frozenset({"tragic"} if is_tragic(request, recipient) else ())


def has_sad_wish(stories: Sequence[Story]) -> bool:
    """Only the gentle phrases answer a wish that has an apology or a hardship."""
    wishes = (item for story in stories for item in story if item.kind is StoryKind.WISH)
    return any("hardship" in wish.tones for wish in wishes)


def has_present_hardship(stories: Sequence[Story]) -> bool:
    return any(
        "hardship" in statement.tones and "apology" not in statement.tones
        for story in stories
        for statement in story
        if statement.kind is not StoryKind.MEMORY
    )


def choose_bond_tag(request: SongRequest, recipient: Recipient) -> str:
    # A memorial may speak of love for anyone but an acquaintance.
    is_acquaintance = PEOPLE["acquaintances"].intersection(recipient.relationship)
    is_distant = request.occasion is not Occasion.MEMORIAL or is_acquaintance
    return recipient.bond or ("distant" if is_distant else "close")
