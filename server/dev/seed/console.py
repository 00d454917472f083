"""The test login of the operator console."""

from dev.seed.context import SeedContext
from gilmoa.console.operators import save_operator

OPERATOR_USERNAME = "operator"
OPERATOR_PASSWORD = "gilmoa-console"


async def seed_operator(context: SeedContext) -> None:
    await save_operator(context.session, username=OPERATOR_USERNAME, password=OPERATOR_PASSWORD)
