import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/tablet/FittedText';
import { TabletCard } from '@/components/tablet/TabletCard';
import { LINE_HEIGHT_RATIO } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { OUTLINE_WIDTHS, TABLET_FONT_SIZES } from '@/config/tokens';
import { splitIntoPages } from '@/domain/textFit';

import { GuardedButton } from './GuardedButton';

export const LONG_TEXT_LENGTH = 160;

const VERTICAL_PADDING = 6;
const PAGE_BUTTON_WIDTH = 120;

/** A card of text, shown a page at a time if it does not fit at the minimum font size. */
export function PagedText({ text, flex }: { text: string; flex: number }): ReactElement {
  const { scale } = useTabletScale();
  const [{ width, height }, setLayout] = useState({ width: Infinity, height: Infinity });
  const [pageTurnCount, setPageTurnCount] = useState(0);
  const padding = scale(24);
  const isShort = text.length <= LONG_TEXT_LENGTH;

  const pages = useMemo(() => {
    const box = {
      width: width - 2 * (padding + OUTLINE_WIDTHS.tablet),
      height: height - 2 * (VERTICAL_PADDING + OUTLINE_WIDTHS.tablet),
      fontSize: TABLET_FONT_SIZES.caption,
      lineHeightRatio: LINE_HEIGHT_RATIO,
    };
    if (splitIntoPages(text, box).length === 1) return [text];
    return splitIntoPages(text, { ...box, width: box.width - PAGE_BUTTON_WIDTH - padding });
  }, [text, width, height, padding]);
  const pageIndex = pageTurnCount % pages.length;
  const isLastPage = pageIndex === pages.length - 1;

  return (
    <View
      testID="paged-text"
      style={{ flex }}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <TabletCard
        className="flex-1 flex-row items-center"
        style={{ gap: padding, paddingVertical: VERTICAL_PADDING }}
      >
        <FittedText
          variant={pages.length > 1 ? 'caption' : 'headline'}
          isFilling
          isBold={isShort}
          isCentered={isShort}
        >
          {pages[pageIndex] ?? text}
        </FittedText>
        {pages.length > 1 && (
          <GuardedButton
            label={isLastPage ? 'Again' : 'More'}
            icon={isLastPage ? RotateCcw : ChevronDown}
            color="blue"
            isStacked
            style={{ width: PAGE_BUTTON_WIDTH }}
            onPress={() => setPageTurnCount(pageTurnCount + 1)}
          />
        )}
      </TabletCard>
    </View>
  );
}
