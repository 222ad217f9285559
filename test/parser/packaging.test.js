import { parseBack } from './parseText';

test.each([
  ['Sow by 08/2029', '2029-08-31'],
  ['Sow by end of Feb 28', '2028-02-29'],
  ['Sow before: year ending June 2029', '2029-06-30'],
  ['Packed for 2027 Sell by 11/27', '2027-11-30'],
  ['Packed for the 2027/2028 season', '2028-12-31'],
  ['Sell by 03/04/2028. Depth 1/2"', '2028-03-04'],
  ['T.H.T. 03-04-2028', '2028-04-03'],
  ['Ten minste houdbaar tot einde: 2029', '2029-12-31'],
  ['Keimgewähr bis 1/2030', '2030-01-31'],
  ['À utiliser de préférence avant fin : 12.28', '2028-12-31'],
  ['Sow by 092028', '2028-09-30'],
  ['Packed 03/2027', null],
  ['Germination 92% Tested 11/2026', null],
  ['Lot 2028', null],
  ['Sow before May 15', null],
  ['Sow by: see flap. Established 1998', null],
  ["Use by: Dec '28", '2028-12-31'],
  ['Exp. Dec 2028', '2028-12-31'],
  ['Aussaat bis 12/2028', '2028-12-31'],
  ['Verpakt 2026, kiemkracht gegarandeerd t/m 2029', '2029-12-31'],
  ['Uiterste gebruiksdatum 2029\nZaden getest op kiemkracht', '2029-12-31'],
  ['Packed far 2027', '2027-12-31'],
  ['Packed for: 8-12 hours of sun', null],
  ['Haltbar bis: 12.20', null],
])('reads the best-before date of %j', (text, expected) => {
  expect(parseBack(text).bestBefore).toBe(expected);
});

test.each([
  ['Packed for 2027', 2027],
  ['Packed year ending Aug 2026 Sow by 2029', 2026],
  ['Abgefüllt 09/2025', 2025],
  ['Sow by 2029', null],
])('reads the packing year of %j', (text, expected) => {
  expect(parseBack(text).packedYear).toBe(expected);
});

test.each([
  ['Approx. 1,500 seeds', '1,500 seeds'],
  ['Net wt. 1/2 oz', '1/2 oz'],
  ['Inhoud: 2,5 gram', '2,5 gram'],
  ['Sachet de 1 000 graines', '1 000 graines'],
  ['Seed count: 50', '50'],
  ['Sow 5 seeds per pot', null],
  ['Bears juicy beefsteaks of 300 g all summer', null],
  ['800 seeds/g', null],
  ['NET WT 500 MG', '500 mg'],
  ['Inhalt: 800 Kom', '800 Korn'],
  ['Inhoud: lg', '1g'],
])('reads the quantity of %j', (text, expected) => {
  expect(parseBack(text).quantityNote).toBe(expected);
});
