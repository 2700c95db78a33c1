"""The slots that repeat motifs. Each takes only the motifs for which its lines are true.

episode     Names a memory: "Vegas", "dancing in the rain", "the time you drove the tractor"
prop        A thing of a memory, which needs a line such as "the story of": "the bread van"
quality     What a line can praise: "your laugh", "the way you whistle"
trait       A quality or a specialty: "your jollof", "your terrible dancing"
trademark   A thing of a trait, which needs "you and": "your spreadsheets"
habit       An infinitive, which also follows "you": "steal my fries"
things      One or two things that bring the recipient to mind: "karaoke and mahjong"
detail      An episode, a trait or a goal that can follow "I'm thinking of"
wished      What the wish looks forward to: "Japan", "your bakery"

The other slots take the motifs of the kind that has their name.
"""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from itertools import combinations

from keepsong.engine.lyrics.writing.assembly.candidates import Filler, list_content_words
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.motifs.categories import (
    is_detail,
    is_episode,
    is_prop,
    is_quality,
    is_reminder,
    is_trademark,
    is_trait,
)
from keepsong.engine.lyrics.writing.stories.motifs.determiners import has_determiner
from keepsong.engine.lyrics.writing.stories.motifs.model import FRAMING_WORDS, Motif, MotifKind

SALIENCE_BONUS = 1.6
MIN_SALIENCE = 0.9  # "Coffee" and "the hat" could be anyone's.
PAIR_BONUS = 2.6  # "Vegas and tacos" evokes a person better than either word.
MAX_PAIR_SYLLABLES = 10
MAX_FILLER_COUNT = 3
SLOT_KINDS = (
    MotifKind.NICKNAME,
    MotifKind.PLACE,
    MotifKind.PROFESSION,
    MotifKind.SAYING,
    MotifKind.TITLE,
)


def build_motif_slots(motifs: Sequence[Motif]) -> dict[str, list[Filler]]:
    motifs = [motif for motif in motifs if motif.salience >= MIN_SALIENCE]
    return {
        "episode": list_fillers(filter(is_episode, motifs)),
        "prop": list_fillers(add_determiner("the", motif) for motif in filter(is_prop, motifs)),
        "quality": list_fillers(filter(is_quality, motifs)),
        "trait": list_fillers(filter(is_trait, motifs)),
        "trademark": list_fillers(
            add_determiner("your", motif) for motif in filter(is_trademark, motifs)
        ),
        "habit": list_fillers(
            replace(motif, text=motif.verb_phrase) for motif in motifs if motif.verb_phrase
        ),
        "things": list_reminder_fillers(motifs),
        "detail": list_fillers(filter(is_detail, motifs)),
        **{kind: list_fillers(item for item in motifs if item.kind is kind) for kind in SLOT_KINDS},
    }


def build_wish_slots(motifs: Sequence[Motif]) -> dict[str, list[Filler]]:
    return {"wished": list_fillers(motifs)}


def build_image_slots(motifs: Sequence[Motif]) -> dict[str, list[Filler]]:
    """Return the slots of a free idea, whose images were given to be sung."""
    slots = build_motif_slots(motifs)
    images = keep_cheapest_fillers([*slots["detail"], *slots["prop"], *slots["things"]])
    return {"detail": images, "toast": images}


def add_determiner(determiner: str, motif: Motif) -> Motif:
    is_determined = has_determiner(motif.text) or "'s " in motif.text
    return motif if is_determined else replace(motif, text=f"{determiner} {motif.text}")


def list_reminder_fillers(motifs: Iterable[Motif]) -> list[Filler]:
    singles = list(map(create_filler, filter(is_reminder, motifs)))
    pairs = (
        join_fillers(first, second)
        for first, second in combinations(singles, 2)
        if first.facts.isdisjoint(second.facts)
    )
    short_pairs = (pair for pair in pairs if count_syllables(pair.text) <= MAX_PAIR_SYLLABLES)
    return keep_cheapest_fillers([*singles, *short_pairs])


def join_fillers(first: Filler, second: Filler) -> Filler:
    cost = (first.cost + second.cost) / 2 - PAIR_BONUS
    return Filler(f"{first.text} and {second.text}", cost, first.facts | second.facts)


def list_fillers(motifs: Iterable[Motif]) -> list[Filler]:
    return keep_cheapest_fillers(map(create_filler, motifs))


def create_filler(motif: Motif) -> Filler:
    facts = list_content_words(motif.text) - FRAMING_WORDS
    return Filler(motif.text, -SALIENCE_BONUS * motif.salience, facts)


def keep_cheapest_fillers(fillers: Iterable[Filler]) -> list[Filler]:
    return sorted(dict.fromkeys(fillers), key=lambda filler: filler.cost)[:MAX_FILLER_COUNT]
