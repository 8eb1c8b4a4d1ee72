import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';
import { mergeClassNames } from './mergeClassNames';

export function SectionLabel({ className, ...textProps }: AppTextProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="label"
      color="muted"
      className={mergeClassNames('pt-1 uppercase tracking-wider', className)}
      {...textProps}
    />
  );
}
