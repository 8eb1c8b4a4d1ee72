from contextlib import suppress

import pytest

from kinlight.media.jobs import delete_expired_uploads, delete_incoming_files, delete_pending_files
from kinlight.media.models import Media, PendingDeletion
from kinlight.media.service import delete_account_media, delete_tablet_media
from kinlight.media.storage import MediaStorage
from kinlight.photos.models import Photo
from kinlight.transaction import open_transaction
from tests.media.files import add_photo, list_stored_files, upload_file


def list_stored_keys(config):
    return {path.parent.name for path in list_stored_files(config)}


async def test_only_unattached_uploads_expire(client, family, builder, config, clock, run_job):
    await upload_file(client, family)
    photo = await add_photo(client, family)
    clock.advance(hours=25)

    await run_job(delete_expired_uploads)

    assert [media.key for media in await builder.list_rows(Media)] == [photo["media_key"]]
    assert list_stored_keys(config) == {photo["media_key"]}


async def test_unattached_upload_is_kept_for_a_day(client, family, config, clock, run_job):
    key = await upload_file(client, family)
    clock.advance(hours=23)

    await run_job(delete_expired_uploads)

    assert list_stored_keys(config) == {key}


@pytest.mark.parametrize(("age_minutes", "is_kept"), [(59, True), (61, False)])
async def test_incoming_files_expire_after_an_hour(config, clock, run_job, age_minutes, is_kept):
    files = MediaStorage(config.media_directory).get_incoming_files("key", clock.now())
    files.directory.mkdir(parents=True)
    clock.advance(minutes=age_minutes)

    await run_job(delete_incoming_files)

    assert files.directory.exists() is is_kept


async def test_deleting_a_tablet_removes_only_its_files(client, family, builder, config, runtime):
    await add_photo(client, family)
    other_photo = await add_photo(client, await builder.create_family())

    async with open_transaction(runtime) as transaction:
        await delete_tablet_media(transaction, family.tablet.id)

    assert list_stored_keys(config) == {other_photo["media_key"]}


async def test_deleting_an_account_removes_only_its_photos(
    client, family, builder, config, runtime
):
    await add_photo(client, family, family.caregiver)
    owner_photo = await add_photo(client, family)

    async with open_transaction(runtime) as transaction:
        await delete_account_media(transaction, family.caregiver.id)

    assert [str(photo.id) for photo in await builder.list_rows(Photo)] == [owner_photo["id"]]
    assert list_stored_keys(config) == {owner_photo["media_key"]}


async def test_rolled_back_deletion_keeps_the_files(client, family, config, runtime):
    photo = await add_photo(client, family)

    with suppress(RuntimeError):
        async with open_transaction(runtime) as transaction:
            await delete_account_media(transaction, family.owner.id)
            raise RuntimeError

    assert list_stored_keys(config) == {photo["media_key"]}


async def test_deletion_interrupted_after_its_commit_is_completed(
    client, family, builder, config, runtime, run_job
):
    await add_photo(client, family)
    with suppress(RuntimeError):
        async with open_transaction(runtime) as transaction:
            await delete_account_media(transaction, family.owner.id)
            await transaction.session.commit()
            raise RuntimeError
    assert list_stored_keys(config)

    await run_job(delete_pending_files)

    assert list_stored_keys(config) == set()
    assert await builder.list_rows(PendingDeletion) == []
