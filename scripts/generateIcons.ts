/** Renders the app icons and the notification icon from src/assets/logo.svg. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const LOGO_PATH = 'src/assets/logo.svg';
const IOS_ICON_PATH = 'ios/Sprechzeit/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const SHAPES = {
  none: '',
  square: '<rect width="100" height="100" fill="url(#teal)"/>',
  circle: '<circle cx="50" cy="50" r="46" fill="url(#teal)"/>',
};

interface Icon {
  sizePixels: number;
  shape: keyof typeof SHAPES;
  /** The logo's share of the icon's width. */
  logoScale: number;
}

async function renderIcon({ sizePixels, shape, logoScale }: Icon): Promise<Buffer> {
  const background = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 100 100">
      <linearGradient id="teal" x2="0" y2="1">
        <stop stop-color="#23A2A4"/><stop offset="1" stop-color="#0B7375"/>
      </linearGradient>
      ${SHAPES[shape]}
    </svg>`;
  const logo = await sharp(LOGO_PATH)
    .resize(Math.round(sizePixels * logoScale))
    .toBuffer();
  return sharp(Buffer.from(background))
    .composite([{ input: logo }])
    .toBuffer();
}

async function writeAndroidIcon(resourcePath: string, icon: Icon): Promise<void> {
  const outputPath = path.join(ANDROID_RESOURCE_DIRECTORY, `${resourcePath}.png`);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(await renderIcon(icon)).toFile(outputPath);
}

async function generateIcons(): Promise<void> {
  const iosIcon = await renderIcon({ sizePixels: 1024, shape: 'square', logoScale: 0.72 });
  // The App Store refuses an icon with an alpha channel.
  await sharp(iosIcon).removeAlpha().toFile(IOS_ICON_PATH);

  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await writeAndroidIcon(`mipmap-${density}/ic_launcher`, {
      sizePixels: 48 * scale,
      shape: 'circle',
      logoScale: 0.62,
    });
    // Launchers mask an adaptive icon to as little as the central 66 of its 108 dp.
    await writeAndroidIcon(`mipmap-${density}/ic_launcher_foreground`, {
      sizePixels: 108 * scale,
      shape: 'none',
      logoScale: 0.46,
    });
    await writeAndroidIcon(`drawable-${density}/ic_notification`, {
      sizePixels: 24 * scale,
      shape: 'none',
      logoScale: 1,
    });
  }
}

void generateIcons();
