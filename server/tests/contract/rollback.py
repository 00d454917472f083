from contextlib import asynccontextmanager


@asynccontextmanager
async def roll_back_requests(context):
    """Turn the commits of the app into savepoints of one transaction, which is rolled back."""
    async with context.engine.connect() as connection:
        await connection.begin()
        context.session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
        try:
            yield
        finally:
            context.session_factory.configure(bind=context.engine)
