from datetime import date

from tests.quiz.factories import RIGHT_OPTION, WRONG_OPTION, get_public_quiz, get_today
from tests.sockets import connect_socket


async def test_day_without_a_quiz_lists_the_next_one(create_quiz, account):
    await create_quiz(date=date(2027, 1, 13))

    state = (await get_today(account))["state"]

    assert state["quiz"] is None
    assert [quiz["startsAt"] for quiz in state["upcomingQuizzes"]] == ["2027-01-13T12:30:00+09:00"]


async def test_lobby_shows_the_theme_prize_and_player_count(quiz, account):
    await quiz.join(account)

    lobby = await get_public_quiz(account)

    assert (lobby["theme"], lobby["prizePool"], lobby["playerCount"]) == ("Road safety", 1000, 1)


async def test_player_count_follows_joins_within_two_seconds(quiz, account, clock):
    await get_today(account)
    await quiz.join(account)
    clock.advance(seconds=2)

    assert (await get_public_quiz(account))["playerCount"] == 1


async def test_cached_state_expires_with_its_phase(quiz, account):
    quiz.set_elapsed(-0.1)
    await get_today(account)
    quiz.set_elapsed(0)

    assert (await get_public_quiz(account))["phase"] == "question"


async def test_reveal_shows_the_answer_split_and_remaining_count(quiz, create_account):
    players = [await create_account() for _ in range(4)]
    await quiz.answer_correctly(players, question_count=1)
    quiz.set_elapsed(15)
    await quiz.answer(players[0], 1, RIGHT_OPTION)
    await quiz.answer(players[1], 1, RIGHT_OPTION)
    await quiz.answer(players[2], 1, WRONG_OPTION)
    quiz.set_elapsed(26)

    reveal = await get_public_quiz(players[0])

    assert reveal["revealedAnswers"] == [2, 2]
    assert reveal["question"]["answerCounts"] == [1, 0, 2, 0]
    assert reveal["remainingCount"] == 2


async def test_result_is_absent_until_settlement(quiz, account):
    quiz.set_elapsed(150)

    ended = await get_public_quiz(account)

    assert (ended["phase"], ended["result"]) == ("ended", None)


async def test_socket_starts_with_the_current_state(app, quiz, account):
    quiz.set_elapsed(60)

    async with connect_socket(app, "/quiz/socket", token=account.token) as socket:
        message = await socket.receive_json()

    assert message["serverTime"] == "2027-01-11T03:31:00Z"
    assert message["state"]["quiz"]["question"]["index"] == 4


async def test_socket_refuses_an_invalid_token(app):
    async with connect_socket(app, "/quiz/socket", token="invalid") as socket:
        assert await socket.receive_close_code() == 4401
