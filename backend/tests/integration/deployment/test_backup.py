from tests.client import parse_success
from tests.factories.incidents import submit_report
from tests.factories.media import upload_file
from tests.integration.deployment.commands import run_documented_commands, run_production_api


async def read_reports_and_photos(client):
    """Find the reports by a search, so that the restored search index takes part."""
    page = parse_success(await client.get("/incidents", params={"search": "cafe"}))
    reports = [
        parse_success(await client.get(f"/incidents/{item['id']}")) for item in page["items"]
    ]
    responses = [await client.get(photo["url"]) for report in reports for photo in report["photos"]]
    return reports, [response.raise_for_status().content for response in responses]


async def test_restored_backup_gives_the_same_reports_and_photos(
    team, settings, environment, tmp_path
):
    await submit_report(team, team.member, photoIds=[await upload_file(team.member, "incident")])
    await submit_report(team, team.leader)
    expected_reports, expected_photos = await read_reports_and_photos(team.leader)
    target_environment = environment | {"BACKUP_DIRECTORY": str(tmp_path)}
    source_environment = target_environment | {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }

    await run_documented_commands(source_environment, "pg_dump", "tar --create")
    await run_documented_commands(
        target_environment, "pg_restore", "mkdir", "tar --extract", ".venv/bin/alembic"
    )

    async with run_production_api(target_environment, tmp_path / "api.log") as client:
        client.headers["Authorization"] = f"Bearer {team.leader.token}"
        assert await read_reports_and_photos(client) == (expected_reports, expected_photos)
    assert (len(expected_reports), len(expected_photos)) == (2, 1)
