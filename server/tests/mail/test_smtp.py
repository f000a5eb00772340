import asyncio
import os
import signal
from datetime import UTC, datetime
from email import message_from_bytes, policy
from email.message import EmailMessage

import aiosmtplib
import pytest
from aiosmtpd.controller import Controller
from httpx import AsyncClient

from gatehouse.core.services import MailRejectedError
from gatehouse.jobs.queue import CeleryJobQueue
from gatehouse.mail.smtp import SmtpMailer
from tests.support.factories import create_owner_client, generate_email
from tests.support.processes import find_free_port, run_python, wait_until

MAX_MESSAGE_BYTES = 100_000


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"
        self.stalls_first_message = False
        self.is_stalled = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.stalls_first_message and not self.is_stalled:
            self.is_stalled = True
            # aiosmtpd cancels this wait when the client disconnects.
            await asyncio.Event().wait()
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def smtp_server():
    controller = Controller(
        RecordingHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        data_size_limit=MAX_MESSAGE_BYTES,
        enable_SMTPUTF8=False,
    )
    controller.start()
    yield controller
    controller.stop()


async def send_message(smtp_server, recipient="lea@example.org", content=""):
    message = EmailMessage()
    message["From"] = "gatehouse@example.org"
    message["To"] = recipient
    message.set_content(content)
    await SmtpMailer(f"smtp://127.0.0.1:{smtp_server.port}").send_message(message)


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 No such user", MailRejectedError),
        ("451 Try later", aiosmtplib.SMTPDataError),
        ("530 Authentication required", aiosmtplib.SMTPDataError),
    ],
)
async def test_only_a_5xx_reply_about_the_message_is_permanent(smtp_server, reply, expected_error):
    smtp_server.handler.reply = reply

    with pytest.raises(expected_error):
        await send_message(smtp_server)


async def test_message_above_the_size_limit_is_a_permanent_failure(smtp_server):
    with pytest.raises(MailRejectedError):
        await send_message(smtp_server, content="x" * MAX_MESSAGE_BYTES)


async def test_non_ascii_recipient_without_smtputf8_is_a_permanent_failure(smtp_server):
    with pytest.raises(MailRejectedError):
        await send_message(smtp_server, recipient="léa@example.org")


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


async def test_mail_is_delivered_after_the_worker_is_killed_during_the_send(
    server, environment, settings, clock, smtp_server
):
    handler = smtp_server.handler
    handler.stalls_first_message = True
    environment = environment | {"SMTP_URL": f"smtp://127.0.0.1:{smtp_server.port}"}
    email = generate_email()
    clock.now = datetime.now(UTC)
    await create_owner_client(server, email)
    client = server.create_client()
    await client.post("/auth/code", json={"email": email})
    CeleryJobQueue(settings).enqueue_jobs(server.app.state.services.job_queue.job_ids)

    # Beat is a child process, so SIGKILL goes to the worker's own process group.
    with run_python(environment, "-m", "gatehouse", "worker", process_group=0) as worker:
        await wait_until(lambda: handler.is_stalled)
        os.killpg(worker.pid, signal.SIGKILL)
    assert handler.messages == []
    with run_python(environment, "-m", "gatehouse", "worker"):
        await wait_until(lambda: handler.messages)

    [message] = handler.messages
    response = await client.post(
        "/auth/verify", json={"email": email, "code": message["Subject"][:6]}
    )
    assert response.status_code == 200
