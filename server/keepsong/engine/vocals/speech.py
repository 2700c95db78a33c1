"""Predict how words are spoken: phone durations and mel-cepstra from Flite's statistical models.

The utterance is assembled from the given phones, so Flite's tokeniser, lexicon and post-lexical
rules cannot add, drop or change one.
"""

import ctypes
from collections.abc import Sequence
from contextlib import closing
from dataclasses import dataclass

import numpy as np

from keepsong.engine.pronunciation.model import SpokenWord, Syllable
from keepsong.engine.vocals.flite import (
    STREAM_STOP,
    Speaker,
    StreamCallback,
    Utterance,
    load_flite,
    load_flite_voice,
)
from keepsong.engine.vocals.frames import Contour, Matrix, interpolate_rows
from keepsong.engine.vocals.phonetics import Segment

FLITE_FRAME_SECONDS = 0.005
# Flite's cost is proportional to its frame count. Its times are scaled back to the normal rate.
DURATION_STRETCH = 0.9
SPEECH_FRAME_SECONDS = FLITE_FRAME_SECONDS / DURATION_STRETCH
RELATION_NAMES = (b"Token", b"Phrase", b"Word", b"Syllable", b"SylStructure", b"Segment")
# Flite finds function words by name and reduces them, whereas singers give them full vowels.
CONTENT_WORD_NAME = b"word"

_stop_waveform_synthesis = StreamCallback(lambda *_: STREAM_STOP)


@dataclass(frozen=True)
class Speech:
    segments: tuple[Segment, ...]  # One per phone. Silence precedes and follows them.
    cepstra: Matrix

    @property
    def frame_times(self) -> Contour:
        return np.arange(len(self.cepstra), dtype=np.float64) * SPEECH_FRAME_SECONDS

    @property
    def boundary_times(self) -> Contour:
        """The start of each phone, then the end of the last."""
        starts = [segment.start_seconds for segment in self.segments]
        return np.array([*starts, self.segments[-1].end_seconds])

    def sample_cepstra(self, times: Contour) -> Matrix:
        return interpolate_rows(self.cepstra, times / SPEECH_FRAME_SECONDS)


def predict_speech(words: Sequence[SpokenWord], speaker: Speaker) -> Speech:
    with closing(_FliteUtterance(speaker)) as utterance:
        for word in words:
            utterance.add_word(word)
        cepstra = utterance.predict_cepstra()
        return Speech(utterance.get_segments(), cepstra)


def _has_full_vowel(syllable: Syllable, word: SpokenWord) -> bool:
    is_prominent = syllable.is_stressed or len(word.syllables) == 1
    return is_prominent and "ax" not in syllable.phones


class _FliteUtterance:
    """A native utterance of one phrase."""

    def __init__(self, speaker: Speaker) -> None:
        self._flite = load_flite()
        self._handle = self._flite.utt_init(self._flite.new_utterance(), load_flite_voice(speaker))
        self._features = Utterance.from_address(self._handle).features
        for name in RELATION_NAMES:
            self._flite.utt_relation_create(self._handle, name)
        self._phrase_item = self._append_item(b"Phrase", b"name", b"B")
        self._phone_items: list[tuple[str, int]] = []

    def close(self) -> None:
        self._flite.delete_utterance(self._handle)

    def add_word(self, word: SpokenWord) -> None:
        flite = self._flite
        word_item = self._append_item(b"Word", b"name", CONTENT_WORD_NAME)
        flite.item_add_daughter(self._phrase_item, word_item)
        structure = flite.utt_relation(self._handle, b"SylStructure")
        word_node = flite.relation_append(structure, word_item)
        for syllable in word.syllables:
            stress = b"1" if _has_full_vowel(syllable, word) else b"0"
            syllable_item = self._append_item(b"Syllable", b"stress", stress)
            syllable_node = flite.item_add_daughter(word_node, syllable_item)
            for phone in syllable.phones:
                phone_item = self._append_item(b"Segment", b"name", phone.encode())
                flite.item_add_daughter(syllable_node, phone_item)
                self._phone_items.append((phone, phone_item))

    def predict_cepstra(self) -> Matrix:
        flite = self._flite
        flite.feat_set_float(self._features, b"duration_stretch", DURATION_STRETCH)
        self._disable_waveform()
        flite.default_pause_insertion(self._handle)
        flite.cart_intonation(self._handle)
        flite.cg_synth(self._handle)
        return self._generate_trajectories()[:, 1:]  # Column 0 is the spoken F0.

    def get_segments(self) -> tuple[Segment, ...]:
        """Return the phone times that predict_cepstra assigned."""
        return tuple(
            Segment(
                phone,
                self._flite.ffeature_float(item, b"p.end") / DURATION_STRETCH,
                self._flite.ffeature_float(item, b"end") / DURATION_STRETCH,
            )
            for phone, item in self._phone_items
        )

    def _append_item(self, relation_name: bytes, feature_name: bytes, value: bytes) -> int:
        """Flite keeps a pointer to feature_name, which must therefore be a constant."""
        relation = self._flite.utt_relation(self._handle, relation_name)
        item: int = self._flite.relation_append(relation, None)
        self._flite.item_set_string(item, feature_name, value)
        return item

    def _disable_waveform(self) -> None:
        streaming_info = self._flite.new_audio_streaming_info()
        streaming_info.contents.callback = _stop_waveform_synthesis
        value = self._flite.audio_streaming_info_val(streaming_info)
        self._flite.feat_set(self._features, b"streaming_info", value)

    def _generate_trajectories(self) -> Matrix:
        """Smooth the predicted distributions by maximum likelihood parameter generation."""
        flite = self._flite
        distributions = flite.val_track(flite.feat_val(self._features, b"param_track"))
        model = flite.val_cg_db(flite.feat_val(self._features, b"cg_db"))
        track = flite.mlpg(distributions, model).contents
        shape = (track.frame_count, track.channel_count)
        row_size = track.channel_count * ctypes.sizeof(ctypes.c_float)
        rows = [ctypes.string_at(row, row_size) for row in track.frames[: track.frame_count]]
        flite.delete_track(track)
        return np.frombuffer(b"".join(rows), np.float32).reshape(shape)
