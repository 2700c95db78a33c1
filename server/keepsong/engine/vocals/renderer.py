"""Render a score's vocal lines to dry stems and word timings."""

from dataclasses import dataclass
from functools import cache

import numpy as np

from keepsong.engine.audio import SAMPLE_RATE, Audio, count_frames
from keepsong.engine.composition.model import Score, Voice
from keepsong.engine.randomness import create_random_stream
from keepsong.engine.timings import Timings, WordTiming
from keepsong.engine.vocals.blending import blend_speeches, predict_speeches
from keepsong.engine.vocals.breath import BREATH_HOLD_SECONDS, MIN_BREATH_SECONDS, synthesize_breath
from keepsong.engine.vocals.layers import Layer, Stem, assign_layers
from keepsong.engine.vocals.phrasing import RELEASE_SECONDS, Phrase, plan_phrases
from keepsong.engine.vocals.singer import Recording, Take, sing_take
from keepsong.engine.vocals.vocal_tract import get_vowel_cepstra
from keepsong.engine.vocals.word_timings import group_word_timings, time_words

CHANNEL_COUNTS = {Stem.LEAD: 1, Stem.PARTNER: 1, Stem.HARMONIES: 2}


@dataclass(frozen=True)
class VocalStems:
    """Dry audio on the song's timeline."""

    lead: Audio  # Mono.
    partner: Audio  # Mono: the duet partner on lines that both voices sing.
    harmonies: Audio  # Shape (frames, 2).
    timings: Timings


def load_voices() -> None:
    """Load the speech models, or raise MissingDependencyError, and measure their vowels."""
    for voice in Voice:
        get_vowel_cepstra(voice)


def render_vocals(score: Score, seed: int) -> VocalStems:
    renderer = _PhraseRenderer(count_frames(score.duration_seconds), seed)
    word_timings: list[WordTiming] = []
    for phrase in plan_phrases([line for section in score.sections for line in section.lines]):
        lead_recording = renderer.add_phrase(phrase)
        word_timings += time_words(phrase, lead_recording.segments)
    return VocalStems(
        lead=renderer.stems[Stem.LEAD][0],
        partner=renderer.stems[Stem.PARTNER][0],
        harmonies=renderer.stems[Stem.HARMONIES].T,
        timings=group_word_timings(score, word_timings),
    )


class _PhraseRenderer:
    """Accumulates one song's stems. Repeated words are predicted once, and takes sung once."""

    def __init__(self, sample_count: int, seed: int) -> None:
        self.stems = {
            stem: np.zeros((channel_count, sample_count), np.float32)
            for stem, channel_count in CHANNEL_COUNTS.items()
        }
        self._seed = seed
        self._get_speeches = cache(predict_speeches)
        self._recordings: dict[Take, Recording] = {}

    def add_phrase(self, phrase: Phrase) -> Recording:
        """Add every layer of phrase to the stems, and return the lead's recording."""
        layers = assign_layers(phrase.parts, phrase.singer)
        recordings = []
        for index, layer in enumerate(layers):
            take = Take(phrase.spoken_words, layer.part, phrase.max_onset_seconds, index)
            recording = self._get_recording(take)
            self._add_audio(
                layer, recording.samples, phrase.start_seconds + recording.start_seconds
            )
            recordings.append(recording)
        self._add_breath(layers[0], phrase, recordings[0])
        return recordings[0]

    def _get_recording(self, take: Take) -> Recording:
        if take not in self._recordings:
            generator = self._create_generator(repr(take.part), take.layer_index)
            speech = blend_speeches(self._get_speeches(take.words), take.part.voice)
            self._recordings[take] = sing_take(take, speech, generator)
        return self._recordings[take]

    def _add_breath(self, layer: Layer, phrase: Phrase, recording: Recording) -> None:
        end_offset_seconds = recording.start_seconds - BREATH_HOLD_SECONDS
        available_seconds = phrase.rest_seconds + end_offset_seconds - RELEASE_SECONDS
        if available_seconds < MIN_BREATH_SECONDS:
            return
        generator = self._create_generator("breath", count_frames(phrase.start_seconds))
        samples = synthesize_breath(layer.part.voice, available_seconds, generator)
        end_seconds = phrase.start_seconds + end_offset_seconds
        self._add_audio(layer, samples, end_seconds - len(samples) / SAMPLE_RATE)

    def _add_audio(self, layer: Layer, samples: Audio, start_seconds: float) -> None:
        """Add the part of samples that lies inside the song to the layer's stem."""
        offset = count_frames(start_seconds + layer.delay_seconds)
        samples = samples[max(-offset, 0) :]
        for channel, gain in zip(self.stems[layer.stem], layer.channel_gains, strict=True):
            destination = channel[max(offset, 0) :][: len(samples)]
            destination += gain * samples[: len(destination)]

    def _create_generator(self, *stream_key: str | int) -> np.random.Generator:
        stream = create_random_stream(self._seed, "vocals", *stream_key)
        return np.random.default_rng(stream.getrandbits(64))
