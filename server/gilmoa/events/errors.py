from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class EventNotStartedError(DomainError):
    status_code = 409
    code = "event_not_started"
    message = LocalizedText(
        en="This event hasn't started yet.", ko="아직 시작하지 않은 이벤트예요."
    )


class EventEndedError(DomainError):
    status_code = 409
    code = "event_ended"
    message = LocalizedText(en="This event has ended.", ko="종료된 이벤트예요.")


class EventIncompleteError(DomainError):
    status_code = 409
    code = "event_incomplete"
    message = LocalizedText(
        en="You haven't reached this event's goal yet.", ko="아직 이벤트 목표를 달성하지 못했어요."
    )


class InvalidRuleError(DomainError):
    status_code = 422
    code = "invalid_event_rule"
    message = LocalizedText(
        en="“{rule}” is not check_in, trip_count:N, transit_trip_count:N, distance_km:N or "
        "safe_trip_count:N with N from 1 to 99,999.",
        ko="‘{rule}’ 규칙은 check_in, trip_count:N, transit_trip_count:N, distance_km:N, "
        "safe_trip_count:N(N은 1~99,999) 중 하나여야 해요.",
    )


class InvalidPeriodError(DomainError):
    status_code = 422
    code = "invalid_event_period"
    message = LocalizedText(
        en="An event must end after it starts.", ko="종료 시각은 시작 시각보다 늦어야 해요."
    )
