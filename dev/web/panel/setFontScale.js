import {Dimensions} from 'react-native';
import {MAX_FONT_SCALES, typography} from '../../../src/theme';

const SCALED_PROPERTIES = ['fontSize', 'lineHeight'];
const getDimensions = Dimensions.get;
const overrideSheet = new CSSStyleSheet();
document.adoptedStyleSheets = [overrideSheet];

function createOverride(rule, property, fontScale) {
  const size = parseFloat(rule.style?.[property]);
  const variant = Object.keys(typography).find(
    name => typography[name][property] === size,
  );
  if (!variant) {
    return '';
  }
  const scale = Math.min(fontScale, MAX_FONT_SCALES[variant] ?? fontScale);
  const cssProperty = property === 'fontSize' ? 'font-size' : 'line-height';
  return `:is(${rule.selectorText}):not(body, .panel *, [data-testid="share-card"] *) {${cssProperty}: ${size * scale}px}`;
}

/**
 * Imitates the system text size, which react-native-web lacks: it reports
 * `fontScale`, and scales the CSS rules generated from the theme's typography.
 */
export function setFontScale(fontScale) {
  Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});

  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  const overrides = rules.flatMap(rule =>
    SCALED_PROPERTIES.map(property =>
      createOverride(rule, property, fontScale),
    ),
  );
  overrideSheet.replaceSync(overrides.join(''));
}
