import { IconAction } from './Button.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/** Steps through days, weeks or pay periods. `onStep` receives -1 or 1. */
export const PeriodPager = ({ label, previousLabel, nextLabel, hasNext = true, onStep }) => (
  <Row gap="none" justify="space-between">
    <IconAction
      icon="chevron-left"
      size={20}
      color="text"
      label={previousLabel}
      onPress={() => onStep(-1)}
    />
    <Text variant="strong" align="center">
      {label}
    </Text>
    <IconAction
      icon="chevron-right"
      size={20}
      color="text"
      label={nextLabel}
      disabled={!hasNext}
      onPress={() => onStep(1)}
    />
  </Row>
);
