import { useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import { TABLET_FONT_SIZES } from '@/config/tokens';
import { computeTextFit } from '@/domain/textFit';

import { mergeClassNames } from '../mergeClassNames';
import { StrongText } from '../StrongText';
import { LINE_HEIGHT_RATIO, TabletText, type TabletTextProps } from './TabletText';
import { useTabletScale } from './useTabletScale';

const UNBOUNDED_LINE_COUNT = 99;

interface FittedTextProps extends Omit<TabletTextProps, 'children' | 'style' | 'numberOfLines'> {
  children: string;
  /** Defaults to 2, or to what the height allows with `isFilling` or `maxHeight`. */
  maxLines?: number;
  /** In window units. */
  maxHeight?: number;
  /** Takes the parent's remaining height and fits the text to it. */
  isFilling?: boolean;
  isCentered?: boolean;
  /** Adds lines instead of truncating, when the text does not fit at the minimum font size. */
  canGrow?: boolean;
  /** A part of the text that is set in bold. */
  strongText?: string;
}

function renderWithStrongText(text: string, strongText: string): ReactElement {
  const index = text.indexOf(strongText);
  return (
    <>
      {text.slice(0, index)}
      <StrongText>{strongText}</StrongText>
      {text.slice(index + strongText.length)}
    </>
  );
}

/** Text that shrinks to fit its box, and is truncated only at the minimum font size. */
export function FittedText({
  children: text,
  variant = 'body',
  size = TABLET_FONT_SIZES[variant],
  isFilling = false,
  isCentered = false,
  canGrow = false,
  strongText,
  maxHeight,
  maxLines = isFilling || maxHeight ? UNBOUNDED_LINE_COUNT : 2,
  className,
  ...textProps
}: FittedTextProps): ReactElement {
  const { scaleFont } = useTabletScale();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const maxFontSize = scaleFont(size);
  const width = layout?.width ?? Infinity;
  const height = (isFilling ? layout?.height : maxHeight) ?? Infinity;

  const { fontSize, lineCount } = useMemo(
    () =>
      computeTextFit({
        text,
        width,
        height,
        maxLineCount: maxLines,
        minFontSize: TABLET_FONT_SIZES.caption,
        maxFontSize,
        lineHeightRatio: LINE_HEIGHT_RATIO,
      }),
    [text, width, height, maxLines, maxFontSize],
  );

  return (
    <View
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      className={mergeClassNames('justify-center self-stretch', isFilling && 'flex-1', className)}
    >
      <TabletText
        variant={variant}
        numberOfLines={canGrow ? undefined : lineCount}
        style={[
          { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
          isCentered && { textAlign: 'center' },
        ]}
        {...textProps}
      >
        {strongText ? renderWithStrongText(text, strongText) : text}
      </TabletText>
    </View>
  );
}
