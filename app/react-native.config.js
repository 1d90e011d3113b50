const firebaseFiles = require('./firebase-files');

// Crashlytics' build steps need Firebase's file, so a platform that has none leaves the native code out.
const platforms = Object.fromEntries(
  Object.keys(firebaseFiles)
    .filter((platform) => !firebaseFiles[platform])
    .map((platform) => [platform, null]),
);
const unlinked = { '@react-native-firebase/app': { platforms }, '@react-native-firebase/crashlytics': { platforms } };

module.exports = { dependencies: Object.keys(platforms).length > 0 ? unlinked : {} };
