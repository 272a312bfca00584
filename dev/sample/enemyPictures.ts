import { icons as iconSet } from '@iconify-json/game-icons';
import times from 'lodash/times';
import { z } from 'zod';

const WIDTH = 640;
const HEIGHT = 360;
const GROUND_Y = 268;
const AIRBORNE_CENTER_Y = 145;
const GLYPH_SIZE = 512;
const PARTICLE_COUNT = 36;

const SKIES = {
  dawn: { zenith: '#35608F', horizon: '#FFD3A1', land: '#1B2130', light: '#FF3B30' },
  day: { zenith: '#1F66B5', horizon: '#CBE8F7', land: '#12202E', light: '#FF3B30' },
  dusk: { zenith: '#3B2A6B', horizon: '#FF9E7A', land: '#1D1226', light: '#FFE45C' },
  dust: { zenith: '#94622E', horizon: '#F7DDA4', land: '#261A0E', light: '#FF3B30' },
  ember: { zenith: '#5C1512', horizon: '#FFA23E', land: '#1F0B08', light: '#FFF1A8' },
  frost: { zenith: '#5B7797', horizon: '#EEF5FC', land: '#172130', light: '#FF3B30' },
  mist: { zenith: '#2E5B5E', horizon: '#CDE8D8', land: '#0D1E1F', light: '#FFB52E' },
  night: { zenith: '#12173D', horizon: '#9C94F0', land: '#0B0D22', light: '#7CF3FF' },
  toxic: { zenith: '#13301F', horizon: '#B9DD6B', land: '#0B170D', light: '#FF7A2E' },
};

export const enemySceneSchema = z.strictObject({
  icon: z.string().refine((iconName) => iconName in iconSet.icons, 'Unknown icon name'),
  sky: z.custom<keyof typeof SKIES>((skyName) => String(skyName) in SKIES, 'Unknown sky name'),
  horizon: z.enum(['hills', 'peaks', 'skyline']),
  /** The height of the machine, in picture pixels. */
  size: z.number(),
  /** The position of the machine's lamp, in glyph coordinates. */
  light: z.strictObject({ x: z.number(), y: z.number() }),
  isAirborne: z.boolean().default(false),
});

type EnemyScene = z.output<typeof enemySceneSchema>;

/** Each returns the path commands from the previous vertex to the vertex at `x`, `y`. */
const HORIZONS = {
  hills: {
    step: 130,
    height: 46,
    drawSegment: (x: number, y: number) => `S${x - 60} ${y} ${x} ${y}`,
  },
  peaks: { step: 46, height: 74, drawSegment: (x: number, y: number) => `L${x} ${y}` },
  skyline: { step: 24, height: 80, drawSegment: (x: number, y: number) => `V${y}H${x}` },
};

/** Returns a deterministic pseudo-random number from 0 to 1. */
function computeNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 91.7) * 4375.85) % 1;
}

/** Returns path data for a silhouette that rises from `baseY` and fills the picture below it. */
function createHorizonPath(horizon: EnemyScene['horizon'], baseY: number, seed: number): string {
  const { step, height, drawSegment } = HORIZONS[horizon];
  const segments = times(Math.ceil(WIDTH / step), (index) =>
    drawSegment((index + 1) * step, Math.round(baseY - computeNoise(seed + index) * height)),
  );
  return `M0 ${baseY}${segments.join('')}V${HEIGHT}H0Z`;
}

function renderGlowGradient(id: string, color: string): string {
  return (
    `<radialGradient id="${id}"><stop offset="0" stop-color="${color}"/>` +
    `<stop offset="0.3" stop-color="${color}" stop-opacity="0.55"/>` +
    `<stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`
  );
}

function renderParticles(seed: number): string {
  return times(PARTICLE_COUNT, (index) => {
    const x = Math.round(computeNoise(seed + index) * WIDTH);
    const y = Math.round(computeNoise(seed * 2 + index) * GROUND_Y);
    return `<circle cx="${x}" cy="${y}" r="${index % 3 ? 0.9 : 1.6}" fill="#FFFFFF" opacity="0.4"/>`;
  }).join('');
}

function renderMachine({ icon, sky, size, light, isAirborne }: EnemyScene): string {
  const top = isAirborne ? AIRBORNE_CENTER_Y - size / 2 : GROUND_Y - size * 0.93;
  const glyph = iconSet.icons[icon]!.body.replaceAll('currentColor', SKIES[sky].land);
  return (
    `<g transform="translate(${(WIDTH - size) / 2} ${top}) scale(${size / GLYPH_SIZE})">${glyph}` +
    `<circle cx="${light.x}" cy="${light.y}" r="85" fill="url(#lamp)"/>` +
    `<ellipse cx="${light.x}" cy="${light.y}" rx="260" ry="7" fill="url(#lamp)"/>` +
    `<circle cx="${light.x}" cy="${light.y}" r="11" fill="#FFFFFF"/></g>`
  );
}

/** Returns a data URI of a machine's silhouette against a hazy landscape, at 16:9. */
export function createEnemyPicture(scene: EnemyScene): string {
  const { zenith, horizon, land, light } = SKIES[scene.sky];
  const seed = scene.size + scene.light.y;
  const sunX = Math.round(WIDTH * (0.3 + computeNoise(seed) * 0.4));
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">`,
    '<defs><linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">',
    `<stop offset="0" stop-color="${zenith}"/><stop offset="0.68" stop-color="${horizon}"/>`,
    `</linearGradient>${renderGlowGradient('sun', horizon)}${renderGlowGradient('lamp', light)}</defs>`,
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>`,
    `<circle cx="${sunX}" cy="135" r="250" fill="url(#sun)"/>`,
    `<circle cx="${sunX}" cy="135" r="52" fill="#FFFFFF" opacity="0.4"/>`,
    `<path d="${createHorizonPath(scene.horizon, 235, seed)}" fill="${zenith}" opacity="0.25"/>`,
    `<path d="${createHorizonPath(scene.horizon, 275, seed * 3)}" fill="${zenith}" opacity="0.45"/>`,
    `<ellipse cx="${WIDTH / 2}" cy="${GROUND_Y - 20}" rx="400" ry="60" fill="url(#sun)" opacity="0.8"/>`,
    `<path d="${createHorizonPath('hills', 285, seed * 5)}" fill="${land}" opacity="0.55"/>`,
    `<ellipse cx="${WIDTH / 2}" cy="${HEIGHT}" rx="460" ry="${HEIGHT - GROUND_Y}" fill="${land}"/>`,
    renderMachine(scene),
    renderParticles(seed),
    '</svg>',
  ].join('');
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
