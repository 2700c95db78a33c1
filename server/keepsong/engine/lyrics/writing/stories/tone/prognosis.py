"""Removal of a diagnosis or a prognosis that the user tells the app about the recipient.

"He has weeks to live" sets the tone of the song, but must not become "you have weeks to live".
"""

import re

from keepsong.engine.lyrics.writing.patterns.lazy_pattern import LazyPattern

OWN = r"(?:his|her|their|our)"
DEGREE = r"(?:(?:early|late|advanced|severe|vascular|mild|bad|some|onset|stage)[ -])*"
CONDITIONS = (
    rf"(?: has| has got|'?s got| suffers from|(?: is|'?s) living with| was (?:\w+ )?diagnosed with)"
    rf" (?:{DEGREE}(?:dementia|alzheimer'?s|memory (?:loss|problems|issues))"
    r"|(?:terminal|incurable|inoperable|stage (?:4|four|iv))(?: \w+){0,2}?)",
    r"(?: is|'?s) (?:now |very |quite |really )*(?:dying(?: of (?:\w+ )?cancer)?"
    r"|terminal(?:ly ill)?"
    r"|frail|(?:in|on) (?:a )?(?:hospice|palliative)(?: care)?|not (?:going to get|getting) better"
    r"|(?:near|at) the end(?: of (?:his |her )?life)?)",
    r"(?: only)?(?: has|'?s got| has been given| was given) (?:(?:\w+ ){0,4}\w+ to live"
    r"|(?:only |just |maybe )?(?:a few )?(?:days|weeks|months) left)",
    r"(?: has been|'?s been| was) given (?:\w+ ){1,4}(?:weeks|months|year)",
    r" (?:forgets (?:a lot|so much|most things|things|everything)|gets (?:very )?confused)(?= now)",
    r" (?:doesn'?t have|hasn'?t got|does not have) (?:long|much (?:time|longer))(?: left)?",
    r" (?:won'?t|(?:may|might|will) not|probably won'?t) (?:be here|live to see|see another)"
    r"(?: \w+){1,3}?",
)
OUTLOOKS = (
    r"(?:(?:we|i) (?:think|know) )?(?:this|it)(?: is|'?s| will| may| might| could)"
    rf"(?: (?:probably|likely|most likely|going to|be))* {OWN} last(?: one| birthday| anniversary"
    r"| christmas)?(?: together| with us)?",
    r"(?:it|the cancer)(?:'?s| has) spread(?: to (?:\w+ ){1,2}\w+| everywhere)?",
    r"(?:his|her) (?:mind|memory) is (?:\w+ )?(?:going|slipping|failing|fading)",
    r"(?:(?:the )?(?:doctors?|nurses|they) (?:\w+ )?(?:says?|said) )it won'?t be long",
    r"(?:the )?doctors? (?:have |has )?(?:says?|said|gave|given|gives?|thinks?) (?:\w+ ){0,5}"
    r"(?:weeks|months)(?: left| to live)?",
)
CLAUSE_START = r"(?:^|(?<=[.!?\n,]))\s*"
CLAUSE_END = (
    r"(?: now| sadly| unfortunately)?(?:(?P<joiner>,? (?:and|but|so) |, )|\s*(?:[.!\n]+|$))"
)
NEXT_VERB = r"(?=(?P<verb>(?:still|always|never|can|can'?t|doesn'?t|is|has|\w+[^is\W]s)\b)?)"
PROGNOSIS_PATTERN = LazyPattern(
    rf"(?i){CLAUSE_START}(?:(?P<subject>s?he)(?:{'|'.join(CONDITIONS)})|{'|'.join(OUTLOOKS)})"
    rf"{CLAUSE_END}{NEXT_VERB}"
)


def remove_prognosis(story: str) -> str:
    return PROGNOSIS_PATTERN.sub(get_shared_subject, story).strip()


def get_shared_subject(match: re.Match[str]) -> str:
    """Return " she " for "she has dementia but (still sings)", whose second verb needs it."""
    is_shared = match["subject"] and match["joiner"] and match["verb"]
    return f" {match['subject']} " if is_shared else " "
