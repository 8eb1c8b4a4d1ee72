import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';
import { PhonePage, type PhonePageProps } from './PhonePage';

interface PageTitleProps {
  title: string;
  action?: IconButtonProps;
}

/** The large title of a list page; also usable as a `ListHeaderComponent`. */
export function PageTitle({ title, action }: PageTitleProps): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <AppText role="heading" variant="title" className="flex-1">
        {title}
      </AppText>
      {action && <IconButton color="green" {...action} />}
    </View>
  );
}

export function ListPage({
  title,
  action,
  children,
  ...pageProps
}: PageTitleProps & Omit<PhonePageProps, 'isScrollable'>): ReactElement {
  return (
    <PhonePage {...pageProps}>
      <PageTitle title={title} action={action} />
      {children}
    </PhonePage>
  );
}
