from datetime import timedelta

from dev.seed.context import SeedContext
from gilmoa.invites.service import apply_invite_rules
from gilmoa.users.service import create_user

# Each friend's nickname, and the age of their account.
FRIENDS = [("Yuna", timedelta(days=21)), ("태호", timedelta(hours=26))]


async def seed_invites(context: SeedContext) -> None:
    for index, (nickname, account_age) in enumerate(FRIENDS):
        joined_at = context.now - account_age
        friend = await create_user(
            context.session, phone=f"+82104444{index:04}", nickname=nickname, now=joined_at
        )
        await apply_invite_rules(
            context.session,
            new_user=friend,
            invite_code=context.users.commuter.invite_code,
            settings=context.app_context.settings,
            now=joined_at,
        )
