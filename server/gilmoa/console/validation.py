"""Describes Pydantic's validation errors in an operator's words."""

from datetime import date

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

REQUIRED_MESSAGE = "This is required."


def describe_validation_error(error: ValidationError) -> dict[str, str]:
    """Return a message per dotted field path, such as `questions.0.text`."""
    return {
        ".".join(to_snake(str(part)) for part in issue["loc"]): _describe_issue(issue)
        for issue in error.errors()
    }


def _describe_issue(issue: ErrorDetails) -> str:
    limits = issue.get("ctx", {})
    if issue["type"] == "missing" or issue["input"] == "" or "min_length" in limits:
        return REQUIRED_MESSAGE
    if "max_length" in limits:
        return f"Use at most {limits['max_length']:,} characters, not {len(issue['input']):,}."
    if issue["type"].startswith("int_"):
        return "Enter a whole number."
    if isinstance(limits.get("ge"), int):
        return f"Enter {limits['ge']:,} or more."
    if isinstance(limits.get("le"), int):
        return f"Enter {limits['le']:,} or less."
    if isinstance(limits.get("ge", limits.get("lt")), date | str):
        return "Check the year."
    if issue["type"].startswith("date"):
        return "Enter a complete date."
    if issue["type"] == "value_error":
        return "Remove the control characters."
    return "This value isn't valid."
