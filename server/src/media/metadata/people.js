const DIGIKAM_PERSON_TAG_PATTERN = /^People\/(?:.*\/)?([^/]+)$/;

// exiftool returns a list of one element as that element.
function toList(value) {
  return [value ?? []].flat();
}

/** Returns the names in the XMP tags. One may repeat in several schemas. */
export function getPeople(tags) {
  return [
    ...toList(tags['XMP:RegionInfo']?.RegionList)
      .filter(region => (region.Type ?? 'Face') === 'Face')
      .map(region => region.Name),
    ...toList(tags['XMP:RegionInfoMP']?.Regions).map(
      region => region.PersonDisplayName,
    ),
    ...toList(tags['XMP:PersonInImage']),
    ...toList(tags['XMP:TagsList']).map(
      tagPath => DIGIKAM_PERSON_TAG_PATTERN.exec(tagPath)?.[1],
    ),
  ].filter(name => typeof name === 'string');
}
