"""Motifs that are common nouns, such as "your jollof" and "the bread van"."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import list_plurals
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.motifs.determiners import (
    SERVED_KINDS,
    choose_determiner,
    is_recipients_own,
    remove_determiner,
)
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.noun_kinds import NOUN_LABELS, find_noun_kind
from keepsong.engine.lyrics.writing.stories.motifs.roles import (
    get_noun_phrase,
    is_figurative,
    list_preceding_keys,
    measure_prominence,
)
from keepsong.engine.lyrics.writing.stories.motifs.salience import create_motif
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import (
    MOTIF_NOUNS,
    MOTIF_WORDS,
    NOUN_KINDS,
    find_entry,
)
from keepsong.engine.lyrics.writing.stories.repairs.insertions import is_superlative
from keepsong.engine.lyrics.writing.stories.vocabulary import PERSON_NOUNS

MAX_WORD_COUNT = 4
MAX_SYLLABLES = 6
GENERIC_PROMINENCE = -0.3  # An unlisted noun or compound may be a mistake of the parser.
NOMINAL_LABELS = ("Nominal", "Mass")
PURSUIT_KINDS = frozenset({MotifKind.PASTIME, MotifKind.STUDY})
UNCOUNTED_KINDS = SERVED_KINDS | PURSUIT_KINDS
UNSUITABLE_WORDS = FUNCTION_WORDS - {"little"} | MOTIF_WORDS["excluded_modifiers"]


def describe_noun(head: Node) -> Motif | None:
    nominal = find_nominal(head)
    phrase = get_noun_phrase(nominal)
    leaves = list_context_free_leaves(nominal)
    kind = find_noun_kind(leaves, phrase)
    words = shorten_nominal(leaves)
    if kind is None or not words or phrase.find_ancestor("Owner") or is_figurative(phrase):
        return None
    text = write_noun_phrase(words, kind, nominal)
    if text is None or (kind is MotifKind.FEATURE and not text.startswith("your ")):
        return None
    prominence = 0 if has_listed_word(words) else GENERIC_PROMINENCE
    return create_motif(text, kind, prominence + measure_prominence(phrase, kind))


def write_noun_phrase(words: Sequence[str], kind: MotifKind, nominal: Node) -> str | None:
    """Return words, which remain of nominal, with the determiner that they need."""
    head, phrase = nominal.leaves[-1], get_noun_phrase(nominal)
    is_counted = head.form != "p" and not is_uncounted(words)
    if is_counted and list_preceding_keys(nominal, 1) == ["every"]:
        return " ".join([*words[:-1], list_plurals(head.key)[0]])
    if is_lowercase_place_name(words, kind, nominal):
        return None
    determiner = choose_determiner(phrase, nominal, is_counted and needs_article(words, kind))
    if determiner is None:
        return None
    if determiner == "my" and "first" in nominal.keys:  # "My first Cubs game" is not the singer's.
        determiner = "the"
    if determiner == "the" and kind is MotifKind.GOAL and not (is_counted or head.form == "p"):
        determiner = ""  # "A happy retirement" is "retirement".
    return " ".join(["your" if is_recipients_own(phrase, kind) else determiner, *words]).strip()


def is_lowercase_place_name(words: Sequence[str], kind: MotifKind, nominal: Node) -> bool:
    """Return True for "on primrose hill", which must not get an article."""
    is_compound_spot = kind is MotifKind.SPOT and len(words) > 1 and words[0].islower()
    return is_compound_spot and list_preceding_keys(nominal, 1) in (["at"], ["in"], ["on"], ["to"])


def needs_article(words: Sequence[str], kind: MotifKind) -> bool:
    """Return False for "chess" and "Brighton pier", but True for "Kmart lot"."""
    is_named = words[0].istitle() and NOUN_KINDS.get(find_entry(words)) is MotifKind.SPOT
    return kind not in UNCOUNTED_KINDS and not is_named


def has_listed_word(words: Sequence[str]) -> bool:
    return any(find_entry(words[:end]) for end in range(1, len(words) + 1))


def is_uncounted(words: Sequence[str]) -> bool:
    """A word that the lexicon lacks, such as "ladoos", can be a plural whatever its parse."""
    head = words[-1].lower()
    is_plural = head.endswith("s") and head.removesuffix("s") in NOUN_KINDS
    return is_plural or not MOTIF_NOUNS["uncounted"].isdisjoint([head, find_entry(words)])


def find_nominal(head: Node) -> Node:
    """Return the phrase of head and its modifiers."""
    nominal = head.find_role("Nominal") or head
    while nominal.parent and nominal.parent.label in NOMINAL_LABELS:
        nominal = nominal.parent
    return nominal


def list_context_free_leaves(nominal: Node) -> list[Node]:
    """Return the leaves of nominal without modifiers such as "best", which need their story."""
    modifiers, entry = split_entry(nominal.leaves)
    return [
        leaf
        for leaf in remove_joined_phrase(modifiers)
        if leaf.text
        and not (leaf.label == "NUMBER" or leaf.key[:1].isdigit())
        and not is_superlative(leaf.key)
        and leaf.key not in MOTIF_WORDS["dropped_modifiers"]
    ] + entry


def remove_joined_phrase(modifiers: Sequence[Node]) -> Sequence[Node]:
    """Drop a noun that the parser has mistaken for a modifier, as in "makes the kids pancakes"."""
    if modifiers and " " in find_entry([leaf.key for leaf in modifiers]):  # "Science fair volcano".
        return modifiers
    for index, leaf in reversed(list(enumerate(modifiers))):
        is_plural = leaf.symbol == "NOUN.p" and leaf.text.islower()
        is_person = leaf.key in PERSON_NOUNS and leaf.key != "dad"  # As in "dad jokes".
        precedes_adjective = any(item.label == "ADJECTIVE" for item in modifiers[index + 1 :])
        if is_plural or is_person or (leaf.label in NOUN_LABELS and precedes_adjective):
            return modifiers[index + 1 :]
    return modifiers


def split_entry(leaves: Sequence[Node]) -> tuple[list[Node], list[Node]]:
    """Return the modifiers, and the leaves of the head or of the listed compound."""
    entry = find_entry([leaf.key for leaf in leaves])
    index = len(leaves) - 1 - max(entry.count(" ") - leaves[-1].key.count(" "), 0)
    return list(leaves[:index]), list(leaves[index:])


def shorten_nominal(leaves: Sequence[Node]) -> list[str]:
    """Return the words of leaves that fit a line, or [] if a modifier is unsuitable."""
    modifiers, entry = split_entry(leaves)
    if not UNSUITABLE_WORDS.isdisjoint(leaf.key for leaf in modifiers):
        return []
    # Only an adjective can be dropped on its own: "9 minute voice notes" are not "minute notes".
    nouns = [leaf for leaf in modifiers if leaf.label != "ADJECTIVE" or leaf is not modifiers[0]]
    for kept_modifiers in (modifiers, nouns, []):
        words = [remove_determiner(leaf.text) for leaf in (*kept_modifiers, *entry)]
        if len(words) <= MAX_WORD_COUNT and count_syllables(" ".join(words)) <= MAX_SYLLABLES:
            return words if kept_modifiers or not modifiers or find_entry(words) else []
    return []
