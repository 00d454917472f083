"""SMS delivery through an SMTP mail-to-SMS gateway."""

import asyncio
import logging
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import formatdate
from typing import Protocol

from gilmoa.auth.errors import SmsDeliveryError
from gilmoa.config import SmtpSettings
from gilmoa.users.phone import format_national_phone

logger = logging.getLogger(__name__)

# Below the app's 15 s request timeout, so that the user sees the cause.
SMTP_TIMEOUT_S = 10
MAX_SMTP_CONNECTIONS = 16


class SmsSender(Protocol):
    async def send_sms(self, *, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise SmsDeliveryError."""


class SmtpSmsSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # A separate pool, so that a slow gateway cannot occupy the threads that score trips.
        self._executor = ThreadPoolExecutor(MAX_SMTP_CONNECTIONS)

    async def send_sms(self, *, phone: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = f"{format_national_phone(phone)}@{self._settings.sms_gateway_domain}"
        message["Date"] = formatdate()
        message.set_content(text, cte="quoted-printable")
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_S):
                await asyncio.wrap_future(self._executor.submit(self._send_message, message))
        except OSError as error:
            # The text of an SMTP error can contain the recipient's phone number.
            logger.error("SMS delivery failed with %s", type(error).__name__)
            raise SmsDeliveryError from None

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._connect() as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=ssl.create_default_context())
            if settings.smtp_username is not None:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_S, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_S)
