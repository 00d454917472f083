"""Korean mobile numbers."""

import hmac
import re
import unicodedata

from gilmoa.config import Settings
from gilmoa.users.errors import InvalidPhoneError

COUNTRY_CODE = "+82"
# Spaces, dots, parentheses, dashes, and the direction marks that contact apps copy along.
SEPARATOR_PATTERN = re.compile(r"[\s.()\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e]")
MOBILE_NUMBER_PATTERN = re.compile(r"(?:\+?820?|0)(10[0-9]{8}|1[16-9][0-9]{7,8})")


def normalize_phone(typed_phone: str) -> str:
    """Return `typed_phone` in E.164 format, or raise InvalidPhoneError."""
    compact_phone = SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", typed_phone))
    match = MOBILE_NUMBER_PATTERN.fullmatch(compact_phone)
    if match is None:
        raise InvalidPhoneError
    return COUNTRY_CODE + match[1]


def format_national_phone(phone: str) -> str:
    return "0" + phone.removeprefix(COUNTRY_CODE)


def hash_phone(phone: str, *, settings: Settings) -> str:
    key = settings.phone_hash_secret.get_secret_value()
    return hmac.new(key.encode(), phone.encode(), "sha256").hexdigest()
