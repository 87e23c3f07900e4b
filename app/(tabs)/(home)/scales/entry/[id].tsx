export { SavedEntryScreen as default } from '@/features/scales/result/saved-entry-screen';
