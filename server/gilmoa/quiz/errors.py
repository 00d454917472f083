from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class EntryClosedError(DomainError):
    status_code = 409
    code = "quiz_entry_closed"
    message = LocalizedText(
        en="Entry to this quiz has closed. You can still watch.",
        ko="퀴즈 참가가 마감됐어요. 관전은 할 수 있어요.",
    )


class EntryNotOpenError(DomainError):
    status_code = 409
    code = "quiz_entry_not_open"
    message = LocalizedText(
        en="You can join this quiz on the day it runs.", ko="퀴즈 당일에 참가할 수 있어요."
    )


class QuestionNotOpenError(DomainError):
    status_code = 409
    code = "quiz_question_not_open"
    message = LocalizedText(en="That question isn't open yet.", ko="아직 열리지 않은 문제예요.")


class AnswerTooLateError(DomainError):
    status_code = 409
    code = "quiz_answer_too_late"
    message = LocalizedText(
        en="Time was up before your answer arrived.", ko="답이 도착하기 전에 시간이 끝났어요."
    )


class EliminatedError(DomainError):
    status_code = 409
    code = "quiz_eliminated"
    message = LocalizedText(
        en="You're out of this quiz. You can still watch.",
        ko="이번 퀴즈에서 탈락했어요. 관전은 할 수 있어요.",
    )


class QuizLockedError(DomainError):
    status_code = 409
    code = "quiz_locked"
    message = LocalizedText(
        en="This quiz has started and can no longer be changed.",
        ko="이미 시작한 퀴즈는 바꿀 수 없어요.",
    )


class StartTimePassedError(DomainError):
    status_code = 422
    code = "quiz_start_time_passed"
    message = LocalizedText(
        en="12:30 on {date} has already passed.", ko="{date} 12:30은 이미 지났어요."
    )


class DateTakenError(DomainError):
    status_code = 409
    code = "quiz_date_taken"
    message = LocalizedText(
        en="There is already a quiz on {date}.", ko="{date}에는 이미 퀴즈가 있어요."
    )
