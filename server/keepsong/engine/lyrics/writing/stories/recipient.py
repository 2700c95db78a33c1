"""Who the song is for, as far as the name and relationship fields tell."""

from dataclasses import dataclass
from enum import StrEnum

import regex

from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    NAMES_BY_GENDER,
    RESPELLINGS,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, PERSON_NOUNS, list_relations
from keepsong.engine.options import Mood, Occasion
from keepsong.engine.request import SongRequest

BONDS = ("partner", "grandparent", "parent", "child", "sibling", "friend", "relative")
NAME_WORD_PATTERN = regex.compile(r"[\p{L}\p{N}][\p{L}\p{M}\p{N}'’.-]*,?|[&+]")
BRACKETED_PATTERN = regex.compile(r"(?<=\w.*)[(\[].*")
OWNER_PATTERN = regex.compile(r"(?i).*[^s]s['’]?\s(?!in\b|and\b)")  # As in "my brother's wife".
NAME_JOINERS = frozenset({"and", "&", "+", "n"})
NAME_PARTICLES = frozenset("the of de van von la y et und".split())
MAX_INITIALS_LENGTH = 2


class Gender(StrEnum):
    """Identifies a set of third-person pronouns."""

    FEMALE = "female"
    MALE = "male"
    NEUTRAL = "neutral"  # Singular or plural "they".


@dataclass(frozen=True)
class Recipient:
    name: str  # As sung; empty for a free idea without a name.
    relationship: tuple[str, ...]  # Lowercase words.
    bond: str | None  # One of BONDS, or "pet".
    gender: Gender | None
    is_plural: bool
    has_died: bool

    @property
    def name_words(self) -> list[str]:
        return split_name(self.name)


def describe_recipient(request: SongRequest) -> Recipient:
    name = clean_name(request.recipient_name or "")
    relationship = split_relationship(request.relationship or "")
    has_died = request.occasion is Occasion.MEMORIAL
    is_family_name = name.lower().startswith("the ") and name.endswith("s")
    if is_family_name or "and" in split_name(name) or any(map(is_group_noun, relationship[-1:])):
        return Recipient(
            name, relationship, None, Gender.NEUTRAL, is_plural=True, has_died=has_died
        )
    title = split_relationship(name)[:1]  # As in "Dad" and "Uncle Ray".
    gender = next(filter(None, map(find_gender, (*relationship[-1:], *relationship, *title))), None)
    return Recipient(
        name, relationship, choose_bond(request, title), gender, is_plural=False, has_died=has_died
    )


def is_group_noun(word: str) -> bool:
    return word in PEOPLE["plural"] or (word.endswith("s") and word[:-1] in PERSON_NOUNS)


def choose_bond(request: SongRequest, title: tuple[str, ...]) -> str | None:
    if not request.relationship:
        is_romance = request.occasion is Occasion.ANNIVERSARY and request.mood is Mood.ROMANTIC
        return find_bond(title) or ("partner" if is_romance else None)
    bond = find_bond(split_relationship(request.relationship))
    is_indirect = OWNER_PATTERN.match(request.relationship) and bond not in (None, "pet")
    return "relative" if is_indirect else bond


def split_name(name: str) -> list[str]:
    return name.replace("&", "and").split()


def clean_name(typed_name: str) -> str:
    """Return typed_name without emoji or a bracketed note, and with conventional capitals."""
    words = NAME_WORD_PATTERN.findall(BRACKETED_PATTERN.sub("", typed_name))
    if len(words) > 1 and words[0].lower() == "my" and find_gender(words[1]):
        words = words[1:]
    return " ".join(map(capitalize_name_word, words)).rstrip(",.")


def capitalize_name_word(word: str) -> str:
    if word.lower() in NAME_JOINERS:
        return "&" if word == "&" else "and"
    is_shouted = word.isupper() and len(word.replace(".", "")) > MAX_INITIALS_LENGTH
    return word.title() if is_shouted or (word.islower() and word not in NAME_PARTICLES) else word


def split_relationship(relationship: str) -> tuple[str, ...]:
    """Return the words that describe the recipient: "my wife's mum" gives ("mum",)."""
    description = OWNER_PATTERN.sub("", relationship).lower()
    words = regex.findall(r"[\p{L}\p{N}]+", regex.split(r"\sof\s", description)[0])
    return tuple(" ".join(RESPELLINGS.get(word, word) for word in words if word != "my").split())


def find_gender(word: str) -> Gender | None:
    relations = list_relations(word)
    return next(
        (gender for gender in (Gender.FEMALE, Gender.MALE) if relations & PEOPLE[gender]), None
    )


def find_name_gender(name: str) -> Gender | None:
    """Return the usual gender of a name such as "Ana" or "Uncle Ray"."""
    key = name.lower().partition(" ")[0].rstrip(".")
    genders = (gender for gender in (Gender.FEMALE, Gender.MALE) if key in NAMES_BY_GENDER[gender])
    return next(genders, None if is_group_noun(key) else find_gender(key))


def find_bond(words: tuple[str, ...]) -> str | None:
    if PEOPLE["bond_qualifiers"] & set(words):
        return None
    for relations in map(list_relations, reversed(words)):
        if relations & PEOPLE["pet"]:
            return "pet"
        for bond in BONDS:
            if relations & PEOPLE[f"bond_{bond}"]:
                return bond
    return None
