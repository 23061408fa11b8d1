export { PairsScreen as default } from '@/screens/pairs/PairsScreen';
