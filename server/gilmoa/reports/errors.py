from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class InvalidRangeError(DomainError):
    status_code = 422
    code = "invalid_range"
    message = LocalizedText(
        en="Choose a start date and an end date, with the start first.",
        ko="시작일과 종료일을 순서대로 선택해 주세요.",
    )


class RangeTooLongError(DomainError):
    status_code = 422
    code = "range_too_long"
    message = LocalizedText(
        en="A report covers up to {limit} days.", ko="리포트는 최대 {limit}일까지 볼 수 있어요."
    )
