"""ctypes declarations for Flite 2.2 and its voices, from the library's public headers."""

import ctypes
from ctypes import POINTER, c_char_p, c_float, c_int, c_void_p
from enum import StrEnum
from functools import cache
from typing import Any

from keepsong.engine.errors import MissingDependencyError

FLITE_LIBRARY = "libflite.so.1"
VOICE_LIBRARY_TEMPLATE = "libflite_cmu_us_{speaker}.so.1"
STREAM_STOP = -1  # CST_AUDIO_STREAM_STOP

StreamCallback = ctypes.CFUNCTYPE(c_int, c_void_p, c_int, c_int, c_int, c_void_p)


class Speaker(StrEnum):
    """Flite's statistical English voices."""

    AMERICAN_MALE = "rms"
    AMERICAN_FEMALE = "slt"
    SCOTTISH_MALE = "awb"


class Utterance(ctypes.Structure):
    """The first field of cst_utterance."""

    _fields_ = (("features", c_void_p),)


class StreamingInfo(ctypes.Structure):
    """The first fields of cst_audio_streaming_info."""

    _fields_ = (("min_buffer_size", c_int), ("callback", StreamCallback))


class Track(ctypes.Structure):
    """cst_track: a float matrix with one allocation per frame."""

    _fields_ = (
        ("type", c_char_p),
        ("frame_count", c_int),
        ("channel_count", c_int),
        ("times", c_void_p),
        ("frames", POINTER(c_void_p)),
    )


# The result type, then the argument types.
_SIGNATURES: dict[str, tuple[Any, ...]] = {
    "new_utterance": (c_void_p,),
    "delete_utterance": (None, c_void_p),
    "utt_init": (c_void_p, c_void_p, c_void_p),
    "utt_relation_create": (c_void_p, c_void_p, c_char_p),
    "utt_relation": (c_void_p, c_void_p, c_char_p),
    "relation_append": (c_void_p, c_void_p, c_void_p),
    "item_add_daughter": (c_void_p, c_void_p, c_void_p),
    "item_set_string": (None, c_void_p, c_char_p, c_char_p),
    "ffeature_float": (c_float, c_void_p, c_char_p),
    "feat_val": (c_void_p, c_void_p, c_char_p),
    "feat_set": (None, c_void_p, c_char_p, c_void_p),
    "feat_set_float": (None, c_void_p, c_char_p, c_float),
    "new_audio_streaming_info": (POINTER(StreamingInfo),),
    "audio_streaming_info_val": (c_void_p, POINTER(StreamingInfo)),
    "default_pause_insertion": (c_void_p, c_void_p),
    "cart_intonation": (c_void_p, c_void_p),
    "cg_synth": (c_void_p, c_void_p),
    "val_track": (c_void_p, c_void_p),
    "val_cg_db": (c_void_p, c_void_p),
    "mlpg": (POINTER(Track), c_void_p, c_void_p),
    "delete_track": (None, POINTER(Track)),
}


@cache
def load_flite() -> ctypes.CDLL:
    flite = _load_library(ctypes.CDLL, FLITE_LIBRARY)
    for name, (result_type, *argument_types) in _SIGNATURES.items():
        getattr(flite, name).restype = result_type
        getattr(flite, name).argtypes = argument_types
    return flite


@cache
def load_flite_voice(speaker: Speaker) -> int:
    """Return a pointer to the speaker's cst_voice."""
    # PyDLL holds the GIL, because registration initialises a lexicon that threads share.
    library = _load_library(ctypes.PyDLL, VOICE_LIBRARY_TEMPLATE.format(speaker=speaker))
    register_voice = library[f"register_cmu_us_{speaker}"]
    register_voice.restype = c_void_p
    return int(register_voice(None))


def _load_library(library_type: type[ctypes.CDLL], file_name: str) -> ctypes.CDLL:
    try:
        return library_type(file_name)
    except OSError as error:
        message = f"Flite and its voices are required (Debian: libflite1): {error}"
        raise MissingDependencyError(message) from error
