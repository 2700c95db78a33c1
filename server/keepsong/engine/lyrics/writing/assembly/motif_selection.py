"""The motifs that a song can repeat, given everything that its request tells."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import takewhile

from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_WORDS
from keepsong.engine.lyrics.writing.stories.tone.affirmation import BACK_REFERENCES
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms

POSITION_PENALTY = 0.1  # Salience, for each earlier statement of the story.
MAX_POSITION_PENALTY = 0.3


def list_motifs(stories: Sequence[Story], *kinds: StoryKind) -> list[Motif]:
    """Return the motifs of the statements of kinds, except any that may recall a hardship."""
    hardship_terms = list_hardship_terms(stories)
    return [
        motif
        for story in stories
        for motif in list_story_motifs(story, kinds)
        if hardship_terms.isdisjoint(list_text_terms(motif.text))
        and not is_side_detail(motif, story)
    ]


def list_story_motifs(story: Story, kinds: Sequence[StoryKind]) -> Iterator[Motif]:
    """A story opens with its subject, so the motifs of later statements lose salience."""
    for index, statement in enumerate(list_eligible_statements(story)):
        penalty = min(index * POSITION_PENALTY, MAX_POSITION_PENALTY)
        motifs = statement.motifs if statement.kind in kinds else ()
        for motif in remove_habits(motifs) if is_dependent(story, statement) else motifs:
            yield replace(motif, salience=motif.salience - penalty)


def is_dependent(story: Story, statement: Statement) -> bool:
    """Return True for "and gives me the heel", which means little without "she bakes bread"."""
    earlier = story[: story.index(statement)]
    has_habit = any(motif.kind is MotifKind.HABIT for item in earlier for motif in item.motifs)
    is_joined = statement.continues_sentence or statement.needs_previous
    return is_joined and (has_habit or len(earlier) > 1)


def is_side_detail(motif: Motif, story: Story) -> bool:
    """Return True for the milkshakes of "the day you told me your new name over milkshakes"."""
    return any(names_milestone(item.text) for item in story) and not names_milestone(motif.text)


def names_milestone(text: str) -> bool:
    return not list_text_terms(text).isdisjoint(MOTIF_WORDS["milestone_words"])


def list_text_terms(text: str) -> set[str]:
    return list_terms(text.replace(",", "").split())


def list_hardship_terms(stories: Sequence[Story]) -> set[str]:
    """Return the details of each hardship and, if there is one, the risky nouns."""
    hardships = [item for story in stories for item in story if "hardship" in item.tones]
    details = list_terms(word for statement in hardships for word in sorted(statement.details))
    return details | MOTIF_WORDS["risky_nouns"] if hardships else set()


def list_eligible_statements(story: Story) -> Iterator[Statement]:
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
    """Return True for "we hated it", which retracts what was named before it."""
    terms = list_text_terms(statement.text)
    return bool(terms & BACK_REFERENCES and terms & MOTIF_WORDS["retracting_words"])


def remove_habits(motifs: Sequence[Motif]) -> list[Motif]:
    """During a hardship, any habit can be one of its effects."""
    return [motif for motif in motifs if motif.kind is not MotifKind.HABIT]
