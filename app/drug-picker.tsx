export { DrugPickerScreen as default } from '@/features/equivalence/drug-picker-screen';
