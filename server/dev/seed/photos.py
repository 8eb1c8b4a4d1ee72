from datetime import timedelta

from dev.seed import pictures
from dev.seed.family import SeededFamily
from kinlight.media.service import import_media
from kinlight.photos.models import Photo
from kinlight.transaction import Transaction

CAPTIONED_SCENES = (
    (pictures.draw_mountain_lake, "Sunset at the lake, where you taught Dana to sail"),
    (pictures.draw_lighthouse, "Our week on Cape Cod"),
    (pictures.draw_farm, "The farm in Vermont"),
    (pictures.draw_balloon, "Lily's balloon ride"),
    (pictures.draw_winter_cabin, ""),
)


async def seed_photos(transaction: Transaction, family: SeededFamily) -> None:
    for position, (draw_scene, caption) in enumerate(CAPTIONED_SCENES):
        file = pictures.encode_jpeg(draw_scene())
        for tablet in (family.plus_tablet, family.free_tablet):
            media = await import_media(transaction, tablet.id, family.owner.id, file)
            transaction.session.add(
                Photo(
                    tablet_id=tablet.id,
                    media_key=media.key,
                    position=position,
                    caption=caption if tablet is family.plus_tablet else "",
                    added_by=family.owner.id,
                    created_at=transaction.now - timedelta(days=position + 2),
                )
            )
