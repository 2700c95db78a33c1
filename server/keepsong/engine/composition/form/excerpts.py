"""The forms of the two short scores: a beat example and a name preview."""

from collections.abc import Sequence
from dataclasses import replace

from keepsong.engine.composition.form.model import SectionPlan, SongPlan
from keepsong.engine.composition.form.outline import OutlineSection
from keepsong.engine.composition.form.pacing import SQUARE, Pacing, lay_out_section
from keepsong.engine.composition.form.planner import build_tempo_map, fit_tempo
from keepsong.engine.composition.limits import MIN_CLEAR_NOTE_SECONDS
from keepsong.engine.composition.notation import EIGHTH
from keepsong.engine.composition.style.resolver import Style
from keepsong.engine.composition.style.schema import Texture, Theme
from keepsong.engine.composition.tempo_map import TempoMap
from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.pronunciation.model import PronouncedLine, SpokenWord, Syllable, Word

# Each range excludes the final chord.
EXAMPLE_SECONDS_RANGE = (13.0, 17.5)
EXAMPLE_FINAL_CHORD_SECONDS = 2.4
PREVIEW_SECONDS_RANGE = (3.0, 5.5)
PREVIEW_FINAL_CHORD_SECONDS = 1.4

MIN_EIGHT_BAR_BEATS_PER_MINUTE = 93
MAX_CLEAR_BEATS_PER_MINUTE = int(60 * EIGHTH / MIN_CLEAR_NOTE_SECONDS)
PREVIEW_ENTRY_BEAT = 1.0
# The tail also covers the late entry, because a preview has no intro to hold a pickup.
PREVIEW_PACING = Pacing(multiple_steps=8, padding_share=0, tail_steps=8)

# A line of seven alternating stresses, which gives a beat example's tune its meter.
WORDLESS_LINE = PronouncedLine(
    tuple(
        Word("la", (SpokenWord("la", (Syllable(("l", "aa"), is_stressed=index % 2 == 0),)),))
        for index in range(7)
    )
)


def plan_beat_example(style: Style) -> SongPlan:
    """Return two or four bars of verse that build into four of chorus, or an eight-bar blues.

    The last bar becomes the final chord.
    """
    has_eight_bars = style.preferred_tempo.beats_per_minute >= MIN_EIGHT_BAR_BEATS_PER_MINUTE
    line_counts = {Theme.VERSE: 2 if has_eight_bars else 1, Theme.CHORUS: 2}
    if style.genre.has_twelve_bar_form:
        line_counts = {Theme.CHORUS: 4}
    form = tuple(
        _plan_section(theme, (WORDLESS_LINE,) * count, SQUARE)
        for theme, count in line_counts.items()
    )
    bar_count = sum(section.bar_count for section in form) - 1
    tempo_map = _fit_tempo_map(form, bar_count, style, EXAMPLE_SECONDS_RANGE)
    return SongPlan(form, tempo_map, EXAMPLE_FINAL_CHORD_SECONDS)


def plan_name_preview(line: PronouncedLine, style: Style) -> SongPlan:
    """Return one chorus line over a soft band. A line of over 16 syllables can exceed 7 s."""
    section = _plan_section(Theme.CHORUS, (line,), PREVIEW_PACING)
    form = (replace(section, texture=Texture.SOFT, earliest_entry_beat=PREVIEW_ENTRY_BEAT),)
    tempo_map = _fit_tempo_map(form, section.bar_count, style, PREVIEW_SECONDS_RANGE)
    return SongPlan(form, tempo_map, PREVIEW_FINAL_CHORD_SECONDS)


def _fit_tempo_map(
    form: Sequence[SectionPlan], bar_count: int, style: Style, seconds_range: tuple[float, float]
) -> TempoMap:
    beats_per_minute = fit_tempo(style.preferred_tempo.beats_per_minute, bar_count, *seconds_range)
    return build_tempo_map(form, style, min(beats_per_minute, MAX_CLEAR_BEATS_PER_MINUTE))


def _plan_section(theme: Theme, lines: tuple[PronouncedLine, ...], pacing: Pacing) -> SectionPlan:
    section = lay_out_section(OutlineSection(SectionKind(theme), theme, lines), pacing)
    return replace(section, texture=Texture(theme), is_last_sung=theme is Theme.CHORUS)
