"""The slots that repeat motifs. Each takes the kinds for which its lines are true."""

from collections.abc import Iterable, Sequence
from itertools import combinations, zip_longest

from keepsong.engine.lyrics.writing.assembly.candidates import Filler, list_content_words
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
PAIR_COST = 1.6  # Ranks "our honeymoon and Crete" below "our honeymoon in Crete".
MIN_MOMENT_SYLLABLES = 7  # "The time you ate the bread" has lost its point.
MAX_PAIR_SYLLABLES = 10
MAX_FILLER_COUNT = 4
MAX_PAIR_COUNT = 2
UNPAIRED_KINDS = frozenset(
    {MotifKind.SCENE, MotifKind.ACTIVITY, MotifKind.MOMENT, MotifKind.HABIT, MotifKind.SPOT}
)
FRAMING_WORDS = frozenset({"way", "time"})
COMMON_KINDS = frozenset({MotifKind.SPOT, MotifKind.OBJECT, MotifKind.NATURE, MotifKind.GOAL})
SLOT_KINDS = {
    "quality": {MotifKind.HABIT, MotifKind.FEATURE},
    "moment": {MotifKind.ACTIVITY, MotifKind.MOMENT},
    "place": {MotifKind.PLACE},
    "title": {MotifKind.TITLE},
}


def list_motifs(stories: Sequence[Story], *kinds: StoryKind) -> list[Motif]:
    return [
        motif
        for story in stories
        if not any("hardship" in statement.tones for statement in story)
        for statement, following in zip_longest(story, story[1:])
        if statement.kind in kinds and not (following and is_retraction(following))
        for motif in statement.motifs
    ]


def remove_habits(motifs: Sequence[Motif]) -> list[Motif]:
    """During a hardship, any habit can be one of its effects."""
    return [motif for motif in motifs if motif.kind is not MotifKind.HABIT]


def is_retraction(statement: Statement) -> bool:
    """Return True for "we hated it", which spoils what the previous statement named."""
    return statement.needs_previous and "negative" in statement.tones


def build_motif_slots(motifs: Sequence[Motif]) -> dict[str, list[Filler]]:
    """Return the slots for the motifs of memories, traits and a free idea's images."""
    details = [*list_single_details(motifs), *list_paired_details(motifs)]
    return {"detail": details, "toast": details} | {
        name: keep_best(create_filler(motif) for motif in motifs if motif.kind in kinds)
        for name, kinds in SLOT_KINDS.items()
    }


def list_paired_details(motifs: Sequence[Motif]) -> list[Filler]:
    """Return the best pairs, such as "Vegas and tacos". One of each pair is distinctive."""
    things = {create_filler(motif): motif for motif in motifs if motif.kind not in UNPAIRED_KINDS}
    best_fillers = keep_best(things)
    pairs = (
        join_fillers(first, second)
        for first, second in combinations([item for item in things if item in best_fillers], 2)
        if first.facts.isdisjoint(second.facts)
        and (is_distinctive(things[first]) or is_distinctive(things[second]))
    )
    short_pairs = (pair for pair in pairs if count_syllables(pair.text) <= MAX_PAIR_SYLLABLES)
    return keep_best(short_pairs)[:MAX_PAIR_COUNT]


def join_fillers(first: Filler, second: Filler) -> Filler:
    cost = first.cost + second.cost + PAIR_COST
    return Filler(f"{first.text} and {second.text}", cost, first.facts | second.facts)


def list_single_details(motifs: Sequence[Motif]) -> list[Filler]:
    """Return the best of the motifs that recall their story without a second one."""
    return keep_best(create_filler(motif) for motif in motifs if is_distinctive(motif))


def is_distinctive(motif: Motif) -> bool:
    """Return False for "the kitchen" and "hot sauce", and True for "the Lego castle"."""
    if motif.kind in (MotifKind.FOOD, MotifKind.DRINK):
        return motif.text.startswith("your ")
    if motif.kind is MotifKind.MOMENT:
        return count_syllables(motif.text) >= MIN_MOMENT_SYLLABLES
    if motif.kind in COMMON_KINDS:
        is_definite = motif.text.startswith(("the ", "your ", "our "))
        return is_definite and len(list_content_words(motif.text)) > 1
    return True


def create_filler(motif: Motif) -> Filler:
    bonus = MOTIF_BONUS + KIND_BONUSES.get(motif.kind, DEFAULT_KIND_BONUS)
    return Filler(motif.text, -bonus, list_content_words(motif.text) - FRAMING_WORDS)


def keep_best(fillers: Iterable[Filler]) -> list[Filler]:
    return sorted(dict.fromkeys(fillers), key=lambda filler: filler.cost)[:MAX_FILLER_COUNT]
