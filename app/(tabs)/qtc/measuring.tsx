export { MeasuringScreen as default } from '@/features/qtc/measuring-screen';
