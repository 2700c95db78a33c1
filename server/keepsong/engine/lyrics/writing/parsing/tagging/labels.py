"""What the tagger predicts for each token."""

from enum import IntEnum

Tag = IntEnum(
    "Tag",
    """NOUN SUBJECT OBJECT PRONOUN POSSESSIVE GENITIVE DETERMINER NUMBER WH ADJECTIVE ADVERB
    PARTICLE PREPOSITION SUBORDINATOR CONJUNCTION TO BE HAVE DO VERB_S VERB_P VERB_PAST VERB_ING
    VERB_EN OTHER""",
    start=0,
)


class Boundary(IntEnum):
    """The punctuation that is missing before a token."""

    NONE = 0
    COMMA = 1
    STOP = 2
