export { ActivityPanel, ActivityPlaceholder } from './ui/ActivityPanel';
export { PauseButton, ResetButton, SkipButton, StartButton } from './ui/TimerButtons';
export { TimerDisplay } from './ui/TimerDisplay';
export { TimerPanel } from './ui/TimerPanel';
export { useClockSelector, usePhaseIndex } from './ui/useClockSelector';
export { useTimerActions } from './ui/useTimerActions';
