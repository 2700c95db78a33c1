"""The composition stage: pronounced lyrics in, a score out."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from keepsong.engine.composition import limits
from keepsong.engine.composition.arrangement.arranger import arrange_tracks
from keepsong.engine.composition.context import SongContext, create_context
from keepsong.engine.composition.form.excerpts import plan_beat_example, plan_name_preview
from keepsong.engine.composition.form.model import SongPlan
from keepsong.engine.composition.form.planner import plan_song
from keepsong.engine.composition.lead_sheet import (
    LeadSheet,
    convert_vocals_to_instrumental,
    end_on_last_bar,
    write_lead_sheet,
)
from keepsong.engine.composition.model import Score, ScoreSection
from keepsong.engine.composition.style.resolver import Style, resolve_style
from keepsong.engine.composition.vocal_parts import cast_vocal_lines
from keepsong.engine.options import Era, Genre, LyricsMode, Mood, Tempo, Vocal
from keepsong.engine.pronunciation.model import PronouncedLine, PronouncedSection
from keepsong.engine.request import SongRequest

FINAL_CHORD_HELD_SHARE = 0.52  # The rest of the final chord's time is decay.
# Lyrics that the engine wrote are within this range, unless the user edited the preview.
WRITTEN_LINE_COUNTS = range(20, 57)


@dataclass(frozen=True)
class Song:
    """A composed song in musical time, before it is cast and arranged."""

    plan: SongPlan
    sheet: LeadSheet
    context: SongContext
    vocal: Vocal


def compose_score(sections: Sequence[PronouncedSection], request: SongRequest, seed: int) -> Score:
    return build_score(write_song(sections, request, seed))


def compose_beat_example(genre: Genre, era: Era) -> Score:
    """Return 15 to 20 s of a verse and a chorus, with an instrument in place of the voice."""
    style = resolve_style(genre, era, Mood.JOYFUL, Tempo.MEDIUM)
    song = _write_planned_song(
        plan_beat_example(style), style, Vocal.FEMALE, seed=list(Era).index(era)
    )
    sheet = end_on_last_bar(convert_vocals_to_instrumental(song.sheet))
    return build_score(replace(song, sheet=sheet))


def compose_name_preview(line: PronouncedLine, request: SongRequest) -> Score:
    """Return 4 to 7 s in which one voice sings line as a hook."""
    style = _resolve_request_style(request)
    vocal = Vocal.FEMALE if request.vocal is Vocal.DUET else request.vocal
    return build_score(_write_planned_song(plan_name_preview(line, style), style, vocal, seed=0))


def write_song(sections: Sequence[PronouncedSection], request: SongRequest, seed: int) -> Song:
    style = _resolve_request_style(request)
    plan = plan_song(sections, style, _choose_duration_range(sections, request))
    return _write_planned_song(plan, style, request.vocal, seed)


def build_score(song: Song) -> Score:
    context = song.context
    convert_beat = context.tempo_map.convert_beat
    section_lines = cast_vocal_lines(song.sheet, song.vocal, context)
    vocal_lines = [line for lines in section_lines for line in lines]
    sections = tuple(
        ScoreSection(
            section.plan.kind,
            convert_beat(section.start_beat),
            convert_beat(section.end_beat),
            section.plan.intensity,
            lines,
        )
        for section, lines in zip(song.sheet.sections, section_lines, strict=True)
    )
    final_chord_start_seconds = sections[-1].end_seconds
    duration_seconds = final_chord_start_seconds + song.plan.final_chord_seconds
    release_seconds = (
        final_chord_start_seconds + FINAL_CHORD_HELD_SHARE * song.plan.final_chord_seconds
    )
    return Score(
        genre=context.style.genre_id,
        era=context.style.era_id,
        beats_per_minute=context.tempo_map.beats_per_minute,
        duration_seconds=duration_seconds,
        sections=(*sections[:-1], replace(sections[-1], end_seconds=duration_seconds)),
        tracks=arrange_tracks(song.sheet, vocal_lines, release_seconds, context),
    )


def _resolve_request_style(request: SongRequest) -> Style:
    is_light = request.vocal is Vocal.INSTRUMENTAL_LIGHT
    return resolve_style(request.genre, request.era, request.mood, request.tempo, is_light=is_light)


def _choose_duration_range(
    sections: Sequence[PronouncedSection], request: SongRequest
) -> tuple[float, float]:
    line_count = sum(len(section.lines) for section in sections)
    if request.lyrics_mode is LyricsMode.GENERATED and line_count in WRITTEN_LINE_COUNTS:
        return limits.WRITTEN_DURATION_RANGE
    return limits.MIN_DURATION_SECONDS, limits.MAX_DURATION_SECONDS


def _write_planned_song(plan: SongPlan, style: Style, vocal: Vocal, seed: int) -> Song:
    context = create_context(style, plan.tempo_map, vocal, seed)
    return Song(plan, write_lead_sheet(plan, context), context, vocal)
