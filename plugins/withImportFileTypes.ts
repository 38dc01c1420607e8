import type { ConfigPlugin } from 'expo/config-plugins';

/** iOS defines no type for these, so the app declares them. */
const ACTIVITY_FILE_TYPES = [
  { extension: 'gpx', identifier: 'com.topografix.gpx', mimeType: 'application/gpx+xml' },
  { extension: 'tcx', identifier: 'com.garmin.tcx', mimeType: 'application/vnd.garmin.tcx+xml' },
  { extension: 'fit', identifier: 'com.garmin.fit', mimeType: 'application/vnd.ant.fit' },
];

const IOS_TYPE_IDENTIFIERS = [
  ...ACTIVITY_FILE_TYPES.map(({ identifier }) => identifier),
  'org.gnu.gnu-zip-archive',
  'public.zip-archive',
];

const ANDROID_MIME_TYPES = [
  ...ACTIVITY_FILE_TYPES.map(({ mimeType }) => mimeType),
  'application/gzip',
  'application/x-zip-compressed',
  'application/zip',
  // Most content providers give an activity file one of these generic types.
  'application/octet-stream',
  'application/xml',
  'text/xml',
];

const INFO_PLIST_ENTRIES = {
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Activity file',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: IOS_TYPE_IDENTIFIERS,
    },
  ],
  // iOS then copies the file to Documents/Inbox, which the app can read without a security scope.
  LSSupportsOpeningDocumentsInPlace: false,
  UTImportedTypeDeclarations: ACTIVITY_FILE_TYPES.map(({ extension, identifier, mimeType }) => ({
    UTTypeIdentifier: identifier,
    UTTypeConformsTo: ['public.data', 'public.content'],
    UTTypeTagSpecification: {
      'public.filename-extension': [extension],
      'public.mime-type': [mimeType],
    },
  })),
};

const INTENT_FILTERS = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
  },
  {
    action: 'SEND',
    category: ['DEFAULT'],
    data: ANDROID_MIME_TYPES.map((mimeType) => ({ mimeType })),
  },
];

/** Lets another app open or share an activity file or an archive in Pacegeist. */
const withImportFileTypes: ConfigPlugin = (config) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...INFO_PLIST_ENTRIES } },
  android: {
    ...config.android,
    intentFilters: [...(config.android?.intentFilters ?? []), ...INTENT_FILTERS],
  },
});

export default withImportFileTypes;
