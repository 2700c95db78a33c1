"""Removal of the HTML, Markdown and list markup of pasted lyrics."""

import html
import re

# Only known tags are removed, because "<Bridge>" is a direction and "<3" a heart.
ATTRIBUTES = r"(?:\s+[\w-]+=[^<>]*)?\s*/?"
INLINE_TAGS = "a|b|i|u|em|strong|span|font|small|sup|center|pre|code|ul|ol|html|body|meta|o:p"
# Applied in order. The line break that follows a tag in HTML source is not displayed.
HTML_REPLACEMENTS = (
    (r"<!--.*?-->\n?|<!doctype[^<>]*>|<(head|style|script)\b.*?</\1>", ""),
    (rf"</?(?:{INLINE_TAGS}){ATTRIBUTES}>", ""),
    (rf"(?<=[^\s>])<(?:div|li|p|blockquote){ATTRIBUTES}>\n?", "\n"),
    (rf"<(?:div|li|p|blockquote){ATTRIBUTES}>\n?", ""),
    (rf"(?:<br{ATTRIBUTES}>)?</(?:div|li)> *\n?|</?br{ATTRIBUTES}> *\n?", "\n"),
    (r"</(?:p|h\d|blockquote)>\s*", "\n\n"),
    (rf"<h\d{ATTRIBUTES}>", "# "),
)
# html.unescape alone would also decode the "&not" of "me&not you". Sites often escape twice.
ENTITY_PATTERN = re.compile(r"&(?:amp;)*(#?\w+;)")
# Markup that would hide a row from the patterns for boilerplate, chords and metadata.
BLOCK_MARKUP_PATTERN = re.compile(
    r"^ *```\w* *$|```"
    r"|^ *(?:> ?)+"  # The quotation marks of a mail reply.
    r"|^ *(?:[o§]|\d\d?)\t"  # Word's bullets and line numbers.
    r"|^\|.*\|\n\|[-:| ]+\|$"  # The header of a table.
    r"|\\(?=[^\w\s]|$)",  # Escapes and hard line breaks.
    re.MULTILINE,
)
LINK_PATTERN = re.compile(r"\[([^\[\]]+)\]\(https?://[^\s()]+\)")
ROW_MARKUP_PATTERN = re.compile(
    r"<?(?:https?://|\bwww\.[\w-]+\.\w)\S+"
    r"|(?<=[a-z.,])\[\d\]"  # Footnote markers.
    r"|[\[<]\d+:\d\d(?:[.:]\d+)?[\]>]"  # The timestamps of karaoke files.
    r"|(?<![\w*])\*{2,}|\*{2,}(?![\w*])"  # Bold, but not "f**k".
    r"|\b_{1,2}(?=[^\s_])|(?<=[^\s_])_{1,2}\b"
    # Bullets and headings, but not "# 1 Dad".
    r"|^(?!# 1 )\s*(?:(?:[-–—*+>|]|#+)\s+|[•·◦▪●○☐☑✓\uf0a7\uf0b7]\s*|-(?=[A-Za-z]))+"
    r"| \|$"
    r"|[\[{(<](?i:(?:end[ _]of[ _]|/)(?:verse|chorus|bridge|intro|outro)[ \d]*|eo[vcb])[\]})>]"
)


def convert_html(text: str) -> str:
    """Return the text that a browser would display, with headings in Markdown."""
    if "<" in text:
        for pattern, replacement in HTML_REPLACEMENTS:
            text = re.sub(pattern, replacement, text, flags=re.IGNORECASE | re.DOTALL)
    return ENTITY_PATTERN.sub(lambda match: html.unescape(f"&{match[1]}"), text)


def remove_block_markup(text: str) -> str:
    if "\n" not in text:  # Copied from a JSON string.
        text = text.replace(r"\r", "").replace(r"\n", "\n")
    return LINK_PATTERN.sub(r"\1", BLOCK_MARKUP_PATTERN.sub("", text))


def remove_row_markup(row: str) -> str:
    """Single asterisks remain, because they may delimit a direction: "*laughs*"."""
    return " ".join(ROW_MARKUP_PATTERN.sub("", row).split())
