import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../components/ui/Dialog';
import { IconDisc, ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { formatBytes } from '../../domain/basics/text/bytes';
import { dotted } from '../../domain/basics/text/phrases';
import type { Exported, ExportedFile } from '../../exports/exporter';
import type { Destination } from '../../hooks/useExports';
import { t } from '../../i18n';

interface Props {
  exported: Exported;
  to: Destination;
  onChoose: (file: ExportedFile) => void;
  onDismiss: () => void;
}

/** Comes before the share sheet when there is something to know: damaged photos, or parts. */
export function HandOverDialog({ exported, to, onChoose, onDismiss }: Props): ReactNode {
  const { files, damaged } = exported;
  const notices = damaged.map(({ photo, damage }) => (
    <Notice
      key={photo.id}
      tone="advisory"
      icon="image-broken-variant"
      title={t('files.damagedPhoto', { number: photo.number, title: photo.subjectTitle })}
      detail={dotted(t(`finish.damage.${damage}`), photo.sectionTitle)}
    />
  ));

  const [first, ...otherParts] = files;
  if (first && otherParts.length === 0) {
    const onPress = (): void => {
      onDismiss();
      onChoose(first);
    };
    return (
      <Dialog
        title={t('files.damagedTitle', { count: damaged.length })}
        detail={t('files.damagedDetail')}
        action={{ label: t(`files.anyway.${to}`), onPress }}
        onDismiss={onDismiss}
      >
        {notices}
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('files.partsTitle', { count: files.length })}
      detail={t('files.partsDetail')}
      dismissLabel={t('common.done')}
      onDismiss={onDismiss}
    >
      {notices}
      <View>
        {files.map((file, index) => (
          <ListRow
            key={file.path}
            leading={<IconDisc icon="folder-zip-outline" />}
            title={t('files.part', { part: index + 1, total: files.length })}
            detail={formatBytes(file.bytes)}
            endIcon="export-variant"
            onPress={() => onChoose(file)}
          />
        ))}
      </View>
    </Dialog>
  );
}
