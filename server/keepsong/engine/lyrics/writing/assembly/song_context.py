"""The facts of one request that select and fill phrases."""

from collections.abc import Sequence
from dataclasses import dataclass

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
    find_request_facts,
)
from keepsong.engine.lyrics.writing.assembly.song_tags import (
    has_present_hardship,
    list_common_tags,
    list_personal_tags,
)
from keepsong.engine.lyrics.writing.stories.ideas.purposes import find_purpose
from keepsong.engine.lyrics.writing.stories.model import Story, StoryKind
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.options import Occasion
from keepsong.engine.request import SongRequest

MAX_CHILD_AGE = 12
FACT_BONUSES = {"relation": 0.2, "date": 1.6, "count": 2.6}
DEFAULT_ADDRESS = "my dear"
GENTLE_COLLECTION_NAMES = {"memory": "one_line", "trait": "one_line", "wish": "one_line"}


@dataclass(frozen=True)
class SongContext:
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
    tags = list_common_tags(request, name, stories) | list_personal_tags(
        request, recipient, stories
    )
    if any(int(age.text) <= MAX_CHILD_AGE for age in slots.get("age", ())):
        tags |= {"young"}
    wish_motifs = [] if recipient.has_died else list_motifs(stories, StoryKind.WISH)
    motifs = list_motifs(stories, StoryKind.MEMORY, StoryKind.TRAIT)
    if "gentle" in tags:
        motifs = remove_habits(motifs)
    motif_slots = build_motif_slots(motifs) | build_wish_slots(wish_motifs)
    return SongContext(tags, slots, motif_slots)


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
        list_common_tags(request, name, stories) | purpose.tags,
        slots,
        build_image_slots(motifs),
    )
