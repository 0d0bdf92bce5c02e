export { TagComparisonScreen as default } from '@/screens/tag-comparison';
