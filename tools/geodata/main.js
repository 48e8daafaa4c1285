import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { GEODATA_FILES } from '../../server/src/geo/geodataFiles.js';
import { compressText } from './compress.js';
import { extractFonts } from './fonts.js';
import { createLabelLookup } from './labelRecords.js';
import { createLayerLookup } from './layerRecords.js';
import { readLayerFeatures } from './layerSources.js';
import { buildPack } from './pack.js';
import { buildPlaceRecords } from './placeRecords.js';
import { readAirports, readCountries, readTowns } from './placeSources.js';
import { buildRegions } from './regions.js';

function hashContents(...contents) {
  const hash = createHash('sha256');
  contents.forEach(content => hash.update(content));
  return hash.digest('hex').slice(0, 16);
}

function writeOutput(name, content) {
  writeFileSync(GEODATA_FILES[name], content);
  console.log(`${name}: ${Buffer.byteLength(content)} bytes`);
}

const towns = readTowns();
const countries = readCountries(towns);
const placeLines = buildPlaceRecords({
  towns,
  countries,
  regions: buildRegions(towns),
  airports: readAirports(),
})
  .map(record => `${JSON.stringify(record)}\n`)
  .join('');
writeOutput('places', await compressText(placeLines));

const fonts = extractFonts();
const fontsJson = JSON.stringify(fonts);
writeOutput('fonts', fontsJson);

const getLayers = createLayerLookup(readLayerFeatures());
const pack = await buildPack(
  getLayers,
  createLabelLookup(fonts, { towns, countries }, getLayers),
);
writeOutput('basemap', pack);

const versions = {
  basemap: hashContents(pack, fontsJson),
  places: hashContents(placeLines),
};
writeOutput('versions', `${JSON.stringify(versions, null, 2)}\n`);
