"""A family with every kind of client around it, and on request one resource of each kind."""

from uuid import uuid4

from kinlight.alerts.models import Alert
from kinlight.tablets.models import Tablet, Tier
from tests.access.cases import ALLOWED
from tests.media.files import create_audio, upload_file

NOW = "2027-01-11T14:00:00Z"
TODAY = "2027-01-11"
REMINDER = {"kind": "routine", "title": "Water", "time_local": "10:00", "rrule": "FREQ=DAILY"}
MEETING = {"title": "Family", "starts_at": NOW, "meeting_id": "123456789"}
FAMILY_ANSWER = {"question": "When is lunch?", "answer": "At noon."}
TABLET_PROFILE = {"recipient_name": "Alma", "timezone": "UTC", "weather_city": ""}


class Scenario:
    """Fills the `{placeholder}` strings of a request, each through its `create_` method."""

    def __init__(self, client, builder, mailer, family, stranger, other_device):
        self._client, self._builder, self._mailer = client, builder, mailer
        self._values = {"tablet_id": str(family.tablet.id)}
        self.family = family
        self.actors = {
            "stranger": stranger,
            "caller": family.caller,
            "caregiver": family.caregiver,
            "owner": family.owner,
            "device": family.tablet,
            "other_device": other_device,
        }
        self._uploader = family.owner
        self._tier = Tier.PLUS

    @classmethod
    async def create(cls, client, builder, mailer):
        stranger = await builder.create_account("Stranger")
        other_device = await builder.create_tablet(stranger, recipient_name="Neighbor")
        return cls(client, builder, mailer, await builder.create_family(), stranger, other_device)

    async def fill_placeholders(self, template):
        if isinstance(template, dict):
            return {key: await self.fill_placeholders(value) for key, value in template.items()}
        if isinstance(template, list):
            return [await self.fill_placeholders(value) for value in template]
        if not (isinstance(template, str) and template.startswith("{")):
            return template
        name = template.strip("{}")
        if name not in self._values:
            self._values[name] = str(await getattr(self, f"create_{name}")())
        return self._values[name]

    def select_allowed_actor(self, case):
        names = [name for name, outcome in case.plus_outcomes.items() if outcome == ALLOWED]
        return self.actors["owner" if "owner" in names else names[0]]

    def set_uploader(self, actor):
        """Only its uploader may attach a file, so each actor needs uploads of their own."""
        self._uploader = actor
        self._values.pop("image_key", None)
        self._values.pop("audio_key", None)

    async def set_tier(self, tier):
        if tier != self._tier:
            self._tier = Tier(tier)
            is_tablet = Tablet.id == self.family.tablet.id
            await self._builder.update_rows(Tablet, is_tablet, tier=self._tier)

    async def send_request(self, actor, method, path, body=None):
        url = f"{self.family.url}{path}"
        response = await self._client.request(method, url, json=body, headers=actor.headers)
        assert response.is_success, response.text
        return response.json() if response.content else None

    async def create_new_id(self):
        return uuid4()

    async def create_account_id(self):
        contact = await self._builder.create_account("Contact")
        await self._builder.add_member(self.family.tablet, contact, "caller")
        return contact.id

    async def create_invitation_id(self):
        body = {"email": self.actors["stranger"].row.email, "role": "caller"}
        return (await self.send_request(self.family.owner, "POST", "/invitations", body))["id"]

    async def create_reminder_id(self):
        return (await self.send_request(self.family.owner, "POST", "/reminders", REMINDER))["id"]

    async def create_alert_id(self):
        path = f"/help-requests/{uuid4()}"
        await self.send_request(self.family.tablet, "PUT", path, {"requested_at": NOW})
        [alert] = await self._builder.list_rows(Alert, Alert.tablet_id == self.family.tablet.id)
        return alert.id

    async def create_answer_id(self):
        answer_id = uuid4()
        path = f"/family-answers/{answer_id}"
        await self.send_request(self.family.owner, "PUT", path, FAMILY_ANSWER)
        return answer_id

    async def create_meeting_id(self):
        meeting_id = uuid4()
        await self.send_request(self.family.owner, "PUT", f"/meetings/{meeting_id}", MEETING)
        return meeting_id

    async def create_message_id(self):
        body = {"id": str(uuid4()), "kind": "text", "body": "Hello"}
        return (await self.send_request(self.family.caller, "POST", "/messages", body))["id"]

    async def create_image_key(self):
        return await upload_file(self._client, self.family, actor=self._uploader)

    async def create_audio_key(self):
        return await upload_file(self._client, self.family, create_audio(), self._uploader)

    async def create_photo_id(self):
        body = {"media_key": await upload_file(self._client, self.family)}
        return (await self.send_request(self.family.owner, "POST", "/photos", body))["id"]

    async def create_track_id(self):
        key = await upload_file(self._client, self.family, create_audio())
        body = {"media_key": key, "title": "Waltz"}
        return (await self.send_request(self.family.owner, "POST", "/tracks", body))["id"]

    async def create_photo_key(self):
        key = await upload_file(self._client, self.family)
        await self.send_request(self.family.owner, "POST", "/photos", {"media_key": key})
        return key

    async def create_message_key(self):
        key = await upload_file(self._client, self.family, actor=self.family.caller)
        body = {"id": str(uuid4()), "kind": "photo", "media_key": key}
        await self.send_request(self.family.caller, "POST", "/messages", body)
        return key

    async def create_email(self):
        return f"{uuid4().hex}@example.com"

    async def create_sign_in_code(self):
        email = await self.fill_placeholders("{email}")
        await self._client.post("/auth/code", json={"email": email})
        return next(word for word in self._mailer.sent[-1].body.split() if word.isdigit())

    async def create_pairing_code(self):
        return (await self._client.post("/pairings")).json()["code"]

    async def create_pairing_secret(self):
        pairing = (await self._client.post("/pairings")).json()
        body = {"code": pairing["code"], **TABLET_PROFILE}
        await self._client.post("/tablets/claim", json=body, headers=self.family.owner.headers)
        return pairing["pairing_secret"]
