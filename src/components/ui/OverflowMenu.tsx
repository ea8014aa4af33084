import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import type { ColorName } from '../../theme/colors';
import type { Tone } from '../../theme/tones';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconDisc, ListRow } from './ListRow';

export interface MenuOption {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface Props {
  title: string;
  options: MenuOption[];
  label?: string;
  color?: ColorName;
}

/** The three dots. Its options open as rows that a gloved thumb can hit. */
export function OverflowMenu({
  title,
  options,
  label = t('common.more'),
  color = 'onHeader',
}: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-vertical" color={color} label={label} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={title} onDismiss={() => setOpen(false)}>
          <View>
            {options.map((option) => (
              <ListRow
                key={option.label}
                title={option.label}
                leading={<IconDisc icon={option.icon} tone={option.tone} />}
                endIcon={null}
                onPress={() => {
                  setOpen(false);
                  option.onPress();
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
