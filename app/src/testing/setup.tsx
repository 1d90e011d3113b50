import 'expo-router/testing-library';
import http from 'node:http';
import { cleanupAsync, configure } from '@testing-library/react-native';
import axios from 'axios';
import { queryClient } from '@/api/queries';
import { endSession } from '@/api/session';
import { backend } from './backend';

// Stand-ins for native code, which cannot run here.
jest.mock('@/platform/server-address', () => ({
  serverAddress: () => jest.requireActual('./backend').backend.address(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('../../../node_modules/expo-sqlite/build/index', () => jest.requireActual('./sqlite-stand-in'));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return <View {...this.props} />;
    }
  }
  return { __esModule: true, default: MapView, Marker: View, Circle: View };
});

axios.defaults.adapter = 'http';
axios.defaults.proxy = false;
axios.defaults.httpAgent = new http.Agent({ keepAlive: false });
configure({ asyncUtilTimeout: 20_000 });
// Its clean-up timers would keep the test process alive.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

beforeAll(() => {
  // Answers from a real server arrive whenever they like, so updates outside act() are expected.
  const report = console.error;
  jest
    .spyOn(console, 'error')
    .mockImplementation((...args) => (String(args[0]).includes('act(') ? undefined : report(...args)));
});
beforeEach(() => backend.open());
afterEach(async () => {
  // `cleanup` would unmount a restarted app's two trees at once, and overlapping act() calls break every later render.
  await cleanupAsync();
  await endSession();
  await backend.close();
});
afterAll(() => backend.stop());
