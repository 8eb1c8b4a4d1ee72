import asyncio
import re
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

SMTP_TIMEOUT_S = 10
# The outbox holds a transaction meanwhile, so this is below `IDLE_TRANSACTION_TIMEOUT_MS`.
DELIVERY_TIMEOUT_S = 30
BAD_ADDRESS_CODES = (501, 550, 551, 553)
# A refusal of the sender has the same codes, with a policy status (RFC 3463) or one of these words.
SENDER_REFUSAL = re.compile(r"\b5\.7\.\d|relay|sender|auth", re.IGNORECASE)


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """`is_permanent` means that the address does not exist, so a retry cannot succeed."""

    def __init__(self, reason: str, is_permanent: bool = False) -> None:
        super().__init__(reason)
        self.is_permanent = is_permanent


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail` or raise `MailDeliveryError`."""


def sanitize_subject(subject: str) -> str:
    """Remove line breaks, and split the `=?` of an RFC 2047 word, which could decode to one."""
    return " ".join(subject.split()).replace("=?", "= ?")


def is_bad_address(refusal: aiosmtplib.SMTPRecipientRefused) -> bool:
    """Any other refusal, such as a missing login, can end when the operator corrects SMTP_URL."""
    reason = refusal.message.replace(refusal.recipient, "")
    return refusal.code in BAD_ADDRESS_CODES and not SENDER_REFUSAL.search(reason)


class SmtpMailer:
    """`smtps://` connects with TLS. `smtp://` uses STARTTLS if offered, and a login requires it."""

    def __init__(self, smtp_url: str, sender: str) -> None:
        self._url = urlsplit(smtp_url)
        self._sender = sender

    async def send_mail(self, mail: Mail) -> None:
        use_tls = self._url.scheme == "smtps"
        try:
            async with asyncio.timeout(DELIVERY_TIMEOUT_S):
                await aiosmtplib.send(
                    self._build_message(mail),
                    recipients=[mail.to],
                    hostname=self._url.hostname,
                    port=self._url.port,
                    username=unquote(self._url.username) if self._url.username else None,
                    password=unquote(self._url.password) if self._url.password else None,
                    use_tls=use_tls,
                    start_tls=True if self._url.username and not use_tls else None,
                    timeout=SMTP_TIMEOUT_S,
                )
        except aiosmtplib.SMTPRecipientsRefused as error:
            is_permanent = all(map(is_bad_address, error.recipients))
            reason = f"SMTP server refused the recipient with code {error.recipients[0].code}"
            raise MailDeliveryError(reason, is_permanent) from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = mail.to
        message["Subject"] = sanitize_subject(mail.subject)
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(self._sender)[1].rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body, cte="quoted-printable")
        return message
