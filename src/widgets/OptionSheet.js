import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { filterBySearch } from '../utilities/index.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { EmptyState, NoMatches } from './EmptyState.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { RowList } from './RowList.js';
import { Sheet } from './Sheet.js';
import { SearchField } from './TextField.js';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

const OptionRow = ({ option, index, isSelected, isMultiple, onSelect }) => {
  const [onIcon, offIcon] = isMultiple ? ['square-check', 'square'] : ['circle-dot', 'circle'];
  return (
    <ListRow
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.detail}
      index={index}
      leading={
        <Icon name={isSelected ? onIcon : offIcon} color={isSelected ? 'accent' : 'softText'} />
      }
      chevron={false}
      onPress={() => onSelect(option.value)}
    />
  );
};

const SearchableOptions = ({ options, renderOption }) => {
  const [searchText, setSearchText] = useState('');
  const matches = filterBySearch(
    options,
    searchText,
    ({ label, detail = '' }) => `${label} ${detail}`
  );

  return (
    <>
      <SearchField value={searchText} onChange={setSearchText} />
      <Card padded={false} style={styles.list}>
        <RowList
          rows={matches}
          renderRow={renderOption}
          keyExtractor={option => String(option.value)}
          ListEmptyComponent={NoMatches}
        />
      </Card>
    </>
  );
};

/** Chooses from `{ value, label, detail }` options. A long list can be searched. */
export const OptionSheet = ({
  title,
  options,
  selectedValues = [],
  isMultiple = false,
  onSelect,
  onClose,
}) => {
  const { t } = useTranslation();
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  const renderOption = (option, index) => (
    <OptionRow
      key={option.value}
      option={option}
      index={index}
      isSelected={selectedValues.includes(option.value)}
      isMultiple={isMultiple}
      onSelect={onSelect}
    />
  );

  return (
    <Sheet
      title={title}
      scroll={!isSearchable}
      onClose={onClose}
      footer={isMultiple && <Button variant="filled" label={t('common.done')} onPress={onClose} />}
    >
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <Card padded={false}>
          {options.length === 0 ? (
            <EmptyState title={t('form.noOptions')} />
          ) : (
            options.map(renderOption)
          )}
        </Card>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
});
