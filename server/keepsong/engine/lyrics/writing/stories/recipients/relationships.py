"""The relationship field: its role words, and the bond and the gender that they imply."""

from enum import StrEnum

import regex

from keepsong.engine.lyrics.writing.parsing.vocabulary import NAMES_BY_GENDER, RESPELLINGS
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    DATA_DIRECTORY,
    PEOPLE,
    PERSON_NOUNS,
    list_relations,
)
from keepsong.engine.lyrics.writing.word_lists import load_word_sets

Relationship = tuple[str, ...]  # Lowercase words, such as ("big", "sister").

BONDS = ("pet", "partner", "grandparent", "parent", "child", "sibling", "friend", "relative")
ALIASES = {
    alias: role.replace("_", " ")
    for role, aliases in load_word_sets(DATA_DIRECTORY / "relationship_aliases.toml").items()
    for alias in aliases
}
ALIAS_PATTERN = regex.compile(r"\b\L<aliases>\b(?!')", aliases=list(ALIASES))
LEAD_PATTERN = regex.compile(r"^(s?he|they|this|it|we|you)('?s|'?re| is| are| was| were) ")
SINGER_ROLE_PATTERN = regex.compile(
    r"(?i)(i(['’]?m| am) |(from )?(his|her|their|your) |from |proud )"
)
# The owner in "my brother's wife".
OWNER_PATTERN = regex.compile(r".*('s|s'|(?<!\bbonu)(?<=[^s\W])(?<!ou)s) (?!in\b)")
ROLE_SEPARATOR_PATTERN = regex.compile(r"[,;/&+(]| - | and ")
# What follows the role in "friend of 20 years" and "son turning 9".
ROLE_TAIL_PATTERN = regex.compile(r" (of|from|since|for|to|at|who|aged?|turning|\d+)\b.*")
NON_ROLE_WORDS = frozenset({"a", "an", "my", "our", "the"})
# The recipient's neutral, female and male role, by the bond of the singer's own.
INVERSE_ROLES = {
    "partner": ("partner", "partner", "partner"),
    "grandparent": ("grandchild", "granddaughter", "grandson"),
    "parent": ("child", "daughter", "son"),
    "child": ("parent", "mother", "father"),
    "sibling": ("sibling", "sister", "brother"),
    "friend": ("friend", "friend", "friend"),
}


class Gender(StrEnum):
    """Identifies a set of third-person pronouns."""

    FEMALE = "female"
    MALE = "male"
    NEUTRAL = "neutral"  # Singular or plural "they".


def split_relationship(typed_text: str) -> Relationship:
    """Return the words of the closest role: "best friend and wife" gives ("wife",)."""
    words = regex.findall(r"[\p{L}\p{N}]+", OWNER_PATTERN.sub("", choose_role(typed_text)))
    return tuple(word for word in words if word not in NON_ROLE_WORDS)


def choose_role(typed_text: str) -> str:
    roles = ROLE_SEPARATOR_PATTERN.split(standardize_relationship(typed_text))
    return min(
        (ROLE_TAIL_PATTERN.sub("", role.strip()) for role in roles),
        key=lambda role: (*BONDS, None).index(find_bond(tuple(regex.findall(r"\w+", role)))),
    )


def standardize_relationship(typed_text: str) -> str:
    text = LEAD_PATTERN.sub("", regex.sub(r"\b-\b", " ", typed_text.lower().replace("’", "'")))
    text = regex.sub(r"[\w']+", lambda match: RESPELLINGS.get(match[0], match[0]), text)
    return ALIAS_PATTERN.sub(lambda match: ALIASES[match[0]], text)


def is_indirect(typed_text: str) -> bool:
    """Return True for "my brother's wife"."""
    return OWNER_PATTERN.match(choose_role(typed_text)) is not None


def states_singer_role(typed_text: str) -> bool:
    """Return True for "I'm his daughter" and "proud dad"."""
    return SINGER_ROLE_PATTERN.match(typed_text) is not None


def invert_relationship(singer_role: Relationship, gender: Gender | None) -> Relationship:
    """Return the role of a recipient of gender, or () if singer_role does not imply one."""
    noun = "".join(singer_role[-1:])
    bond = find_bond(singer_role)
    if bond not in INVERSE_ROLES or noun.startswith(("god", "nephew", "niece")):
        return ()
    roles = dict(zip((None, Gender.FEMALE, Gender.MALE), INVERSE_ROLES[bond], strict=True))
    prefix = "grand" if bond == "child" and noun.startswith("grand") else ""
    return (prefix + roles[gender],)


def singularize_role(word: str) -> str:
    return word[:-1] if word.endswith("s") and word[:-1] in PERSON_NOUNS else word


def is_group_noun(word: str) -> bool:
    return word in PEOPLE["plural"] or singularize_role(word) != word


def find_gender(word: str) -> Gender | None:
    relations = list_relations(word)
    return next(
        (gender for gender in (Gender.FEMALE, Gender.MALE) if relations & PEOPLE[gender]), None
    )


def find_role_gender(words: Relationship) -> Gender | None:
    return next(filter(None, map(find_gender, reversed(words))), None)


def find_name_gender(name: str) -> Gender | None:
    """Return the usual gender of a name such as "Ana" or "Uncle Ray"."""
    key = name.lower().partition(" ")[0].rstrip(".")
    genders = (gender for gender in (Gender.FEMALE, Gender.MALE) if key in NAMES_BY_GENDER[gender])
    return next(genders, None if is_group_noun(key) else find_gender(key))


def find_bond(words: Relationship) -> str | None:
    if PEOPLE["bond_qualifiers"].intersection(words):
        return None
    for relations in map(list_relations, reversed(words)):
        for bond in BONDS:
            if relations & PEOPLE[bond if bond == "pet" else f"bond_{bond}"]:
                return bond
    return None
