import asyncio

# It only bounds a failing test, so it is long enough for a heavily loaded machine.
WAIT_TIMEOUT_S = 120
POLL_INTERVAL_S = 0.02


async def wait_until(get_value):
    """Call the function or coroutine function `get_value` until its result is true; return it."""
    async with asyncio.timeout(WAIT_TIMEOUT_S):
        while True:
            value = get_value()
            if asyncio.iscoroutine(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(POLL_INTERVAL_S)
