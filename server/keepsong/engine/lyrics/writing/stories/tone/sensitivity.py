"""How carefully a song must be worded, judged from the whole request."""

from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.tone.hardship import (
    Words,
    find_hardship_kinds,
    has_cue,
)
from keepsong.engine.lyrics.writing.stories.tone.hardship_score import score_hardship
from keepsong.engine.lyrics.writing.stories.tone.passages import (
    Passage,
    has_third_party_noun,
    has_third_party_pronoun,
    split_passages,
)
from keepsong.engine.options import Occasion
from keepsong.engine.request import SongRequest

MIN_GENTLE_SCORE = -0.2  # About 2% of ordinary requests reach it.
MIN_CAUTIOUS_SCORE = -1.5  # About 20% do, so a cautious song only omits the riskiest lines.
# After "don't mention the divorce", a playful song only has to leave it out.
AVOIDABLE_KINDS = frozenset({"heartbroken", "setback"})
PERMANENT_KINDS = frozenset({"memory_loss", "terminal"})
# Lines for these kinds say that the recipient is the one who has them.
PERSONAL_HARDSHIPS = frozenset(
    {"absent", "distressed", "ill", "memory_loss", "recovering", "terminal"}
)


def find_sensitivity_tags(request: SongRequest, recipient: Recipient) -> frozenset[str]:
    """Return "gentle" if a living recipient is probably in a hardship, or "cautious" if possibly.

    If the sung words tell of it, the tags also have "troubled" and the kinds of the hardship.
    """
    passages = list(split_passages(request, recipient))
    present = [item for item in passages if describes_present_hardship(item, request.occasion)]
    if sung_passages := [passage for passage in present if not passage.is_private]:
        kinds = (list_recipient_hardships(passage.words, recipient) for passage in sung_passages)
        return frozenset({"gentle", "troubled"}).union(*kinds)
    if present or (score := score_hardship(passages, request)) >= MIN_GENTLE_SCORE:
        return frozenset({"gentle"})
    return frozenset({"cautious"} if score >= MIN_CAUTIOUS_SCORE else ())


def describes_present_hardship(passage: Passage, occasion: Occasion) -> bool:
    """Return False for a hardship that is over, or is the singer's own."""
    words, prompt_kind, is_private = passage
    kinds = find_hardship_kinds(words)
    if is_private or not kinds:
        return bool(kinds - AVOIDABLE_KINDS)
    if prompt_kind is StoryKind.WISH:
        return True
    is_permanent = bool(kinds & PERMANENT_KINDS)
    if has_cue(words, "past") or (has_cue(words, "singer") and not is_permanent):
        return False
    # A graduate's trait answers "What makes you proud of them?", which asks about the past.
    is_about_present = prompt_kind is StoryKind.TRAIT and occasion is not Occasion.GRADUATION
    return is_about_present or is_permanent or has_cue(words, "recent")


def list_recipient_hardships(words: Words, recipient: Recipient) -> frozenset[str]:
    """Return the kinds of hardship in words, without those that may be someone else's."""
    kinds = find_hardship_kinds(words)
    if has_third_party_noun(words, recipient) or has_third_party_pronoun(words, recipient):
        kinds -= PERSONAL_HARDSHIPS
    return kinds - {"death"} | {"bereaved"} if "death" in kinds else kinds
