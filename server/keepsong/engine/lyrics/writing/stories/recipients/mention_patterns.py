"""The regular expression for the ways in which a story can name the recipient."""

import re
from collections.abc import Set

from anyascii import anyascii

from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    PEOPLE,
    PERSON_NOUNS,
    STANDARD_RELATIONS,
    SYNONYMS,
)

COMMON_TITLES = r"(?:dr|mrs?|ms)\.?|doctor|nurse|baby"
FINITE_VERBS = r"'s|is|was|has|had|can|will|always|never|taught|gave|made|(?!lo[at]d?s)\w+(?:s|ed)"
OWNERS = frozenset({"my", "our"})
AGE = r"\w+[ -](?:year|month)[ -]old"
BOTH_PARENTS = "(?:mum|mom|mam|mother) and (?:dad|father)"
# Other descriptions of a recipient, by bond or relationship.
PARAPHRASES = {
    "child": f"{AGE}|(?:little|baby) (?:one|boy|girl|man|guy)|boy|girl",
    "parents": BOTH_PARENTS,
    "pet": f"(?:[a-z]+ )?(?:{'|'.join(sorted(PEOPLE['breeds']))})",
}
NO_MATCH = "(?!)"
MIN_SHORT_FORM_LENGTH = 3
TITLED_BONDS = ("parent", "grandparent", "sibling", "partner")


def fold_word(word: str) -> str:
    return anyascii(word).lower().replace(" ", "_")


def compile_mention_pattern(recipient: Recipient, keys: Set[str]) -> re.Pattern[str]:
    """Return the pattern for a sentence of keys. Without other words, it compiles much faster."""
    return re.compile(f"(?:{build_mention_pattern(recipient, keys)})(?= |$)")


def join_alternatives(words: Set[str]) -> str:
    return "|".join(sorted(words)) or NO_MATCH


def build_mention_pattern(recipient: Recipient, keys: Set[str]) -> str:
    names = "|".join(list_name_patterns(recipient)) if recipient.name else NO_MATCH
    titles = join_alternatives(CONTENT_WORDS["name_titles"] & keys)
    # "Miss" is a title in "Miss Jo is retiring", and a verb in "miss Jo so much".
    miss = f"miss(?= (?:{names}) (?:{FINITE_VERBS}) )"
    name = f"(?:(?:{COMMON_TITLES}|{miss}|{titles}) )?(?:{names})"
    owner = f"(?:my|our) (?:(?:{join_alternatives(PEOPLE['mention_adjectives'] & keys)}|{AGE}) )*"
    if not recipient.relationship:  # The story may state it: "my boyfriend Ben".
        return f"(?:my |{owner}(?:{join_alternatives(PERSON_NOUNS & keys)}) )?{name}"
    *modifiers, noun = recipient.relationship
    words = [word for word in modifiers if word not in PEOPLE["mention_adjectives"]]
    relation = "[ -]".join(map(build_word_pattern, [*words, noun]))
    paraphrase = PARAPHRASES.get(recipient.bond or noun, NO_MATCH)
    description = f"{owner}(?:{relation}|{paraphrase})(?: of [^ ]+ years)?"
    descriptions = [
        f"{description} , {name} ,",
        f"{name} , {description} ,",
        f"(?:{name} )?{description}(?: {name})?",
        f"(?:my |our )?{name}",
    ]
    alternatives = [name] if OWNERS.isdisjoint(keys) else descriptions
    return "|".join([*alternatives, relation] if recipient.bond in TITLED_BONDS else alternatives)


def list_name_patterns(recipient: Recipient) -> list[str]:
    words = [build_word_pattern(fold_word(word)) for word in recipient.name_words]
    if recipient.is_plural:
        is_own_group = recipient.name_words[0] == "my"  # A story can call "my girls" "the girls".
        return [" ".join(words), " ".join(["the", *words[1:]] if is_own_group else reversed(words))]
    parts = [words[index] for index in (0, -1) if can_stand_alone(recipient.name_words[index])]
    return [" ".join(words), *parts, *list_short_forms(recipient.name_words[0])]


def can_stand_alone(name_word: str) -> bool:
    """Return True for both words of "Uncle Ray", but not for the first of "Big Al"."""
    key = name_word.lower()
    return not (key in FUNCTION_WORDS or key in PEOPLE["name_prefixes"] or key.isdigit())


def list_short_forms(name: str) -> list[str]:
    """Return the prefixes that can stand for name, such as "rach" for Rachel."""
    key = fold_word(name)
    prefixes = [key[:length] for length in range(MIN_SHORT_FORM_LENGTH, len(key) - 1)]
    return [
        re.escape(item) for item in prefixes if not (is_common_word(item) or is_common_word(key))
    ]


def build_word_pattern(word: str) -> str:
    synonyms = SYNONYMS.get(STANDARD_RELATIONS.get(word, word), {word})
    return f"(?:{'|'.join(map(re.escape, sorted(synonyms)))})"
