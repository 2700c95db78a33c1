"""Removal of the remarks in a free idea that say how to write or perform the song.

The patterns are compiled on first use, since no other occasion needs them.
"""

import re

STYLE = (
    r"(?:angry|catchy|cheesy|childish|corny|cringe\w*|cute|depressing|dramatic|emotional|epic|fun"
    r"|funny|happy|heartfelt|hopeful|light|mushy|preachy|religious|rhyme|romantic|rude|sad|sappy"
    r"|scary|sentimental|serious|silly|soppy|sweet|upbeat|uplifting|over the top|tongue in cheek)"
)
GENRE = (
    r"(?:song|jam|ballad|anthem|shanty|lullaby|hymn|rap|musical|opera|chant|jingle|nursery rhyme"
    r"|theme tune|style|vibes?|energy)"
)
MUSIC = (
    r"(?:afrobeats?|blues|bluegrass|bop|calypso|country|disco|duet|folk|funk|gospel|hip[ -]?hop|jam"
    r"|jazz|metal|musical|number|opera|polka|pop|punk|r&b|reggae|rock|ska|soul|vibes?|waltz)"
)
DEGREE = r"(?:(?:a bit|a little|kinda|kind of|quite|really|super|too|totally|very) )*"
OPENING = r"(?:(?:and|but|just|maybe|please|pl[sz]|can (?:you|u)|could you) )*"
AUDIENCE = r"(?:\w+ ){0,2}(?:class|students|pupils|graders|kindergarten|preschool\w*|toddlers)"
# Each matches a whole phrase, from one comma or sentence end to the next.
DIRECTIONS = (
    rf"(?:don'?t )?(?:make|keep) (?:it|this|the song) .*"
    rf"\b(?:{STYLE}|{GENRE}|clean|short|simple|tragedy|comedy|saga|duet)\b.*",
    r"(?:(?:it'?s )?for .*)?(?:not|nothing) too (?!late|old)\w+",
    r"(?:leave|keep) (?:it|the end\w*) (?:open\w*|unresolved|ambiguous|hanging|vague)\b.*",
    r"no (?:real |big |particular )?(?:message|moral)\b.*|(?:nicely|gently|politely)(?: but .*)?",
    r".*\b(?:for|in|as|until|till) the (?:last|final|first) (?:line|verse)",
    r"(?:tell|sing|write|do|make|treat) (?:it|this) (?:sound )?(?:like|as|in|from) .*",
    rf"(?:not|nothing|don'?t be|no) {DEGREE}{STYLE}(?: (?:or|and) \w+| stuff| though| tho)?",
    rf"(?:{DEGREE}{STYLE} )?(?:like|as|think|in) an? (?:[\w'-]+ ){{0,3}}{GENRE}",
    r"(?:[\w'-]+ ){1,3}(?:style|vibes?)|(?:\w+ )?(?:\d0s|synth|acoustic|retro) (?:feel|sound)",
    r"(?:similar to|sounds? like|inspired by) (?-i:[A-Z]).*",
    r"(?:i'?m )?not (?:going to|gonna) send (?:it|this)",
    r"add (?:some|an?) .*(?:sounds?|solo|jokes?)",
    rf"{DEGREE}{STYLE}(?: (?:and|but|but not|not) {DEGREE}{STYLE})+",
    rf"(?:it )?(?:should|must|needs to|has to) (?:be|sound|feel) {DEGREE}(?:{STYLE}|like)\b.*",
    r"no .* in it|no (?:swearing|cursing|names|rhymes)|(?:\w+ ){1,3}jokes? max",
    r"put .* in(?: it| the song| as .*)?|(?:\w+ ){1,3}(?:actions|parts) (?:to|they|we|the kids) .*",
    r"(?:\w+ and )?(?:clap|jump|stomp|wiggle)\w* (?:actions|bits|parts)",
    r".*\b(?:in|for|as) (?:the|every|each|a) (?:chorus|verse)\b.*|.*\b(?:catchy|big|easy) chorus.*",
    r"don'?t make (?:excuses|(?:me|her|him) (?:sound|the|out)).*|go easy on (?:him|her|them)",
    r"(?:be |go )?(?:gentle|nice|kind|creative|wild) with it|(?:up to you|you decide|surprise me)",
)
PHRASE_PART = r"[^,.!?;)\n]*"  # Replaces ".*" in DIRECTIONS.
DIRECTION = (
    rf"(?i)(?:^|(?<=[,.!?;(\n])) ?{OPENING}(?:{'|'.join(DIRECTIONS).replace('.*', PHRASE_PART)})"
    r"(?: please| pl[sz]| lol)? ?(?:[,;]|(?=[.!?)\n]|$))"
)
# These are only the end of a phrase.
QUALIFIER = (
    rf"(?i)(?: (?:but|and make it|but make it|but not|(?<!is )(?<!'m )(?<!'s )not) {DEGREE}{STYLE}"
    r"| for (?:our |my |the )?(?:instagram|insta|tiktok|facebook|youtube|website|radio|socials?)"
    rf"|(?<=song) for (?:(?:my|our|the) {AUDIENCE}|kindergarten|preschool))"
    r"+(?= ?(?:[,.!?\n]|$))"
)


def remove_directions(story: str) -> str:
    return re.sub(DIRECTION, "", story)


def remove_qualifiers(subject: str) -> str:
    """Remove "but upbeat" and "for Instagram" from the end of the phrases of subject."""
    return re.sub(QUALIFIER, "", subject)
