import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { WIDE_LAYOUT_WIDTH } from '../globalStyles/index.js';

export const DeviceContext = createContext(null);

export const useDevice = () => useContext(DeviceContext);

export const useIsWideLayout = () => useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
