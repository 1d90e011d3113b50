declare const firebaseFiles: Record<'android' | 'ios', string | undefined>;
export default firebaseFiles;
