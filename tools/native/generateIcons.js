// Renders every launcher, notification and splash image from assets/icon.
import { colorsByScheme } from '@homeroll/common/designTokens';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const COLOR_SOURCE = 'assets/icon/prints.svg';
const MONOCHROME_SOURCE = 'assets/icon/prints-monochrome.svg';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Homeroll/Images.xcassets';
const TRANSPARENT = '#00000000';
const SVG_DENSITY_DPI = 600;

const SCALES_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

// Each artworkSize is the diameter that the platform's mask leaves visible.
const ADAPTIVE_LAYER = { canvasSize: 108, artworkSize: 66 };
const SPLASH_LOGO = { canvasSize: 288, artworkSize: 192 };
const IOS_ICON = { canvasSize: 1024, artworkSize: 980 };

async function renderImage(
  outputPath,
  { source = COLOR_SOURCE, canvasSize, artworkSize, scale = 1, background },
) {
  const artwork = await sharp(source, { density: SVG_DENSITY_DPI })
    .resize(Math.round(artworkSize * scale))
    .toBuffer();
  const size = canvasSize * scale;
  const canvas = sharp({
    create: {
      width: size,
      height: size,
      channels: 4,
      background: background ?? TRANSPARENT,
    },
  }).composite([{ input: artwork }]);

  await mkdir(dirname(outputPath), { recursive: true });
  // The App Store refuses an opaque icon that has an alpha channel.
  await (background ? canvas.removeAlpha() : canvas)
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

async function renderAndroidImages(density, scale) {
  const mipmapDirectory = `${ANDROID_DIRECTORY}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_DIRECTORY}/drawable-${density}`;
  await renderImage(`${mipmapDirectory}/ic_launcher.png`, {
    canvasSize: 48,
    artworkSize: 46,
    scale,
    background: colorsByScheme.light.primary,
  });
  await renderImage(`${mipmapDirectory}/ic_launcher_foreground.png`, {
    ...ADAPTIVE_LAYER,
    scale,
  });
  await renderImage(`${mipmapDirectory}/ic_launcher_monochrome.png`, {
    ...ADAPTIVE_LAYER,
    source: MONOCHROME_SOURCE,
    scale,
  });
  await renderImage(`${drawableDirectory}/ic_notification.png`, {
    source: MONOCHROME_SOURCE,
    canvasSize: 24,
    artworkSize: 24,
    scale,
  });
  await renderImage(`${drawableDirectory}/splash_logo.png`, {
    ...SPLASH_LOGO,
    scale,
  });
}

async function renderIosImages() {
  await renderImage(`${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`, {
    ...IOS_ICON,
    background: colorsByScheme.light.primary,
  });
  // iOS draws its own background behind the dark icon.
  await renderImage(
    `${IOS_DIRECTORY}/AppIcon.appiconset/icon-dark.png`,
    IOS_ICON,
  );
  for (const scale of [2, 3]) {
    await renderImage(
      `${IOS_DIRECTORY}/SplashLogo.imageset/logo@${scale}x.png`,
      { ...SPLASH_LOGO, scale },
    );
  }
}

for (const [density, scale] of Object.entries(SCALES_BY_DENSITY)) {
  await renderAndroidImages(density, scale);
}
await renderIosImages();
