import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme';
import iconShapes from './icons.generated.json';
import type { ColorName } from './Text';

export type IconName = keyof typeof iconShapes;

interface IconProps {
  name: IconName;
  /** 24 for controls; 32, 48 or 96 for tool icons and illustrations. */
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  const { gridSize, paths } = iconShapes[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${gridSize} ${gridSize}`}>
        {paths.map(path => (
          <Path key={path} d={path} fill={colors[color]} />
        ))}
      </Svg>
    </View>
  );
});
