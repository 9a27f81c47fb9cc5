import { buildCredit } from '@test/factories';

import { createCreditLines, getTrackCredits } from './credit-lines';

it('merges one person’s roles into one line', () => {
  const credits = [
    buildCredit({ role: 'Guitar' }),
    buildCredit({ role: 'Vocals', tracksLabel: 'A2' }),
  ];

  expect(createCreditLines(credits, { hasTrackLabels: true })).toEqual([
    { name: 'Mara Quill', roles: 'Guitar · Vocals on A2' },
  ]);
});

it('omits a guest on other tracks from a track’s credits', () => {
  const guest = buildCredit({ name: 'Guest', isAlbumWide: false, trackPositions: [2] });

  expect(getTrackCredits([buildCredit(), guest], 1).map(({ name }) => name)).toEqual([
    'Mara Quill',
  ]);
});
