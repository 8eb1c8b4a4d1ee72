import asyncio
import ssl
import subprocess

import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from dev.smtp import Inbox
from kinlight.mail.mailer import Mail, MailDeliveryError, SmtpMailer

MAIL = Mail("dana@example.com", "Alert", "Body\n")
LOGIN = "care%40example.com:p%40ss%2Fword@"


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key in the same file."""
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 2 -keyout - -out - "
        "-subj /CN=smtp -addext subjectAltName=IP:127.0.0.1"
    )
    path.write_bytes(subprocess.run(command.split(), check=True, capture_output=True).stdout)
    return path


@pytest.fixture
def tls_context(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context


class AuthenticatingInbox(Inbox):
    def __init__(self):
        super().__init__()
        self.logins = []

    def authenticate(self, server, session, envelope, mechanism, login):
        self.logins.append(login)
        return AuthResult(success=login == (b"care@example.com", b"p@ss/word"), handled=False)

    async def send_mail(self, url_prefix, implicit_tls=None, starttls=None):
        options = {
            "hostname": "localhost",
            "authenticator": self.authenticate,
            "auth_require_tls": False,
            "tls_context": starttls,
            "require_starttls": starttls is not None,
        }
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, **options), "127.0.0.1", 0, ssl=implicit_tls
        )
        url = f"{url_prefix}127.0.0.1:{server.sockets[0].getsockname()[1]}"
        try:
            await SmtpMailer(url, "care@example.com").send_mail(MAIL)
        finally:
            server.close()


@pytest.fixture
def inbox():
    return AuthenticatingInbox()


async def test_starttls_is_used_when_offered(inbox, tls_context):
    await inbox.send_mail("smtp://", starttls=tls_context)

    assert list(inbox.mails) == [MAIL]


@pytest.mark.parametrize(("scheme", "mode"), [("smtp", "starttls"), ("smtps", "implicit_tls")])
async def test_percent_encoded_login_is_sent_over_tls(inbox, tls_context, scheme, mode):
    await inbox.send_mail(f"{scheme}://{LOGIN}", **{mode: tls_context})

    assert inbox.logins == [(b"care@example.com", b"p@ss/word")]
    assert list(inbox.mails) == [MAIL]


async def test_password_is_never_sent_in_clear_text(inbox):
    with pytest.raises(MailDeliveryError):
        await inbox.send_mail(f"smtp://{LOGIN}")

    assert inbox.logins == []


async def test_untrusted_certificate_gets_no_password(inbox, tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailDeliveryError):
        await inbox.send_mail(f"smtps://{LOGIN}", implicit_tls=tls_context)

    assert inbox.logins == []


async def test_wrong_password_is_a_temporary_failure(inbox, tls_context):
    with pytest.raises(MailDeliveryError, match="SMTPAuthenticationError") as caught:
        await inbox.send_mail("smtp://care:wrong@", starttls=tls_context)

    assert not caught.value.is_permanent
