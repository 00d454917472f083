"""A loopback SMTP server that can stall or fail."""

import asyncio
import email
import re
from contextlib import asynccontextmanager, suppress

from tests.failures.loopback import serve_on_loopback

READY_GREETING = b"220 Ready\r\n"


class SmtpServer:
    def __init__(self):
        self.port = None
        self.is_responsive = asyncio.Event()
        self.reset()

    def reset(self):
        self.is_responsive.set()
        # Any other greeting is followed by a disconnect.
        self.greeting = READY_GREETING
        self.connection_count = 0
        self.messages = []

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_payload(decode=True).decode())[0]

    async def handle_connection(self, reader, writer):
        self.connection_count += 1
        await self.is_responsive.wait()
        with suppress(ConnectionError):
            writer.write(self.greeting)
            if self.greeting == READY_GREETING:
                await self._answer_commands(reader, writer)
        writer.close()

    async def _answer_commands(self, reader, writer):
        while command := (await reader.readline()).strip().upper():
            if command == b"DATA":
                writer.write(b"354 Continue\r\n")
                self.messages.append(email.message_from_bytes(await reader.readuntil(b"\r\n.\r\n")))
            writer.write(b"221 Closing\r\n" if command == b"QUIT" else b"250 OK\r\n")


@asynccontextmanager
async def run_smtp_server():
    smtp_server = SmtpServer()
    async with serve_on_loopback(smtp_server.handle_connection) as smtp_server.port:
        yield smtp_server
