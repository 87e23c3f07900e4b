export { DisclaimerScreen as default } from '@/features/disclaimer/disclaimer-screen';
