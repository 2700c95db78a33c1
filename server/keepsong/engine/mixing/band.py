"""Mix a score's tracks into the band."""

from collections.abc import Callable
from concurrent.futures import Executor, Future

import numpy as np

from keepsong.engine.audio import (
    SAMPLE_RATE,
    Audio,
    convert_db_to_gain,
    count_frames,
    create_stereo_silence,
    fold_to_mono,
    iterate_audible_chunks,
)
from keepsong.engine.composition.model import Score, Track
from keepsong.engine.mixing.automation import LoudnessTarget, automate_loudness
from keepsong.engine.mixing.channel import render_channel
from keepsong.engine.mixing.dynamics import saturate_audio
from keepsong.engine.mixing.filters import add_convolution
from keepsong.engine.mixing.impulse_responses import build_reverb_response
from keepsong.engine.mixing.production import REFERENCE_LUFS, Production, load_production
from keepsong.engine.mixing.stereo import (
    add_panned_audio,
    add_side_signal,
    create_chorus,
    scale_stereo_width,
)

# The band's loudness difference between section intensities 0 and 1.
INTENSITY_RANGE_DB = 8.0
# Makes up for part of the voice's loudness in sections without it.
INSTRUMENTAL_LIFT_DB = 1.25
SECTION_RAMP_SECONDS = 0.4
# Looped samples would hold the last chord at its full level until their release cuts it off.
LAST_CHORD_HOLD_SECONDS = 0.4
LAST_CHORD_DECAY_DB_PER_SECOND = 7.0


class BandBus:
    """The sum of the tracks, and of their sends to the shared chorus and reverb."""

    def __init__(self, production: Production, frame_count: int) -> None:
        self._production = production
        self._audio = create_stereo_silence(frame_count)
        self._reverb_send = np.zeros(frame_count, np.float32)
        self._chorus_send = np.zeros(frame_count, np.float32)

    def add_channel(self, track: Track, audio: Audio) -> None:
        strip, era = self._production.strips[track.role], self._production.era
        for frames, chunk in iterate_audible_chunks(audio):
            add_panned_audio(self._audio[:, frames], chunk, track.pan * era.pan_ratio)
            mono = fold_to_mono(chunk)
            if strip.reverb_db is not None:
                self._reverb_send[frames] += mono * convert_db_to_gain(strip.reverb_db)
            if strip.has_chorus and era.chorus_db is not None:
                self._chorus_send[frames] += mono * convert_db_to_gain(era.chorus_db)

    def apply_effects(self, executor: Executor) -> Audio:
        """Return the sum with its chorus and reverb. Call this once, after the last track."""
        has_chorus = self._production.era.chorus_db is not None
        chorus_future = executor.submit(create_chorus, self._chorus_send) if has_chorus else None
        reverb_db = self._production.era.band_reverb_db + self._production.genre.reverb_db
        response = build_reverb_response(self._production.reverb, reverb_db)
        add_convolution(self._audio, self._reverb_send, response)
        if chorus_future:
            add_side_signal(self._audio, chorus_future.result())
        return self._audio


def mix_band(
    score: Score,
    executor: Executor,
    report_progress: Callable[[float], None] = lambda _fraction: None,
) -> Audio:
    """Return the stereo band. report_progress receives the fraction of tracks rendered."""
    production = load_production(score.genre, score.era)
    frame_count = count_frames(score.duration_seconds)
    bus = BandBus(production, frame_count)

    def add_track(track: Track, previous_future: Future[None] | None) -> None:
        audio = render_channel(track, frame_count, production)
        if previous_future:
            # Summing in score order keeps the result independent of thread timing.
            previous_future.result()
        bus.add_channel(track, audio)

    futures: list[Future[None]] = []
    for track in score.tracks:
        futures.append(executor.submit(add_track, track, futures[-1] if futures else None))
    for track_number, future in enumerate(futures, start=1):
        future.result()
        report_progress(track_number / len(futures))
    band = bus.apply_effects(executor)
    scale_stereo_width(band, production.era.stereo_width)
    automate_loudness(band, _build_section_targets(score))
    saturate_audio(band, production.era.tape_ceiling_db)
    _decay_last_chord(band, score)
    return band


def _decay_last_chord(band: Audio, score: Score) -> None:
    onset_seconds = max(note.start_seconds for track in score.tracks for note in track.notes)
    tail = band[:, count_frames(onset_seconds + LAST_CHORD_HOLD_SECONDS) :]
    times = np.arange(tail.shape[1]) / SAMPLE_RATE
    tail *= convert_db_to_gain(-LAST_CHORD_DECAY_DB_PER_SECOND) ** times


def _build_section_targets(score: Score) -> list[LoudnessTarget]:
    targets = []
    for section in score.sections:
        lufs = REFERENCE_LUFS - INTENSITY_RANGE_DB * (1 - section.intensity)
        if not section.lines:
            lufs += INSTRUMENTAL_LIFT_DB
        end_seconds = section.end_seconds - SECTION_RAMP_SECONDS
        targets.append(LoudnessTarget(section.start_seconds, end_seconds, lufs))
    return targets
