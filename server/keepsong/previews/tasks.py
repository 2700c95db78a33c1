from keepsong.context import TaskTable
from keepsong.engine.request import SongRequest
from keepsong.previews import jobs
from keepsong.previews.beats import render_beat, render_missing_beats
from keepsong.previews.calls import create_call_handler
from keepsong.previews.schemas import BeatStyle, PronunciationPreviewCreate
from keepsong.previews.service import (
    purge_previews,
    render_pronunciation_preview,
    write_lyrics_preview,
)

TASKS: TaskTable = {
    jobs.PREVIEW_LYRICS: create_call_handler(SongRequest, write_lyrics_preview),
    jobs.PREVIEW_PRONUNCIATION: create_call_handler(
        PronunciationPreviewCreate, render_pronunciation_preview
    ),
    jobs.RENDER_BEAT: create_call_handler(BeatStyle, render_beat),
    jobs.RENDER_MISSING_BEATS: render_missing_beats,
    jobs.PURGE_PREVIEWS: purge_previews,
}
