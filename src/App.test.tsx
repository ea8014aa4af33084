import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useEffect } from 'react';
import { simulatedRadio } from '../dev/adapter/radio';
import { SCENARIOS } from '../dev/adapter/scenarios';
import { phoneBilling } from '../dev/billing/phoneBilling';
import { sampleEdits } from '../dev/sample/sampleEdits';
import { settings } from '../test/drafts';
import { startWith, takePhoto, testStorage } from '../test/testStorage';
import { App } from './App';
import { sedan } from './domain/templates/starting/sedan';
import { inspectionScreens } from './navigation/inspectionScreens';
import { MainTabs } from './navigation/MainTabs';
import { settingsScreens } from './navigation/settingsScreens';
import { templateScreens } from './navigation/templateScreens';
import { useStorage } from './providers/services';
import { signInspection } from './storage/inspections/signInspection';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [{ granted: true }, jest.fn(), jest.fn()],
}));

/** Something that each screen must show. */
const LANDMARKS = {
  TemplatePicker: 'Starting templates',
  ExportList: 'Last 7 days',
  TemplateEditor: 'Engine bay',
  SectionEditor: 'Section weight',
  TrimTemplate: 'History',
  Inspector: 'Name',
  Business: 'Business name',
  About: /ML Kit/,
  Backup: 'Choose a folder',
  Restore: 'Choose a backup',
  Paywall: 'Lifetime',
  Vin: 'Check digit passes',
  Overview: 'Sections',
  VehicleDetails: 'Client',
  Section: 'Battery voltage at rest',
  FindItem: 'VIN plate',
  Tires: 'Low tread',
  Brakes: 'Right rear',
  Paint: 'Hood',
  Diagram: /^Undercarriage/,
  Codes: 'P0456',
  Questions: 'Is the mileage genuine?',
  Recalls: /^Source/,
  Camera: '1 photo',
  PhotoWalk: /Left front$/,
  Photo: /^Photo 1 of 1/,
  Markup: 'Arrow',
  MovePhoto: 'VIN plate',
  Finish: 'Recommendation',
  Exports: 'Share full report',
};
const DRAFT_ONLY = ['Vin', 'Camera', 'Markup', 'MovePhoto'];

function WithStorage({ onOpen }) {
  const storage = useStorage();
  useEffect(() => void onOpen(storage), [onOpen, storage]);
  return null;
}

/** The whole app over real SQLite, holding the sample inspection. */
async function withApp(status: 'draft' | 'signed', steps) {
  const errors = jest.spyOn(console, 'error').mockClear();
  let storage = await testStorage();
  const inspectionId = await startWith(storage, sampleEdits(storage.services.clock.now()), sedan);
  const subject = 'item:engine.restingVoltage';
  const photoId = await takePhoto(storage, inspectionId, subject);
  if (status === 'signed') await signInspection(storage, inspectionId, settings);
  await storage.close();

  const services = {
    ...storage.services,
    connectivity: { isOnline: () => true, subscribe: () => () => undefined },
    vehicleLookup: { decode: () => new Promise(() => {}), recalls: () => new Promise(() => {}) },
    adapters: simulatedRadio({ scenario: () => SCENARIOS.healthy, wait: async () => undefined }),
    systemSettings: { open: jest.fn() },
  };
  services.billing = phoneBilling(services);
  const app = (
    <App services={services}>
      <WithStorage onOpen={(opened) => (storage = opened)} />
    </App>
  );
  render(app);
  const remount = async () => {
    screen.unmount();
    render(app);
    await screen.findByText(/^2019 Honda Civic/);
    return storage;
  };
  try {
    await screen.findByText(/^2019 Honda Civic/);
    const { navigation } = screen.UNSAFE_getByType(MainTabs).props;
    const params = {
      inspectionId,
      photoId,
      subject,
      through: 'views',
      sectionId: 'engine-bay',
      templateId: 'copy',
      startingId: 'sedan',
    };
    const open = (name, more = {}) =>
      act(async () =>
        navigation.reset({
          routes: [navigation.getState().routes[0], { name, params: { ...params, ...more } }],
        }),
      );
    await steps({ open, storage, remount });
    expect(errors.mock.calls).toEqual([]);
  } finally {
    screen.unmount();
    await storage.close();
  }
}

async function expectEach(names: string[], open) {
  for (const name of names) {
    await open(name);
    expect([name, (await screen.findAllByText(LANDMARKS[name])).length > 0]).toEqual([name, true]);
  }
}

it('renders every screen of a draft', () =>
  withApp('draft', ({ open }) => expectEach(Object.keys(inspectionScreens), open)));

it('renders every screen of a signed inspection', () =>
  withApp('signed', ({ open }) =>
    expectEach(
      Object.keys(inspectionScreens).filter((name) => !DRAFT_ONLY.includes(name)),
      open,
    ),
  ));

it('renders the tabs and every screen outside an inspection', () =>
  withApp('draft', async ({ open }) => {
    fireEvent.press(screen.getByRole('tab', { name: /Templates/ }));
    expect(await screen.findByText('Motorcycle')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('tab', { name: /Settings/ }));
    expect(await screen.findByText('Tread unit')).toBeOnTheScreen();
    await expectEach(
      ['TemplatePicker', 'ExportList', ...Object.keys({ ...templateScreens, ...settingsScreens })],
      open,
    );
  }));

it('keeps its storage when the phone mounts it again, as after a change of font size', () =>
  withApp('draft', async ({ storage, remount }) => {
    expect((await remount()) === storage).toBe(true);
  }));

it('saves a figure typed on the pad of an item’s sheet', () =>
  withApp('draft', async ({ open, storage }) => {
    await open('Section', { sheet: 'item:engine.restingVoltage' });
    fireEvent.press(await screen.findByLabelText(/^Battery voltage at rest: /));
    for (const key of ['9', 'Decimal point', '5', 'Hide the number pad']) {
      await act(async () =>
        fireEvent.press(within(screen.getByLabelText('Number pad')).getByLabelText(key)),
      );
    }
    expect(await screen.findByText('2.90 V below the limit.')).toBeOnTheScreen();
    await act(() => storage.queue.flush());
    const [{ entry }] = await storage.database.query(
      "SELECT entry FROM entries WHERE key = 'item:engine.restingVoltage'",
    );
    expect(JSON.parse(entry).figures).toEqual([9.5]);
  }));
