/**
 * Writes assets/iconFont/: Ionicons' font and glyph map, with only the icons that Tilia draws.
 * It runs after an install, and whenever Expo reads app.config.ts.
 */
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { createFont } = require('fonteditor-core');
const tsx = require('tsx/cjs/api');

const { ICON_NAMES } = tsx.require('../constants/icons.ts', __filename);

// package.json keeps it from being linked, which would put the whole font into the app.
const IONICONS = '@react-native-vector-icons/ionicons';
const allGlyphs = require(`${IONICONS}/glyphmaps/Ionicons.json`);
const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, allGlyphs[name]]));

const folder = path.join(__dirname, 'iconFont');
const glyphFile = path.join(folder, 'glyphs.json');

if (!existsSync(glyphFile) || readFileSync(glyphFile, 'utf8') !== JSON.stringify(glyphs)) {
  const whole = readFileSync(require.resolve(`${IONICONS}/fonts/Ionicons.ttf`));
  const font = createFont(whole, { type: 'ttf', subset: Object.values(glyphs) });
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'ionicons.ttf'), font.write({ type: 'ttf' }));
  writeFileSync(glyphFile, JSON.stringify(glyphs));
}
