import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { Elm327 } from '../../dev/adapter/elm327';
import { VEHICLES } from '../../dev/adapter/vehicles';
import { findAdapters } from '../obd/findAdapters';
import { readVehicle } from '../obd/readVehicle';

const device = { id: 'AA:BB', name: 'OBDII' };
const elm = new Elm327(VEHICLES.diesel);
const { signal } = new AbortController();

/** Stands in for the native half of react-native-ble-plx. Its JavaScript half is the real one. */
const native = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  cancelTransaction: jest.fn(),
  state: jest.fn(async () => 'PoweredOn'),
  startDeviceScan: async () => DeviceEventEmitter.emit('ScanEvent', [null, device]),
  stopDeviceScan: jest.fn(async () => undefined),
  isDeviceConnected: async () => false,
  connectToDevice: jest.fn(async () => device),
  cancelDeviceConnection: jest.fn(async () => device),
  discoverAllServicesAndCharacteristicsForDevice: async () => device,
  servicesForDevice: async () => [{ id: 1, uuid: 'ffe0' }],
  characteristicsForService: async () => [
    { id: 2, serviceUUID: 'ffe0', uuid: 'ffe1', isNotifiable: true, isWritableWithResponse: true },
  ],
  monitorCharacteristic: jest.fn((_id: number, _transaction: string) => new Promise(() => {})),
  async writeCharacteristic(_id: number, base64: string) {
    const value = btoa(`\xfc${elm.answer(atob(base64).trim())}`);
    const transaction = native.monitorCharacteristic.mock.lastCall?.[1];
    DeviceEventEmitter.emit('ReadEvent', [null, { value }, transaction]);
    return {};
  },
};
NativeModules.BlePlx = native;
const { bluetoothAdapters } = jest.requireActual<typeof import('./bluetooth')>('./bluetooth');
const adapters = bluetoothAdapters();
const startedAtLaunch = native.createClient.mock.calls.length > 0;

const androidAsks = jest.spyOn(PermissionsAndroid, 'requestMultiple') as jest.SpyInstance;
beforeEach(() => androidAsks.mockReset().mockResolvedValue({ permission: 'granted' }));

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

test('leaves the radio alone until it is needed', () => {
  expect(startedAtLaunch).toBe(false);
});

test('reports a refused permission and a radio that is off', async () => {
  if (Platform.OS === 'android') androidAsks.mockResolvedValueOnce({ permission: 'denied' });
  else native.state.mockResolvedValueOnce('Unauthorized');
  expect(await findAdapters(adapters, jest.fn(), signal)).toBe('denied');
  native.state.mockResolvedValueOnce('PoweredOff');
  expect(await findAdapters(adapters, jest.fn(), signal)).toBe('off');
});

test('finds an adapter and stops searching', async () => {
  const search = new AbortController();
  const onChange = jest.fn(() => search.abort());
  await findAdapters(adapters, onChange, search.signal);
  await nextTurn();
  expect(onChange).toHaveBeenCalledWith([{ ...device, likely: true }]);
  expect(native.stopDeviceScan).toHaveBeenCalled();
});

test('reads a vehicle and disconnects', async () => {
  const onReading = jest.fn();
  const order = { device, readAt: '', signal, onStep: jest.fn(), onReading };
  expect(await readVehicle(adapters, order)).toBeNull();
  await nextTurn();
  expect(onReading.mock.lastCall[0].stored).toEqual({ codes: ['P2002'], extent: 'whole' });
  expect(native.cancelDeviceConnection).toHaveBeenCalledWith(device.id);
});

test('names a radio that was turned off after the search', async () => {
  const poweredOff = { errorCode: 102 };
  native.connectToDevice.mockRejectedValueOnce(new Error(JSON.stringify(poweredOff)));
  const order = { device, readAt: '', signal, onStep: jest.fn(), onReading: jest.fn() };
  expect(await readVehicle(adapters, order)).toBe('off');
});
