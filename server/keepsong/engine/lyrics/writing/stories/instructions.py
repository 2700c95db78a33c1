"""Removal of the words that a user addresses to the app rather than to the listener."""

import re
from functools import cache, lru_cache

from keepsong.engine.lyrics.writing.patterns.lazy_pattern import LazyPattern
from keepsong.engine.lyrics.writing.stories.ideas.directions import (
    STYLE,
    remove_directions,
    remove_qualifiers,
)
from keepsong.engine.lyrics.writing.stories.ideas.feelings import find_named_feeling
from keepsong.engine.lyrics.writing.stories.ideas.instructions import (
    IDEA_REPLACEMENTS,
    OPENING_REPLACEMENTS,
    SUBJECT_REPLACEMENTS,
)
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.repairs.shorthand import (
    SENTENCE_START,
    SHORTHAND_REPLACEMENTS,
)
from keepsong.engine.lyrics.writing.stories.repairs.usage_errors import (
    GRAMMAR_REPLACEMENTS,
    HOMOPHONE_REPLACEMENTS,
)
from keepsong.engine.lyrics.writing.stories.request_patterns import (
    ABOUT,
    DESIRE,
    FILLER,
    MENTION,
    ORDER,
    POLITENESS,
    REMINDER,
    REQUEST_END,
    REQUEST_START,
    SONG,
    SONG_KIND,
)

CACHE_SIZE = 16  # The purpose, the hook and the verses of a free idea each read its subject.
REPLACEMENTS = {
    rf"{SENTENCE_START}(?:{FILLER}(?:[,. ]+|$))+": " ",
    r"^\W*(?:just|only|mostly|mainly|simply) (?=that |to |for )": "",
    r"^\W*(?:(?:my |our )?(?:fav\w*|best) )?(?:memory|wish|story|answer) ?[:-]": "",
    # "Write me a sad song about"
    rf"{REQUEST_START}(?:{ORDER} (?:me |us )?)?(?:an? (?:[\w-]+,? ){{0,3}}?|[\w-]+ )?{SONG} "
    rf"(?:[\w-]+ )??{ABOUT}": " ",
    # "Please mention"
    rf"{REQUEST_START}(?:{REMINDER} |must )?{MENTION}": " ",
    # Inside a sentence, only an explicit request counts: "we sit and talk about" is a story.
    rf",? {POLITENESS}(?:please|pl[sz]|(?:can|could) (?:you|u)|{REMINDER}) {MENTION}": ",",
    # "Make it funny"
    rf"\b{POLITENESS}(?:don'?t )?(?:make|keep) (?:it|the song|this) (?:\w+ )?{STYLE}"
    r"(?: please| pls)? ?(?=[.!,]|$)": " ",
    # "Tell her I love her"
    rf"{REQUEST_START}(?:tell (her|him|them)|let (her|him|them) know)(?: that)?"
    r"(?= (?:i|im|we|s?he|shes|hes|they|how)\b)": r" I want \1\2 to know",
    r"\b(?:there are |there'?s )?(?:too|so) many to (?:count|choose|pick|list|name)(?: from)?\W*"
    r"(?:but )?(?:probably )?": "",
    r"^\W*(?:idk,? )?(?:there are |there'?s )?(?:way )?(?:too|so) many(?: memories)?[.,! ]+"
    r"(?:but )?(?=prob|maybe|def|i think|i guess)": "",
    r"^\W*(?:prob(?:ably|s)?|maybe|def(?:initely|o)?|i think|i guess|(?:it )?has to be|gotta be) "
    r"(?=(?:when|the (?:time|day|night|way)|that (?:time|day|night)|our|how|him|her|us) )": "",
    rf"{SENTENCE_START}(?:where (?:do i|to) (?:even )?(?:start|begin)|(?:it'?s )?hard to "
    r"(?:pick|choose)(?: just)?(?: one)?|i don'?t know|(?:i )?can'?t think of (?:any|one|anything))"
    r"(?:[.!?,]+(?: but)?|$)": " ",
    rf"{SENTENCE_START}(?:see above|same as above|(?:i )?can'?t do this one"
    r"|is (?:it|this) recording"
    r"|(?:i )?need (?:this|it) by \w+|sorry (?:for|about) (?:the |my )?(?:caps|typos|english)"
    r"|how do i (?:send|share|pay|save|download)\b[^.!?\n]*"
    r"|(?:kindly|please|pl[sz]) make (?:an? )?(?:\w+ )?song)(?:[.!?,]+|$)": " ",
    # A signature: "Love always, Jen"
    rf"{SENTENCE_START}(?:lots of |with |all my |much )?love(?: always,?|,| from) \w+"
    r"(?: (?:and|&) \w+)?[\Wx]*$": "",
    r"^\W*(?:n/?a|none|nothing|idk|not sure|no idea|skip|dunno|up to you|surprise me|you decide"
    r"|whatever you (?:want|like|think))\W*$": "",
}
# Applied last, to the requests for a song that do not open a subject.
REQUEST_REPLACEMENTS = {
    r"(?<=\w)[.,] (?:this|the) song is for (?:my|our|the|his|her) (?:\w+ )?party\b": "",
    rf"{DESIRE} {SONG_KIND} {ABOUT}(?! (?:that|this|it|him|her|them)\W*$)": ". Here's to",
    rf"{DESIRE} (?:{SONG_KIND}|something (?:\w+ )?{STYLE}|(?:this|the) song to)"
    rf"\b{REQUEST_END}": ".",
    rf"{DESIRE}(?<=write) something\b{REQUEST_END}": ".",
    rf"(?<=\w)[.!?,]+ (?:(?:write|make) )?{SONG_KIND} (?:(?:for|about) [^.!?,\n]+ )?"
    r"(?:please|pls)\b": ".",
    rf"\b{POLITENESS}(?:make|do) (?:it|this) (?:as |like |into )?(?=an? ){SONG_KIND}"
    rf"\b{REQUEST_END}": " ",
    rf"(?<=\w)[.!,]+ {POLITENESS}(?:(?:roast|tease|make fun of) (?:him|her|them)"
    rf"|(?:hype|pump|cheer) me up)\b{REQUEST_END}": ".",
    rf",? ?\b{POLITENESS}(?:(?:make|do) it )?in the style of\b{REQUEST_END}": " ",
}


