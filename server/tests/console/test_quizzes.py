from datetime import timedelta

import pytest

from gilmoa.quiz.scheduling import schedule_quiz
from tests.console.factories import (
    QUESTION_HEADER,
    build_question_csv,
    build_quiz_values,
    find_text,
    get_error,
    get_notice,
    get_value,
)
from tests.quiz.factories import TODAY, build_draft, get_public_quiz, get_today


@pytest.fixture
async def quiz_path(transaction, clock):
    async with transaction() as session:
        quiz = await schedule_quiz(session, build_draft(), now=clock.now())
    return f"/quizzes/{quiz.id}"


async def test_scheduled_quiz_reaches_the_api(console, account):
    await console.submit("/quizzes/new", build_quiz_values())

    (quiz,) = (await get_today(account))["state"]["upcomingQuizzes"]
    assert (quiz["theme"], quiz["prizePool"]) == ("Road signs", 5000)


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("date", "2027-01-11", "There is already a quiz on 2027-01-11."),
        ("date", "2027-01-10", "12:30 on 2027-01-10 has already passed."),
        ("date", "9999-01-10", "Check the year."),
        ("date", "", "This is required."),
        ("theme", "  ", "This is required."),
        ("theme", "a\x00b", "Remove the control characters."),
        ("prize_pool", "1,5", "Enter a whole number."),
        ("prize_pool", "0", "Enter 1 or more."),
        ("prize_pool", "9" * 30, "Enter 10,000,000 or less."),
        ("questions.9.options.3", "x" * 41, "Use at most 40 characters, not 41."),
    ],
)
async def test_refused_value_is_kept_beside_its_cause(
    console, quiz_path, name, value, expected_message
):
    response = await console.submit("/quizzes/new", build_quiz_values(**{name: value}))

    assert (get_value(response, name), get_error(response, name)) == (value, expected_message)


async def test_editor_shows_the_stored_questions(console, quiz_path):
    assert get_value(await console.get(quiz_path), "questions.9.options.1") == "Option #9b"


async def test_edit_changes_the_quiz(console, account, quiz_path):
    await console.submit(quiz_path, build_quiz_values(date="2027-01-11"))

    assert (await get_public_quiz(account))["theme"] == "Road signs"


@pytest.mark.parametrize("suffix", ["", "/delete"])
async def test_live_quiz_is_locked(console, clock, quiz_path, suffix):
    clock.advance(hours=2, minutes=30)

    response = await console.submit(quiz_path + suffix, build_quiz_values())

    assert "This quiz has started and can no longer be changed." in response.text
    assert response.status_code == 409


async def test_delete_removes_the_quiz(console, account, quiz_path):
    await console.submit(f"{quiz_path}/delete")

    assert await get_public_quiz(account) is None


async def test_import_fills_the_questions_and_keeps_the_theme(console):
    values = {"action": "import", "theme": "Lights"}

    response = await console.submit("/quizzes/new", values, csv_file=build_question_csv())

    assert get_value(response, "questions.0.options.1") == "Red"
    assert get_value(response, "theme") == "Lights"


async def test_refused_import_keeps_the_typed_questions(console):
    content = build_question_csv(row_count=3)

    response = await console.submit("/quizzes/new", build_quiz_values(), csv_file=content)

    assert get_error(response, "csv_file").endswith("Nothing was imported.")
    assert get_value(response, "questions.0.text") == "Question 0?"


async def test_template_has_the_imported_columns(console):
    response = await console.get("/quizzes/template.csv")

    assert response.content.decode("utf-8-sig") == f"{QUESTION_HEADER}\r\n"


async def test_notice_shows_once(console):
    response = await console.submit("/quizzes/new", build_quiz_values())

    assert get_notice(response) == "Quiz saved for Tue, Jan 12, 2027."
    assert get_notice(await console.get("/quizzes")) is None


async def test_next_page_continues_the_list(console, transaction, clock):
    async with transaction() as session:
        for offset in range(31):
            draft = build_draft(date=TODAY + timedelta(days=offset), theme=f"Theme #{offset}")
            await schedule_quiz(session, draft, now=clock.now())
    query = find_text(await console.get("/quizzes"), r'rel="next" href="([^"]*)"')

    response = await console.get(f"/quizzes{query}")

    assert (response.text.count("Theme #"), "Theme #0" in response.text) == (1, True)
