import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { COLORS, type ColorName } from '@/config/tokens';

interface CallFrameProps {
  color: ColorName;
  header?: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}

/** The layout of every call state: a header, centered content and controls at the bottom. */
export function CallFrame({ color, header, footer, children }: CallFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 gap-3"
      style={{
        backgroundColor: COLORS[color],
        paddingTop: insets.top + 16,
        paddingBottom: insets.bottom + 20,
        paddingLeft: insets.left + 20,
        paddingRight: insets.right + 20,
      }}
    >
      {header}
      <ScrollView contentContainerClassName="grow items-center justify-center gap-2">
        {children}
      </ScrollView>
      <View className="w-full max-w-md gap-3 self-center">{footer}</View>
    </View>
  );
}

export function CallTitle({ title, message }: { title: string; message?: string }): ReactElement {
  useScreenReaderAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <>
      <AppText role="heading" variant="heading" className="text-center text-3xl">
        {title}
      </AppText>
      {message ? <AppText className="max-w-md text-center text-lg">{message}</AppText> : null}
    </>
  );
}
