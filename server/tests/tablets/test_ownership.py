from kinlight.mail.jobs import deliver_outbox_mails


def transfer_tablet(client, family, account):
    body = {"account_id": str(account.id)}
    return client.post(f"{family.url}/transfer", json=body, headers=family.owner.headers)


async def test_transfer_swaps_the_roles(client, family):
    await transfer_tablet(client, family, family.caregiver)

    tablet = (await client.get(family.url, headers=family.owner.headers)).json()

    assert (tablet["owner_id"], tablet["role"]) == (str(family.caregiver.id), "caregiver")


async def test_tablet_cannot_be_transferred_to_a_stranger(client, builder, family):
    response = await transfer_tablet(client, family, await builder.create_account())

    assert response.status_code == 404


async def test_transferred_tablet_survives_the_old_owners_deletion(client, family):
    await transfer_tablet(client, family, family.caregiver)

    await client.delete("/account", headers=family.owner.headers)

    assert (await client.get("/device", headers=family.tablet.headers)).status_code == 200


async def test_deleting_a_tablet_keeps_the_owners_others(client, builder, family):
    other_tablet = await builder.create_tablet(family.owner)

    await client.delete(family.url, headers=family.owner.headers)

    tablets = (await client.get("/tablets", headers=family.owner.headers)).json()
    assert [tablet["id"] for tablet in tablets] == [str(other_tablet.id)]


async def test_caregivers_are_told_that_alerts_have_stopped(client, family, mailer, run_job):
    await client.delete(family.url, headers=family.owner.headers)

    await run_job(deliver_outbox_mails)

    assert [mail.to for mail in mailer.sent] == [family.caregiver.row.email]


async def test_unlinked_tablet_keeps_its_data(client, family):
    await client.patch(f"{family.url}/settings", json={"volume": 5}, headers=family.owner.headers)

    await client.delete(f"{family.url}/device", headers=family.owner.headers)

    tablet = (await client.get(family.url, headers=family.owner.headers)).json()
    settings = (await client.get(f"{family.url}/settings", headers=family.owner.headers)).json()
    assert (tablet["paired_at"], tablet["is_online"], settings["volume"]) == (None, False, 5)
