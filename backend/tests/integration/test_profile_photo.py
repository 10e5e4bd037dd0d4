from tests.client import get_refusal
from tests.factories.media import upload_file


async def set_photo(person):
    return await person.put_json("/me/photo", {"mediaId": await upload_file(person, "profile")})


async def get_photo_url(person):
    return (await person.get_json("/me"))["membership"]["photoUrl"]


async def disable_photos(team):
    await team.admin.patch_json("/church", {"allowProfilePhotos": False})


async def test_teammate_can_download_a_profile_photo(team):
    await set_photo(team.member)

    response = await team.leader.get(await get_photo_url(team.member))

    assert response.headers["content-type"] == "image/jpeg"


async def test_setting_the_same_photo_again_succeeds(team):
    body = {"mediaId": await upload_file(team.member, "profile")}
    first_result = await team.member.put_json("/me/photo", body)

    assert await team.member.put_json("/me/photo", body) == first_result


async def test_replaced_photo_is_no_longer_served(team):
    first_url = (await set_photo(team.member))["photoUrl"]

    await set_photo(team.member)

    assert get_refusal(await team.leader.get(first_url)) == (404, "not_found")


async def test_upload_of_another_purpose_is_refused(team):
    body = {"mediaId": await upload_file(team.leader, "watchlist")}

    assert get_refusal(await team.leader.put("/me/photo", json=body)) == (404, "not_found")


async def test_earlier_upload_is_refused_once_photos_are_disabled(team):
    body = {"mediaId": await upload_file(team.member, "profile")}
    await disable_photos(team)

    response = await team.member.put("/me/photo", json=body)

    assert get_refusal(response) == (403, "profile_photos_disabled")


async def test_existing_photo_stays_when_photos_are_disabled(team):
    photo_url = (await set_photo(team.member))["photoUrl"]

    await disable_photos(team)

    assert await get_photo_url(team.member) == photo_url


async def test_photo_can_be_removed_while_photos_are_disabled(team):
    await set_photo(team.member)
    await disable_photos(team)

    await team.member.delete("/me/photo")

    assert await get_photo_url(team.member) is None
