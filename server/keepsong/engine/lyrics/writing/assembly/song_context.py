"""The facts of one request that select and fill phrases."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import zip_longest

from keepsong.engine.lyrics.writing.assembly.candidates import Filler, Slots
from keepsong.engine.lyrics.writing.assembly.motif_slots import build_motif_slots, build_wish_slots
from keepsong.engine.lyrics.writing.assembly.request_facts import find_request_facts
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.prosody import (
    MIN_LINE_SYLLABLES,
    count_syllables,
    have_similar_length,
)
from keepsong.engine.lyrics.writing.stories.hook import find_hook, find_message
from keepsong.engine.lyrics.writing.stories.images import list_image_lines
from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif
from keepsong.engine.lyrics.writing.stories.purposes import Purpose, find_purpose
from keepsong.engine.lyrics.writing.stories.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, PERSON_NOUNS, list_relations
from keepsong.engine.options import Occasion
from keepsong.engine.request import SongRequest

MAX_NAME_SYLLABLES = 10
MAX_SHORT_NAME_SYLLABLES = 6
MAX_CHILD_AGE = 12
FACT_BONUSES = {"relation": 0.4, "date": 1.6, "count": 2.6}
MESSAGE_BONUS = 3.5
DEFAULT_ADDRESS = "my dear"
# With other stances, the person named may be the singer: "a lullaby from Grandma".
TITLED_STANCES = frozenset({"appreciative", "remorseful", "sorrowful"})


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
        "couple": recipient.is_plural,
        "young": any(int(age.text) <= MAX_CHILD_AGE for age in slots.get("age", ())),
    }
    tags = {choose_bond_tag(request, recipient), *(tag for tag in flags if flags[tag])}
    wish_motifs = [] if recipient.has_died else list_motifs(stories, StoryKind.WISH)
    motif_slots = {
        **build_motif_slots(list_motifs(stories, StoryKind.MEMORY, StoryKind.TRAIT)),
        **build_wish_slots(wish_motifs),
    }
    return SongContext(name, list_common_tags(request, name, stories) | tags, slots, motif_slots)


def build_idea_context(request: SongRequest, name: str, stories: Sequence[Story]) -> SongContext:
    purpose = find_purpose(request)
    subject, _, ending = stories
    hook, message = find_hook(request), find_message(request)
    sung_name = name or find_family_title(request, purpose) or purpose.address
    images = [] if name or purpose.address else list_image_lines(request)
    last_refrain = write_dedication(name) if name else message or hook
    slots = {
        "name": [Filler(sung_name)] if sung_name else [],
        "hook": [Filler(hook)],
        "message": [Filler(ending[0].text, -MESSAGE_BONUS)] if message and len(ending) == 1 else [],
        "refrain": [Filler(choose_refrain(images, last_refrain))],
        "last_refrain": [Filler(last_refrain)],
    }
    # Without an address, the refrain already has the images.
    motifs = list_motifs(stories, StoryKind.IMAGES) if purpose.address else []
    topics = subject[0].topics if subject else frozenset()
    return SongContext(
        sung_name,
        list_common_tags(request, name, stories) | purpose.tags | topics - {"hardship"},
        slots,
        build_motif_slots(motifs),
    )


def choose_refrain(images: Sequence[str], last_refrain: str) -> str:
    """Return the first image that shares a tune with last_refrain, or else the first of all."""
    matches = [image for image in images if have_similar_length(image, last_refrain)]
    return [*matches, *images, last_refrain][0]


def list_common_tags(request: SongRequest, name: str, stories: Sequence[Story]) -> frozenset[str]:
    tone_sets = [statement.tones for story in stories for statement in story]
    flags = {
        "long_name": count_syllables(name) > MAX_SHORT_NAME_SYLLABLES,
        "solemn": any("hardship" in tones for tones in tone_sets),
        "helped": any({"hardship", "support"} <= tones for tones in tone_sets),
    }
    return frozenset({request.occasion, request.mood, *(tag for tag in flags if flags[tag])})


def choose_bond_tag(request: SongRequest, recipient: Recipient) -> str:
    # A memorial may speak of love for anyone but an acquaintance.
    is_acquaintance = PEOPLE["acquaintances"].intersection(recipient.relationship)
    is_distant = request.occasion is not Occasion.MEMORIAL or is_acquaintance
    return recipient.bond or ("distant" if is_distant else "close")


def list_motifs(stories: Sequence[Story], *kinds: StoryKind) -> list[Motif]:
    return [
        motif
        for story in stories
        for statement, following in zip_longest(story, story[1:])
        if statement.kind in kinds and not (following and is_retraction(following))
        for motif in statement.motifs
    ]


def is_retraction(statement: Statement) -> bool:
    """Return True for "we hated it", which spoils what the previous statement named."""
    return statement.needs_previous and "negative" in statement.tones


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
