"""The things that a statement names, alone and with their setting."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS, PROPER_NOUNS
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.noun_kinds import NOUN_LABELS
from keepsong.engine.lyrics.writing.stories.motifs.nouns import (
    MAX_WORD_COUNT,
    PURSUIT_KINDS,
    UNCOUNTED_KINDS,
    describe_noun,
)
from keepsong.engine.lyrics.writing.stories.motifs.proper_names import describe_name
from keepsong.engine.lyrics.writing.stories.motifs.salience import create_motif
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import (
    NOUN_KINDS,
    find_entry,
    has_lemma,
)

MAX_SETTING_WORD_COUNT = 3
SETTING_SALIENCE = 0.4
MODIFIER_PROMINENCE = -0.3
SCENE_PREPOSITIONS = frozenset({"in", "on", "at", "by", "under", "over", "along"})
SETTING_DETERMINERS = frozenset({"the", "a", "my", "your", "our"})


def list_things(leaves: Sequence[Node]) -> Iterator[tuple[Node, Motif]]:
    """Yield each thing and each scene of leaves, with its head."""
    for index, leaf in enumerate(leaves):
        if motif := describe_leaf(leaves, index):
            yield leaf, motif
            if scene := find_scene(motif, leaves[index + 1 :]):
                yield leaf, scene


def describe_leaf(leaves: Sequence[Node], index: int) -> Motif | None:
    leaf = leaves[index]
    if not leaf.text:
        return None
    if leaf.find_role("Modifier"):
        return describe_modifier(leaves[: index + 1])
    motif = describe_thing(leaves[index:]) if leaf.label in NOUN_LABELS else None
    return motif or (describe_misread_compound(leaves) if leaf is leaves[-1] else None)


def describe_modifier(leaves: Sequence[Node]) -> Motif | None:
    """Return the modifier that ends leaves, if it can stand alone, as in "welding cert"."""
    leaf = leaves[-1]
    is_opening_brand = leaf.word in PROPER_NOUNS["brands"] and len(leaves) == 1
    if leaf.word in PROPER_NOUNS["places"] or is_opening_brand:
        return create_motif(leaf.word, MotifKind.NAME, MODIFIER_PROMINENCE)
    entry = find_entry([item.key for item in leaves[-MAX_WORD_COUNT:]])
    is_pursuit = NOUN_KINDS.get(entry) in PURSUIT_KINDS
    return create_motif(entry, NOUN_KINDS[entry], MODIFIER_PROMINENCE) if is_pursuit else None


def describe_misread_compound(leaves: Sequence[Node]) -> Motif | None:
    """Return a listed compound that is all of leaves: "nursing school" parses as an action."""
    words = " ".join(leaf.key for leaf in leaves).split()
    entry = find_entry(words) if 1 < len(words) <= MAX_WORD_COUNT else ""
    if not entry or len(entry.split()) < len(words):
        return None
    needs_article = NOUN_KINDS[entry] not in UNCOUNTED_KINDS and not words[-1].endswith("s")
    return create_motif(" ".join(["the", *words] if needs_article else words), NOUN_KINDS[entry])


def describe_thing(leaves: Sequence[Node]) -> Motif | None:
    """Return the motif whose head is the first of leaves."""
    head = leaves[0]
    if starts_compound(leaves):
        return None
    if head.label != "NAME" or head.text.islower():
        motif = describe_noun(head)
        return motif and (find_shaped_thing(motif, leaves) or motif)
    names = [node for node in head.list_ancestors() if node.label == "Name"]
    is_last_word = bool(names) and not names[0].find_child("Name")
    return describe_name(names[-1]) if is_last_word else None


def starts_compound(leaves: Sequence[Node]) -> bool:
    """Return True for "porch light", whose second noun the parser can take for something else."""
    following_keys = [
        leaf.key
        for leaf in leaves[1:2]
        if leaf.label != "TIME" and leaf.start == leaves[0].end and leaf.text.islower()
    ]
    is_object = not leaves[0].find_ancestor("Subject")
    return is_object and any(
        key.isalpha()
        and key not in FUNCTION_WORDS
        and not key.endswith("ing")
        and ("NOUN" in find_lemmas(key) or not find_lemmas(key))
        for key in following_keys
    )


def find_shaped_thing(motif: Motif, leaves: Sequence[Node]) -> Motif | None:
    """Return "dinosaur pancakes" for leaves that start with "pancakes shaped like dinosaurs"."""
    match [leaf.key for leaf in leaves if leaf.key not in ("a", "an")]:
        case [head, "shaped", "like", shape, *_] if entry := find_entry([shape]):
            article = "" if leaves[0].form == "p" else "the "
            return create_motif(f"{article}{entry.removesuffix('s')} {head}", motif.kind)
    return None


def find_scene(motif: Motif, following_leaves: Sequence[Node]) -> Motif | None:
    """Return motif with the setting that follows it, as in "chips on the beach"."""
    if motif.kind is MotifKind.OBJECT:  # The setting is the verb's: "lost his passport in Rome".
        return None
    if not following_leaves or following_leaves[0].key not in SCENE_PREPOSITIONS:
        return None
    for index, leaf in enumerate(following_leaves[: MAX_SETTING_WORD_COUNT + 1]):
        if leaf.label not in NOUN_LABELS or leaf.find_role("Modifier"):
            continue
        setting = [item.text for item in following_leaves[: index + 1]]
        next_labels = {item.label for item in following_leaves[index + 1 : index + 2]}
        is_complete = next_labels.isdisjoint({"OF", "GENITIVE", *NOUN_LABELS})
        is_clear = FUNCTION_WORDS.intersection(setting[1:]) <= SETTING_DETERMINERS
        if not (is_setting(leaf, setting) and is_complete and is_clear):
            break
        text, salience = " ".join([motif.text, *setting]), motif.salience + SETTING_SALIENCE
        return Motif(text, MotifKind.SCENE, salience)
    return None


def is_setting(head: Node, words: Sequence[str]) -> bool:
    is_spot = NOUN_KINDS.get(find_entry(words)) is MotifKind.SPOT
    return is_spot or has_lemma(head, "scene_nouns") or head.text in PROPER_NOUNS["places"]
