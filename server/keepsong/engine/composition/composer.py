"""The composition stage: pronounced lyrics in, a score out."""

import random
from collections.abc import Sequence

from keepsong.engine.composition.limits import TARGET_DURATION_SECONDS
from keepsong.engine.composition.model import (
    Delivery,
    Note,
    Score,
    ScoreSection,
    Track,
    TrackRole,
    VocalLine,
    VocalPart,
    Voice,
)
from keepsong.engine.lyrics.model import SectionKind, Singer
from keepsong.engine.options import Era, Genre, Vocal
from keepsong.engine.pronunciation.model import PronouncedLine, PronouncedSection
from keepsong.engine.randomness import create_random_stream
from keepsong.engine.request import SongRequest

SCALE = (0, 2, 4, 5, 7, 9, 11, 12)
CHORDS = ((0, 4, 7), (7, 11, 2), (9, 0, 4), (5, 9, 0))
TONICS = {Voice.MALE: 48, Voice.FEMALE: 60}
DECAY_SECONDS = 1.5


def compose_score(sections: Sequence[PronouncedSection], request: SongRequest, seed: int) -> Score:
    form = [
        PronouncedSection(SectionKind.INTRO, ()),
        *sections,
        PronouncedSection(SectionKind.OUTRO, ()),
    ]
    while sum(map(_count_section_bars, form)) < 50:
        form[-1:-1] = sections
    beat_seconds = TARGET_DURATION_SECONDS / (4 * sum(map(_count_section_bars, form)))
    return _compose_form(form, request.genre, request.era, _get_voice(request), beat_seconds, seed)


def compose_beat_example(genre: Genre, era: Era) -> Score:
    form = [PronouncedSection(SectionKind.INSTRUMENTAL, ())] * 2
    return _compose_form(form, genre, era, Voice.FEMALE, beat_seconds=0.5, seed=0)


def compose_name_preview(line: PronouncedLine, request: SongRequest) -> Score:
    form = [PronouncedSection(SectionKind.CHORUS, (line,))]
    return _compose_form(form, request.genre, request.era, _get_voice(request), 0.6, seed=0)


def _get_voice(request: SongRequest) -> Voice:
    return Voice.MALE if request.vocal is Vocal.MALE else Voice.FEMALE


def _count_line_bars(line: PronouncedLine) -> int:
    return max(2, (len(line.syllables) + 10) // 8)


def _count_section_bars(section: PronouncedSection) -> int:
    return sum(map(_count_line_bars, section.lines)) or 4


def _compose_form(
    form: Sequence[PronouncedSection],
    genre: Genre,
    era: Era,
    voice: Voice,
    beat_seconds: float,
    seed: int,
) -> Score:
    sections = []
    bar_index = 0
    for section in form:
        stream = create_random_stream(seed, section.kind)
        end_bar = bar_index + _count_section_bars(section)
        start_seconds = 4 * bar_index * beat_seconds
        lines = []
        for line in section.lines:
            lines.append(_set_line(line, voice, bar_index, beat_seconds, stream))
            bar_index += _count_line_bars(line)
        bar_index = end_bar
        intensity = 0.85 if section.kind is SectionKind.CHORUS else 0.4
        sections.append(
            ScoreSection(
                section.kind, start_seconds, 4 * end_bar * beat_seconds, intensity, tuple(lines)
            )
        )
    duration = sections[-1].end_seconds + DECAY_SECONDS
    return Score(
        genre,
        era,
        60 / beat_seconds,
        duration,
        tuple(sections),
        _arrange_bars(bar_index, beat_seconds),
    )


def _set_line(
    line: PronouncedLine, voice: Voice, bar_index: int, beat_seconds: float, stream: random.Random
) -> VocalLine:
    notes = []
    degree = 2
    for index in range(len(line.syllables)):
        chord = CHORDS[(bar_index + index // 8) % 4]
        allowed = [step for step, pitch in enumerate(SCALE) if index % 2 or pitch % 12 in chord]
        degree = min((abs(step - degree) + 2 * stream.random(), step) for step in allowed)[1]
        beats = 1.5 if index == len(line.syllables) - 1 else 0.5
        start_seconds = (4 * bar_index + index / 2) * beat_seconds + 0.25
        notes.append(
            (Note(start_seconds, beats * beat_seconds, TONICS[voice] + SCALE[degree], 90),)
        )
    return VocalLine(line.words, Singer(voice), VocalPart(voice, Delivery.SUNG, tuple(notes)))


def _arrange_bars(bar_count: int, beat_seconds: float) -> tuple[Track, ...]:
    drums, bass, chords = [], [], []
    for beat in range(4 * bar_count):
        chord = CHORDS[beat // 4 % 4]
        start_seconds = beat * beat_seconds + 0.25
        drums += [Note(start_seconds, 0.1, key, 90) for key in (42, 38 if beat % 2 else 36)]
        bass.append(Note(start_seconds, 0.9 * beat_seconds, 36 + chord[0], 90))
        chords += [Note(start_seconds, 0.9 * beat_seconds, 60 + pitch, 75) for pitch in chord]
    return (
        Track("drums", TrackRole.DRUMS, 0, 0.0, tuple(drums)),
        Track("bass", TrackRole.BASS, 33, 0.0, tuple(bass)),
        Track("piano", TrackRole.CHORDS, 0, -0.2, tuple(chords)),
    )
