"""Development commands: `python -m gatehouse_dev`."""

import asyncio
import os
import shutil
import signal
import subprocess
import sys
from argparse import ArgumentParser, Namespace
from contextlib import ExitStack

import uvicorn
from alembic import command

from gatehouse.core.settings import Settings
from gatehouse_dev import databases
from gatehouse_dev.demo.seed import seed_empty_database
from gatehouse_dev.demo.tills import PINS
from gatehouse_dev.demo.venues import MEMBERS
from gatehouse_dev.environment import create_clock, create_environment, create_mailer


def stop_process(process: subprocess.Popen[bytes]) -> None:
    process.terminate()
    process.wait()


def run_server(arguments: Namespace) -> None:
    # uvicorn re-raises the signal that stopped it; exiting through SystemExit runs the cleanup.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit())
    with ExitStack() as stack:
        if arguments.temporary:
            database_url = stack.enter_context(databases.create_temporary_database())
        else:
            database_url = databases.get_database_url()
            databases.prepare_database(database_url)
        public_url = f"http://{arguments.public_host}:{arguments.port}"
        os.environ.update(create_environment(database_url, public_url))
        settings = Settings()
        if arguments.temporary:
            stack.callback(shutil.rmtree, create_mailer(settings).directory, ignore_errors=True)

        if arguments.demo:
            asyncio.run(seed_empty_database(settings, create_clock()()))
            print(f"Test logins (the code is printed here, and shown at {public_url}/dev/mailbox):")
            for _, email, role in MEMBERS:
                print(f"  {role:8} {email:20} PIN {PINS.get(role, 'not set')}", flush=True)

        worker = subprocess.Popen(
            [sys.executable, "-W", "ignore", "-m", "gatehouse_dev.worker"], start_new_session=True
        )
        stack.callback(stop_process, worker)
        uvicorn.run(
            "gatehouse_dev.api:create_dev_app",
            factory=True,
            host=arguments.host,
            port=arguments.port,
            log_level="warning",
            # Longer than Node's 5 s, or a test can reuse a connection just as the server closes it.
            timeout_keep_alive=120,
            reload=not arguments.temporary,
            reload_dirs=None if arguments.temporary else ["server/gatehouse", "dev/server"],
        )


def check_migrations(_arguments: Namespace) -> None:
    with databases.create_temporary_database() as database_url:
        command.check(databases.create_alembic_config(database_url))


def create_migration(arguments: Namespace) -> None:
    with databases.create_temporary_database() as database_url:
        config = databases.create_alembic_config(database_url)
        command.revision(config, arguments.message, autogenerate=True, rev_id=arguments.number)


def main() -> None:
    parser = ArgumentParser(prog="python -m gatehouse_dev")
    commands = parser.add_subparsers(required=True)

    serve = commands.add_parser("serve", help="run the API and the worker")
    serve.add_argument("--port", type=int, required=True)
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--public-host", default="127.0.0.1")
    serve.add_argument("--demo", action="store_true", help="add demo data to an empty database")
    serve.add_argument("--temporary", action="store_true", help="use a database dropped on exit")
    serve.set_defaults(run_command=run_server)

    check = commands.add_parser("check-migrations", help="fail if the models need a migration")
    check.set_defaults(run_command=check_migrations)

    migration = commands.add_parser("create-migration", help="write the models' changes")
    migration.add_argument("number", help="the next revision number, such as 0002")
    migration.add_argument("message")
    migration.set_defaults(run_command=create_migration)

    arguments = parser.parse_args()
    arguments.run_command(arguments)


if __name__ == "__main__":
    main()
