"""Detection of the proper names that a song will contain."""

from keepsong.engine.request import SongRequest


def find_names(request: SongRequest) -> tuple[str, ...]:
    return (request.recipient_name,) if request.recipient_name else ()
