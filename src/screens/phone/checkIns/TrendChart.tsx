import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Face } from '@/components/checkIn/Face';
import { COLORS, FONT_FAMILIES, OUTLINE_WIDTHS } from '@/config/tokens';
import { CONCERNING_PAIN_SCORE, MAX_PAIN_SCORE } from '@/domain/checkIn/questions';
import { describeTrendDay, getTrendStartDate, type TrendDay } from '@/domain/checkIn/trend';
import { formatLocalDate } from '@/domain/time';

const AXIS_WIDTH = 22;
const PLOT_HEIGHT = 120;
const PLOT_MARGIN = 10;
const AXIS_SCORES = [0, 5, 10];
/** A score of 0 still draws a bar, which tells "no pain" from "no answer". */
const MIN_BAR_HEIGHT = 5;
const MAX_FACE_SIZE = 28;

function getScoreY(score: number): number {
  return PLOT_MARGIN + (PLOT_HEIGHT - 2 * PLOT_MARGIN) * (1 - score / MAX_PAIN_SCORE);
}

function PainAxis({ width }: { width: number }): ReactElement {
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {AXIS_SCORES.map((score) => (
        <Line
          key={score}
          x1={AXIS_WIDTH}
          x2={width}
          y1={getScoreY(score)}
          y2={getScoreY(score)}
          stroke={COLORS.divider}
          strokeWidth={1.5}
        />
      ))}
      {AXIS_SCORES.map((score) => (
        <SvgText
          key={score}
          y={getScoreY(score) + 5}
          fill={COLORS.muted}
          fontFamily={FONT_FAMILIES.medium}
          fontSize={14}
        >
          {score}
        </SvgText>
      ))}
    </Svg>
  );
}

function PainBar({ pain, width }: { pain: number | null; width: number }): ReactElement {
  const height = Math.max(MIN_BAR_HEIGHT, getScoreY(0) - getScoreY(pain ?? 0));
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {pain !== null && (
        <Rect
          x={width * 0.2}
          y={getScoreY(0) - height}
          width={width * 0.6}
          height={height}
          rx={Math.min(5, height / 2)}
          fill={pain >= CONCERNING_PAIN_SCORE ? COLORS.orange : COLORS.purple}
          stroke={COLORS.ink}
          strokeWidth={OUTLINE_WIDTHS.phone}
        />
      )}
    </Svg>
  );
}

interface TrendChartProps {
  days: TrendDay[];
  endDate: string;
  selectedDate: string;
  today: string;
}

export function TrendChart({ days, endDate, selectedDate, today }: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const columnWidth = Math.max(0, width - AXIS_WIDTH) / days.length;
  const faceSize = Math.max(1, Math.min(MAX_FACE_SIZE, columnWidth - 1));
  const startLabel = formatLocalDate(getTrendStartDate(endDate), 'MMM D');
  const endLabel = endDate === today ? 'Today' : formatLocalDate(endDate, 'MMM D');

  return (
    <Card testID="check-in-chart" className="gap-1.5">
      <AppText role="heading" variant="cardTitle">
        {endDate === today ? `Last ${days.length} days` : `${startLabel} to ${endLabel}`}
      </AppText>
      <AppText variant="label">Mood</AppText>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View aria-hidden className="absolute bottom-0">
          <AppText variant="label" maxFontSizeMultiplier={1.2}>
            Pain
          </AppText>
          <PainAxis width={width} />
        </View>
        <View className="flex-row" style={{ paddingLeft: AXIS_WIDTH }}>
          {days.map((day) => (
            <View key={day.date} accessible role="img" aria-label={describeTrendDay(day)}>
              <View className="mb-7 h-7 items-center justify-center">
                {day.mood === null ? (
                  <View className="h-0.5 w-2 bg-muted" />
                ) : (
                  <Face scale="mood" score={day.mood} size={faceSize} />
                )}
              </View>
              <PainBar pain={day.pain} width={columnWidth} />
              {day.date === selectedDate && (
                <View className="absolute bottom-0 h-1 w-3/5 self-center rounded-full bg-ink" />
              )}
            </View>
          ))}
        </View>
      </View>
      <View className="flex-row justify-between" style={{ paddingLeft: AXIS_WIDTH }}>
        {[startLabel, endLabel].map((label) => (
          <AppText key={label} variant="caption" color="muted">
            {label}
          </AppText>
        ))}
      </View>
    </Card>
  );
}
