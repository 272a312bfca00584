import { listCompatibleAttachments, resolveLoadout, setAttachment, setWeapon } from './loadout';
import {
  createAttachment,
  createGunCatalog,
  createWeapon,
} from '../../../tests/support/gunBuilders';

const rifle = createWeapon('rifle', {
  slots: [
    { id: 'magazine', attachmentIds: ['rifle_magazine'] },
    { id: 'muzzle', attachmentIds: ['silencer', 'removed_brake'] },
  ],
});
const pistol = createWeapon('pistol', {
  slots: [
    { id: 'magazine', attachmentIds: ['pistol_magazine'] },
    { id: 'muzzle', attachmentIds: ['silencer'] },
  ],
});
const catalog = createGunCatalog(
  [rifle, pistol],
  ['silencer', 'rifle_magazine', 'pistol_magazine', 'wire_stock'].map((id) => createAttachment(id)),
);
const loadout = {
  weaponId: 'rifle',
  attachments: { muzzle: 'silencer', magazine: 'rifle_magazine' },
};

it('keeps the attachments that fit the new weapon', () => {
  expect(setWeapon(loadout, pistol)).toEqual({
    weaponId: 'pistol',
    attachments: { muzzle: 'silencer' },
  });
});

it('removes the key of an emptied slot', () => {
  expect(setAttachment(loadout, 'magazine', undefined).attachments).toStrictEqual({
    muzzle: 'silencer',
  });
});

it('offers only the compatible attachments that are in the catalog', () => {
  expect(listCompatibleAttachments(rifle, 'muzzle', catalog).map(({ id }) => id)).toEqual([
    'silencer',
  ]);
});

describe('resolveLoadout', () => {
  it('orders slots from the muzzle to the stock', () => {
    expect(resolveLoadout(loadout, catalog).slots.map(({ id }) => id)).toEqual([
      'muzzle',
      'magazine',
    ]);
  });

  it.each([
    ['silencer', 'muzzle', 'fitted'],
    ['removed_brake', 'muzzle', 'removed'],
    ['pistol_magazine', 'magazine', 'incompatible'],
    ['wire_stock', 'stock', 'incompatible'],
  ])('resolves %s in the %s slot as %s', (attachmentId, slotId, expectedStatus) => {
    const { slots } = resolveLoadout(
      { weaponId: 'rifle', attachments: { [slotId]: attachmentId } },
      catalog,
    );

    expect(slots.find(({ id }) => id === slotId)?.status).toBe(expectedStatus);
  });

  it('excludes an incompatible attachment from the fitted attachments', () => {
    const { fittedAttachments } = resolveLoadout({ ...loadout, weaponId: 'pistol' }, catalog);

    expect(fittedAttachments.map(({ id }) => id)).toEqual(['silencer']);
  });

  it('lists the attachments of a removed weapon', () => {
    const { slots } = resolveLoadout({ ...loadout, weaponId: 'removed_rifle' }, catalog);

    expect(slots.map(({ attachmentId }) => attachmentId)).toEqual(['silencer', 'rifle_magazine']);
  });
});
