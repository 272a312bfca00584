import { createSampleMapPoints } from '../../dev/sample/maps';
import { getViewCenter, openFirstSearchResult, renderMap } from '../support/mapScreen';

it('check 8: centres the view on an extract that is searched by name', async () => {
  const extract = createSampleMapPoints('cinder_flats').find(
    ({ label }) => label === 'Ring Road Elevator',
  )!;
  await renderMap('/maps/cinder_flats');

  await openFirstSearchResult('Ring Road Elevator');

  expect(getViewCenter()).toEqual({ x: extract.x, y: extract.y });
});
