from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class ItemUnavailableError(DomainError):
    status_code = 409
    code = "item_unavailable"
    message = LocalizedText(
        en="This reward is no longer available. No points were spent.",
        ko="판매가 끝난 상품이에요. 포인트는 차감되지 않았어요.",
    )


class SoldOutError(DomainError):
    status_code = 409
    code = "sold_out"
    message = LocalizedText(
        en="This reward just sold out. No points were spent.",
        ko="방금 품절됐어요. 포인트는 차감되지 않았어요.",
    )


class CostChangedError(DomainError):
    status_code = 409
    code = "cost_changed"
    message = LocalizedText(
        en="The price changed to {cost_points:,} P. No points were spent.",
        ko="가격이 {cost_points:,} P로 바뀌었어요. 포인트는 차감되지 않았어요.",
    )


class RedemptionIdConflictError(DomainError):
    status_code = 409
    code = "redemption_id_conflict"
    message = LocalizedText(
        en="We couldn't process that request. No points were spent.",
        ko="요청을 처리할 수 없어요. 포인트는 차감되지 않았어요.",
    )


class CouponNotIssuedError(DomainError):
    status_code = 409
    code = "coupon_not_issued"
    message = LocalizedText(en="This coupon has no code.", ko="코드가 발급되지 않은 쿠폰이에요.")


class StockOutOfRangeError(DomainError):
    status_code = 409
    code = "stock_out_of_range"
    message = LocalizedText(
        en="The stock is {stock:,} and must stay between 0 and {max_stock:,}.",
        ko="현재 재고는 {stock:,}개이고, 0개에서 {max_stock:,}개 사이여야 해요.",
    )


class InvalidPartnerCodeError(DomainError):
    """`values["index"]` is the index of the code in the upload."""

    status_code = 422
    code = "invalid_partner_code"
    message = LocalizedText(
        en="“{partner_code}” is not a code of 4 to 32 Latin letters, digits and hyphens.",
        ko="‘{partner_code}’ 코드는 영문, 숫자, 하이픈 4~32자가 아니에요.",
    )


class DuplicatePartnerCodeError(DomainError):
    """`values["index"]` is the index of the code in the upload."""

    status_code = 409
    code = "duplicate_partner_code"
    message = LocalizedText(
        en="The code “{partner_code}” appears twice or was already uploaded.",
        ko="‘{partner_code}’ 코드가 중복되었거나 이미 등록되어 있어요.",
    )
