"""The words of which a violation of each category nearly always contains one."""

from collections.abc import Sequence

import numpy as np

from keepsong.engine.safety.network import Array
from keepsong.engine.safety.policy import Category
from training.safety.lexicon import Word

# Classes and superclasses of word_classes.toml.
EVIDENCE_CLASSES = {
    Category.HATE: "group religious_item extremist atrocity bigoted",
    Category.THREAT: """violence weapon eliminate push restrain die life suffer gore grave
        vital_part""",
    Category.SEXUAL: "sexual erogenous intercourse oral_action straddle naked moan",
    Category.HARASSMENT: "contempt die kill hate mock",
}


def mark_evidence(words: Sequence[Word]) -> Array:
    """Return booleans with a row per word and a column per Category."""
    class_sets = [set(EVIDENCE_CLASSES[category].split()) for category in Category]
    return np.array(
        [
            [not names.isdisjoint(word.classes + word.superclasses) for names in class_sets]
            for word in words
        ]
    )
