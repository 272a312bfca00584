import { queryKeepRow } from '../support/keepList';
import { pressRole, renderApp, typeText } from '../support/renderApp';

it('check 3: shows the demand of a hideout target, less the inventory, in the keep list', async () => {
  await renderApp({ path: '/hideout' });
  await pressRole('button', 'Increase Armory target level');
  await pressRole('tab', /^Missing/);
  await typeText('Bench Vise in my stash', '1');

  await pressRole('button', 'Back');
  await pressRole('tab', 'Keep');
  await pressRole('switch', 'Only tracked goals');

  expect(queryKeepRow('bench_vise')).toHaveTextContent(/Needed 3 for tracked goals/);
});
