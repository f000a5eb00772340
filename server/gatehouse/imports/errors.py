from gatehouse.core.errors import ApiError


class ImportWorkbookError(ApiError):
    code = "import_workbook"
    template = "file is a spreadsheet workbook; save it as CSV"
    status = 415


class ImportEncodingError(ApiError):
    code = "import_encoding"
    template = "file is not text in UTF-8, UTF-16 or Windows-1252"
    status = 415


class ImportMalformedError(ApiError):
    code = "import_malformed"
    template = "row_number={row_number} has an unbalanced quotation mark or an oversized cell"
    status = 422


class ImportEmptyError(ApiError):
    code = "import_empty"
    template = "file has no data row"
    status = 422


class ImportHeaderMissingError(ApiError):
    code = "import_header_missing"
    template = "file has no header row above row_number={row_number}"
    status = 422


class ImportTooManyRowsError(ApiError):
    code = "import_too_many_rows"
    template = "file exceeds max_row_count={max_row_count}"
    status = 413


class ImportTooManyColumnsError(ApiError):
    code = "import_too_many_columns"
    template = "file exceeds max_column_count={max_column_count}"
    status = 413


class ImportHasErrorsError(ApiError):
    code = "import_has_errors"
    template = "nothing was imported: error_count={error_count}; POST /imports/preview lists them"
