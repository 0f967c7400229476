export { GameSetupScreen as default } from '@/features/game-setup/GameSetupScreen';
