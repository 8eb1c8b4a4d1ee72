import { useNavigation } from '@react-navigation/native';

import type { TabletRead } from '@/apis/generated';
import { APPROVAL_REQUIRED_MESSAGE } from '@/common/errorMessages';
import { pickTabletDetails } from '@/domain/tablets/schemas';
import { isUnapprovedCaregiver } from '@/domain/tablets/status';
import { useShowToast } from '@/stores/toasts';

/** Returns a function that opens the scanner to pair a new device with `tablet`. */
export function useOpenReplacement(tablet: TabletRead): () => void {
  const navigation = useNavigation();
  const showToast = useShowToast();
  if (isUnapprovedCaregiver(tablet)) {
    return () => showToast({ tone: 'error', message: APPROVAL_REQUIRED_MESSAGE });
  }
  return () =>
    navigation.navigate('PairTablet', {
      details: pickTabletDetails(tablet),
      replacedTabletId: tablet.id,
    });
}
