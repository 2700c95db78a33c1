"""The person that a free idea is sung to, as its subject names them."""

import re
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.lexicon import create_token
from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from keepsong.engine.lyrics.writing.parsing.tokens import Token
from keepsong.engine.lyrics.writing.parsing.vocabulary import PROPER_SPELLINGS
from keepsong.engine.lyrics.writing.stories.coreference.discourse import PRONOUN_GENDERS
from keepsong.engine.lyrics.writing.stories.instructions import remove_instructions
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.recipient import Recipient, describe_recipient
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, PERSON_NOUNS, list_relations
from keepsong.engine.request import SongRequest

RELATIVE_PRONOUNS = frozenset({"who", "whose", "that"})
ADDRESSEE_NOUNS = PERSON_NOUNS - {"miss"} | PEOPLE["pet"]
CHILD_PATTERN = re.compile(
    r"\b\d[ -](year|month)[ -]old(?= (who|to|is|has|that)\b|\W*$)|little one"
)
# The words before an addressee's noun: "thank my big", but not "in front of my".
INTRODUCTION_PATTERN = re.compile(
    r"(^|\b(about|for|to|with|lost|(ask|los|lov|miss|roast|tell|thank|wish)(e|ing)?) )"
    r"(my|our|the)(?P<modifiers>( (?!and\b|for\b|to\b|of\b)[\w-]+){0,3})$"
)


def describe_addressee(request: SongRequest) -> Recipient:
    """Return the recipient, with a missing name or relationship taken from the subject."""
    recipient = describe_recipient(request)
    subject = remove_instructions("".join(request.stories[:1]), StoryKind.SUBJECT)
    subject = CHILD_PATTERN.sub("child", subject)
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


def split_dedication(tokens: list[Token], recipient: Recipient) -> list[list[Token]]:
    """Turn "my friend (who) moved" into the sentences "my friend" and "my friend moved".

    The first keeps the description, which becomes "you" in the second.
    """
    first, *rest = tokens
    clause = rest[1:] if rest and rest[0].key == "," else rest
    if is_mention(first) and clause and clause[0].key in RELATIVE_PRONOUNS:
        genitive = [create_token("'s")] if clause[0].key == "whose" else []
        return [[first], [first, *genitive, *clause[1:]]]
    if is_descriptive_mention(first):
        has_own_subject = clause != rest or any(token.key in ("he", "she") for token in clause[:1])
        return [[first], clause if has_own_subject else tokens] if clause else [tokens]
    description = next(filter(is_descriptive_mention, rest), None)
    return [[description], tokens] if description and not recipient.name else [tokens]


def is_mention(token: Token) -> bool:
    return any(reading.category.startswith("RECIPIENT") for reading in token.readings)


def is_descriptive_mention(token: Token) -> bool:
    return is_mention(token) and not {"my", "our"}.isdisjoint(token.key.split())
