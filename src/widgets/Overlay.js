// iOS presents one native modal reliably: a second one may never show, or never close. So only
// the outermost sheet is a Modal, and nested sheets, dialogs and toasts are views inside it.
import omit from 'lodash/omit.js';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

const RootContext = createContext(null);
const TopLayerContext = createContext(null);
const NestedLayersContext = createContext(null);

const ORIENTATIONS = ['portrait', 'landscape'];

/** Hides its content from screen readers while something is drawn over it. */
const Layer = ({ isCovered, children }) => (
  <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
    {children}
  </View>
);

/** Draws the nodes `dialog` and `toast` over everything: over the open sheet, or over the app. */
export const OverlayRoot = ({ dialog, toast, children }) => {
  const [modalCount, setModalCount] = useState(0);
  const [root] = useState(() => ({ setModalCount, backHandlers: new Set() }));
  const topLayer = useMemo(() => ({ dialog, toast, modalCount }), [dialog, toast, modalCount]);

  return (
    <RootContext value={root}>
      <TopLayerContext value={topLayer}>
        <Layer isCovered={modalCount === 0 && Boolean(dialog)}>{children}</Layer>
        {modalCount === 0 && dialog}
        {modalCount === 0 && toast}
      </TopLayerContext>
    </RootContext>
  );
};

export const useIsOverlayOpen = () => useContext(TopLayerContext).modalCount > 0;

/** Gives Android's back button to the newest overlay, and closes a keyboard that could cover it. */
export const useOverlayFocus = onBack => {
  const { backHandlers } = useContext(RootContext);
  const callOnBack = useEffectEvent(onBack);

  useEffect(() => {
    const handleBack = () => {
      callOnBack();
      return true;
    };
    Keyboard.dismiss();
    backHandlers.add(handleBack);
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', handleBack)
        : null;
    return () => {
      backHandlers.delete(handleBack);
      subscription?.remove();
    };
  }, [backHandlers]);
};

const NativeOverlay = ({ label, children }) => {
  const { setModalCount, backHandlers } = useContext(RootContext);
  const { dialog, toast } = useContext(TopLayerContext);
  const [nestedLayers, setNestedLayers] = useState({});
  const layers = Object.entries({ base: children, ...nestedLayers });

  useLayoutEffect(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [setModalCount]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      // A Modal receives the back button in place of BackHandler.
      onRequestClose={() => [...backHandlers].at(-1)()}
    >
      <NestedLayersContext value={setNestedLayers}>
        {layers.map(([id, content], index) => (
          <Layer key={id} isCovered={index < layers.length - 1 || Boolean(dialog)}>
            {content}
          </Layer>
        ))}
      </NestedLayersContext>
      {dialog}
      {toast}
    </Modal>
  );
};

const NestedOverlay = ({ children }) => {
  const setNestedLayers = useContext(NestedLayersContext);
  const id = useId();

  useLayoutEffect(() => {
    setNestedLayers(layers => ({ ...layers, [id]: children }));
  }, [setNestedLayers, id, children]);
  useLayoutEffect(() => () => setNestedLayers(layers => omit(layers, id)), [setNestedLayers, id]);
  return null;
};

/**
 * Covers the screen while it is rendered. Its content calls useOverlayFocus. A nested overlay
 * receives props one render late, so a TextInput's state belongs inside its content.
 */
export const Overlay = props =>
  useContext(NestedLayersContext) ? <NestedOverlay {...props} /> : <NativeOverlay {...props} />;
