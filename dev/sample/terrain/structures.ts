import times from 'lodash/times';

import type { Size } from '@/types/geometry';

import { type AreaLayout, type AreaStyle, listStructures, type Structure } from '../mapLayouts';
import type { Random } from '../mapRandom';
import type { Biome } from './biomes';

const CROP_COLORS = ['#7c8a42', '#a0914c', '#566f38', '#75593a'];
const FLOWER_COLORS = ['#d9d2a8', '#c9a94e', '#a98bc0', '#8fae58'];
const UNPAVED_STYLES: AreaStyle[] = ['craters', 'fields', 'meadow', 'pit'];

/** Returns the markup of one structure, centred on the origin. */
type StructureRenderer = (size: Size, roofColor: string, random: Random) => string;

function renderRectangle({ width, height }: Size, attributes: string): string {
  return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" ${attributes}/>`;
}

const renderPitchedRoof: StructureRenderer = (size, roofColor) =>
  renderRectangle(size, `fill="${roofColor}"`) +
  renderRectangle(size, 'fill="url(#ribs)"') +
  renderRectangle(size, 'fill="url(#pitch)" stroke="#0006"');

const renderRoofFixtures: StructureRenderer = ({ width, height }, _, random) =>
  times(Math.round((width * height) / 900), () => {
    const [x, y] = [width, height].map((length) => random.getNumber(-0.38, 0.25) * length);
    const frame = `width="${random.getNumber(4, 12)}" height="${random.getNumber(4, 8)}" transform="translate(${x} ${y})"`;
    return `<rect x="2" y="2" ${frame} fill="#0007"/><rect ${frame} fill="${random.pickValue(['#c3c7c9', '#46525c', '#8d9498'])}"/>`;
  }).join('');

const renderBuilding: StructureRenderer = (...parameters) =>
  renderPitchedRoof(...parameters) + renderRoofFixtures(...parameters);

const STRUCTURE_RENDERERS: Record<AreaStyle, StructureRenderer> = {
  halls: renderBuilding,
  houses: renderBuilding,
  outpost: renderBuilding,
  campus: (size, roofColor, random) =>
    renderRectangle({ width: 96, height: 20 }, 'fill="#7d8287" stroke="#0005"') +
    renderRectangle(size, `fill="${roofColor}" stroke="#c9c9c4" stroke-width="3"`) +
    renderRectangle(
      { width: size.width - 6, height: size.height - 6 },
      'fill="#0002" stroke="#0005" stroke-width="2"',
    ) +
    renderRoofFixtures(size, roofColor, random),
  yard: (size, roofColor) =>
    renderRectangle(size, `fill="${roofColor}"`) +
    renderRectangle(size, 'fill="url(#ribs)" stroke="#fff3"'),
  panels: (size) =>
    renderRectangle(size, 'fill="#35587c"') +
    renderRectangle(size, 'fill="url(#panes)" stroke="#b9c6d0"'),
  tanks: ({ height }, roofColor) =>
    `<circle r="${height / 2}" fill="${roofColor}"/><circle r="${height / 2}" fill="url(#dome)" stroke="#fff5" stroke-width="2"/>` +
    `<circle r="${height / 3}" fill="none" stroke="#0003"/><path d="M0 0H40" stroke="#9b9fa1" stroke-width="3"/><circle r="5" fill="#33363a"/>`,
  dishes: ({ height }) =>
    `<circle r="${height / 2}" fill="#d5d9dc"/><circle r="${height / 2}" fill="url(#bowl)" stroke="#f0f2f3" stroke-width="3"/>` +
    times(
      3,
      (index) => `<circle r="${((index + 1) * height) / 8}" fill="none" stroke="#0002"/>`,
    ).join('') +
    times(
      3,
      (index) =>
        `<path d="M0 0H${height / 2}" transform="rotate(${index * 120})" stroke="#555c63" stroke-width="2"/>`,
    ).join('') +
    '<circle r="6" fill="#3d434a"/>',
  craters: ({ height }, _, random) => {
    const { x, y } = random.getPosition({ x: 0, y: 0 }, 36);
    const radius = height * random.getNumber(0.2, 0.6);
    return (
      `<circle cx="${x}" cy="${y}" r="${radius * 1.9}" fill="url(#scorch)"/>` +
      `<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#bowl)" stroke="url(#dome)" stroke-width="7"/>`
    );
  },
  fields: (_size, _roofColor, random) =>
    [random.pickValue(CROP_COLORS), 'url(#ribs)', 'url(#ribs)']
      .map((fill) =>
        renderRectangle(
          { width: 82, height: 108 },
          `fill="${fill}" opacity=".8" stroke="#2a3620" stroke-width="3"`,
        ),
      )
      .join(''),
  meadow: (_size, _roofColor, random) =>
    times(110, () => {
      const { x, y } = random.getPosition({ x: 0, y: 0 }, 62);
      return `<circle cx="${x}" cy="${y}" r="${random.getNumber(1, 3)}" fill="${random.pickValue(FLOWER_COLORS)}" opacity=".6"/>`;
    }).join(''),
  pit: ({ width, height }) =>
    times(6, (index) => {
      const fraction = 0.62 - index * 0.095;
      return `<ellipse rx="${width * fraction}" ry="${height * fraction}" fill="#2a2b3045" stroke="url(#bowl)" stroke-width="11"/>`;
    }).join(''),
};

function positionMarkup({ x, y, angleDegrees }: Structure, markup: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${angleDegrees})">${markup}</g>`;
}

export function renderPavement(area: AreaLayout): string {
  if (UNPAVED_STYLES.includes(area.style)) return '';
  return listStructures(area)
    .map((structure) => positionMarkup(structure, renderRectangle(structure, 'stroke-width="40"')))
    .join('');
}

export function renderStructures(area: AreaLayout, biome: Biome, random: Random): string {
  const renderStructure = STRUCTURE_RENDERERS[area.style];
  const structures = listStructures(area).map((structure) =>
    positionMarkup(
      structure,
      renderStructure(structure, random.pickValue(biome.roofColors), random),
    ),
  );
  const filterId = UNPAVED_STYLES.includes(area.style) ? 'erosion' : 'shadow';
  return `<g filter="url(#${filterId})">${structures.join('')}</g>`;
}
