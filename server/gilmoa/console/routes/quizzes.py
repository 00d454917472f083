import asyncio
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from fastapi import APIRouter, Response

from gilmoa.console.forms import ConsoleForm, PostedForm
from gilmoa.console.pages import ConsolePage, PageContext
from gilmoa.console.queries import list_quiz_page
from gilmoa.console.question_import import OPTION_LETTERS, QUESTION_COLUMNS, parse_questions
from gilmoa.console.rendering import create_csv_template, format_date
from gilmoa.dependencies import PathId
from gilmoa.errors import DomainError
from gilmoa.quiz import scheduling
from gilmoa.quiz.errors import DateTakenError, StartTimePassedError
from gilmoa.quiz.schemas import QuestionDraft, QuizDraft
from gilmoa.quiz.timeline import OPTION_COUNT, QUESTION_COUNT

router = APIRouter(prefix="/quizzes")

FIELD_BY_ERROR: dict[type[DomainError], str] = {
    DateTakenError: "date",
    StartTimePassedError: "date",
}


@router.get("")
async def list_quizzes(page: ConsolePage, cursor: date = date.max) -> Response:
    quizzes, next_cursor = await list_quiz_page(page.session, latest_date=cursor)
    return page.render(
        "quizzes.html", quizzes=quizzes, next_cursor=next_cursor, has_started=scheduling.has_started
    )


@router.get("/template.csv")
async def download_question_template() -> Response:
    return create_csv_template("quiz-questions.csv", header=QUESTION_COLUMNS)


@router.get("/new")
async def show_new_quiz(page: ConsolePage) -> Response:
    return await _render_editor(page, quiz_id=None)


@router.post("/new")
async def schedule_quiz(page: ConsolePage, form: ConsoleForm) -> Response:
    return await _submit_editor(page, form, quiz_id=None)


@router.get("/{id}")
async def show_quiz(quiz_id: PathId, page: ConsolePage) -> Response:
    return await _render_editor(page, quiz_id=quiz_id)


@router.post("/{id}")
async def update_quiz(quiz_id: PathId, page: ConsolePage, form: ConsoleForm) -> Response:
    return await _submit_editor(page, form, quiz_id=quiz_id)


@router.post("/{id}/delete")
async def delete_quiz(quiz_id: PathId, page: ConsolePage, form: ConsoleForm) -> Response:
    await scheduling.delete_quiz(page.session, quiz_id=quiz_id, now=page.now)
    return await form.commit("/quizzes", "Quiz deleted.")


async def _submit_editor(page: PageContext, form: PostedForm, *, quiz_id: UUID | None) -> Response:
    """A chosen file replaces the questions in the editor, for review before they are saved."""
    async with form.capture_errors(FIELD_BY_ERROR):
        if form.get_text("action") == "import" or "csv_file" in form.files:
            content = await form.get_file("csv_file").read()
            questions = await asyncio.to_thread(parse_questions, content)
            page.posted_values |= _flatten_questions(questions)
            notice = "Questions imported. Check them, then save the quiz."
            return await _render_editor(page, quiz_id=quiz_id, notice=notice)

        draft = _parse_draft(form)
        if quiz_id is None:
            await scheduling.schedule_quiz(page.session, draft, now=page.now)
        else:
            await scheduling.update_quiz(page.session, draft, quiz_id=quiz_id, now=page.now)
        return await form.commit("/quizzes", f"Quiz saved for {format_date(draft.date)}.")
    return await _render_editor(page, quiz_id=quiz_id)


async def _render_editor(page: PageContext, *, quiz_id: UUID | None, **variables: str) -> Response:
    quiz = None
    initial_values: dict[str, object] = {"date": page.request.query_params.get("date", "")}
    if quiz_id is not None:
        quiz = await scheduling.get_quiz(page.session, quiz_id=quiz_id)
        if scheduling.has_started(quiz.date, now=page.now):
            return page.render("quiz_locked.html", quiz=quiz, option_letters=OPTION_LETTERS)
        draft = QuizDraft.model_validate(quiz)
        initial_values = {**draft.model_dump(), **_flatten_questions(draft.questions)}
    return page.render(
        "quiz.html",
        initial_values=initial_values,
        quiz=quiz,
        question_count=QUESTION_COUNT,
        option_letters=OPTION_LETTERS,
        **variables,
    )


def _flatten_questions(questions: Sequence[QuestionDraft]) -> dict[str, str]:
    values = {}
    for index, question in enumerate(questions):
        values[f"questions.{index}.text"] = question.text
        values[f"questions.{index}.answer"] = str(question.answer)
        for option_index, option in enumerate(question.options):
            values[f"questions.{index}.options.{option_index}"] = option
    return values


def _parse_draft(form: PostedForm) -> QuizDraft:
    questions = [
        {
            "text": form.get_text(f"questions.{index}.text"),
            "answer": form.get_text(f"questions.{index}.answer"),
            "options": [
                form.get_text(f"questions.{index}.options.{option_index}")
                for option_index in range(OPTION_COUNT)
            ],
        }
        for index in range(QUESTION_COUNT)
    ]
    return QuizDraft.model_validate(
        {
            **form.get_texts("date", "theme"),
            "prize_pool": form.get_number_text("prize_pool"),
            "questions": questions,
        }
    )
