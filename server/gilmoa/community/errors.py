from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class ContentNotFoundError(DomainError):
    status_code = 404
    code = "content_not_found"
    message = LocalizedText(
        en="That post or comment is no longer available.",
        ko="삭제됐거나 볼 수 없는 글이에요.",
    )


class NotAuthorError(DomainError):
    status_code = 403
    code = "not_author"
    message = LocalizedText(
        en="You can only delete what you wrote.", ko="내가 쓴 글만 삭제할 수 있어요."
    )


class ContentIdConflictError(DomainError):
    status_code = 409
    code = "content_id_conflict"
    message = LocalizedText(
        en="We couldn't save that. Edit it and try again.",
        ko="저장하지 못했어요. 내용을 수정한 뒤 다시 시도해 주세요.",
    )


class ContentRateLimitError(DomainError):
    status_code = 429
    code = "content_rate_limited"
    message = LocalizedText(
        en="You've reached the limit of {limit} an hour. Try again a little later.",
        ko="한 시간에 {limit}개까지 쓸 수 있어요. 잠시 후 다시 시도해 주세요.",
    )


class SelfTargetError(DomainError):
    status_code = 422
    code = "self_target"
    message = LocalizedText(
        en="You can't report or block yourself.", ko="나를 신고하거나 차단할 수는 없어요."
    )
