import range from 'lodash-es/range';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import type { DistanceUnit, Route } from '../../../entities/workout';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { createStyleHook, fonts, radii, useColors } from '../../../shared/theme';
import { useLayoutSize } from '../../../shared/ui';
import { displayLocales } from '../locales';
import { layoutRoute, type RouteLayout } from '../model/layoutRoute';
import { useWorkoutFormatter } from './useWorkoutFormatter';

const GRID_SPACING = 20;
const START_SIZE = 14;
const SCALE_BAR_INSET = 16;

interface CanvasProps {
  width: number;
  height: number;
}

const DotGrid = memo(function DotGrid({ width, height }: CanvasProps): ReactNode {
  const getInset = (length: number): number => (GRID_SPACING + (length % GRID_SPACING)) / 2;
  const rows = range(getInset(height), height - GRID_SPACING / 4, GRID_SPACING);
  return (
    <Path
      d={rows.map(y => `M${getInset(width) - 1} ${y}H${width}`).join('')}
      stroke={useColors().decoration}
      strokeWidth={2}
      strokeDasharray={[2, GRID_SPACING - 2]}
    />
  );
});

function ScaleBar({
  scaleBar,
  width,
  height,
}: CanvasProps & Pick<RouteLayout, 'scaleBar'>): ReactNode {
  const t = useTranslate(displayLocales);
  const { formatNumber } = useFormatter();
  const { fill, secondaryText } = useColors();
  const [right, bottom] = [width - SCALE_BAR_INSET, height - SCALE_BAR_INSET];
  return (
    <>
      <Rect
        x={right - scaleBar.width - 4}
        y={bottom - 22}
        width={scaleBar.width + 8}
        height={26}
        fill={fill}
      />
      <Path
        d={`M${right} ${bottom - 6}v6h${-scaleBar.width}v-6`}
        fill="none"
        stroke={secondaryText}
        strokeWidth={2}
      />
      <SvgText
        x={right - scaleBar.width / 2}
        y={bottom - 10}
        textAnchor="middle"
        fontFamily={fonts.medium}
        fontSize={11}
        fill={secondaryText}
      >
        {t(`length.${scaleBar.unit}`, { value: formatNumber(scaleBar.value, 1) })}
      </SvgText>
    </>
  );
}

function DistanceMarkers({ markers }: Pick<RouteLayout, 'markers'>): ReactNode {
  const { background, text } = useColors();
  return markers.map(({ x, y, distance }) => (
    <G key={distance}>
      <Circle
        cx={x}
        cy={y}
        r={distance < 100 ? 10 : 13}
        fill={background}
        stroke={text}
        strokeWidth={2}
      />
      <SvgText
        x={x}
        y={y + 4}
        textAnchor="middle"
        fontFamily={fonts.semiBold}
        fontSize={11}
        fill={text}
      >
        {distance}
      </SvgText>
    </G>
  ));
}

interface RouteLineProps extends CanvasProps {
  route: Route;
  unit: DistanceUnit;
  isLive: boolean;
}

const RouteLine = memo(function RouteLine({
  route,
  unit,
  isLive,
  ...size
}: RouteLineProps): ReactNode {
  const { background, text } = useColors();
  const layout = layoutRoute(route, size, unit);
  if (!layout) return null;
  const { start, end } = layout;
  return (
    <>
      <ScaleBar scaleBar={layout.scaleBar} {...size} />
      <Path
        d={layout.pathData}
        fill="none"
        stroke={text}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <DistanceMarkers markers={layout.markers} />
      <Rect
        x={start.x - START_SIZE / 2}
        y={start.y - START_SIZE / 2}
        width={START_SIZE}
        height={START_SIZE}
        fill={background}
        stroke={text}
        strokeWidth={3}
      />
      {isLive && <Circle cx={end.x} cy={end.y} r={16} fill={text} opacity={0.25} />}
      <Circle cx={end.x} cy={end.y} r={8} fill={text} />
    </>
  );
});

interface RouteMapProps {
  route: Route;
  isLive?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown over the map. */
  children?: ReactNode;
}

export function RouteMap({ route, isLive = false, style, children }: RouteMapProps): ReactNode {
  const t = useTranslate(displayLocales);
  const { formatDistanceWithUnit, units } = useWorkoutFormatter();
  const [size, handleLayout] = useLayoutSize();
  const distance = formatDistanceWithUnit(route.lastPoint?.distanceMeters ?? 0);
  return (
    <View onLayout={handleLayout} style={[useStyles().root, style]}>
      <View
        accessible
        role="img"
        aria-label={t('routeSummary', { distance })}
        style={StyleSheet.absoluteFill}
      >
        <Svg {...size}>
          {route.lastPoint && <DotGrid {...size} />}
          <RouteLine route={route} unit={units.distance} isLive={isLive} {...size} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
}));
