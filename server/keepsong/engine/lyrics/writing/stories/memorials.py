"""Whether a recipient has died, and whether the death was sudden or early."""

import re

from keepsong.engine.lyrics.writing.stories.hardship import has_cue
from keepsong.engine.lyrics.writing.stories.passages import split_passages
from keepsong.engine.lyrics.writing.stories.recipient import Recipient
from keepsong.engine.options import Occasion
from keepsong.engine.request import SongRequest

# "My late husband" and "mum (passed away)", but not "my late husband's sister".
LATE_RELATIONSHIP_PATTERN = re.compile(
    r"(?i)(my |our )?((late|deceased) (?!friend|night|shift|bloomer)\w+"
    r"|\w+ ?[(,-]\W*(deceased|passed away|in heaven)\W*)"
)
# Only words that address the recipient count: "she would have been 60" may be about anyone.
POSTHUMOUS_PATTERN = re.compile(
    r"(?im)(^|[.!] +)happy (heavenly (\w+ )?(birthday|anniversary)|birthday in heaven)"
    r"(,? (?P<addressee>\w+))?? *([^\w ,]|$|, (i|we|you|s?he)\b)"
    r"|\b(since you passed away|(visit|flowers (on|to)) your grave)\b"
)


def correct_occasion(request: SongRequest) -> SongRequest:
    """Return a memorial for a request such as a birthday song for "my late husband"."""
    if request.occasion in (Occasion.MEMORIAL, Occasion.FREE_IDEA) or not has_died(request):
        return request
    return request.model_copy(update={"occasion": Occasion.MEMORIAL})


def has_died(request: SongRequest) -> bool:
    match = POSTHUMOUS_PATTERN.search("\n".join(request.stories))
    addressees = ("", *(request.recipient_name or "").lower().split())
    is_late = LATE_RELATIONSHIP_PATTERN.fullmatch(request.relationship or "")
    return bool(is_late or (match and (match["addressee"] or "").lower() in addressees))


def is_tragic(request: SongRequest, recipient: Recipient) -> bool:
    """Return whether a memorial is for a child, for a sudden death, or has something to hide."""
    return recipient.bond == "child" or any(
        has_cue(passage.words, "tragedy") or passage.is_serious_aside
        for passage in split_passages(request, recipient)
    )
