"""The motifs of one statement."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.affirmation import has_blocker, list_affirmed_leaves
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.actions import find_action_motif
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.nouns import list_noun_motifs


def find_motifs(
    leaves: Sequence[Node], sung_words: Sequence[str], kind: StoryKind
) -> tuple[Motif, ...]:
    """Return what a song can safely repeat from the rewritten leaves of a statement."""
    if has_blocker(leaves):
        return ()
    nouns = list(list_noun_motifs(list_affirmed_leaves(leaves)))
    if kind is StoryKind.WISH:
        return tuple(motif for motif in nouns if motif.kind is not MotifKind.FEATURE)
    motifs = (*nouns, find_action_motif(leaves, sung_words, kind))
    return tuple(motif for motif in motifs if motif and motif.kind is not MotifKind.GOAL)
