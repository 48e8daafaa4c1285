import { drawHill, drawRidge, drawSky, drawWater } from './backdrops.js';
import {
  drawBalloon,
  drawFamily,
  drawFlower,
  drawHouse,
  drawLighthouse,
  drawPalm,
  drawParasol,
  drawPine,
  drawSailboat,
  drawTower,
} from './objects.js';
import { ACCENT_COLORS, mixColors, PALETTES } from './palettes.js';
import { createRandom } from './random.js';
import {
  drawGradientPath,
  drawPath,
  placeShape,
  repeatShape,
} from './shapes.js';

// Scenes are laid out in units in which the shorter side is this long.
const SHORT_SIDE_LENGTH = 750;

function addHaze({ palette }, color, fraction) {
  return mixColors(color, palette.sky[2], fraction);
}

function drawDistantRidge(canvas, peakHeight, hazeFraction) {
  const colors = [hazeFraction, hazeFraction + 0.2].map(fraction =>
    addHaze(canvas, canvas.palette.land, fraction),
  );
  return drawRidge(canvas, { baseY: canvas.horizonY, peakHeight, colors });
}

/** Places `count` objects between two heights, larger towards `bottomY`. */
function scatterObjects(
  { width, random },
  { count, topY, bottomY, scale },
  drawObject,
) {
  return repeatShape(count, index => {
    const depth = (index + 0.5) / count;
    return placeShape(
      random.getNumber(0.04, 0.96) * width,
      topY + depth * (bottomY - topY),
      scale * (0.5 + depth),
      drawObject(),
    );
  });
}

function drawBoats(canvas, count, scale) {
  const { horizonY } = canvas;
  return scatterObjects(
    canvas,
    { count, topY: horizonY + 10, bottomY: horizonY + 130, scale },
    () => drawSailboat(canvas),
  );
}

function drawForest(canvas, count) {
  const { height, palette } = canvas;
  const color = mixColors(palette.foliage, '#000000', 0.55);
  return scatterObjects(
    canvas,
    { count, topY: height - 20, bottomY: height + 40, scale: 1.3 },
    () => drawPine(color),
  );
}

