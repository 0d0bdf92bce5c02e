export { EnterCodeScreen as default } from '@/screens/enter-code';
