import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTablet } from '@/hooks/tablets/useTablet';

import { AppText, MAX_TITLE_FONT_SCALE } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';
import { PhonePage, type PhonePageProps } from './PhonePage';

interface DetailPageProps extends Omit<PhonePageProps, 'header'> {
  title: string;
  /** Names this tablet's recipient under the title, so that nobody edits the wrong person. */
  tabletId?: string;
  action?: IconButtonProps;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
}

function RecipientCaption({ tabletId }: { tabletId: string }): ReactElement | null {
  const recipientName = useTablet(tabletId).data?.recipient_name;
  if (!recipientName) return null;
  return (
    <AppText
      variant="caption"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      className="text-center"
    >
      {`For ${recipientName}`}
    </AppText>
  );
}

export function DetailPage({
  title,
  tabletId,
  action,
  onBack,
  ...pageProps
}: DetailPageProps): ReactElement {
  const navigation = useNavigation();
  const header = (
    <View className="flex-row items-center gap-3 px-5 pb-2.5">
      <IconButton icon={ArrowLeft} label="Back" onPress={onBack ?? (() => navigation.goBack())} />
      <View className="flex-1">
        <AppText
          role="heading"
          variant="cardTitle"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          className="text-center"
        >
          {title}
        </AppText>
        {tabletId ? <RecipientCaption tabletId={tabletId} /> : null}
      </View>
      {action ? <IconButton color="green" {...action} /> : <View className="w-12" />}
    </View>
  );
  return <PhonePage header={header} {...pageProps} />;
}
