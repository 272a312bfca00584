/** A body of water: a band of `width` along the smoothed line through `course`. */
type Water = { width: number; course: [x: number, y: number][] };

export type Biome = {
  groundColors: [base: string, patches: string, speckles: string];
  /** The height of the hills, as the `surfaceScale` of the lighting filter. */
  relief: number;
  waterColor: string;
  waters: Water[];
  /** The lit and shaded colour of trees, or of boulders underground. */
  treeColors: [light: string, dark: string];
  groveCount: number;
  roofColors: string[];
  /** Railway tunnels replace the roads. */
  isUnderground?: boolean;
};

/** By tile name, which is `<map id>-<floor id>`. */
// prettier-ignore
export const BIOMES: Record<string, Biome> = {
  'cinder_flats-surface': {
    groundColors: ['#74604f', '#3d3633', '#96683f'],
    relief: 42,
    waterColor: '#2b4a4c',
    waters: [
      { width: 44, course: [[-80, 1330], [300, 1440], [620, 1380], [620, 1800], [950, 1820], [1350, 1880], [1700, 2200]] },
      { width: 150, course: [[100, 620], [170, 680], [260, 660]] },
    ],
    treeColors: ['#77753c', '#2c3018'],
    groveCount: 60,
    roofColors: ['#a35f43', '#8d8a86', '#b3a592', '#7d4b3b'],
  },
  'harrow_docks-surface': {
    groundColors: ['#66695f', '#465540', '#837d68'],
    relief: 24,
    waterColor: '#173b52',
    waters: [
      { width: 900, course: [[1200, -400], [1750, 200], [1560, 900], [1520, 1700], [1380, 2500], [700, 2950]] },
      { width: 90, course: [[-80, 2090], [300, 2080], [620, 1920], [1150, 1980]] },
    ],
    treeColors: ['#5b7a40', '#1d311c'],
    groveCount: 120,
    roofColors: ['#a9523f', '#4c7899', '#aab0b3', '#c0954a', '#6d7a80'],
  },
  'glasswood-surface': {
    groundColors: ['#55693d', '#33492e', '#78804a'],
    relief: 34,
    waterColor: '#245561',
    waters: [
      { width: 250, course: [[560, 1300], [660, 1340], [720, 1460]] },
      { width: 40, course: [[1700, 700], [1150, 780], [900, 700], [920, 1100], [640, 1340], [250, 1330], [-80, 1480]] },
    ],
    treeColors: ['#5a9150', '#12301f'],
    groveCount: 520,
    roofColors: ['#94553f', '#707c86', '#a89878'],
  },
  'sunken_metro-top': {
    groundColors: ['#62656a', '#444c4b', '#5a684b'],
    relief: 20,
    waterColor: '#1f4648',
    waters: [
      { width: 150, course: [[-80, 1000], [350, 900], [750, 860], [1150, 1080], [1700, 1150]] },
      { width: 110, course: [[250, 950], [260, 1450], [760, 1560], [740, 2100], [500, 2650]] },
    ],
    treeColors: ['#668448', '#20341f'],
    groveCount: 150,
    roofColors: ['#9a9da3', '#777f8a', '#a8806a', '#5f8a80'],
  },
  'sunken_metro-bottom': {
    groundColors: ['#30343f', '#1c1f28', '#2c4046'],
    relief: 75,
    waterColor: '#124a52',
    waters: [
      { width: 120, course: [[150, -80], [330, 700], [150, 1400], [230, 2100], [600, 2650]] },
      { width: 190, course: [[180, 1620], [700, 1700], [1000, 1480], [1400, 1480]] },
    ],
    treeColors: ['#565d6e', '#1a1d25'],
    groveCount: 60,
    roofColors: ['#8b919c', '#6f7d8a', '#9c8a5c'],
    isUnderground: true,
  },
  'meridian_array-surface': {
    groundColors: ['#a08558', '#7d6040', '#77753f'],
    relief: 48,
    waterColor: '#2f6670',
    waters: [{ width: 34, course: [[1700, 1600], [1300, 1760], [950, 1650], [900, 2000], [560, 2000], [600, 2650]] }],
    treeColors: ['#7d8644', '#333d1e'],
    groveCount: 45,
    roofColors: ['#d3d2cb', '#aeb4b8', '#b9a488'],
  },
  'frostline_quarry-surface': {
    groundColors: ['#aebccb', '#66748a', '#cfd9e2'],
    relief: 66,
    waterColor: '#4c7f9e',
    waters: [
      { width: 240, course: [[240, 1980], [340, 2060], [380, 2180]] },
      { width: 36, course: [[-80, 1700], [200, 1850], [380, 2200], [300, 2650]] },
    ],
    treeColors: ['#52756b', '#14292a'],
    groveCount: 170,
    roofColors: ['#a34c3f', '#cfd8df', '#637587'],
  },
};
