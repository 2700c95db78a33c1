"""The name field, which can also hold an introduction, a nickname or the relationship."""

from typing import NamedTuple

import regex

from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.stories.recipients.relationships import find_bond
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, is_role_noun

NAME_WORD_PATTERN = regex.compile(r"[\p{L}\p{N}][\p{L}\p{M}\p{N}'’.-]*,?|[&+]")
# What precedes the name in "her name is Ana", "to Ana" and "Robert but we call him Bob".
INTRODUCTION_PATTERN = regex.compile(
    r"(?i)^(.*\b(name is|names|(i|we|everyone) calls? (her|him|them)|goes by|aka)"
    r"|for|to(?= my)) (?=\w)"
)
NOTE_PATTERN = regex.compile(r"(?i)(?<=\w.*)([(\[]| - |,? (?<!and |& )(?=(my|our) \w))(?P<note>.*)")
NICKNAME_PATTERN = regex.compile(r'\w ["“](?P<nickname>\w[^"”]*)["”]')
NAME_JOINERS = frozenset({"and", "&", "+", "n"})
NAME_PARTICLES = frozenset("the of de van von la y et und".split())
MAX_INITIALS_LENGTH = 2


class TypedName(NamedTuple):
    name: str  # As sung.
    note: str  # The rest of the field, which may state the relationship.


def parse_name_field(text: str) -> TypedName:
    text = INTRODUCTION_PATTERN.sub("", text)
    if match := NICKNAME_PATTERN.search(text):
        return TypedName(clean_name(match["nickname"]), "")
    if (match := NOTE_PATTERN.search(text)) and is_note(match):
        return TypedName(parse_name_field(text[: match.start()]).name, match["note"])
    return split_description(NAME_WORD_PATTERN.findall(text))


def is_note(match: regex.Match[str]) -> bool:
    """Return True for "(Bob)" and ", my wife", but not for the end of "Tran My Linh"."""
    return match[0][0] in "([" or any(map(is_role_noun, regex.findall(r"\w+", match["note"])))


def split_description(words: list[str]) -> TypedName:
    """Split "my wife Sarah". Without a name, "my mum" is sung as "Mum" and "my wife" as typed."""
    keys = [word.lower().rstrip(",") for word in words]
    if len(keys) == 2 and keys[0] == "the" and keys[1] in PEOPLE["own_groups"]:
        return TypedName(f"my {keys[1]}", "")
    end = max((index + 1 for index, key in enumerate(keys) if is_role_noun(key)), default=0)
    if not end or keys[0] not in ("my", "our"):
        return TypedName(clean_name(" ".join(words)), "")
    description = " ".join(keys[:end])
    start = next((index for index, key in enumerate(keys) if is_form_of_address(key)), end)
    return TypedName(clean_name(" ".join(words[start:])) or description, description)


def is_form_of_address(key: str) -> bool:
    is_elder = find_bond((key,)) in ("parent", "grandparent") and not key.endswith("parents")
    return is_elder or key in CONTENT_WORDS["family_titles"] or key in ("aunt", "uncle")


def clean_name(typed_name: str) -> str:
    """Return typed_name without emoji, and with conventional capitals."""
    words = NAME_WORD_PATTERN.findall(typed_name)
    return " ".join(map(capitalize_name_word, words)).rstrip(",.")


def capitalize_name_word(word: str) -> str:
    if word.lower() in NAME_JOINERS:
        return "&" if word == "&" else "and"
    is_all_caps = word.isupper() and len(word.replace(".", "")) > MAX_INITIALS_LENGTH
    return word.title() if is_all_caps or (word.islower() and word not in NAME_PARTICLES) else word
