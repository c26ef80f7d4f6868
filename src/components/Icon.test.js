import GLYPH_MAP from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import fs from 'node:fs';
import path from 'node:path';
import {FAMILY_STYLES} from '../theme';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const ICON_NAME_PATTERN = /(?:\bicon[=:] ?|<Icon\w*\s+name=)["']([a-z-]+)["']/g;

function findUnknownNames(iconNames) {
  return iconNames.filter(iconName => !(iconName in GLYPH_MAP));
}

test('every literal icon name in a component is in the glyph map', () => {
  const iconNames = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => fileName.endsWith('.jsx'))
    .map(fileName =>
      fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(source =>
      [...source.matchAll(ICON_NAME_PATTERN)].map(([, iconName]) => iconName),
    );

  expect(iconNames).toContain('camera-outline');
  expect(findUnknownNames(iconNames)).toEqual([]);
});

test('every family icon is in the glyph map', () => {
  const iconNames = Object.values(FAMILY_STYLES).map(({icon}) => icon);

  expect(findUnknownNames(iconNames)).toEqual([]);
});
