"""Whether a recipient has died, and whether the death was sudden or early."""

import re

from keepsong.engine.lyrics.writing.patterns.lazy_pattern import LazyPattern
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.tone.hardship import has_cue
from keepsong.engine.lyrics.writing.stories.tone.passages import split_passages
from keepsong.engine.lyrics.writing.stories.vocabulary import is_role_noun
from keepsong.engine.options import Occasion
from keepsong.engine.request import SongRequest

# "My late husband" and "mum (passed away)", but not "my late husband's sister".
LATE_RELATIONSHIP_PATTERN = re.compile(
    r"(?i)(my |our )?((late|deceased) (?!baby|friend)(?P<relation>\w+)"
    r"|\w+ ?[(,-]\W*(deceased|passed away|in heaven)\W*)"
)
# Only words that address the recipient count: "she would have been 60" may be about anyone.
POSTHUMOUS_PATTERN = LazyPattern(
    r"(?im)(^|[.!] +)(happy (heavenly (\w+ )?(birthday|anniversary)|birthday in heaven)"
    r"(,? (?P<addressee>\w+))?? *([.!]|[^\w\n]*$|, (i|we|you|s?he)\b)"
    r"|((it'?s|it has) been (\w+ ){1,3})?since you passed away\b"
    r"|(i|we) (still )?(visit|\w+ flowers (on|to)) your grave\b)"
)
# "She makes the best pie" is about someone who is alive.
PRESENT_HABIT_PATTERN = re.compile(r"(?i)\bs?he (always |never |still )?(?!was|always)\w+s\b")


def correct_occasion(request: SongRequest) -> SongRequest:
    """Return a memorial for a request such as a birthday song for "my late husband"."""
    if request.occasion in (Occasion.MEMORIAL, Occasion.FREE_IDEA) or not has_died(request):
        return request
    return request.model_copy(update={"occasion": Occasion.MEMORIAL})


def has_died(request: SongRequest) -> bool:
    return is_late_relationship(request.relationship or "") or has_posthumous_greeting(request)


def is_late_relationship(relationship: str) -> bool:
    """Return False for "late bloomer" and "late arrival"."""
    match = LATE_RELATIONSHIP_PATTERN.fullmatch(relationship)
    return match is not None and (not match["relation"] or is_role_noun(match["relation"]))


def has_posthumous_greeting(request: SongRequest) -> bool:
    text = "\n".join(request.stories)
    match = POSTHUMOUS_PATTERN.search(text)
    if not match or PRESENT_HABIT_PATTERN.search(text):
        return False
    name_words = (request.recipient_name or "").lower().split()
    return not match["addressee"] or match["addressee"].lower() in name_words


def is_tragic(request: SongRequest, recipient: Recipient) -> bool:
    """Return whether a memorial is for a child, for a sudden death, or has a serious aside."""
    return recipient.bond == "child" or any(
        has_cue(passage.words, "tragedy") or passage.is_serious_aside
        for passage in split_passages(request, recipient)
    )
