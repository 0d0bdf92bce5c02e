export { PairLinkScreen as default } from '@/screens/pair-link';
