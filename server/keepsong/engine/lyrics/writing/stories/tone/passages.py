"""The sentences of a request as typed, including those that are not sung."""

from collections.abc import Iterator
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from keepsong.engine.lyrics.writing.parsing.vocabulary import GIVEN_NAMES
from keepsong.engine.lyrics.writing.stories.model import PERSONAL_KINDS, StoryKind
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.recipients.relationships import Gender
from keepsong.engine.lyrics.writing.stories.tone.asides import is_serious, split_asides
from keepsong.engine.lyrics.writing.stories.tone.hardship import Words
from keepsong.engine.lyrics.writing.stories.vocabulary import ROLE_NOUNS, list_relations
from keepsong.engine.request import SongRequest

OTHER_PRONOUNS = {Gender.FEMALE: {"he", "his", "him"}, Gender.MALE: {"she", "her"}}
MEDICAL_STAFF = frozenset({"doctor", "nurse", "surgeon", "therapist", "vet"})
THIRD_PARTY_NOUNS = ROLE_NOUNS - MEDICAL_STAFF


class Passage(NamedTuple):
    words: Words
    prompt_kind: StoryKind
    is_private: bool

    @property
    def is_serious_aside(self) -> bool:
        return self.is_private and is_serious(" ".join(self.words))


def split_passages(request: SongRequest, recipient: Recipient) -> Iterator[Passage]:
    for story, kind in zip(request.stories, PERSONAL_KINDS, strict=False):
        for text, is_private in zip(split_asides(story, kind), (False, True), strict=True):
            for words in split_sentences(text, recipient.name_words):
                yield Passage(tuple(words), kind, is_private)


def has_third_party_noun(words: Words, recipient: Recipient) -> bool:
    own_words = (*recipient.relationship, *recipient.name_words)
    nouns = THIRD_PARTY_NOUNS.difference(*map(list_relations, own_words))
    names = {word.lower() for word in words[1:] if word.istitle()} & GIVEN_NAMES
    has_other_name = bool(names.difference(map(str.lower, own_words)))
    return has_other_name or any(list_relations(word) & nouns for word in words)


def has_third_party_pronoun(words: Words, recipient: Recipient) -> bool:
    pronouns = OTHER_PRONOUNS.get(recipient.gender or Gender.NEUTRAL, set())
    return any(word.lower() in pronouns for word in words)
