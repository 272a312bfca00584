import times from 'lodash/times';

import { isOnFloor } from '@/domain/maps/floors';
import { getDistance } from '@/domain/maps/geometry';
import type { Point } from '@/types/geometry';

import { listStructures, type MapLayout, SAMPLE_MAP_SIZE } from '../mapLayouts';
import { createRandom, type Random } from '../mapRandom';
import { type Band, createBand, createRoads, isNearBand, renderBands } from './bands';
import type { Biome } from './biomes';
import { renderPavement, renderStructures } from './structures';

const { width: WIDTH, height: HEIGHT } = SAMPLE_MAP_SIZE;
const FULL_FRAME = `x="0" y="0" width="${WIDTH}" height="${HEIGHT}"`;
const FULL_FILTER_REGION = `filterUnits="userSpaceOnUse" ${FULL_FRAME}`;
const ROAD_EXITS: Point[] = [
  { x: 640, y: -40 },
  { x: -40, y: 1240 },
  { x: 120, y: HEIGHT + 40 },
];
const TREES_PER_GROVE = 22;

function renderDefinitions({ relief, treeColors }: Biome, seed: number): string {
  const renderNoise = (frequency: number, octaveCount: number): string =>
    `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="${octaveCount}" seed="${seed}"/>`;
  const renderMaskFilter = (id: string, frequency: number): string =>
    `<filter id="${id}" ${FULL_FILTER_REGION}>${renderNoise(frequency, 5)}<feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 5 0 0 0 -2.3"/><feComposite in="SourceGraphic" operator="in"/></filter>`;
  const renderDisplacement = (frequency: number, scale: number): string =>
    `${renderNoise(frequency, 3)}<feDisplacementMap in="SourceGraphic" scale="${scale}" xChannelSelector="R" yChannelSelector="G"/>`;
  const shadow = '<feDropShadow dx="6" dy="6" stdDeviation="2" flood-opacity=".6"/>';
  return `<defs>
    ${renderMaskFilter('patches', 0.003)}
    ${renderMaskFilter('speckles', 0.011)}
    ${renderMaskFilter('stains', 0.03)}
    <filter id="relief" ${FULL_FILTER_REGION}>${renderNoise(0.004, 6)}<feDiffuseLighting surfaceScale="${relief * 1.6}" diffuseConstant=".8"><feDistantLight azimuth="225" elevation="40"/></feDiffuseLighting><feGaussianBlur stdDeviation="1.1"/></filter>
    <filter id="shore" ${FULL_FILTER_REGION}>${renderDisplacement(0.009, 70)}<feGaussianBlur stdDeviation=".8"/></filter>
    <filter id="erosion">${renderDisplacement(0.02, 16)}<feGaussianBlur stdDeviation=".6"/></filter>
    <filter id="foliage" ${FULL_FILTER_REGION}>${renderDisplacement(0.14, 13)}${shadow}</filter>
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%">${shadow}</filter>
    <filter id="blur" ${FULL_FILTER_REGION}><feGaussianBlur stdDeviation="22"/></filter>
    <radialGradient id="tree" fx=".3" fy=".3"><stop stop-color="${treeColors[0]}"/><stop offset="1" stop-color="${treeColors[1]}"/></radialGradient>
    <radialGradient id="scorch"><stop stop-color="#0009"/><stop offset="1" stop-color="#0000"/></radialGradient>
    <linearGradient id="pitch" x2="0" y2="1"><stop offset=".5" stop-color="#fff2"/><stop offset=".5" stop-color="#0005"/></linearGradient>
    <linearGradient id="dome" y2="1"><stop offset=".15" stop-color="#fff5"/><stop offset=".8" stop-color="#0008"/></linearGradient>
    <linearGradient id="bowl" y2="1"><stop offset=".2" stop-color="#000a"/><stop offset=".9" stop-color="#fff4"/></linearGradient>
    <pattern id="ribs" width="6" height="6" patternUnits="userSpaceOnUse"><path d="M1 0V6" stroke="#0002" stroke-width="2"/></pattern>
    <pattern id="panes" width="9" height="9" patternUnits="userSpaceOnUse"><path d="M0 9V0H9" fill="none" stroke="#cfe2f088" stroke-width="1.5"/></pattern>
  </defs>`;
}

function renderGround({ groundColors: [base, patches, speckles] }: Biome): string {
  return `<rect ${FULL_FRAME} fill="${base}"/>
    <rect ${FULL_FRAME} fill="${patches}" filter="url(#patches)"/>
    <rect ${FULL_FRAME} fill="${speckles}" filter="url(#speckles)" opacity=".55"/>
    <rect ${FULL_FRAME} filter="url(#relief)" style="mix-blend-mode:hard-light" opacity=".7"/>`;
}

