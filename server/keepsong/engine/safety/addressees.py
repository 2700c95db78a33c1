"""Replacement of "you" by "it" in text that addresses an illness, an object or a pest."""

import re
from functools import cache

from keepsong.engine.safety.policy import read_toml
from keepsong.engine.safety.rules import compile_patterns

IMPERSONAL_FORMS = {"you are": "it is", "you": "it", "your": "its", "yourself": "itself"}
SECOND_PERSON_PATTERN = re.compile(rf"\b({'|'.join(IMPERSONAL_FORMS)})\b")


def replace_inanimate_addressees(plain_text: str) -> str:
    return load_address_pattern().sub(replace_second_person, plain_text)


def replace_second_person(address: re.Match[str]) -> str:
    return SECOND_PERSON_PATTERN.sub(lambda match: IMPERSONAL_FORMS[match[0]], address[0])


@cache
def load_address_pattern() -> re.Pattern[str]:
    document = read_toml("addressees.toml")
    return compile_patterns(document["addresses"], document["terms"])
