"""The tags that select among the phrases on a topic."""

import re

from keepsong.engine.lyrics.writing.assembly.stanza_tags import (
    WISH_PATTERN,
    Tags,
    list_stanza_tags,
    select_tags,
)
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, PERSON_NOUNS, list_relations

TAG_PATTERNS = {
    # An act of the recipient alone.
    "deed": re.compile(
        r"(^|, )(\w+ )?you('d|'ve)? (?!and\b)"
        r"|\b(day|how|night|remember|time|way|when) you (?!and\b|were\b)"
    ),
    # "You bake pies" and "your pies", but not "you love pies".
    "hands_on": re.compile(
        r"\b((?<!me )(?<!share )your|best|grew|drew|ma[dk]|bak|cook|fold|roll|grill|smok"
        r"|grow|garden|plant|draw|paint|sketch|doodl|play|practi[cs]|knit|sew|crochet|quilt)"
        r"(e?[ds]?|ing)\b"
    ),
}
JOINT_PATTERN = re.compile(r"\b(we|let's|us to|our|together|take you|with (you|me|us))\b")
OWN_WISH_PATTERN = re.compile(r"\b(hope|wish|want|here's to) your?\b")
REPORT_PATTERN = re.compile(
    r"((and|but|so) )?(there's|it's|who|\S+'(s|ve) been"
    r"|(I|we|you|he|she|they) (\w+ed|had|was|were))\b"
)
ANIMATE_NOUNS = PERSON_NOUNS | PEOPLE["pet"]


def list_topic_tags(statement: Statement) -> Tags:
    tags = list_stanza_tags([statement])
    if statement.kind is StoryKind.WISH:
        flags = {"joint": is_joint_wish(statement), "report": is_report(statement.text)}
        return tags | select_tags(flags)
    tags |= {tag for tag, pattern in TAG_PATTERNS.items() if pattern.search(statement.text)}
    return tags - {"third_party"} if is_about_attribute(statement) else tags


def is_joint_wish(statement: Statement) -> bool:
    """Return whether the singer will share what statement wishes for."""
    is_shared = "personal" in statement.tones or JOINT_PATTERN.search(statement.text)
    return bool(is_shared) and not OWN_WISH_PATTERN.search(statement.text)


def is_report(text: str) -> bool:
    """Return True for the background to a wish, such as "we moved in October"."""
    return bool(REPORT_PATTERN.match(text)) and not WISH_PATTERN.search(text)


def is_about_attribute(statement: Statement) -> bool:
    """Return True for "your laugh is loud", and False for "your dog is loud"."""
    words = [word.text.lower() for word in statement.words[:4]]
    return "your" in words[:2] and not any(list_relations(word) & ANIMATE_NOUNS for word in words)


def choose_situation(kind: StoryKind, tags: Tags) -> str | None:
    """Return the one of SITUATIONS whose lines suit tags, or None if no topical line does."""
    if not tags.isdisjoint({"apology", "gentle", "prayer"}):
        return None
    if kind is StoryKind.WISH:
        return choose_wish_situation(tags)
    if situation := next((tag for tag in ("hardship", "meeting") if tag in tags), None):
        return situation
    if "pet" in tags:
        return "pet_story"
    # The singer may not have witnessed a couple's memory.
    is_secondhand = "third_party" in tags or {"memory", "couple"} <= tags
    return "mention" if is_secondhand else kind.value


def choose_wish_situation(tags: Tags) -> str | None:
    if "memorial" in tags:
        return "farewell"
    if not tags.isdisjoint({"cautious", "hardship", "report"}):
        return None
    return "assurance" if "assurance" in tags else "wish"
