import pytest

from tests.client import get_refusal
from tests.factories.rosters import preview_roster, send_roster

NAMES_BY_ENCODING = {
    "cp1250": "Antonín Dvořák",
    "cp1251": "Иван Петров",
    "cp1254": "Ayşe Yılmaz",
    "cp1257": "Jānis Ozols",
    "cp932": "山田 太郎",
    "cp949": "김 민준",
    "gb18030": "王 小明",
    "mac_roman": "María Lopez",
}


def encode_roster(name, encoding):
    return f"Name,Email\r\n{name},pat@example.org\r\n".encode(encoding)


@pytest.mark.parametrize(("encoding", "name"), NAMES_BY_ENCODING.items())
async def test_legacy_encoding_is_not_imported_on_a_guess(team, encoding, name):
    response = await send_roster(team.admin, "confirm", encode_roster(name, encoding))

    assert get_refusal(response) == (409, "roster_questions_open")


@pytest.mark.parametrize(("encoding", "name"), NAMES_BY_ENCODING.items())
async def test_choosing_the_right_spelling_restores_the_name(team, encoding, name):
    content = encode_roster(name, encoding)
    candidates = (await preview_roster(team.admin, content))["encodings"]
    answer = next(item for item in candidates if set(item["sampleWords"]) <= set(name.split()))

    preview = await preview_roster(team.admin, content, encoding=answer["name"])

    assert (preview["rows"][0]["name"], preview["canConfirm"]) == (name, True)


async def test_question_quotes_the_windows_1252_reading(team):
    preview = await preview_roster(team.admin, encode_roster("Ana Muñoz", "cp1252"))

    guess = {"name": "cp1252", "sampleWords": ["Muñoz"]}
    assert preview["questions"] == [{"code": "encoding", "guess": guess}]


@pytest.mark.parametrize(
    ("name", "encoding"), [("José Müller", "cp1252"), ("Pat O’Dell", "cp1252"), ("Иван", "utf-8")]
)
async def test_unambiguous_text_raises_no_question(team, name, encoding):
    preview = await preview_roster(team.admin, encode_roster(name, encoding))

    assert (preview["rows"][0]["name"], preview["questions"]) == (name, [])
