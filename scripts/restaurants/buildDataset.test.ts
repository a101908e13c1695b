import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCatalog } from '@/lib/restaurants/dataset/createCatalog';
import { buildDataset, DEFAULT_MENU_DIRECTORY } from './buildDataset';
import { ensureDataset, writeDataset } from './writeDataset';

const ITEM_HEADER = 'chain_id,category,name,serving,kcal,protein_g,carbs_g,fat_g,year';
const PLACE_HEADER = 'place_id,name,chain_id,latitude,longitude,source';
const CENTER = { latitude: 40.5, longitude: -100.5 };
const rootDirectory = mkdtempSync(join(tmpdir(), 'restaurant-dataset-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

function writeDirectory(files = {}) {
  const directory = mkdtempSync(join(rootDirectory, 'case-'));
  for (const [name, content] of Object.entries(files))
    writeFileSync(join(directory, name), content);
  return directory;
}

function buildCatalog(files) {
  const { manifest, menus, places } = buildDataset(writeDirectory(files)).dataset;
  return createCatalog({
    loadManifest: () => manifest,
    loadMenus: () => menus,
    loadPlaceGrid: () => places,
  });
}

function buildMenu(...lines) {
  const files = { 'chains.csv': 'chain_id,name\ngrill,Grill', 'menu_items.csv': lines.join('\n') };
  return buildCatalog(files).getMenu('grill');
}

function buildFeature(properties, overrides = {}) {
  const geometry = { type: 'Point', coordinates: [CENTER.longitude, CENTER.latitude] };
  return { type: 'Feature', properties, geometry, ...overrides };
}

/** Writes one feature a line, after a first line, as All The Places does. */
function toGeoJson(...features) {
  const lines = features.map((feature) => JSON.stringify(feature)).join(',\n');
  return `{"type":"FeatureCollection","features":[\n${lines}\n]}`;
}

function findPlaces(files) {
  return buildCatalog(files).findPlacesWithin(CENTER, 5);
}

describe('menu files', () => {
  it('has at least 15 items for each of 30 chains by default', () => {
    const { chains } = buildDataset(DEFAULT_MENU_DIRECTORY).dataset.manifest;

    expect(chains.filter((chain) => chain.itemCount >= 15)).toHaveLength(30);
  });

  it('orders main dishes before sides, drinks and toppings', () => {
    const names = ['Toppings & Ingredients', 'Beverages', 'Appetizers & Sides', 'Sandwiches'];

    const menu = buildMenu(ITEM_HEADER, ...names.map((name) => `grill,${name},Item,,1,1,1,1,2020`));

    expect(menu.map((category) => category.name)).toEqual(names.toReversed());
  });

  it('reads an empty macro as unknown', () => {
    const [{ items }] = buildMenu(ITEM_HEADER, 'grill,Entrees,Ribs,,900,,0,60,2020');

    expect(items).toMatchObject([{ proteinG: null, carbsG: 0 }]);
  });

  it('reads a spreadsheet export with a title, semicolons and decimal commas', () => {
    const header = ITEM_HEADER.replaceAll(',', ';').toUpperCase();

    const menu = buildMenu(
      '\uFEFFMenu export',
      '',
      header,
      ';;;',
      'grill;Entrees; Ribs ;;1 200;60,5;9;80;2020',
    );

    expect(menu).toEqual(buildMenu(ITEM_HEADER, 'grill,Entrees,Ribs,,1200,60.5,9,80,2020'));
  });

  it.each([
    ['grill,Entrees,Ribs,,many,1,1,1,2020', 'menu_items.csv:3: kcal "many": Must be a number'],
    ['grill,Entrees,Ribs,,1.200,1,1,1,2020', 'menu_items.csv:3: kcal "1.200": Is ambiguous'],
    [
      'other,Entrees,Ribs,,900,1,1,1,2020',
      'menu_items.csv:3: chain_id "other": Is not in chains.csv',
    ],
    ['grill,Entrees,Ribs, Half,,900,1,1,1,2020', 'menu_items.csv:3: expected 9 fields, found 10'],
  ])('reports the file and line of %s', (row, expectedMessage) => {
    expect(() => buildMenu(ITEM_HEADER, '', row)).toThrow(expectedMessage);
  });
});

describe('place files', () => {
  const csv = `${PLACE_HEADER}\na1,Subway,subway,40.5,-100.5,osm_austin_2026`;

  it('credits the source of each CSV place', () => {
    const { placeAttributions } = buildCatalog({ 'places.csv': csv }).getManifest();

    expect(placeAttributions).toEqual([expect.stringContaining('OpenStreetMap contributors')]);
  });

  it('matches an All The Places brand to its chain', () => {
    const feature = buildFeature({ brand: 'Chipotle Mexican Grill', amenity: 'fast_food' });

    expect(findPlaces({ 'a.geojson': toGeoJson(feature) })).toMatchObject([
      { chainId: 'chipotle' },
    ]);
  });

  it("does not match a name that only starts with a chain's", () => {
    const feature = buildFeature({ name: 'Subway Inn', amenity: 'pub' });

    expect(findPlaces({ 'a.geojson': toGeoJson(feature) })).toMatchObject([{ chainId: null }]);
  });

  it('positions an OpenStreetMap building at its center', () => {
    const ring = [
      [-100.501, 40.499],
      [-100.499, 40.499],
      [-100.499, 40.501],
      [-100.501, 40.499],
    ];
    const geometry = { type: 'Polygon', coordinates: [ring] };
    const feature = buildFeature(
      { name: 'Diner', amenity: 'restaurant' },
      { id: 'way/1', geometry },
    );

    expect(findPlaces({ 'a.geojson': toGeoJson(feature) })).toMatchObject([CENTER]);
  });

  it('omits a feature that serves no food', () => {
    const feature = buildFeature({ brand: 'Subway', amenity: 'atm' });

    expect(findPlaces({ 'a.geojson': toGeoJson(feature) })).toEqual([]);
  });

  it('keeps one of the places that two files list', () => {
    const geoJson = toGeoJson(buildFeature({ name: 'SUBWAY', amenity: 'fast_food' }));

    expect(findPlaces({ 'places.csv': csv, 'a.geojson': geoJson })).toHaveLength(1);
  });

  it('reports the file and line of a feature with swapped coordinates', () => {
    const geometry = { type: 'Point', coordinates: [40.5, -100.5] };
    const geoJson = toGeoJson(buildFeature({}), buildFeature({}, { geometry }));

    expect(() => findPlaces({ 'a.geojson': geoJson })).toThrow(
      'a.geojson:3: geometry.coordinates.1',
    );
  });
});

describe('output directory', () => {
  const placesCsv = `${PLACE_HEADER}\na1,Diner,,40.5,-100.5,osm`;

  function readManifest(directory) {
    return JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8'));
  }

  it('receives the default dataset from ensureDataset when it is empty', () => {
    const outputDirectory = writeDirectory();

    ensureDataset(outputDirectory);

    expect(readManifest(outputDirectory).chains).toHaveLength(30);
  });

  it('keeps a custom dataset through ensureDataset', () => {
    const outputDirectory = writeDirectory();
    writeDataset(writeDirectory({ 'places.csv': placesCsv }), outputDirectory);

    ensureDataset(outputDirectory);

    expect(readManifest(outputDirectory).placeCount).toBe(1);
  });

  it('keeps its dataset when a build fails', () => {
    const outputDirectory = writeDirectory();
    writeDataset(writeDirectory({ 'places.csv': placesCsv }), outputDirectory);

    const invalidDirectory = writeDirectory({ 'places.csv': 'name' });
    expect(() => writeDataset(invalidDirectory, outputDirectory)).toThrow('no header row');

    expect(readManifest(outputDirectory).placeCount).toBe(1);
  });
});
