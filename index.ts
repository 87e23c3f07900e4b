import { registerApp } from '@/register-app';
import { asyncStorageAdapter } from '@/storage/async-storage-adapter';

registerApp({ storage: asyncStorageAdapter });
