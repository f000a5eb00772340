"""The organization's default payment term, quote validity and legal wording."""

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import check_version
from gatehouse.core.localization import Localizer
from gatehouse.documents.models import DocumentSettings
from gatehouse.documents.schemas import DocumentSettingsResponse, DocumentSettingsUpdate
from gatehouse.organizations.service import get_organization, lock_organization

DEFAULT_DAY_COUNT = 30


async def get_settings(context: Context) -> DocumentSettings:
    settings = await context.db_session.scalar(context.select_records(DocumentSettings))
    return settings or DocumentSettings(
        payment_term_days=DEFAULT_DAY_COUNT,
        quote_validity_days=DEFAULT_DAY_COUNT,
        vat_exemption_text="",
        version=1,
    )


async def get_settings_response(context: Context) -> DocumentSettingsResponse:
    localizer = Localizer((await get_organization(context)).language)
    return DocumentSettingsResponse.from_record(
        await get_settings(context),
        default_invoice_terms=localizer.translate_text("documents.invoice_terms"),
        default_quote_terms=localizer.translate_text("documents.quote_terms"),
    )


async def update_settings(context: Context, request: DocumentSettingsUpdate) -> None:
    # The settings' row may not exist yet, so the organization's is the lock.
    await lock_organization(context)
    settings = context.add_record(await get_settings(context))
    check_version(settings.version, request.version)
    for name, value in request.model_dump().items():
        setattr(settings, name, value)
    settings.version += 1
    record_audit_entry(context, AuditAction.DOCUMENT_SETTINGS_CHANGED, settings.id, None)
    context.publish_change(Entity.DOCUMENT, settings.id, None)
