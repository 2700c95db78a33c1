"""What a song calls its recipient."""

import re

from keepsong.engine.lyrics.writing.assembly.request_facts import find_relation
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.ideas.addressee import describe_addressee
from keepsong.engine.lyrics.writing.stories.ideas.purposes import Purpose
from keepsong.engine.lyrics.writing.stories.recipients.typed_names import (
    NAME_JOINERS,
    NAME_PARTICLES,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import PERSON_NOUNS, list_relations
from keepsong.engine.request import SongRequest

MAX_NAME_SYLLABLES = 10
# With other stances, the person named may be the singer: "a lullaby from Grandma".
TITLED_STANCES = frozenset({"appreciative", "remorseful", "sorrowful"})


def choose_address(request: SongRequest, purpose: Purpose) -> str:
    """Return what an addressed idea calls its recipient when the name field is empty."""
    if not purpose.address:
        return ""
    addressee = describe_addressee(request)
    relation = find_relation(addressee)
    # A sister is not "my friend".
    address = f"my {relation}" if relation and purpose.address == "my friend" else purpose.address
    return shorten_name(addressee.name) or find_family_title(request, purpose) or address


def find_family_title(request: SongRequest, purpose: Purpose) -> str:
    """Return "Mum" for a song to "my mum", or "" unless the subject names one such person only."""
    words = re.findall(r"[\w'’]+", " ".join(request.stories[:1]).lower())
    people = [word for word in words if list_relations(word) & (PERSON_NOUNS - {"miss"})]
    is_title = len(people) == 1 and people[0] in CONTENT_WORDS["family_titles"]
    return people[0].title() if is_title and purpose.stance in TITLED_STANCES else ""


def shorten_name(name: str) -> str:
    """Drop trailing words until name leaves room for other words in a line."""
    words = name.split()
    while len(words) > 1 and (
        count_syllables(" ".join(words)) > MAX_NAME_SYLLABLES
        or words[-1] in NAME_PARTICLES | NAME_JOINERS
    ):
        words.pop()
    return " ".join(words).rstrip(",")
