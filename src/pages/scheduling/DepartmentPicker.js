import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { usePermission } from '../../hooks/index.js';
import { selectSignedInUser, selectDepartments } from '../../selectors/index.js';
import { Icon, OptionSheet, Row, Text, Touchable } from '../../widgets/index.js';

/** The props of DepartmentPicker. Without `initialId`, it starts at one of the user's own. */
export const useDepartmentChoice = (initialId = null) => {
  const { departmentIds } = useSelector(selectSignedInUser);
  const allDepartments = useSelector(selectDepartments);
  const [selectedId, onSelect] = useState(initialId);
  const ownDepartments = allDepartments.filter(({ id }) => departmentIds.includes(id));
  const departments = usePermission('shifts.manage') ? allDepartments : ownDepartments;
  const department =
    departments.find(({ id }) => id === selectedId) ?? ownDepartments[0] ?? departments[0];
  return { departments, department, onSelect };
};

export const DepartmentPicker = ({ departments, department, onSelect }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = (
    <Text variant="strong" numberOfLines={1}>
      {department.name}
    </Text>
  );
  if (departments.length === 1) return name;

  const handleSelect = id => {
    onSelect(id);
    setIsOpen(false);
  };

  return (
    <>
      <Touchable
        label={`${t('common.department')}: ${department.name}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Row gap="xs">
          {name}
          <Icon name="chevron-down" size={16} />
        </Row>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('common.department')}
          options={departments.map(each => ({ value: each.id, label: each.name }))}
          selectedValues={[department.id]}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
