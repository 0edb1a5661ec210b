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

  Notes: undefined;

  Journal: undefined;

  Contacts: undefined;

  Letters: undefined;

  Images: undefined;

  Vault: undefined;

  Layers: undefined;

  Backup: undefined;

  Time: undefined;

  Pomodoro: undefined;

  Period: undefined;

  Sun: undefined;

  Compass: undefined;

  Calculator: undefined;

  Converter: undefined;

  Budget: undefined;

  Books: undefined;

  Articles: undefined;

  Music: undefined;

  Workout: undefined;

  Run: undefined;

  Cycling: undefined;
};

export type RouteName = keyof RouteParams;

/** A screen to open, as plain data that a toast, a notification or a search result can hold. */
export type RouteTarget = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? { name: Name; params?: RouteParams[Name] }
    : { name: Name; params: RouteParams[Name] };
}[RouteName];
