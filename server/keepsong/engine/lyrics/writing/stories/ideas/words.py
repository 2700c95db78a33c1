"""Tokenization of a free idea for keyword matching."""

import re

from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS

# These do not change what a subject is about: "mango season", "watching the first snow".
NEUTRAL_WORDS = frozenset(
    """addiction adventure afternoon air anthem beautiful beauty being best big bowl break breeze
    class club cup day dinner doing drinking early eating enjoying eve evening falling fan favorite
    favourite feeling field first game getting glass go going good growing hate having holiday
    importance joy last late learning lesson life listening little living looking love lover magic
    making memory mile missing morning new night obsession ode old party perfect playing power
    practice ride riding season seeing session sitting slice smell song sound starter syndrome team
    time trip vacation vibe view visiting watching weather week weekend working""".split()
)


def split_keys(text: str) -> list[str]:
    """Return the lowercase words of text, and the periods and commas between them."""
    return re.findall(r"\w+(?:['-]\w+)*|[.,](?=.)", text.lower().replace("’", "'"))


def list_singular_forms(term: str) -> tuple[str, ...]:
    """Return term, and what it would be without each English plural or possessive ending."""
    if term.endswith("ies"):
        return term, term[:-1], f"{term[:-3]}y"
    if term.endswith(("ches", "shes", "xes", "oes", "sses")):
        return term, term[:-1], term[:-2]
    return (term, term[:-1].rstrip("'")) if term.endswith("s") else (term,)


def is_content_word(word: str) -> bool:
    return word[:1].isalnum() and word.partition("'")[0] not in FUNCTION_WORDS


def is_significant(word: str) -> bool:
    is_neutral = word.isdigit() or not NEUTRAL_WORDS.isdisjoint(list_singular_forms(word))
    return is_content_word(word) and not is_neutral
