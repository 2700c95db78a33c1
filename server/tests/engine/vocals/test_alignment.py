from keepsong.engine.vocals.alignment import align_phones
from keepsong.engine.vocals.phonetics import Segment
from tests.engine.vocals.builders import build_line


def measure_sung_seconds(transcription, phone):
    """Return the total duration of phone when transcription's two syllables are held."""
    segments = [
        Segment(name, 0.1 * index, 0.1 * (index + 1))
        for index, name in enumerate(transcription.split())
    ]
    part = build_line("ah ah", note_seconds=1).lead
    sung_segments = [aligned.sung for aligned in align_phones(segments, part, 0.2)]
    return sum(segment.duration_seconds for segment in sung_segments if segment.phone == phone)


def test_doubled_consonant_is_sung_about_as_long_as_a_single_one():
    assert measure_sung_seconds("ih s s ao", "s") < 1.25 * measure_sung_seconds("ih s ao", "s")
