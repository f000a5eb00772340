"""Routes with which automated tests get an organization and tokens without e-mail."""

from gatehouse.auth.schemas import SignInCodeRequest, SignInResponse
from gatehouse.auth.sessions import issue_token
from gatehouse.auth.sign_in import list_memberships
from gatehouse.core.routing import RequestTransaction, create_router
from gatehouse.organizations.schemas import OrganizationCreate
from gatehouse.organizations.service import create_organization

router = create_router("dev")


@router.post("/dev/organizations")
async def create_test_organization(
    body: OrganizationCreate, transaction: RequestTransaction
) -> SignInResponse:
    owner = await create_organization(transaction, body)
    return SignInResponse(token=issue_token(transaction, owner))


@router.post("/dev/tokens")
async def create_test_token(
    body: SignInCodeRequest, transaction: RequestTransaction
) -> SignInResponse:
    memberships = await list_memberships(transaction, body.email)
    return SignInResponse(token=issue_token(transaction, memberships[0].Member))
