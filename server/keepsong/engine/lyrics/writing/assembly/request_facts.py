"""The facts about the recipient that a request states or implies."""

import calendar
import re

from num2words import num2words

from keepsong.engine.lyrics.writing.assembly.stated_counts import COUNT_SLOTS, find_count
from keepsong.engine.lyrics.writing.prosody import choose_indefinite_article
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient, get_title
from keepsong.engine.lyrics.writing.stories.recipients.relationships import find_bond
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, is_role_noun
from keepsong.engine.options import Occasion
from keepsong.engine.request import SongRequest

CIRCUMSTANCE_PATTERNS = {
    "apart": re.compile(
        r"(?i)\b(deploy|long.distance|overseas|abroad|(far|miles|moved|moving) away|lived? closer"
        r"|(comes?|coming) (home|back)|miss (you|u|her|him|them)\b|(talk|speak) again|facetime)"
    ),
    "young": re.compile(
        r"(?i)\b(kindergarten|pre-?school|nursery|toddler|tedd(y|ies)|big school|first grade"
        r"|first (steps|word|tooth)|training wheels|stabili[sz]ers|potty|bedtime|dinosaur|unicorn"
        r"|double digits|wobbly tooth|tooth fairy|(being|turning|turns) [1-9]\b(?![.,]\d))"
    ),
}
# With one of these, a cue of "young" belongs to a memory of childhood.
ADULT_PATTERN = re.compile(
    r"(?i)\b(college|uni(versity)?|degree|thesis|high school|year 1[0-3]|job|career|promotion"
    r"|driving|apartment|mortgage|retire\w*|grown|used to|when (s?he was|you were|we were)"
    r"|(his|her|your) (own )?(wedding|kids|children|son|daughter|husband|wife|students)"
    r"|(turning|turns|happy) (1[3-9]|[2-9]\d))\b"
)
SHORT_PERIOD_PATTERN = re.compile(
    r"(?i)\b(monthi?(ver)?sary|\d00 days|half a year"
    r"|(\d\d?|one|two|three|four|five|six|seven|eight|nine|ten|eleven)[ -]months?)\b"
)
# Roles that sound stiff in a line such as "a parent like you".
FORMAL_ROLES = frozenset({"grandparent", "parent", "pet", "sibling", "spouse"})
NAMED_ACQUAINTANCES = frozenset(
    "boss coach colleague coworker mentor neighbor neighbour student teacher teammate".split()
)


def find_request_facts(request: SongRequest, recipient: Recipient) -> dict[str, dict[str, str]]:
    """Return each known fact with its wordings, by slot name."""
    facts = {}
    if relation := find_relation(recipient):
        article = choose_indefinite_article(relation)
        facts["relation"] = {"relation": relation, "a_relation": f"{article} {relation}"}
    if request.event_date:
        month = calendar.month_name[request.event_date.month]
        day = num2words(request.event_date.day, to="ordinal_num")
        facts["date"] = {"month": month, "date": f"the {day} of {month}"}
    if count := find_count(request, recipient):
        facts["count"] = {COUNT_SLOTS[request.occasion][0]: count}
    return facts


def find_relation(recipient: Recipient) -> str:
    """Return the noun that is true after "my", such as "sister" for "big sister", or else ""."""
    if recipient.is_plural or FORMAL_ROLES.issuperset(recipient.relationship):
        return ""
    *modifiers, noun = recipient.relationship
    bond = find_bond((noun,))
    is_direct = bond == recipient.bond and find_bond(get_title(recipient.name)) in (None, bond)
    is_known = bond and is_role_noun(noun)
    is_plain = PEOPLE["mention_adjectives"].issuperset(modifiers)
    return noun if is_direct and is_plain and (is_known or noun in NAMED_ACQUAINTANCES) else ""


def may_count_months(request: SongRequest) -> bool:
    """Return True for an anniversary that may be one of months or days instead of years."""
    text = " ".join([request.title, *request.stories])
    return request.occasion is Occasion.ANNIVERSARY and bool(SHORT_PERIOD_PATTERN.search(text))


def find_circumstances(request: SongRequest) -> set[str]:
    """Return the tags for a recipient who may be far away, or a young child."""
    text = " ".join(request.stories)
    tags = {tag for tag, pattern in CIRCUMSTANCE_PATTERNS.items() if pattern.search(text)}
    return tags - {"young"} if ADULT_PATTERN.search(text) else tags
