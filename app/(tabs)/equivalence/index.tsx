export { EquivalenceScreen as default } from '@/features/equivalence/equivalence-screen';
