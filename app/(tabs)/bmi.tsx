export { BmiScreen as default } from '@/features/bmi/bmi-screen';
