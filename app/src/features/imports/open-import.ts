import { router } from 'expo-router';

export const openImport = (): void => router.push('/data/import');

/** For a notice that the records lack something. */
export const IMPORT_ACTION = { label: 'Import market data', onPress: openImport };
