"""The enumerated choices of a song request."""

from enum import StrEnum


class Occasion(StrEnum):
    BIRTHDAY = "birthday"
    GRADUATION = "graduation"
    ANNIVERSARY = "anniversary"
    MEMORIAL = "memorial"
    JUST_BECAUSE = "just_because"
    FREE_IDEA = "free_idea"


class LyricsMode(StrEnum):
    GENERATED = "generated"
    OWN = "own"


class Genre(StrEnum):
    POP = "pop"
    ROCK = "rock"
    COUNTRY = "country"
    HIP_HOP = "hip_hop"
    RNB = "rnb"
    JAZZ = "jazz"
    FOLK = "folk"
    ELECTRONIC = "electronic"
    REGGAE = "reggae"
    BLUES = "blues"
    GOSPEL = "gospel"
    ORCHESTRAL = "orchestral"


class Mood(StrEnum):
    JOYFUL = "joyful"
    HEARTFELT = "heartfelt"
    PLAYFUL = "playful"
    ROMANTIC = "romantic"
    NOSTALGIC = "nostalgic"
    UPLIFTING = "uplifting"
    CALM = "calm"
    BITTERSWEET = "bittersweet"


class Tempo(StrEnum):
    SLOW = "slow"
    MEDIUM = "medium"
    FAST = "fast"


class Vocal(StrEnum):
    FEMALE = "female"
    MALE = "male"
    DUET = "duet"
    INSTRUMENTAL_LIGHT = "instrumental_light"


class Era(StrEnum):
    MODERN = "modern"
    FIFTIES = "1950s"
    SIXTIES = "1960s"
    SEVENTIES = "1970s"
    EIGHTIES = "1980s"
    NINETIES = "1990s"
