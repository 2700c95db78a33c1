"""The tags that the phrases of free ideas can have."""

from keepsong.engine.lyrics.writing.stories.ideas.feelings import FEELING_WORDS
from keepsong.engine.lyrics.writing.stories.ideas.purposes import load_purposes
from keepsong.engine.lyrics.writing.stories.ideas.subject_kinds import load_subject_kinds
from keepsong.engine.lyrics.writing.stories.ideas.tags import (
    FAMILY_PATTERNS,
    FEELING_TAG_PREFIX,
    KIND_TAG_PREFIX,
    QUESTION_TAG,
)
from keepsong.engine.lyrics.writing.stories.ideas.themes import THEME_TAG_PREFIX, load_themes

IDEA_TAGS = frozenset({"scenic", "sparse", QUESTION_TAG, *FAMILY_PATTERNS}).union(
    (THEME_TAG_PREFIX + theme.name for theme in load_themes()),
    (FEELING_TAG_PREFIX + name for name in FEELING_WORDS),
    (KIND_TAG_PREFIX + kind for kind in ("group", "statement", *load_subject_kinds().values())),
    *(purpose.tags for purpose in load_purposes().values()),
)
