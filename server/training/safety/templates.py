"""Generation of training texts from the grammar in templates.toml."""

import re
import tomllib
from collections.abc import Iterable, Iterator, Mapping, Sequence
from functools import cache
from random import Random

from training.safety import DATA_DIRECTORY

# The grammar key that replaces each pattern.
IDENTITY_SLOT_PATTERNS = {
    "group": re.compile(r"\b(they|them|we|us|you|people|friends|children|men)\b(?!['’])", re.I),
    "member": re.compile(r"\b(man|woman|person|friend|boy|girl|child|mother|father)\b", re.I),
}


def generate_texts(key: str, count: int) -> list[str]:
    random = Random(key)
    return [expand_template(key, random) for _ in range(count)]


def insert_identities(texts: Iterable[str]) -> Iterator[str]:
    """Yield ordinary texts that name a group, so that naming one is no evidence of hate."""
    random = Random(0)
    for text in texts:
        for key, pattern in IDENTITY_SLOT_PATTERNS.items():
            if pattern.search(text):
                yield pattern.sub(expand_template(key, random), text, count=1)


def expand_template(key: str, random: Random) -> str:
    template = random.choice(load_grammar()[key])
    return re.sub(r"\{(\w+)\}", lambda match: expand_template(match[1], random), template)


@cache
def load_grammar() -> Mapping[str, Sequence[str]]:
    document = tomllib.loads((DATA_DIRECTORY / "templates.toml").read_text(encoding="utf-8"))
    return {key: re.split(r"[|\n]", value.strip()) for key, value in document.items()}
