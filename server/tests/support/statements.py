from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(server):
    statements = []

    def record_statement(statement, **_arguments):
        # The change publisher shares the engine.
        if "pg_notify" not in statement:
            statements.append(statement)

    engine = server.app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)
