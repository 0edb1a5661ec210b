/** Every screen of the root stack, with its parameters. */
export type RouteParams = {
  Welcome: undefined;
  Tabs: undefined;
  Lifetime: undefined;
  Theme: undefined;
  Units: undefined;
  Privacy: undefined;
  Licenses: undefined;
  License: { name: string };

  ScannerCapture: { retakePageId?: string } | undefined;
  ScannerCrop: { pageId: string };
  ScannerReview: { pageId?: string } | undefined;
  ScannerPages: undefined;
  ScannerReopen: { documentId: string };

  Files: undefined;
  FileViewer: { documentId: string };
};

export type RouteName = keyof RouteParams;

/** A screen to open, as plain data that a toast, a notification or a search result can hold. */
export type RouteTarget = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? { name: Name; params?: RouteParams[Name] }
    : { name: Name; params: RouteParams[Name] };
}[RouteName];
