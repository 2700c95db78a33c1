"""Who the song is for, as far as the name and relationship fields tell."""

import re
from dataclasses import dataclass

from keepsong.engine.lyrics.writing.stories.recipients.relationships import (
    Gender,
    Relationship,
    find_bond,
    find_name_gender,
    find_role_gender,
    invert_relationship,
    is_group_noun,
    is_indirect,
    singularize_role,
    split_relationship,
    states_singer_role,
)
from keepsong.engine.lyrics.writing.stories.recipients.typed_names import parse_name_field
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE
from keepsong.engine.options import Mood, Occasion
from keepsong.engine.request import SongRequest

SINGER_PRONOUNS = frozenset({"me", "myself", "us"})
# Unlike "my nanny", this is seldom a grandmother.
CAREGIVER_PATTERN = re.compile(r"(?i)\b(our|the|family|kids['’]?) nanny\b")
PRONOUN_PATTERNS = {
    Gender.FEMALE: re.compile(r"(?i)\b(shes?|hers?)\b"),
    Gender.MALE: re.compile(r"(?i)\b(hes?|him|his)\b"),
}


@dataclass(frozen=True)
class Recipient:
    name: str  # As sung; empty for a free idea without a name.
    relationship: Relationship
    bond: str | None  # One of relationships.BONDS.
    gender: Gender | None
    is_plural: bool
    has_died: bool

    @property
    def name_words(self) -> list[str]:
        return split_name(self.name)

    @property
    def member_names(self) -> list[str]:
        return re.split(r",? and |, ", " ".join(self.name_words))

    @property
    def is_couple(self) -> bool:
        """Whether the song is for two people, and not for one person or a larger group."""
        if len(self.member_names) > 1:
            return self.is_plural and len(self.member_names) == 2
        words = (*self.name.lower().split(), *self.relationship)
        return self.is_plural and PEOPLE["large_groups"].isdisjoint(words)


def describe_recipient(request: SongRequest) -> Recipient:
    name, note = parse_name_field(request.recipient_name or "")
    if request.occasion is Occasion.FREE_IDEA and name.lower() in SINGER_PRONOUNS:
        name = ""
    typed_text = request.relationship or (note if find_bond(split_relationship(note)) else "")
    relationship = split_relationship(typed_text)
    has_died = request.occasion is Occasion.MEMORIAL
    if is_group(name, relationship):
        return Recipient(
            name, relationship, None, Gender.NEUTRAL, is_plural=True, has_died=has_died
        )
    relationship = tuple(map(singularize_role, relationship))
    if states_singer_role(typed_text) or contradicts_request(relationship, name, request):
        relationship = invert_relationship(relationship, find_stated_gender(name, request.stories))
        typed_text = " ".join(relationship)
    gender = find_role_gender(relationship) or find_role_gender(get_title(name))
    bond = choose_bond(typed_text) if typed_text else infer_bond(name, request)
    return Recipient(name, relationship, bond, gender, is_plural=False, has_died=has_died)


def split_name(name: str) -> list[str]:
    return name.replace("&", "and").split()


def get_title(name: str) -> Relationship:
    """Return the first word of a name such as "Dad" or "Uncle Ray"."""
    return tuple(name.lower().removeprefix("my ").replace(".", " ").split()[:1])


def is_group(name: str, relationship: Relationship) -> bool:
    """With the name of one person, "sisters" includes the singer and names no group."""
    if is_group_name(name):
        return True
    is_one_person = len(split_name(name)) == 1 and (find_name_gender(name) or name[-1] != "s")
    is_collective = name.lower() in ("everyone", "everybody") or is_group_noun(name.lower())
    return any(map(is_group_noun, relationship[-1:])) and (is_collective or not is_one_person)


def is_group_name(name: str) -> bool:
    """Return True for "Tom and Ana", "the Smiths" and "Book Club"."""
    match split_name(name.lower()):
        case ["the", *_, noun] if noun.endswith("s"):
            return True
        case ["my" | "our", *_, noun] if is_group_noun(noun):
            return True
        case words:
            return "and" in words or (len(words) > 1 and words[-1] in PEOPLE["large_groups"])


def contradicts_request(relationship: Relationship, name: str, request: SongRequest) -> bool:
    """Return whether relationship can only be the singer's role: "daughter" with the name "Dad"."""
    has_parental_title = find_bond(get_title(name)) in ("parent", "grandparent")
    if has_parental_title and find_bond(relationship) == "child":
        return True
    gender = find_role_gender(relationship)
    if gender is None or request.occasion is Occasion.FREE_IDEA:
        return False
    return find_stated_gender(name, request.stories) not in (None, gender)


def find_stated_gender(name: str, stories: tuple[str, ...]) -> Gender | None:
    """Return the gender of all pronouns in stories, if name or a story's first word confirms it."""
    text = " ".join(stories)
    genders = [gender for gender, pattern in PRONOUN_PATTERNS.items() if pattern.search(text)]
    if len(genders) != 1:
        return None
    opening_gender = genders[0] if PRONOUN_PATTERNS[genders[0]].match(text.lstrip()) else None
    return genders[0] if (find_name_gender(name) or opening_gender) is genders[0] else None


def choose_bond(typed_relationship: str) -> str | None:
    if CAREGIVER_PATTERN.search(typed_relationship):
        return None
    bond = find_bond(split_relationship(typed_relationship))
    return "relative" if bond not in (None, "pet") and is_indirect(typed_relationship) else bond


def infer_bond(name: str, request: SongRequest) -> str | None:
    is_romance = request.occasion is Occasion.ANNIVERSARY and request.mood is Mood.ROMANTIC
    return find_bond(get_title(name)) or ("partner" if is_romance else None)
