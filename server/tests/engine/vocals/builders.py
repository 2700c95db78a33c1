"""Small vocal lines for the vocals tests."""

from itertools import cycle

from benchmarks.vocal_scores import build_vocal_score
from keepsong.engine.composition.model import Delivery, Note, VocalLine, VocalPart, Voice
from keepsong.engine.lyrics.model import Singer
from keepsong.engine.pronunciation.model import SpokenWord, Syllable, Word
from keepsong.engine.pronunciation.pronouncer import pronounce_line
from keepsong.engine.vocals.renderer import render_vocals


def build_word(spelling, *transcriptions):
    """Each of transcriptions is one syllable's phones, separated by spaces."""
    syllables = tuple(Syllable(tuple(phones.split()), True) for phones in transcriptions)
    return Word(spelling, (SpokenWord(spelling, syllables),))


def set_words(words, syllable_notes, voice=Voice.MALE, delivery=Delivery.SUNG):
    part = VocalPart(voice, delivery, tuple(map(tuple, syllable_notes)))
    return VocalLine(tuple(words), Singer(voice), part)


def build_line(text, pitches=(52,), note_seconds=0.4, start_seconds=1.0, velocity=90, **options):
    """Set text legato on equal notes that cycle through pitches."""
    words = pronounce_line(text)
    syllable_count = sum(len(word.syllables) for word in words)
    syllable_notes = [
        [Note(start_seconds + index * note_seconds, note_seconds, pitch, velocity)]
        for index, pitch in zip(range(syllable_count), cycle(pitches))
    ]
    return set_words(words, syllable_notes, **options)


def render_lines(*lines, seed=0):
    return render_vocals(build_vocal_score(lines), seed)
