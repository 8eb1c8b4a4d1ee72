import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldScrollView } from './FieldScrollView';

/** The page margins, for the `contentContainerStyle` of a list on a page that does not scroll. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: 20,
  paddingTop: 4,
  paddingBottom: 24,
} satisfies ViewStyle;

export interface PhonePageProps {
  children?: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when a child scrolls (FlashList); the child then applies the margins. */
  isScrollable?: boolean;
  testID?: string;
}

/** The base of every phone screen: safe areas, keyboard avoidance and scrolling. */
export function PhonePage({
  children,
  header,
  footer,
  isScrollable = true,
  testID,
}: PhonePageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    // Android is edge-to-edge, so its window is not resized either: both platforms need padding.
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      className="flex-1 bg-page"
    >
      <View
        className="w-full max-w-2xl flex-1 self-center"
        style={{
          paddingTop: insets.top + 12,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {header}
        {isScrollable ? (
          <FieldScrollView contentStyle={[LIST_CONTENT_STYLE, { flexGrow: 1, gap: 14 }]}>
            {children}
          </FieldScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-3 px-5 py-3">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** An `ItemSeparatorComponent` for lists of cards. */
export function ListSeparator(): ReactElement {
  return <View className="h-3.5" />;
}
