import asyncio
from datetime import date

from sqlalchemy import select

from gilmoa.ledger.models import PointEntry
from gilmoa.notifications.models import Notification
from gilmoa.quiz.jobs import settle_quizzes
from gilmoa.quiz.settlement import settle_due_quizzes
from tests.quiz.factories import WRONG_OPTION, get_public_quiz, get_today


async def test_survivors_share_the_pool_rounded_down(quiz, create_account):
    winners = [await create_account() for _ in range(3)]
    await quiz.answer_correctly(winners)

    await quiz.finish()

    assert [await winner.get_balance() for winner in winners] == [333, 333, 333]


async def test_wrong_last_answer_wins_nothing(quiz, account):
    await quiz.answer_correctly([account], question_count=9)
    quiz.set_elapsed(135)
    await quiz.answer(account, 9, WRONG_OPTION)

    await quiz.finish()

    assert await account.get_balance() == 0


async def test_result_shows_the_winner_count_and_share(quiz, account, create_account):
    await quiz.answer_correctly([account, await create_account()])

    await quiz.finish()

    result = (await get_public_quiz(account))["result"]
    assert (result["winnerCount"], result["prizeShare"]) == (2, 500)


async def test_winner_is_notified(quiz, account, transaction):
    await quiz.answer_correctly([account])

    await quiz.finish()

    async with transaction() as session:
        notification = (await session.scalars(select(Notification))).one()
    assert notification.user_id == account.id
    assert notification.body_en == "You got every “Road safety” question right and won 1,000 P."


async def test_concurrent_workers_pay_once(quiz, account, worker_context, clock, transaction):
    await quiz.answer_correctly([account])
    quiz.set_elapsed(150)

    await asyncio.gather(quiz.settle(), settle_quizzes(worker_context, clock.now()), quiz.settle())

    async with transaction() as session:
        assert (await session.scalars(select(PointEntry.amount))).all() == [1000]
    assert await account.get_balance() == 1000


async def test_interrupted_settlement_is_repeated(quiz, account, worker_context, clock):
    await quiz.answer_correctly([account])
    quiz.set_elapsed(150)
    async with worker_context.session_factory() as session:
        await settle_due_quizzes(session, now=clock.now())
        await session.invalidate()

    await quiz.settle()

    assert await account.get_balance() == 1000


async def test_pool_without_survivors_rolls_over_to_the_next_quiz(quiz, create_quiz, account):
    await create_quiz(date=date(2027, 1, 14), prize_pool=200)
    await create_quiz(date=date(2027, 1, 15), prize_pool=30)

    await quiz.finish()

    upcoming = (await get_today(account))["state"]["upcomingQuizzes"]
    assert [(item["prizePool"], item["rollover"]) for item in upcoming] == [(1200, 1000), (30, 0)]


async def test_rollover_accumulates_over_missed_days(quiz, create_quiz, account):
    await create_quiz(date=date(2027, 1, 12), prize_pool=200)
    last_quiz = await create_quiz(date=date(2027, 1, 15), prize_pool=30)
    await last_quiz.answer_correctly([account])

    await last_quiz.finish()

    assert await account.get_balance() == 1230


async def test_rounding_remainder_does_not_roll_over(quiz, create_quiz, create_account):
    winners = [await create_account() for _ in range(3)]
    next_quiz = await create_quiz(date=date(2027, 1, 12))
    await quiz.answer_correctly(winners)
    await quiz.finish()

    next_quiz.set_elapsed(-60)

    assert (await get_public_quiz(winners[0]))["rollover"] == 0
