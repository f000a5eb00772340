"""Runs each request in one transaction that commits before the response is sent."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute

from gatehouse.core.context import Transaction, create_transaction
from gatehouse.core.errors import ApiError
from gatehouse.core.idempotency import RepeatedRequestError, release_idempotency_key, store_response
from gatehouse.core.problems import PROBLEM_RESPONSES


class TransactionalRoute(APIRoute):
    """Wraps the handler, because the serialized response must be stored in its transaction."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_in_transaction(request: Request) -> Response:
            state = request.app.state
            transaction = create_transaction(state.engine, state.settings, state.services)
            request.state.transaction = transaction

            async def commit_transaction() -> None:
                await transaction.db_session.commit()
                state.change_publisher.add_changes(transaction.changes)
                transaction.services.job_queue.enqueue_jobs(transaction.job_ids)
                if transaction.job_ids:
                    request.state.log_fields = {"job_ids": transaction.job_ids}

            async with transaction.db_session:
                try:
                    response = await handle_request(request)
                except RepeatedRequestError as repeated_request:
                    return repeated_request.response
                except ApiError as error:
                    if error.commits_transaction:
                        await release_idempotency_key(transaction, request)
                        await commit_transaction()
                    raise
                await store_response(transaction, request, response)
                await commit_transaction()
            return response

        return handle_in_transaction


class QueuedRoute(TransactionalRoute):
    """For bursts of anonymous writes, which wait on a semaphore rather than in the pool.

    They then neither time out waiting for a connection nor leave the staff without one.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_with_semaphore(request: Request) -> Response:
            # Read first, so that a slow upload does not hold the semaphore.
            await request.body()
            async with request.app.state.queued_route_semaphore:
                return await handle_request(request)

        return handle_with_semaphore


def create_router(tag: str, route_class: type[APIRoute] = TransactionalRoute) -> APIRouter:
    """The app refetches a router's queries by `tag` when a live update arrives."""
    return APIRouter(route_class=route_class, tags=[tag], responses=PROBLEM_RESPONSES)


async def get_transaction(request: Request) -> Transaction:
    transaction: Transaction = request.state.transaction
    return transaction


async def get_client_address(request: Request) -> str:
    """uvicorn resolves X-Forwarded-For, for the proxies in FORWARDED_ALLOW_IPS only."""
    return request.client.host if request.client else "unknown"


RequestTransaction = Annotated[Transaction, Depends(get_transaction)]
ClientAddress = Annotated[str, Depends(get_client_address)]
