"""A local SMTP server that keeps the messages it receives."""

import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class SmtpMock:
    def __init__(self, port):
        self.messages = []
        self.is_available = True
        self.environment = {
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(port),
            "MAIL_STARTTLS": "false",
            "USE_CREDENTIALS": "false",
            "MAIL_USERNAME": "",
            "MAIL_PASSWORD": "",
            "MAIL_FROM": "keepsong@example.com",
        }

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        if not self.is_available:
            return "451 Try again later"
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@contextmanager
def run_smtp_mock():
    port = find_free_port()
    mock = SmtpMock(port)
    controller = Controller(mock, hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    try:
        yield mock
    finally:
        controller.stop()
