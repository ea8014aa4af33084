import { backUp, restore } from '../../test/backups';
import { readyToSign, settings } from '../../test/drafts';
import { startWith, testStorage } from '../../test/testStorage';
import { reportOf } from '../domain/record/inspection';
import { STANDARD_TERMS } from '../domain/settings/business';
import { signInspection } from '../storage/inspections/signInspection';
import type { Storage } from '../storage/storage';

const THEN = {
  name: 'First Auto',
  phone: '(614) 555-0142',
  email: 'first@example.com',
  terms: STANDARD_TERMS,
  logo: { base64: btoa('first'), width: 400, height: 200 },
};
const NOW = {
  name: 'Second Auto',
  phone: '',
  email: '',
  terms: '',
  logo: { ...THEN.logo, base64: btoa('second') },
};

async function businessOn({ inspections, preferences }: Storage, id: string) {
  return reportOf((await inspections.open(id))!, preferences.getState().settings).business;
}

test('a draft follows the business and a signed report keeps its own, on a new phone too', async () => {
  const phone = await testStorage();
  const [signed, draft] = [await startWith(phone, [readyToSign]), await startWith(phone)];
  await signInspection(phone, signed, {
    ...settings,
    businessName: THEN.name,
    businessPhone: THEN.phone,
    businessEmail: THEN.email,
    businessLogo: THEN.logo,
  });
  phone.preferences.setState({
    settings: { ...settings, businessName: NOW.name, businessTerms: '', businessLogo: NOW.logo },
  });
  const newPhone = await restore(await testStorage(), await backUp(phone));

  for (const storage of [phone, newPhone]) {
    expect(await businessOn(storage, signed)).toEqual(THEN);
    expect(await businessOn(storage, draft)).toEqual(NOW);
  }
});
