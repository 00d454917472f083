"""The operator's upload of partner codes."""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.rewards.catalog import get_item
from gilmoa.rewards.errors import DuplicatePartnerCodeError, InvalidPartnerCodeError
from gilmoa.rewards.models import PartnerCode

# A Code 128 barcode of more than 32 characters is too dense for a phone's screen.
PARTNER_CODE_PATTERN = re.compile(r"[A-Za-z0-9-]{4,32}")


async def add_partner_codes(session: AsyncSession, *, item_id: UUID, codes: Sequence[str]) -> None:
    """Add all of `codes`, or none if one is malformed or a duplicate. The stock is unchanged."""
    await get_item(session, item_id=item_id)
    for index, code in enumerate(codes):
        if not PARTNER_CODE_PATTERN.fullmatch(code):
            raise InvalidPartnerCodeError(partner_code=code, index=index)
    if not codes:
        return

    rows = select(literal(item_id), func.unnest(literal(list(codes), ARRAY(Text))))
    statement = insert(PartnerCode).from_select(["item_id", "code"], rows).on_conflict_do_nothing()
    connection = await session.connection()
    async with connection.begin_nested():
        inserted_codes = set(await connection.scalars(statement.returning(PartnerCode.code)))
        for index, code in enumerate(codes):
            if code not in inserted_codes:
                raise DuplicatePartnerCodeError(partner_code=code, index=index)
            inserted_codes.remove(code)


async def count_free_codes_by_item(session: AsyncSession) -> dict[UUID, int]:
    """Items without a free code are absent from the result."""
    rows = await session.execute(
        select(PartnerCode.item_id, func.count())
        .where(PartnerCode.issued_at.is_(None))
        .group_by(PartnerCode.item_id)
    )
    return {item_id: code_count for item_id, code_count in rows}  # noqa: C416
