"""The phrase bank's tags for the lines that follow some statements."""

import re
from collections.abc import Mapping, Sequence

from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind

WISH_PATTERN = re.compile(r"\b(hop(e|ing)|wish|want|may\b|here's to|love for you|deserve)")
# The singer as more than the one who wishes.
PERSONAL_PATTERN = re.compile(
    r"\b(us|our|(buy|for) me|thanks?|with you$)\b"
    r"|\b(I|we)\b(?!('m|'d)? (\w+ )?(hop|wish|pray|want you|love for you))"
)
WISH_TAG_PATTERNS = {
    # "I hope you know how loved you are"
    "assurance": re.compile(
        r"\b(?<!who )(know|reali[sz]e|(remember|forget)(?! (me|us|to)\b)"
        r"|see yourself|believe|understand)"
    ),
    # "I hope you get the job", which comes true on one day.
    "event": re.compile(
        r"\b(you|we|us|to|let's) (finally |actually |both |can |will )?(become|buy|finish|get"
        r"(?! (all|every|more|some|what|lots|to keep|back|through))|land|learn|make the|marry|move"
        r"|open|pass|retire|see the|see [A-Z]|take (that|the|you)|visit|win)"
    ),
    # "Never stop dancing"
    "continuation": re.compile(r"\b(keep|stay|never (stop|change|lose)|always be|continue)"),
    # "Many more mornings on the porch"
    "repetition": re.compile(r"\b(?<!no )(?<!one )(more(?= \w)(?! than)|another \w+ years)\b"),
}
# A trait without this, such as "I love your laugh", has no verb for "and you always will".
RECIPIENT_CLAUSE_PATTERN = re.compile(r"\byou('\w+)? \w")
# Tones that apply to a whole stanza when any of its statements has them.
LASTING_TONES = frozenset({"hardship", "death", "negative", "meeting", "lesson", "prayer"})
# Tones that restrict only the answers to a trait.
TRAIT_TONES = frozenset({"third_party", "declaration"})

Tags = frozenset[str]


def select_tags(flags: Mapping[str, bool]) -> Tags:
    return frozenset(tag for tag, applies in flags.items() if applies)


def list_stanza_tags(statements: Sequence[Statement]) -> Tags:
    last = statements[-1]
    tones = frozenset[str]().union(*(statement.tones for statement in statements))
    tags = last.tones | (tones & LASTING_TONES) | {last.kind.value, last.kind.answer_kind}
    # Fond lines need evidence: a statement with no known subject may be sad by implication.
    if (last.topics or last.motifs) and tags.isdisjoint({"hardship", "negative"}):
        tags |= {"pleasant"}
    if last.kind is StoryKind.TRAIT:
        return tags if RECIPIENT_CLAUSE_PATTERN.search(last.text) else tags | {"nominal"}
    if last.kind is not StoryKind.WISH:
        return tags - TRAIT_TONES
    wish_tags = [tag for tag, pattern in WISH_TAG_PATTERNS.items() if pattern.search(last.text)]
    return tags - TRAIT_TONES | {classify_wish(last.text), *wish_tags[:1]}


def classify_wish(text: str) -> str:
    """Return "personal" if text is about the singer too, so that "good luck" cannot answer it."""
    if PERSONAL_PATTERN.search(text):
        return "personal"
    return "hope" if WISH_PATTERN.search(text) else "declaration"
