"""The URLs of a song's cover."""

from typing import NamedTuple
from uuid import UUID

from keepsong.context import Context
from keepsong.engine.options import Occasion


class CoverUrls(NamedTuple):
    full_size: str
    thumbnail: str


def build_cover_urls(context: Context, cover_id: UUID | None, occasion: Occasion) -> CoverUrls:
    """Return signed URLs of the cover, or those of the occasion's artwork if cover_id is None."""
    covers_url = f"{context.settings.public_url}/covers"
    if cover_id is None:
        url = f"{covers_url}/defaults/{occasion}"
        return CoverUrls(url, f"{url}?size=thumbnail")
    url = f"{covers_url}/{cover_id}?token={context.media_signer.create_token(cover_id)}"
    return CoverUrls(url, f"{url}&size=thumbnail")
