// Renders every icon, launch image and widget image of both native projects.
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const APP_CATALOG = 'ios/Tincture/Images.xcassets';
const WIDGET_CATALOG = 'ios/TinctureWidgets/Assets.xcassets';

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

const ICON_BOX = [0, 0, 1024, 1024];
// Android shows the central two thirds of adaptive icons and launch icons.
const PADDED_ICON_BOX = [-256, -256, 1536, 1536];
const NOTIFICATION_BOX = [172, 148, 720, 720];
const BOTTLE_BOX = [0, 0, 120, 160];

function listAndroidOutputs(resourceType, name, widthDp) {
  return Object.entries(ANDROID_SCALES).map(([density, scale]) => ({
    filePath: `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
    width: widthDp * scale,
  }));
}

function listIosOutputs(catalog, name, widthPoints) {
  return IOS_SCALES.map(scale => ({
    filePath: `${catalog}/${name}.imageset/${name}@${scale}x.png`,
    width: widthPoints * scale,
  }));
}

function listAppIconOutputs(appearance) {
  const filePath = `${APP_CATALOG}/AppIcon.appiconset/${appearance}.png`;
  return [{filePath, width: 1024}];
}

function listPreviewOutputs(name, width) {
  return [{filePath: `${ANDROID_RESOURCES}/drawable-nodpi/${name}.png`, width}];
}

const ICON_IMAGES = [
  {
    layerIds: ['background', 'mark'],
    viewBox: ICON_BOX,
    // App Store Connect rejects a primary icon that has an alpha channel.
    isOpaque: true,
    outputs: listAppIconOutputs('Light'),
  },
  {layerIds: ['mark'], viewBox: ICON_BOX, outputs: listAppIconOutputs('Dark')},
  {
    layerIds: ['monochrome-mark'],
    viewBox: ICON_BOX,
    isOpaque: true,
    outputs: listAppIconOutputs('Tinted'),
  },
  {
    layerIds: ['round-background', 'mark'],
    viewBox: ICON_BOX,
    outputs: listAndroidOutputs('mipmap', 'ic_launcher', 48),
  },
  {
    layerIds: ['background'],
    viewBox: PADDED_ICON_BOX,
    outputs: listAndroidOutputs('mipmap', 'ic_launcher_background', 108),
  },
  {
    layerIds: ['mark'],
    viewBox: PADDED_ICON_BOX,
    outputs: [
      ...listAndroidOutputs('mipmap', 'ic_launcher_foreground', 108),
      ...listAndroidOutputs('drawable', 'launch_mark', 288),
      ...listIosOutputs(APP_CATALOG, 'LaunchMark', 288),
    ],
  },
  {
    layerIds: ['monochrome-mark'],
    viewBox: PADDED_ICON_BOX,
    outputs: listAndroidOutputs('mipmap', 'ic_launcher_monochrome', 108),
  },
  {
    layerIds: ['monochrome-mark'],
    viewBox: NOTIFICATION_BOX,
    outputs: listAndroidOutputs('drawable', 'ic_notification', 24),
  },
];

const WIDGET_IMAGES = [
  ...['Liquid', 'Glass', 'Silhouette'].map(layerName => {
    const suffix = layerName.toLowerCase();
    return {
      layerIds: [`bottle-${suffix}`],
      viewBox: BOTTLE_BOX,
      outputs: [
        ...listAndroidOutputs('drawable', `widget_bottle_${suffix}`, 120),
        ...listIosOutputs(WIDGET_CATALOG, `Bottle${layerName}`, 120),
      ],
    };
  }),
  {
    layerIds: ['flame'],
    viewBox: [0, 0, 24, 24],
    outputs: listAndroidOutputs('drawable', 'widget_flame', 24),
  },
  {
    layerIds: ['daily-scent-preview'],
    viewBox: [0, 0, 320, 150],
    outputs: listPreviewOutputs('widget_daily_scent_preview', 960),
  },
  {
    layerIds: ['streak-preview'],
    viewBox: [0, 0, 150, 80],
    outputs: listPreviewOutputs('widget_streak_preview', 450),
  },
];

function composeSvg(sourceSvg, {layerIds, viewBox}, width) {
  const [, , boxWidth, boxHeight] = viewBox;
  const height = (width * boxHeight) / boxWidth;
  const layers = layerIds.map(layerId => `<use href="#${layerId}"/>`).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox.join(' ')}"><defs>${sourceSvg}</defs>${layers}</svg>`;
}

async function renderImages(sourcePath, images) {
  const sourceSvg = readFileSync(path.join(ROOT_DIRECTORY, sourcePath), 'utf8');
  for (const image of images) {
    for (const {filePath, width} of image.outputs) {
      const outputPath = path.join(ROOT_DIRECTORY, filePath);
      mkdirSync(path.dirname(outputPath), {recursive: true});
      await sharp(Buffer.from(composeSvg(sourceSvg, image, width)))
        .flatten(image.isOpaque ?? false)
        .png({compressionLevel: 9, adaptiveFiltering: true})
        .toFile(outputPath);
    }
  }
}

async function main() {
  await renderImages('assets/icon/icon.svg', ICON_IMAGES);
  await renderImages('assets/icon/widgets.svg', WIDGET_IMAGES);
}

main();
