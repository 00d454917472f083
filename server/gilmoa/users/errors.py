from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class InvalidPhoneError(DomainError):
    status_code = 422
    code = "invalid_phone"
    message = LocalizedText(
        en="Enter a Korean mobile number, like 010-1234-5678.",
        ko="휴대폰 번호를 010-1234-5678 형식으로 입력해 주세요.",
    )


class UnauthenticatedError(DomainError):
    status_code = 401
    code = "unauthenticated"
    message = LocalizedText(en="Please sign in again.", ko="다시 로그인해 주세요.")
