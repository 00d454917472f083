import pytest

from gilmoa.context import create_context
from gilmoa.quiz.scheduling import schedule_quiz
from tests.fakes import DEFAULT_NOW
from tests.quiz.factories import QuizDriver, build_draft


@pytest.fixture
def create_quiz(context, transaction):
    async def create(**overrides):
        async with transaction() as session:
            quiz = await schedule_quiz(session, build_draft(**overrides), now=DEFAULT_NOW)
        return QuizDriver(quiz.id, quiz.date, context)

    return create


@pytest.fixture
async def quiz(create_quiz):
    return await create_quiz()


@pytest.fixture
async def worker_context(settings, dependencies):
    """The context of another process, with its own connections."""
    context = create_context(settings, dependencies)
    yield context
    await context.engine.dispose()
