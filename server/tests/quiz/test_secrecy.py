"""No response or socket message contains a future question or hints at an unrevealed answer."""

import json
import re

import pytest

from tests.quiz.factories import RIGHT_OPTION, WRONG_OPTION, get_today
from tests.sockets import connect_socket


def find_question_indexes(payload):
    return {int(index) for index in re.findall(r"#(\d)", json.dumps(payload))}


async def receive_until_phase_end(socket, phase_ends_at):
    """Return the messages up to the first one of the phase that ends at `phase_ends_at`."""
    messages = [await socket.receive_json()]
    while messages[-1]["state"]["phaseEndsAt"] != phase_ends_at:
        messages.append(await socket.receive_json())
    return messages


@pytest.mark.parametrize(
    ("elapsed_s", "expected_indexes", "expected_answers"),
    [
        (-0.001, set(), []),
        (0, {0}, []),
        (10.999, {0}, []),
        (14.999, {0}, [2]),
        (145.999, {9}, [2] * 9),
    ],
)
async def test_response_has_no_future_question_or_answer(
    quiz, account, elapsed_s, expected_indexes, expected_answers
):
    quiz.set_elapsed(elapsed_s)

    today = await get_today(account)

    assert find_question_indexes(today) == expected_indexes
    assert today["state"]["quiz"]["revealedAnswers"] == expected_answers


async def test_socket_has_no_future_question_or_answer(app, quiz, account):
    async with connect_socket(app, "/quiz/socket", token=account.token) as socket:
        for index in range(10):
            quiz.set_elapsed(15 * index + 10.999)
            phase_ends_at = (await get_today(account))["state"]["phaseEndsAt"]

            messages = await receive_until_phase_end(socket, phase_ends_at)

            assert max(find_question_indexes(messages)) == index
            assert messages[-1]["state"]["quiz"]["revealedAnswers"] == [2] * index
            assert messages[-1]["state"]["quiz"]["question"]["answerCounts"] is None


@pytest.mark.parametrize("option_index", [RIGHT_OPTION, WRONG_OPTION])
async def test_answer_changes_only_the_players_own_choices(quiz, account, option_index):
    await quiz.answer_correctly([account], question_count=1)
    quiz.set_elapsed(15)
    before = await get_today(account)

    await quiz.answer(account, 1, option_index)

    quiz.set_elapsed(25.999)
    after = await get_today(account)
    assert after["state"] == before["state"]
    assert after["entry"] == {"answers": [2, option_index]}


@pytest.mark.parametrize("option_index", [RIGHT_OPTION, WRONG_OPTION])
async def test_write_responses_do_not_depend_on_correctness(quiz, account, option_index):
    quiz.set_elapsed(1)

    first = await quiz.answer(account, 0, option_index)
    repeated = await quiz.answer(account, 0, 3)
    rejoined = await quiz.join(account)
    early = await quiz.answer(account, 1)

    assert first.json() == repeated.json() == rejoined.json() == {"answers": [option_index]}
    assert early.json()["code"] == "quiz_question_not_open"


async def test_no_prize_is_paid_before_the_last_reveal(quiz, account):
    await quiz.answer_correctly([account])
    quiz.set_elapsed(145.999)

    await quiz.settle()

    assert await account.get_balance() == 0
