"""Parts of the regular expressions that match a request to the app."""

from keepsong.engine.lyrics.writing.stories.repairs.shorthand import SENTENCE_START

POLITENESS = r"(?:(?:please|pls|plz|can you|could you|can u|also|and|just|maybe) ){0,3}"
REQUEST_START = SENTENCE_START + POLITENESS
COMMAND = r"(?:write|make|create|compose|generate|do|sing|i want|i need|i'?d like|i would like)"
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
MENTION = r"(?:mention|include|talk about)(?: that\b| references? to\b| ?:|\b)"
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
