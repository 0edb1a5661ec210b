import type { ReactNode } from 'react';
import type { StoredDocument } from '../../../entities/document';
import type { RouteTarget } from '../../../shared/navigation';

export interface BrowserScreenProps {
  /** The tool's name, also used in "Saved to …". */
  title: string;
  emptyMessage: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Shown under the header in every state: tabs or a notice. */
  subheader?: ReactNode;
  getViewerRoute: (document: StoredDocument) => RouteTarget;
}
