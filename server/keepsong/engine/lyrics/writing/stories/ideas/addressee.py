"""The person that a free idea is sung to, as its subject names them."""

import re
from dataclasses import replace
from itertools import takewhile

from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    GIVEN_NAMES,
    PROPER_SPELLINGS,
)
from keepsong.engine.lyrics.writing.stories.coreference.discourse import PRONOUN_GENDERS
from keepsong.engine.lyrics.writing.stories.instructions import remove_instructions
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.recipients.mention_patterns import BOTH_PARENTS
from keepsong.engine.lyrics.writing.stories.recipients.recipient import (
    Recipient,
    describe_recipient,
)
from keepsong.engine.lyrics.writing.stories.tone.asides import remove_asides
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, PERSON_NOUNS, list_relations
from keepsong.engine.request import SongRequest

ADDRESSEE_NOUNS = PERSON_NOUNS - {"miss"} | PEOPLE["pet"]
CHILD_PATTERN = re.compile(
    r"\b\d[ -](year|month)[ -]old(?= (who|to|is|has|that)\b|\W*$)|little one"
)
# The words before an addressee's noun: "thank my big", but not "in front of my".
INTRODUCTION_PATTERN = re.compile(
    r"(^|(?=my late )|\b(about|for|to|with|lost|(ask|los|lov|miss|roast|tell|thank|wish)(e|ing)?"
    r"|calm|comfort|congratulate|encourage|get|help|motivate|remind|teach|welcome) )"
    r"((?P<determiner>my|our|the) (?P<modifiers>((?!and |for |to |of )[\w-]+ ){0,3}))?$"
)


def describe_addressee(request: SongRequest) -> Recipient:
    """Return the recipient, with a missing name or relationship taken from the subject."""
    recipient = describe_recipient(request)
    subject = remove_instructions(remove_asides("".join(request.stories[:1])), StoryKind.SUBJECT)
    subject = re.sub(f"(?i)(?<=my ){BOTH_PARENTS}", "parents", CHILD_PATTERN.sub("child", subject))
    sentences = split_sentences(subject, recipient.name_words)
    words = [word for sentence in sentences for word in (*sentence, ",")]
    relationship, name = read_first_mention(words, recipient)
    update = {
        "recipient_name": request.recipient_name or name,
        "relationship": relationship or request.relationship,
    }
    addressee = describe_recipient(request.model_copy(update=update))
    is_other_name = name and set(name.split()).isdisjoint(addressee.name_words)
    if is_other_name or (recipient.relationship and recipient.bond != addressee.bond):
        return recipient
    return replace(addressee, gender=recipient.gender or addressee.gender)


def read_first_mention(words: list[str], recipient: Recipient) -> tuple[str, str]:
    """Return the relationship and the name of the first person in words. Either may be empty."""
    start = next(
        (index for index, word in enumerate(words) if is_person(word, recipient)), len(words)
    )
    introduction = INTRODUCTION_PATTERN.search("".join(f"{word} " for word in words[:start]))
    if not introduction or start == len(words) or words[start] in PRONOUN_GENDERS:
        return "", ""
    if not introduction["determiner"]:  # "Grandma is in hospital"
        is_title = words[start] in CONTENT_WORDS["family_titles"]
        first_word = words[start].title() if is_title else words[start]
        return "", read_name([first_word, *words[start + 1 :]])
    # A relationship can have several nouns, as "baby boy" has.
    nouns = list(takewhile(is_addressee_noun, [words[start].lower(), *words[start + 1 :]]))
    rest = words[start + len(nouns) :]
    if recipient.name and rest[0] == "'s":
        return "", ""
    return introduction["modifiers"] + " ".join(nouns), read_name(rest)


def read_name(words: list[str]) -> str:
    """Return the name that opens words, such as "Mrs Kaur" or "Max and Ruby"."""
    name_words = takewhile(lambda word: word == "and" or is_name_word(word), words)
    return " ".join(name_words).removesuffix(" and") if is_name_word(words[0]) else ""


def is_name_word(word: str) -> bool:
    return word.istitle() and word != "I" and word.lower() not in PROPER_SPELLINGS


def is_addressee_noun(word: str) -> bool:
    return word.islower() and bool(list_relations(word) & ADDRESSEE_NOUNS)


def is_person(word: str, recipient: Recipient) -> bool:
    is_name = word in recipient.name_words or (is_name_word(word) and word.lower() in GIVEN_NAMES)
    return is_name or word in PRONOUN_GENDERS or is_addressee_noun(word.lower())
