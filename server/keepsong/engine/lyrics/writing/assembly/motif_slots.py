"""The slots that repeat motifs. Each takes the motifs for which its lines are true.

detail, toast   Any motif or pair: "Vegas and tacos", "the way you whistle"
pair            Two things, so always plural: "Vegas and tacos"
thing           The first of the best pair, whose second is other_thing
episode         What can name a memory: "Vegas", "the bread van", "dancing in the rain"
trait           What can name a trait: "iced coffee", "your laugh", "the way you whistle"
habit           An infinitive, which also follows "you": "steal my fries"
wished          What the wish looks forward to, or destination if that is a place

SLOT_KINDS has the others.
"""

from collections.abc import Iterable, Sequence
from itertools import combinations, zip_longest

from keepsong.engine.lyrics.writing.assembly.candidates import Filler, list_content_words
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_WORDS
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms

SALIENCE_BONUS = 1.6
MIN_SALIENCE = 0.85  # "The kitchen" and "tea" could be anyone's.
MAX_THING_SYLLABLES = 6
EXTRA_SYLLABLE_COST = 0.1  # For each one beyond MAX_THING_SYLLABLES.
MAX_PAIR_SYLLABLES = 11
SAME_STORY_COST = 0.8  # For a pair that recalls only one story.
MAX_FILLER_COUNT = 3
# Few phrases have a slot for these kinds, and must win over the many that have two motifs.
KIND_BONUSES = {MotifKind.SAYING: 4.5, MotifKind.NICKNAME: 4.5}
ACTION_KINDS = frozenset({MotifKind.ACTIVITY, MotifKind.MOMENT, MotifKind.HABIT})
NAME_KINDS = frozenset({MotifKind.PLACE, MotifKind.TITLE, MotifKind.NAME})
SLOT_KINDS = {
    "quality": {MotifKind.HABIT, MotifKind.FEATURE},
    "place": {MotifKind.PLACE},
    "title": {MotifKind.TITLE},
    "food": {MotifKind.FOOD},
    "saying": {MotifKind.SAYING},
    "nickname": {MotifKind.NICKNAME},
}
FRAMING_WORDS = frozenset({"way", "time"})

Pair = tuple[Motif, Motif]


def list_motifs(stories: Sequence[Story], *kinds: StoryKind) -> list[Motif]:
    """Return the motifs of the statements of kinds, except any that may recall a hardship."""
    painful_terms = list_painful_terms(stories)
    return [
        motif
        for story in stories
        if not has_hardship(story)
        for statement, following in zip_longest(story, story[1:])
        if statement.kind in kinds and not (following and is_retraction(following))
        for motif in statement.motifs
        if painful_terms.isdisjoint(list_terms(list_facts(motif)))
    ]


def has_hardship(story: Story) -> bool:
    return any("hardship" in statement.tones for statement in story)


def list_painful_terms(stories: Sequence[Story]) -> set[str]:
    """Return the details of each story of hardship and, if there is one, the risky nouns."""
    statements = [statement for story in filter(has_hardship, stories) for statement in story]
    details = list_terms(word for statement in statements for word in statement.details)
    return details | MOTIF_WORDS["risky_nouns"] if statements else set()


def remove_habits(motifs: Sequence[Motif]) -> list[Motif]:
    """During a hardship, any habit can be one of its effects."""
    return [motif for motif in motifs if motif.kind is not MotifKind.HABIT]


def is_retraction(statement: Statement) -> bool:
    """Return True for "we hated it", which spoils what the previous statement named."""
    words = statement.text.replace(",", "").split()
    return statement.needs_previous and bool(list_terms(words) & MOTIF_WORDS["retracting_words"])


