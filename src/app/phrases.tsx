export { PhrasesScreen as default } from '@/screens/phrases/PhrasesScreen';
