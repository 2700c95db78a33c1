"""The entry point of story analysis."""

import random
from collections.abc import Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.lexicon import create_token
from keepsong.engine.lyrics.writing.parsing.sentence_parser import parse_sentence
from keepsong.engine.lyrics.writing.parsing.tokenizer import MAX_WORD_COUNT, split_sentences
from keepsong.engine.lyrics.writing.parsing.tree import Sentence
from keepsong.engine.lyrics.writing.stories.back_references import link_to_antecedents
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.frames.picker import FramePicker
from keepsong.engine.lyrics.writing.stories.ideas.addressee import describe_addressee
from keepsong.engine.lyrics.writing.stories.ideas.dedication import split_dedication
from keepsong.engine.lyrics.writing.stories.ideas.purposes import Purpose, find_purpose
from keepsong.engine.lyrics.writing.stories.ideas.statements import arrange_idea_statements
from keepsong.engine.lyrics.writing.stories.instructions import remove_instructions
from keepsong.engine.lyrics.writing.stories.lengths import lengthen_statements
from keepsong.engine.lyrics.writing.stories.model import (
    IDEA_KINDS,
    PERSONAL_KINDS,
    Story,
    StoryKind,
)
from keepsong.engine.lyrics.writing.stories.openings import prepare_opening
from keepsong.engine.lyrics.writing.stories.recipients.mentions import create_tokens
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.rewriting.second_person import rewrite_references
from keepsong.engine.lyrics.writing.stories.statements import build_statements
from keepsong.engine.lyrics.writing.stories.tone.asides import remove_asides
from keepsong.engine.options import Occasion
from keepsong.engine.request import MAX_STORY_COUNT, SongRequest

SINGABLE_WORD_COUNT = 170  # More words of the stories than the longest song has room for.
MIN_WORD_LIMIT = 30
HARDSHIP = frozenset({"hardship"})


def analyze_stories(
    request: SongRequest, recipient: Recipient, stream: random.Random
) -> list[Story]:
    """Return the statements for each of the three prompts. A skipped prompt has none."""
    purpose = find_purpose(request) if request.occasion is Occasion.FREE_IDEA else None
    is_addressed = purpose is None or purpose.uses_second_person
    if purpose and is_addressed:
        recipient = describe_addressee(request)
    texts = (*request.stories, *[""] * (MAX_STORY_COUNT - len(request.stories)))
    kinds = IDEA_KINDS if purpose else PERSONAL_KINDS
    parsed_stories = [
        parse_story(text, kind, recipient if is_addressed else None, word_limit)
        for text, kind, word_limit in zip(texts, kinds, list_word_limits(texts), strict=True)
    ]
    if is_addressed:
        rewrite_references(parsed_stories, recipient, is_idea=purpose is not None)
    picker = FramePicker(stream)
    return [
        build_story(
            sentences, create_frame_context(kind, request.occasion, recipient, purpose), picker
        )
        for kind, sentences in zip(kinds, parsed_stories, strict=True)
    ]


def create_frame_context(
    kind: StoryKind, occasion: Occasion, recipient: Recipient, purpose: Purpose | None
) -> FrameContext:
    return FrameContext(
        kind,
        occasion,
        is_for_couple=recipient.is_plural,
        is_for_pet=recipient.bond == "pet",
        is_for_child=recipient.bond == "child",
        is_shared_future=occasion is Occasion.ANNIVERSARY and recipient.bond == "partner",
        purpose=purpose,
    )


def build_story(sentences: Sequence[Sentence], context: FrameContext, picker: FramePicker) -> Story:
    statements = link_to_antecedents(build_statements(sentences, context, picker))
    if context.purpose:
        return spread_hardship(arrange_idea_statements(statements, context.purpose))
    return spread_hardship(lengthen_statements(statements, picker))


def spread_hardship(story: Story) -> Story:
    """Mark every event of a story that tells of hardship, so that none gets a cheerful answer."""
    if not any("hardship" in statement.tones for statement in story):
        return story
    return tuple(
        replace(statement, tones=statement.tones | HARDSHIP, topics=HARDSHIP, motifs=())
        if statement.kind is StoryKind.MEMORY
        else statement
        for statement in story
    )


def list_word_limits(texts: Sequence[str]) -> list[int]:
    """Return the word count after which no further sentence of each text is parsed.

    The first is a narrative, whose ending matters. The other two share what it leaves.
    """
    first_count, second_count, third_count = (len(text.split()) for text in texts)
    shared_limit = max(SINGABLE_WORD_COUNT - first_count, 2 * MIN_WORD_LIMIT)
    second_limit = max(shared_limit // 2, shared_limit - third_count)
    third_limit = max(shared_limit // 2, shared_limit - second_count)
    return [MAX_WORD_COUNT, second_limit, third_limit]


def parse_story(
    text: str, kind: StoryKind, recipient: Recipient | None = None, word_limit: int = MAX_WORD_COUNT
) -> list[Sentence]:
    """Return the parsed sentences of text, with any mentions of recipient marked."""
    names = recipient.name_words if recipient else []
    sentence_words = split_sentences(
        remove_instructions(remove_asides(text, kind), kind), names, word_limit
    )
    sentences = [
        create_tokens(words, recipient) if recipient else list(map(create_token, words))
        for words in sentence_words
    ]
    if not sentences:
        return []
    sentences[0] = prepare_opening(sentences[0], kind)
    if recipient and kind is StoryKind.SUBJECT:
        sentences[:1] = split_dedication(sentences[0], recipient)
    return list(map(parse_sentence, sentences))
