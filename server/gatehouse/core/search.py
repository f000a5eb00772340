"""Text search that ignores case, accents and word order."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, or_, true

# pg_trgm cannot use its index for a substring shorter than this.
MIN_SUBSTRING_LENGTH = 3


def match_word(search_column: SQLColumnExpression[str], word: str) -> ColumnElement[bool]:
    prefix = func.escape_like(func.normalize_search_text(word), type_=Text) + "%"
    if len(word) >= MIN_SUBSTRING_LENGTH:
        return search_column.like("%" + prefix)
    return or_(search_column.like(prefix), search_column.like("% " + prefix))


def match_all_words(search_column: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """`search_column` must be generated with the SQL function `normalize_search_text`."""
    return and_(true(), *(match_word(search_column, word) for word in search.split()))
