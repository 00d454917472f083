from dataclasses import dataclass
from datetime import timedelta
from itertools import count
from uuid import UUID, uuid4

from httpx2 import ASGITransport, AsyncClient

from gilmoa.auth.sessions import create_session_token
from gilmoa.ledger.models import PointEntryKind
from gilmoa.ledger.service import PointChange, credit_points
from gilmoa.users.service import create_user


@dataclass
class Account:
    """A signed-in user. `client` sends their token."""

    id: UUID
    phone: str
    invite_code: str
    token: str
    client: AsyncClient

    async def get_balance(self):
        return (await self.client.get("/me")).json()["pointsBalance"]


def build_point_change(user_id, amount, **overrides):
    defaults = {"kind": PointEntryKind.EVENT_REWARD, "idempotency_key": str(uuid4())}
    return PointChange(user_id=user_id, amount=amount, **(defaults | overrides))


class AccountFactory:
    def __init__(self, app):
        self._app = app
        self._phone_suffixes = count(1)

    async def __call__(self, *, nickname="Jiwoo", points=0, phone=None, age=timedelta(days=365)):
        context = self._app.state.context
        now = context.dependencies.clock.now()
        phone = phone or f"+82105555{next(self._phone_suffixes):04}"
        async with context.session_factory.begin() as session:
            user = await create_user(session, phone=phone, nickname=nickname, now=now - age)
            if points:
                await credit_points(session, build_point_change(user.id, points), now=now - age)
            token = await create_session_token(
                session, user_id=user.id, settings=context.settings, now=now
            )
        client = AsyncClient(
            transport=ASGITransport(self._app),
            base_url="http://test",
            headers={"Authorization": f"Bearer {token}"},
        )
        return Account(user.id, phone, user.invite_code, token, client)
