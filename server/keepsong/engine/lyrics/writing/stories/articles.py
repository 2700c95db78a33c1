"""The articles that a noun phrase needs after a frame."""

import re

from keepsong.engine.lyrics.writing.parsing.morphology import (
    can_be_mass_noun,
    find_lemmas,
    is_mass_noun,
    is_mostly_adjective,
)
from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, PROPER_NOUNS
from keepsong.engine.lyrics.writing.prosody import choose_indefinite_article
from keepsong.engine.lyrics.writing.stories.repairs.insertions import insert_before, is_superlative
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    FRAGMENT_WORDS,
    PEOPLE,
    is_person_noun,
)

RANKED_NOUNS = frozenset({"class", "grade", "period", "place", "prize"})
# These need no article even after a modifier: "art school".
ALWAYS_BARE_NOUNS = frozenset("class college graduation night practice school work".split())
RANK_PATTERN = re.compile(r"last|first|second|third|\w+th|\d\w\w")
ABSTRACT_SUFFIXES = tuple("ance dom ence ery hood ion ism ity ment ness ude".split())


def insert_article(phrase: Node, is_indefinite: bool) -> None:
    """Give a noun phrase such as "best hugs" or "road trip" the article that it lacks."""
    first_leaf = phrase.leaves[0]
    if is_adverbial(phrase) or is_named_or_ranked(phrase):
        return
    if is_unique(phrase):
        insert_before(phrase, "the")
    elif first_leaf.key in FRAGMENT_WORDS["acquaintances"] and phrase.keys[1:2] == ["'s"]:
        insert_before(phrase, "a")
    elif lacks_article(phrase):
        indefinite_article = choose_indefinite_article(first_leaf.word)
        insert_before(phrase, indefinite_article if is_indefinite else "the")


def is_adverbial(phrase: Node) -> bool:
    """Return True for "last summer" and "Sunday night", but not "last day of school"."""
    if " ".join(phrase.keys[:2]) in FRAGMENT_WORDS["adverbial_openings"]:
        return True
    has_time_noun = not CONTENT_WORDS["time_nouns"].isdisjoint(phrase.keys[1:2])
    is_named_day = len(phrase.keys) == 2 and phrase.leaves[0].word in PROPER_NOUNS["calendar"]
    is_date = has_time_noun and (
        is_named_day or (phrase.keys[0] == "last" and "of" not in phrase.keys)
    )
    return is_date or phrase.keys[0] in ("even", "mid")


def is_unique(phrase: Node) -> bool:
    """Return True for "best hugs", "only boy" and "captain of the team"."""
    first_leaf, opening = phrase.leaves[0], " ".join(phrase.keys[:2])
    if opening in FRAGMENT_WORDS["definite_openings"] | FRAGMENT_WORDS["unranked_openings"]:
        return opening in FRAGMENT_WORDS["definite_openings"]
    has_definite_complement = phrase.keys[1:3] in (["of", "the"], ["of", "our"])
    is_role = first_leaf.symbol in ("NOUN.s", "MASS") and has_definite_complement
    is_ordinal = first_leaf.key[0].isdigit() and first_leaf.key.endswith(("st", "nd", "rd", "th"))
    is_sole = (is_ordinal or first_leaf.key in ("only", "wrong")) and lacks_article(phrase)
    return is_superlative(first_leaf.key) or is_role or is_sole


def is_named_or_ranked(phrase: Node) -> bool:
    """Return True for "Dublin airport" and "8th grade", but not for "8th grade dance"."""
    first_leaf, head = phrase.leaves[0], find_head_noun(phrase)
    if head is None or head.start != first_leaf.end:
        return False
    if first_leaf.label == "NAME":
        return head.key in ("airport", "beach", "pier", "station", "zoo")
    return head.key in RANKED_NOUNS and RANK_PATTERN.fullmatch(first_leaf.key) is not None


def lacks_article(phrase: Node) -> bool:
    first_leaf, head = phrase.leaves[0], find_head_noun(phrase)
    if first_leaf.key in ("a", "an", "the"):
        return False
    if head and head.label == "MASS" and is_person_noun(head.key):
        return first_leaf.label == "ADJECTIVE"  # "Amazing nan"
    if head and head.label == "NAME" and head.word in PEOPLE["descriptions"]:
        return first_leaf.label in ("ADJECTIVE", "NAME")
    if head and head.key in CUES["sound_gerunds"] and first_leaf.symbol == "NOUN.s":
        return first_leaf is not head and not is_mass_noun(first_leaf.key)
    if head is None or head.symbol not in ("NOUN.s", "MASS") or is_mass_noun(head.key):
        return False
    return is_bare_count_phrase(phrase, head)


def is_bare_count_phrase(phrase: Node, head: Node) -> bool:
    """Return whether head, a noun that can be counted, is counted in phrase and undetermined."""
    first_leaf = phrase.leaves[0]
    # As in "mile 20".
    is_numbered = any(
        leaf.start == head.end and (leaf.key.isdigit() or leaf.key == "number")
        for leaf in phrase.leaves
    )
    is_activity = is_gerund(head.key) or starts_with_gerund(first_leaf, head)
    if is_activity or is_numbered or first_leaf.key in CUES["quantity_adjectives"]:
        return False
    is_counted = first_leaf.key in CUES["counting_adjectives"] or first_leaf.key.endswith("day")
    if first_leaf is not head and is_counted and head.key != "school":
        return True
    nominal = head.find_ancestor("Undetermined", "Noun")
    is_bare = nominal and (nominal.label == "Undetermined" or nominal.find_child("Mass"))
    return bool(is_bare) and not is_idiomatic_without_article(
        head, is_modified=first_leaf is not head
    )


def is_gerund(word: str) -> bool:
    """Return True for "dancing", but not for "wedding"."""
    is_verb_form = word.endswith("ing") and "VERB" in find_lemmas(word)
    return is_verb_form and word not in CUES["counted_ing_nouns"]


def starts_with_gerund(first_leaf: Node, head: Node) -> bool:
    """Return True for "growing old" and "cutting turf", but not for "fishing trip"."""
    if first_leaf.key in FRAGMENT_WORDS["verbal_gerunds"]:
        return True
    is_mass = head.label == "MASS" or can_be_mass_noun(head.key)
    return is_gerund(first_leaf.key) and is_mass and not is_mostly_adjective(first_leaf.key)


def is_idiomatic_without_article(noun: Node, is_modified: bool) -> bool:
    """Return True for "employment" and "college", but not for "promotion" or "gap year"."""
    if noun.key in CUES["counted_abstractions"]:
        return False
    if noun.key in FRAGMENT_WORDS["uncounted_nouns"]:
        return not is_modified
    if noun.key in CONTENT_WORDS["bare_nouns"]:
        return not is_modified or noun.key in ALWAYS_BARE_NOUNS
    return noun.key.endswith(ABSTRACT_SUFFIXES) and can_be_mass_noun(noun.key)
