export { QtcScreen as default } from '@/features/qtc/qtc-screen';
