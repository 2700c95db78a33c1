"""Motifs that quote the recipient, or what the singer calls them."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.tokens import join_words
from keepsong.engine.lyrics.writing.patterns.lazy_pattern import LazyPattern
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.salience import create_motif

MAX_SAYING_SYLLABLES = 9
SAYING_PATTERN = LazyPattern(
    r"\byou(?P<habit>'d| would| used to| always| still)*(?: always)?"
    r" (?:say|said|yell(?:ed)?|shout(?:ed)?|ask(?:ed)?|(?:tell|told) (?:me|us|everyone)),?"
    r' (?P<saying>"[^"]+")'
)
NICKNAME_PATTERN = LazyPattern(
    r"\b(?:I|we|every(?:one|body))(?: all| always| still)? call(?:s|ed)? you"
    r' "?(?P<nickname>(?:the )?[A-Z][a-z]+(?: [A-Z][a-z]+)?)(?<!day)"?(?:,|$| because| since)'
)


def list_quoted_motifs(sung_words: Sequence[str], kind: StoryKind) -> Iterator[Motif]:
    """Yield a saying and a nickname. Words that were said only once are no saying."""
    text = join_words(sung_words)
    match = SAYING_PATTERN.search(text)
    is_habitual = match and (match["habit"] or kind is StoryKind.TRAIT)
    if match and is_habitual and count_syllables(match["saying"]) <= MAX_SAYING_SYLLABLES:
        yield create_motif(match["saying"], MotifKind.SAYING)
    if match := NICKNAME_PATTERN.search(text):
        yield create_motif(match["nickname"], MotifKind.NICKNAME)
