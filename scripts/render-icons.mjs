// Renders every icon and splash picture from assets/icon.svg.
import { mkdirSync, readFileSync } from 'node:fs';
import { Buffer } from 'node:buffer';
import { dirname } from 'node:path';
import sharp from 'sharp';

const RES = 'android/app/src/main/res';
const CATALOGUE = 'ios/Daymoon/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SCALES = { '': 1, '@2x': 2, '@3x': 3 };
const GRID = 108;

const parts = readFileSync('assets/icon.svg', 'utf8').replace(
  /<\/?svg[^>]*>/g,
  '',
);
const ground = '<use href="#ground"/>';
const mark = '<use href="#mark"/>';
const whiteMark = `
  <filter id="white"><feFlood flood-color="#FFF"/><feComposite in2="SourceAlpha" operator="in"/></filter>
  <g filter="url(#white)">${mark}</g>`;
const tile = radius => `
  <clipPath id="tile"><rect x="18" y="18" width="72" height="72" rx="${radius}"/></clipPath>
  <g clip-path="url(#tile)">${ground}${mark}</g>`;
const rounded = tile(16);

/** Draws the middle `span` units of the grid as a square of `pixels`. */
function draw(content, span, pixels) {
  const edge = (GRID - span) / 2;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
        viewBox="${edge} ${edge} ${span} ${span}"><defs>${parts}</defs>${content}</svg>`,
    ),
  );
}

const android = Object.entries(DENSITIES).flatMap(([name, dp]) => [
  [`${RES}/mipmap-${name}/ic_launcher`, draw(rounded, 84, 48 * dp)],
  [`${RES}/mipmap-${name}/ic_launcher_round`, draw(tile(36), 78, 48 * dp)],
  [
    `${RES}/mipmap-${name}/ic_launcher_background`,
    draw(ground, GRID, GRID * dp),
  ],
  [`${RES}/mipmap-${name}/ic_launcher_foreground`, draw(mark, GRID, GRID * dp)],
  [`${RES}/drawable-${name}/ic_notification`, draw(whiteMark, 50, 24 * dp)],
  // A logo of 96 dp in the 288 dp square that Android's splash expects.
  [`${RES}/drawable-${name}/bootsplash_logo`, draw(rounded, 216, 288 * dp)],
]);

const logos = Object.entries(SCALES).flatMap(([suffix, scale]) =>
  ['assets', `${CATALOGUE}/BootSplashLogo.imageset`].map(folder => [
    `${folder}/logo${suffix}`,
    draw(rounded, 72, 96 * scale),
  ]),
);

const ios = Object.entries({
  // The App Store refuses an icon with an alpha channel.
  light: draw(ground + mark, 72, 1024).removeAlpha(),
  dark: draw(mark, 72, 1024),
  tinted: draw(whiteMark, 72, 1024).flatten(),
}).map(([name, image]) => [`${CATALOGUE}/AppIcon.appiconset/${name}`, image]);

for (const [path, image] of [...android, ...logos, ...ios]) {
  mkdirSync(dirname(path), { recursive: true });
  await image
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(`${path}.png`);
}