@lru_cache(CACHE_SIZE)
def remove_instructions(story: str, kind: StoryKind) -> str:
    """Return story without its requests to the app, and with shorthand and wrong words repaired."""
    if kind is StoryKind.ENDING and find_named_feeling(story):
        return ""
    story = re.sub(r"[^\S\n]+", " ", story.replace("’", "'"))
    story = remove_qualifiers(story) if kind is StoryKind.SUBJECT else story
    story = remove_directions(story).strip() if kind.is_idea else story
    for pattern, replacement in list_replacements(kind):
        story = pattern.sub(replacement, story)
    return story.strip()


@cache
def list_replacements(kind: StoryKind) -> list[tuple[LazyPattern, str]]:
    replacements = (
        (OPENING_REPLACEMENTS if kind is StoryKind.SUBJECT else {})
        | REPLACEMENTS
        | SHORTHAND_REPLACEMENTS
        | HOMOPHONE_REPLACEMENTS
        | GRAMMAR_REPLACEMENTS
        | (SUBJECT_REPLACEMENTS if kind is StoryKind.SUBJECT else {})
        | (IDEA_REPLACEMENTS if kind.is_idea else {})
        | REQUEST_REPLACEMENTS
    )
    return [(build_pattern(pattern), replacement) for pattern, replacement in replacements.items()]


@cache
def build_pattern(expression: str) -> LazyPattern:
    return LazyPattern(expression, re.IGNORECASE)
