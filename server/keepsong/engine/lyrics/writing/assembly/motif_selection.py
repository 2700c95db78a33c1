"""The motifs that a song can repeat, given everything that its request tells."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import takewhile

from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.scope import BACK_REFERENCES
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_WORDS
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms

POSITION_PENALTY = 0.1  # Salience, for each earlier statement of the story.
MAX_POSITION_PENALTY = 0.3


def list_motifs(stories: Sequence[Story], *kinds: StoryKind) -> list[Motif]:
    """Return the motifs of the statements of kinds, except any that may recall a hardship."""
    painful_terms = list_painful_terms(stories)
    return [
        demote_by_position(motif, index)
        for story in stories
        if not has_milestone(story)
        for index, statement in enumerate(list_welcome_statements(story))
        if statement.kind in kinds
        for motif in statement.motifs
        if painful_terms.isdisjoint(list_terms(motif.text.split()))
    ]


def demote_by_position(motif: Motif, statement_index: int) -> Motif:
    """A story opens with its subject, and its later statements depend on the earlier ones."""
    penalty = min(statement_index * POSITION_PENALTY, MAX_POSITION_PENALTY)
    return replace(motif, salience=motif.salience - penalty)


def has_milestone(story: Story) -> bool:
    return any(list_statement_terms(item) & MOTIF_WORDS["milestone_words"] for item in story)


def list_statement_terms(statement: Statement) -> set[str]:
    return list_terms(statement.text.replace(",", "").split())


def list_painful_terms(stories: Sequence[Story]) -> set[str]:
    """Return the details of each hardship and, if there is one, the risky nouns."""
    hardships = [item for story in stories for item in story if "hardship" in item.tones]
    details = list_terms(word for statement in hardships for word in sorted(statement.details))
    return details | MOTIF_WORDS["risky_nouns"] if hardships else set()


def list_welcome_statements(story: Story) -> Iterator[Statement]:
    """Yield the statements before the sentence of the first hardship, except retracted ones."""
    for index, statement in enumerate(story):
        if leads_to_hardship(story[index:]):
            return
        if not any(map(is_retraction, story[index : index + 2])):
            yield statement


def leads_to_hardship(statements: Story) -> bool:
    """Return whether the first of statements, or the rest of its sentence, tells of a hardship."""
    first, *others = statements
    sentence = [
        first,
        *takewhile(lambda item: item.continues_sentence or item.needs_previous, others),
    ]
    return any("hardship" in statement.tones for statement in sentence)


def is_retraction(statement: Statement) -> bool:
    """Return True for "we hated it", which spoils what was named before it."""
    terms = list_statement_terms(statement)
    return bool(terms & BACK_REFERENCES and terms & MOTIF_WORDS["retracting_words"])


def remove_habits(motifs: Sequence[Motif]) -> list[Motif]:
    """During a hardship, any habit can be one of its effects."""
    return [motif for motif in motifs if motif.kind is not MotifKind.HABIT]
