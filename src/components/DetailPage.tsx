import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, MAX_TITLE_FONT_SCALE } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';
import { PhonePage, type PhonePageProps } from './PhonePage';

interface DetailPageProps extends Omit<PhonePageProps, 'header'> {
  title: string;
  action?: IconButtonProps;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
}

export function DetailPage({ title, action, onBack, ...pageProps }: DetailPageProps): ReactElement {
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
      </View>
      {action ? <IconButton color="green" {...action} /> : <View className="w-12" />}
    </View>
  );
  return <PhonePage header={header} {...pageProps} />;
}
