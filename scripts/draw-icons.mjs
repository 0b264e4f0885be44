// Draws the app's mark, a shop with a delivery arrow, for browsers, Android and iOS.
import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { appDir } from './expo.mjs';

const brand = '#0b5fcc';

// On Android's 108-unit canvas, inside the circle that every launcher shows.
const awning =
  'M37,33h34l6,13a5.75,5.75 0 0 1 -11.5,0a5.75,5.75 0 0 1 -11.5,0a5.75,5.75 0 0 1 -11.5,0a5.75,5.75 0 0 1 -11.5,0z';
const shop = 'M35,55h38v17a3,3 0 0 1 -3,3h-32a3,3 0 0 1 -3,-3z';
const arrow = 'M44,62.75h11v-4.25l9,6.5l-9,6.5v-4.25h-11z';
const mark = awning + shop + arrow;

const svg = (viewBox, ground = '') =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${ground}<path fill="#fff" fill-rule="evenodd" d="${mark}"/></svg>\n`;

const icon = corner =>
  svg(
    '18 18 72 72',
    `<rect x="18" y="18" width="72" height="72" rx="${corner}" fill="${brand}"/>`,
  );

const raster = (drawing, pixels) =>
  sharp(Buffer.from(drawing), { density: 1200 }).resize(pixels).png();

const iosImages = `${appDir}ios/OutletLink/Images.xcassets`;

await writeFile(`${appDir}public/icon.svg`, icon(16));
await writeFile(
  `${appDir}android/app/src/main/res/drawable/mark.xml`,
  `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${mark}" />
</vector>
`,
);
// The App Store refuses an icon that has an alpha channel.
await raster(icon(0), 1024)
  .removeAlpha()
  .toFile(`${iosImages}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`);
await raster(svg('0 0 108 108'), 720).toFile(
  `${iosImages}/SplashScreen.imageset/mark@3x.png`,
);
