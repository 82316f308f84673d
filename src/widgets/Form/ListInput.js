import { useTranslation } from 'react-i18next';

import { Button, IconAction } from '../Button.js';
import { Column, Row } from '../Layout.js';

/** A list of values, each edited by `ItemInput`. The field has `itemLabel` and `addLabel`. */
export const ListInput = ({ field, value, onChange, hasError, ItemInput }) => {
  const { t } = useTranslation();
  const items = value.length > 0 ? value : [''];

  const replaceItem = (index, next) =>
    onChange(items.map((item, each) => (each === index ? next : item)));
  const removeItem = index => onChange(items.filter((item, each) => each !== index));

  return (
    <Column gap="xs">
      {items.map((item, index) => {
        const label = `${field.itemLabel} ${index + 1}`;
        return (
          <Row key={label} gap="none" align="flex-start">
            <Column grow>
              <ItemInput
                field={{ ...field, label }}
                value={item}
                hasError={hasError}
                onChange={next => replaceItem(index, next)}
              />
            </Column>
            {items.length > 1 && (
              <IconAction
                icon="trash-2"
                size={18}
                label={t('form.removeItem', { label })}
                onPress={() => removeItem(index)}
              />
            )}
          </Row>
        );
      })}
      <Row>
        <Button
          variant="plain"
          icon="plus"
          label={field.addLabel}
          onPress={() => onChange([...items, ''])}
        />
      </Row>
    </Column>
  );
};
