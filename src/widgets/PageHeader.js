import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../globalStyles/index.js';
import { IconAction } from './Button.js';
import { Column, Row } from './Layout.js';
import { SyncIndicator, SyncNotice } from './Sync/index.js';
import { Text } from './Text.js';

export const PageHeader = ({ title, subtitle, actions, onBack }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="none" style={[styles.bar, onBack && styles.barWithBack]}>
        {onBack && (
          <IconAction
            icon="chevron-left"
            size={24}
            color="text"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <Column grow gap="none">
          <Text role="heading" variant="title" numberOfLines={1}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
        <SyncIndicator />
      </Row>
      <SyncNotice />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: COLORS.line, backgroundColor: COLORS.card },
  bar: { minHeight: 62, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  barWithBack: { paddingLeft: SPACING.xs },
});
