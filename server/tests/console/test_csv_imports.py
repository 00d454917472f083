import pytest

from gilmoa.console.code_import import parse_codes
from gilmoa.console.csv_table import read_table
from gilmoa.console.errors import CsvError
from gilmoa.console.question_import import parse_questions
from tests.console.factories import build_question_csv


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp949"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_parse_codes_reads_each_encoding_and_delimiter(encoding, delimiter):
    text = "상품,쿠폰 번호\r\n커피,00123\r\n커피,AB-45\r\n".replace(",", delimiter)

    assert parse_codes(text.encode(encoding)) == {"00123": 2, "AB-45": 3}


@pytest.mark.parametrize(
    "text",
    [
        " CODE \n0012\n",
        "January codes, batch 2\n\ncode\n\n0012\n\n",
        "Coupon codes;\ncode;\n;\n0012;\n",
        "Codes\ncode\n0012",
        "sep=;\nno;code\n1;0012",
        "code\r0012\r",
        'code\n="0012"',
        "code\n００１２",
        'code,,\r\n"=""0012""",,\r\n,,\r\n',
    ],
)
def test_parse_codes_accepts_spreadsheet_layouts(text):
    assert list(parse_codes(text.encode())) == ["0012"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"code\nAAAA\n8.8E+12", "Row 3: A spreadsheet turned the code into the number 8.8E+12"),
        (b"code\nAAAA\n\nAAAA", "Row 4: “AAAA” is a duplicate of row 2."),
        (b"code,note\n,late", "Row 2: The code is empty."),
        (b"code\nAAAA,BBBB", "Row 2: It has more cells than the header."),
        (b"code\nAAAA\nTotal", "Row 3: “Total” is a summary"),
        (b'code\nAAAA\n"BBBB\nCCCC', "Row 3: A quotation mark is misplaced"),
        (b"code,Code\nAAAA,BBBB", "Row 1: There is more than one “code” column."),
        (b"20270114\n48213907", "The file has no header “code”. If it is one column of codes"),
        (b"", "The file has no header “code”."),
        (b"code\n", "The file has no codes."),
        (b"PK\x03\x04\x00\x00\xff\xfe", "The file isn't CSV text"),
    ],
)
def test_parse_codes_names_the_row_and_cause(content, expected_message):
    with pytest.raises(CsvError) as error:
        parse_codes(content)

    assert error.value.message.startswith(expected_message)


@pytest.mark.parametrize(
    "content",
    [
        b"00123\r\nAB-45\r\n",
        b'="00123",,\r\nAB-45,,\r\n,,\r\n',
        b'"00123";\r\n"AB-45";\r\n',
        "00123\t\t\r\nAB-45\t\t\r\n".encode("utf-16"),
    ],
)
def test_parse_codes_reads_a_list_without_a_header(content):
    assert parse_codes(content, is_first_row_code=True) == {"00123": 1, "AB-45": 2}


def test_parse_codes_never_takes_a_known_header_for_a_code():
    assert parse_codes(b"code\n00123", is_first_row_code=True) == {"00123": 2}


def test_parse_codes_needs_a_header_for_several_columns():
    with pytest.raises(CsvError, match=r"Row 1: It has several cells\. Add a header row"):
        parse_codes(b"1001;00123\n1002;00124", is_first_row_code=True)


def test_parse_codes_refuses_more_than_100_000_codes():
    content = b"code\n" + b"".join(b"%06d\n" % number for number in range(100_001))

    with pytest.raises(CsvError, match="Row 100002: A file can have 100,000 codes"):
        parse_codes(content)


def test_parse_codes_refuses_numbers_rounded_to_15_digits():
    codes = [f"88012345678901{index}0" for index in range(5)]

    with pytest.raises(CsvError, match="Row 2: Every long code has only zeros after its 15th"):
        parse_codes("\n".join(["code", *codes]).encode())


def test_parse_codes_accepts_long_numbers_when_one_has_a_16th_digit():
    codes = [*(f"88012345678901{index}0" for index in range(5)), "8801234567890157"]

    assert list(parse_codes("\n".join(["code", *codes]).encode())) == codes


@pytest.mark.parametrize("answer", ["B", "b", "2", "②", "2번", "red"])
def test_parse_questions_reads_each_form_of_answer(answer):
    content = build_question_csv(f"Which light means stop?,Green,Red,Blue,White,{answer}")

    assert parse_questions(content)[0].answer == 1


def test_parse_questions_reads_korean_excel():
    rows = [f"정지 신호는 무슨 색일까요 {index},초록,빨강,파랑,흰색,2" for index in range(10)]
    content = "\r\n".join(["문제,보기1,보기2,보기3,보기4,정답", *rows]).encode("cp949")

    assert parse_questions(content)[0].options == ["초록", "빨강", "파랑", "흰색"]


def test_parse_questions_reads_an_option_written_as_a_text_formula():
    content = build_question_csv('Area code of Seoul?,="02",="031",="032",="051",="02"')

    question = parse_questions(content)[0]

    assert (question.options, question.answer) == (["02", "031", "032", "051"], 0)


@pytest.mark.parametrize(
    ("encoding", "text"),
    [("utf-8", "Voë Nüsä-Vaçbögâ"), ("utf-8", "90°"), ("cp949", "서울"), ("cp949", "똠")],
)
def test_read_table_keeps_the_only_non_ascii_text_of_a_file(encoding, text):
    content = f"a\n00123\n{text}\n880123456789\n".encode(encoding)

    assert list(read_table(content, {"a": []}))[1].cells == {"a": text}


def test_parse_questions_joins_the_lines_of_a_cell():
    content = build_question_csv('"Stop,\nor go?",Stop,Go,Wait,Turn,A')

    assert parse_questions(content)[0].text == "Stop, or go?"


@pytest.mark.parametrize(
    ("first_row", "expected_message"),
    [
        ("How many?,2,4,6,8,2", "Row 2: The answer “2” could mean option A or B."),
        ("Which?,W,X,Y,Z,5", "Row 2: The answer “5” isn't A to D"),
        ("Which?,W,,Y,Z,A", "Row 2: “option_b” is empty."),
        (f"Which?,W,X,{'y' * 41},Z,A", "Row 2: “option_c”: Use at most 40 characters, not 41."),
        ("Question 1?,W,X,Y,Z,A", "Row 3: The question is a duplicate of row 2."),
    ],
)
def test_parse_questions_names_the_row_and_cause(first_row, expected_message):
    with pytest.raises(CsvError) as error:
        parse_questions(build_question_csv(first_row))

    assert error.value.message.startswith(expected_message)


@pytest.mark.parametrize(
    ("row_count", "expected_message"),
    [(9, "A quiz needs 10 questions; the file has 9."), (11, "Row 12: A quiz has only 10")],
)
def test_parse_questions_needs_ten_rows(row_count, expected_message):
    with pytest.raises(CsvError) as error:
        parse_questions(build_question_csv(row_count=row_count))

    assert error.value.message.startswith(expected_message)
