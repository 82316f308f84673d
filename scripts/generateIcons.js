// Renders assets/icon.svg to the PNG files of both native projects.
import sharp from 'sharp';

import { COLORS } from '../src/globalStyles/index.js';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Wardlark/Images.xcassets';

// Android 8 and later use the adaptive vector icon instead.
const ANDROID_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const APP_STORE_SIZE = 1024;
const LAUNCH_LOGO_POINTS = 96;

const renderIcon = size => sharp('assets/icon.svg').resize(size, size);

for (const [density, size] of Object.entries(ANDROID_SIZES)) {
  await renderIcon(size).toFile(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`);
}

// iOS rounds the corners itself, and the App Store refuses an alpha channel.
await renderIcon(APP_STORE_SIZE)
  .flatten({ background: COLORS.accent })
  .toFile(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);

for (const scale of [2, 3]) {
  const path = `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
  await renderIcon(LAUNCH_LOGO_POINTS * scale).toFile(path);
}
