import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** @type {import('./types').StorageService} */
export const storage = createAsyncStorage('changeover');
