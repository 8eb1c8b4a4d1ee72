from sqlalchemy import case

from kinlight.access.rules import ROLES_BY_ACTION, Action, Role
from kinlight.alerts.models import Alert
from kinlight.tablets.models import MemberRole, TabletMember

ALERTED_ROLES = [role for role in MemberRole if Role(role) in ROLES_BY_ACTION[Action.VIEW_ALERTS]]

# Joins an alert to the members who get it. The Alerts tab and e-mail both use this one rule.
IS_RECIPIENT = (TabletMember.tablet_id == Alert.tablet_id) & case(
    (Alert.target_account_id.is_(None), TabletMember.role.in_(ALERTED_ROLES)),
    else_=TabletMember.account_id == Alert.target_account_id,
)
