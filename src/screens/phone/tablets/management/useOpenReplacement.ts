import { useNavigation } from '@react-navigation/native';

import type { TabletRead } from '@/apis/generated';
import { pickTabletDetails } from '@/domain/tablets/schemas';

/** Returns a function that opens the scanner to pair a new device with `tablet`. */
export function useOpenReplacement(tablet: TabletRead): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('PairTablet', {
      details: pickTabletDetails(tablet),
      replacedTabletId: tablet.id,
    });
}
