"""Motifs that name one thing, such as "your jollof" and "Lisbon"."""

import re
from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas, is_mass_noun, list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS, PROPER_NOUNS
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_WORDS, NOUN_KINDS
from keepsong.engine.lyrics.writing.stories.repairs import is_superlative
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms

MAX_WORD_COUNT = 3
MAX_SETTING_LENGTH = 3
SCENE_PREPOSITIONS = frozenset({"in", "on", "at", "by", "under", "over", "along"})
SETTING_DETERMINERS = frozenset({"the", "a", "my", "your", "our"})
NOUN_LABELS = ("NOUN", "MASS", "NAME")
NOMINAL_LABELS = ("Nominal", "Mass")
KEPT_DETERMINERS = frozenset({"your", "our"})
DEFINITE_DETERMINERS = frozenset("a an the that this those these my".split())
# A frame can put one before a word.
ADDED_DETERMINER_PATTERN = re.compile(r"^(.* )?(an?|and|the|your|our|my) ")
COMPARISONS = frozenset({"like", "as", "than"})
UNCOUNTED_KINDS = frozenset({MotifKind.FOOD, MotifKind.DRINK, MotifKind.PASTIME})


def list_noun_motifs(leaves: Sequence[Node]) -> Iterator[Motif]:
    for index, leaf in enumerate(leaves):
        if not leaf.text or leaf.find_role("Modifier"):
            continue
        is_name = leaf.label == "NAME" and not leaf.text.islower()
        if is_name and (motif := describe_name(leaf, leaves[:index])):
            yield motif
        is_noun = leaf.label in NOUN_LABELS and not (is_name or starts_compound(leaves[index:]))
        if is_noun and (motif := describe_noun(leaf, leaves[:index])):
            yield motif
            yield from list_scenes(motif, leaves[index + 1 :])


def starts_compound(leaves: Sequence[Node]) -> bool:
    """Return True for "porch light", whose second noun the parser can take for something else."""
    following_keys = [leaf.key for leaf in leaves[1:2] if leaf.label != "TIME"]
    is_object = not leaves[0].find_ancestor("Subject")
    return is_object and any(
        key.isalpha()
        and key not in FUNCTION_WORDS
        and not key.endswith("ing")
        and ("NOUN" in find_lemmas(key) or not find_lemmas(key))
        for key in following_keys
    )


def list_scenes(motif: Motif, following_leaves: Sequence[Node]) -> Iterator[Motif]:
    """Yield motif with the setting that follows it, as in "chips on the beach"."""
    if not following_leaves or following_leaves[0].key not in SCENE_PREPOSITIONS:
        return
    for index, leaf in enumerate(following_leaves[: MAX_SETTING_LENGTH + 1]):
        if leaf.label not in NOUN_LABELS or leaf.find_role("Modifier"):
            continue
        setting = [item.text for item in following_leaves[: index + 1]]
        is_spot = any(NOUN_KINDS.get(lemma) is MotifKind.SPOT for lemma in list_lemmas(leaf.word))
        is_listed = is_spot or list_lemmas(leaf.word) & MOTIF_WORDS["scene_nouns"]
        next_labels = {item.label for item in following_leaves[index + 1 : index + 2]}
        is_complete = next_labels.isdisjoint({"OF", "GENITIVE", *NOUN_LABELS})
        is_clear = FUNCTION_WORDS.intersection(setting[1:]) <= SETTING_DETERMINERS
        if (is_listed or leaf.text in PROPER_NOUNS["places"]) and is_complete and is_clear:
            yield Motif(" ".join([motif.text, *setting]), MotifKind.SCENE)
        return


def describe_name(leaf: Node, previous_leaves: Sequence[Node]) -> Motif | None:
    phrase = leaf.find_ancestor("Noun")
    if not phrase or phrase.start != leaf.start or phrase.children[-1].label != "Name":
        return None
    previous_keys = [item.key for item in previous_leaves]
    is_marked = not previous_keys or list_lemmas(previous_keys[-1]) & MOTIF_WORDS["place_markers"]
    if phrase.find_ancestor("Owner"):
        return None
    if phrase.text in PROPER_NOUNS["places"] and is_marked:
        return Motif(phrase.text, MotifKind.PLACE)
    verbs = previous_keys[-2:-1] if previous_keys[-2:] == ["listen", "to"] else previous_keys[-1:]
    is_title = list_terms(verbs) & MOTIF_WORDS["title_verbs"]
    return Motif(phrase.text, MotifKind.TITLE) if is_title else None


