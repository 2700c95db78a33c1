"""Motifs that are names, such as "Lisbon", "Pearl Jam" and "the Buick"."""

import re

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import GIVEN_NAMES, PROPER_NOUNS
from keepsong.engine.lyrics.writing.stories.motifs.determiners import (
    choose_determiner,
    remove_determiner,
)
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.nouns import find_nominal
from keepsong.engine.lyrics.writing.stories.motifs.roles import (
    follows_listed_word,
    get_noun_phrase,
    is_figurative,
    list_preceding_keys,
    measure_prominence,
)
from keepsong.engine.lyrics.writing.stories.motifs.salience import create_motif, measure_rarity
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_WORDS
from keepsong.engine.lyrics.writing.stories.vocabulary import is_person_noun

MIN_NAME_LENGTH = 4
NAMED_THING_LISTS = ("other", "schools", "sports", "brands", "entertainment")
NAMED_THINGS = MOTIF_WORDS["ambiguous_names"].union(
    *(PROPER_NOUNS[name] for name in NAMED_THING_LISTS)
)
YEAR_PATTERN = re.compile(r" (\d{4}|\d+[ap]m)$")  # As in "Vegas 2019" and "Taco Bell 2am".
LOCATING_PATTERN = re.compile(r"\b(at|in|(drove|flew|go|going|retire|trip|went) to)$")
PLACE_NAME_PATTERN = re.compile(
    r"(Cape|Lake|Loch|Mount) \w+"
    r"|.+ (Avenue|Bay|Beach|Bridge|Falls|Island|Lake|Market|Park|River|Street)"
)


def describe_name(name: Node) -> Motif | None:
    phrase = get_noun_phrase(name)
    if phrase.find_ancestor("Owner") or is_figurative(phrase):
        return None
    text = YEAR_PATTERN.sub("", remove_determiner(name.text))
    nominal = find_nominal(name)
    is_apposition = name.parent is phrase and phrase.start < name.start  # As in "her cat Elvis".
    if is_apposition or nominal.end > name.end or text.lower() in MOTIF_WORDS["unsuitable_names"]:
        return None
    kind = classify_name(text, phrase)
    determiner = choose_determiner(phrase, nominal, needs_article=False)
    if phrase.keys[0] in ("a", "an") and text.endswith("s"):  # As in "had a Greggs".
        determiner = ""
    if kind is None or determiner is None:
        return None
    return create_motif(f"{determiner} {text}".strip(), kind, measure_prominence(phrase, kind))


def classify_name(text: str, phrase: Node) -> MotifKind | None:
    """Return None for a name that may be a person's."""
    may_be_person = text.lower() in GIVEN_NAMES
    if follows_listed_word(phrase, "reference_markers"):  # As in "the capital of Australia".
        return None
    if text in PROPER_NOUNS["places"]:
        is_marked = follows_listed_word(phrase, "place_markers")
        is_agent = may_be_person or phrase.find_role("Subject")
        return MotifKind.PLACE if is_marked or not is_agent else None
    distance = 2 if list_preceding_keys(phrase, 2)[:1] == ["listen"] else 1
    if follows_listed_word(phrase, "title_verbs", distance) and not may_be_person:
        return MotifKind.TITLE
    is_named_thing = text in NAMED_THINGS or is_unlisted_thing(text, phrase)
    return MotifKind.NAME if is_named_thing and not may_be_person else None


def is_unlisted_thing(text: str, phrase: Node) -> bool:
    """Return True for "at Tramore" and "the Nullarbor", but not for "laughs at Femi"."""
    if PLACE_NAME_PATTERN.fullmatch(text):
        return True
    is_located = LOCATING_PATTERN.search(" ".join(list_preceding_keys(phrase, 2)))
    is_place = is_located and not follows_listed_word(phrase, "placeless_words", distance=3)
    return bool(is_place or phrase.keys[0] in ("the", "our")) and is_unknown_name(text)


def is_unknown_name(text: str) -> bool:
    """Return False for "Easter", "Law", "Aunt Jo" and "JSS2"."""
    words = text.lower().split()
    return (
        text.istitle()
        and len(text) >= MIN_NAME_LENGTH
        and all(word.isalpha() and not is_person_noun(word) for word in words)
        and (len(words) > 1 or not (find_lemmas(words[0]) or measure_rarity(words[0]) < 1))
        and MOTIF_WORDS["unsuitable_names"].isdisjoint(words)
        and PROPER_NOUNS["calendar"].isdisjoint([text, *text.split()])
    )
