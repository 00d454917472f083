from datetime import datetime

from gilmoa.clock import SEOUL
from gilmoa.events.schemas import EventFields

# The week that contains the default time of the test clock.
START_AT = datetime(2027, 1, 10, tzinfo=SEOUL)
END_AT = datetime(2027, 1, 17, tzinfo=SEOUL)


def build_event_fields(**overrides):
    defaults = {
        "title": "Transit week",
        "description": "Leave the car at home.",
        "start_at": START_AT,
        "end_at": END_AT,
        "reward_points": 300,
        "rule": "check_in",
    }
    return EventFields(**(defaults | overrides))


async def fetch_event(account, event_id):
    return (await account.client.get(f"/events/{event_id}")).json()


async def claim_reward(account, event_id):
    return await account.client.post(f"/events/{event_id}/claim")
