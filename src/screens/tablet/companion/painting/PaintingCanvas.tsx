import { memo, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { COLORS } from '@/config/tokens';
import type { Stroke } from '@/stores/painting';

const CANVAS_WIDTH = 800;
const CANVAS_HEIGHT = 600;
const BRUSH_WIDTH = 22;

export const CANVAS_VIEW_BOX = `0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`;

export const BrushStroke = memo(function BrushStroke({ color, path }: Stroke): ReactElement {
  return (
    <Path
      d={path}
      stroke={color}
      strokeWidth={BRUSH_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
});

interface PaintingCanvasProps {
  /** The drawing alone, without `outline`, for export. */
  pictureRef: Ref<Svg>;
  strokes: Stroke[];
  color: string;
  /** A path to trace, shown dashed. */
  outline?: string;
  onStroke: (stroke: Stroke) => void;
}

export function PaintingCanvas({
  pictureRef,
  strokes,
  color,
  outline,
  onStroke,
}: PaintingCanvasProps): ReactElement {
  const [zoom, setZoom] = useState(1);
  const [visiblePath, setVisiblePath] = useState('');
  // Touch events can arrive faster than renders, so the path is also kept outside state.
  const pathRef = useRef('');
  const originRef = useRef({ x: 0, y: 0 });
  const size = { width: CANVAS_WIDTH * zoom, height: CANVAS_HEIGHT * zoom };

  function updatePath(path: string): void {
    pathRef.current = path;
    setVisiblePath(path);
  }

  // Android reports `locationX` relative to whichever view the finger has moved over.
  function formatPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): string {
    const { x, y } = originRef.current;
    return `${Math.round((pageX - x) / zoom)} ${Math.round((pageY - y) / zoom)}`;
  }

  function startStroke(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    // The short segment makes a tap leave a dot.
    updatePath(`M${formatPoint(event)}l0.1 0`);
  }

  function endStroke(): void {
    onStroke({ color, path: pathRef.current });
    updatePath('');
  }

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setZoom(Math.min(layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT))
      }
    >
      <View className="items-center justify-center" style={StyleSheet.absoluteFill}>
        <View
          testID="painting-canvas"
          accessibilityLabel="Canvas"
          role="img"
          className="overflow-hidden rounded-card"
          style={size}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startStroke}
          onResponderMove={(event) => updatePath(`${pathRef.current}L${formatPoint(event)}`)}
          onResponderRelease={endStroke}
          onResponderTerminate={endStroke}
        >
          <View style={{ pointerEvents: 'none' }}>
            <Svg ref={pictureRef} {...size} viewBox={CANVAS_VIEW_BOX}>
              <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={COLORS.surface} />
              {strokes.map((stroke, index) => (
                <BrushStroke key={index} {...stroke} />
              ))}
            </Svg>
            <Svg style={StyleSheet.absoluteFill} {...size} viewBox={CANVAS_VIEW_BOX}>
              {outline && (
                <Path
                  d={outline}
                  stroke={COLORS.muted}
                  strokeWidth={5}
                  strokeDasharray="12 12"
                  fill="none"
                />
              )}
              {visiblePath !== '' && <BrushStroke color={color} path={visiblePath} />}
            </Svg>
            <View
              className="rounded-card border-[3px] border-ink"
              style={StyleSheet.absoluteFill}
            />
          </View>
        </View>
      </View>
    </View>
  );
}
