import xor from 'lodash/xor.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { sendBulkRequest } from '../../../actions/rotaTools/index.js';
import { writeShifts } from '../../../actions/scheduling/index.js';
import { useToast } from '../../../hooks/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Banner, Button, Page, Row, useDialog } from '../../../widgets/index.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { FillProposal } from './FillProposal.js';
import { RangeControls, toWeekRange } from './RangeControls.js';

/** Takes the route params `departmentId` and `weekStart`. */
export const FillShiftsPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatDateRange, getDepartmentName } = useShiftFormats();
  const { confirm, inform } = useDialog();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [range, setRange] = useState(() => toWeekRange(route.params));
  const [proposal, setProposal] = useState(null);
  const [excludedIds, setExcludedIds] = useState([]);

  const requestProposal = async () => {
    setProposal(await dispatch(sendBulkRequest('/shift-fills/preview', range)));
    setExcludedIds([]);
    // The controls may have been changed during the request.
    setRange(range);
  };

  const addShortfalls = async () => {
    const count = await dispatch(writeShifts('/shifts/open-shortfalls', range));
    if (count > 0) showToast(t('scheduling.draftsAdded', { count }));
    else await inform({ title: t('fill.noShortfalls'), message: t('fill.noShortfallsHint') });
  };

  if (!proposal) {
    return (
      <Page
        title={t('fill.title')}
        footer={
          <Button
            variant="filled"
            icon="wand-sparkles"
            label={t('fill.propose')}
            onPress={requestProposal}
          />
        }
      >
        <RangeControls range={range} onChange={setRange}>
          <Button icon="plus" label={t('fill.addShortfalls')} onPress={addShortfalls} />
        </RangeControls>
        <Banner tone="neutral" title={t('fill.introTitle')} message={t('fill.intro')} />
      </Page>
    );
  }

  const assignments = proposal.assignments.filter(({ shiftId }) => !excludedIds.includes(shiftId));
  const count = assignments.length;

  const applyProposal = async () => {
    const publishedCount = assignments.filter(({ draft }) => !draft).length;
    const question = {
      title: t('fill.publishedTitle', { count: publishedCount }),
      message: t('fill.publishedMessage'),
      confirmLabel: t('fill.assign'),
    };
    if (publishedCount > 0 && !(await confirm(question))) return;
    await dispatch(sendBulkRequest('/shift-fills', { assignments }));
    showToast(t('fill.done', { count }));
    navigation.goBack();
  };

  return (
    <Page
      title={t('fill.title')}
      subtitle={joinDetails(
        formatDateRange(range.from, range.to),
        getDepartmentName(range.departmentId)
      )}
      scroll={false}
      footer={
        <Row align="stretch">
          <Button
            label={t('rotaTools.startAgain')}
            grow={count === 0}
            onPress={() => setProposal(null)}
          />
          {count > 0 && (
            <Button
              grow
              variant="filled"
              label={t('fill.apply', { count })}
              onPress={applyProposal}
            />
          )}
        </Row>
      }
    >
      <FillProposal
        proposal={proposal}
        excludedIds={excludedIds}
        onToggle={shiftId => setExcludedIds(xor(excludedIds, [shiftId]))}
      />
    </Page>
  );
};
