import { findShiftType } from '../../../../domain/scheduling/index.js';
import { ChipsInput } from '../../../widgets/index.js';

/** A Form input with no value of its own: it shows and sets `startTime` and `endTime`. */
export const ShiftTypeInput = ({ field }) => {
  const { shiftTypes, values, setValue } = field;
  const currentType = findShiftType(shiftTypes, values);

  const handleChange = selectedIds => {
    const type = shiftTypes.find(({ id }) => id === selectedIds.at(-1));
    setValue('startTime', type?.startTime);
    setValue('endTime', type?.endTime);
  };

  return (
    <ChipsInput
      field={{ ...field, options: shiftTypes.map(({ id, name }) => ({ value: id, label: name })) }}
      value={currentType ? [currentType.id] : []}
      onChange={handleChange}
    />
  );
};
