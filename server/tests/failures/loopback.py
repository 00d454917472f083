import asyncio
from contextlib import asynccontextmanager

LOOPBACK_HOST = "127.0.0.1"


@asynccontextmanager
async def serve_on_loopback(handle_connection):
    """Yield the port that the operating system assigned."""
    server = await asyncio.start_server(handle_connection, LOOPBACK_HOST, 0)
    try:
        yield server.sockets[0].getsockname()[1]
    finally:
        server.close()
