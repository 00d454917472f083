from fastapi import APIRouter, WebSocket

from gilmoa.auth.dependencies import CurrentUser, SessionId
from gilmoa.auth.sockets import serve_authenticated_socket
from gilmoa.dependencies import Context, Now, PathId, Transaction
from gilmoa.quiz import entries
from gilmoa.quiz.answers import submit_answer
from gilmoa.quiz.runtime import Runtime, run_quiz_tasks
from gilmoa.quiz.schemas import QuizAnswerRequest, QuizEntryResponse, QuizTodayResponse

router = APIRouter(prefix="/quiz", tags=["quiz"], lifespan=run_quiz_tasks)


@router.get("/today")
async def get_today_quiz(
    user: CurrentUser, session: Transaction, runtime: Runtime
) -> QuizTodayResponse:
    state = await runtime.feed.get_state(session)
    answers = None
    if state.quiz is not None:
        answers = await entries.find_answers(session, quiz_id=state.quiz.id, user_id=user.id)
    return QuizTodayResponse(
        # The app sets its timers by this value, so it is read after every wait.
        server_time=runtime.clock.now(),
        state=state,
        entry=None if answers is None else QuizEntryResponse(answers=answers),
    )


@router.post("/{id}/join")
async def join_quiz(
    now: Now, quiz_id: PathId, user: CurrentUser, session: Transaction
) -> QuizEntryResponse:
    answers = await entries.join_quiz(session, quiz_id=quiz_id, user_id=user.id, now=now)
    return QuizEntryResponse(answers=answers)


@router.post("/{id}/answer")
async def answer_quiz_question(
    quiz_id: PathId, body: QuizAnswerRequest, session_id: SessionId, runtime: Runtime
) -> QuizEntryResponse:
    # No dependency waits for a connection, so this is the arrival time.
    now = runtime.clock.now()
    with runtime.barrier.track_answer():
        answers = await submit_answer(
            runtime.answer_engine, body, quiz_id=quiz_id, session_id=session_id, now=now
        )
    return QuizEntryResponse(answers=answers)


@router.websocket("/socket")
async def stream_quiz_state(websocket: WebSocket, runtime: Runtime, context: Context) -> None:
    await serve_authenticated_socket(
        websocket, context, lambda _client: runtime.feed.stream_messages(websocket.send_text)
    )
