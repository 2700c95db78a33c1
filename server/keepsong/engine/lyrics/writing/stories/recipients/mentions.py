"""Mentions of the recipient by name or by relationship, such as "my big sister Ana"."""

import re
from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.lexicon import create_token
from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word
from keepsong.engine.lyrics.writing.parsing.tokens import Reading, Token
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.recipients.mention_patterns import (
    compile_mention_pattern,
    fold_word,
)
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.vocabulary import PERSON_NOUNS, STANDARD_RELATIONS

# After one of these words, "mum" or "rose" is an ordinary noun.
DETERMINERS = frozenset(
    """a an the her his their your 's best another ex first second amazing devoted good great loving
    proud single wonderful""".split()
)
# At the start of a sentence these mean the recipient: "this man can't cook", "dude never sleeps".
INFORMAL_SUBJECT_PATTERN = re.compile(
    r"(?:th(?:is|at) (?:man|woman|guy|girl|boy|kid|lady|dude)|dude|bro|homegirl|homeboy"
    r"|the (?:man|woman))"
    r"(?= (?:is|'s|has|can|can't|cannot|will|won't|never|always|really|[a-z]+(?<!wa)s) )"
    r"|(?:this (?:man|woman|guy|girl)|dude|bro|homegirl|homeboy|man|girl)"
    r"(?= (?:[a-z]+(?:ed|ght|pt)|ate|came|did|drove|fell|gave|got|had|made|ran|took|went|won) )"
)
PERSON_WORDS = PERSON_NOUNS.union(STANDARD_RELATIONS)
COMMON_READING_COST = 1.5


def create_tokens(words: Sequence[str], recipient: Recipient) -> list[Token]:
    """Return a token for each word, with each mention of recipient merged into one token."""
    keys = [fold_word(word) for word in words]
    pattern = compile_mention_pattern(recipient, set(keys))
    tokens: list[Token] = []
    index = 0
    while index < len(words):
        rest = " ".join(keys[index:])
        match = pattern.match(rest) or (None if index else INFORMAL_SUBJECT_PATTERN.match(rest))
        if match and (" " in match[0] or not is_ordinary_noun(keys, index)):
            mention_words = words[index : index + match[0].count(" ") + 1]
            tokens.append(create_mention_token(mention_words, recipient))
            index += len(mention_words)
        else:
            is_member = recipient.is_plural and is_member_name(words, index, recipient)
            tokens.append(create_token(words[index].title() if is_member else words[index]))
            index += 1
    return tokens


def is_ordinary_noun(keys: Sequence[str], index: int) -> bool:
    """Return True for the "mother" of "a mother" and "mother of five"."""
    has_complement = keys[index] in PERSON_WORDS and keys[index + 1 : index + 2] == ["of"]
    return has_complement or (index > 0 and keys[index - 1] in DETERMINERS)


def is_member_name(words: Sequence[str], index: int, couple: Recipient) -> bool:
    """Return True for the first word of "pop saw nan" in a song for "Nan and Pop"."""
    is_determined = index > 0 and words[index - 1] in DETERMINERS | {"my", "our"}
    is_name = "and" in couple.name_words and words[index].title() in couple.name_words
    return is_name and not (is_determined or words[index] in FUNCTION_WORDS)


def create_mention_token(words: Sequence[str], recipient: Recipient) -> Token:
    spellings = {word.lower(): word for word in recipient.name_words} if len(words) > 1 else {}
    text = " ".join(
        spellings.get(word, word) if word not in PERSON_WORDS else word for word in words
    )
    text = text.replace(" ,", ",")
    readings = [Reading("RECIPIENT.p" if recipient.is_plural else "RECIPIENT.s")]
    if text.islower() and is_common_word(text):  # As for the names Will, Hope and Mum.
        readings.extend(item.add_cost(COMMON_READING_COST) for item in create_token(text).readings)
    return Token(text, tuple(readings))
