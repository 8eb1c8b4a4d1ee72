import { CommonActions, useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBox } from './IconBox';
import { useConfirmation } from './useConfirmation';

const UPGRADE_TITLE = 'Upgrade to unlock';
const UPGRADE_ACTION_LABEL = 'See Plus';

function formatUpgradeMessage(featureName: string): string {
  return `Kinlight Plus adds ${featureName}. Reminders, text messages and the photo slideshow are always free.`;
}

function useOpenSubscription(tabletId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(CommonActions.navigate('Subscription', { tabletId }));
}

/** Returns a function that opens the upgrade sheet for a feature, such as "video calls". */
export function useUpgradePrompt(tabletId: string): (featureName: string) => void {
  const requestConfirmation = useConfirmation();
  const openSubscription = useOpenSubscription(tabletId);

  return (featureName) => {
    void requestConfirmation({
      title: UPGRADE_TITLE,
      message: formatUpgradeMessage(featureName),
      confirmLabel: UPGRADE_ACTION_LABEL,
      cancelLabel: 'Not now',
      icon: Crown,
      iconColor: 'yellow',
    }).then((isConfirmed) => isConfirmed && openSubscription());
  };
}

interface UpgradeCardProps {
  tabletId: string;
  featureName: string;
}

/** Takes the place of a locked screen's content. */
export function UpgradeCard({ tabletId, featureName }: UpgradeCardProps): ReactElement {
  const openSubscription = useOpenSubscription(tabletId);
  return (
    <Card color="yellow" isFeatured className="gap-3 p-5">
      <IconBox icon={Crown} size={56} />
      <AppText role="heading" variant="heading">
        {UPGRADE_TITLE}
      </AppText>
      <AppText>{formatUpgradeMessage(featureName)}</AppText>
      <ActionButton label={UPGRADE_ACTION_LABEL} variant="dark" onPress={openSubscription} />
    </Card>
  );
}
