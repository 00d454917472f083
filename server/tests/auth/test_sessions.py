from sqlalchemy import select

from gilmoa.auth.jobs import delete_expired_auth_records
from gilmoa.auth.models import UserSession


async def test_token_with_a_changed_signature_is_refused(account, client):
    response = await client.get("/me", headers={"Authorization": f"Bearer {account.token}x"})

    assert response.status_code == 401


async def test_sign_out_revokes_the_token(account):
    await account.client.delete("/auth/session")

    assert (await account.client.get("/me")).status_code == 401


async def test_session_expires_after_180_days_without_use(account, clock):
    clock.advance(days=180, seconds=1)

    assert (await account.client.get("/me")).status_code == 401


async def test_use_extends_the_session(account, clock):
    clock.advance(days=179)
    await account.client.get("/me")
    clock.advance(days=179)

    assert (await account.client.get("/me")).status_code == 200


async def test_cleanup_deletes_only_expired_sessions(create_account, context, transaction, clock):
    await create_account()
    clock.advance(days=181)
    active_account = await create_account()

    await delete_expired_auth_records(context, clock.now())

    async with transaction() as session:
        assert (await session.scalars(select(UserSession.user_id))).all() == [active_account.id]
