from keepsong.notifications.senders import MailSender, Platform, PushSender


def create_fake_push_senders() -> dict[Platform, PushSender]:
    return {}


def create_fake_mail_sender() -> MailSender:
    return object()
