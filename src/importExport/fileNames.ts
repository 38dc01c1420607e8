/** Keeps the letters and digits of any script, so that title cannot form a path or a URL part. */
export function createFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['Pacegeist', ...words].join('-')}.${extension}`;
}

export function removeExtension(fileName: string): string {
  return fileName.replace(/(\.(gpx|tcx|fit|xml|gz))+$/i, '');
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
