"""The slots that repeat motifs. Each takes the kinds for which its lines are true."""

from collections.abc import Iterable, Sequence
from itertools import combinations, zip_longest

from keepsong.engine.lyrics.writing.assembly.candidates import Filler, Slots, list_content_words
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind

# How well a motif of each kind recalls its story on its own.
KIND_BONUSES = {
    MotifKind.HABIT: 1.9,
    MotifKind.ACTIVITY: 1.6,
    MotifKind.SCENE: 1.5,
    MotifKind.MOMENT: 1.4,
    MotifKind.PLACE: 1.0,
    MotifKind.TITLE: 1.0,
    MotifKind.FEATURE: 0.9,
    MotifKind.FOOD: 0.9,
    MotifKind.SPOT: 0.4,
}
DEFAULT_KIND_BONUS = 0.7
MOTIF_BONUS = 1.0  # For any phrase that has a motif.
SECOND_MOTIF_COST = 2.0  # Keeps the few phrases with two motifs from winning every time.
TRAIT_LINE_COST = -0.5  # Above any motif's, since a verse has the same line.
MAX_TRAIT_LINE_SYLLABLES = 12
MAX_PAIR_SYLLABLES = 10
MAX_FILLER_COUNT = 4
MAX_PAIR_COUNT = 2
UNPAIRED_KINDS = frozenset({MotifKind.SCENE, MotifKind.ACTIVITY, MotifKind.MOMENT, MotifKind.HABIT})
GOAL_KINDS = frozenset({MotifKind.GOAL, MotifKind.PLACE})
FRAMING_WORDS = frozenset({"way", "time"})
# Slots for a motif as the story has it, such as "your jollof".
SPECIFIC_SLOT_KINDS = {
    "quality": {MotifKind.HABIT, MotifKind.FEATURE},
    "vignette": {MotifKind.HABIT, MotifKind.FEATURE, MotifKind.ACTIVITY, MotifKind.SCENE},
    "moment": {MotifKind.ACTIVITY, MotifKind.MOMENT},
}
# Slots for any one of its sort, such as "jollof" and "a tractor".
GENERIC_SLOT_KINDS = {
    "place": {MotifKind.PLACE},
    "title": {MotifKind.TITLE},
    "pastime": {MotifKind.PASTIME},
    "nature": {MotifKind.NATURE},
    "sight": {MotifKind.NATURE, MotifKind.OBJECT, MotifKind.FOOD},
}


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


def build_motif_slots(motifs: Sequence[Motif]) -> dict[str, list[Filler]]:
    """Return the slots for the motifs of memories, traits and a free idea's images."""
    details = list_details(motifs)
    other_details = [detail._replace(cost=detail.cost + SECOND_MOTIF_COST) for detail in details]
    slots = {"detail": details, "other_detail": other_details, "toast": details}
    for name, kinds in SPECIFIC_SLOT_KINDS.items():
        slots[name] = keep_best(create_filler(motif) for motif in motifs if motif.kind in kinds)
    for name, kinds in GENERIC_SLOT_KINDS.items():
        slots[name] = keep_best(
            create_filler(motif)._replace(text=motif.generic_text)
            for motif in motifs
            if motif.kind in kinds
        )
    return slots


def list_trait_lines(stories: Sequence[Story]) -> list[Filler]:
    """Return the traits that a chorus can sing as a line, such as "you're calm in a crisis"."""
    return [
        Filler(statement.text, TRAIT_LINE_COST)
        for story in stories
        for statement in story
        if statement.kind is StoryKind.TRAIT
        and statement.words[0].text in ("you", "you're", "you've")
        and statement.tones.isdisjoint({"hardship", "negative"})
        and not statement.needs_previous
        and count_syllables(statement.text) <= MAX_TRAIT_LINE_SYLLABLES
    ]


def build_wish_slots(motifs: Sequence[Motif]) -> Slots:
    """Return the slots for what a wish looks forward to."""
    return {
        "wished": keep_best(map(create_filler, motifs)),
        "goal": [create_filler(item) for item in motifs if item.kind in GOAL_KINDS],
        "destination": [create_filler(item) for item in motifs if item.kind is MotifKind.PLACE],
    }


def list_details(motifs: Sequence[Motif]) -> list[Filler]:
    """Return the best single motifs, and the best pairs such as "Vegas and tacos"."""
    things = [create_filler(motif) for motif in motifs if motif.kind not in UNPAIRED_KINDS]
    best_things = keep_best(things)
    pairs = (
        Filler(f"{first.text} and {second.text}", first.cost + second.cost + MOTIF_BONUS, facts)
        for first, second in combinations([item for item in things if item in best_things], 2)
        if len(facts := first.facts | second.facts) == len(first.facts) + len(second.facts)
    )
    short_pairs = (pair for pair in pairs if count_syllables(pair.text) <= MAX_PAIR_SYLLABLES)
    return [*keep_best(map(create_filler, motifs)), *keep_best(short_pairs)[:MAX_PAIR_COUNT]]


def create_filler(motif: Motif) -> Filler:
    bonus = MOTIF_BONUS + KIND_BONUSES.get(motif.kind, DEFAULT_KIND_BONUS)
    return Filler(motif.text, -bonus, list_content_words(motif.text) - FRAMING_WORDS)


def keep_best(fillers: Iterable[Filler]) -> list[Filler]:
    return sorted(dict.fromkeys(fillers), key=lambda filler: filler.cost)[:MAX_FILLER_COUNT]
