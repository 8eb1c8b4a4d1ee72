import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

/** A bold span that inherits its size and color from the enclosing text. */
export function StrongText({ children }: { children: ReactNode }): ReactElement {
  return <Text className="font-bold">{children}</Text>;
}
