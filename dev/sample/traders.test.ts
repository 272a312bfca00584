import { createSampleRotatingTraders, SAMPLE_TRADERS } from './traders';

const NOW_MS = Date.parse('2026-11-03T06:00:00Z');
const ROTATION_END_MS = Date.parse('2026-11-05T18:00:00Z');

describe('sample traders', () => {
  it('has six traders, of which the last one rotates', () => {
    const traders = [...SAMPLE_TRADERS, ...createSampleRotatingTraders(NOW_MS)];

    expect(traders.map(({ isRotating }) => isRotating)).toEqual([...Array(5).fill(false), true]);
  });

  it('keeps a rotation until its end', () => {
    expect(createSampleRotatingTraders(ROTATION_END_MS - 1)).toEqual(
      createSampleRotatingTraders(NOW_MS),
    );
  });

  it('changes the offers at the rotation end', () => {
    expect(createSampleRotatingTraders(ROTATION_END_MS)[0].offers).not.toEqual(
      createSampleRotatingTraders(NOW_MS)[0].offers,
    );
  });
});
