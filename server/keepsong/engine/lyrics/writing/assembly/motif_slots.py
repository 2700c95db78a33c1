"""The slots that repeat motifs. Each takes the motifs for which its lines are true.

detail, toast   Any motif or pair: "Vegas and tacos", "the way you whistle"
things          The same without actions: "Vegas and tacos", "chips on the beach"
pair            Two things, so always plural: "Vegas and tacos"
thing           The first of the best pair, whose second is other_thing
episode         What can name a memory: "Vegas", "the bread van", "dancing in the rain"
trait           What can name a trait: "iced coffee", "your laugh", "the way you whistle"
keyword         A thing in quotation marks, without its determiner: '"bread van"'
habit           An infinitive, which also follows "you": "steal my fries"
wished          What the wish looks forward to, or destination if that is a place

SLOT_KINDS has the others.
"""

from collections.abc import Iterable, Sequence
from itertools import combinations

from keepsong.engine.lyrics.writing.assembly.candidates import Filler, list_content_words
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.motifs.determiners import (
    has_determiner,
    remove_determiner,
)
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind

SALIENCE_BONUS = 1.6
MIN_SALIENCE = 0.9  # "Coffee" and "the hat" could be anyone's.
MIN_THING_SALIENCE = 1.25  # For a keyword, and for each of a pair.
MAX_THING_SYLLABLES = 6
EXTRA_SYLLABLE_COST = 0.1  # For each one beyond MAX_THING_SYLLABLES.
MAX_PAIR_SYLLABLES = 11
PAIR_COST = 0.9  # One good motif beats two weak ones.
SAME_STORY_COST = 0.6  # For a pair that recalls only one story.
LONE_WORD_COST = 1.8  # "I think of cod" has lost its story, and is better as a keyword.
WISH_COST = 1.2  # The first chorus comes before the wish, so it prefers a memory or a trait.
MAX_FILLER_COUNT = 3
# Few phrases have a slot for these kinds, and must win over the many that have two motifs.
KIND_BONUSES = {MotifKind.SAYING: 4.0, MotifKind.NICKNAME: 4.5, MotifKind.PROFESSION: 2.5}
ACTION_KINDS = frozenset({MotifKind.ACTIVITY, MotifKind.MOMENT, MotifKind.HABIT})
NAME_KINDS = frozenset({MotifKind.PLACE, MotifKind.TITLE, MotifKind.NAME})
SLOT_KINDS = {
    "quality": {MotifKind.HABIT, MotifKind.FEATURE},
    "place": {MotifKind.PLACE},
    "title": {MotifKind.TITLE},
    "food": {MotifKind.FOOD},
    "saying": {MotifKind.SAYING},
    "nickname": {MotifKind.NICKNAME},
    "profession": {MotifKind.PROFESSION},
}
FRAMING_WORDS = frozenset({"way", "time"})

Pair = tuple[Motif, Motif]


def build_motif_slots(motifs: Sequence[Motif]) -> dict[str, list[Filler]]:
    """Return the slots for the motifs of memories, traits and a free idea's images."""
    pairs = list_best_pairs(motifs)
    pair_fillers = list(map(join_pair, pairs))
    details = [*list_single_details(motifs), *pair_fillers]
    things = [motif for motif in motifs if motif.kind not in ACTION_KINDS]
    habits = [create_filler(motif)._replace(text=motif.verb_phrase) for motif in motifs]
    return {
        "detail": details,
        "toast": details,
        "things": [*list_single_details(things), *pair_fillers],
        "pair": pair_fillers,
        "thing": [create_filler(first) for first, _ in pairs[:1]],
        "other_thing": [create_second_filler(pair) for pair in pairs[:1]],
        "episode": list_single_details(filter(names_episode, motifs)),
        "trait": list_single_details(filter(names_trait, motifs)),
        "keyword": keep_best(map(create_keyword, list_short_things(motifs))),
        "habit": keep_best(habit for habit in habits if habit.text),
    } | {name: list_fillers(motifs, *kinds) for name, kinds in SLOT_KINDS.items()}


def build_wish_slots(motifs: Sequence[Motif]) -> dict[str, list[Filler]]:
    wished = [item._replace(cost=item.cost + WISH_COST) for item in list_single_details(motifs)]
    return {"wished": wished, "destination": list_fillers(motifs, MotifKind.PLACE)}


