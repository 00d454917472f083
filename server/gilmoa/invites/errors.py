from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class InvalidInviteCodeError(DomainError):
    status_code = 400
    code = "invalid_invite_code"
    message = LocalizedText(
        en="We couldn't find that invite code. Check it, or clear it to continue.",
        ko="초대 코드를 찾을 수 없어요. 다시 확인하거나 지우고 계속해 주세요.",
    )
