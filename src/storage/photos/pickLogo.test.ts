import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { testServices } from '../../../test/testStorage';
import { pickLogo } from './pickLogo';

function picking(bytes = 4) {
  const services = testServices();
  const picked = { uri: join(services.root, 'picked.png'), bytes };
  writeFileSync(picked.uri, 'logo');
  const library = { pick: jest.fn(async () => [picked]), release: jest.fn(async () => {}) };
  return { services, library, picked };
}

test('a logo is shrunk, held inline, and leaves no file', async () => {
  const { services, library, picked } = picking();
  expect(await pickLogo(services, library)).toEqual({
    base64: btoa('logo'),
    width: 400,
    height: 300,
  });
  expect(library.pick).toHaveBeenCalledWith({ single: true });
  expect(library.release).toHaveBeenCalledWith(picked);
  expect(await services.files.list('cache')).toEqual([]);
});

test('cancelling picks none', async () => {
  const { services, library } = picking();
  library.pick.mockResolvedValue([]);
  expect(await pickLogo(services, library)).toBeNull();
});

test.each([
  [50_000_001, 'at most 50 MB'],
  [4, 'could not be read as a picture'],
])('a bad file of %d bytes is refused: %s', async (bytes, message) => {
  const { services, library, picked } = picking(bytes);
  services.images.encode = () => Promise.reject(new Error('decode failed'));
  await expect(pickLogo(services, library)).rejects.toThrow(message);
  expect(library.release).toHaveBeenCalledWith(picked);
});
