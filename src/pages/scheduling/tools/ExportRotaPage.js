import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { openDocument } from '../../../actions/index.js';
import { Button, Card, Page, SwitchInput, Text } from '../../../widgets/index.js';
import { RangeControls, toWeekRange } from './RangeControls.js';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

/** Takes the route params `departmentId` and `weekStart`. */
export const ExportRotaPage = ({ route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [range, setRange] = useState(() => toWeekRange(route.params));
  const [includeDrafts, setIncludeDrafts] = useState(false);

  const openExport = format =>
    dispatch(
      openDocument({
        path: `/rota-exports/${format}`,
        query: { ...range, includeDrafts },
        name: `rota-${range.from}.${format}`,
        mime: MIME_TYPES[format],
      })
    );

  return (
    <Page title={t('exportRota.title')}>
      <RangeControls range={range} onChange={setRange}>
        <SwitchInput
          field={{ label: t('exportRota.includeDrafts') }}
          value={includeDrafts}
          onChange={setIncludeDrafts}
        />
      </RangeControls>
      <Card title={t('exportRota.pdfTitle')}>
        <Text color="softText">{t('exportRota.pdfHint')}</Text>
        <Button
          variant="filled"
          icon="printer"
          label={t('exportRota.openPdf')}
          onPress={() => openExport('pdf')}
        />
      </Card>
      <Card title={t('exportRota.csvTitle')}>
        <Text color="softText">{t('exportRota.csvHint')}</Text>
        <Button icon="sheet" label={t('exportRota.openCsv')} onPress={() => openExport('csv')} />
      </Card>
    </Page>
  );
};
