"""AAC encoding with FFmpeg."""

import shutil
import subprocess
import tempfile
from pathlib import Path

import numpy as np

from keepsong.engine.audio import CHUNK_FRAME_COUNT, SAMPLE_RATE, Audio
from keepsong.engine.errors import MissingDependencyError

TIMEOUT_SECONDS = 120
INPUT_OPTIONS = f"-loglevel error -f f32le -ar {SAMPLE_RATE} -ac 2 -i pipe:0".split()
# At 256 kbit/s, the encoder's bit-saving tools only add time, coding error and peak overshoot.
OUTPUT_OPTIONS = """
    -c:a aac -b:a 256k -cutoff 16500 -aac_coder fast -aac_is 0 -aac_ms 0 -aac_pns 0 -aac_tns 0
    -movflags +faststart -f ipod -y
""".split()


def find_ffmpeg() -> str:
    """Return the path of the ffmpeg program, or raise MissingDependencyError."""
    program_path = shutil.which("ffmpeg")
    if program_path is None:
        raise MissingDependencyError("The program ffmpeg is not on PATH.")
    return program_path


def encode_m4a(audio: Audio, output_path: Path) -> None:
    """Write stereo audio as AAC in an MP4 file that can play while it downloads."""
    command = [find_ffmpeg(), *INPUT_OPTIONS, *OUTPUT_OPTIONS, f"file:{output_path}"]
    with tempfile.TemporaryFile() as pcm_file:
        for start in range(0, audio.shape[1], CHUNK_FRAME_COUNT):
            left, right = audio[:, start : start + CHUNK_FRAME_COUNT]
            pcm_file.write(np.column_stack((left, right)).data)
        pcm_file.seek(0)
        subprocess.run(command, stdin=pcm_file, check=True, timeout=TIMEOUT_SECONDS)
