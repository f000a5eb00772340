from email import message_from_bytes, policy
from email.message import EmailMessage

import aiosmtplib
import pytest
from aiosmtpd.controller import Controller
from httpx import AsyncClient

from gatehouse.core.services import MailRejectedError
from gatehouse.mail.smtp import SmtpMailer
from tests.support.factories import generate_email
from tests.support.processes import find_free_port, run_python, wait_until


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("550 No such user", MailRejectedError), ("451 Try later", aiosmtplib.SMTPDataError)],
)
async def test_only_a_5xx_reply_is_a_permanent_failure(smtp_server, reply, expected_error):
    smtp_server.handler.reply = reply
    message = EmailMessage()
    message["From"] = message["To"] = "lea@example.org"

    with pytest.raises(expected_error):
        await SmtpMailer(f"smtp://127.0.0.1:{smtp_server.port}").send_message(message)


async def test_production_commands_deliver_a_working_sign_in_code(
    server, environment, api_urls, smtp_server
):
    email = generate_email()
    environment = environment | {"SMTP_URL": f"smtp://127.0.0.1:{smtp_server.port}"}
    arguments = ["create-organization", "--name=Abbaye", f"--owner-email={email}"]
    with run_python(environment, "-m", "gatehouse", *arguments) as process:
        process.wait()

    async with AsyncClient(base_url=api_urls[0], timeout=60) as client:
        with run_python(environment, "-m", "gatehouse", "worker"):
            await client.post("/auth/code", json={"email": email})
            await wait_until(lambda: smtp_server.handler.messages)
        code = smtp_server.handler.messages[0]["Subject"][:6]
        response = await client.post("/auth/verify", json={"email": email, "code": code})

    assert response.status_code == 200
