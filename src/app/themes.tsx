export { ThemesScreen as default } from '@/screens/themes/ThemesScreen';
