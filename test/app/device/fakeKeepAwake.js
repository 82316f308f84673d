/** @sayem314/react-native-keep-awake, which sets one flag and keeps no reference count. */
export const createFakeKeepAwake = () => {
  let isActive = false;
  return {
    activateKeepAwake: () => {
      isActive = true;
    },
    deactivateKeepAwake: () => {
      isActive = false;
    },
    isKeepAwakeActive: () => isActive,
  };
};
