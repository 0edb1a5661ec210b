import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen requires this file's name prefix, the interface name and the default export.
export interface Spec extends TurboModule {
  /** Milliseconds since the phone started, including sleep. */
  getTime(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('MonotonicClock');
