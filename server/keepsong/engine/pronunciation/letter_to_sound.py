"""English letter-to-sound rules, from libflite."""

import ctypes
import re
from functools import cache

from keepsong.engine.errors import MissingDependencyError
from keepsong.engine.pronunciation.rewrite_rules import apply_stress, is_vowel

FLITE_LIBRARY = "libflite.so.1"
LEXICON_LIBRARY = "libflite_cmulex.so.1"


@cache
def load_flite() -> tuple[ctypes.CDLL, int]:
    """Return libflite and a pointer to its English lexicon."""
    try:
        flite = ctypes.CDLL(FLITE_LIBRARY, mode=ctypes.RTLD_GLOBAL)
        # PyDLL holds the GIL, because cmu_lex_init is not thread-safe.
        lexicon_library = ctypes.PyDLL(LEXICON_LIBRARY)
    except OSError as error:
        raise MissingDependencyError(f"Flite is required (Debian: libflite1): {error}") from error
    pointer, string = ctypes.c_void_p, ctypes.c_char_p
    for function, result_type, argument_types in (
        (lexicon_library.cmu_lex_init, pointer, ()),
        (flite.lex_lookup, pointer, (pointer, string, string, pointer)),
        (flite.val_car, pointer, (pointer,)),
        (flite.val_cdr, pointer, (pointer,)),
        (flite.val_string, string, (pointer,)),
        (flite.delete_val, None, (pointer,)),
    ):
        function.restype = result_type
        function.argtypes = argument_types
    return flite, lexicon_library.cmu_lex_init()


def predict_transcription(spelling: str) -> str:
    """Return Flite's transcription of the lowercase ASCII letters in spelling.

    The result may have no vowel.
    """
    flite, lexicon = load_flite()
    letters = re.sub("[^a-z]", "", spelling)
    phone_list = flite.lex_lookup(lexicon, letters.encode(), None, None)
    phones = []
    node = phone_list
    while node:
        phones.append(flite.val_string(flite.val_car(node)).decode())
        node = flite.val_cdr(node)
    flite.delete_val(phone_list)
    return select_primary_stress([phone.removesuffix("0") for phone in phones])


def select_primary_stress(phones: list[str]) -> str:
    """Flite may stress several syllables. Keep the last of them that is not the word's last."""
    non_final_vowels = list(filter(is_vowel, phones))[:-1]
    indexes = [index for index, vowel in enumerate(non_final_vowels) if vowel.endswith("1")]
    return apply_stress(phones, indexes[-1]) if indexes else " ".join(phones)
