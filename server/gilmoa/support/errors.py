from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class TicketLimitError(DomainError):
    status_code = 429
    code = "ticket_limit_reached"
    message = LocalizedText(
        en="You can send up to {limit} messages a day. We'll answer the ones you've sent.",
        ko="문의는 하루에 {limit}건까지 보낼 수 있어요. 보내 주신 문의부터 답변드릴게요.",
    )
