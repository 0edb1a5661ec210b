export default {
  start: 'Start',
  pause: 'Pause',
  resume: 'Resume',
  skip: 'Skip',
  reset: 'Reset',
  wasReset: 'Back at the start',
  paused: 'Paused',
  pausedLabel: '{{label}} · paused',
};
