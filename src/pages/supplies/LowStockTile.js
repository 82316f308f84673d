import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../../routes.js';
import { selectIsLoaded } from '../../selectors/index.js';
import { selectLowStockCount } from '../../selectors/supplies/index.js';
import { Tile } from '../../widgets/index.js';

export const LowStockTile = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useSelector(state => selectIsLoaded(state, 'supply-items'));
  const count = useSelector(selectLowStockCount);

  return (
    <Tile
      icon="package"
      count={isLoaded ? count : '–'}
      label={t('supplies.tile')}
      onPress={() => navigation.navigate(SCREENS.SUPPLIES, { filter: count > 0 ? 'low' : 'all' })}
    />
  );
};
