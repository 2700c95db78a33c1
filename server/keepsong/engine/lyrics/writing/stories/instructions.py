"""Removal of the words that a user addresses to the app rather than to the listener."""

import re

SENTENCE_START = r"(?:^|(?<=[.!?\n]))\W*"
REQUEST = r"(?:(?:please|pls|plz|can you|could you|can u|also|and|just|maybe)\s+)*"
SONG = r"(?:song|ballad|anthem|lullaby|tune|ode|rap|jingle|tribute|something|shanty)"
ENDING = r"(?:feeling|message|moral|idea|note|sense|vibe|thought|reminder)"
REPLACEMENTS = (
    (
        rf"{SENTENCE_START}{REQUEST}(?:(?:write|make|create|do|sing|i want|i need|i'?d like"
        rf"|i would like|this is|it'?s)\s+(?:me\s+|us\s+)?)?(?:an?\s+(?:[\w-]+,?\s+){{0,3}}?"
        rf"|[\w-]+\s+)?{SONG}\s+(?:[\w-]+\s+)??(?:(?:should be|is|that'?s|all)\s+)?(?:about|abt)\b",
        " ",
    ),
    (rf"^\W*(?:an?\s+)?(?:[\w-]+\s+)?{SONG}\s+(?:for|to|on)\b", ""),
    (
        r"^\W*(?:it'?s\s+|it is\s+|make it\s+)?(?:about|abt)\b(?!\s+(?:\d|a (?:year|month|week)))",
        "",
    ),
    (
        rf"{SENTENCE_START}{REQUEST}(?:(?:make sure (?:to|you)|be sure to|don'?t forget to|must)\s+)?"
        r"(?:mention|include|put in|say something about)(?:\s+that\b|\s*:|\b)",
        " ",
    ),
    (
        rf"{SENTENCE_START}{REQUEST}(?:(?:i want it to|it should|should|make it)\s+)?(?:end|finish)s?"
        rf"(?:\s+it)?(?!\s+of\b)(?:\s+(?:on|with|by saying|saying))?"
        rf"(?:\s+(?:the|a)\s+{ENDING}(?:\s+(?:of|that))?)?\b",
        " ",
    ),
    (rf"{SENTENCE_START}(?:the\s+)?{ENDING}(?:\s+(?:is|should be|that)\b|\s*:)", " "),
    (rf"{SENTENCE_START}(?:i want it to|it should|should)\s+(?:feel|be|sound)\b", " "),
    (
        rf"\b{REQUEST}(?:make|keep) (?:it|the song|this) (?:\w+ )?(?:funny|upbeat|rhyme|sad|light|sweet"
        r"|catchy|cheesy|silly|emotional)(?: please| pls)?\s*(?=[.!,]|$)",
        " ",
    ),
    (
        rf"{SENTENCE_START}{REQUEST}(?:tell (her|him|them)|let (her|him|them) know)(?: that)?"
        r"(?= (?:i|im|we|s?he|shes|hes|they|how)\b)",
        r" I want \1\2 to know",
    ),
    (r"\b(born) (?=\d{4}\b)", r"\1 in "),
    (r"^\W*(?:n/?a|none|nothing|idk|not sure|no idea|skip|dunno)\W*$", ""),
)
PATTERNS = [(re.compile(pattern, re.IGNORECASE), text) for pattern, text in REPLACEMENTS]


def remove_instructions(story: str) -> str:
    story = story.replace("’", "'")
    for pattern, replacement in PATTERNS:
        story = pattern.sub(replacement, story)
    return story.strip()
