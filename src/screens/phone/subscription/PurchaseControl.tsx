import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';
import { useBilling } from '@/hooks/tablets/useBilling';

interface PurchaseControlProps {
  tabletId: string;
  isRenewal: boolean;
}

export function PurchaseControl({ tabletId, isRenewal }: PurchaseControlProps): ReactElement {
  const { isAvailable, statusQuery, purchasePlus, isPurchasing, hasPurchaseFailed } =
    useBilling(tabletId);
  const status = statusQuery.data;

  if (!isAvailable) {
    return (
      <Notice message="Buying Plus isn't available in this version of the app. Ask whoever provides your Kinlight service to turn it on." />
    );
  }
  if (statusQuery.isError) {
    return (
      <Notice tone="missed" message="We couldn't reach the app store.">
        <ActionButton
          label="Retry"
          variant="dark"
          isCompact
          onPress={() => void statusQuery.refetch()}
        />
      </Notice>
    );
  }
  if (status?.tier === 'plus') {
    return (
      <Notice message="The app store has your purchase. It will show here once it's confirmed." />
    );
  }

  const action = isRenewal ? 'Renew' : 'Get Plus';
  return (
    <>
      {hasPurchaseFailed && (
        <Notice tone="missed" message="The purchase didn't go through. Please try again." />
      )}
      <ActionButton
        label={status ? `${action} · ${status.priceLabel}` : action}
        variant="dark"
        isLoading={!status || isPurchasing}
        onPress={purchasePlus}
      />
    </>
  );
}
