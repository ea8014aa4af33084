import type { ReactNode } from 'react';
import type { Template } from '../../domain/templates/template';
import { IconDisc, ListRow } from '../ui/ListRow';
import { VEHICLE_ICONS } from './icons';
import { templateSize } from './templateSize';

interface Props {
  template: Template;
  /** Null leaves out the chevron. */
  endIcon?: null;
  onPress: (template: Template) => void;
}

export function TemplateRow({ template, endIcon, onPress }: Props): ReactNode {
  return (
    <ListRow
      title={template.name}
      detail={templateSize(template)}
      leading={<IconDisc icon={VEHICLE_ICONS[template.vehicleClass]} />}
      endIcon={endIcon}
      onPress={() => onPress(template)}
    />
  );
}
