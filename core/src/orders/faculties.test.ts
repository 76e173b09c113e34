import { expect, test } from 'vitest';
import { kitsThatFit, mustAskFaculty } from './faculties';

const kitsOf = (...faculties: (string | null)[]) => [
  ...faculties.map((faculty, at) => ({ id: at + 1, studyYear: 2, faculty })),
  { id: 99, studyYear: 3, faculty: 'Elsewhere' },
];

test.for([
  { named: [null, null], own: null, asked: false, fitting: [2, 1] },
  { named: ['Pharos', null, 'Pharos'], own: null, asked: false, fitting: [3, 2, 1] },
  { named: ['Pharos', 'Alexandria'], own: null, asked: true, fitting: [2, 1] },
  { named: ['Pharos', null, 'Pharos', 'Alexandria'], own: 'Pharos', asked: false, fitting: [3, 2, 1] },
  { named: [null, 'Pharos', 'Alexandria'], own: '', asked: false, fitting: [1] },
  { named: ['Alexandria'], own: 'Pharos', asked: false, fitting: [] },
])('kits for $named and a student of $own', ({ named, own, asked, fitting }) => {
  const kits = kitsOf(...named).map((kit) => ({ ...kit, titleAr: '', titleEn: '', active: true, items: [] }));
  const student = { studyYear: 2, faculty: own };

  expect(mustAskFaculty(kits, student)).toBe(asked);
  expect(kitsThatFit(kits, student).map(({ id }) => id)).toEqual(fitting);
});
