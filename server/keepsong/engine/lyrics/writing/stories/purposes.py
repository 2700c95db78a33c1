"""What a free idea is for, such as a lullaby or an apology."""

import re
import tomllib
from collections.abc import Sequence
from dataclasses import dataclass

from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, DATA_DIRECTORY, list_terms
from keepsong.engine.request import SongRequest

# Stories with these stances are told to an audience, so they keep their third person.
NARRATED_STANCES = frozenset({"humorous", "united"})
# These match any subject by mood alone, and would make light of a hardship.
CAREFREE_PURPOSES = frozenset({"ode", "stillness", "celebration"})


@dataclass(frozen=True)
class Purpose:
    """One table of purposes.toml, which describes the fields."""

    name: str
    stance: str
    subject_pattern: str = ""
    message_pattern: str = ""
    moods: Sequence[str] = ()
    address: str = ""
    subject_frame: str = "subject"
    has_scenery: bool = False

    @property
    def tags(self) -> frozenset[str]:
        return frozenset({f"idea_{self.name}", self.stance})

    @property
    def uses_second_person(self) -> bool:
        return bool(self.address) and self.stance not in NARRATED_STANCES


def load_purposes() -> dict[str, Purpose]:
    tables = tomllib.loads((DATA_DIRECTORY / "purposes.toml").read_text(encoding="utf-8"))
    return {name: Purpose(name, **fields) for name, fields in tables.items()}


PURPOSES = load_purposes()
DEFAULT_PURPOSE = PURPOSES["story"]


def find_purpose(request: SongRequest) -> Purpose:
    """Return the first purpose that matches the subject or the message of a free idea."""
    subject, _, message, *_ = (*request.stories, "", "", "")
    if request.relationship:
        subject += f"\nmy {request.relationship}"
    is_hardship = list_terms(re.findall(r"\w+", subject)) & (CUES["hardship"] | CUES["death"])
    matches = (
        purpose
        for purpose in PURPOSES.values()
        if not purpose.moods or request.mood in purpose.moods
        if not (is_hardship and purpose.name in CAREFREE_PURPOSES)
        if has_match(purpose.subject_pattern, subject)
        or has_match(purpose.message_pattern, message)
    )
    return next(matches, DEFAULT_PURPOSE)


def has_match(pattern: str, text: str) -> bool:
    """Return whether pattern matches whole words of text. An empty pattern matches nothing."""
    expression = r"(?im)\b(?:" + pattern.replace("\n", "") + r")\b"
    return bool(pattern and re.search(expression, text.replace("’", "'")))