/** Levels the relief around `areas`. */
function renderClearings(areas: Point[], { groundColors }: Biome): string {
  const circles = areas.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="215"/>`).join('');
  return `<g filter="url(#shore)" opacity=".6"><g fill="${groundColors[0]}" filter="url(#blur)">${circles}</g></g>`;
}

function renderWaters(waters: Band[], { waterColor }: Biome): string {
  return `<g filter="url(#shore)">
    ${renderBands(waters, 22, 'stroke="#b5ab8e" opacity=".35"')}
    ${renderBands(waters, 0, `stroke="${waterColor}"`)}
    ${renderBands(waters, 0, 'stroke="#9fe0e0" opacity=".14"')}
    ${renderBands(waters, -36, 'stroke="#03121f" opacity=".45" filter="url(#blur)"')}
  </g>`;
}

function renderRoads(roads: Band[], { isUnderground }: Biome): string {
  if (isUnderground) {
    return `${renderBands(roads, 14, 'stroke="#0b0c10"')}
      ${renderBands(roads, 0, 'stroke="#5b5d60"')}
      ${renderBands(roads, -26, 'stroke="#33302d" stroke-dasharray="3 6" stroke-linecap="butt"')}
      ${renderBands(roads, -34, 'stroke="#a4a9ae"')}
      ${renderBands(roads, -38, 'stroke="#45454a"')}`;
  }
  return `${renderBands(roads, 14, 'stroke="#000" opacity=".16"')}
    ${renderBands(roads, 4, 'stroke="#93908a"')}
    ${renderBands(roads, 0, 'stroke="#47484b"')}
    ${renderBands(roads, -Infinity, 'stroke="#b8b29a" stroke-dasharray="8 10"')}`;
}

function renderExtractPad({ x, y }: Point): string {
  return `<g transform="translate(${x} ${y})"><circle r="36" fill="#74777a" stroke="#2a2c2f" stroke-width="2"/><circle r="29" fill="none" stroke="#c9a53c" stroke-width="4" stroke-dasharray="8 7"/><rect x="-15" y="-15" width="30" height="30" fill="#383d43" stroke="#a9adb1" stroke-width="2"/></g>`;
}

function renderTrees(biome: Biome, random: Random, isClear: (position: Point) => boolean): string {
  const positions = times(biome.groveCount).flatMap(() => {
    const center = { x: random.getNumber(0, WIDTH), y: random.getNumber(0, HEIGHT) };
    return times(TREES_PER_GROVE, () => random.getPosition(center, random.getNumber(30, 130)));
  });
  const trees = positions
    .filter(isClear)
    .map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${random.getNumber(6, 15)}"/>`);
  return `<g fill="url(#tree)" filter="url(#foliage)">${trees.join('')}</g>`;
}

/** Returns an SVG of the floor `floorId` of `layout` from above, lit from the top left. */
export function renderTerrain(layout: MapLayout, floorId: string, biome: Biome): string {
  const random = createRandom(`${layout.id}/${floorId}`);
  const areas = layout.areas.filter((area) => isOnFloor(area, floorId));
  const extracts = layout.extracts.filter((extract) => isOnFloor(extract, floorId));
  const roadWidth = biome.isUnderground ? 48 : 18;
  const roads = createRoads([...areas, ...extracts, ...ROAD_EXITS], roadWidth, random);
  const waters = biome.waters.map(({ course, width }) =>
    createBand(
      course.map(([x, y]) => ({ x, y })),
      width,
    ),
  );
  const structures = areas.flatMap(listStructures);
  const isClear = (position: Point): boolean =>
    structures.every((structure) => getDistance(structure, position) > structure.width / 2 + 45) &&
    extracts.every((extract) => getDistance(extract, position) > 55) &&
    [...roads, ...waters].every((band) => !isNearBand(band, position, 20));

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" color-interpolation-filters="sRGB">
    ${renderDefinitions(biome, Math.round(random.getNumber(1, 999)))}
    ${renderGround(biome)}
    ${renderClearings(areas, biome)}
    ${renderWaters(waters, biome)}
    ${renderRoads(roads, biome)}
    <g fill="#5b5d60" stroke="#5b5d60" stroke-linejoin="round" filter="url(#erosion)" opacity=".85">${areas.map(renderPavement).join('')}</g>
    ${areas.map((area) => renderStructures(area, biome, random)).join('')}
    ${extracts.map(renderExtractPad).join('')}
    ${renderTrees(biome, random, isClear)}
    <rect ${FULL_FRAME} fill="#1c1712" filter="url(#stains)" opacity=".2"/>
    <rect ${FULL_FRAME} fill="#0a102020"/>
  </svg>`;
}
