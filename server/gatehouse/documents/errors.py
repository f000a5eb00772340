from gatehouse.core.errors import ApiError


class DocumentStatusError(ApiError):
    code = "document_status_conflict"
    template = "the action is not allowed for a document with type={type} and status={status}"


class DocumentConvertedError(ApiError):
    code = "document_already_converted"
    template = "the document was already converted to child_id={child_id}"


class DocumentEmptyError(ApiError):
    code = "document_empty"
    template = "document_id={document_id} has no lines"


class DocumentDatePassedError(ApiError):
    code = "document_date_passed"
    template = "{field}={date} is before issue_date={issue_date}"


class AlreadyInvoicedError(ApiError):
    code = "already_invoiced"
    template = "the lines are on the uncredited invoice with number={number}"


class AwaitingPaymentError(ApiError):
    code = "awaiting_payment"
    template = "{entity} with id={id} is waiting for its payment"


class CreditExceedsInvoiceError(ApiError):
    code = "credit_exceeds_invoice"
    template = "amount_cents={amount_cents} exceeds uncredited_cents={uncredited_cents}"


class AttachmentLimitError(ApiError):
    code = "attachment_limit_reached"
    template = "a document holds at most max_count={max_count} attachments"
