from sqlalchemy import select

from gatehouse.core.routing import RequestTransaction, create_router
from gatehouse.core.schemas import ResponseModel

router = create_router("health")


class Health(ResponseModel):
    status: str = "ok"


@router.get("/health")
async def get_health(transaction: RequestTransaction) -> Health:
    """Answers 200 when the database does."""
    await transaction.db_session.execute(select(1))
    return Health()
