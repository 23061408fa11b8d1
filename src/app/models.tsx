export { ModelsScreen as default } from '@/screens/models/ModelsScreen';
