"""The patterns of repetition and contrast among the four phrases of a tune."""

import random
from enum import Enum, auto

from keepsong.engine.composition.form.model import SectionPlan
from keepsong.engine.composition.form.phrase_roles import PhraseRole, assign_phrase_roles
from keepsong.engine.composition.notation import ChordChart


class Development(Enum):
    """How a phrase relates to the opening motif."""

    NEW = auto()
    REPEAT = auto()
    SEQUENCE = auto()  # The motif's rhythm and shape on other scale degrees.


# One entry per PhraseRole. A period needs the opening chord to return in its third phrase.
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


def choose_phrase_form(
    section: SectionPlan, chart: ChordChart, stream: random.Random
) -> tuple[Development, ...]:
    """Prefer a form in which lines that start with the same words share the motif."""
    roles = assign_phrase_roles(len(section.slots))
    slots = {role: section.slots[roles.index(role)] for role in roles}
    opening = section.slots[0]
    restatement_beat = slots.get(PhraseRole.RESTATEMENT, opening).start_beat
    is_period = chart.get_chord(restatement_beat).root == chart.get_chord(0).root
    forms = PERIOD_FORMS if is_period else SENTENCE_FORMS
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
