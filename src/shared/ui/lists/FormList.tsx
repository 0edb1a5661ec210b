import type { ComponentProps, ReactNode } from 'react';
import { FormScrollView } from '../layout/FormScrollView';
import { VirtualList } from './VirtualList';

/**
 * A `VirtualList` that keeps the focused field above the keyboard, for a `Screen` whose layout is
 * 'formList'. Rows are recycled, so keep typed text outside them, and give each field a `key`.
 */
export function FormList<Item>(props: ComponentProps<typeof VirtualList<Item>>): ReactNode {
  return <VirtualList {...props} renderScrollComponent={FormScrollView} />;
}
