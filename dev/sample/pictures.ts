import { icons as iconSet } from '@iconify-json/game-icons';

import weaponGlyphs from './data/weaponGlyphs.json';

/** Width and height of the coordinate system of every glyph in the icon set. */
const VIEW_BOX_SIZE = 512;

type Gradient = readonly [startColor: string, endColor: string];

const PALETTES = {
  amber: ['#FFE08A', '#E8891C'],
  berry: ['#F08BC0', '#9A3F9E'],
  blueprint: ['#3C8CE7', '#1A4696'],
  brass: ['#F5DC9A', '#B0822E'],
  canvas: ['#E3D3A8', '#97835A'],
  chemical: ['#EEFA8C', '#62B92F'],
  circuit: ['#93F2C0', '#1E9E72'],
  cloth: ['#AFC8EE', '#5672AE'],
  copper: ['#FFC59A', '#C5622D'],
  energy: ['#AEF6FF', '#2A8DF2'],
  fire: ['#FFCB57', '#F0442A'],
  glass: ['#EAFDFF', '#6FBBD3'],
  gold: ['#FFF2A8', '#DDA012'],
  gunmetal: ['#D3DAE3', '#778393'],
  hazard: ['#FFE95C', '#E5A400'],
  ivory: ['#FFFBF0', '#C2B496'],
  leather: ['#D9A275', '#8C5333'],
  medical: ['#FFF3F3', '#F2545B'],
  olive: ['#C9D493', '#6B7F3E'],
  plant: ['#BDEE7E', '#35984A'],
  plastic: ['#9BEDE5', '#2C97AC'],
  red: ['#FF9C8C', '#CF3038'],
  rubber: ['#CBC6D0', '#7C7585'],
  rust: ['#EDA66C', '#A04527'],
  steel: ['#F1F6FB', '#8397AE'],
  violet: ['#E2C6FF', '#8552E8'],
  wood: ['#EBC38A', '#A06A34'],
} as const satisfies Record<string, Gradient>;

/** Path data by icon name, for weapons and attachments that the icon set lacks. */
const WEAPON_GLYPH_PATHS: Record<string, string> = weaponGlyphs;

const BLUEPRINT_SHEET_PATH =
  'M56 24H400L488 112V456Q488 488 456 488H56Q24 488 24 456V56Q24 24 56 24Z';
const BLUEPRINT_CORNER_PATH = 'M400 24L488 112H424Q400 112 400 88Z';
const BLUEPRINT_GRID_PATH = 'M140 24V488M256 24V488M372 24V488M24 140H488M24 256H488M24 372H488';
const BACKGROUND_PATH = `M0 0H${VIEW_BOX_SIZE}V${VIEW_BOX_SIZE}H0Z`;
const PORTRAIT_GLYPH_COLOR = '#14161A';

export type PaletteName = keyof typeof PALETTES;

export function isPaletteName(value: unknown): value is PaletteName {
  return typeof value === 'string' && value in PALETTES;
}

/** Returns the SVG paths of `iconName`, filled with `currentColor`. */
function getGlyphMarkup(iconName: string): string {
  const pathData = WEAPON_GLYPH_PATHS[iconName];
  if (pathData) {
    return `<path fill="currentColor" fill-rule="evenodd" d="${pathData}"/>`;
  }
  const icon = iconSet.icons[iconName];
  if (!icon) {
    throw new Error(`Icon "${iconName}" is not in @iconify-json/game-icons`);
  }
  return icon.body;
}

/** Returns the markup of the glyph `iconName`, centred in the view box at `scale`. */
function renderGlyph(iconName: string, fill: string, scale: number): string {
  const offset = Math.round((VIEW_BOX_SIZE * (1 - scale)) / 2);
  const paths = getGlyphMarkup(iconName).replaceAll('currentColor', fill);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${paths}</g>`;
}

/** Returns a base64 SVG data URI. `content` refers to the palette as `url(#gradient)`. */
function encodeSvgDataUri(content: string, paletteName: PaletteName): string {
  const [startColor, endColor] = PALETTES[paletteName];
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${VIEW_BOX_SIZE}" height="${VIEW_BOX_SIZE}" ` +
    `viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">` +
    '<defs><linearGradient id="gradient" x1="0.2" y1="0" x2="0.8" y2="1">' +
    `<stop offset="0" stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>` +
    `</linearGradient></defs>${content}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** Returns a data URI of a gradient-filled glyph on a transparent background. */
export function createGlyphPicture(iconName: string, paletteName: PaletteName): string {
  return encodeSvgDataUri(renderGlyph(iconName, 'url(#gradient)', 0.9), paletteName);
}

/** Returns a data URI of a dark glyph on an opaque gradient background. */
export function createPortraitPicture(iconName: string, paletteName: PaletteName): string {
  const background = `<path fill="url(#gradient)" d="${BACKGROUND_PATH}"/>`;
  const glyph = renderGlyph(iconName, PORTRAIT_GLYPH_COLOR, 0.76);
  return encodeSvgDataUri(background + glyph, paletteName);
}

/** Returns a data URI of a white glyph on a blueprint sheet. */
export function createBlueprintPicture(iconName: string): string {
  const sheet =
    `<path fill="url(#gradient)" d="${BLUEPRINT_SHEET_PATH}"/>` +
    `<path fill="none" stroke="#FFFFFF" stroke-opacity="0.16" stroke-width="5" d="${BLUEPRINT_GRID_PATH}"/>` +
    `<path fill="#A9D1FF" d="${BLUEPRINT_CORNER_PATH}"/>`;
  return encodeSvgDataUri(sheet + renderGlyph(iconName, '#FFFFFF', 0.64), 'blueprint');
}