def build_motif_slots(motifs: Sequence[Motif]) -> dict[str, list[Filler]]:
    """Return the slots for the motifs of memories, traits and a free idea's images."""
    pairs = list_best_pairs(motifs)
    pair_fillers = list(map(join_pair, pairs))
    details = [*list_single_details(motifs), *pair_fillers]
    habits = [create_filler(motif)._replace(text=motif.verb_phrase) for motif in motifs]
    return {
        "detail": details,
        "toast": details,
        "pair": pair_fillers,
        "thing": [create_filler(first) for first, _ in pairs[:1]],
        "other_thing": [create_second_filler(pair) for pair in pairs[:1]],
        "episode": list_single_details(filter(names_episode, motifs)),
        "trait": list_single_details(filter(names_trait, motifs)),
        "habit": keep_best(habit for habit in habits if habit.text),
    } | {name: list_fillers(motifs, *kinds) for name, kinds in SLOT_KINDS.items()}


def build_wish_slots(motifs: Sequence[Motif]) -> dict[str, list[Filler]]:
    return {
        "wished": list_single_details(motifs),
        "destination": list_fillers(motifs, MotifKind.PLACE),
    }


def names_episode(motif: Motif) -> bool:
    """Return False for "peas" and "glitter", which name no single occasion."""
    is_event = motif.kind in (*NAME_KINDS, MotifKind.SCENE, *ACTION_KINDS)
    return not motif.is_trait and (is_event or motif.text.startswith(("the ", "your ", "our ")))


def names_trait(motif: Motif) -> bool:
    """Return False for "the windshield" and "Leeds", which are only where a trait shows."""
    is_incidental = motif.kind in NAME_KINDS or motif.text.startswith("the ")
    return motif.is_trait and (motif.kind is MotifKind.HABIT or not is_incidental)


def is_detail(motif: Motif) -> bool:
    return motif.salience >= MIN_SALIENCE and motif.kind not in KIND_BONUSES


def list_single_details(motifs: Iterable[Motif]) -> list[Filler]:
    return keep_best(map(create_filler, filter(is_detail, motifs)))


def list_fillers(motifs: Sequence[Motif], *kinds: MotifKind) -> list[Filler]:
    return keep_best(create_filler(motif) for motif in motifs if motif.kind in kinds)


def list_best_pairs(motifs: Sequence[Motif]) -> list[Pair]:
    """Return the best pairs of short things, each in the order of the stories."""
    things = [
        motif
        for motif in filter(is_detail, motifs)
        if motif.kind not in ACTION_KINDS and count_syllables(motif.text) <= MAX_THING_SYLLABLES
    ]
    pairs = filter(can_be_paired, combinations(things, 2))
    return sorted(pairs, key=lambda pair: join_pair(pair).cost)[:MAX_FILLER_COUNT]


def can_be_paired(pair: Pair) -> bool:
    first, second = pair
    syllable_count = count_syllables(first.text) + count_syllables(second.text) + 1
    return syllable_count <= MAX_PAIR_SYLLABLES and list_facts(first).isdisjoint(list_facts(second))


def join_pair(pair: Pair) -> Filler:
    first, second = create_filler(pair[0]), create_second_filler(pair)
    text = f"{first.text} and {second.text}"
    return Filler(text, first.cost + second.cost, first.facts | second.facts)


def create_second_filler(pair: Pair) -> Filler:
    first, second = pair
    filler = create_filler(second)
    return filler._replace(cost=filler.cost + SAME_STORY_COST * (first.is_trait == second.is_trait))


def create_filler(motif: Motif) -> Filler:
    extra_syllable_count = max(count_syllables(motif.text) - MAX_THING_SYLLABLES, 0)
    bonus = SALIENCE_BONUS * motif.salience + KIND_BONUSES.get(motif.kind, 0)
    return Filler(motif.text, extra_syllable_count * EXTRA_SYLLABLE_COST - bonus, list_facts(motif))


def list_facts(motif: Motif) -> frozenset[str]:
    return list_content_words(motif.text) - FRAMING_WORDS


def keep_best(fillers: Iterable[Filler]) -> list[Filler]:
    return sorted(dict.fromkeys(fillers), key=lambda filler: filler.cost)[:MAX_FILLER_COUNT]
