"""The entry point of story analysis."""

import random

from keepsong.engine.lyrics.writing.parsing.lexicon import create_token
from keepsong.engine.lyrics.writing.parsing.sentence_parser import parse_sentence
from keepsong.engine.lyrics.writing.parsing.tokenizer import MAX_WORD_COUNT, split_sentences
from keepsong.engine.lyrics.writing.parsing.tree import Sentence
from keepsong.engine.lyrics.writing.stories.frames.context import create_frame_context
from keepsong.engine.lyrics.writing.stories.frames.picker import FramePicker
from keepsong.engine.lyrics.writing.stories.ideas.addressee import describe_addressee
from keepsong.engine.lyrics.writing.stories.ideas.dedication import split_dedication
from keepsong.engine.lyrics.writing.stories.ideas.purposes import find_purpose
from keepsong.engine.lyrics.writing.stories.instructions import remove_instructions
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
from keepsong.engine.lyrics.writing.stories.statements import build_story
from keepsong.engine.lyrics.writing.stories.tone.asides import remove_asides
from keepsong.engine.lyrics.writing.stories.word_limits import list_word_limits
from keepsong.engine.options import Occasion
from keepsong.engine.request import MAX_STORY_COUNT, SongRequest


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
