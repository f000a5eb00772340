from gatehouse.core.schemas import Email, Language, Name, RequestModel


class OrganizationCreate(RequestModel):
    name: Name
    language: Language = Language.ENGLISH
    owner_name: Name
    owner_email: Email
