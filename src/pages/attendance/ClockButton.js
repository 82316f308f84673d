import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { isOverdueEntry } from '../../../domain/attendance/index.js';
import { SPACING } from '../../globalStyles/index.js';
import { useFormats } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectOpenEntry } from '../../selectors/attendance/index.js';
import { selectNow } from '../../selectors/index.js';
import { Icon, Text, Touchable } from '../../widgets/index.js';
import { PunchButton } from './PunchButton.js';

/** Home's punch button, over a link to the Clock page that states whether one is clocked in. */
export const ClockButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormats();
  const now = useSelector(selectNow);
  const openEntry = useSelector(selectOpenEntry);

  return (
    <>
      <PunchButton />
      <Touchable onPress={() => navigation.navigate(SCREENS.CLOCK)} style={styles.link}>
        <Text variant="caption">
          {openEntry && !isOverdueEntry(openEntry, now)
            ? t('clock.inSince', { time: formatTime(openEntry.clockIn) })
            : t('clock.todaysEntries')}
        </Text>
        <Icon name="chevron-right" size={16} color="softText" />
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  // The touch target extends into the card's gap and padding.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
});
