from contextlib import asynccontextmanager

from sqlalchemy import text

from tests.client import get_refusal
from tests.factories.chat import build_message, emit_join, emit_message, find_channel_id


@asynccontextmanager
async def fail_commits(runtime, table):
    """Make PostgreSQL refuse the COMMIT of any transaction that writes to `table`."""
    async with runtime.engine.begin() as connection:
        await connection.execute(
            text(
                f"CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT OR UPDATE ON {table} "
                "INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refuse_change()"
            )
        )
    try:
        yield
    finally:
        async with runtime.engine.begin() as connection:
            await connection.execute(text(f"DROP TRIGGER fail_commit ON {table}"))


async def test_failed_commit_does_not_answer_200(team):
    async with fail_commits(team.runtime, "user_account"):
        response = await team.member.patch("/me", json={"displayName": "Maria Stone"})

    assert get_refusal(response) == (500, "internal_error")
    assert (await team.member.get_json("/me"))["displayName"] == "Maria Bell"


async def test_failed_commit_neither_acknowledges_nor_delivers_a_message(team, sockets):
    channel_id = await find_channel_id(team.member)
    socket = await sockets.connect(team.member.token)

    async with fail_commits(team.runtime, "message"):
        acknowledgement = await emit_message(socket, build_message(channel_id))
    await team.runtime.wait_for_background_tasks()

    assert acknowledgement["code"] == "internal_error"
    assert (await emit_join(socket, channel_id, 0))["revision"] == 0
    assert socket.events == []
