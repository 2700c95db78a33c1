"""What a free idea is for, such as a lullaby or an apology."""

import re
import tomllib
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cache
from typing import Literal

from keepsong.engine.lyrics.writing.stories.ideas.answers import IdeaAnswers, read_answers
from keepsong.engine.lyrics.writing.stories.ideas.cues import find_cues
from keepsong.engine.lyrics.writing.stories.ideas.patterns import (
    compile_pattern,
    find_proper_name,
    has_match,
)
from keepsong.engine.lyrics.writing.stories.ideas.tags import find_answer_tags
from keepsong.engine.lyrics.writing.stories.ideas.themes import (
    GENERAL_PURPOSE,
    THEME_TAG_PREFIX,
    find_first_theme,
    find_situation_theme,
    find_subject_theme,
    load_themes,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import DATA_DIRECTORY
from keepsong.engine.options import Mood
from keepsong.engine.request import SongRequest

# Stories with these stances are told to an audience, so they keep their third person.
NARRATED_STANCES = frozenset({"humorous", "narrative", "united"})
GRAVE_STANCES = frozenset({"enduring", "remorseful", "sorrowful", "supportive"})
# Purposes with these stances have themes of their own, which one mention selects.
SPECIALIZED_STANCES = frozenset({"coaxing", "narrative", "promotional", "united"})
# A general theme only praises its subject, so it suits none of these cues.
THEME_EXCLUDING_CUES = frozenset({"death", "denial", "dislike", "grave", "hardship", "love_story"})
PRONOUN_PATTERN = "s?he|s?hes|her|him|his|you|your"
FAMILY_TITLE_PATTERN = re.compile(r"(?i)(^|for )my (mum|mom|dad|grandma|grandpa|grandad|nana?)\b")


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
    ignored_cues: Sequence[str] = ()
    address: str = ""
    subject_frame: str = "imagery"
    general_themes: Literal["never", "without_details", "always"] = "never"
    lead: str = "here's to"
    # These describe one request, and are not in the table.
    theme: str = ""
    answer_tags: frozenset[str] = frozenset()
    has_name: bool = False
    has_back_reference: bool = False

    @property
    def tags(self) -> frozenset[str]:
        theme_tags = ["themed", THEME_TAG_PREFIX + self.theme] if self.theme else []
        return self.answer_tags | {f"idea_{self.name}", self.stance, *theme_tags}

    @property
    def uses_second_person(self) -> bool:
        return bool(self.address) and self.stance not in NARRATED_STANCES

    def allows_general_themes(self, answers: IdeaAnswers) -> bool:
        if self.general_themes == "without_details":
            return not answers.has_details
        return self.general_themes == "always"

    def accepts_cues(self, cues: frozenset[str]) -> bool:
        cues = cues.difference(self.ignored_cues)
        if "grave" in cues and self.stance not in GRAVE_STANCES:
            return False
        if "fiction" in cues and self.uses_second_person:
            return False
        return cues.isdisjoint(self.excluding_cues) and cues.issuperset(self.required_cues)


@cache
def load_purposes() -> dict[str, Purpose]:
    tables = tomllib.loads((DATA_DIRECTORY / "purposes.toml").read_text(encoding="utf-8"))
    return {name: Purpose(name, **fields) for name, fields in tables.items()}


def find_purpose(request: SongRequest) -> Purpose:
    """Return the purpose of a free idea, with the fields that describe request."""
    cues, answers = find_cues(request), read_answers(request)
    purpose = choose_purpose(request, cues)
    return replace(
        purpose,
        address=refine_address(answers.typed_subject, purpose),
        theme=choose_theme(request, answers, purpose, cues),
        answer_tags=find_answer_tags(answers, purpose.stance),
        has_back_reference=answers.has_back_reference,
        has_name=bool(request.recipient_name),
    )


def choose_purpose(request: SongRequest, cues: frozenset[str]) -> Purpose:
    """Return the first table of purposes.toml that matches request."""
    if implies_playful_mood(request.mood, cues):
        request = request.model_copy(update={"mood": Mood.PLAYFUL})
    purposes = load_purposes()
    matches = (
        purpose
        for purpose in purposes.values()
        if purpose.accepts_cues(cues) and matches_request(purpose, request)
    )
    return next(matches, purposes["hard_times" if "grave" in cues else "story"])


def implies_playful_mood(mood: Mood, cues: frozenset[str]) -> bool:
    """The words outrank a mood that was left at its default."""
    is_joyful_complaint = "dislike" in cues and mood is Mood.JOYFUL
    return ("joke" in cues or is_joyful_complaint) and "hardship" not in cues


def refine_address(subject: str, purpose: Purpose) -> str:
    if purpose.name == "team":
        return find_proper_name(subject) or purpose.address
    if purpose.name == "lullaby" and has_match("for (me|myself|adults|my .*(brain|mind))", subject):
        return "weary heart"
    title = FAMILY_TITLE_PATTERN.search(subject)
    if title and purpose.stance in ("supportive", "teasing"):
        return title[2].title()
    is_partner = purpose.address == "my friend" and has_match("^(for )?my <partner>", subject)
    return "my love" if is_partner else purpose.address


def choose_theme(
    request: SongRequest, answers: IdeaAnswers, purpose: Purpose, cues: frozenset[str]
) -> str:
    if purpose.address or purpose.stance in SPECIALIZED_STANCES:
        recipient = (request.relationship or request.recipient_name) if purpose.address else None
        return find_first_theme(f"{recipient or ''}, {answers.typed_subject}", purpose.name)
    is_general = purpose.allows_general_themes(answers) and cues.isdisjoint(THEME_EXCLUDING_CUES)
    purposes = {purpose.name, GENERAL_PURPOSE} if is_general else {purpose.name}
    # Without a subject, the request itself names the theme: "a rainy day song".
    subject = answers.subject or answers.typed_subject
    situation = "" if "death" in cues else find_situation_theme(subject, purposes)
    return situation or find_subject_theme(subject, answers.images, purposes)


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
    """Create the LazyPattern of each purpose and theme, so that warm-up can compile it."""
    for purpose in load_purposes().values():
        compile_pattern(purpose.subject_pattern)
        compile_pattern(purpose.message_pattern)
        compile_pattern(purpose.story_pattern)
        compile_pattern(purpose.relationship_pattern)
    for theme in load_themes():
        compile_pattern(theme.subject_pattern)
