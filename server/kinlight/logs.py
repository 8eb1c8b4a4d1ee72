"""Exception messages can quote row values and request bodies, so they are never logged."""

import logging
from traceback import format_tb
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


def get_sqlstate(error: BaseException) -> str:
    return getattr(getattr(error, "orig", error), "sqlstate", None) or ""


def describe_exception(error: BaseException) -> str:
    """Return the exception's type, with its SQLSTATE or its operating system error."""
    name = type(error).__name__
    if sqlstate := get_sqlstate(error):
        return f"{name} (SQLSTATE {sqlstate})"
    if isinstance(error, OSError) and error.strerror:
        return f"{name} ({error.strerror})"
    return name


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        # Another handler's formatter may have cached the full text here.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        _, error, traceback = exception_info
        return "".join(format_tb(traceback)) + (describe_exception(error) if error else "")


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    logging.basicConfig(handlers=[handler])
