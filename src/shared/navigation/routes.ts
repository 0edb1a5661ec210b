/** Every screen of the root stack, with its parameters. */
export type RouteParams = {
  Welcome: undefined;
  Tabs: undefined;
  Search: undefined;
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
  NoteEditor: { noteId: string };

  Journal: undefined;
  JournalCalendar: undefined;
  JournalEntry: { date: string };

  Contacts: undefined;
  ContactDetail: { contactId: string };
  ContactEditor: { contactId: string } | undefined;

  Letters: { tab: 'inbox' | 'sent' | 'people' | 'card' } | undefined;
  LetterScan: undefined;
  LetterCompose: { letterId: string; correspondentId?: string };
  LetterReader: { letterId: string };

  Images: undefined;
  ImageViewer: { documentId: string };

  Vault: undefined;
  VaultFile: { documentId: string };
  VaultImage: { documentId: string };
  VaultSettings: undefined;
  VaultPinChange: undefined;
  VaultUnlock: undefined;

  Layers: undefined;
  // These three are nested in Layers, and exist only while a layer is open.
  LayerContent: undefined;
  LayerNote: { noteId: string };
  LayerFile: { documentId: string };

  Backup: undefined;
  Restore: undefined;

  Time: { tab: 'timer' | 'interval' | 'stopwatch' | 'alarms' } | undefined;
  AlarmEditor: { alarmId: string } | undefined;
  AlarmRinging: { alarmId: string };

  Pomodoro: undefined;

  Period: undefined;
  PeriodDay: { date: string };
  PeriodSettings: undefined;

  Sun: undefined;
  SunSettings: undefined;

  Compass: undefined;

  Calculator: undefined;

  Converter: undefined;
  ConverterUnits: { side: 'source' | 'target' };

  Budget: { month: string } | undefined;
  BudgetYear: { year: number };
  BudgetCurrency: undefined;

  Books: { itemIds?: string[] } | undefined;
  BookReader: { itemId: string };

  Articles: { itemIds?: string[] } | undefined;
  ArticleReader: { itemId: string };

  Music: { trackIds?: string[] } | undefined;
  MusicFolder: { folderId: string };
  MusicFolderEditor: { folderId: string };
  MusicPlayer: undefined;
  MusicQueue: undefined;

  Workout: undefined;
  WorkoutSession: { workoutId: string };
  WorkoutExercises: { workoutId: string };
  WorkoutResults: undefined;
  WorkoutYear: undefined;
  WorkoutDetail: { workoutId: string };
  WorkoutEditor: { workoutId: string };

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
