"""The patterns of repetition and contrast among the four phrases of a tune."""

import random
from enum import Enum, auto

from keepsong.engine.composition.form.model import SectionPlan
from keepsong.engine.composition.form.phrase_roles import PhraseRole, assign_phrase_roles
from keepsong.engine.composition.style.schema import Theme


class Development(Enum):
    """How a phrase relates to the opening motif."""

    NEW = auto()
    REPEAT = auto()
    SEQUENCE = auto()  # The motif's rhythm and shape on other scale degrees.


# One entry per PhraseRole. Verses and choruses are periods, which restate their first line.
PERIOD_FORMS = (
    (Development.NEW, Development.NEW, Development.REPEAT, Development.NEW),
    (Development.NEW, Development.SEQUENCE, Development.REPEAT, Development.NEW),
)
SENTENCE_FORMS = (
    (Development.NEW, Development.SEQUENCE, Development.NEW, Development.NEW),
    (Development.NEW, Development.NEW, Development.SEQUENCE, Development.NEW),
)


# Six lines state the first couplet twice, so their third phrase can be a new climax.
SESTET_LINE_COUNT = 6
CLIMAX_FORM = (Development.NEW,) * len(PhraseRole)

# Each phrase's semitones above the center of its theme's register.
REGISTER_SHAPES = {
    Theme.VERSE: ((0, -1, 1, 0), (-1, 0, 1, 1), (0, -2, 1, 0), (-1, 1, 0, 1)),
    Theme.PRE_CHORUS: ((-1, 0, 1, 2), (0, -1, 1, 1)),
    Theme.CHORUS: ((1, -1, 1, -2), (0, 2, 2, -2), (1, -1, 1, 1), (2, 0, 1, -1), (0, 1, 2, 0)),
    Theme.BRIDGE: ((-3, -1, 1, 3), (3, 1, -1, 1), (-1, -3, 1, 2), (2, -1, 0, 2)),
}


def choose_register_shape(theme: Theme, stream: random.Random) -> tuple[int, ...]:
    return stream.choice(REGISTER_SHAPES[theme])


def choose_phrase_form(section: SectionPlan, stream: random.Random) -> tuple[Development, ...]:
    """Prefer a form in which lines that start with the same words share the motif."""
    roles = assign_phrase_roles(len(section.slots))
    slots = {role: section.slots[roles.index(role)] for role in roles}
    opening = section.slots[0]
    forms = PERIOD_FORMS if section.theme in (Theme.VERSE, Theme.CHORUS) else SENTENCE_FORMS
    repeated_word_roles = [
        role
        for role in (PhraseRole.ANSWER, PhraseRole.RESTATEMENT)
        if role in slots and slots[role].line.words[:2] == opening.line.words[:2]
    ]
    if len(roles) == SESTET_LINE_COUNT and not repeated_word_roles:
        return CLIMAX_FORM
    matching = [
        form
        for form in forms
        if all(form[role] is not Development.NEW for role in repeated_word_roles)
    ]
    return stream.choice(matching or forms)
