"""The production command line: `python -m gatehouse`."""

import asyncio
import json
from argparse import ArgumentParser, Namespace

from celery.signals import setup_logging
from pydantic import ValidationError
from sqlalchemy import select

from gatehouse.application import create_openapi_document
from gatehouse.core.context import Transaction
from gatehouse.core.database import create_engine
from gatehouse.core.integrity import IntegrityViolationError, run_integrity_checks, start_snapshot
from gatehouse.core.logs import configure_logging
from gatehouse.core.schemas import Language
from gatehouse.core.settings import Settings
from gatehouse.organizations.models import Organization
from gatehouse.organizations.schemas import OrganizationCreate
from gatehouse.organizations.service import create_organization
from gatehouse.production import create_services
from gatehouse.registry import INTEGRITY_CHECKS
from gatehouse.worker import Operation, create_worker, run_in_transaction, run_worker


async def run_operation(operation: Operation) -> None:
    settings = Settings()
    engine = create_engine(settings)
    await run_in_transaction(engine, settings, create_services(settings), operation)
    await engine.dispose()


def run_worker_command(_arguments: Namespace) -> None:
    settings = Settings()
    configure_logging(settings.log_level)
    # With a receiver for this signal, Celery leaves logging alone.
    setup_logging.connect(lambda **_: None, weak=False)
    run_worker(create_worker(settings, create_services(settings)))


def run_create_organization_command(arguments: Namespace) -> None:
    request = OrganizationCreate(
        name=arguments.name,
        language=arguments.language,
        owner_name=arguments.owner_name or arguments.owner_email.partition("@")[0],
        owner_email=arguments.owner_email,
    )

    async def add_organization(transaction: Transaction) -> None:
        await create_organization(transaction, request)

    asyncio.run(run_operation(add_organization))
    print(f"Created {request.name}. {request.owner_email} can now sign in.")


async def verify_integrity(transaction: Transaction) -> None:
    await start_snapshot(transaction)
    organization_ids = await transaction.db_session.scalars(select(Organization.id))
    violations = [
        f"organization_id={organization_id}: {violation}"
        for organization_id in organization_ids.all()
        for violation in await run_integrity_checks(transaction, INTEGRITY_CHECKS, organization_id)
    ]
    if violations:
        raise IntegrityViolationError("\n".join(violations))


def run_verify_integrity_command(_arguments: Namespace) -> None:
    try:
        asyncio.run(run_operation(verify_integrity))
    except IntegrityViolationError as error:
        print(error)
        raise SystemExit(1) from error
    print("The journal and all stored totals are consistent.")


def run_openapi_command(_arguments: Namespace) -> None:
    print(json.dumps(create_openapi_document(), indent=2))


def create_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m gatehouse")
    commands = parser.add_subparsers(required=True)

    command = commands.add_parser("worker", help="run the Celery worker and beat")
    command.set_defaults(run_command=run_worker_command)

    command = commands.add_parser("create-organization", help="add an organization and its owner")
    command.add_argument("--name", required=True)
    command.add_argument("--owner-email", required=True)
    command.add_argument("--owner-name")
    command.add_argument("--language", choices=list(Language), default=Language.ENGLISH)
    command.set_defaults(run_command=run_create_organization_command)

    command = commands.add_parser("verify-integrity", help="check the journal and stored totals")
    command.set_defaults(run_command=run_verify_integrity_command)

    command = commands.add_parser("openapi", help="print the OpenAPI document")
    command.set_defaults(run_command=run_openapi_command)
    return parser


def main() -> None:
    arguments = create_parser().parse_args()
    try:
        arguments.run_command(arguments)
    except ValidationError as error:
        raise SystemExit(str(error)) from error


if __name__ == "__main__":
    main()
