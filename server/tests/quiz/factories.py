from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID

from gilmoa.clock import SEOUL
from gilmoa.context import AppContext
from gilmoa.quiz.jobs import settle_quizzes
from gilmoa.quiz.schemas import QuizDraft

TODAY = date(2027, 1, 11)
RIGHT_OPTION = 2
WRONG_OPTION = 0


def build_draft(**overrides):
    questions = [
        {
            "text": f"Question #{index}",
            "options": [f"Option #{index}{letter}" for letter in "abcd"],
            "answer": RIGHT_OPTION,
        }
        for index in range(10)
    ]
    defaults = {"date": TODAY, "theme": "Road safety", "prize_pool": 1000, "questions": questions}
    return QuizDraft(**(defaults | overrides))


@dataclass
class QuizDriver:
    """Plays one quiz through the API and moves the clock within it."""

    id: UUID
    date: date
    context: AppContext

    def set_elapsed(self, seconds):
        start_time = datetime.combine(self.date, time(12, 30), tzinfo=SEOUL)
        self.context.dependencies.clock.set_time(start_time + timedelta(seconds=seconds))

    async def join(self, account):
        return await account.client.post(f"/quiz/{self.id}/join")

    async def answer(self, account, question_index, option_index=RIGHT_OPTION):
        body = {"questionIndex": question_index, "optionIndex": option_index}
        return await account.client.post(f"/quiz/{self.id}/answer", json=body)

    async def answer_correctly(self, accounts, *, question_count=10):
        for question_index in range(question_count):
            self.set_elapsed(15 * question_index)
            for account in accounts:
                assert (await self.answer(account, question_index)).status_code == 200

    async def settle(self):
        await settle_quizzes(self.context, self.context.dependencies.clock.now())

    async def finish(self):
        self.set_elapsed(150)
        await self.settle()


async def get_today(account):
    return (await account.client.get("/quiz/today")).json()


async def get_public_quiz(account):
    return (await get_today(account))["state"]["quiz"]


def get_error(response):
    return response.status_code, response.json()["code"]
