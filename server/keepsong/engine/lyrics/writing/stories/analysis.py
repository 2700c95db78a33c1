"""The entry point of story analysis."""

import random
from dataclasses import replace

import regex

from keepsong.engine.lyrics.writing.parsing.lexicon import create_token
from keepsong.engine.lyrics.writing.parsing.sentence_parser import parse_sentence
from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from keepsong.engine.lyrics.writing.parsing.tree import Sentence, list_leaves
from keepsong.engine.lyrics.writing.stories.antecedents import infer_gender
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.frames.selection import names_person
from keepsong.engine.lyrics.writing.stories.instructions import remove_instructions
from keepsong.engine.lyrics.writing.stories.lengths import lengthen_statements
from keepsong.engine.lyrics.writing.stories.mentions import create_tokens
from keepsong.engine.lyrics.writing.stories.model import (
    IDEA_KINDS,
    PERSONAL_KINDS,
    Story,
    StoryKind,
)
from keepsong.engine.lyrics.writing.stories.purposes import Purpose, find_purpose
from keepsong.engine.lyrics.writing.stories.recipient import Recipient, find_gender
from keepsong.engine.lyrics.writing.stories.references import (
    ReferenceResolver,
    References,
)
from keepsong.engine.lyrics.writing.stories.second_person import (
    address_recipient,
    name_couple_members,
)
from keepsong.engine.lyrics.writing.stories.statements import FramePicker, build_statements
from keepsong.engine.options import Occasion
from keepsong.engine.request import MAX_STORY_COUNT, SongRequest

THIRD_PARTY_PATTERN = regex.compile(r"(?<=(?:\b(?:whose|her|his|their)|['’]s) )\w+|\w+(?=['’]s )")
HARDSHIP = frozenset({"hardship"})


def analyze_stories(
    request: SongRequest, recipient: Recipient, stream: random.Random
) -> list[Story]:
    """Return the statements for each of the three prompts. A skipped prompt has none."""
    purpose = find_purpose(request) if request.occasion is Occasion.FREE_IDEA else None
    is_addressed = purpose is None or purpose.uses_second_person
    texts = (*request.stories, *[""] * (MAX_STORY_COUNT - len(request.stories)))
    kinds = IDEA_KINDS if purpose else PERSONAL_KINDS
    parsed_stories = [
        parse_story(text, kind, recipient if is_addressed else None)
        for text, kind in zip(texts, kinds, strict=True)
    ]
    recipient = replace(recipient, gender=recipient.gender or infer_gender(parsed_stories))
    if purpose and has_ambiguous_pronouns(texts[0], recipient):
        is_addressed = False
    picker = FramePicker(stream)
    stories = []
    for kind, sentences in zip(kinds, parsed_stories, strict=True):
        # "This one is for my sister who" keeps its third person.
        start = int(kind is StoryKind.SUBJECT and starts_with_dedication(sentences))
        references = rewrite_references(sentences[start:], recipient) if is_addressed else {}
        context = FrameContext(
            kind,
            request.occasion,
            is_for_couple=recipient.is_plural,
            is_shared_future=request.occasion is Occasion.ANNIVERSARY
            and recipient.bond == "partner",
            purpose=purpose,
        )
        statements = build_statements(sentences, references, context, picker)
        stories.append(spread_hardship(lengthen_statements(statements, picker)))
    return share_subject_topics(stories, purpose) if purpose else stories


def has_ambiguous_pronouns(subject_text: str, recipient: Recipient) -> bool:
    """Return whether a third party, as in "my friend whose dad", has the recipient's gender."""
    nouns = set(THIRD_PARTY_PATTERN.findall(subject_text.lower())) - set(recipient.relationship)
    return recipient.gender in set(filter(None, map(find_gender, nouns)))


def starts_with_dedication(sentences: list[Sentence]) -> bool:
    return bool(sentences) and len(sentences[0]) == 1 and names_person(sentences[0][0])


def share_subject_topics(stories: list[Story], purpose: Purpose) -> list[Story]:
    """Give every statement the subject's topics, if the user gave no images of their own."""
    subject, images, _ = stories
    topics = subject[0].topics if subject and purpose.has_scenery and not images else frozenset()
    return [tuple(replace(statement, topics=topics) for statement in story) for story in stories]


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


def parse_story(text: str, kind: StoryKind, recipient: Recipient | None = None) -> list[Sentence]:
    """Return the parsed sentences of text, with any mentions of recipient marked."""
    text = remove_instructions(text, kind)
    if not (recipient and recipient.name):
        sentences = split_sentences(text)
        return [parse_sentence(list(map(create_token, words))) for words in sentences]
    sentences = split_sentences(text, recipient.name_words)
    return [parse_sentence(create_tokens(words, recipient)) for words in sentences]


def rewrite_references(sentences: list[Sentence], recipient: Recipient) -> References:
    references = ReferenceResolver(recipient).resolve_story(sentences)
    for sentence in sentences:
        for segment in sentence:
            address_recipient(segment, references, recipient)
    if recipient.is_plural:
        name_couple_members([leaf for item in sentences for leaf in list_leaves(item)], recipient)
    return references
