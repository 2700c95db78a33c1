"""The categories of motifs, by what a line can say about them. A motif can be in several."""

from keepsong.engine.lyrics.writing.stories.motifs.determiners import SERVED_KINDS, has_determiner
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind

MIN_THING_SALIENCE = 1.15
MIN_SETTING_SALIENCE = 1.25  # Above that of a place that is only mentioned in passing.
EPISODE_KINDS = frozenset({MotifKind.ACTIVITY, MotifKind.HABIT, MotifKind.MOMENT, MotifKind.SCENE})
SETTING_KINDS = frozenset({MotifKind.EVENT, MotifKind.PLACE, MotifKind.SPOT})
SPECIALTY_KINDS = SERVED_KINDS | {MotifKind.PASTIME}
THING_KINDS = SPECIALTY_KINDS | {MotifKind.NATURE, MotifKind.OBJECT}


def is_episode(motif: Motif) -> bool:
    is_setting = motif.kind in SETTING_KINDS and motif.salience >= MIN_SETTING_SALIENCE
    is_shared_setting = is_setting and not motif.text.startswith("my ")
    return not motif.is_trait and (motif.kind in EPISODE_KINDS or is_shared_setting)


def is_prop(motif: Motif) -> bool:
    is_named_thing = motif.kind is MotifKind.NAME and has_determiner(motif.text)  # "My Buick"
    is_common_thing = is_salient_thing(motif) and motif.kind is not MotifKind.PASTIME
    return not motif.is_trait and (is_named_thing or is_common_thing)


def is_quality(motif: Motif) -> bool:
    return motif.is_trait and motif.kind in (MotifKind.HABIT, MotifKind.FEATURE)


def is_trait(motif: Motif) -> bool:
    """Return False for "your tongs", which tells nothing without its story."""
    is_specialty = motif.kind in SPECIALTY_KINDS and motif.text.startswith("your ")
    return is_quality(motif) or (is_specialty and is_trademark(motif))


def is_trademark(motif: Motif) -> bool:
    """Return False for "the sock" and "my oranges", which belong to the action that names them."""
    is_own = not motif.text.startswith(("my ", "our ", "the "))
    return motif.is_trait and is_salient_thing(motif) and is_own


def is_detail(motif: Motif) -> bool:
    """An activity would read as a plan: "I'm thinking of stealing apricots"."""
    is_recalled = is_episode(motif) and motif.kind is not MotifKind.ACTIVITY
    return is_recalled or is_trait(motif) or motif.kind is MotifKind.GOAL


def is_reminder(motif: Motif) -> bool:
    """The name in a trait, as in "walked from Croydon", is only where the trait shows."""
    is_name = motif.kind in (MotifKind.PLACE, MotifKind.NAME)
    is_recalled_name = is_name and not motif.is_trait and motif.salience >= MIN_SETTING_SALIENCE
    is_evocative = is_recalled_name or motif.kind is MotifKind.TITLE or is_salient_thing(motif)
    return is_evocative and not has_determiner(motif.text)


def is_salient_thing(motif: Motif) -> bool:
    return motif.kind in THING_KINDS and motif.salience >= MIN_THING_SALIENCE
