from datetime import date, datetime
from uuid import UUID

from gatehouse.core.schemas import ResponseModel
from gatehouse.tickets.models import TicketStatus


class TicketResponse(ResponseModel):
    id: UUID
    code: str
    ticket_type_id: UUID
    label: str
    valid_date: date
    status: TicketStatus
    used_at: datetime | None
    used_by: UUID | None
