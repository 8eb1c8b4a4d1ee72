import asyncio
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from kinlight.mail.mailer import Mail

MAX_STORED_MAILS = 1000


class Inbox:
    """An aiosmtpd handler that keeps mail in memory, newest first."""

    def __init__(self) -> None:
        self.mails: deque[Mail] = deque(maxlen=MAX_STORED_MAILS)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_content().replace("\r\n", "\n")
        for recipient in envelope.rcpt_tos:
            self.mails.appendleft(Mail(recipient, str(message["Subject"]), body))
        return "250 OK"


@asynccontextmanager
async def serve_smtp(inbox: Inbox) -> AsyncIterator[str]:
    """Accept mail on a free loopback port, and yield the server's URL."""
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0
    )
    try:
        yield f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"
    finally:
        server.close()
