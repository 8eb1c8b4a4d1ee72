import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from './AppText';
import { useScrollIntoView } from './FieldScrollView';
import { mergeClassNames } from './mergeClassNames';
import { useScreenReaderAnnouncement } from './useScreenReaderAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Each new nonzero value scrolls the field into view. */
  revealKey?: number;
  className?: string;
  testID?: string;
}

export function getInputBoxClasses(error: string | undefined): string {
  return mergeClassNames(
    'min-h-14 rounded-control border-2 bg-surface px-4',
    error ? 'border-red' : 'border-ink',
  );
}

interface FieldFrameProps extends FieldProps {
  /** Shown at the end of the label's line. */
  labelAccessory?: ReactNode;
  children: ReactNode;
}

/** The label above an input, and the error or hint beneath it. */
export function FieldFrame({
  label,
  hint,
  error,
  revealKey = 0,
  className,
  testID,
  labelAccessory,
  children,
}: FieldFrameProps): ReactElement {
  const frameRef = useRef<View>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const scrollIntoView = useScrollIntoView();
  useScreenReaderAnnouncement(error);

  useEffect(() => {
    if (revealKey > 0) scrollIntoView(frameRef.current);
  }, [revealKey, scrollIntoView]);

  // The keyboard shrinks the scroll view, which can leave the focused field below its edge.
  useEffect(() => {
    if (!hasFocus) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(frameRef.current),
    );
    return () => subscription.remove();
  }, [hasFocus, scrollIntoView]);

  return (
    <View
      ref={frameRef}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      testID={testID}
      className={mergeClassNames('gap-1.5', className)}
    >
      <View className="flex-row items-end gap-2">
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
        {labelAccessory}
      </View>
      {children}
      {error ? (
        <AppText role="alert" variant="label" color="red">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
