import numpy as np
import pytest

from keepsong.engine.mixing.dynamics import compress_audio
from keepsong.engine.mixing.production import Compression
from tests.support.audio import generate_sine, measure_level_db

COMPRESSION = Compression(threshold_db=-12, ratio=3, attack_ms=5, release_ms=100)


def test_compression_narrows_a_level_difference():
    audio = np.concatenate([generate_sine(400, 1, 0.1), generate_sine(400, 1, 0.2)])

    compress_audio(audio, COMPRESSION)

    soft, loud = np.split(audio, 2)
    assert measure_level_db(loud) - measure_level_db(soft) == pytest.approx(2, abs=0.3)


def test_compression_keeps_the_stereo_position():
    left, right = audio = np.stack([generate_sine(400, 1, 0.2), generate_sine(400, 1, 0.1)])

    compress_audio(audio, COMPRESSION)

    assert measure_level_db(left) - measure_level_db(right) == pytest.approx(6, abs=0.1)
