export { ChangeEmailScreen as default } from '@/screens/change-email';
