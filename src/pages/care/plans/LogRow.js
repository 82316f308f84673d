import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLogStatus } from '../../../../domain/care/index.js';
import { useFormats, useRecord } from '../../../hooks/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Column, Row, Text } from '../../../widgets/index.js';
import { InterventionTags } from './InterventionTags.js';

/** One intervention log: its time, author, note, flags and outcome. */
export const LogRow = ({ log, title = log.interventionText }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const author = useRecord('users', log.userId);

  return (
    <Row align="flex-start" style={styles.row}>
      <Column grow gap="none">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{joinDetails(formatDateTime(log.at), author?.name)}</Text>
        {Boolean(log.note) && <Text>{log.note}</Text>}
        {log.flags.map(flag => (
          <Text key={flag} variant="caption" color="caution">
            {t(`interventions.flag.${flag}`, { time: formatDateTime(log.receivedAt) })}
          </Text>
        ))}
      </Column>
      <InterventionTags status={getLogStatus(log)} log={log} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch' },
});
