import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePermission } from '../../../hooks/index.js';
import { selectSignedInUser } from '../../../selectors/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Card, Column, Icon, Row, Tag, Text } from '../../../widgets/index.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { CancelTimeOffButton, DecisionButtons, PartyButtons } from './RequestButtons.js';
import { RequestReview } from './RequestReview.js';
import { useRequestTexts } from './useRequestTexts.js';

const Consent = ({ request: { acceptedAt, targetUserId } }) => {
  const { t } = useTranslation();
  const name = useShiftFormats().getUserName(targetUserId);
  const isAsked = useSelector(selectSignedInUser).id === targetUserId;
  if (isAsked && !acceptedAt) return null;

  const color = acceptedAt ? 'good' : 'caution';
  const acceptedKey = isAsked ? 'scheduling.youAccepted' : 'scheduling.accepted';
  return (
    <Row gap="xs">
      <Icon name={acceptedAt ? 'circle-check' : 'hourglass'} size={14} color={color} />
      <Text variant="label" color={color}>
        {t(acceptedAt ? acceptedKey : 'scheduling.unanswered', { name })}
      </Text>
    </Row>
  );
};

const Outcome = ({ request: { closedReason, decidedBy, decidedAt, decisionNote } }) => {
  const { t } = useTranslation();
  const { getUserName, formatDateTime } = useShiftFormats();
  const cause = closedReason
    ? t(`scheduling.closedReason.${closedReason}`)
    : getUserName(decidedBy);
  return (
    <Column gap="none">
      <Text variant="caption">{joinDetails(cause, formatDateTime(decidedAt))}</Text>
      {Boolean(decisionNote) && <Text>{t('scheduling.quote', { note: decisionNote })}</Text>}
    </Column>
  );
};

/** A request, with all that the signed-in person needs to act on it. */
export const RequestCard = ({ request, isOnlyCard = false }) => {
  const { t } = useTranslation();
  const { formatPosition } = useShiftFormats();
  const { icon, title, subject, statusTag } = useRequestTexts(request);
  const canDecide = usePermission('requests.decide');
  const { status, type, shiftSummary, requestNote } = request;

  return (
    <Card role="group" aria-label={title}>
      <Row align="flex-start">
        <Icon name={icon} color={request.sick ? 'danger' : 'accent'} />
        <Column grow>
          <Text variant="strong">{title}</Text>
        </Column>
        <Tag {...statusTag} />
      </Row>
      <Column gap="none">
        <Text>{subject}</Text>
        {shiftSummary && <Text variant="caption">{formatPosition(shiftSummary)}</Text>}
      </Column>
      {Boolean(requestNote) && (
        <Text color="softText">{t('scheduling.quote', { note: requestNote })}</Text>
      )}
      {status === 'pending' ? (
        <>
          {type === 'swap' && <Consent request={request} />}
          <PartyButtons request={request} isOnlyCard={isOnlyCard && !canDecide} />
          {canDecide && (
            <RequestReview request={request}>
              <DecisionButtons request={request} isOnlyCard={isOnlyCard} />
            </RequestReview>
          )}
        </>
      ) : (
        <Outcome request={request} />
      )}
      <CancelTimeOffButton request={request} />
    </Card>
  );
};
