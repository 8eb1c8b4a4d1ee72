from dev.seed import tunes
from dev.seed.family import SeededFamily
from kinlight.media.service import import_media
from kinlight.music.models import Track
from kinlight.transaction import Transaction

MELODIES_BY_TITLE = {"Ode to Joy": tunes.ODE_TO_JOY, "Twinkle, Twinkle": tunes.TWINKLE_TWINKLE}


async def seed_music(transaction: Transaction, family: SeededFamily) -> None:
    tablet_id = family.plus_tablet.id
    for title, melody in MELODIES_BY_TITLE.items():
        file = tunes.synthesize_wav(melody)
        media = await import_media(transaction, tablet_id, family.owner.id, file)
        transaction.session.add(
            Track(
                tablet_id=tablet_id,
                media_key=media.key,
                title=title,
                duration_s=media.duration_s,
                created_at=transaction.now,
            )
        )
