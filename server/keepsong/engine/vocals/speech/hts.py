"""Speech parameters from hts_engine and the CMU ARCTIC slt voice."""

import shutil
import subprocess
import tempfile
from pathlib import Path

import numpy as np
from pydantic_settings import BaseSettings

from keepsong.engine.errors import MissingDependencyError
from keepsong.engine.pronunciation.model import SpokenWord
from keepsong.engine.vocals.frames import FREQUENCIES
from keepsong.engine.vocals.speech.hts_labels import build_labels
from keepsong.engine.vocals.speech.model import Segment, Speech

COEFFICIENT_COUNT = 45
WARPING_ALPHA = 0.45
NYQUIST_HZ = 16_000
TICK_SECONDS = 1e-7
SPEAKING_RATE = 0.7


class HtsSettings(BaseSettings):
    hts_voice_path: Path = Path(
        "/usr/share/festival/voices/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice"
    )


def check_hts_voice() -> None:
    voice_path = HtsSettings().hts_voice_path
    if not shutil.which("hts_engine"):
        raise MissingDependencyError("hts_engine is not on PATH; install htsengine")
    if not voice_path.is_file():
        raise MissingDependencyError(f"HTS_VOICE_PATH={voice_path} does not exist")


def synthesize_speech(words: tuple[SpokenWord, ...], formant_ratio: float) -> Speech:
    with tempfile.TemporaryDirectory() as directory:
        Path(directory, "in.lab").write_text("\n".join(build_labels(words)) + "\n")
        options = ["-m", str(HtsSettings().hts_voice_path), "-r", str(SPEAKING_RATE)]
        outputs = ["-od", "out.lab", "-om", "out.mcep"]
        subprocess.run(["hts_engine", *options, *outputs, "in.lab"], cwd=directory, check=True)
        rows = [row.split() for row in Path(directory, "out.lab").read_text().splitlines()]
        cepstra = np.fromfile(Path(directory, "out.mcep"), np.float32)
    phones = [phone for word in words for syllable in word.syllables for phone in syllable.phones]
    segments = tuple(
        Segment(phone, int(start) * TICK_SECONDS, int(end) * TICK_SECONDS)
        for phone, (start, end, _) in zip(phones, rows[1:-1], strict=True)
    )
    source_hz = FREQUENCIES / formant_ratio
    omega = np.pi * np.minimum(source_hz / NYQUIST_HZ, 1)
    warped = omega + 2 * np.arctan2(
        WARPING_ALPHA * np.sin(omega), 1 - WARPING_ALPHA * np.cos(omega)
    )
    basis = np.cos(np.outer(np.arange(COEFFICIENT_COUNT), warped)) * 20 / np.log(10)
    offset_db = -90 - np.maximum(source_hz - NYQUIST_HZ, 0) / 100
    envelope_db = cepstra.reshape(-1, COEFFICIENT_COUNT) @ basis + offset_db
    return Speech(segments, envelope_db.astype(np.float32))
