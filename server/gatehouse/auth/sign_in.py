"""Sign-in by a six-digit code sent to the member's e-mail address."""

import secrets
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, delete, select

from gatehouse.auth.errors import InvalidCodeError, OrganizationRequiredError
from gatehouse.auth.models import AuthSession, SignInChallenge
from gatehouse.auth.schemas import OrganizationSummary, SignInCodeRequest, SignInRequest
from gatehouse.auth.sessions import issue_token
from gatehouse.core.context import Context, Transaction
from gatehouse.core.localization import Localizer
from gatehouse.core.rate_limits import RateLimit, enforce_rate_limit
from gatehouse.core.schemas import Language
from gatehouse.core.signing import compute_signature
from gatehouse.jobs.service import schedule_job
from gatehouse.mail.service import send_mail
from gatehouse.organizations.models import Member, Organization

SEND_CODE_JOB = "auth.send_code"
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPT_COUNT = 5

CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(minutes=15))
# The per-client limits leave room for a whole team behind one router.
CODES_PER_CLIENT = RateLimit("codes_per_client", 200, timedelta(minutes=15))
ATTEMPTS_PER_CLIENT = RateLimit("attempts_per_client", 400, timedelta(minutes=15))


def derive_code(transaction: Transaction, challenge: SignInChallenge) -> str:
    signature = compute_signature(transaction.settings, "sign_in_code", challenge.nonce)
    return f"{int(signature, 16) % 1_000_000:06d}"


async def list_memberships(
    transaction: Transaction, email: str
) -> Sequence[Row[tuple[Member, Organization]]]:
    result = await transaction.db_session.execute(
        select(Member, Organization)
        .join(Organization, Organization.id == Member.organization_id)
        .where(Member.email == email, Member.active)
        .order_by(Organization.name)
    )
    return result.all()


async def request_code(
    transaction: Transaction, request: SignInCodeRequest, client_address: str
) -> None:
    await enforce_rate_limit(transaction, CODES_PER_CLIENT, client_address)
    # This also locks the address's counter, which serializes the merge below.
    await enforce_rate_limit(transaction, CODES_PER_EMAIL, request.email)
    memberships = await list_memberships(transaction, request.email)
    if not memberships:
        return
    await transaction.db_session.merge(
        SignInChallenge(
            email=request.email,
            nonce=secrets.token_hex(16),
            failed_attempt_count=0,
            expires_at=transaction.now + CODE_LIFETIME,
        )
    )
    member, organization = memberships[0]
    schedule_job(
        transaction.bind_system_actor(organization.id),
        SEND_CODE_JOB,
        {"member_id": member.id, "language": request.language or organization.language},
    )


async def send_code(context: Context, payload: dict[str, Any]) -> None:
    member = await context.get_record(Member, UUID(payload["member_id"]))
    challenge = await context.db_session.get(SignInChallenge, member.email)
    if challenge is None or challenge.expires_at <= context.now:
        return
    localizer = Localizer(Language(payload["language"]))
    code = derive_code(context, challenge)
    await send_mail(
        context,
        recipient=member.email,
        subject=localizer.translate_text("auth.code_subject", code=code),
        localizer=localizer,
        template_name="auth/templates/sign_in_code",
        variables={"code": code},
    )


async def verify_code(transaction: Transaction, request: SignInRequest, client_address: str) -> str:
    """Consume the code and return a bearer token."""
    await enforce_rate_limit(transaction, ATTEMPTS_PER_CLIENT, client_address)
    challenge = await transaction.db_session.get(
        SignInChallenge, request.email, with_for_update=True
    )
    if (
        challenge is None
        or challenge.expires_at <= transaction.now
        or challenge.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT
    ):
        raise InvalidCodeError()
    if not secrets.compare_digest(request.code, derive_code(transaction, challenge)):
        challenge.failed_attempt_count += 1
        raise InvalidCodeError()

    memberships = [
        membership
        for membership in await list_memberships(transaction, request.email)
        if request.organization_id in (None, membership.Organization.id)
    ]
    if not memberships:
        raise InvalidCodeError()
    if len(memberships) > 1:
        raise OrganizationRequiredError(
            organizations=[OrganizationSummary.from_record(row.Organization) for row in memberships]
        )
    await transaction.db_session.delete(challenge)
    return issue_token(transaction, memberships[0].Member)


async def delete_expired_credentials(transaction: Transaction) -> None:
    for model in (SignInChallenge, AuthSession):
        await transaction.db_session.execute(
            delete(model).where(model.expires_at <= transaction.now)
        )
