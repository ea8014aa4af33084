import { convertTemplate } from '../figures/units';
import type { Photo } from '../photos/photo';
import type { Settings } from '../settings/settings';
import type { Template } from '../templates/template';
import { type Entries, entryOrBlank } from './entries';

export interface Draft {
  status: 'draft';
  id: string;
  createdAt: string;
  /** Frozen at the start, in the units of that day. */
  template: Template;
  entries: Entries;
  /** In the order of taking. */
  photos: Photo[];
}

export function startDraft(
  id: string,
  createdAt: string,
  template: Template,
  settings: Settings,
): Draft {
  const { vehicleClass } = template;
  return {
    status: 'draft',
    id,
    createdAt,
    template: convertTemplate(template, settings.units),
    entries: {
      details: {
        ...entryOrBlank({}, 'details'),
        odometerUnit: settings.units === 'metric' || vehicleClass === 'import' ? 'km' : 'mi',
        treadUnit: vehicleClass === 'motorcycle' ? 'mm' : settings.treadUnit,
      },
    },
    photos: [],
  };
}
