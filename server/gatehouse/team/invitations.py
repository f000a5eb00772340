"""The invitation e-mail. It holds no credential: the member signs in with a code, as always."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.context import Context
from gatehouse.core.localization import Localizer
from gatehouse.core.rate_limits import RateLimit, enforce_rate_limit
from gatehouse.core.services import MailRejectedError
from gatehouse.jobs.service import schedule_job
from gatehouse.mail.service import send_mail
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import get_organization
from gatehouse.team.errors import MemberInactiveError
from gatehouse.team.guards import check_can_manage

SEND_INVITATION_JOB = "team.send_invitation"
RESENDS_PER_MEMBER = RateLimit("invitations_per_member", 3, timedelta(minutes=15))


def schedule_invitation(context: Context, member: Member) -> None:
    schedule_job(context, SEND_INVITATION_JOB, {"member_id": member.id})


async def resend_invitation(context: Context, member_id: UUID) -> None:
    member = await context.get_record(Member, member_id)
    await check_can_manage(context, member)
    if not member.active:
        raise MemberInactiveError(member_id=member.id)
    await enforce_rate_limit(context, RESENDS_PER_MEMBER, str(member.id))
    schedule_invitation(context, member)


async def send_invitation(context: Context, payload: dict[str, Any]) -> None:
    member = await context.get_record(Member, UUID(payload["member_id"]))
    if not member.active:
        return
    organization = await get_organization(context)
    localizer = Localizer(organization.language)
    try:
        await send_mail(
            context,
            recipient=member.email,
            subject=localizer.translate_text("team.invitation_subject", name=organization.name),
            localizer=localizer,
            template_name="team/templates/invitation",
            variables={"member": member},
        )
    except MailRejectedError:
        record_audit_entry(context, AuditAction.MEMBER_INVITATION_FAILED, member.id, None)
