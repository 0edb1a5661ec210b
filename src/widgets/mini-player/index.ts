export { MiniPlayer } from './ui/MiniPlayer';
