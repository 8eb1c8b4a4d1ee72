"""The vocabulary of the access tables: actors, expected outcomes and cases."""

from dataclasses import dataclass, field

ALLOWED = "allowed"
ACTOR_NAMES = ("anonymous", "stranger", "other_device", "caller", "device", "caregiver", "owner")


def expect_outcomes(allowed_names, default_refusal, **refusals):
    outcomes = dict.fromkeys(ACTOR_NAMES, default_refusal) | {"anonymous": "unauthorized"}
    return outcomes | refusals | dict.fromkeys(allowed_names, ALLOWED)


def allow_on_tablet(*names):
    return expect_outcomes(names, "forbidden", stranger="not_found", other_device="not_found")


def allow_accounts(*names):
    return expect_outcomes(names, "not_found", device="forbidden", other_device="forbidden")


PUBLIC = dict.fromkeys(ACTOR_NAMES, ALLOWED)
ANY_TOKEN = PUBLIC | {"anonymous": "unauthorized"}
ANY_ACCOUNT = allow_accounts("stranger", "caller", "caregiver", "owner")
ANY_DEVICE = expect_outcomes(["device", "other_device"], "forbidden")
OWNER = allow_on_tablet("owner")
DEVICE = allow_on_tablet("device")
CAREGIVERS = allow_on_tablet("owner", "caregiver")
CAREGIVERS_AND_DEVICE = allow_on_tablet("owner", "caregiver", "device")
MEMBERS = allow_on_tablet("owner", "caregiver", "caller")
EVERYONE = allow_on_tablet("owner", "caregiver", "caller", "device")
# The tablet is named in the body of a route that only accounts use.
CAREGIVER_ACCOUNTS = CAREGIVERS | {"other_device": "forbidden"}


@dataclass(frozen=True)
class Case:
    """`name` is an operation ID or a socket event, then optionally a space and a variant."""

    name: str
    plus_outcomes: dict
    body: dict | None = None
    # Values of query parameters, and of path parameters that are not their own placeholder.
    parameters: dict = field(default_factory=dict)
    # The actors whom the free tier refuses.
    plus_only_names: tuple = ()

    @property
    def operation_id(self):
        return self.name.partition(" ")[0]

    def get_outcomes(self, tier):
        refused_names = self.plus_only_names if tier == "free" else ()
        return self.plus_outcomes | dict.fromkeys(refused_names, "upgrade_required")


def require_plus(name, outcomes, *arguments):
    allowed_names = tuple(actor for actor, outcome in outcomes.items() if outcome == ALLOWED)
    return Case(name, outcomes, *arguments, plus_only_names=allowed_names)
