import { useTranslation } from 'react-i18next';

import { FREQUENCIES } from '../../../../domain/care/index.js';
import { generateId } from '../../../utilities/index.js';
import {
  Button,
  Column,
  IconAction,
  Row,
  SegmentedControl,
  TextField,
} from '../../../widgets/index.js';

export const createBlankIntervention = () => ({ id: generateId(), text: '', frequency: 'daily' });

/** A Form input whose `value` is a list of `{ id, text, frequency }`. */
export const InterventionsInput = ({ value, onChange, hasError }) => {
  const { t } = useTranslation();
  const options = FREQUENCIES.map(frequency => ({
    value: frequency,
    label: t(`interventions.frequency.${frequency}`),
  }));

  const updateItem = (id, changes) =>
    onChange(value.map(item => (item.id === id ? { ...item, ...changes } : item)));

  const renderItem = (item, index) => {
    const label = t('interventions.item', { number: index + 1 });
    return (
      <Column key={item.id} gap="xs">
        <TextField
          multiline
          label={label}
          placeholder={t('interventions.placeholder')}
          value={item.text}
          hasError={hasError}
          onChangeText={text => updateItem(item.id, { text })}
          trailing={
            <IconAction
              icon="trash-2"
              size={18}
              label={t('form.removeItem', { label })}
              onPress={() => onChange(value.filter(({ id }) => id !== item.id))}
            />
          }
        />
        <SegmentedControl
          isInput
          label={t('interventions.itemFrequency', { number: index + 1 })}
          options={options}
          value={item.frequency}
          onChange={frequency => updateItem(item.id, { frequency })}
        />
      </Column>
    );
  };

  return (
    <Column gap="xs">
      <Column gap="lg">{value.map(renderItem)}</Column>
      <Row>
        <Button
          variant="plain"
          icon="plus"
          label={t('interventions.add')}
          onPress={() => onChange([...value, createBlankIntervention()])}
        />
      </Row>
    </Column>
  );
};
