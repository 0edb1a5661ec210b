import { useNavigationState, useRoute } from '@react-navigation/native';

export function isScannerRoute(route: { name: string }): boolean {
  return route.name.startsWith('Scanner');
}

/** True on the lowest of Scanner's screens in the stack, whose removal leaves the tool. */
export function useIsEntryRoute(): boolean {
  const { key } = useRoute();
  return useNavigationState(state => state.routes.find(isScannerRoute)?.key === key);
}
