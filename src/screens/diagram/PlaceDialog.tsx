import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/ui/Dialog';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import type { DrawingId } from '../../domain/drawings/drawings';
import { type Place, placesOf } from '../../domain/drawings/places';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE } from '../../theme/layout';

interface Props {
  drawing: DrawingId;
  onChoose: (place: Place) => void;
  onClose: () => void;
}

/** Every panel and part as a full-size target, for gloves and for screen readers. */
export function PlaceDialog({ drawing, onChoose, onClose }: Props): ReactNode {
  return (
    <Dialog title={t('diagram.where')} onDismiss={onClose}>
      <View style={styles.grid}>
        {placesOf(drawing).map((place) => (
          <Touch
            key={place.name}
            edge="outline"
            style={[layout.centered, styles.place]}
            onPress={() => {
              onClose();
              onChoose(place);
            }}
          >
            <Text variant="bodyStrong" centered>
              {place.name}
            </Text>
          </Touch>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  place: {
    flexBasis: '45%',
    flexGrow: 1,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.field,
  },
});
