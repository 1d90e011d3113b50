import { Platform } from 'react-native';

export const CODE_FONT = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };
