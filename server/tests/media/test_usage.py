from kinlight.media.jobs import delete_expired_uploads
from kinlight.media.models import Media
from tests.media.files import add_photo, upload_file


async def test_usage_drops_when_files_are_deleted(client, family, builder, clock, run_job):
    await upload_file(client, family)
    await upload_file(client, family)
    await add_photo(client, family)
    clock.advance(hours=25)

    await run_job(delete_expired_uploads)

    [media] = await builder.list_rows(Media)
    response = await client.get(f"{family.url}/media-usage", headers=family.owner.headers)
    assert response.json()["used_bytes"] == media.size_bytes
