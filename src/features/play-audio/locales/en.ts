export default {
  play: 'Play',
  pause: 'Pause',
  next: 'Next',
  openPlayer: 'Open the player: {{title}}',
  unknownArtist: 'Unknown artist',
  unplayable: '“{{title}}” cannot be played and was skipped.',
};
