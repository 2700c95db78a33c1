"""Removal of the text that a chat, mail app, lyrics site or subtitle file adds to lyrics."""

import re

DATE = r"\d{1,4}[/.-]\d\d?(?:[/.-]\d{2,4})?"
TIME = r"\d\d?[:.]\d\d(?::\d\d)?(?:\s?[AaPp]\.?[Mm]\.?)?"
MESSAGE_TIMESTAMP = f"(?:{DATE},? {TIME}|{TIME},? {DATE})"
SUBTITLE_TIMESTAMP = r"(?:\d\d:)?\d\d:\d\d[,.]\d{3}"

BOILERPLATE_PATTERNS = {
    "message_prefix": rf"^(?:\[{MESSAGE_TIMESTAMP}\]|{MESSAGE_TIMESTAMP} -) [^:\n]{{1,40}}: ?",
    "message_notice": "<(?:Media omitted|This message was edited)>",
    "mail_header": r"\A(?=(?:.+\n){0,4}Subject: )(?:(?:From|To|Cc|Sent|Date|Subject): .*\n){2,}",
    "mail_signature": (
        r"^(?:Sent from (?:my (?:iPhone|iPad|Samsung|Galaxy|Android)|Outlook|Yahoo Mail)"
        r"|Get Outlook for )\b.*"
    ),
    "page_number": r"^Page \d+ of \d+$\n?",
    "subtitle_cue": rf"\AWEBVTT\n|\n?^(?:\d+\n)?{SUBTITLE_TIMESTAMP} --> .*\n",
    "lyrics_site_header": r"\A\d+ Contributors?(?:.*\n)??.* Lyrics(?=\[|$)|\A\d+ Contributors?$",
    "lyrics_site_link": r"^You might also like(?:\n|(?=\[))|(?:^|\d+)Embed\s*\Z",
    "chatbot_opening": r"\A(?:[\w ]+[!,.] )?[Hh]ere(?:'s| is| are) .*\b(?:song|lyrics)\b.*:\n\n",
    "chatbot_closing": (
        r"^(?:Let me know if|Would you like|Feel free to|Want me to) .*"
        r"\b(?:changes|adjust\w*|tweak\w*|revis\w+|version|verses?|lyrics)\b.*\s*\Z"
    ),
}
BOILERPLATE_PATTERN = re.compile("|".join(BOILERPLATE_PATTERNS.values()), re.MULTILINE)
# A title and its author, above a blank row.
BYLINE_PATTERN = re.compile(r"\A(?P<title>.+\n)by(?: [A-Z][\w.'-]*){1,3}\n(?=\n)")


def remove_boilerplate(text: str) -> str:
    return BYLINE_PATTERN.sub(r"\g<title>", BOILERPLATE_PATTERN.sub("", text))
