import { ACCENT_COLORS, mixColors } from './palettes.js';
import { drawEllipse, drawPath, drawRectangle, repeatShape } from './shapes.js';

// Each object stands on the origin. `canvas` is described in drawScene.js.

const LAMP_COLOR = '#ffdc82';

function applyLighting({ palette }, color) {
  return mixColors(color, palette.land, palette.isNight ? 0.65 : 0.1);
}

function pickAccentColor(canvas) {
  return applyLighting(canvas, canvas.random.pickItem(ACCENT_COLORS));
}

export function drawPine(color) {
  return drawPath(
    'M0-120 16-82H8L26-46H14L36-10H4V6H-4V-10H-36L-14-46H-26L-8-82H-16Z',
    color,
  );
}

export function drawPalm({ palette }) {
  const color = mixColors(palette.foliage, '#000000', 0.45);
  const frond = drawPath('M0 0Q60-60 140 10Q66-22 0 0', color);
  return (
    drawPath('M-12 0Q-6-200 46-380H56Q14-200 14 0Z', color) +
    repeatShape(
      9,
      index =>
        `<g transform="translate(50 -380) rotate(${index * 33 - 200})">${frond}</g>`,
    )
  );
}

export function drawSailboat(canvas) {
  return (
    drawPath('M-52-12H56L38 8H-40Z', canvas.palette.land) +
    drawPath('M-2-18V-140Q-16-70-50-18Z', applyLighting(canvas, '#ffffff')) +
    drawPath('M4-18V-124Q42-70 50-18Z', pickAccentColor(canvas))
  );
}

export function drawLighthouse(canvas) {
  const red = applyLighting(canvas, '#d9402f');
  return (
    drawPath('M-30 40-17-150H17L30 40Z', applyLighting(canvas, '#ffffff')) +
    drawPath('M-26-20-24-54H24L26-20ZM-21-90-19-122H19L21-90Z', red) +
    drawRectangle(-12, -178, 24, 28, LAMP_COLOR) +
    drawPath('M-24-148V-156H24V-148ZM-19-178 0-200 19-178Z', red)
  );
}

export function drawParasol(canvas) {
  return (
    drawEllipse(14, 0, 80, 9, '#000000', 0.15) +
    drawRectangle(-2, -130, 4, 130, canvas.palette.land) +
    drawPath('M-90-104Q0-200 90-104Z', pickAccentColor(canvas)) +
    drawPath('M-32-104Q-22-142 0-152 22-142 32-104Z', '#ffffff', 0.75)
  );
}

export function drawBalloon(canvas) {
  return (
    drawPath(
      'M-12-22C-110-120-50-180 0-180S110-120 12-22Z',
      pickAccentColor(canvas),
    ) +
    drawPath('M-5-22C-44-120-22-180 0-180S44-120 5-22Z', '#ffffff', 0.6) +
    drawRectangle(-9, -14, 18, 14, canvas.palette.land)
  );
}

export function drawHouse(canvas) {
  const { palette, random } = canvas;
  const height = random.getNumber(70, 130);
  const windowColor = palette.isNight ? LAMP_COLOR : palette.land;
  return (
    drawRectangle(
      -45,
      -height,
      90,
      260,
      mixColors(pickAccentColor(canvas), palette.sand, 0.35),
    ) +
    drawRectangle(31, -height, 14, 260, '#000000', 0.14) +
    drawPath(
      `M-52 ${-height}l20-28h64l20 28Z`,
      applyLighting(canvas, '#b5482c'),
    ) +
    repeatShape(9, index =>
      drawRectangle(
        -35 + (index % 3) * 23,
        16 - height + Math.floor(index / 3) * 38,
        12,
        20,
        windowColor,
        0.8,
      ),
    )
  );
}

export function drawTower({ random }, height, color) {
  const columnCount = Math.round(random.getNumber(3, 5));
  return (
    drawRectangle(0, -height, columnCount * 16 + 8, height, color) +
    drawRectangle(20, -height - random.getNumber(0, 40), 3, 40, color) +
    repeatShape(columnCount * Math.floor(height / 22 - 1), index =>
      drawRectangle(
        8 + (index % columnCount) * 16,
        12 - height + Math.floor(index / columnCount) * 22,
        8,
        11,
        LAMP_COLOR,
        random.pickItem([0.08, 0.08, 0.45, 0.9]),
      ),
    )
  );
}

export function drawFlower({ palette, random }, color) {
  const stemColor = mixColors(palette.foliage, '#000000', 0.3);
  const y = -random.getNumber(20, 50);
  return (
    drawRectangle(-1, y, 2, -y, stemColor) +
    repeatShape(5, index => {
      const angle = (index * 2 * Math.PI) / 5;
      return drawEllipse(
        7 * Math.sin(angle),
        y - 7 * Math.cos(angle),
        5.5,
        5.5,
        color,
      );
    }) +
    drawEllipse(0, y, 3.5, 3.5, '#5b3a14')
  );
}

/** Two adults and two children in silhouette. */
export function drawFamily({ palette }) {
  const color = mixColors(palette.land, '#000000', 0.4);
  const person =
    drawEllipse(0, -92, 8, 9, color) +
    drawPath(
      'M-9-81H9Q13-80 14-74L19-46H14L10-66 9 0H3L0-40-3 0H-9L-10-66-14-46H-19L-14-74Q-13-80-9-81Z',
      color,
    );
  return [1, 0.62, 0.74, 0.94]
    .map(
      (scale, index) =>
        `<g transform="translate(${index * 29}) scale(${scale})">${person}</g>`,
    )
    .join('');
}
