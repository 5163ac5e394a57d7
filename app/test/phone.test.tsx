import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getGenericPassword } from 'react-native-keychain';
import { Root } from '../src/Root';
import { signIn, signOut, signUp } from '../src/services/accountService';
import { localPushChannel } from '../src/services/pushChannel';
import { tokenVault } from '../src/services/tokenVault';
import { investor } from './support/liveBackend';

configure({ asyncUtilTimeout: 20_000 });

const HIDDEN = { includeHiddenElements: true };
const pressFirst = ([element]) => act(async () => fireEvent.press(element));
const press = async (name) => pressFirst(await screen.findAllByText(name));
const pressLabel = async (label) => pressFirst(await screen.findAllByLabelText(label));

async function openApp() {
  await signIn(investor);
  render(<Root />);
  await screen.findByTestId('line-CDI', HIDDEN);
}

beforeEach(() => (NativeModules.RNKeychainManager = {}));
afterEach(() => act(signOut));

test('signing in keeps the refresh token in the keychain alone, and signing out removes it', async () => {
  render(<Root />);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), investor.email);
  fireEvent.changeText(screen.getByLabelText('Password'), investor.password);
  await press('Sign in');
  await screen.findByText('Total value');

  const { password: token } = await getGenericPassword();
  expect(token.length).toBeGreaterThan(20);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
  await press('Settings');
  await press('Sign out');
  await screen.findByText('Welcome back');
  await waitFor(async () => expect(await getGenericPassword()).toBe(false));
});

test('without the native keychain, as in Expo Go, the token is kept in memory', async () => {
  delete NativeModules.RNKeychainManager;
  await openApp();
  expect(await getGenericPassword()).toBe(false);
  expect(await tokenVault.proof()).toEqual({ refreshToken: expect.any(String) });
});

test('the signed-out screens render', async () => {
  render(<Root />);
  await press('Forgot your password?');
  expect(await screen.findByText('Send the code')).toBeOnTheScreen();
  await pressLabel('Back');
  await press('Privacy');
  expect(await screen.findByText('Stored on this device')).toBeOnTheScreen();
});

test('the chart draws, follows a finger and a screen reader, and rests again', async () => {
  await openApp();
  expect(screen.getByTestId('readout-verdict')).toHaveTextContent(/points (above|below) the CDI/);

  const { onStart, onFinalize } = getByGestureTestId('scrub-drag').handlers;
  act(() => onStart({ x: 0, state: State.ACTIVE }));
  expect(screen.getByTestId('legend-portfolio')).toHaveTextContent('0.00%');
  expect(screen.getAllByTestId('crosshair-dot', HIDDEN)).toHaveLength(2);
  act(() => onFinalize({ state: State.END }, true));
  expect(screen.queryByTestId('crosshair', HIDDEN)).toBeNull();

  const spoken = () => screen.getByTestId('plot-slider').props['aria-valuetext'];
  const atRest = spoken();
  fireEvent(screen.getByTestId('plot-slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(spoken()).not.toBe(atRest);
  expect(spoken()).toMatch(/Portfolio .*%, CDI .*%/);

  await press('Value');
  expect(screen.getByTestId('line-invested', HIDDEN)).toBeTruthy();
  await press('Table');
  expect(screen.getAllByLabelText(/Net money put in R\$/).length).toBeGreaterThan(5);
});

test.each([
  ['Strategies', /^The largest part is/],
  ['Institutions', /^The largest part is/],
  ['Closed periods', / to date$/],
  ['Benchmarks', 'Return differences'],
  ['Positions', /^Positions: \d+/],
  ['Connections', 'No connections yet'],
  ['Settings', investor.email],
])('%s renders', async (opener, expected) => {
  await openApp();
  await press(opener);
  expect((await screen.findAllByText(expected))[0]).toBeOnTheScreen();
});

test("Asset detail and the form render, and the platform's picker sets a date", async () => {
  await openApp();
  await press('Positions');
  await screen.findByText(/^Positions: \d+/);
  await press(/^\d+\.\d% · /);
  expect(await screen.findByTestId('line-price', HIDDEN)).toBeTruthy();
  await press('Edit');
  expect((await screen.findByLabelText('Start date')).props.value).toMatch(/20\d\d$/);
  await pressLabel('Pick a date');
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => picker.onValueChange({}, new Date(2020, 2, 5, 23, 30)));
  expect(screen.getByLabelText('Start date', HIDDEN).props.value).toBe('Mar 5, 2020');
});

test('the list of institutions renders', async () => {
  await openApp();
  await press('Connections');
  await press('Link an institution');
  expect((await screen.findAllByText(/by hand only/))[0]).toBeOnTheScreen();
});

test('the statement goes to the share sheet as a file', async () => {
  const write = jest.spyOn(File.prototype, 'write');
  await openApp();
  await press('Stock statement');
  await press('Export CSV');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/statement\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    ),
  );
  expect(write.mock.calls[0][0]).toContain('Date,Type,Ticker');
});

test('a message fired on the push channel is shown once the toggle is on', async () => {
  const ask = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(PermissionsAndroid.RESULTS.GRANTED);
  // An account of its own, since the other platform's run shares the sample one.
  const email = `${Platform.OS}@example.com`;
  await signUp({ email, password: investor.password });
  render(<Root />);
  await press('Settings');
  await screen.findByText(email);
  await press('Sync problems');
  await waitFor(() => {
    localPushChannel.fire({ id: '1', createdAt: '', kind: 'consent_expired', institution: 'Some bank' });
    expect(screen.getByText(/^Your consent for Some bank has expired/)).toBeOnTheScreen();
  });
  expect(ask).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
