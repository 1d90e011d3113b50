import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/vitest';

const FINGERPRINT = Array(32).fill('A1').join(':');
const FILES = ['apple-app-site-association', 'assetlinks.json'];
const fetchFiles = (url: string) => Promise.all(FILES.map((name) => fetch(`${url}/.well-known/${name}`)));

test('the files that tie links to the phone app name the app that the operator built', async () => {
  const environment = {
    PHONE_APP_ID: 'com.example.flips',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: FINGERPRINT,
  };
  const [apple, android] = await fetchFiles((await startTestServer({ environment })).url);
  expect(apple!.headers.get('content-type')).toContain('application/json');
  expect(await apple!.json()).toMatchObject({ applinks: { details: [{ appIDs: ['ABCDE12345.com.example.flips'] }] } });
  expect(await android!.json()).toMatchObject([
    { target: { package_name: 'com.example.flips', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('without those settings they are absent', async () => {
  expect((await fetchFiles((await startTestServer()).url)).map(({ status }) => status)).toEqual([404, 404]);
});
