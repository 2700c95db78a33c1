"""The person that a free idea is sung to, as its subject names them."""

import re
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from keepsong.engine.lyrics.writing.parsing.vocabulary import PROPER_SPELLINGS
from keepsong.engine.lyrics.writing.stories.coreference.discourse import PRONOUN_GENDERS
from keepsong.engine.lyrics.writing.stories.instructions import remove_instructions
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.recipient import Recipient, describe_recipient
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, PERSON_NOUNS, list_relations
from keepsong.engine.request import SongRequest

ADDRESSEE_NOUNS = PERSON_NOUNS - {"miss"} | PEOPLE["pet"]
# The words before an addressee's noun: "thank my big", but not "in front of my".
INTRODUCTION_PATTERN = re.compile(
    r"(^|\b(about|for|to|with|lost|(ask|los|lov|miss|roast|tell|thank|wish)(e|ing)?) )"
    r"(my|our|the)(?P<modifiers>( (?!and\b|for\b|to\b|of\b)[\w-]+){0,3})$"
)


def describe_addressee(request: SongRequest) -> Recipient:
    """Return the recipient, with a missing name or relationship taken from the subject."""
    recipient = describe_recipient(request)
    subject = remove_instructions("".join(request.stories[:1]), StoryKind.SUBJECT)
    words = [word for words in split_sentences(subject, recipient.name_words) for word in words]
    index = next((index for index, word in enumerate(words) if is_person(word, recipient)), 0)
    introduction = INTRODUCTION_PATTERN.search(" ".join(words[:index]))
    if not introduction:
        return recipient
    end = index
    while end < len(words) and list_relations(words[end]) & ADDRESSEE_NOUNS:  # "Baby boy"
        end += 1
    next_word = "".join(words[end : end + 1])
    if end == index or (recipient.name and next_word == "'s"):
        return recipient
    relationship = " ".join([*introduction["modifiers"].split(), *words[index:end]])
    name = (
        next_word
        if next_word.istitle() and next_word.lower() not in {"i", *PROPER_SPELLINGS}
        else ""
    )
    update = {"recipient_name": request.recipient_name or name, "relationship": relationship}
    addressee = describe_recipient(request.model_copy(update=update))
    is_other_name = name and name not in addressee.name_words
    if is_other_name or (recipient.relationship and recipient.bond != addressee.bond):
        return recipient
    return replace(addressee, gender=recipient.gender or addressee.gender)


def is_person(word: str, recipient: Recipient) -> bool:
    is_pronoun = word in PRONOUN_GENDERS
    return (
        is_pronoun or word in recipient.name_words or bool(list_relations(word) & ADDRESSEE_NOUNS)
    )
