import { common } from './common';
import { figures } from './figures';
import { files } from './files';
import { findings } from './findings';
import { finish } from './finish';
import { inspections } from './inspections';
import { overview } from './overview';
import { photos } from './photos';
import { section } from './section';
import { vehicle } from './vehicle';
import { vin } from './vin';

export const en = {
  common,
  figures,
  files,
  findings,
  finish,
  inspections,
  overview,
  photos,
  section,
  vehicle,
  vin,
};
