from pydantic import Field

from keepsong.notifications.senders import Platform
from keepsong.schema import Schema


class DeviceRegistration(Schema):
    platform: Platform
    # APNs puts the token in a URL path, so the pattern admits no slash or dot.
    token: str = Field(pattern=r"^[A-Za-z0-9_:-]+$", max_length=1024)
