import { MAX_CAMERA_LENGTH } from '@homeroll/common/limits';

const MAX_ACRONYM_LENGTH = 3;

const COMPANY_SUFFIX_PATTERN =
  /[ ,]+(camera|co|company|computer|corp|corporation|electric|electronics|imaging|inc|ltd|optical|photo|techwin)\b.*$/i;

const BRANDS_BY_COMPANY = new Map([
  ['eastman kodak', 'Kodak'],
  ['hewlett-packard', 'HP'],
  ['hmd global', 'Nokia'],
  ['lge', 'LG'],
]);

function findTagText(tags, tagNames) {
  const value = Object.entries(tags).find(([key]) =>
    tagNames.includes(key.split(':')[1]),
  )?.[1];
  // exiftool returns a numeric-looking value as a number.
  return String(value ?? '')
    .slice(0, MAX_CAMERA_LENGTH)
    .trim();
}

function formatBrand(make) {
  const company = make.replace(COMPANY_SUFFIX_PATTERN, '');
  const lowerCase = company.toLowerCase();
  if (BRANDS_BY_COMPANY.has(lowerCase)) {
    return BRANDS_BY_COMPANY.get(lowerCase);
  }
  if (company.length <= MAX_ACRONYM_LENGTH) {
    return company.toUpperCase();
  }
  const isSingleCase = [lowerCase, company.toUpperCase()].includes(company);
  return isSingleCase
    ? lowerCase.replace(/\b[a-z]/g, letter => letter.toUpperCase())
    : company;
}

/** Returns the brand and model, with the brand stated once, or null. */
export function getCameraName(tags) {
  const brand = formatBrand(findTagText(tags, ['Make', 'AndroidMake']));
  const model = findTagText(tags, ['Model', 'AndroidModel']);
  const hasBrandInModel = model.toLowerCase().includes(brand.toLowerCase());
  return (hasBrandInModel ? model : `${brand} ${model}`.trim()) || null;
}
