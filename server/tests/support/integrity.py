from functools import partial
from uuid import UUID

from gatehouse.core.integrity import run_integrity_checks
from gatehouse.registry import INTEGRITY_CHECKS
from tests.support.factories import get_json


async def find_violations(venue):
    organization_id = UUID((await get_json(venue.owner, "/me"))["organization"]["id"])
    return await venue.server.run_operation(
        partial(run_integrity_checks, checks=INTEGRITY_CHECKS, organization_id=organization_id)
    )
