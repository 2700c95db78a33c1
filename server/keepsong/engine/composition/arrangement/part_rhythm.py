"""Decides when a pitched part plays, and on which chord."""

from collections.abc import Iterator
from typing import NamedTuple

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.form.model import Passage
from keepsong.engine.composition.lead_sheet import LeadSheet, SheetSection
from keepsong.engine.composition.notation import BEATS_PER_BAR, ChordChart, ChordSpan
from keepsong.engine.composition.patterns import Hit, repeat_pattern
from keepsong.engine.composition.style.schema import Part, Texture, Voicing
from keepsong.engine.composition.tempo_map import TempoMap

BREAK_HOLD_BEATS = 3
LAST_SIXTEENTH = 0.75
LIGHT_TEXTURES = {
    Texture.SOFT: Texture.SOFT,
    Texture.VERSE: Texture.SOFT,
    Texture.BRIDGE: Texture.SOFT,
    Texture.CHORUS: Texture.VERSE,
    Texture.FINALE: Texture.VERSE,
}


class ChordHit(NamedTuple):
    start_beat: float
    end_beat: float
    symbol: str
    span: ChordSpan

    @property
    def is_on_beat(self) -> bool:
        return self.start_beat % 1 == 0


def list_part_hits(part: Part, sheet: LeadSheet, context: SongContext) -> list[ChordHit]:
    """Return part's hits in the whole song. A part that plays at the end joins the final chord."""
    held_symbol = "1" if part.voicing is Voicing.BASS_LINE else "D"
    hits: list[Hit] = []
    for section in sheet.sections:
        pattern = _choose_pattern(part, section, context)
        if pattern and section.plan.passage is Passage.BREAK:
            hits.append(Hit(section.start_beat, section.start_beat + BREAK_HOLD_BEATS, held_symbol))
        else:
            end_beat = find_groove_end_beat(section, context)
            hits += play_pattern(pattern, section.start_beat, end_beat, context.tempo_map)
    if _choose_pattern(part, sheet.sections[-1], context):
        start_beat = find_groove_end_beat(sheet.sections[-1], context)
        hits.append(Hit(start_beat, sheet.final_chord_beat + BEATS_PER_BAR, held_symbol))
    return [chord_hit for hit in hits for chord_hit in _attach_chords(hit, sheet.chart)]


def find_groove_end_beat(section: SheetSection, context: SongContext) -> int:
    """In the last bar of a ritardando, the band leaves its patterns and holds each chord."""
    is_slowing = section.plan.passage is Passage.ENDING and context.style.genre.has_ritardando
    return section.end_beat - BEATS_PER_BAR * is_slowing


def play_pattern(
    pattern: str, start_beat: float, end_beat: float, tempo_map: TempoMap
) -> list[Hit]:
    """Repeat pattern. A beat with a triplet feel has three parts, so it has no fourth sixteenth."""
    hits = repeat_pattern(pattern, start_beat, end_beat)
    if tempo_map.has_triplet_feel:
        return [hit for hit in hits if hit.start_beat % 1 != LAST_SIXTEENTH]
    return hits


def _choose_pattern(part: Part, section: SheetSection, context: SongContext) -> str:
    """Return the same pattern for every section of a texture, or "" if part rests."""
    texture = section.plan.texture
    if context.style.is_light:
        texture = LIGHT_TEXTURES[texture]
    if texture is Texture.FINALE and texture not in part.patterns:
        texture = Texture.CHORUS
    return context.create_stream("pattern", part.name, texture).choice(
        part.patterns.get(texture, ("",))
    )


def _attach_chords(hit: Hit, chart: ChordChart) -> Iterator[ChordHit]:
    """Strike hit again at each chord change that it is held through."""
    *earlier_spans, last_span = chart.list_spans(hit.start_beat, hit.end_beat)
    start_beat = hit.start_beat
    for span in earlier_spans:
        yield ChordHit(start_beat, span.end_beat, hit.symbol, span)
        start_beat = span.end_beat
    yield ChordHit(start_beat, hit.end_beat, hit.symbol, last_span)
