import io
import unicodedata

import pytest
from pypdf import PdfReader

from tests.factories.incidents import NARRATIVE, add_follow_up, submit_report
from tests.factories.media import build_jpeg, upload_file
from tests.factories.team import load_rows, save_rows
from tests.factories.watchlist import ALIAS, create_subject, link_subject
from watchpost.models.audit import AuditAction, AuditLog


async def export_report(team, report):
    response = await team.leader.get(f"/incidents/{report['id']}/pdf")
    assert response.headers["content-type"] == "application/pdf"
    return PdfReader(io.BytesIO(response.content))


async def export_text(team, report):
    return "\n".join(page.extract_text() for page in (await export_report(team, report)).pages)


async def test_pdf_holds_the_report_and_its_follow_ups(team):
    report = await submit_report(team, team.member)
    await add_follow_up(team.leader, report["id"], "Called the family.")

    text = await export_text(team, report)

    assert report["snapshot"]["number"] in text
    assert "Sunday, January 3, 2027 at 9:12 AM CST" in text
    assert "Maria Bell" in text
    assert text.index(NARRATIVE) < text.index("Called the family.")


async def test_pdf_holds_every_photo(team):
    sizes = [(160, 120), (120, 160), (160, 20)]
    photo_ids = [await upload_file(team.member, "incident", build_jpeg(size)) for size in sizes]

    pdf = await export_report(team, await submit_report(team, team.member, photoIds=photo_ids))

    assert {image.image.size for page in pdf.pages for image in page.images} == set(sizes)


async def test_pdf_prints_every_character_of_each_script(team):
    narrative = "Łódź\nΓιώργος\nМужчина\nسقط الرجل\nआदमी गिरा\n停车场\nロビーで転倒\n주차장"

    text = await export_text(team, await submit_report(team, team.member, narrative=narrative))

    assert set(narrative) <= set(unicodedata.normalize("NFKC", text))
    assert "[U+" not in text


@pytest.mark.parametrize(
    ("typed", "printed"),
    [
        ("🚑", "[ambulance]"),
        ("❤\ufe0f", "[heavy black heart]"),
        ("\x07", "[U+0007]"),
        ("\ue000\ue000", "[U+E000][U+E000]"),
        ("{nb} **bold** <b>x</b>", "{nb} **bold** <b>x</b>"),
    ],
)
async def test_pdf_neither_drops_nor_interprets_text(team, typed, printed):
    report = await submit_report(team, team.member, narrative=f"{NARRATIVE} {typed}.")

    assert f"{printed}." in await export_text(team, report)


@pytest.mark.parametrize(("typed", "is_explained"), [("🚑", True), ("[sic]", False)])
async def test_pdf_explains_a_substitution_only_if_it_has_one(team, typed, is_explained):
    report = await submit_report(team, team.member, narrative=f"{NARRATIVE} {typed}")

    assert ("cannot print" in await export_text(team, report)) == is_explained


async def test_longest_narrative_continues_on_further_pages(team):
    report = await submit_report(team, team.member, narrative="Ж" * 4000 + "\nЖ" * 500)

    assert (await export_text(team, report)).count("Ж") == 4500


async def test_pdf_shows_no_watchlist_link(team):
    report = await submit_report(team, team.member)
    await link_subject(team.leader, report["id"], (await create_subject(team.leader))["id"])

    text = await export_text(team, report)

    assert ALIAS not in text
    assert "watchlist" not in text.lower()


async def test_export_is_audited(team):
    report = await submit_report(team, team.member)

    await export_report(team, report)

    [entry] = await load_rows(team.runtime, AuditLog)
    assert (entry.action, str(entry.target_id)) == (AuditAction.INCIDENT_EXPORTED, report["id"])


async def test_header_and_footer_print_names_in_any_script(team):
    team.church.name, team.leader.membership.name = "كنيسة", "王小明"
    await save_rows(team.runtime, team.church, team.leader.membership)
    report = await submit_report(team, team.member, narrative="A line.\n" * 40)

    pages = (await export_report(team, report)).pages

    assert len(pages) > 1
    assert all(set("كنيسة王小明") <= set(page.extract_text()) for page in pages)
