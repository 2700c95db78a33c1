"""Motifs that are names, such as "Lisbon", "Pearl Jam" and "the Buick"."""

import re

from keepsong.engine.lyrics.writing.parsing.spelling import load_spell_checker
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import GIVEN_NAMES, PROPER_NOUNS
from keepsong.engine.lyrics.writing.stories.motifs.determiners import choose_determiner
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.nouns import (
    ADDED_DETERMINER_PATTERN,
    find_nominal,
)
from keepsong.engine.lyrics.writing.stories.motifs.roles import (
    follows_listed_word,
    is_figurative,
    list_preceding_keys,
    measure_prominence,
)
from keepsong.engine.lyrics.writing.stories.motifs.salience import create_motif
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_WORDS
from keepsong.engine.lyrics.writing.stories.vocabulary import PERSON_NOUNS, list_relations

NAMED_THING_LISTS = ("other", "schools", "sports", "brands", "entertainment")
NAMED_THINGS = frozenset[str]().union(*(PROPER_NOUNS[name] for name in NAMED_THING_LISTS))
YEAR_PATTERN = re.compile(r" (\d{4}|\d+[ap]m)$")  # As in "Vegas 2019" and "Taco Bell 2am".
LOCATING_PATTERN = re.compile(r"\b(at|in|(drove|flew|go|going|retire|trip|went) to)$")
PLACE_NAME_PATTERN = re.compile(
    r"(Cape|Lake|Loch|Mount) \w+|.+ (Avenue|Bay|Beach|Bridge|Falls|Island|Lake|Park|River|Street)"
)


def describe_name(name: Node) -> Motif | None:
    phrase = name.find_ancestor("Noun") or name
    if phrase.find_ancestor("Owner") or is_figurative(phrase):
        return None
    text = YEAR_PATTERN.sub("", ADDED_DETERMINER_PATTERN.sub("", name.text))
    nominal = find_nominal(name)
    is_apposition = name.parent is phrase and phrase.start < name.start  # As in "her cat Elvis".
    if is_apposition or nominal.end > name.end or text.lower() in MOTIF_WORDS["unsuitable_names"]:
        return None
    kind = classify_name(text, phrase)
    determiner = choose_determiner(phrase, nominal, needs_article=False)
    if kind is None or determiner is None:
        return None
    return create_motif(f"{determiner} {text}".strip(), kind, measure_prominence(phrase))


def classify_name(text: str, phrase: Node) -> MotifKind | None:
    """Return None for a name that may be a person's."""
    may_be_person = text.lower() in GIVEN_NAMES or text in GIVEN_NAMES
    if text in PROPER_NOUNS["places"]:
        is_marked = follows_listed_word(phrase, "place_markers")
        is_agent = may_be_person or phrase.find_role("Subject")
        return MotifKind.PLACE if is_marked or not is_agent else None
    distance = 2 if list_preceding_keys(phrase, 2)[:1] == ["listen"] else 1
    if follows_listed_word(phrase, "title_verbs", distance) and not may_be_person:
        return MotifKind.TITLE
    is_named_thing = text in NAMED_THINGS or is_unlisted_place(text, phrase)
    return MotifKind.NAME if is_named_thing and not may_be_person else None


def is_unlisted_place(text: str, phrase: Node) -> bool:
    """Return True for "at Tramore", but not for "at Easter", "in Law" or "laughs at Femi"."""
    words = text.lower().split()
    return bool(PLACE_NAME_PATTERN.fullmatch(text)) or (
        bool(LOCATING_PATTERN.search(" ".join(list_preceding_keys(phrase, 2))))
        and not follows_listed_word(phrase, "placeless_words", distance=3)
        and text.istitle()
        and all(word.isalpha() and list_relations(word).isdisjoint(PERSON_NOUNS) for word in words)
        and (len(words) > 1 or words[0] not in load_spell_checker())
        and MOTIF_WORDS["unsuitable_names"].isdisjoint(words)
        and PROPER_NOUNS["calendar"].isdisjoint([text, *text.split()])
    )
