/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const beside = (name) => [join(__dirname, name)].find(existsSync);

/** The operator's Firebase file for each platform, if there is one. */
module.exports = {
  android: process.env.GOOGLE_SERVICES_JSON || beside('google-services.json'),
  ios: process.env.GOOGLE_SERVICE_INFO_PLIST || beside('GoogleService-Info.plist'),
};