def describe_noun(head: Node, previous_leaves: Sequence[Node]) -> Motif | None:
    nominal = head
    while nominal.parent and nominal.parent.label in NOMINAL_LABELS:
        nominal = nominal.parent
    kind = find_noun_kind(nominal)
    phrase = nominal.find_ancestor("Noun") or nominal
    if kind is None or phrase.find_ancestor("Owner"):
        return None
    preceding_leaves = [leaf for leaf in previous_leaves if leaf.start < phrase.start]
    words = list_lasting_words(nominal)
    if not words or is_figurative(phrase, preceding_leaves):
        return None
    typed = " ".join(leaf.text for leaf in phrase.leaves if leaf.start < nominal.start).lower()
    is_counted = head.symbol == "NOUN.s" and not is_mass_noun(head.key)
    is_named = words[0].istitle()  # As in "Brighton pier".
    determiner = choose_determiner(
        typed, is_counted and kind not in UNCOUNTED_KINDS and not is_named
    )
    if is_recipients_own(phrase, kind, preceding_leaves) and typed != "my":
        determiner = "your"
    if determiner is None or (kind is MotifKind.FEATURE and determiner != "your"):
        return None
    return Motif(" ".join([determiner, *words]).strip(), kind)


def find_noun_kind(nominal: Node) -> MotifKind | None:
    """Return the kind of the compound that ends nominal, or else that of its head."""
    *modifiers, head = nominal.keys
    lemmas = sorted(list_lemmas(head))
    compounds = [f"{modifier} {lemma}" for modifier in modifiers[-1:] for lemma in lemmas]
    return next(filter(None, map(NOUN_KINDS.get, (*compounds, *lemmas))), None)


def list_lasting_words(nominal: Node) -> list[str]:
    """Return the words of nominal that are clear away from the story, or [] if it is unsuitable."""
    words = [
        ADDED_DETERMINER_PATTERN.sub("", leaf.text)
        for leaf in nominal.leaves
        if leaf.text
        and not is_superlative(leaf.key)
        and leaf.key not in MOTIF_WORDS["dropped_modifiers"]
    ]
    unsuitable_words = FUNCTION_WORDS - {"little"} | MOTIF_WORDS["unwelcome_modifiers"] | {","}
    is_suitable = len(words) <= MAX_WORD_COUNT and unsuitable_words.isdisjoint(words)
    return words if is_suitable else []


def is_figurative(phrase: Node, preceding_leaves: Sequence[Node]) -> bool:
    """Return True for "is a peach" and "eats like a horse", but not for "smells like lavender"."""
    keys = [leaf.key for leaf in preceding_leaves[-2:]]
    is_comparison = COMPARISONS.intersection(keys[-1:]) and "smell" not in list_terms(keys)
    return bool(is_comparison or phrase.find_role("Predicate"))


def choose_determiner(typed_determiner: str, needs_article: bool) -> str | None:
    """Return None if typed_determiner, such as "every" or "Dad's", has no safe replacement."""
    if typed_determiner in KEPT_DETERMINERS:
        return typed_determiner
    if typed_determiner in DEFINITE_DETERMINERS or (needs_article and not typed_determiner):
        return "the"
    return "" if typed_determiner in ("", "some", "more") else None


def is_recipients_own(phrase: Node, kind: MotifKind, preceding_leaves: Sequence[Node]) -> bool:
    """Return True for "makes the best jollof", "has a big laugh" and the fragment "big laugh"."""
    subject = find_subject(phrase)
    if (subject and subject.text != "you") or phrase.find_child("Owner"):
        return False
    is_made = list_terms(leaf.word for leaf in preceding_leaves[-1:]) & MOTIF_WORDS["making_verbs"]
    if kind is MotifKind.FEATURE:
        return bool(is_made) or not phrase.find_ancestor("Verb", "Prepositional", "Clause")
    return bool(is_made) and "last" not in phrase.keys and any(map(is_superlative, phrase.keys))
