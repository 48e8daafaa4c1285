export function repeatShape(count, drawShape) {
  return Array.from({ length: Math.round(count) }, (_, index) =>
    drawShape(index),
  ).join('');
}

export function drawRectangle(x, y, width, height, fill, opacity = 1) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawEllipse(x, y, radiusX, radiusY, fill, opacity = 1) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawPath(pathData, fill, opacity = 1) {
  return `<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function placeShape(x, y, scale, shape) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shape}</g>`;
}

/** Fills `pathData` with evenly spaced `colors` from top to bottom. */
export function drawGradientPath(pathData, colors) {
  const id = colors.join('').replaceAll('#', 'c');
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${drawPath(pathData, `url(#${id})`)}`;
}
