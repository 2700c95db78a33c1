"""Removal of the text that a chat, mail app, lyrics site or subtitle file adds to lyrics."""

import re

DAY_AND_MONTH = r"\d{1,4}[/.-]\d\d?"
YEAR = r"[/.-]\d{2,4}"
DATE = f"{DAY_AND_MONTH}(?:{YEAR})?"
TIME = r"\d\d?[:.]\d\d(?::\d\d)?(?:\s?[AaPp]\.?[Mm]\.?)?"
MESSAGE_TIMESTAMP = f"(?:{DATE},? {TIME}|{TIME},? {DATE})"
MESSAGE_PREFIX = rf"\[{MESSAGE_TIMESTAMP}\] |{DAY_AND_MONTH}{YEAR},? {TIME} - "
SENDER = r"[^:\n]{1,40}: ?"
SUBTITLE_TIMESTAMP = r"(?:\d\d:)?\d\d:\d\d[,.]\d{3}"
EMAIL_ADDRESS = r"\w@[\w-]+\.\w"
MAIL_FIELD = r"\**(?:From|To|Cc|Reply-To|Sent|Date|Subject):\** "
CHATBOT_GREETING = (
    "(?:Sure(?: thing)?|Of course|Absolutely|Certainly|Okay|Got it|I'd (?:love|be happy) to)"
    " ?[!,.—]"
)
CHATBOT_INTRODUCTION = (
    r"(?i:(?:.*[!,.—][^\w\n]{0,4})?(?:here(?:'s| is| are)(?! to )|below (?:is|are)|I've written) "
    r".*\b(?:song|lyrics|version|draft|a \w+ one)\b).*"
)
CHATBOT_OFFER = (
    r"(?:.*[.!] )?\W{0,5}(?:(?:Just l|L)et me know|Would you like|Feel free to"
    r"|Do you want|Want me to|If you(?:'d)? (?:like|want),|If you (?:tell|give|share) "
    r"|I can (?:also|make it)|(?:\w+ )?(?i:notes?|tips?):)"
)
EDITING_TERM = (
    r"\b(?i:(?:any|some|make) changes|adjust(?:ments?|ed| (?!to\b)\w+)|tweak\w*"
    r"|revis(?:e|ions?)|personali[sz]e"
    r"|customi[sz]e|personal details|(?:another|an? \w+) (?:verse|version)(?! of)"
    r"|(?:change|edit|modify|adapt|shorten) the lyrics|the chorus can|replace \W\w+"
    r"|(?:particular|different|specific) (?:style|genre|tone)"
    r"|make it (?:even )?(?:funnier|shorter|longer|rhyme|more(?! than)))\b"
)
SONG_START = r"(?:\*\*|#|[\[(]?(?:Verse 1|Intro\b))"
LIST_ITEM = r"\n+(?:[-•*]|\d\.) .*"

