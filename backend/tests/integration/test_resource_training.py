from tests.client import get_refusal
from tests.factories.resources import (
    acknowledge_resource,
    build_sop,
    create_resource,
    list_resources,
    revise_resource,
)


async def get_training(client, resource):
    resources = await list_resources(client)
    return next(item["training"] for item in resources if item["id"] == resource["id"])


async def list_alert_subjects(client):
    alerts = (await client.get_json("/alerts"))["items"]
    return [(alert["subject"], alert["subjectId"]) for alert in alerts]


async def create_acknowledged_resource(team):
    resource = await create_resource(team.leader)
    await acknowledge_resource(team.member, resource)
    return resource


async def test_acknowledgement_marks_only_the_caller_as_trained(team):
    resource = await create_acknowledged_resource(team)

    assert (await get_training(team.member, resource))["state"] == "trained"
    assert (await get_training(team.leader, resource))["state"] == "untrained"


async def test_repeated_acknowledgement_keeps_the_first_time(team):
    resource = await create_resource(team.leader)
    first_training = await acknowledge_resource(team.member, resource)

    assert await acknowledge_resource(team.member, resource) == first_training


async def test_edit_without_retraining_keeps_members_trained(team):
    resource = await create_acknowledged_resource(team)

    revised = await revise_resource(team.leader, resource, build_sop("Typo fixed"))

    training = await get_training(team.member, resource)
    assert (revised["version"], training["state"], training["version"]) == (2, "trained", 1)


async def test_edit_with_retraining_makes_training_outdated(team):
    resource = await create_acknowledged_resource(team)

    await revise_resource(team.leader, resource, build_sop("New exits"), requires_retraining=True)

    assert (await get_training(team.member, resource))["state"] == "outdated"


async def test_edit_with_retraining_alerts_everyone_but_the_editor(team):
    resource = await create_resource(team.leader)

    await revise_resource(team.leader, resource, build_sop("New exits"), requires_retraining=True)

    assert await list_alert_subjects(team.member) == [("resource", resource["id"])]
    assert await list_alert_subjects(team.leader) == []


async def test_edit_without_retraining_alerts_nobody(team):
    resource = await create_resource(team.leader)

    await revise_resource(team.leader, resource, build_sop("Typo fixed"))

    assert await list_alert_subjects(team.member) == []


async def test_deleting_a_resource_withdraws_its_retraining_alert(team):
    resource = await create_resource(team.leader)
    await revise_resource(team.leader, resource, build_sop("New exits"), requires_retraining=True)

    await team.leader.delete(f"/resources/{resource['id']}")

    assert await list_alert_subjects(team.member) == []


async def test_acknowledging_the_new_version_restores_training(team):
    resource = await create_acknowledged_resource(team)
    revised = await revise_resource(team.leader, resource, build_sop(), requires_retraining=True)

    training = await acknowledge_resource(team.member, revised)

    assert (training["state"], training["version"]) == ("trained", 2)


async def test_acknowledging_a_superseded_version_is_refused(team):
    resource = await create_resource(team.leader)
    await revise_resource(team.leader, resource, build_sop("New exits"), requires_retraining=True)

    path = f"/resources/{resource['id']}/acknowledgement"
    response = await team.member.put(path, json={"version": 1})

    assert get_refusal(response) == (409, "resource_outdated")


async def test_acknowledging_a_future_version_is_refused(team):
    resource = await create_resource(team.leader)

    path = f"/resources/{resource['id']}/acknowledgement"
    response = await team.member.put(path, json={"version": 2})

    assert get_refusal(response) == (422, "invalid_input")


async def test_withdrawing_affects_only_the_caller(team):
    resource = await create_acknowledged_resource(team)
    await acknowledge_resource(team.leader, resource)

    await team.member.delete(f"/resources/{resource['id']}/acknowledgement")

    assert (await get_training(team.member, resource))["state"] == "untrained"
    assert (await get_training(team.leader, resource))["state"] == "trained"


async def test_leader_sees_which_active_members_are_trained(team):
    resource = await create_acknowledged_resource(team)
    revised = await revise_resource(team.leader, resource, build_sop(), requires_retraining=True)
    await acknowledge_resource(team.leader, revised)
    await team.deactivate_person(await team.add_person())

    training = await team.leader.get_json(f"/resources/{resource['id']}/training")

    assert [row["person"]["name"] for row in training["trained"]] == ["Omar Reyes"]
    assert [(row["person"]["name"], row["state"]) for row in training["untrained"]] == [
        ("Dana Whitlock", "untrained"),
        ("Maria Bell", "outdated"),
    ]


async def test_acknowledged_resource_can_be_deleted(team):
    resource = await create_acknowledged_resource(team)

    assert (await team.leader.delete(f"/resources/{resource['id']}")).status_code == 204
