import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ReportPhoto } from '../../domain/report/finding';
import { usePhotoUri } from '../../hooks/usePhotos';
import type { CopySize } from '../../storage/photos/paths';
import { layout } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { MarkLayer } from './MarkLayer';

interface Props {
  photo: ReportPhoto;
  size: CopySize | 'original';
}

/** Covers its parent with the photo and its marks. The parent names it for screen readers. */
export function PhotoImage({ photo, size }: Props): ReactNode {
  const { data: uri, isError } = usePhotoUri(photo.id, size);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, layout.centered]}>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          style={size === 'original' ? styles.sharp : StyleSheet.absoluteFill}
        />
      )}
      {uri !== undefined && photo.marks.length > 0 && (
        <MarkLayer photo={photo} bold={size === 480} />
      )}
      {isError && <Icon name="image-broken-variant" color="fail" />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A phone decodes a picture at the size of its view, which would blur when zoomed.
  sharp: {
    position: 'absolute',
    left: '-100%',
    top: '-100%',
    width: '300%',
    height: '300%',
    transform: [{ scale: 1 / 3 }],
  },
});
