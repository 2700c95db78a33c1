"""What a free idea is for, such as a lullaby or an apology."""

import re
import tomllib
from collections.abc import Sequence
from dataclasses import dataclass, replace

from keepsong.engine.lyrics.writing.stories.asides import remove_asides
from keepsong.engine.lyrics.writing.stories.feelings import FEELING_WORDS, find_named_feeling
from keepsong.engine.lyrics.writing.stories.idea_patterns import (
    compile_pattern,
    find_cues,
    find_proper_name,
    has_match,
)
from keepsong.engine.lyrics.writing.stories.instructions import remove_instructions
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.themes import (
    THEME_TAG_PREFIX,
    THEMES,
    ThemeChoice,
    find_theme,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    DATA_DIRECTORY,
)
from keepsong.engine.options import Mood
from keepsong.engine.request import SongRequest

# Stories with these stances are told to an audience, so they keep their third person.
NARRATED_STANCES = frozenset({"humorous", "narrative", "united"})
GRAVE_STANCES = frozenset({"enduring", "remorseful", "sorrowful", "supportive"})
FEELING_TAG_PREFIX = f"{THEME_TAG_PREFIX}of_"
PRONOUN_PATTERN = "s?he|s?hes|her|him|his|you|your"
FAMILY_TITLE_PATTERN = re.compile(r"(?i)(^|for )my (mum|mom|dad|grandma|grandpa|grandad|nana?)\b")
NO_THEME = ThemeChoice()


@dataclass(frozen=True)
class Purpose:
    """One table of purposes.toml, which describes the fields."""

    name: str
    stance: str
    subject_pattern: str = ""
    message_pattern: str = ""
    story_pattern: str = ""
    relationship_pattern: str = ""
    needs_mention: bool = False
    moods: Sequence[str] = ()
    excluding_cues: Sequence[str] = ()
    default_mood: str = ""
    required_cues: Sequence[str] = ()
    address: str = ""
    subject_frame: str = "imagery"
    has_scenery: bool = False
    lead: str = "here's to"
    ending_lead: str = "and after it all,"
    # These describe one request, and are not in the table.
    theme: ThemeChoice = NO_THEME
    feeling: str = ""
    has_name: bool = False

    @property
    def tags(self) -> frozenset[str]:
        flags = {
            THEME_TAG_PREFIX + self.theme.name: self.theme.name,
            FEELING_TAG_PREFIX + self.feeling: self.feeling,
            "background": self.theme.is_background or not self.theme.name,
        }
        return frozenset({f"idea_{self.name}", self.stance, *filter(flags.get, flags)})

    @property
    def uses_second_person(self) -> bool:
        return bool(self.address) and self.stance not in NARRATED_STANCES

    def accepts_cues(self, cues: frozenset[str]) -> bool:
        if "grave" in cues and self.stance not in GRAVE_STANCES and self.name != "gratitude":
            return False
        return cues.isdisjoint(self.excluding_cues) and cues.issuperset(self.required_cues)


def load_purposes() -> dict[str, Purpose]:
    tables = tomllib.loads((DATA_DIRECTORY / "purposes.toml").read_text(encoding="utf-8"))
    return {name: Purpose(name, **fields) for name, fields in tables.items()}


PURPOSES = load_purposes()
IDEA_TAGS = frozenset(THEME_TAG_PREFIX + theme.name for theme in THEMES).union(
    (FEELING_TAG_PREFIX + name for name in FEELING_WORDS),
    *(purpose.tags for purpose in PURPOSES.values()),
)


def find_purpose(request: SongRequest) -> Purpose:
    """Return the first purpose that matches a free idea, with the idea's theme."""
    cues = find_cues(request.stories)
    if "joke" in cues and "hardship" not in cues:  # The words outrank a mood left at its default.
        request = request.model_copy(update={"mood": Mood.PLAYFUL})
    matches = (
        purpose
        for purpose in PURPOSES.values()
        if purpose.accepts_cues(cues) and matches_request(purpose, request)
    )
    purpose = next(matches, PURPOSES["hard_times" if "grave" in cues else "story"])
    return replace(
        purpose,
        address=refine_address("".join(request.stories[:1]), purpose),
        theme=choose_theme(request, purpose, cues),
        feeling=find_named_feeling("".join(request.stories[2:])),
        has_name=bool(request.recipient_name),
    )


def refine_address(subject: str, purpose: Purpose) -> str:
    if purpose.name == "team":
        return find_proper_name(subject) or purpose.address
    if purpose.name == "lullaby" and has_match("for (me|myself|adults|grown[ -]?ups)", subject):
        return "weary heart"
    if purpose.stance == "supportive" and (title := FAMILY_TITLE_PATTERN.search(subject)):
        return title[2].title()
    is_partner = purpose.address == "my friend" and has_match("^(for )?my <partner>", subject)
    return "my love" if is_partner else purpose.address


def choose_theme(request: SongRequest, purpose: Purpose, cues: frozenset[str]) -> ThemeChoice:
    """A general theme is fond of its subject, so it suits neither a dislike nor a death."""
    first_story, *details = map(remove_asides, request.stories or [""])
    subject = remove_instructions(first_story, StoryKind.SUBJECT)
    is_general = purpose.has_scenery and cues.isdisjoint({"death", "dislike", "grave"})
    purposes = {purpose.name, "general"} if is_general else {purpose.name}
    relationship = request.relationship or request.recipient_name if purpose.address else None
    # Without a subject, the request itself names the theme: "a Halloween song for my class".
    text = subject if is_general and subject else f"{relationship or ''}, {first_story}"
    theme = find_theme(text, " ".join(details), purposes)
    # A theme's lines would enjoy what a goodbye has lost, or crowd out a love story.
    is_lost = purpose.name == "goodbye" and not find_theme(text, "", {purpose.name}).name
    is_love_story = purpose.name == "romance" and has_match("(falls?|fell) in love", subject)
    return NO_THEME if is_lost or is_love_story else theme


def matches_request(purpose: Purpose, request: SongRequest) -> bool:
    if purpose.moods and request.mood not in purpose.moods:
        return False
    subject, _, message, *_ = (*request.stories, "", "", "")
    relationship = find_relationship(purpose, request) if purpose.relationship_pattern else ""
    return (
        request.mood == purpose.default_mood
        or has_match(purpose.subject_pattern, subject or " ".join(request.stories))
        or has_match(purpose.message_pattern, message)
        or has_match(purpose.story_pattern, "\n".join(request.stories))
        or has_match(purpose.relationship_pattern, relationship)
    )


def find_relationship(purpose: Purpose, request: SongRequest) -> str:
    """Return the relationship or else the name, or "" if the answers are not about that person."""
    text = " ".join(request.stories).lower()
    name = request.recipient_name or ""
    is_mentioned = has_match(PRONOUN_PATTERN, text) or (name and name.lower() in text)
    if is_mentioned:
        return request.relationship or name
    return "" if purpose.needs_mention else request.relationship or ""


def compile_purpose_patterns() -> None:
    for purpose in PURPOSES.values():
        compile_pattern(purpose.subject_pattern)
        compile_pattern(purpose.message_pattern)
        compile_pattern(purpose.story_pattern)
        compile_pattern(purpose.relationship_pattern)
