import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { IMPORT_LIMITS } from '../../../../domain/scheduling/tools/limits.js';
import { deleteBatch } from '../../../actions/scheduling/index.js';
import { useFormats, useToast } from '../../../hooks/index.js';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Page,
  Row,
  Table,
  Text,
} from '../../../widgets/index.js';
import { Findings } from '../Findings.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { ExampleTable } from './ExampleTable.js';
import { ImportPage } from './ImportPage.js';
import { OutcomeTag } from './OutcomeTag.js';
import { DepartmentSelect } from './RangeControls.js';
import { useShiftColumn } from './useShiftColumn.js';

const RotaItemsTable = ({ items }) => {
  const { t } = useTranslation();
  const { getUserName, formatPosition } = useShiftFormats();

  const renderAssignee = ({ shift, outcome, warnings }) => (
    <>
      <Row wrap gap="xs">
        <Text>{shift.assigneeId ? getUserName(shift.assigneeId) : t('scheduling.openShift')}</Text>
        <OutcomeTag outcome={outcome} />
      </Row>
      <Text variant="caption">{formatPosition(shift)}</Text>
      <Findings check={{ warnings }} />
    </>
  );
  const columns = [
    useShiftColumn(),
    { key: 'name', title: t('common.name'), render: renderAssignee },
  ];
  return <Table scroll columns={columns} rows={items.map(item => ({ ...item, ...item.shift }))} />;
};

/** The route's `departmentId` is the default for rows that name no department. */
export const ImportRotaPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [departmentId, setDepartmentId] = useState(route.params.departmentId);
  const [result, setResult] = useState(null);
  const formatPeriod = ({ from, to }) => ({
    from: formatDate(from, 'full'),
    to: formatDate(to, 'full'),
  });

  const describeConfirmation = preview => {
    const warningCount = preview.items.filter(({ warnings }) => warnings.length > 0).length;
    return [
      t('importRota.confirm', { count: preview.counts.added, ...formatPeriod(preview) }),
      warningCount > 0 && t('importRota.confirmWarnings', { count: warningCount }),
    ];
  };

  const undoImport = async () => {
    await dispatch(deleteBatch(result.batchId));
    showToast(t('importRota.undone'));
    setResult(null);
  };

  if (result) {
    const footer = <Button variant="filled" label={t('common.done')} onPress={navigation.goBack} />;
    return (
      <Page title={t('importRota.title')} footer={footer}>
        <Card>
          <EmptyState
            icon="calendar-check"
            title={t('importRota.done', { count: result.added })}
            message={t('importRota.doneHint', formatPeriod(result))}
            action={{ icon: 'undo-2', label: t('importRota.undo'), onPress: undoImport }}
          />
        </Card>
      </Page>
    );
  }

  return (
    <ImportPage
      title={t('importRota.title')}
      path="/rota-imports"
      bodyFields={{ departmentId }}
      itemsLabel={t('rotaTools.shifts')}
      ItemsTable={RotaItemsTable}
      describeConfirmation={describeConfirmation}
      onImported={setResult}
    >
      <Banner
        tone="neutral"
        icon="sheet"
        title={t('importRota.introTitle')}
        message={t('importRota.intro')}
      />
      <DepartmentSelect value={departmentId} onChange={setDepartmentId} />
      <ExampleTable title={t('importRota.gridTitle')} text={t('importRota.grid')} />
      <ExampleTable title={t('importRota.listTitle')} text={t('importRota.list')} />
      <Text variant="caption">{t('importRota.limits', IMPORT_LIMITS)}</Text>
    </ImportPage>
  );
};
