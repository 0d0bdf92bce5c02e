export { ChooseModeScreen as default } from '@/screens/choose-mode';
