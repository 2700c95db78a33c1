"""The things that a statement names, alone and with their setting."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS, PROPER_NOUNS
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.nouns import (
    MAX_WORD_COUNT,
    NOUN_LABELS,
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

MAX_SETTING_LENGTH = 3
SETTING_SALIENCE = 0.6
MODIFIER_PROMINENCE = -0.4
PURSUIT_KINDS = frozenset({MotifKind.PASTIME, MotifKind.STUDY})
SCENE_PREPOSITIONS = frozenset({"in", "on", "at", "by", "under", "over", "along"})
SETTING_DETERMINERS = frozenset({"the", "a", "my", "your", "our"})


def list_things(leaves: Sequence[Node]) -> Iterator[tuple[Node, Motif]]:
    """Yield each thing and each scene of leaves, with its head."""
    for index, leaf in enumerate(leaves):
        is_head = leaf.label in NOUN_LABELS and leaf.text and not leaf.find_role("Modifier")
        if is_head and (motif := describe_thing(leaves[index:])):
            yield leaf, motif
            if scene := find_scene(motif, leaves[index + 1 :]):
                yield leaf, scene
        elif not is_head and (motif := describe_misread_noun(leaves, index)):
            yield leaf, motif


def describe_misread_noun(leaves: Sequence[Node], index: int) -> Motif | None:
    """Return a listed noun that needs no article, if it ends at index and the parser has missed it.

    It is either the whole statement, as "voice notes" is, or a pursuit, as in "welding cert".
    """
    text = " ".join(leaf.key for leaf in leaves[: index + 1])
    entry = find_entry(text.split()[-MAX_WORD_COUNT:]) if text.strip() else ""
    kind = NOUN_KINDS.get(entry)
    if kind is None or not leaves[index].text:
        return None
    if index == len(leaves) - 1 and entry.count(" ") == text.count(" "):
        is_plural_compound = " " in text and text.endswith("s")
        return create_motif(text, kind) if kind in UNCOUNTED_KINDS or is_plural_compound else None
    is_pursuit = kind in PURSUIT_KINDS and leaves[index].find_role("Modifier")
    return create_motif(entry, kind, MODIFIER_PROMINENCE) if is_pursuit else None


def describe_thing(leaves: Sequence[Node]) -> Motif | None:
    """Return the motif whose head is the first of leaves."""
    head = leaves[0]
    if starts_compound(leaves):
        return None
    if head.label != "NAME" or head.text.islower():
        motif = describe_noun(head)
        return motif and (find_shaped_thing(motif, leaves) or motif)
    names = [node for node in head.list_ancestors() if node.label == "Name"]
    return describe_name(names[-1]) if names and names[-1].end == head.end else None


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
    if not following_leaves or following_leaves[0].key not in SCENE_PREPOSITIONS:
        return None
    for index, leaf in enumerate(following_leaves[: MAX_SETTING_LENGTH + 1]):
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
