export { ReferenceTableScreen as default } from '@/features/equivalence/reference-table-screen';
