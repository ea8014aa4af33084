import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { buzz } from '../../components/haptics';
import { cardStyles } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import type { Product } from '../../domain/billing/plan';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';

interface Props {
  product: Product;
  chosen: boolean;
  disabled: boolean;
  onChoose: () => void;
}

export function PlanOption({ product, chosen, disabled, onChoose }: Props): ReactNode {
  const { id, price, period, pricePerWeek } = product;
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      ground={chosen ? 'primaryTint' : 'surface'}
      edge={chosen ? 'primary' : 'surface'}
      style={[cardStyles.card, layout.raised, layout.row, styles.option]}
      onPress={() => {
        buzz();
        onChoose();
      }}
    >
      <Icon
        name={chosen ? 'check-circle' : 'circle-outline'}
        color={chosen ? 'primary' : 'muted'}
      />
      <View style={layout.fill}>
        <Text variant="item">{t(`paywall.product.${id}`)}</Text>
        <Text variant="meta" color="muted">
          {pricePerWeek
            ? t('paywall.aboutPerWeek', { price: pricePerWeek })
            : t(`paywall.pitch.${id}`)}
        </Text>
      </View>
      <View style={styles.price}>
        <Text variant="item">{price}</Text>
        <Text variant="meta" color="muted">
          {t(`paywall.period.${period}`)}
        </Text>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACE.gutter, borderWidth: 2 },
  price: { alignItems: 'flex-end' },
});
