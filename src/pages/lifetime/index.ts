import type { ScreenMap } from '../../shared/navigation';
import { LifetimeScreen } from './ui/LifetimeScreen';

export { LifetimeGate } from './ui/LifetimeGate';

export const lifetimeScreens: ScreenMap = { Lifetime: LifetimeScreen };
