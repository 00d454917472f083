import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gilmoa.quiz.timeline import LAST_QUESTION_INDEX, OPTION_COUNT, QUESTION_COUNT, PhaseName
from gilmoa.schemas import MAX_TIMESTAMP, ApiModel, UserText

MAX_PRIZE_POOL = 10_000_000
MAX_THEME_LENGTH = 40
# A player has 10 s to read the question and its options.
MAX_QUESTION_LENGTH = 120
MAX_OPTION_LENGTH = 40

OptionIndex = Annotated[int, Field(ge=0, lt=OPTION_COUNT)]
OptionText = Annotated[UserText, Field(max_length=MAX_OPTION_LENGTH)]


class QuestionDraft(ApiModel):
    text: Annotated[UserText, Field(max_length=MAX_QUESTION_LENGTH)]
    options: list[OptionText] = Field(min_length=OPTION_COUNT, max_length=OPTION_COUNT)
    answer: OptionIndex


class QuizDraft(ApiModel):
    """What an operator enters."""

    date: dt.date = Field(lt=MAX_TIMESTAMP.date())
    theme: Annotated[UserText, Field(max_length=MAX_THEME_LENGTH)]
    prize_pool: int = Field(ge=1, le=MAX_PRIZE_POOL)
    questions: list[QuestionDraft] = Field(min_length=QUESTION_COUNT, max_length=QUESTION_COUNT)


class QuizAnswerRequest(ApiModel):
    question_index: int = Field(ge=0, le=LAST_QUESTION_INDEX)
    option_index: OptionIndex


class QuizEntryResponse(ApiModel):
    """The user's own choices. A player is in while they equal `revealedAnswers`."""

    answers: list[int]


class QuizQuestionResponse(ApiModel):
    index: int
    text: str
    options: list[str]
    opens_at: dt.datetime
    closes_at: dt.datetime
    answer_counts: list[int] | None = Field(description="Players per option, once revealed.")


class QuizResultResponse(ApiModel):
    winner_count: int
    prize_share: int
    questions: list[QuizQuestionResponse]


class QuizSummaryResponse(ApiModel):
    id: UUID
    theme: str
    starts_at: dt.datetime
    ends_at: dt.datetime
    prize_pool: int = Field(description="Includes `rollover`.")
    rollover: int


class QuizResponse(QuizSummaryResponse):
    phase: PhaseName
    question_count: int
    player_count: int
    remaining_count: int = Field(description="Players who got every revealed question right.")
    revealed_answers: list[int]
    question: QuizQuestionResponse | None
    result: QuizResultResponse | None = Field(description="Null until ended and settled.")


class QuizState(ApiModel):
    """The part of the state that is the same for every user."""

    quiz: QuizResponse | None
    upcoming_quizzes: list[QuizSummaryResponse] = Field(description="Those after today.")
    phase_ends_at: dt.datetime


class QuizSocketMessage(ApiModel):
    server_time: dt.datetime
    state: QuizState


class QuizTodayResponse(QuizSocketMessage):
    entry: QuizEntryResponse | None
