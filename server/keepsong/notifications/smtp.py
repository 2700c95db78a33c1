"""Mail over SMTP."""

import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType


class SmtpSettings(ConnectionConfig):
    MAIL_PORT: int = 587
    MAIL_STARTTLS: bool = True
    MAIL_SSL_TLS: bool = False
    MAIL_FROM_NAME: str | None = "Keepsong"
    TIMEOUT: int = 10


class SmtpSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._mailer = FastMail(settings)

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = MessageSchema.model_validate(
            {
                "recipients": [recipient],
                "subject": subject,
                "body": body,
                "subtype": MessageType.plain,
            }
        )
        asyncio.run(self._mailer.send_message(message))
