import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../../routes.js';
import { selectLowStockCount } from '../../selectors/supplies/index.js';
import { Tile } from '../../widgets/index.js';

export const LowStockTile = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(selectLowStockCount);

  return (
    <Tile
      icon="package"
      count={count}
      label={t('supplies.tile')}
      onPress={() => navigation.navigate(SCREENS.SUPPLIES, { filter: count > 0 ? 'low' : 'all' })}
    />
  );
};