def names_episode(motif: Motif) -> bool:
    """Return False for "peas" and "glitter", which name no single occasion."""
    is_event = motif.kind in (*NAME_KINDS, MotifKind.SCENE, MotifKind.ACTIVITY, MotifKind.MOMENT)
    is_definite = has_determiner(motif.text) and motif.kind is not MotifKind.HABIT
    return not motif.is_trait and (is_event or is_definite)


def names_trait(motif: Motif) -> bool:
    """Return False for "my windshield" and "Leeds", which are only where a trait shows."""
    is_incidental = motif.kind in NAME_KINDS or motif.text.startswith(("the ", "my "))
    return motif.is_trait and (motif.kind is MotifKind.HABIT or not is_incidental)


def is_detail(motif: Motif) -> bool:
    return motif.salience >= MIN_SALIENCE and motif.kind not in KIND_BONUSES


def list_single_details(motifs: Iterable[Motif]) -> list[Filler]:
    fillers = map(create_filler, filter(is_detail, motifs))
    return keep_best(
        item._replace(cost=item.cost + LONE_WORD_COST) if is_lone_word(item.text) else item
        for item in fillers
    )


def is_lone_word(text: str) -> bool:
    return text.isalpha() and text.islower()


def list_fillers(motifs: Sequence[Motif], *kinds: MotifKind) -> list[Filler]:
    return keep_best(create_filler(motif) for motif in motifs if motif.kind in kinds)


def list_short_things(motifs: Sequence[Motif]) -> list[Motif]:
    return [
        motif
        for motif in filter(is_detail, motifs)
        if motif.kind not in ACTION_KINDS
        and motif.salience >= MIN_THING_SALIENCE
        and count_syllables(motif.text) <= MAX_THING_SYLLABLES
    ]


def create_keyword(motif: Motif) -> Filler:
    return create_filler(motif)._replace(text=f'"{remove_determiner(motif.text)}"')


def list_best_pairs(motifs: Sequence[Motif]) -> list[Pair]:
    """Return the best pairs of short things, each in the order of the stories."""
    scenes = [motif.text for motif in motifs if motif.kind is MotifKind.SCENE]
    pairs = (
        pair
        for pair in combinations(list_short_things(motifs), 2)
        if can_be_paired(pair) and not any(is_one_scene(pair, scene) for scene in scenes)
    )
    return sorted(pairs, key=lambda pair: join_pair(pair).cost)[:MAX_FILLER_COUNT]


def is_one_scene(pair: Pair, scene: str) -> bool:
    """Return True for "our honeymoon" and "Crete" of "our honeymoon in Crete"."""
    return all(remove_determiner(motif.text) in scene for motif in pair)


def can_be_paired(pair: Pair) -> bool:
    first, second = pair
    syllable_count = count_syllables(first.text) + count_syllables(second.text) + 1
    return syllable_count <= MAX_PAIR_SYLLABLES and list_facts(first).isdisjoint(list_facts(second))


def join_pair(pair: Pair) -> Filler:
    first, second = create_filler(pair[0]), create_second_filler(pair)
    # A first determiner would seem to apply to both, as in "our pajamas and cereal".
    texts = sorted((first.text, second.text), key=has_determiner)
    text = " and ".join(texts)
    return Filler(text, first.cost + second.cost, first.facts | second.facts)


def create_second_filler(pair: Pair) -> Filler:
    first, second = pair
    filler = create_filler(second)
    is_one_story = first.is_trait == second.is_trait
    return filler._replace(cost=filler.cost + PAIR_COST + SAME_STORY_COST * is_one_story)


def create_filler(motif: Motif) -> Filler:
    extra_syllable_count = max(count_syllables(motif.text) - MAX_THING_SYLLABLES, 0)
    bonus = SALIENCE_BONUS * motif.salience + KIND_BONUSES.get(motif.kind, 0)
    return Filler(motif.text, extra_syllable_count * EXTRA_SYLLABLE_COST - bonus, list_facts(motif))


def list_facts(motif: Motif) -> frozenset[str]:
    return list_content_words(motif.text) - FRAMING_WORDS


def keep_best(fillers: Iterable[Filler]) -> list[Filler]:
    return sorted(dict.fromkeys(fillers), key=lambda filler: filler.cost)[:MAX_FILLER_COUNT]
