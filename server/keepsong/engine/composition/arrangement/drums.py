"""Plays the drum part: grooves, fills, builds and cymbal accents."""

import random

from keepsong.engine.composition.arrangement.part_rhythm import (
    LIGHT_TEXTURES,
    find_groove_end_beat,
    play_pattern,
)
from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.form.model import Passage
from keepsong.engine.composition.lead_sheet import LeadSheet, SheetSection
from keepsong.engine.composition.notation import BEATS_PER_BAR, SIXTEENTH, BeatNote
from keepsong.engine.composition.patterns import parse_pattern
from keepsong.engine.composition.style.data_files import load_drum_keys
from keepsong.engine.composition.style.resolver import Style
from keepsong.engine.composition.style.schema import DrumLanes, Texture

DRUM_VELOCITIES = {"X": 108, "x": 84, "o": 56}
ACCENT_VELOCITY = 96
SOFT_ACCENT_VELOCITY = 64
PHRASE_BEATS = 8 * BEATS_PER_BAR
FINALE_PHRASE_BEATS = 4 * BEATS_PER_BAR
LOUD_TEXTURES = (Texture.CHORUS, Texture.FINALE)


def play_drums(sheet: LeadSheet, context: SongContext) -> list[BeatNote]:
    stream = context.create_stream("fills")
    notes = []
    for index, section in enumerate(sheet.sections):
        notes += _play_section(section, sheet.is_before_chorus(index), stream, context)
    is_loud = _get_texture(sheet.sections[-1], context.style) in LOUD_TEXTURES
    final_velocity = ACCENT_VELOCITY if is_loud else SOFT_ACCENT_VELOCITY
    return notes + _play_accent(sheet.final_chord_beat, final_velocity, context.style)


def _has_light_drums(style: Style) -> bool:
    return style.is_light or style.mood.has_light_drums


def _get_texture(section: SheetSection, style: Style) -> Texture:
    texture = section.plan.texture
    return LIGHT_TEXTURES[texture] if _has_light_drums(style) else texture


def _play_section(
    section: SheetSection, is_before_chorus: bool, stream: random.Random, context: SongContext
) -> list[BeatNote]:
    """Each phrase ends with a fill, and starts with an accent if it is loud."""
    style = context.style
    texture = _get_texture(section, style)
    groove = {} if section.plan.passage is Passage.BREAK else style.merge_grooves(texture)
    phrase_beats = FINALE_PHRASE_BEATS if texture is Texture.FINALE else PHRASE_BEATS
    groove_end_beat = find_groove_end_beat(section, context)
    notes = []
    for start_beat, end_beat in _list_phrases(section, phrase_beats):
        ends_before_chorus = is_before_chorus and end_beat == section.end_beat
        fill = _choose_fill(texture, ends_before_chorus, style, stream)
        fill_beats = max((parse_pattern(lane).beat_count for lane in fill.values()), default=0)
        if texture in LOUD_TEXTURES:
            notes += _play_accent(start_beat, ACCENT_VELOCITY, style)
        notes += _play_lanes(
            groove, start_beat, min(end_beat - fill_beats, groove_end_beat), context
        )
        notes += _play_lanes(fill, end_beat - fill_beats, end_beat, context)
    if groove and groove_end_beat < section.end_beat:
        notes += _play_accent(groove_end_beat, SOFT_ACCENT_VELOCITY, style)
    return notes


def _choose_fill(
    texture: Texture, is_before_chorus: bool, style: Style, stream: random.Random
) -> DrumLanes:
    if is_before_chorus and (style.genre.drums.always_builds or not _has_light_drums(style)):
        return style.genre.drums.build
    return {} if texture is Texture.SOFT else stream.choice(style.genre.drums.fills)


def _list_phrases(section: SheetSection, phrase_beats: int) -> list[tuple[int, int]]:
    """Return the start and end beats of each phrase. The last one absorbs any remainder."""
    phrase_count = max(1, section.plan.beat_count // phrase_beats)
    start_beats = [section.start_beat + index * phrase_beats for index in range(phrase_count)]
    return list(zip(start_beats, [*start_beats[1:], section.end_beat], strict=True))


def _play_lanes(
    lanes: DrumLanes, start_beat: float, end_beat: float, context: SongContext
) -> list[BeatNote]:
    drum_keys = load_drum_keys()
    return [
        BeatNote(hit.start_beat, hit.end_beat, drum_keys[drum], DRUM_VELOCITIES[hit.symbol])
        for drum, pattern in lanes.items()
        for hit in play_pattern(pattern, start_beat, end_beat, context.tempo_map)
    ]


def _play_accent(beat: float, velocity: int, style: Style) -> list[BeatNote]:
    drums = ("kick", style.genre.drums.accent_cymbal)
    return [BeatNote(beat, beat + SIXTEENTH, load_drum_keys()[drum], velocity) for drum in drums]
