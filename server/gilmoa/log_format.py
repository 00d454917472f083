"""Writes every log record as one line of JSON."""

import logging
import traceback

import structlog
from structlog.typing import EventDict


def describe_exception(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    """Keep the type and the stack only: exception messages quote phone numbers and coordinates."""
    if exc_info := event.pop("exc_info", None):
        exception_type, exception, stack = exc_info
        event["exception_type"] = exception_type.__name__
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}" for frame in traceback.extract_tb(stack)
        ]
        if sqlstate := getattr(getattr(exception, "orig", None), "sqlstate", None):
            event["sqlstate"] = sqlstate
    return event


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder(),
            describe_exception,
        ],
        processor=structlog.processors.JSONRenderer(),
    )


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_json_formatter())
    # Below WARNING, libraries log every job run and the address of every socket client.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("gilmoa").setLevel(level)
