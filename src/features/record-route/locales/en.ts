export default {
  channelName: 'Runs and rides',
  'recording.run': 'Recording your run',
  'recording.cycling': 'Recording your ride',
  recordingHint: 'Tap to see your time and distance.',
};
