"""The motifs of one statement."""

from collections.abc import Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.actions import list_action_motifs
from keepsong.engine.lyrics.writing.stories.motifs.determiners import (
    SERVED_KINDS,
    is_made_by_recipient,
    remove_determiner,
)
from keepsong.engine.lyrics.writing.stories.motifs.goals import describe_goal
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.occasions import (
    list_meetings,
    list_named_occasions,
)
from keepsong.engine.lyrics.writing.stories.motifs.professions import (
    list_professions,
    list_wished_professions,
)
from keepsong.engine.lyrics.writing.stories.motifs.roles import get_noun_phrase
from keepsong.engine.lyrics.writing.stories.motifs.sayings import list_quoted_motifs
from keepsong.engine.lyrics.writing.stories.motifs.scope import list_positive_spans
from keepsong.engine.lyrics.writing.stories.motifs.things import list_things
from keepsong.engine.lyrics.writing.stories.tone.affirmation import has_blocker

ACTION_OBJECT_SALIENCE = -0.3
OWNED_KINDS = SERVED_KINDS | {MotifKind.NATURE, MotifKind.OBJECT}


def find_motifs(
    leaves: Sequence[Node], sung_words: Sequence[str], kind: StoryKind
) -> tuple[Motif, ...]:
    """Return what a song can safely repeat from the rewritten leaves of a statement."""
    if has_blocker(leaves):
        return ()
    if kind is StoryKind.WISH:
        return tuple(list_wish_motifs(leaves, sung_words))
    nouns = list_noun_motifs(leaves, kind)
    actions = [
        *list_action_motifs(leaves, sung_words, kind),
        *list_named_occasions(leaves, sung_words),
        *list_meetings(nouns, sung_words),
    ]
    motifs = (
        *(demote_action_object(motif, actions) for motif in nouns),
        *actions,
        *list_quoted_motifs(sung_words, kind),
        *list_professions(sung_words),
    )
    return tuple(replace(motif, is_trait=kind is StoryKind.TRAIT) for motif in motifs)


def list_positive_things(leaves: Sequence[Node]) -> list[tuple[Node, Motif]]:
    return [thing for part in list_positive_spans(leaves) for thing in list_things(part)]


def list_wish_motifs(leaves: Sequence[Node], sung_words: Sequence[str]) -> list[Motif]:
    goals = (describe_goal(head, motif, sung_words) for head, motif in list_positive_things(leaves))
    return [*filter(None, goals), *list_wished_professions(sung_words)]


def list_noun_motifs(leaves: Sequence[Node], kind: StoryKind) -> list[Motif]:
    """A goal is a motif only in a wish, and a feature only in a trait."""
    things = [
        (head, motif)
        for head, motif in list_positive_things(leaves)
        if motif.kind is not MotifKind.GOAL
    ]
    if kind is StoryKind.TRAIT:
        return [attribute_thing(head, motif) for head, motif in things]
    return [motif for _, motif in things if motif.kind is not MotifKind.FEATURE]


def attribute_thing(head: Node, motif: Motif) -> Motif:
    """Return "your gumbo" for "makes gumbo". A food that is only listed may be just a favorite."""
    owned_kinds = OWNED_KINDS if head.find_ancestor("Verb") else OWNED_KINDS - SERVED_KINDS
    if motif.kind in owned_kinds and is_made_by_recipient(get_noun_phrase(head)):
        return replace(motif, text=f"your {remove_determiner(motif.text)}")
    return motif


def demote_action_object(thing: Motif, actions: Sequence[Motif]) -> Motif:
    """Rank "socks" below "the way you stole socks", without which it means little."""
    is_object = any(remove_determiner(thing.text) in action.text for action in actions)
    return replace(thing, salience=thing.salience + ACTION_OBJECT_SALIENCE) if is_object else thing
