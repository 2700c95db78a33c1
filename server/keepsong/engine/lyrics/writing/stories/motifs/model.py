"""Motifs: short phrases from a story that a bank line can repeat."""

from dataclasses import dataclass
from enum import StrEnum

FRAMING_WORDS = frozenset({"way", "time"})  # Of "the way you" and "the time you".


class MotifKind(StrEnum):
    PLACE = "place"  # "Lisbon"
    TITLE = "title"  # "Pearl Jam"
    NAME = "name"  # "Waffle House", "the Buick"
    SCENE = "scene"  # "chips on the beach"
    ACTIVITY = "activity"  # "dancing in the rain"
    MOMENT = "moment"  # "the time you drove the tractor"
    HABIT = "habit"  # "the way you steal my fries"
    SAYING = "saying"  # '"this too shall pass"'
    NICKNAME = "nickname"  # "Bug", from "we call her Bug"
    PROFESSION = "profession"  # "a midwife"
    # The other kinds are keys of motif_nouns.toml, which lists their nouns.
    SPOT = "spot"
    FOOD = "food"
    DRINK = "drink"
    NATURE = "nature"
    OBJECT = "object"
    PASTIME = "pastime"
    STUDY = "study"
    EVENT = "event"
    FEATURE = "feature"
    GOAL = "goal"


@dataclass(frozen=True)
class Motif:
    text: str  # A noun phrase, singular or plural, that is clear away from its story.
    kind: MotifKind
    salience: float  # How well it singles out the recipient: about 0.5 for "tea", and 2.5 at best.
    is_trait: bool = False  # It is from a trait, and not from a memory.
    verb_phrase: str = ""  # A habit in the present tense as an infinitive: "steal my fries".
