import { Image, StyleSheet, View } from 'react-native';

import { fetchThumbnail } from '../../../actions/chat/index.js';
import { COLORS, TOUCH_TARGET } from '../../../globalStyles/index.js';
import { Icon } from '../../../widgets/index.js';
import { useImageUri } from './useImageUri.js';

const PHOTO_MIME_PATTERN = /^image\/(jpeg|png|gif|webp)$/;
const ICONS_BY_MIME_TYPE = { audio: 'file-audio', video: 'file-video', image: 'file-image' };

/** The server decides from the bytes. Until then, the picker's label is the best guess. */
export const isPhoto = ({ file, mediaMime, attachment }) =>
  file ? PHOTO_MIME_PATTERN.test(mediaMime) : Boolean(attachment?.thumbnailUrl);

export const getFileIcon = ({ mediaMime }) =>
  ICONS_BY_MIME_TYPE[mediaMime.split('/')[0]] ?? 'file-text';

export const Thumbnail = ({ message, style }) => {
  const { uri, error } = useImageUri(message, fetchThumbnail);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri === null ? (
        <Icon name={error ? 'image-off' : 'image'} size={24} color="softText" />
      ) : (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

/** A small square for a list: a photo's thumbnail, or any other file's icon. */
export const FilePreview = ({ message }) =>
  isPhoto(message) ? (
    <Thumbnail message={message} style={styles.square} />
  ) : (
    <View style={[styles.frame, styles.square]}>
      <Icon name={getFileIcon(message)} size={22} />
    </View>
  );

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: COLORS.band,
  },
  square: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
