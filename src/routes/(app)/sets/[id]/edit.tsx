export { EditSetScreen as default } from '@/screens/edit-set';
