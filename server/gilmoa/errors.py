"""The base class of domain errors, and the errors that no single domain owns."""

from typing import ClassVar

from gilmoa.localization import LocalizedText


class DomainError(Exception):
    """A refusal that is rendered as `{code, message}`; keyword arguments fill `message`."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message: ClassVar[LocalizedText]

    def __init__(self, **values: object) -> None:
        super().__init__(self.code)
        self.values = values


class InvalidFieldError(DomainError):
    status_code = 422
    code = "invalid_request"
    message = LocalizedText(
        en="The value of “{field}” is missing or not valid.",
        ko="‘{field}’ 값이 없거나 올바르지 않아요.",
    )


class LimitExceededError(DomainError):
    status_code = 422
    code = "limit_exceeded"
    message = LocalizedText(
        en="“{field}” is over the limit of {limit}.",
        ko="‘{field}’ 값이 한도({limit})를 넘었어요.",
    )


class BodyTooLargeError(DomainError):
    status_code = 413
    code = "body_too_large"
    message = LocalizedText(
        en="The request is over the limit of {limit_mb} MB.",
        ko="요청 크기가 한도({limit_mb}MB)를 넘었어요.",
    )


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    message = LocalizedText(en="We couldn't find that.", ko="요청한 내용을 찾을 수 없어요.")


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"
    message = LocalizedText(
        en="Something went wrong on our side. Please try again.",
        ko="서버에 문제가 생겼어요. 다시 시도해 주세요.",
    )


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
    message = LocalizedText(
        en="Gilmoa is busy right now. Please try again in a moment.",
        ko="지금은 연결이 원활하지 않아요. 잠시 후 다시 시도해 주세요.",
    )
