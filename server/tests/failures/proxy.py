"""A loopback TCP proxy that fails on demand."""

import asyncio
from contextlib import asynccontextmanager, contextmanager, suppress
from functools import partial

import psycopg
from sqlalchemy import make_url

from tests.failures.loopback import LOOPBACK_HOST, serve_on_loopback

READ_SIZE_BYTES = 65_536


class TcpProxy:
    def __init__(self, open_upstream):
        self._open_upstream = open_upstream
        self._writers = set()
        self._is_available = True
        self.port = None
        self.refused_count = 0
        # While set, a connection is cut at the first byte that the upstream server sends.
        self.is_dropping_responses = False

    @contextmanager
    def simulate_outage(self):
        """Cut every connection, and refuse new ones until the block ends."""
        self._is_available = False
        self.refused_count = 0
        self.cut_connections()
        try:
            yield
        finally:
            self._is_available = True

    def cut_connections(self):
        for writer in self._writers:
            writer.transport.abort()

    async def handle_connection(self, client_reader, client_writer):
        if not self._is_available:
            self.refused_count += 1
            client_writer.transport.abort()
            return
        self._writers.add(client_writer)
        upstream_reader, upstream_writer = await self._open_upstream()
        await asyncio.gather(
            self._forward(client_reader, upstream_writer, is_response=False),
            self._forward(upstream_reader, client_writer, is_response=True),
        )
        self._writers.remove(client_writer)

    async def _forward(self, reader, writer, *, is_response):
        with suppress(ConnectionError):
            while data := await reader.read(READ_SIZE_BYTES):
                if is_response and self.is_dropping_responses:
                    break
                writer.write(data)
                await writer.drain()
        writer.close()


@asynccontextmanager
async def run_proxy(open_upstream):
    proxy = TcpProxy(open_upstream)
    async with serve_on_loopback(proxy.handle_connection) as proxy.port:
        yield proxy
    proxy.cut_connections()


def run_api_proxy(api_port):
    return run_proxy(partial(asyncio.open_connection, LOOPBACK_HOST, api_port))


def run_database_proxy(database_url):
    """Forward to the Unix socket or TCP address that libpq resolves `database_url` to."""
    with psycopg.connect(database_url) as connection:
        host, port = connection.info.host, connection.info.port
    if host.startswith("/"):
        return run_proxy(partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}"))
    return run_proxy(partial(asyncio.open_connection, host, port))


def replace_database_address(database_url, *, port):
    url = make_url(database_url).difference_update_query(["host", "port"])
    return url.set(host=LOOPBACK_HOST, port=port).render_as_string(hide_password=False)
