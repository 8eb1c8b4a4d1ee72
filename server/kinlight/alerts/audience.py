from sqlalchemy import case

from kinlight.access.rules import Action, list_member_roles
from kinlight.alerts.models import Alert
from kinlight.tablets.models import TabletMember

ALERTED_ROLES = list_member_roles(Action.VIEW_ALERTS)

# Joins an alert to the members who get it. The Alerts tab and e-mail both use this one rule.
IS_RECIPIENT = (TabletMember.tablet_id == Alert.tablet_id) & case(
    (Alert.target_account_id.is_(None), TabletMember.role.in_(ALERTED_ROLES)),
    else_=TabletMember.account_id == Alert.target_account_id,
)
