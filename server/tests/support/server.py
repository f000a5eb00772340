from functools import partial

from httpx import ASGITransport, AsyncClient

from gatehouse.core.context import create_transaction
from gatehouse.jobs.service import list_due_job_ids, run_job
from gatehouse.registry import JOB_HANDLERS


class InProcessServer:
    def __init__(self, app):
        self.app = app

    def create_client(self, token=None, client_address="127.0.0.1"):
        return AsyncClient(
            transport=ASGITransport(self.app, client=(client_address, 1)),
            base_url="http://gatehouse.test",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )

    async def run_operation(self, operation):
        """Run `operation(transaction)`, commit, and return its result."""
        state = self.app.state
        transaction = create_transaction(state.engine, state.settings, state.services)
        async with transaction.db_session:
            result = await operation(transaction)
            await transaction.db_session.commit()
        return result

    async def execute_sql(self, statement):
        return await self.run_operation(
            lambda transaction: transaction.db_session.execute(statement)
        )

    async def run_due_jobs(self):
        while job_ids := await self.run_operation(list_due_job_ids):
            for job_id in job_ids:
                await self.run_operation(partial(run_job, handlers=JOB_HANDLERS, job_id=job_id))
