from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class TripNotFoundError(DomainError):
    status_code = 404
    code = "trip_not_found"
    message = LocalizedText(
        en="We couldn't find this trip. It may have been deleted.",
        ko="이동 기록을 찾을 수 없어요. 삭제되었을 수 있어요.",
    )


class TripDeletedError(DomainError):
    status_code = 410
    code = "trip_deleted"
    message = LocalizedText(en="This trip was deleted.", ko="삭제된 이동 기록이에요.")


class MissingBatchError(DomainError):
    status_code = 409
    code = "missing_batch"
    message = LocalizedText(
        en="Part of this trip has not been uploaded yet.",
        ko="이동 기록의 일부가 아직 업로드되지 않았어요.",
    )


class TripTooLongError(DomainError):
    status_code = 422
    code = "trip_too_long"
    message = LocalizedText(
        en="This trip is over the limit of {limit:,} location points.",
        ko="이동 기록이 위치 정보 한도({limit:,}개)를 넘었어요.",
    )


class TripNotScoredError(DomainError):
    status_code = 409
    code = "trip_not_scored"
    message = LocalizedText(
        en="This trip was not counted, so its mode can't be changed.",
        ko="집계되지 않은 기록은 이동 수단을 바꿀 수 없어요.",
    )


class ModeChangeExpiredError(DomainError):
    status_code = 409
    code = "mode_change_expired"
    message = LocalizedText(
        en="The mode can only be changed for {day_count} days after a trip.",
        ko="이동 수단은 이동 후 {day_count}일까지만 바꿀 수 있어요.",
    )
