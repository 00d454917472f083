from datetime import date

import pytest

from gilmoa.quiz.errors import DateTakenError, QuizLockedError, StartTimePassedError
from gilmoa.quiz.scheduling import delete_quiz, schedule_quiz, update_quiz
from tests.quiz.factories import build_draft, get_public_quiz, get_today


async def test_schedule_refuses_a_taken_date(quiz, transaction, clock):
    async with transaction() as session:
        with pytest.raises(DateTakenError):
            await schedule_quiz(session, build_draft(), now=clock.now())


async def test_schedule_refuses_a_start_time_in_the_past(transaction, clock):
    async with transaction() as session:
        with pytest.raises(StartTimePassedError):
            await schedule_quiz(session, build_draft(date=date(2027, 1, 10)), now=clock.now())


async def test_update_replaces_the_questions(quiz, account, transaction, clock):
    questions = [{"text": "Edited", "options": list("abcd"), "answer": 1}] * 10
    draft = build_draft(questions=questions)

    async with transaction() as session:
        await update_quiz(session, draft, quiz_id=quiz.id, now=clock.now())

    quiz.set_elapsed(0)
    assert (await get_public_quiz(account))["question"]["text"] == "Edited"


async def test_update_of_the_date_removes_the_entries(quiz, account, transaction, clock):
    await quiz.join(account)
    draft = build_draft(date=date(2027, 1, 12))

    async with transaction() as session:
        await update_quiz(session, draft, quiz_id=quiz.id, now=clock.now())

    clock.advance(days=1)
    assert (await get_today(account))["entry"] is None


async def test_update_is_refused_once_live(quiz, transaction, clock):
    quiz.set_elapsed(0)
    draft = build_draft(date=date(2027, 1, 12))

    async with transaction() as session:
        with pytest.raises(QuizLockedError):
            await update_quiz(session, draft, quiz_id=quiz.id, now=clock.now())


async def test_delete_removes_a_scheduled_quiz(quiz, account, transaction, clock):
    async with transaction() as session:
        await delete_quiz(session, quiz_id=quiz.id, now=clock.now())

    assert await get_public_quiz(account) is None


async def test_delete_is_refused_once_live(quiz, transaction, clock):
    quiz.set_elapsed(0)

    async with transaction() as session:
        with pytest.raises(QuizLockedError):
            await delete_quiz(session, quiz_id=quiz.id, now=clock.now())
