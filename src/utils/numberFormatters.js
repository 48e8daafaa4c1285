// Decimal units, as the phone's storage settings and the upload limit use.
const SIZE_UNITS = [
  { name: 'gigabyte', byteCount: 1e9 },
  { name: 'megabyte', byteCount: 1e6 },
  { name: 'kilobyte', byteCount: 1e3 },
];

function selectSizeUnit(sizeBytes) {
  return (
    SIZE_UNITS.find(unit => sizeBytes >= unit.byteCount) ?? SIZE_UNITS.at(-1)
  );
}

/** `t` translates keys of the common namespace. */
export function createNumberFormatters(locale, t) {
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
  });

  function formatNumber(value) {
    return numberFormat.format(value);
  }

  function formatInUnit(sizeBytes, unit) {
    const value = sizeBytes / unit.byteCount;
    return formatNumber(value < 10 ? value : Math.round(value));
  }

  function formatFileSize(sizeBytes) {
    const unit = selectSizeUnit(sizeBytes);
    return t(`size.${unit.name}`, { value: formatInUnit(sizeBytes, unit) });
  }

  function formatTransferredSize(transferredBytes, totalBytes) {
    return t('size.transferred', {
      transferred: formatInUnit(transferredBytes, selectSizeUnit(totalBytes)),
      total: formatFileSize(totalBytes),
    });
  }

  return { formatNumber, formatFileSize, formatTransferredSize };
}
