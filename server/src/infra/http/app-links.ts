import type { Settings } from '../settings';

/** The files by which iOS and Android learn that this server's links, as in its emails, open the phone app. */
export function appLinkFiles({
  PHONE_APP_ID,
  APPLE_TEAM_ID,
  ANDROID_CERT_SHA256,
}: Settings): Record<string, object | undefined> {
  const appleIds = [`${APPLE_TEAM_ID}.${PHONE_APP_ID}`];
  const apple = {
    applinks: { details: [{ appIDs: appleIds, components: [{ '/': '/api/*', exclude: true }, { '/': '*' }] }] },
    webcredentials: { apps: appleIds },
  };
  const android = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: PHONE_APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256?.split(','),
    },
  };
  return {
    '/.well-known/apple-app-site-association': APPLE_TEAM_ID ? apple : undefined,
    '/.well-known/assetlinks.json': ANDROID_CERT_SHA256 ? [android] : undefined,
  };
}
