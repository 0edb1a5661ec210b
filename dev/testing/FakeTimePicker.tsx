import { createElement, type ReactNode } from 'react';
import type { TimePickerProps } from '../../src/shared/services';

/** A host element that keeps its props, so that a test can fire 'confirm' or 'cancel' on it. */
export function FakeTimePicker(props: TimePickerProps): ReactNode {
  return createElement('TimePicker', { ...props, testID: 'time-picker' });
}
