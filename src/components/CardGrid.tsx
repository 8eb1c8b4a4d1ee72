import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Above this scale, a word such as "Subscription" is wider than half of a small phone. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.1;

/** Two columns of cards, or one with large system text. Give each card the class `grow`. */
export function CardGrid({ children }: { children: ReactNode }): ReactElement {
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View testID="card-grid" className="flex-row flex-wrap gap-3">
      {Children.map(children, (card) => (
        <View className="grow" style={{ flexBasis: hasTwoColumns ? '45%' : '100%' }}>
          {card}
        </View>
      ))}
    </View>
  );
}
