import pytest

from gilmoa.users.errors import InvalidPhoneError
from gilmoa.users.phone import normalize_phone


@pytest.mark.parametrize(
    "typed_phone",
    [
        "010-1234-5678",
        "010 1234 5678",
        "010.1234.5678",
        "+82 10-1234-5678",
        "+82 010 1234 5678",
        "+82 (0)10 1234 5678",
        "０１０－１２３４－５６７８",
        "\u202d010\u20111234\u20115678\u202c",
    ],
)
def test_normalize_phone_returns_e164(typed_phone):
    assert normalize_phone(typed_phone) == "+821012345678"


@pytest.mark.parametrize(
    "typed_phone", ["", "02-123-4567", "010-123-4567", "+1 415 555 0100", "010-1234-5678@a.kr"]
)
def test_normalize_phone_rejects_other_than_korean_mobile_numbers(typed_phone):
    with pytest.raises(InvalidPhoneError):
        normalize_phone(typed_phone)
