from typing import Annotated

from pydantic import StringConstraints

from keepsong.engine.options import Era, Genre
from keepsong.engine.request import MAX_NAME_LENGTH, SongRequest
from keepsong.schema import Schema
from keepsong.text import SINGLE_LINE


class DraftCheck(Schema):
    names: list[str]


class LyricsPreview(Schema):
    lyrics: str


class PronunciationPreviewCreate(SongRequest):
    name: Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE]


class PronunciationPreview(Schema):
    audio_url: str


class BeatStyle(Schema):
    genre: Genre
    era: Era


class BeatExample(BeatStyle):
    id: str
    audio_url: str
    duration_sec: int
