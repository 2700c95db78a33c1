"""Render a score's vocal lines to dry stems and word timings."""

from collections import defaultdict
from collections.abc import Sequence
from concurrent.futures import Executor
from dataclasses import dataclass
from functools import partial

import numpy as np

from keepsong.engine.audio import SAMPLE_RATE, Audio, count_frames
from keepsong.engine.composition.model import Score, Voice
from keepsong.engine.randomness import create_random_stream
from keepsong.engine.scheduling import share_tasks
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


def render_vocals(score: Score, seed: int, executor: Executor | None = None) -> VocalStems:
    """Sing score on the calling thread, with help from any idle thread of executor."""
    phrases = list(plan_phrases([line for section in score.sections for line in section.lines]))
    recordings = _record_phrases(phrases, seed, executor)
    renderer = _PhraseRenderer(count_frames(score.duration_seconds), seed)
    word_timings: list[WordTiming] = []
    for phrase in phrases:
        phrase_recordings = [recordings[take] for take in _list_takes(phrase)]
        renderer.add_phrase(phrase, phrase_recordings)
        word_timings += time_words(phrase, phrase_recordings[0].segments)
    return VocalStems(
        lead=renderer.stems[Stem.LEAD][0],
        partner=renderer.stems[Stem.PARTNER][0],
        harmonies=renderer.stems[Stem.HARMONIES].T,
        timings=group_word_timings(score, word_timings),
    )


def _list_takes(phrase: Phrase) -> list[Take]:
    return [
        Take(phrase.spoken_words, layer.part, phrase.max_onset_seconds, index)
        for index, layer in enumerate(assign_layers(phrase.parts, phrase.singer))
    ]


def _record_phrases(
    phrases: Sequence[Phrase], seed: int, executor: Executor | None
) -> dict[Take, Recording]:
    """Sing each distinct take once, and predict the speech of repeated words once."""
    takes_by_words = defaultdict(list)
    for take in dict.fromkeys(take for phrase in phrases for take in _list_takes(phrase)):
        takes_by_words[take.words].append(take)
    tasks = [partial(_sing_takes, takes, seed) for takes in takes_by_words.values()]
    results = share_tasks(tasks, executor) if executor else [task() for task in tasks]
    return {take: recording for result in results for take, recording in result.items()}


def _sing_takes(takes: Sequence[Take], seed: int) -> dict[Take, Recording]:
    """Sing takes, which all have the same words."""
    speeches = predict_speeches(takes[0].words)
    voices = {take.part.voice for take in takes}
    speech_by_voice = {voice: blend_speeches(speeches, voice) for voice in voices}
    recordings = {}
    for take in takes:
        generator = _create_generator(seed, repr(take.part), take.layer_index)
        recordings[take] = sing_take(take, speech_by_voice[take.part.voice], generator)
    return recordings


def _create_generator(seed: int, *stream_key: str | int) -> np.random.Generator:
    stream = create_random_stream(seed, "vocals", *stream_key)
    return np.random.default_rng(stream.getrandbits(64))


class _PhraseRenderer:
    """Accumulates one song's stems."""

    def __init__(self, sample_count: int, seed: int) -> None:
        self.stems = {
            stem: np.zeros((channel_count, sample_count), np.float32)
            for stem, channel_count in CHANNEL_COUNTS.items()
        }
        self._seed = seed

    def add_phrase(self, phrase: Phrase, recordings: Sequence[Recording]) -> None:
        """Add recordings, one for each layer of phrase, to the stems."""
        layers = assign_layers(phrase.parts, phrase.singer)
        for layer, recording in zip(layers, recordings, strict=True):
            self._add_audio(
                layer, recording.samples, phrase.start_seconds + recording.start_seconds
            )
        self._add_breath(layers[0], phrase, recordings[0])

    def _add_breath(self, layer: Layer, phrase: Phrase, recording: Recording) -> None:
        end_offset_seconds = recording.start_seconds - BREATH_HOLD_SECONDS
        available_seconds = phrase.rest_seconds + end_offset_seconds - RELEASE_SECONDS
        if available_seconds < MIN_BREATH_SECONDS:
            return
        generator = _create_generator(self._seed, "breath", count_frames(phrase.start_seconds))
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