const SCENES = {
  coast(canvas) {
    const { height, horizonY, palette, random } = canvas;
    const topY = horizonY - random.getNumber(0, 70);
    const edgeX = random.getNumber(260, 380);
    const cliff = `M0 ${topY - 16}L${edgeX - 40} ${topY}l40 24 14 70 44 36 10 64 60 50L${edgeX + 230} ${height}H0Z`;
    return [
      drawDistantRidge(canvas, 50, 0.55),
      drawWater(canvas),
      drawBoats(canvas, 3, 0.9),
      placeShape(
        edgeX - 110,
        topY - 10,
        random.getNumber(1, 1.4),
        drawLighthouse(canvas),
      ),
      drawGradientPath(cliff, [palette.foliage, palette.land, palette.land]),
    ];
  },

  beach(canvas) {
    const { width, height, palette, random } = canvas;
    return [
      drawWater(canvas),
      drawBoats(canvas, 1, 0.5),
      drawHill(canvas, height - 200, [
        palette.sun,
        addHaze(canvas, palette.water, 0.4),
        palette.water,
      ]),
      drawHill(canvas, height - 170, [
        palette.sand,
        mixColors(palette.sand, palette.land, 0.25),
      ]),
      placeShape(
        random.getNumber(0.3, 0.6) * width,
        height - 100,
        1.4,
        drawFamily(canvas),
      ),
      scatterObjects(
        canvas,
        { count: 2, topY: height - 110, bottomY: height, scale: 1.1 },
        () => drawParasol(canvas),
      ),
      placeShape(
        random.getNumber(0.05, 0.2) * width,
        height,
        1.5,
        drawPalm(canvas),
      ),
    ];
  },

  village(canvas) {
    const { width, height, horizonY, random } = canvas;
    const slope = random.getNumber(-0.22, 0.22);
    const drawRow = rowIndex =>
      repeatShape(width / 100 + 2, index => {
        const x = index * 108 - (rowIndex % 2) * 54;
        return placeShape(
          x,
          horizonY + rowIndex * 125 + slope * (x - width / 2),
          1.2,
          drawHouse(canvas),
        );
      });
    return [
      drawDistantRidge(canvas, 200, 0.45),
      repeatShape(4, drawRow),
      drawWater({ ...canvas, horizonY: height - 90 }),
    ];
  },

  mountains(canvas) {
    const { horizonY, palette } = canvas;
    const drawLayer = index =>
      drawRidge(canvas, {
        baseY: horizonY + index * 85,
        peakHeight: 360 - index * 60,
        colors: [
          index === 0
            ? palette.sun
            : addHaze(canvas, palette.land, 0.45 - index * 0.14),
          addHaze(canvas, palette.land, 0.5 - index * 0.14),
          addHaze(canvas, palette.land, 0.7 - index * 0.16),
        ],
      });
    return [repeatShape(4, drawLayer), drawForest(canvas, 34)];
  },

  lake(canvas) {
    const { width, horizonY, palette } = canvas;
    const shore =
      drawDistantRidge(canvas, 300, 0.4) +
      drawDistantRidge(canvas, 130, 0.12) +
      scatterObjects(
        canvas,
        { count: 50, topY: horizonY, bottomY: horizonY, scale: 0.42 },
        () => drawPine(palette.foliage),
      );
    return [
      shore,
      drawWater(canvas),
      `<clipPath id="shore">${drawPath(`M0 0H${width}V${horizonY}H0Z`, '#000000')}</clipPath>`,
      `<g transform="matrix(1 0 0 -1 0 ${2 * horizonY})" clip-path="url(#shore)" opacity="0.35">${shore}</g>`,
      drawBoats(canvas, 1, 1),
      drawForest(canvas, 5),
    ];
  },

  meadow(canvas) {
    const { height, horizonY, palette, random } = canvas;
    const flowerColors = [
      random.pickItem(ACCENT_COLORS),
      random.pickItem(ACCENT_COLORS),
    ];
    const drawLayer = index =>
      drawHill(canvas, horizonY + index * 60, [
        addHaze(canvas, palette.foliage, 0.5 - index * 0.18),
        mixColors(palette.foliage, palette.land, 0.5),
      ]);
    return [
      drawDistantRidge(canvas, 130, 0.55),
      scatterObjects(
        canvas,
        { count: 3, topY: horizonY - 60, bottomY: horizonY - 190, scale: 0.85 },
        () => drawBalloon(canvas),
      ),
      repeatShape(3, drawLayer),
      scatterObjects(
        canvas,
        { count: 110, topY: horizonY + 170, bottomY: height + 50, scale: 1.3 },
        () => drawFlower(canvas, random.pickItem(flowerColors)),
      ),
    ];
  },

  city(canvas) {
    const { width, palette, random } = canvas;
    const horizonY = canvas.horizonY + 110;
    const drawRow = rowIndex =>
      repeatShape(width / 70 + 1, index =>
        placeShape(
          index * 72 - rowIndex * 30,
          horizonY,
          1,
          drawTower(
            canvas,
            random.getNumber(70, 420 - rowIndex * 100),
            addHaze(canvas, palette.land, 0.5 - rowIndex * 0.25),
          ),
        ),
      );
    return [repeatShape(3, drawRow), drawWater({ ...canvas, horizonY })];
  },
};

/** Returns an SVG of `width` × `height` pixels. `seed` selects the details. */
export function drawScene({ sceneName, seed, width, height }) {
  const random = createRandom(seed);
  const scale = SHORT_SIDE_LENGTH / Math.min(width, height);
  const canvas = {
    random,
    palette: PALETTES[seed % PALETTES.length],
    width: width * scale,
    height: height * scale,
    horizonY: height * scale * random.getNumber(0.52, 0.6),
    sunX: width * scale * random.getNumber(0.35, 0.85),
  };
  const layers = [drawSky(canvas), ...SCENES[sceneName](canvas)];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${canvas.width} ${canvas.height}">${layers.join('')}</svg>`;
}
