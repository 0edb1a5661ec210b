export function isScannerRoute(route: { name: string }): boolean {
  return route.name.startsWith('Scanner');
}