BOILERPLATE_PATTERNS = {
    "message_notice": (
        rf"^(?:{MESSAGE_PREFIX})(?:{SENDER})?(?:Messages and calls are end-to-end encrypted.*"
        r"|<?\w+ omitted>?|(?:This message was deleted|You deleted this message)\.?)$\n?"
    ),
    "message_prefix": f"^(?:{MESSAGE_PREFIX}){SENDER}",
    "message_heading": r"^[^,\n]{1,40}, \[\d[^\]\n]{5,20}\d:\d\d[^\]\n]{0,6}\]:?\n",
    "message_sender_and_time": (
        rf"^[\w. ]{{1,40}} — (?:Today at|Yesterday at|{DATE},?) {TIME}\n"  # Discord
        rf"|^[A-Z]\w+(?: [A-Z]\w+){{1,2}}  {TIME}\n"  # Slack
    ),
    "message_status": rf"\A(?:Today|Yesterday) {TIME}\n|^Read {TIME}\s*\Z",
    "message_suffix": r"<(?:Media omitted|This message was edited)>|\s\(edited\)$",
    "closing_kisses": r"\n[xX]{2,9}\s*\Z",
    "hashtags": r"^(?:[#@][\w.]+ ){1,30}[#@][\w.]+\s*\Z",
    "poem_signature": r"(?<=\n\n)[-–—~] ?[A-Z][\w.']*(?: [A-Z][\w.'-]*){1,2}, \d{4}\s*\Z",
    "mail_introduction": (
        r"^(?:-+ ?(?:Forwarded|Original) [Mm]essage ?-+|Begin forwarded message:"
        r"|On .*20\d\d,? (?:at )?\d\d?:\d\d.*\swrote:)$"
    ),
    "mail_header": (
        rf"^(?=(?:{MAIL_FIELD}.*\n)*?{MAIL_FIELD}.*(?:{EMAIL_ADDRESS}|20\d\d.* {TIME}))"
        rf"(?:{MAIL_FIELD}.*\n){{2,}}"
    ),
    "mail_image": r"\n?\[(?:cid|image):[^\]\n]*\]",
    "mail_signature": (
        r"^(?:Sent from (?:my (?:iPhone|iPad|Samsung|Galaxy|Android)|Outlook|Yahoo Mail)"
        r"|Sent from Mail for Windows|Get Outlook for)"
        r"(?: (?:i?[A-Z\d]\w*|for|on|(?:smart)?phone|device|tablet))*(?:\.| ?<http\S+)?$"
        rf"|^--\n(?=[\s\S]*(?:{EMAIL_ADDRESS}|\d{{3}}[ -]\d{{4}}))(?:.+(?:\n|\Z)){{1,6}}"
    ),
    "mail_disclaimer": (
        r"^(?=.*\b(?:attachments?|files|intended|privileged)\b)"
        r"(?:[A-Z ]+: )?This (?:e-?mail|message and any) .*\bconfidential.*(?:\n.+)*"
    ),
    "page_number": r"^Page \d of \d$\n?",
    "subtitle_cue": rf"\AWEBVTT\n|\n?^(?:\d+\n)?{SUBTITLE_TIMESTAMP} --> .*\n",
    "lyrics_site_header": r"\A\d+ Contributors?(?:.*\n)??.* Lyrics(?=\[|$)|\A\d+ Contributors?$",
    "lyrics_heading": r'\A(?:\W*(?i:(?:song )?lyrics)\W*?|".*" lyrics\n.* Lyrics)\n',
    "lyrics_site_link": (
        r"^You might also like\n?(?=\[|\d*Embed)|(?:^|\d+)Embed\s*\Z"
        r"|^See .+ Live\n?Get tickets as low as \W\d+(?:You might also like)?\n?"
    ),
    "chatbot_notes": (
        r"^[-*_]{3}\n+\W*(?i:(?:\w+ )?(?:notes|tips|suggestions)(?: (?:on|for) [\w ]+)?)[:*]*"
        rf"(?:{LIST_ITEM})+\s*\Z"
    ),
    # "Sure, here's a song for you" is a lyric, so its layout must also be a chatbot's.
    "chatbot_opening": (
        rf"\A(?={CHATBOT_GREETING}.*(?::\n|\n+{SONG_START})"
        rf"|.*:\n+{SONG_START}|.*lyrics:\n|.*\n+---)"
        rf"(?!.*\bmy\b){CHATBOT_INTRODUCTION}"
    ),
    "impersonal_chatbot_opening": (
        rf"\A(?={CHATBOT_GREETING}.*[^\w\s]\n\n|.*:\n\n|.*\n+(?:\*\*|#))"
        rf"(?!.*\b(?:my|me|we|our|us|you(?! can| could| asked))\b){CHATBOT_INTRODUCTION}"
    ),
    "chatbot_closing": (
        r"(?:(?<=\n\n)|(?<=[-*_]{3}\n))"  # An offer that ends a stanza is a lyric.
        rf"(?={CHATBOT_OFFER})(?=.*(?:{LIST_ITEM})*?{EDITING_TERM}).*[^\w\s]"
        rf"(?:{LIST_ITEM})*(?:\n+.*(?i:let me know|tell me).*)?\s*\Z"
    ),
}
BOILERPLATE_PATTERN = re.compile("|".join(BOILERPLATE_PATTERNS.values()), re.MULTILINE)
# Removed first, because a chatbot's opening and closing are anchored to the ends of the text.
CHATBOT_INTERFACE_PATTERN = re.compile(
    r"^(?:(?:\w+\n)?Copy(?: code|\n?Edit)|ChatGPT said:|Thought for \d+(?:s| seconds)"
    r"|(?:ChatGPT|Claude|Gemini) can make mistakes\b.*)$",
    re.MULTILINE,
)
# A Markdown title, and an italic description of the song below it.
SUBTITLE_PATTERN = re.compile(
    r"\A(?P<title>#+ .*\n)\n?[*_]\(?An? [^*\n]*\b(?:song|ballad|anthem|lullaby)\b.*[*_]\n(?=\n)"
)
# A title that ends with a capitalized word, and its author, above a blank row.
BYLINE_PATTERN = re.compile(
    r"\A(?P<title>(?!\[).*\b[A-Z][\w']*[^\w\n]*\n)by(?: [A-Z][\w.'-]*){1,3}\n(?=\n)"
)


def remove_boilerplate(text: str) -> str:
    text = CHATBOT_INTERFACE_PATTERN.sub("", text).strip("\n")
    text = BOILERPLATE_PATTERN.sub("", text)
    return SUBTITLE_PATTERN.sub(r"\g<title>", BYLINE_PATTERN.sub(r"\g<title>", text))
