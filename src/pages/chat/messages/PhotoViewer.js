import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fetchMedia, fetchThumbnail } from '../../../actions/chat/index.js';
import { COLORS, SPACING } from '../../../globalStyles/index.js';
import {
  Banner,
  Column,
  IconAction,
  Overlay,
  Row,
  Text,
  useOverlayFocus,
} from '../../../widgets/index.js';
import { useChatFormats } from '../useChatFormats.js';
import { useImageUri } from './useImageUri.js';
import { applyTouchMove, INITIAL_ZOOM, measureTouches } from './zoom.js';

const BUTTON_ZOOM = { ...INITIAL_ZOOM, scale: 2.5 };

const ZoomableImage = ({ uri, label, zoom, setZoom }) => {
  const size = useWindowDimensions();
  const touchesRef = useRef(null);
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

  const handleMove = ({ nativeEvent }) => {
    const [previous, current] = [touchesRef.current, measureTouches(nativeEvent.touches)];
    touchesRef.current = current;
    setZoom(previousZoom => applyTouchMove(previousZoom, previous, current, size));
  };
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => {
        touchesRef.current = null;
      }}
      onResponderMove={handleMove}
      style={styles.stage}
    >
      <Image
        accessible
        role="img"
        accessibilityLabel={label}
        source={{ uri }}
        resizeMode="contain"
        style={[styles.fill, { transform }]}
      />
    </View>
  );
};

const ViewerContent = ({ message, onClose }) => {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { formatFileDetail, formatError } = useChatFormats();
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const original = useImageUri(message, fetchMedia);
  const thumbnail = useImageUri(message, fetchThumbnail);
  const uri = original.uri ?? thumbnail.uri;
  const { attachment } = message;
  const isZoomed = zoom.scale > 1;
  useOverlayFocus(onClose);

  return (
    <View style={styles.viewer}>
      <Row
        gap="none"
        style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <Column grow gap="none" style={styles.title}>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {attachment.name}
          </Text>
          <Text variant="caption">{formatFileDetail(message)}</Text>
        </Column>
        {!original.uri && !original.error && (
          <ActivityIndicator accessibilityLabel={t('common.loading')} color={COLORS.accent} />
        )}
        <IconAction
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          label={isZoomed ? t('chat.zoomOut') : t('chat.zoomIn')}
          onPress={() => setZoom(isZoomed ? INITIAL_ZOOM : BUTTON_ZOOM)}
        />
        <IconAction icon="x" label={t('common.close')} onPress={onClose} />
      </Row>
      {uri !== null && (
        <ZoomableImage uri={uri} label={attachment.name} zoom={zoom} setZoom={setZoom} />
      )}
      <Column style={[styles.footer, { marginBottom: bottom }]}>
        {original.error && <Banner tone="caution" message={formatError(original.error)} />}
        {Boolean(message.body) && (
          <Text color="inverseText" align="center" numberOfLines={4}>
            {message.body}
          </Text>
        )}
      </Column>
    </View>
  );
};

/** A photo over the whole screen. Its thumbnail shows until the original has been fetched. */
export const PhotoViewer = ({ message, onClose }) => (
  <Overlay label={message.attachment.name}>
    <ViewerContent message={message} onClose={onClose} />
  </Overlay>
);

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.text },
  header: { backgroundColor: COLORS.card },
  title: { paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
  stage: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  footer: { padding: SPACING.md },
});
