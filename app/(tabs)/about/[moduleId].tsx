export { ModuleSourcesScreen as default } from '@/features/about/module-sources-screen';
