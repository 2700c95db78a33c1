"""Motifs: short phrases from a story that a bank line can repeat."""

from dataclasses import dataclass
from enum import StrEnum


class MotifKind(StrEnum):
    PLACE = "place"  # "Lisbon"
    TITLE = "title"  # "Pearl Jam"
    SCENE = "scene"  # "chips on the beach"
    ACTIVITY = "activity"  # "dancing in the rain"
    MOMENT = "moment"  # "the time you drove the tractor"
    HABIT = "habit"  # "the way you steal my fries"
    # The other kinds are keys of motifs.toml, which lists their nouns.
    SPOT = "spot"
    FOOD = "food"
    DRINK = "drink"
    NATURE = "nature"
    OBJECT = "object"
    PASTIME = "pastime"
    EVENT = "event"
    FEATURE = "feature"
    GOAL = "goal"


@dataclass(frozen=True)
class Motif:
    text: str  # A noun phrase, singular or plural, that is clear away from its story.
    kind: MotifKind
