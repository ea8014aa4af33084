import { backup } from './backup';
import { brakes } from './brakes';
import { codes } from './codes';
import { common } from './common';
import { corrections } from './corrections';
import { damage } from './damage';
import { diagram } from './diagram';
import { facts } from './facts';
import { figures } from './figures';
import { files } from './files';
import { findings } from './findings';
import { finish } from './finish';
import { front } from './front';
import { inspections } from './inspections';
import { listExport } from './listExport';
import { markup } from './markup';
import { overview } from './overview';
import { paint } from './paint';
import { paywall } from './paywall';
import { photos } from './photos';
import { questions } from './questions';
import { recalls } from './recalls';
import { report } from './report';
import { section } from './section';
import { settings } from './settings';
import { templates } from './templates';
import { tires } from './tires';
import { vehicle } from './vehicle';
import { vin } from './vin';

export const en = {
  backup,
  brakes,
  codes,
  common,
  corrections,
  damage,
  diagram,
  facts,
  figures,
  files,
  findings,
  finish,
  front,
  inspections,
  listExport,
  markup,
  overview,
  paint,
  paywall,
  photos,
  questions,
  recalls,
  report,
  section,
  settings,
  templates,
  tires,
  vehicle,
  vin,
};
