"""The facts of one request that select and fill phrases."""

from collections.abc import Sequence
from dataclasses import dataclass

from keepsong.engine.lyrics.writing.assembly.avoided_themes import find_avoided_themes
from keepsong.engine.lyrics.writing.assembly.candidates import Filler, Slots
from keepsong.engine.lyrics.writing.assembly.idea_slots import build_idea_slots
from keepsong.engine.lyrics.writing.assembly.motif_selection import list_motifs, remove_habits
from keepsong.engine.lyrics.writing.assembly.motif_slots import (
    build_image_slots,
    build_motif_slots,
    build_wish_slots,
)
from keepsong.engine.lyrics.writing.assembly.names import choose_address, shorten_name
from keepsong.engine.lyrics.writing.assembly.request_facts import (
    find_circumstances,
    find_request_facts,
)
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.ideas.purposes import find_purpose
from keepsong.engine.lyrics.writing.stories.model import Story, StoryKind
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.tone.infants import is_infant
from keepsong.engine.lyrics.writing.stories.tone.memorials import is_tragic
from keepsong.engine.lyrics.writing.stories.tone.sensitivity import find_sensitivity_tags
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE
from keepsong.engine.options import Mood, Occasion
from keepsong.engine.request import SongRequest

MAX_SHORT_NAME_SYLLABLES = 6
MAX_CHILD_AGE = 12
FACT_BONUSES = {"relation": 0.2, "date": 1.6, "count": 2.6}
DEFAULT_ADDRESS = "my dear"
LIGHT_MOODS = frozenset({Mood.PLAYFUL, Mood.JOYFUL})  # Their jokes suit no song with a hardship.
EARNEST_MOODS = frozenset({Mood.BITTERSWEET, Mood.CALM, Mood.HEARTFELT, Mood.NOSTALGIC})
GENTLE_COLLECTION_NAMES = {"memory": "one_line", "trait": "one_line", "wish": "one_line"}


@dataclass(frozen=True)
class SongContext:
    name: str
    tags: frozenset[str]  # Matched against the conditions of the phrase bank.
    request_slots: Slots
    motif_slots: Slots

    @property
    def is_idea(self) -> bool:
        return Occasion.FREE_IDEA in self.tags

    @property
    def directory(self) -> str:
        """The directory of the phrase bank that has this song's sections."""
        return "ideas" if self.is_idea else "people"

    def resolve_collection(self, collection: str) -> str:
        """Return the collection that replaces collection in a gentle song. It may be empty."""
        directory, _, name = collection.partition("/")
        if "gentle" not in self.tags or directory == "endings":  # A lead-in selects its endings.
            return collection
        return f"gentle/{GENTLE_COLLECTION_NAMES.get(name, name)}"


def build_song_context(
    request: SongRequest, recipient: Recipient, stories: Sequence[Story]
) -> SongContext:
    if request.occasion is Occasion.FREE_IDEA:
        return build_idea_context(request, shorten_name(recipient.name), stories)
    name = shorten_name(recipient.name) or DEFAULT_ADDRESS
    slots = {"name": [Filler(name)]} | {
        slot: [Filler(text, -FACT_BONUSES[fact], frozenset({f"<{fact}>"}))]
        for fact, wordings in find_request_facts(request, recipient).items()
        for slot, text in wordings.items()
    }
    flags = {
        "couple": recipient.is_couple,
        "earnest": request.mood in EARNEST_MOODS and request.occasion is not Occasion.GRADUATION,
        "young": any(int(age.text) <= MAX_CHILD_AGE for age in slots.get("age", ())),
    }
    tags = {choose_bond_tag(request, recipient), *(tag for tag in flags if flags[tag])}
    tags |= list_sensitivity_tags(request, recipient, stories)
    wish_motifs = [] if recipient.has_died else list_motifs(stories, StoryKind.WISH)
    motifs = list_motifs(stories, StoryKind.MEMORY, StoryKind.TRAIT)
    if "gentle" in tags:
        motifs = remove_habits(motifs)
    motif_slots = build_motif_slots(motifs) | build_wish_slots(wish_motifs)
    return SongContext(name, list_common_tags(request, name, stories) | tags, slots, motif_slots)


def build_idea_context(request: SongRequest, name: str, stories: Sequence[Story]) -> SongContext:
    purpose = find_purpose(request)
    sung_name = name or choose_address(request, purpose)
    slots = {
        "name": [Filler(sung_name)] if sung_name else [],
        **build_idea_slots(request, purpose, name, *stories),
    }
    motifs = list_motifs(stories, StoryKind.IMAGES)
    if has_present_hardship(stories):
        motifs = remove_habits(motifs)
    return SongContext(
        sung_name,
        list_common_tags(request, name, stories) | purpose.tags,
        slots,
        build_image_slots(motifs),
    )


def list_common_tags(request: SongRequest, name: str, stories: Sequence[Story]) -> frozenset[str]:
    tone_sets = [statement.tones for story in stories for statement in story]
    flags = {
        "long_name": count_syllables(name) > MAX_SHORT_NAME_SYLLABLES,
        "solemn": any("hardship" in tones for tones in tone_sets),
        "helped": any({"hardship", "support"} <= tones for tones in tone_sets),
    }
    tags = {request.occasion, *find_circumstances(request), *(tag for tag in flags if flags[tag])}
    tags |= find_avoided_themes(request.stories)
    is_mood_unsuitable = flags["solemn"] and request.mood in LIGHT_MOODS
    return frozenset(tags if is_mood_unsuitable else {*tags, request.mood})


def list_sensitivity_tags(
    request: SongRequest, recipient: Recipient, stories: Sequence[Story]
) -> frozenset[str]:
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
