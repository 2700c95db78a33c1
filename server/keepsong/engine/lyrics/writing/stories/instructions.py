"""Removal of the words that a user addresses to the app rather than to the listener."""

import re
from functools import cache

from keepsong.engine.lyrics.writing.stories.directions import (
    AUDIENCE,
    STYLE,
    remove_directions,
    remove_qualifiers,
)
from keepsong.engine.lyrics.writing.stories.feelings import find_named_feeling
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.shorthand import SENTENCE_START, SHORTHAND_REPLACEMENTS
from keepsong.engine.lyrics.writing.stories.usage_errors import (
    GRAMMAR_REPLACEMENTS,
    HOMOPHONE_REPLACEMENTS,
)

POLITENESS = r"(?:(?:please|pls|plz|can you|could you|can u|also|and|just|maybe) ){0,3}"
REQUEST_START = SENTENCE_START + POLITENESS
COMMAND = r"(?:write|make|create|do|sing|i want|i need|i'?d like|i would like)"
ORDER = rf"(?:{COMMAND}|this is|it'?s)"
SONG = r"(?:song|ballad|anthem|lullaby|tune|ode|rap|jingle|tribute|shanty|track|hymn|banger)"
IDEA_START = rf"^\W*{POLITENESS}(?:{ORDER} (?:me |us )?)?"
# "A funny get well song" and "an apology", but not "our song" or "I sang a song".
SONG_KIND = (
    r"(?:an? )?(?:(?!(?:an?|the|my|our|his|her|their|that|this|i|we) )[\w-]+,? ){0,3}"
    rf"(?:{SONG}|apology|chant)"
)
PURPOSE_VERB = (
    r"(?:say|tell|thank|ask|wish|welcome|help|cheer|encourage|motivate|celebrate|propose|let|get"
    r"|teach|calm|comfort|surprise|congratulate|mark|apologi[sz]e|remind|show"
    r"|make|sing|remember|hono?u?r)"
)
SUBJECT_LINK = (
    r"(?:about|abt|for|from|to|on|where|in which|called|dedicated to|based on|inspired by"
    r"|(?:that |which )?(?:(?:celebrat|describ|captur|teas)(?:es|ing)|says"
    r"|(?:roast|hono?u?r|remember)(?:s|ing)|(?:mak|pok)(?:es|ing) fun (?:of|at)))"
)
ABOUT = r"(?:(?:should be|is|that'?s|all) )?(?:about|abt)\b"
ENDING = r"(?:feeling|message|moral|idea|note|sense|vibe|thought|reminder)"
EXPECTATION = r"(?:i want it to|it should|the song should|should|make it)"
REMINDER = r"(?:make sure (?:to|you)|be sure to|don'?t forget to)"
MENTION = r"(?:mention|include|talk about)(?: that\b| ?:|\b)"
FILLER = (
    r"(?:ok(?:ay)?|basically|idk|yeah|yep|hmm+|oh|well,"
    r"|so(?= (?:basically|yeah|we|i|in|s?he|one) ))"
)
# "And I need", "so can you make", "would love"
DESIRE = (
    rf"(?:{SENTENCE_START}|,? (?:and|so|but) |, | lol | (?=(?:i|we|can|could|please)\b))"
    r"(?:(?:i|we) ?)?(?:just |really |now )?"
    r"(?:need(?:ed)?|want(?:ed)?|(?:'?d|would) (?:love|like)|(?:'?m |am )?looking for"
    r"|(?:(?:can|could) (?:you|u) (?:please )?|please |pls )(?:write|make|do|create)"
    r"|(?:want|(?:'?d|would) (?:love|like)) to (?:write|make|give|get|send)"
    r"|(?<!i )(?<!we )(?:write|make))(?: (?:me|us|her|him|them))?"
)
# The rest of a request, up to the next clause
REQUEST_END = r"(?:(?! (?:because|but|and (?:i|we|s?he|they)) )[^.!?,\n])*"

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
# Only for the subject of a free idea: among its images, "bird song" is not a request.
SUBJECT_REPLACEMENTS = {
    rf"{IDEA_START}(?:an? |the )?(?:[\w']+ ){{0,2}}(?:story|tale) (?:about|of) (?=an? |the )": "",
    rf"{IDEA_START}(?:an? )?(?:pep talk|note|letter|reminder) (?:to|for) (?:me|myself)\b[.,:]?": "",
    r"(?<=\w) (?:ad|advert|commercial)(?=[.,:]|$)|^\W*(?:an? )?(?:\w+ )?(?:ad|advert) for\b": "",
    # "Teach the water cycle to 3rd graders", "a song to help my class learn the planets"
    rf"{IDEA_START}(?:{SONG_KIND} (?:to )?)?teach(?:ing)? ([^.,]+) to {AUDIENCE}": r"\1",
    rf"{IDEA_START}(?:{SONG_KIND} (?:to )?)?(?:teach|help)(?:ing)? (?:my |the )?{AUDIENCE}"
    r"(?: learn| remember)?(?: about)?": "",
    r"\bfrom (?:the (?:point of view|perspective|pov) of ([^.,]+)"
    r"|((?:my|our|an?|the) \w+?)'?s (?:point of view|perspective|pov))": r"\1\2",
    rf"{IDEA_START}{SONG_KIND} to (?:get|make) (?:my|our) (?:[\w-]+ ){{1,4}}?to\b": "it's time to",
    rf"{IDEA_START}(?:{SONG_KIND}|something) to (?:play|sing|use) (?:at |for |on )?"
    r"(?=when|my|our|the)": "this one is for ",
    rf"{IDEA_START}(?:an? )?(?:apology|sorry)(?: song)? (?:to|for) "
    r"(?=.{2,25} for )": "I'm saying sorry to ",
    rf"{IDEA_START}(?:an? )?apology(?: song)? for (?=\w+ing\b)": "I'm sorry for ",
    rf"{IDEA_START}(?:roast|tease|make fun of|celebrate|hono?u?r) (?=(?:my|our) )": "",
    # "A song to say sorry to", "a song asking her to marry me"
    rf"{IDEA_START}{SONG_KIND} to (?={PURPOSE_VERB}\b)": "I want to ",
    rf"{IDEA_START}{SONG_KIND} (say|tell|thank|ask|wish|welcom)ing\b": r"I'm \1ing",
    # "A lullaby for", "something upbeat about", "a song that celebrates", "a breakup song."
    rf"{IDEA_START}(?:{SONG_KIND}|something(?: \w+)??) {SUBJECT_LINK}\b"
    r"(?: (?:me|myself)\b[.,]?(?: about)?)?": "",
    rf"{IDEA_START}(?:{SONG_KIND}|(?:some|any)thing(?: \w+)?)(?: please| pls| really)?"
    r"(?: ?[.,:!-]|$)": "",
    rf"^{DESIRE} {SONG_KIND} {SUBJECT_LINK}\b": "",
    # Any other order for a song
    rf"^\W*{POLITENESS}{ORDER} (?:me |us )?{SONG_KIND}\b(?: that\b| which\b)?": "",
    r"^\W*(?:it'?s |it is |this is )?(?:about|abt)\b(?! \d| a (?:year|month|week))": "",
    # "Write about", "can you make one about", "I want it to be about"
    rf"^\W*{POLITENESS}(?:{COMMAND}|{EXPECTATION})(?: me| us)?(?: it| this| one| lyrics)?"
    r"(?: to)?(?: be)?(?: all)? (?:about|abt)\b": "",
    # "For my friend who"
    rf"{IDEA_START}(?:for|to) (?=(?:my|our)(?: \w+){{1,2}}(?: whose\b| who\b|[.,]|$))": "",
}
# In a story about a person, the same words can be part of the story: "it ends with a hug".
IDEA_REPLACEMENTS = {
    rf"(?:{SENTENCE_START}|(?<=,) ){POLITENESS}(?:(?:must|should|has to|needs to) (?:use|say|have)"
    r"|(?:must |should )?(?:mention|include)|use the words?|something about)"
    r"(?: the words?)?\b": " ",
    r"(?<=\w) rather than \w+(?:,? please)?\W*$": "",
    # "Make them cry", "I want her to laugh", "I want it to be funny", "end happy"
    rf"{SENTENCE_START}(?:(?:{EXPECTATION} )?(?:make|leave)|i want) (?:her|him|them)(?: to)? "
    r"(?:cry|laugh|smil|tear up)[^.!?\n]*": " ",
    rf"{SENTENCE_START}(?:{EXPECTATION} be|end) (?:\w+ )?{STYLE}\b[^.!?\n]*": " ",
    r"^\W*(?:on a high|with a (?:laugh|smile|bang))\W*$": "",
    # "It should end on the feeling that", "the message is", "it should feel"
    rf"{REQUEST_START}(?:{EXPECTATION} )?(?:end|finish)s? (?:it )?on an? (\w+) note\b": r" \1",
    rf"{REQUEST_START}(?:{EXPECTATION} )?(?:end|finish)s? (?:it )?(?:on|with|by saying|saying)"
    rf"(?: (?:the|a) {ENDING}(?: of| that)?)?\b": " ",
    rf"{SENTENCE_START}(?:the )?{ENDING}(?: (?:is|should be|that)\b| ?:)": " ",
    rf"{SENTENCE_START}{EXPECTATION} (?:feel|sound|end)\b": " ",
    rf"{SENTENCE_START}(?:{EXPECTATION} )?(?:make|leave) (?:people|everyone|the listener|you)"
    r"(?: feel(?:ing)?\b|[^.!?\n]*)": " ",
}
# Applied last, to the requests for a song that do not open a subject.
REQUEST_REPLACEMENTS = {
    rf"{DESIRE} {SONG_KIND} {ABOUT}(?! (?:that|this|it|him|her|them)\W*$)": ". This one is about",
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


def remove_instructions(story: str, kind: StoryKind) -> str:
    if kind is StoryKind.ENDING and find_named_feeling(story):
        return ""
    replacements = (
        REPLACEMENTS
        | SHORTHAND_REPLACEMENTS
        | HOMOPHONE_REPLACEMENTS
        | GRAMMAR_REPLACEMENTS
        | (SUBJECT_REPLACEMENTS if kind is StoryKind.SUBJECT else {})
        | (IDEA_REPLACEMENTS if kind.is_idea else {})
        | REQUEST_REPLACEMENTS
    )
    story = re.sub(r"[^\S\n]+", " ", story.replace("’", "'"))
    story = remove_qualifiers(story) if kind is StoryKind.SUBJECT else story
    story = remove_directions(story).strip() if kind.is_idea else story
    for pattern, replacement in replacements.items():
        story = compile_pattern(pattern).sub(replacement, story)
    return story.strip()


@cache
def compile_pattern(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern, re.IGNORECASE)
