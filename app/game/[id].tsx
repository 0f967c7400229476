export { LiveGameScreen as default } from '@/features/live-game/LiveGameScreen';
