"""The age of a birthday, or the years of an anniversary, that a request states."""

import re

from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.options import Occasion
from keepsong.engine.request import SongRequest

COUNT = r"(?P<count>[2-9]|[1-9]\d|10\d)"
ORDINAL = rf"{COUNT}(?:st|nd|rd|th)"
SENTENCE_START = r"(?:^|[.!,]\s*)"
# Within a longer sentence, a count may belong to the past or to someone else.
PHRASE_END = r"(?=\s*(?:$|[.,](?!\d)|[^\w\s.,:/%-]|(?:today|tomorrow|this|now|already|and)\b))"
RECIPIENT_IS = r"\b(?:s?he|you|u|<name>)(?: is| are|['’]?s|['’]?re) "
AGE_PATTERNS = (
    rf"(?:{SENTENCE_START}|{RECIPIENT_IS})turning {COUNT}{PHRASE_END}",
    rf"{SENTENCE_START}(?:s?he|you|<name>) turns? {COUNT}{PHRASE_END}",
    rf"(?:{SENTENCE_START}|{RECIPIENT_IS}){COUNT} today",
    rf"\bhappy {ORDINAL}\b(?! (?:of|anniv|wedding))",
)
YEAR_COUNT_PATTERNS = (
    rf"{SENTENCE_START}{COUNT} years (?:together|married|of marriage|today)",
    rf"(?:{SENTENCE_START}|(?:['’]?ve|have) been )(?:married|together) (?:for )?"
    rf"{COUNT} years{PHRASE_END}",
    rf"\bhappy {ORDINAL}\b(?! (?:of|b))",
)
TITLE_PATTERN = rf"(?:['’]s |^our |\b(?=\w+ (?:birthday|bday|anniv|wedding))){ORDINAL}\b"
COUNT_SLOTS = {
    Occasion.BIRTHDAY: ("age", AGE_PATTERNS),
    Occasion.ANNIVERSARY: ("years", YEAR_COUNT_PATTERNS),
}


def find_count(request: SongRequest, recipient: Recipient) -> str:
    """Return the age of a birthday or the years of an anniversary, if exactly one is stated."""
    if request.occasion not in COUNT_SLOTS:
        return ""
    text = "\n".join((request.title, *request.stories))
    counts = set(re.findall(TITLE_PATTERN, request.title, re.IGNORECASE))
    for pattern in COUNT_SLOTS[request.occasion][1] if re.search(r"\d", text) else ():
        expression = pattern.replace("<name>", re.escape(recipient.name))
        counts.update(re.findall(expression, text, re.IGNORECASE | re.MULTILINE))
    return counts.pop() if len(counts) == 1 else ""
