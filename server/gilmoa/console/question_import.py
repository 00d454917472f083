"""Reads the questions of one quiz from a CSV file."""

import unicodedata

from pydantic import ValidationError

from gilmoa.console.csv_table import Columns, TableRow, read_table
from gilmoa.console.errors import CsvError
from gilmoa.console.validation import describe_validation_error
from gilmoa.quiz.schemas import QuestionDraft
from gilmoa.quiz.timeline import QUESTION_COUNT

OPTION_LETTERS = "ABCD"
OPTION_COLUMNS = {
    f"option_{letter.lower()}": [letter, f"option {number}", f"보기 {letter}", f"보기 {number}"]
    for number, letter in enumerate(OPTION_LETTERS, start=1)
}
QUESTION_COLUMNS: Columns = {"question": ["문제", "질문"], **OPTION_COLUMNS, "answer": ["정답"]}
COLUMN_BY_FIELD = {
    "text": "question",
    **{f"options.{index}": column for index, column in enumerate(OPTION_COLUMNS)},
}


def parse_questions(content: bytes) -> list[QuestionDraft]:
    questions: list[QuestionDraft] = []
    row_number_by_text: dict[str, int] = {}
    for row in read_table(content, QUESTION_COLUMNS):
        question = _parse_question(row)
        if question.text in row_number_by_text:
            cause = f"The question is a duplicate of row {row_number_by_text[question.text]}."
            raise CsvError(cause, row_number=row.number)
        if len(questions) == QUESTION_COUNT:
            raise CsvError(f"A quiz has only {QUESTION_COUNT} questions.", row_number=row.number)
        row_number_by_text[question.text] = row.number
        questions.append(question)
    if len(questions) < QUESTION_COUNT:
        raise CsvError(f"A quiz needs {QUESTION_COUNT} questions; the file has {len(questions)}.")
    return questions


def _parse_question(row: TableRow) -> QuestionDraft:
    for column, cell in row.cells.items():
        if not cell:
            raise CsvError(f"“{column}” is empty.", row_number=row.number)
    # The editor's inputs hold one line each.
    text, *options = (" ".join(row.get_text(column).split()) for column in COLUMN_BY_FIELD.values())
    try:
        return QuestionDraft(text=text, options=options, answer=_parse_answer(row, options))
    except ValidationError as error:
        field, message = next(iter(describe_validation_error(error).items()))
        raise CsvError(f"“{COLUMN_BY_FIELD[field]}”: {message}", row_number=row.number) from None


def _parse_answer(row: TableRow, options: list[str]) -> int:
    """Return the index of the only option that the cell names by letter, number or text."""
    answer = row.get_text("answer")
    indexes = [
        index
        for index, option in enumerate(options)
        if _fold_text(answer)
        in (OPTION_LETTERS[index], f"{index + 1}", f"{index + 1}번", _fold_text(option))
    ]
    if not indexes:
        cause = f"The answer “{answer}” isn't A to D, 1 to 4 or the text of an option."
        raise CsvError(cause, row_number=row.number)
    if len(indexes) > 1:
        letters = " or ".join(OPTION_LETTERS[index] for index in indexes)
        alternative = "number" if _fold_text(answer) in OPTION_LETTERS else "letter"
        cause = f"The answer “{answer}” could mean option {letters}. Write its {alternative}."
        raise CsvError(cause, row_number=row.number)
    return indexes[0]


def _fold_text(text: str) -> str:
    # NFKC also turns ① into 1.
    return unicodedata.normalize("NFKC", text).upper()
