import { View } from 'react-native';

import type { EmbeddedPageProps } from '@/services/web/types';

/** Tests fire `message`, `load` and `error` on the element with the test ID `embedded-page`. */
function FakeEmbeddedPage(props: EmbeddedPageProps) {
  return <View testID="embedded-page" {...props} />;
}

export function createTestWebServices() {
  return { EmbeddedPage: FakeEmbeddedPage };
}
