"""How well a motif singles out its recipient."""

import math
import re

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.spelling import load_spell_checker
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.motifs.model import FRAMING_WORDS, Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_WORDS

KIND_SALIENCES = {
    MotifKind.SAYING: 1.5,
    MotifKind.NICKNAME: 1.5,
    MotifKind.PLACE: 1.1,
    MotifKind.TITLE: 0.9,
    MotifKind.FOOD: 0.9,
    MotifKind.PASTIME: 0.9,
    MotifKind.HABIT: 1.1,
    MotifKind.ACTIVITY: 1.1,
    MotifKind.MOMENT: 1.0,
    MotifKind.FEATURE: 1.0,
    MotifKind.NAME: 0.6,
}
DEFAULT_SALIENCE = 0.8
MODIFIER_SALIENCE = 0.4  # "Red lipstick" tells more than "lipstick".
# Powers of ten of a word's count in the spell checker's corpus: "coffee" has 5 and "fern" has 2.8.
COMMON_LOG_FREQUENCY = 5.0
RARE_LOG_FREQUENCY = 3.0
RARE_WORD_SALIENCE = 0.8


def create_motif(text: str, kind: MotifKind, prominence: float = 0.0) -> Motif:
    """Return a motif whose salience is that of its kind and its words, plus prominence."""
    words = set(re.findall(r"[^\W\d]+", text.lower())) - FUNCTION_WORDS - FRAMING_WORDS
    salience = (
        KIND_SALIENCES.get(kind, DEFAULT_SALIENCE)
        + MODIFIER_SALIENCE * (len(words) > 1)
        + RARE_WORD_SALIENCE * max(map(measure_rarity, words), default=0)
    )
    return Motif(text, kind, salience + prominence)


def measure_rarity(word: str) -> float:
    """Return 0 for a common lowercase word, and up to 1 for a rare one."""
    if list_lemmas(word) & MOTIF_WORDS["plain_words"]:
        return 0
    spell_checker = load_spell_checker()
    log_frequency = math.log10(max(spell_checker[word], spell_checker[word.removesuffix("s")]) + 1)
    rarity = (COMMON_LOG_FREQUENCY - log_frequency) / (COMMON_LOG_FREQUENCY - RARE_LOG_FREQUENCY)
    return min(max(rarity, 0), 1)
