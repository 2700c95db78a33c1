"""An in-process FluidSynth that plays one General MIDI instrument."""

import ctypes
import ctypes.util
import threading
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from ctypes import c_char_p, c_double, c_int, c_void_p
from dataclasses import dataclass
from functools import cache

from keepsong.engine.audio import SAMPLE_RATE, Audio, create_stereo_silence
from keepsong.engine.backing.settings import BackingSettings
from keepsong.engine.errors import MissingDependencyError

FLUID_FAILED = -1
BLOCK_SIZE = 64
CHANNEL = 0
MELODIC_BANK = 0
PERCUSSION_BANK = 128
INTEGER_SETTINGS = {
    b"synth.dynamic-sample-loading": 1,  # Reads only the selected instrument's samples.
    b"synth.lock-memory": 0,
    b"synth.reverb.active": 0,  # The mix adds the effects.
    b"synth.chorus.active": 0,
}
# The first new_fluid_synth of a process initializes global modulators, without a lock.
CREATION_LOCK = threading.Lock()
# Function name: (result type, *argument types).
SIGNATURES = {
    "new_fluid_settings": (c_void_p,),
    "delete_fluid_settings": (None, c_void_p),
    "fluid_settings_setint": (c_int, c_void_p, c_char_p, c_int),
    "fluid_settings_setnum": (c_int, c_void_p, c_char_p, c_double),
    "new_fluid_synth": (c_void_p, c_void_p),
    "delete_fluid_synth": (None, c_void_p),
    "fluid_synth_sfload": (c_int, c_void_p, c_char_p, c_int),
    "fluid_synth_program_select": (c_int, c_void_p, c_int, c_int, c_int, c_int),
    "fluid_synth_noteon": (c_int, c_void_p, c_int, c_int, c_int),
    "fluid_synth_noteoff": (c_int, c_void_p, c_int, c_int),
    "fluid_synth_all_sounds_off": (c_int, c_void_p, c_int),
    "fluid_synth_write_float": (c_int, c_void_p, c_int, *(c_void_p, c_int, c_int) * 2),
}


@cache
def load_fluidsynth() -> ctypes.CDLL:
    library_name = ctypes.util.find_library("fluidsynth")
    if library_name is None:
        raise MissingDependencyError("The shared library libfluidsynth is not installed.")
    library = ctypes.CDLL(library_name)
    for function_name, (result_type, *argument_types) in SIGNATURES.items():
        function = getattr(library, function_name)
        function.restype, function.argtypes = result_type, argument_types
    return library


@dataclass(frozen=True)
class Synthesizer:
    """A FluidSynth instance. Use it on one thread, inside open_synthesizer's context."""

    library: ctypes.CDLL
    handle: int

    def start_note(self, pitch: int, velocity: int) -> None:
        self.library.fluid_synth_noteon(self.handle, CHANNEL, pitch, velocity)

    def release_note(self, pitch: int) -> None:
        self.library.fluid_synth_noteoff(self.handle, CHANNEL, pitch)

    def stop_all_sound(self) -> None:
        self.library.fluid_synth_all_sounds_off(self.handle, CHANNEL)

    def render_frames(self, approximate_count: int) -> Audio:
        """Render whole blocks, so that no frames stay buffered until the next note."""
        frame_count = max(1, round(approximate_count / BLOCK_SIZE)) * BLOCK_SIZE
        audio = create_stereo_silence(frame_count)
        address = audio.ctypes.data
        # Each channel takes a buffer address, an offset and a stride.
        self.library.fluid_synth_write_float(
            self.handle, frame_count, address, 0, 1, address, frame_count, 1
        )
        return audio


@contextmanager
def open_synthesizer(bank: int, program: int) -> Iterator[Synthesizer]:
    """Yield a synthesizer for one SoundFont preset, or raise MissingDependencyError."""
    library = load_fluidsynth()
    with ExitStack() as cleanup:
        settings = library.new_fluid_settings()
        cleanup.callback(library.delete_fluid_settings, settings)
        library.fluid_settings_setnum(settings, b"synth.sample-rate", SAMPLE_RATE)
        for name, value in INTEGER_SETTINGS.items():
            library.fluid_settings_setint(settings, name, value)
        with CREATION_LOCK:
            handle = library.new_fluid_synth(settings)
        cleanup.callback(library.delete_fluid_synth, handle)
        _load_preset(library, handle, bank, program)
        yield Synthesizer(library, handle)


def _load_preset(library: ctypes.CDLL, handle: int, bank: int, program: int) -> None:
    path = BackingSettings().soundfont_path
    if not path.is_file():
        raise MissingDependencyError(f"The SoundFont {path} (SOUNDFONT_PATH) does not exist.")
    soundfont_id = library.fluid_synth_sfload(handle, bytes(path), False)
    if soundfont_id == FLUID_FAILED:
        raise MissingDependencyError(f"The file {path} (SOUNDFONT_PATH) is not a SoundFont.")
    status = library.fluid_synth_program_select(handle, CHANNEL, soundfont_id, bank, program)
    if status == FLUID_FAILED:
        raise MissingDependencyError(
            f"The SoundFont {path} (SOUNDFONT_PATH) has no program {program} in bank {bank}."
        )
