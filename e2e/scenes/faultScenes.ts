import type { ListScenes, Scene } from '../support/scene';

/** Runs in the page. */
function simulateFullStorage() {
  Storage.prototype.setItem = () => {
    throw new Error('The storage quota is exceeded');
  };
}

const SAMPLE_SCENES: Scene[] = [
  { name: 'fault-corrupt-value', path: '/', playerValues: { progress: 'corrupt' } },
  {
    name: 'fault-full-storage',
    path: '/notes/edit',
    async prepare(page) {
      await page.evaluate(simulateFullStorage);
      await page.getByRole('textbox').first().fill('Loadout');
    },
  },
  {
    name: 'fault-failed-retry',
    path: '/?network=offline',
    prepare: (page, t) => page.getByRole('button', { name: t('common.retry') }).tap(),
  },
];

export const listFaultScenes: ListScenes = (dataSource) =>
  dataSource === 'sample' ? SAMPLE_SCENES : [];
