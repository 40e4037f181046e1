import { existsSync } from 'node:fs';
import path from 'node:path';
import createAppConfig from '../../app.config';
import createDevelopmentConfig from '../../dev/app.config';

const ROOT = path.resolve(__dirname, '../..');
const DEVELOPMENT_ROOT = path.join(ROOT, 'dev');

const ORIGINAL_ENVIRONMENT = { ...process.env };

// Babel binds EXPO_PUBLIC_ variables to the original `process.env` object, so it is changed in place.
afterEach(() => {
  for (const name of Object.keys(process.env)) delete process.env[name];
  Object.assign(process.env, ORIGINAL_ENVIRONMENT);
});

describe.each([{ NODE_ENV: 'production' }, { EAS_BUILD_PROFILE: 'production' }])('with %j', (environment) => {
  beforeEach(() => {
    Object.assign(process.env, environment);
    delete process.env.EXPO_PUBLIC_CATALOG_URL;
  });

  test('a missing catalog URL is refused', () => {
    expect(() => createAppConfig({ projectRoot: ROOT })).toThrow('EXPO_PUBLIC_CATALOG_URL');
  });

  test.each(['', 'http://catalog.example.com', 'https://'])('catalog URL %j is refused', (url) => {
    process.env.EXPO_PUBLIC_CATALOG_URL = url;

    expect(() => createAppConfig({ projectRoot: ROOT })).toThrow('EXPO_PUBLIC_CATALOG_URL');
  });

  test('an https catalog URL is accepted', () => {
    process.env.EXPO_PUBLIC_CATALOG_URL = 'https://catalog.example.com';

    expect(createAppConfig({ projectRoot: ROOT })).toMatchObject({ slug: 'lulltide' });
  });

  test('the browser preview needs no catalog URL', () => {
    expect(createDevelopmentConfig({ projectRoot: DEVELOPMENT_ROOT }).platforms).toContain('web');
  });
});

test('a development build may reach the local network over HTTP', () => {
  const { ios } = createAppConfig({ projectRoot: ROOT });

  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});

test.each([
  ['the repository root', ROOT, createAppConfig],
  ['dev/', DEVELOPMENT_ROOT, createDevelopmentConfig],
])('every file path resolves from %s', (_name, projectRoot, createConfig) => {
  const files = JSON.stringify(createConfig({ projectRoot })).match(/[^"]+\.(png|js)(?=")/g);

  expect(files).toContainEqual(expect.stringContaining('notification-icon.png'));
  expect(files.filter((file) => !existsSync(path.join(projectRoot, file)))).toEqual([]);
});
