export { ScalesHomeScreen as default } from '@/features/scales/home/scales-home-screen';
