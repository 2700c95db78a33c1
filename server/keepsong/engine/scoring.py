"""Set lyrics to music. This module loads no audio library."""

from keepsong.engine.composition.composer import compose_score
from keepsong.engine.composition.model import Score
from keepsong.engine.lyrics.parser import parse_lyrics
from keepsong.engine.pronunciation.pronouncer import pronounce_lyrics
from keepsong.engine.request import SongRequest


def compose_song(request: SongRequest, lyrics_text: str, seed: int) -> Score:
    return compose_score(pronounce_lyrics(parse_lyrics(lyrics_text), request), request, seed)
