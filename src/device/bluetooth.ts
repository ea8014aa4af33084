import { PermissionsAndroid, Platform } from 'react-native';
import {
  type BleError,
  BleErrorCode,
  BleManager,
  type Characteristic,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import {
  type Adapters,
  type BluetoothProblem,
  BluetoothUnavailable,
  type Channel,
  whenAborted,
} from '../services/adapters';

const ANDROID_12 = 31;

const STATE_PROBLEMS: Partial<Record<State, BluetoothProblem>> = {
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const ERROR_PROBLEMS: Partial<Record<BleErrorCode, BluetoothProblem>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'location-off',
};

/** iOS asks by itself when the manager is created, and reports a refusal as a state. */
async function askPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  if (Object.values(answers).some((answer) => answer !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new BluetoothUnavailable('denied');
  }
}

/** The state stays unknown while the radio starts and while iOS shows its prompt. */
function settledState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

function explained(error: BleError): Error {
  const problem = ERROR_PROBLEMS[error.errorCode];
  return problem ? new BluetoothUnavailable(problem) : error;
}

function asChannel(characteristic: Characteristic): Channel {
  return {
    serviceUuid: characteristic.serviceUUID,
    uuid: characteristic.uuid,
    canNotify: characteristic.isNotifiable || characteristic.isIndicatable,
    canWrite: characteristic.isWritableWithResponse || characteristic.isWritableWithoutResponse,
    listen(onPacket) {
      // An error here also shows as a closed link or as silence, and those are handled.
      const subscription = characteristic.monitor((_error, changed) => {
        if (changed?.value) onPacket(atob(changed.value));
      });
      return () => subscription.remove();
    },
    write: (text) =>
      characteristic.isWritableWithResponse
        ? characteristic.writeWithResponse(btoa(text))
        : characteristic.writeWithoutResponse(btoa(text)),
  };
}

export function bluetoothAdapters(): Adapters {
  let created: BleManager | undefined;
  // Not before it is needed, or iOS would ask for Bluetooth at launch.
  const manager = (): BleManager => (created ??= new BleManager());

  return {
    async prepare() {
      await askPermission();
      const problem = STATE_PROBLEMS[await settledState(manager())];
      if (problem) throw new BluetoothUnavailable(problem);
    },

    async search(onFound, signal) {
      const failure = new Promise<never>((_resolve, reject) => {
        const fail = (error: BleError): void => reject(explained(error));
        // No service filter: many adapters do not advertise the service that they use.
        manager()
          .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
            const name = device?.localName ?? device?.name;
            if (error) fail(error);
            else if (device && name) onFound({ id: device.id, name });
          })
          .catch(fail);
      });
      await Promise.race([failure, whenAborted(signal)]).finally(() => manager().stopDeviceScan());
    },

    async connect(deviceId, signal) {
      const hungUp = whenAborted(signal);
      // It rejects when the link is already gone, which is the wanted result.
      const disconnect = (): Promise<unknown> =>
        manager()
          .cancelDeviceConnection(deviceId)
          .catch(() => undefined);
      void hungUp.then(disconnect);
      const device = await manager()
        .connectToDevice(deviceId)
        .catch((error: BleError) => Promise.reject(explained(error)));
      // Android starts to connect a moment late, and so can miss an early cancel.
      if (signal.aborted) await disconnect();
      // Only now: on Android, connecting first ends any link left over, and reports that.
      const dropped = new Promise<void>((resolve) => {
        const subscription = device.onDisconnected(() => resolve());
        void hungUp.then(() => subscription.remove());
      });
      await device.discoverAllServicesAndCharacteristics();
      const services = await device.services();
      const found = await Promise.all(services.map((service) => service.characteristics()));
      return { channels: found.flat().map(asChannel), closed: Promise.race([dropped, hungUp]) };
    },
  };
}
