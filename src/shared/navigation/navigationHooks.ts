import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { createRequiredContext } from '../lib';
import type { RouteName, RouteParams, RouteTarget } from './routes';

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

/** Opens a screen from anywhere. It keeps working after the calling screen has closed. */
export const [OpenRouteContext, useOpenRoute] =
  createRequiredContext<(target: RouteTarget) => void>('OpenRouteContext');
