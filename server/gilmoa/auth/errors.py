from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class WrongCodeError(DomainError):
    status_code = 400
    code = "wrong_code"
    message = LocalizedText(
        en="That code isn't right. Tries left: {remaining_attempts}.",
        ko="인증번호가 맞지 않아요. {remaining_attempts}번 더 입력할 수 있어요.",
    )


class CodeExpiredError(DomainError):
    status_code = 400
    code = "code_expired"
    message = LocalizedText(
        en="That code has expired. Ask for a new one.",
        ko="인증번호가 만료됐어요. 새 인증번호를 받아 주세요.",
    )


class PhoneLockedError(DomainError):
    status_code = 429
    code = "phone_locked"
    message = LocalizedText(
        en="Too many wrong codes. Try again in {wait_minutes} min.",
        ko="인증번호를 여러 번 잘못 입력했어요. {wait_minutes}분 후에 다시 시도해 주세요.",
    )


class ResendTooSoonError(DomainError):
    status_code = 429
    code = "resend_too_soon"
    message = LocalizedText(
        en="We just sent a code. You can ask for another in {wait_s} s.",
        ko="방금 인증번호를 보냈어요. {wait_s}초 후에 다시 요청할 수 있어요.",
    )


class SmsRateLimitError(DomainError):
    status_code = 429
    code = "sms_rate_limited"
    message = LocalizedText(
        en="Too many codes were requested. Try again in an hour.",
        ko="인증번호를 너무 많이 요청했어요. 1시간 후에 다시 시도해 주세요.",
    )


class SmsDeliveryError(DomainError):
    status_code = 503
    code = "sms_unavailable"
    message = LocalizedText(
        en="We couldn't send the code. Please try again in a moment.",
        ko="인증번호를 보내지 못했어요. 잠시 후 다시 시도해 주세요.",
    )
