"""Push and mail stand-ins that log each message instead of sending it."""

import structlog

from keepsong.notifications.senders import PushMessage

logger = structlog.get_logger()


class FakePushSender:
    def send_push(self, device_token: str, message: PushMessage) -> None:
        logger.info("fake_push_sent", title=message.title, body=message.body)


class FakeMailSender:
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        logger.info("fake_mail_sent", recipient=recipient, subject=subject, body=body)
