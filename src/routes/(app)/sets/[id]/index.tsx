export { SetDetailScreen as default } from '@/screens/set-detail';
