from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class InsufficientPointsError(DomainError):
    status_code = 409
    code = "insufficient_points"
    message = LocalizedText(
        en="You need {missing_points:,} P more.", ko="{missing_points:,} P가 더 필요해요."
    )
