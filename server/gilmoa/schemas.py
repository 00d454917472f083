"""The base class and field types of request and response models."""

import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

MIN_TIMESTAMP = datetime(2000, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def normalize_user_text(value: object) -> object:
    """Trim the text and compose decomposed Hangul, so that length limits count syllables."""
    if not isinstance(value, str):
        return value
    if "\x00" in value:
        raise ValueError("text must not contain a NUL character")
    # Form encodings send every line break as CRLF.
    return unicodedata.normalize("NFC", value).replace("\r\n", "\n").strip()


# Non-empty text typed by a person. Declare its limit: Annotated[UserText, Field(max_length=20)].
UserText = Annotated[str, Field(min_length=1), BeforeValidator(normalize_user_text)]

# The bounds keep date arithmetic on client-supplied instants from overflowing.
Timestamp = Annotated[AwareDatetime, Field(ge=MIN_TIMESTAMP, lt=MAX_TIMESTAMP)]
