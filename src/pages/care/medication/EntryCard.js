import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { needsReview, resolutionSchema } from '../../../../domain/care/medication/index.js';
import { isFutureTime } from '../../../../domain/index.js';
import { runRecordAction } from '../../../actions/index.js';
import { usePermission } from '../../../hooks/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Button, Card, Column, Form, Row, Tag, Text } from '../../../widgets/index.js';
import { useMarText } from './useMarText.js';

/** One record of a dose. A nurse resolves its flags here. Only the current one has `onCorrect`. */
export const EntryCard = ({ entry, isCorrecting, onCorrect }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { describeInstant, getUserName } = useMarText();
  const canResolve = usePermission('doses.review') && needsReview(entry);
  const [isResolving, setIsResolving] = useState(false);

  const { id, result, note, recordedAt, receivedAt, allergyConfirmedBy, resolvedBy } = entry;
  const isCorrected = entry.status === 'corrected';
  const resultText = t(result === 'due' ? 'mar.withdraw' : `mar.state.${result}`);
  const flagTone = needsReview(entry) ? 'danger' : 'neutral';
  const tags = [
    isCorrected && { label: t('mar.corrected') },
    entry.correctsId && { label: t('mar.correction') },
    entry.isUnsent && { label: t('mar.unsent'), tone: 'caution' },
    ...entry.flags.map(flag => ({ label: t(`mar.flag.${flag}`), tone: flagTone })),
  ].filter(Boolean);
  const captions = [
    t('mar.signedBy', { name: getUserName(entry.userId) }),
    receivedAt &&
      isFutureTime(receivedAt, recordedAt) &&
      t('mar.receivedAt', { time: describeInstant(receivedAt) }),
    allergyConfirmedBy && t('mar.allergyConfirmedBy', { name: getUserName(allergyConfirmedBy) }),
    resolvedBy &&
      t('mar.resolvedBy', { name: getUserName(resolvedBy), note: entry.resolutionNote }),
  ].filter(Boolean);

  return (
    <Card>
      <Column gap="none">
        <Text variant="strong" style={isCorrected && styles.corrected}>
          {joinDetails(resultText, result === 'given' && entry.dose, describeInstant(recordedAt))}
        </Text>
        {Boolean(note) && <Text>{note}</Text>}
        <Text variant="caption">{captions.join('\n')}</Text>
      </Column>
      {tags.length > 0 && (
        <Row wrap gap="xs">
          {tags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
      {canResolve && !isResolving && !isCorrecting && (
        <Button icon="flag" label={t('mar.review')} onPress={() => setIsResolving(true)} />
      )}
      {onCorrect && !isCorrecting && (
        <Button icon="pencil" label={t('mar.correct')} onPress={onCorrect} />
      )}
      {canResolve && isResolving && (
        <Form
          fields={[{ name: 'note', type: 'multiline', label: t('mar.resolutionNote') }]}
          schema={resolutionSchema}
          submitLabel={t('mar.resolve')}
          onSubmit={body => dispatch(runRecordAction('mar-entries', id, 'resolve', body))}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  corrected: { textDecorationLine: 'line-through' },
});
