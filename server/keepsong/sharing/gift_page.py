"""The gift page. Its template receives only public fields, never the song or its owner."""

from http import HTTPStatus
from typing import NamedTuple
from urllib.parse import urlsplit

from fastapi.responses import HTMLResponse

from keepsong.context import Context
from keepsong.engine.options import Occasion
from keepsong.errors import ApiError
from keepsong.pages.rendering import render_page
from keepsong.sharing.links import Gift, build_link_url
from keepsong.songs.files import get_version_directory, read_timings
from keepsong.songs.models import Song


class ErrorText(NamedTuple):
    heading: str
    message: str


GREETINGS = {
    Occasion.BIRTHDAY: "A birthday song",
    Occasion.GRADUATION: "A graduation song",
    Occasion.ANNIVERSARY: "An anniversary song",
    Occasion.MEMORIAL: "A song of remembrance",
    Occasion.JUST_BECAUSE: "A song, just because",
    Occasion.FREE_IDEA: "An original song",
}
ERROR_TEXTS = {
    HTTPStatus.NOT_FOUND: ErrorText(
        "We can't find this song",
        "Part of the link may be missing. Try opening it again from the message it came in.",
    ),
    HTTPStatus.GONE: ErrorText(
        "This link is no longer active",
        "Links last 30 days, or until they're turned off. Ask whoever sent it for a new one.",
    ),
    HTTPStatus.TOO_MANY_REQUESTS: ErrorText(
        "This song is in demand", "It's being downloaded a lot right now. Try again in a minute."
    ),
}


def format_dedication(song: Song) -> str | None:
    if not song.recipient_name:
        return None
    prefix = "In memory of" if song.occasion is Occasion.MEMORIAL else "For"
    return f"{prefix} {song.recipient_name}"


def render_gift_page(context: Context, gift: Gift) -> HTMLResponse:
    url = build_link_url(context, gift.link)
    return render_page(
        "gift.html",
        url=url,
        path=urlsplit(url).path,
        title=gift.song.title,
        occasion=gift.song.occasion,
        greeting=GREETINGS[gift.song.occasion],
        dedication=format_dedication(gift.song),
        duration_seconds=gift.version.duration_sec,
        lines=read_timings(get_version_directory(context, gift.version)).lines,
        expires_at=gift.link.expires_at,
    )


def render_error_page(error: ApiError) -> HTMLResponse:
    response = render_page("gift_error.html", error.status, text=ERROR_TEXTS[error.status])
    response.headers.update(error.headers)
    return response
