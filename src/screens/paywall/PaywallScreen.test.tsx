import { fireEvent, render, screen } from '@testing-library/react-native';
import { startWith, testStorage } from '../../../test/testStorage';
import { App } from '../../App';
import type { Services } from '../../services';
import { writePlanFile } from '../../storage/plan/planFile';

test('a build with no billing stays locked, whatever is cached, and says so', async () => {
  const storage = await testStorage();
  await startWith(storage);
  await writePlanFile(storage.services.files, {
    entitlement: { active: true, product: 'lifetime', renewsAt: null, checkedAt: '2025-06-15' },
    hasSigned: false,
  });
  const services = {
    ...storage.services,
    connectivity: { isOnline: () => false, subscribe: () => () => undefined },
    billing: null,
  } as unknown as Services;

  const { unmount } = render(<App services={services} />);
  fireEvent.press(await screen.findByText('New'));
  fireEvent.press(await screen.findByText('Classic'));
  expect(await screen.findByText('Purchases are unavailable in this build')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Subscribe|Buy|Restore purchase)/)).toBeNull();
  expect(await storage.database.query('SELECT id FROM inspections')).toHaveLength(1);
  unmount();
});
