"""What a free idea is for, such as a lullaby or an apology."""

import re
import tomllib
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cache

from keepsong.engine.lyrics.writing.stories.asides import remove_asides
from keepsong.engine.lyrics.writing.stories.hardship import find_word_tones, split_words
from keepsong.engine.lyrics.writing.stories.instructions import remove_instructions
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.themes import THEME_TAG_PREFIX, THEMES, find_theme
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    DATA_DIRECTORY,
    PEOPLE,
    SYNONYMS,
    list_terms,
)
from keepsong.engine.request import SongRequest

# Stories with these stances are told to an audience, so they keep their third person.
NARRATED_STANCES = frozenset({"humorous", "narrative", "united"})
FAMILY_BONDS = ("grandparent", "parent", "child", "sibling", "relative")
NOUN_CLASSES = {
    "partner": PEOPLE["bond_partner"] - {"love"},  # As in "my love of cheese".
    "relative": frozenset[str]().union(*(PEOPLE[f"bond_{bond}"] for bond in FAMILY_BONDS)),
    "pet": PEOPLE["pet"],
}

DISLIKE_PATTERN = r"hat(e|es|ing)|can'?t stand|(sick|tired) of|fed up|dread\w*|don'?t like|sucks?"
CAPITALIZED_WORD = r"[A-Z][a-zà-ÿ][\w'’]*"
PROPER_NAME_PATTERN = re.compile(
    rf"(?<= )(?<!\bin )(?<!\bon )(?:the )?{CAPITALIZED_WORD}"
    rf"(?: (?:& |and )?{CAPITALIZED_WORD}){{1,2}}"
)


@dataclass(frozen=True)
class Purpose:
    """One table of purposes.toml, which describes the fields."""

    name: str
    stance: str
    subject_pattern: str = ""
    message_pattern: str = ""
    story_pattern: str = ""
    relationship_pattern: str = ""
    moods: Sequence[str] = ()
    excluding_cues: Sequence[str] = ()
    required_cues: Sequence[str] = ()
    address: str = ""
    subject_frame: str = "imagery"
    has_scenery: bool = False
    lead: str = "here's to"
    ending_lead: str = "and after it all,"
    # These describe one request, and are not in the table.
    theme: str = ""
    has_name: bool = False

    @property
    def tags(self) -> frozenset[str]:
        theme_tags = [THEME_TAG_PREFIX + self.theme] if self.theme else ["no_theme"]
        return frozenset({f"idea_{self.name}", self.stance, *theme_tags})

    @property
    def uses_second_person(self) -> bool:
        return bool(self.address) and self.stance not in NARRATED_STANCES

    def accepts_cues(self, cues: frozenset[str]) -> bool:
        return cues.isdisjoint(self.excluding_cues) and cues.issuperset(self.required_cues)


def load_purposes() -> dict[str, Purpose]:
    tables = tomllib.loads((DATA_DIRECTORY / "purposes.toml").read_text(encoding="utf-8"))
    return {name: Purpose(name, **fields) for name, fields in tables.items()}


PURPOSES = load_purposes()
DEFAULT_PURPOSE = PURPOSES["story"]
IDEA_TAGS = frozenset(THEME_TAG_PREFIX + theme.name for theme in THEMES).union(
    *(purpose.tags for purpose in PURPOSES.values())
)


def find_purpose(request: SongRequest) -> Purpose:
    """Return the first purpose that matches a free idea, with the idea's theme."""
    cues = find_excluding_cues(request.stories)
    matches = (
        purpose
        for purpose in PURPOSES.values()
        if purpose.accepts_cues(cues) and matches_request(purpose, request)
    )
    purpose = next(matches, DEFAULT_PURPOSE)
    team_name = find_proper_name(request.stories[0]) if purpose.name == "team" else ""
    return replace(
        purpose,
        address=team_name or purpose.address,
        theme=choose_theme(request, purpose, cues),
        has_name=bool(request.recipient_name),
    )


def find_proper_name(subject: str) -> str:
    """Return the name of a team or a business, such as "Doyle and Daughters", or else ""."""
    match = PROPER_NAME_PATTERN.search(subject)
    return match[0].replace("&", "and") if match else ""


def choose_theme(request: SongRequest, purpose: Purpose, cues: frozenset[str]) -> str:
    """A general theme is fond of its subject, so it suits neither a dislike nor a death."""
    first_story, *details = map(remove_asides, request.stories or [""])
    subject = remove_instructions(first_story, StoryKind.SUBJECT)
    is_general = purpose.has_scenery and cues.isdisjoint({"death", "dislike"})
    purposes = {purpose.name, "general"} if is_general else {purpose.name}
    relationship = request.relationship if purpose.uses_second_person else None
    # Without a subject, the request itself names the theme: "a Halloween song for my class".
    text = subject if is_general and subject else f"{relationship or ''}, {first_story}"
    return find_theme(text, " ".join(details), purposes)


def find_excluding_cues(stories: Sequence[str]) -> frozenset[str]:
    """Return the tones of any of stories, and whether the subject tells of dislike or sadness."""
    word_lists = [split_words(text.replace("’", "'")) for text in stories]
    subject_terms = list_terms(word for words in word_lists[:1] for word in words)
    flags = {
        "dislike": has_match(DISLIKE_PATTERN, "".join(stories[:1])),
        "sadness": subject_terms & CUES["sadness"],
    }
    return frozenset(cue for cue in flags if flags[cue]).union(*map(find_word_tones, word_lists))


def matches_request(purpose: Purpose, request: SongRequest) -> bool:
    if purpose.moods and request.mood not in purpose.moods:
        return False
    subject, _, message, *_ = (*request.stories, "", "", "")
    relationship = request.relationship or ""
    return (
        has_match(purpose.subject_pattern, subject)
        or has_match(purpose.message_pattern, message)
        or has_match(purpose.story_pattern, "\n".join(request.stories))
        or has_match(purpose.relationship_pattern, relationship)
    )


def has_match(pattern: str, text: str) -> bool:
    """Return whether pattern matches whole words of text. An empty pattern matches nothing."""
    return bool(pattern and compile_pattern(pattern).search(text.replace("’", "'")))


def compile_purpose_patterns() -> None:
    for purpose in PURPOSES.values():
        compile_pattern(purpose.subject_pattern)
        compile_pattern(purpose.message_pattern)
        compile_pattern(purpose.story_pattern)
        compile_pattern(purpose.relationship_pattern)


@cache
def compile_pattern(pattern: str) -> re.Pattern[str]:
    expression = pattern.replace("\n", "")
    for name, nouns in NOUN_CLASSES.items():
        words = nouns.union(*(SYNONYMS.get(noun, ()) for noun in nouns))
        expression = expression.replace(f"<{name}>", f"(?:{'|'.join(sorted(words))})")
    return re.compile(rf"\b(?:{expression})\b", re.IGNORECASE | re.MULTILINE)
