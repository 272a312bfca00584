import { SAMPLE_ITEMS } from './items';
import { SAMPLE_ATTACHMENTS, SAMPLE_WEAPONS } from './weapons';

it('has a weapon record for each weapon item', () => {
  const weaponItems = SAMPLE_ITEMS.filter(({ stats }) => 'Ammo Type' in stats);

  expect(SAMPLE_WEAPONS.map(({ id }) => id)).toEqual(weaponItems.map(({ id }) => id));
});

it('resolves the ammunition of each weapon', () => {
  expect(SAMPLE_WEAPONS.filter(({ ammoItemId }) => !ammoItemId)).toEqual([]);
});

it('lists exactly the sample attachments in the weapon slots', () => {
  const listedIds = SAMPLE_WEAPONS.flatMap(({ slots }) =>
    slots.flatMap(({ attachmentIds }) => attachmentIds),
  );

  expect(new Set(listedIds)).toEqual(new Set(SAMPLE_ATTACHMENTS.map(({ id }) => id)));
});

it('derives a modifier for each attachment', () => {
  expect(SAMPLE_ATTACHMENTS.filter(({ modifiers }) => modifiers.length === 0)).toEqual([]);
});
