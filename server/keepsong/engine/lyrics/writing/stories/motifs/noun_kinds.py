"""Whether a common noun names a concrete thing, and of which kind."""

import re
from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas, list_lemmas
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import PROPER_NOUNS
from keepsong.engine.lyrics.writing.stories.motifs.determiners import is_recipients_own
from keepsong.engine.lyrics.writing.stories.motifs.model import MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.roles import (
    follows_listed_word,
    is_object_of,
    list_preceding_keys,
)
from keepsong.engine.lyrics.writing.stories.motifs.salience import measure_rarity
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import (
    GENERIC_NOUN_KINDS,
    MOTIF_NOUNS,
    MOTIF_WORDS,
    NOUN_KINDS,
    find_entry,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import is_person_noun

NOUN_LABELS = ("NOUN", "MASS", "NAME")
MIN_UNLISTED_LENGTH = 4
MIN_UNLISTED_RARITY = 0.5  # The common nouns that are not listed are mostly abstract.
ABSTRACT_PATTERN = re.compile(
    r".*([st]ion|ness|ment|ity|[ae]nc[ey]|ism|ist|ship|hood|ure|ing|ogy|sis|ia|itis|[ae]nt|al|ive)s?"
)
SMELL_PATTERN = re.compile(r"smel\w+ (like|of)$")


def find_noun_kind(leaves: Sequence[Node], phrase: Node) -> MotifKind | None:
    """Return the kind of the head of phrase, which is the last of leaves."""
    keys = [leaf.key for leaf in leaves]
    kind = NOUN_KINDS.get(find_entry(keys))
    if kind in (None, MotifKind.GOAL) and any(map(is_specific_modifier, leaves[:-1])):
        kind = GENERIC_NOUN_KINDS.get(find_entry(keys, GENERIC_NOUN_KINDS), kind)
    if kind is None and is_food_in_context(keys, phrase):
        return MotifKind.FOOD
    return kind or (MotifKind.OBJECT if is_object_in_context(keys[-1], phrase) else None)


def is_specific_modifier(leaf: Node) -> bool:
    if leaf.key in NOUN_KINDS or leaf.key in MOTIF_WORDS["vivid_modifiers"] or leaf.form == "ing":
        return True
    is_noun = leaf.label in NOUN_LABELS and "ADJ" not in find_lemmas(leaf.key)
    return is_noun and leaf.word not in PROPER_NOUNS["calendar"]


def is_food_in_context(keys: Sequence[str], phrase: Node) -> bool:
    """Return True for "grills ribs" and "BBQ ribs", and for an unknown word after "cooks"."""
    *modifiers, head = keys
    is_ambiguous = head.removesuffix("s") in MOTIF_NOUNS["ambiguous_foods"]
    if not is_ambiguous and (find_lemmas(head) or not head.isalpha()):
        return False
    has_food_modifier = any(NOUN_KINDS.get(key) is MotifKind.FOOD for key in modifiers)
    is_specialty = is_recipients_own(phrase, MotifKind.FOOD) and phrase.find_ancestor("Verb")
    is_cooked = is_specialty or follows_listed_word(phrase, "food_verbs")
    return bool(is_cooked or (is_ambiguous and has_food_modifier))


def is_object_in_context(head: str, phrase: Node) -> bool:
    """Return True for an unlisted noun that is handled or smelled, as in "mends the boiler"."""
    is_smelled = bool(SMELL_PATTERN.search(" ".join(list_preceding_keys(phrase, 2))))
    return (is_smelled or is_object_of(phrase, "handling_verbs")) and can_be_object(head)


def can_be_object(word: str) -> bool:
    lemmas = list_lemmas(word) | {word.removesuffix("s")}
    return (
        word.isalpha()
        and len(word) >= MIN_UNLISTED_LENGTH
        and find_lemmas(word).keys() in ({"NOUN"}, {"NOUN", "VERB"}, set())
        and lemmas.isdisjoint(MOTIF_NOUNS["unsuitable"])
        and lemmas.isdisjoint(MOTIF_NOUNS["ambiguous_foods"])
        and not is_person_noun(word)
        and not ABSTRACT_PATTERN.fullmatch(word)
        and min(map(measure_rarity, lemmas)) >= MIN_UNLISTED_RARITY
    )
