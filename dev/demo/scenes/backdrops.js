import { mixColors } from './palettes.js';
import {
  drawEllipse,
  drawGradientPath,
  drawPath,
  placeShape,
  repeatShape,
} from './shapes.js';

const ROUGHNESS = 0.55;
const CLOUD_PATH =
  'M-120 0Q-110-26-76-24Q-66-62-22-52Q12-84 50-42Q92-50 98-18Q124-16 130 0Z';
const BIRD_PATH = 'M-14-4Q-6-9 0 0Q6-9 14-4Q6-5 0 3Q-6-5-14-4';

export function drawSky({ width, height, horizonY, sunX, palette, random }) {
  const sunY = horizonY * (1 - palette.sunHeight);
  const pickX = () => random.getNumber(0, width);
  const pickY = () => random.getNumber(0.1, 0.7) * horizonY;
  const drawStar = () =>
    drawEllipse(
      pickX(),
      random.getNumber(0, horizonY),
      1.5,
      1.5,
      '#ffffff',
      random.getNumber(0.2, 1),
    );
  const drawCloud = () =>
    placeShape(
      pickX(),
      pickY(),
      random.getNumber(0.4, 1.3),
      drawPath(CLOUD_PATH, palette.sun, random.getNumber(0.25, 0.7)),
    );
  const drawBird = () =>
    placeShape(
      pickX(),
      pickY(),
      random.getNumber(0.6, 1.2),
      drawPath(BIRD_PATH, palette.land),
    );
  return [
    drawGradientPath(`M0 0H${width}V${horizonY}H0Z`, palette.sky),
    drawPath(`M0 ${horizonY - 1}H${width}V${height}H0Z`, palette.sky[2]),
    `<radialGradient id="glow"><stop stop-color="${palette.sun}"/><stop offset="1" stop-color="${palette.sun}" stop-opacity="0"/></radialGradient>`,
    drawEllipse(
      sunX,
      sunY,
      260,
      260,
      'url(#glow)',
      palette.isNight ? 0.25 : 0.7,
    ),
    drawEllipse(sunX, sunY, 42, 42, palette.sun),
    palette.isNight
      ? repeatShape(140, drawStar)
      : repeatShape(4, drawCloud) + repeatShape(4, drawBird),
  ].join('');
}

export function drawWater({ width, height, horizonY, sunX, palette, random }) {
  const farColor = mixColors(palette.water, palette.sky[2], 0.5);
  const drawRipple = (getX, maxOpacity) => {
    const depth = random.getNumber(0.01, 1);
    return drawEllipse(
      getX(depth),
      horizonY + depth * (height - horizonY),
      random.getNumber(10, 24 + 50 * depth),
      0.8 + 1.8 * depth,
      palette.sun,
      random.getNumber(0.05, maxOpacity),
    );
  };
  return [
    drawGradientPath(`M0 ${horizonY}H${width}V${height}H0Z`, [
      farColor,
      palette.water,
    ]),
    repeatShape(90, () => drawRipple(() => random.getNumber(0, width), 0.2)),
    repeatShape(70, () =>
      drawRipple(
        depth => sunX + random.getNumber(-1, 1) * (20 + 90 * depth),
        0.7,
      ),
    ),
  ].join('');
}

/** Returns heights of about 0 to 1 by midpoint displacement. */
function createProfile(random) {
  let heights = Array.from({ length: 5 }, () => random.getNumber(0.2, 1));
  for (let depth = 1; depth <= 5; depth += 1) {
    const displacement = 0.45 * ROUGHNESS ** depth;
    heights = heights.flatMap((height, index, previousHeights) =>
      index === 0
        ? [height]
        : [
            (previousHeights[index - 1] + height) / 2 +
              random.getNumber(-displacement, displacement),
            height,
          ],
    );
  }
  return heights;
}

export function drawRidge(
  { width, height, random },
  { baseY, peakHeight, colors },
) {
  const points = createProfile(random).map(
    (fraction, index, { length }) =>
      `${(index * width) / (length - 1)} ${baseY - fraction * peakHeight}`,
  );
  return (
    drawPath(`M0 ${baseY - 1}H${width}V${height}H0Z`, colors.at(-1)) +
    drawGradientPath(`M0 ${baseY}L${points.join(' ')}V${baseY}Z`, colors)
  );
}

export function drawHill({ width, height, random }, topY, colors) {
  const pickY = range => topY + random.getNumber(-range, range);
  return drawGradientPath(
    `M0 ${pickY(30)}C${width * 0.3} ${pickY(110)} ${width * 0.7} ${pickY(110)} ${width} ${pickY(30)}V${height}H0Z`,
    colors,
  );
}
