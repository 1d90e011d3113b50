import { Platform } from 'react-native';

/** Takes a view out of flex layout in a browser, where that is much dearer than on a phone. It loses its `gap`. */
export const BLOCK_ON_WEB = Platform.select<object>({ web: { display: 'block' }, default: {} });
