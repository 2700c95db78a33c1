"""Alternative spellings of an English given name, such as "Alison" for "Alyson"."""

import re

# A pattern, and the spellings that have the same sound in an English given name.
EQUIVALENT_SPELLINGS = (
    (r"(?<=\w\w[^aeiou])(?:y|ie|ey|ee|eigh)$", ("y", "ie", "ey", "ea")),
    (r"(?<=\w\w[^aeiou])(?:ynne?|[aeioy]n)$", ("yn", "on", "en", "in", "an")),
    (r"(?<=\w[^aeiou])y(?=[^aeiou])", ("i",)),
    (r"a[eiy](?=[^aeiour])", ("ay", "ai")),
    (r"^k(?=[alor])", ("c", "ch")),
    (r"^c(?=[alor])", ("k",)),
    (r"(?<=[aeiou])z", ("s",)),
    (r"x(?=[ot])", ("cks",)),
)


def list_name_variants(spelling: str) -> list[str]:
    """Return the spellings that differ by one substitution, then those that differ by two."""
    variants = substitute_letters(spelling)
    variants += [second for first in variants for second in substitute_letters(first)]
    return list(dict.fromkeys(variants))


def substitute_letters(spelling: str) -> list[str]:
    return [
        re.sub(pattern, letters, spelling, count=1)
        for pattern, equivalents in EQUIVALENT_SPELLINGS
        if re.search(pattern, spelling)
        for letters in equivalents
    ]
