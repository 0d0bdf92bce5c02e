export { PickSetScreen as default } from '@/screens/pick-set';
