import { Icon, Row, Text } from '../../widgets/index.js';
import { useShiftFormats } from './useShiftFormats.js';

/** One line that gives a check's blocks or, if it has none, its warnings. */
export const Findings = ({ check: { blocks = [], warnings = [] } = {} }) => {
  const { formatFindings } = useShiftFormats();
  const isBlocked = blocks.length > 0;
  if (!isBlocked && warnings.length === 0) return null;

  const color = isBlocked ? 'danger' : 'caution';
  return (
    <Row gap="xs">
      <Icon name={isBlocked ? 'ban' : 'triangle-alert'} size={14} color={color} />
      <Text variant="caption" color={color}>
        {formatFindings(isBlocked ? blocks : warnings)}
      </Text>
    </Row>
  );
};
