import asyncio
from datetime import date
from uuid import uuid4

from tests.quiz.factories import get_error, get_public_quiz


async def test_concurrent_joins_create_one_entry(quiz, account):
    await asyncio.gather(quiz.join(account), quiz.join(account))

    assert (await get_public_quiz(account))["playerCount"] == 1


async def test_join_is_accepted_until_the_first_reveal(quiz, account):
    quiz.set_elapsed(10.999)

    assert (await quiz.join(account)).json() == {"answers": []}


async def test_join_is_refused_from_the_first_reveal(quiz, account):
    quiz.set_elapsed(11)

    assert get_error(await quiz.join(account)) == (409, "quiz_entry_closed")


async def test_join_is_refused_before_the_day_of_the_quiz(create_quiz, account):
    quiz = await create_quiz(date=date(2027, 1, 12))

    assert get_error(await quiz.join(account)) == (409, "quiz_entry_not_open")


async def test_join_of_an_unknown_quiz_is_not_found(quiz, account):
    quiz.id = uuid4()

    assert get_error(await quiz.join(account)) == (404, "not_found")
