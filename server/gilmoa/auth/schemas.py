import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field

from gilmoa.invites.schemas import InviteResult
from gilmoa.schemas import ApiModel
from gilmoa.users.schemas import UserResponse

MAX_TYPED_VALUE_LENGTH = 64


def normalize_typed_code(code: str) -> str:
    """Convert full-width characters, remove white space and convert to upper case."""
    return "".join(unicodedata.normalize("NFKC", code).split()).upper()


TypedPhone = Annotated[str, Field(max_length=MAX_TYPED_VALUE_LENGTH)]
TypedCode = Annotated[
    str, Field(max_length=MAX_TYPED_VALUE_LENGTH), AfterValidator(normalize_typed_code)
]


class SmsCodeRequest(ApiModel):
    phone: TypedPhone


class SmsCodeResponse(ApiModel):
    expires_in_s: int
    resend_in_s: int


class SignInRequest(ApiModel):
    phone: TypedPhone
    code: TypedCode
    invite_code: TypedCode | None = None


class SignInResponse(ApiModel):
    token: str
    user: UserResponse
    invite_result: InviteResult | None
