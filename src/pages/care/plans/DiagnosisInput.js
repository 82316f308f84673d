import once from 'lodash/once.js';
import { Suspense, use, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createDiagnosisIndex, searchDiagnoses } from '../../../../domain/care/index.js';
import {
  Button,
  Column,
  EmptyState,
  LoadState,
  SearchField,
  Sheet,
  Table,
  TextField,
} from '../../../widgets/index.js';

// The list is evaluated and indexed on the first lookup, not when the app starts.
const loadDiagnosisIndex = once(async () => {
  const { default: rows } = await import('../../../../domain/care/diagnoses.json');
  return createDiagnosisIndex(rows);
});

const DiagnosisResults = ({ searchText, onSelect }) => {
  const { t } = useTranslation();
  const index = use(loadDiagnosisIndex());
  const rows = useMemo(
    () => searchDiagnoses(index, searchText).map(match => ({ ...match, id: match.code })),
    [index, searchText]
  );

  return (
    <Table
      scroll
      columns={[
        {
          key: 'code',
          title: t('diagnoses.code'),
          width: 80,
          isStrong: true,
          render: row => row.code,
        },
        { key: 'title', title: t('carePlans.diagnosis'), render: row => row.title },
      ]}
      rows={rows}
      onRowPress={onSelect}
      empty={
        <EmptyState
          icon="search"
          title={t('common.noMatches')}
          message={t('diagnoses.noMatchesHint')}
        />
      }
    />
  );
};

const DiagnosisSheet = ({ onSelect, onClose }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  return (
    <Sheet
      title={t('diagnoses.lookUp')}
      subtitle={t('diagnoses.credit')}
      scroll={false}
      onClose={onClose}
    >
      <SearchField
        autoFocus
        label={t('diagnoses.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <Suspense fallback={<LoadState isLoading />}>
        <DiagnosisResults searchText={deferredSearchText} onSelect={onSelect} />
      </Suspense>
    </Sheet>
  );
};

/** A Form input for the diagnosis title. A lookup also sets the form's `diagnosisCode`. */
export const DiagnosisInput = ({ field, value, onChange, hasError }) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleSelect = ({ code, title }) => {
    onChange(title);
    field.setValue('diagnosisCode', code);
    setIsSheetOpen(false);
  };

  return (
    <Column gap="sm">
      <TextField
        multiline
        label={field.label}
        value={value}
        hasError={hasError}
        onChangeText={onChange}
      />
      <Button icon="search" label={t('diagnoses.lookUp')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <DiagnosisSheet onSelect={handleSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
};
