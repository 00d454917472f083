"""Text for users, in the languages of the app."""

from dataclasses import dataclass
from typing import Literal

from starlette.requests import HTTPConnection

Language = Literal["en", "ko"]


@dataclass(frozen=True)
class LocalizedText:
    """A `str.format` template per language."""

    en: str
    ko: str

    def render(self, language: Language, **values: object) -> str:
        return (self.ko if language == "ko" else self.en).format(**values)

    def format(self, **values: object) -> "LocalizedText":
        """Fill the templates of all languages, for text that is stored."""
        return LocalizedText(en=self.render("en", **values), ko=self.render("ko", **values))


def get_request_language(connection: HTTPConnection) -> Language:
    is_korean = connection.headers.get("accept-language", "").lower().startswith("ko")
    return "ko" if is_korean else "en"
