import asyncio
from contextlib import AsyncExitStack
from datetime import date
from uuid import uuid4

import pytest

from tests.quiz.factories import RIGHT_OPTION, WRONG_OPTION, get_error, get_public_quiz, get_today


@pytest.mark.parametrize("elapsed_s", [-0.001, 11, 24 * 3600])
async def test_refused_answer_to_the_first_question_does_not_join(quiz, account, elapsed_s):
    quiz.set_elapsed(elapsed_s)

    await quiz.answer(account, 0)

    quiz.set_elapsed(11)
    assert (await get_today(account))["entry"] is None


async def test_concurrent_answers_that_join_count_as_one(quiz, account):
    quiz.set_elapsed(1)

    await asyncio.gather(*(quiz.answer(account, 0, option) for option in range(4)))

    assert len((await get_today(account))["entry"]["answers"]) == 1


async def test_answer_to_the_first_question_joins(quiz, account):
    quiz.set_elapsed(3)

    await quiz.answer(account, 0)

    assert (await get_today(account))["entry"] == {"answers": [2]}


async def test_answer_is_accepted_within_the_grace(quiz, account):
    await quiz.answer_correctly([account], question_count=1)
    quiz.set_elapsed(25.999)

    assert (await quiz.answer(account, 1)).json() == {"answers": [2, 2]}


async def test_answer_is_refused_after_the_grace(quiz, account):
    await quiz.answer_correctly([account], question_count=1)
    quiz.set_elapsed(26)

    assert get_error(await quiz.answer(account, 1)) == (409, "quiz_answer_too_late")


async def test_answer_is_refused_before_the_question_opens(quiz, account):
    await quiz.answer_correctly([account], question_count=1)
    quiz.set_elapsed(14.999)

    assert get_error(await quiz.answer(account, 1)) == (409, "quiz_question_not_open")


async def test_answer_to_an_earlier_days_quiz_is_refused(quiz, account):
    await quiz.join(account)
    quiz.set_elapsed(24 * 3600)

    assert get_error(await quiz.answer(account, 0)) == (409, "quiz_answer_too_late")


async def test_first_answer_is_final(quiz, account):
    quiz.set_elapsed(1)
    await quiz.answer(account, 0, WRONG_OPTION)

    assert (await quiz.answer(account, 0, RIGHT_OPTION)).json() == {"answers": [0]}


async def test_retry_after_the_reveal_returns_the_stored_answer(quiz, account):
    await quiz.answer_correctly([account], question_count=1)
    quiz.set_elapsed(12)

    assert (await quiz.answer(account, 0)).json() == {"answers": [2]}


async def test_concurrent_answers_count_as_one(quiz, account):
    await quiz.join(account)
    quiz.set_elapsed(1)

    responses = await asyncio.gather(*(quiz.answer(account, 0, option) for option in range(4)))

    quiz.set_elapsed(11)
    assert len({response.text for response in responses}) == 1
    assert sum((await get_public_quiz(account))["question"]["answerCounts"]) == 1


async def test_wrong_answer_eliminates(quiz, account):
    await quiz.answer_correctly([account], question_count=4)
    quiz.set_elapsed(60)
    await quiz.answer(account, 4, WRONG_OPTION)
    quiz.set_elapsed(75)

    assert get_error(await quiz.answer(account, 5)) == (409, "quiz_eliminated")


async def test_missing_answer_eliminates(quiz, account):
    await quiz.join(account)
    quiz.set_elapsed(15)

    assert get_error(await quiz.answer(account, 1)) == (409, "quiz_eliminated")


async def test_late_user_cannot_answer(quiz, account):
    quiz.set_elapsed(15)

    assert get_error(await quiz.answer(account, 1)) == (409, "quiz_entry_closed")


async def test_answer_with_an_expired_session_is_refused(create_quiz, account):
    quiz = await create_quiz(date=date(2027, 12, 1))
    quiz.set_elapsed(1)

    assert (await quiz.answer(account, 0)).status_code == 401


async def test_answer_to_an_unknown_quiz_is_not_found(quiz, account):
    quiz.set_elapsed(1)
    quiz.id = uuid4()

    assert get_error(await quiz.answer(account, 0)) == (404, "not_found")


@pytest.mark.parametrize(("question_index", "option_index"), [(-1, 0), (10, 0), (0, -1), (0, 4)])
async def test_answer_out_of_range_is_invalid(quiz, account, question_index, option_index):
    quiz.set_elapsed(1)

    assert (await quiz.answer(account, question_index, option_index)).status_code == 422


async def test_answer_of_a_signed_out_player_is_refused(quiz, account):
    await quiz.join(account)
    await account.client.delete("/auth/session")
    quiz.set_elapsed(1)

    assert (await quiz.answer(account, 0)).status_code == 401


async def test_answer_is_stored_while_other_requests_exhaust_the_pool(quiz, account, context):
    quiz.set_elapsed(1)

    async with AsyncExitStack() as pool_connections:
        while context.engine.pool.checkedout() < context.engine.pool.size():
            await pool_connections.enter_async_context(context.engine.connect())
        response = await quiz.answer(account, 0)

    assert response.json() == {"answers": [2]}
