"""Word timings, from the same phone times that the lead vocal is rendered with."""

from collections.abc import Sequence
from itertools import accumulate, islice, pairwise

from keepsong.engine.composition.model import Score
from keepsong.engine.timings import LineTiming, Timings, WordTiming
from keepsong.engine.vocals.phonetics import Segment
from keepsong.engine.vocals.phrasing import Phrase

TIME_DECIMALS = 3


def time_words(phrase: Phrase, segments: Sequence[Segment]) -> list[WordTiming]:
    """Time each word from its first phone to its last. segments are the phrase's sung phones."""
    phone_counts = (
        sum(len(syllable.phones) for syllable in word.syllables) for word in phrase.words
    )
    # A phrase with no rest before it starts its consonants under the previous word.
    offsets = [max(segments[0].start_seconds, -phrase.rest_seconds)]
    offsets += [segments[count - 1].end_seconds for count in accumulate(phone_counts)]
    times = [round(phrase.start_seconds + offset, TIME_DECIMALS) for offset in offsets]
    return [
        WordTiming(text=word.text, start_sec=start, end_sec=end)
        for word, (start, end) in zip(phrase.words, pairwise(times), strict=True)
    ]


def group_word_timings(score: Score, word_timings: Sequence[WordTiming]) -> Timings:
    """Group word_timings, which has every word of score in order, into lines."""
    remaining_timings = iter(word_timings)
    return Timings(
        lines=tuple(
            LineTiming(
                section=section.kind,
                section_index=section_index,
                voice=line.singer,
                text=" ".join(word.text for word in line.words),
                words=tuple(islice(remaining_timings, len(line.words))),
            )
            for section_index, section in enumerate(score.sections)
            for line in section.lines
        )
    )
