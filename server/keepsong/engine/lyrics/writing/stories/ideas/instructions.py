"""Replacements that remove the request for a song from a free idea's answers."""

from keepsong.engine.lyrics.writing.stories.ideas.directions import AUDIENCE, MUSIC, STYLE
from keepsong.engine.lyrics.writing.stories.repairs.shorthand import SENTENCE_START
from keepsong.engine.lyrics.writing.stories.request_patterns import (
    COMMAND,
    DESIRE,
    ENDING,
    EXPECTATION,
    IDEA_START,
    MENTION,
    ORDER,
    POLITENESS,
    PURPOSE_VERB,
    REQUEST_START,
    SONG,
    SONG_KIND,
    SUBJECT_LINK,
)

# Applied first, to the subject of a free idea.
OPENING_REPLACEMENTS = {
    r"^\W*(?:hi|hello|hey)(?: there)?(?:[,.!]+ ?| (?=(?:can|could|please|i|we) ))": "",
    r"(?<=[.!?]) (?:thanks|thank you|thx|cheers)(?: so much| in advance)?\W*$": "",
    # "Could you write a fun song for my son about a", "compose a tune celebrating"
    rf"^\W*{POLITENESS}(?:{COMMAND}|i'?d love)(?: [\w'-]+){{0,5}}? (?:{SONG}|lyrics|poem|thing)"
    r"(?:(?: for (?:my|our) (?:\w+ ){0,3}?\w+)? (?:about|abt)(?= an? )| about| celebrating"
    r"| that (?:captures|describes)(?: what it(?:'s| is| was) like(?= \w+ing\b))?)": "",
    rf"{IDEA_START}{SONG_KIND} (?:to )?(?:encourag|ask|urg|get|remind)\w* (?:people|everyone)"
    r" to\b": "come on and",
    r"^\W*telling (?:my|our) (?:[\w-]+ ){1,4}?(?:that )?(?=s?he'?s )": "",
    # "Blues about", "a dramatic opera for", "smoky jazz number,", "folk ballad of"
    rf"{IDEA_START}(?:an? )?(?:(?!(?:i|my|our|the|we) )[\w-]+ ){{0,2}}"
    rf"(?:{MUSIC} about\b|(?:hype|intro|opera|theme) for\b|ballad of(?= an? )"
    rf"|{MUSIC} (?:number|piece|vibes?)[,:])": "",
    rf"{IDEA_START}(?:{SONG_KIND}|something) (?:that(?:'ll| will)? |to )makes? (?:me|you|people)"
    r" (?:feel|cry|laugh|dance|smile)\b(?:(?! about )[^.,!])*": "",
    r"^\W*help me (?:learn|remember|memori[sz]e)\b": "",
    r"^\W*an? (?:meditation|reflection|poem|piece) (?:on|about)\b": "",
}
# Only for the subject of a free idea: among its images, "bird song" is not a request.
SUBJECT_REPLACEMENTS = {
    rf"{IDEA_START}(?:an? |the )?(?:[\w']+ ){{0,2}}(?:story|tale) (?:about|of) (?=an? |the )": "",
    rf"{IDEA_START}(?:an? )?(?:pep talk|note|letter|reminder) (?:to|for) (?:me|myself)\b"
    r"(?! at | when | in )[.,:]?": "",
    r"(?<=\w) (?:ad|advert|commercial)(?=[.,:]|$)|^\W*(?:an? )?(?:\w+ )?(?:ad|advert) for\b": "",
    # "Teach the water cycle to 3rd graders", "a song to help my class learn the planets"
    rf"{IDEA_START}(?:{SONG_KIND} (?:to )?)?teach(?:ing)? ([^.,]+) to {AUDIENCE}": r"\1",
    rf"{IDEA_START}(?:{SONG_KIND} (?:to )?)?(?:teach|help)(?:ing)? (?:my |the )?{AUDIENCE}"
    r"(?: learn| remember)?(?: about)?": "",
    rf"(?:{IDEA_START}{SONG_KIND} )?"
    r"\bfrom (?:the (?:point of view|perspective|pov) of ([^.,]+)"
    r"|((?:my|our|an?|the) \w+?)'?s (?:point of view|perspective|pov))": r"\1\2",
    rf"{IDEA_START}(?:{SONG_KIND}|something) to \w+(?: \w+)? to"
    r"(?:[.,!]|$| (?:after|before|while)\b[^.,!]*)": "",
    rf"{IDEA_START}{SONG_KIND} to (?:get|make) (?:my|our) (?:[\w-]+ ){{1,4}}?to\b": "it's time to",
    rf"{IDEA_START}(?:{SONG_KIND}|something) to (?:play|sing|use|\w+ to) (?:at |for |on )?"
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
    r"^\W*(?:topic|subject|theme|title|idea|imagery|images|details|ending|mood) ?:": "",
    rf"{SENTENCE_START}(?:{EXPECTATION} (?:also )?{MENTION}"
    r"|use (?:the|an?) (?:metaphor|image|imagery|idea) of\b)": " ",
    r"^\W*ask (?:him|her|them) out\b": "will you come out",
    rf"(?:{SENTENCE_START}|(?<=,) ){POLITENESS}(?:(?:must|should|has to|needs to)"
    r" (?:use|say|have(?= the word))"
    r"|(?:must |should )?(?:mention|include)|use the words?|something about)"
    r"(?: the words?)?\b": " ",
    r"(?<=\w),? if (?:possible|you can)\b": "",
    r"(?<=\w),? so maybe (?=\w+ing\b|something\b)[^.!?\n]*": "",
    r"(?<=\w) rather than \w+(?:,? please)?\W*$": "",
    # "Make them cry", "I want her to laugh", "I want it to be funny", "end happy"
    rf"{SENTENCE_START}(?:(?:{EXPECTATION} )?(?:make|leave)|i want) (?:her|him|them)(?: to)? "
    r"(?:cry|laugh|smil|tear up)[^.!?\n]*": " ",
    rf"{SENTENCE_START}(?:{EXPECTATION} be|end) (?:\w+ )?{STYLE}\b[^.!?\n]*": " ",
    r"^\W*(?:on a high|with a (?:laugh|smile|bang)|end(?: it)? \w+ly|fade out)\W*$": "",
    # "It should end on the feeling that", "the message is", "it should feel"
    rf"{REQUEST_START}(?:{EXPECTATION} )?(?:end|finish)s? (?:it )?on an? (\w+) note\b": r" \1",
    rf"{REQUEST_START}(?:{EXPECTATION} )?(?:end|finish)s? (?:it )?(?:on|with|by saying|saying)"
    rf"(?: (?:the|a) {ENDING}(?: of| that)?)?\b": " ",
    rf"{SENTENCE_START}(?:the )?{ENDING}(?: (?:is|should be|that)\b| ?:)": " ",
    rf"{SENTENCE_START}{EXPECTATION} (?:feel|sound|end)\b": " ",
    rf"{SENTENCE_START}(?:{EXPECTATION} )?(?:make|leave) (?:people|everyone|the listener|you)"
    r"(?: feel(?:ing)?\b|[^.!?\n]*)": " ",
}
