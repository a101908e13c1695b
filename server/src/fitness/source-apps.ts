export const SOURCE_ICONS = [
  'adidas',
  'apple',
  'apple_health',
  'fitbit',
  'garmin',
  'google',
  'health_connect',
  'huawei',
  'komoot',
  'nike',
  'peloton',
  'samsung_health',
  'strava',
  'xiaomi',
  'generic',
] as const;
export type SourceIcon = (typeof SOURCE_ICONS)[number];

interface Source {
  sourceApp: string;
  sourceIcon: SourceIcon;
}

/** idPrefixes start the app's Android package name or iOS bundle id, in lower case. */
type KnownApp = [name: string, icon: SourceIcon, idPrefixes: string[]];

const KNOWN_APPS: KnownApp[] = [
  ['adidas Running', 'adidas', ['com.runtastic', 'at.runtastic']],
  ['Apple Health', 'apple_health', ['com.apple.health']],
  ['Fitbit', 'fitbit', ['com.fitbit']],
  ['Garmin Connect', 'garmin', ['com.garmin']],
  ['Google Fit', 'google', ['com.google.android.apps.fitness', 'com.google.fit']],
  ['Health Connect', 'health_connect', ['com.google.android.apps.healthdata']],
  ['Hevy', 'generic', ['com.hevy']],
  ['Huawei Health', 'huawei', ['com.huawei']],
  ['komoot', 'komoot', ['de.komoot']],
  ['Mi Fitness', 'xiaomi', ['com.xiaomi']],
  ['MyFitnessPal', 'generic', ['com.myfitnesspal']],
  ['Nike', 'nike', ['com.nike']],
  ['Oura', 'generic', ['com.ouraring']],
  ['Peloton', 'peloton', ['com.onepeloton', 'com.peloton']],
  ['Polar Flow', 'generic', ['fi.polar']],
  ['Renpho', 'generic', ['com.renpho', 'com.qingniu.renpho']],
  ['Runkeeper', 'generic', ['com.fitnesskeeper']],
  ['Samsung Health', 'samsung_health', ['com.sec.android.app.shealth']],
  ['Strava', 'strava', ['com.strava']],
  ['WHOOP', 'generic', ['com.whoop']],
  ['Withings', 'generic', ['com.withings']],
  ['Zepp', 'generic', ['com.huami']],
];

const REVERSE_DOMAIN_PATTERN = /^[a-z][\w-]*(\.[\w-]+)+$/;
const UNKNOWN_APP_NAME = 'Health app';

/** Returns a readable name and an icon key. sourceApp may itself be a package name. */
export function resolveSource({
  sourceApp = UNKNOWN_APP_NAME,
  sourceId = sourceApp,
}: {
  sourceApp?: string;
  sourceId?: string;
}): Source {
  // A watch has Apple Health's id and its owner's name for it, often with a no-break space.
  if (/apple\swatch/i.test(sourceApp)) return { sourceApp: 'Apple Watch', sourceIcon: 'apple' };

  const knownApp =
    KNOWN_APPS.find(([, , idPrefixes]) =>
      idPrefixes.some((prefix) => sourceId.toLowerCase().startsWith(prefix)),
    ) ?? KNOWN_APPS.find(([name]) => name.toLowerCase() === sourceApp.toLowerCase());
  if (knownApp) {
    const [name, icon] = knownApp;
    return { sourceApp: name, sourceIcon: icon };
  }
  const isPackageName = REVERSE_DOMAIN_PATTERN.test(sourceApp);
  return { sourceApp: isPackageName ? UNKNOWN_APP_NAME : sourceApp, sourceIcon: 'generic' };
}
