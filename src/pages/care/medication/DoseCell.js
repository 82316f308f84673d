import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { needsReview } from '../../../../domain/care/medication/index.js';
import { RADIUS, SPACING, TONES } from '../../../globalStyles/index.js';
import { useFormats } from '../../../hooks/index.js';
import { Text, Touchable } from '../../../widgets/index.js';
import { useMarText } from './useMarText.js';

/** One dose in the grid. It names its own amount when that differs from `rowAmount`. */
export const DoseCell = ({ dose, rowAmount, onPress }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const { label, tone } = useMarText().getDoseTag(dose);
  const isFlagged = dose.entries.some(needsReview);
  const { color, backgroundColor } = TONES[isFlagged ? 'danger' : tone];
  const time = dose.time ?? formatTime(dose.scheduledAt);
  const amount = (dose.entry ?? dose.terms).dose;
  const lines = [
    label,
    amount !== rowAmount && amount,
    dose.entries.some(entry => entry.isUnsent) && t('mar.unsent'),
    isFlagged && t('mar.toReview'),
  ].filter(Boolean);

  return (
    <Touchable
      label={[dose.order.drug, time, ...lines].join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor, borderColor: tone === 'accent' ? color : backgroundColor },
      ]}
    >
      <Text variant="strong">{time}</Text>
      <Text variant="label" align="center" style={{ color }}>
        {lines.join('\n')}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {
    minWidth: 72,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
