import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchDiagnoses } from '../../../../domain/care/index.js';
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
import { getDiagnosisIndex } from './diagnosisIndex.js';

const DiagnosisResults = ({ searchText, onSelect }) => {
  const { t } = useTranslation();
  const rows = useMemo(
    () =>
      searchDiagnoses(getDiagnosisIndex(), searchText).map(match => ({ ...match, id: match.code })),
    [searchText]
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
  // Null on the first render, so that the sheet opens before the index is built.
  const deferredSearchText = useDeferredValue(searchText, null);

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
      <LoadState isLoading={deferredSearchText === null}>
        <DiagnosisResults searchText={deferredSearchText} onSelect={onSelect} />
      </LoadState>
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
