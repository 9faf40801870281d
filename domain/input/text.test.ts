import { expect, test } from 'vitest';
import { orchardFields } from '../orchard/orchard';
import { packingHouseFields } from '../packing-house/packing-house';
import { explain } from '../problem/problem';
import { check } from '../problem/validate';

const { gaccRegNo, name, ownerName } = orchardFields.shape;
const refusal = (rule, text) => explain(check(rule, text).fields.body, 'en');

test('codes are tidied before their rule applies', () => {
  expect(check(gaccRegNo, ' id–st‑ＯＲ−0001\u200b ').value).toBe('ID-ST-OR-0001');
  expect(check(packingHouseFields.shape.regNo, 'Kemtan  RI ph-72.08/0001').value).toBe(
    'KEMTAN RI PH-72.08/0001',
  );
});

test('a refusal names its cause', () => {
  expect(refusal(gaccRegNo, 'ID_ST_0001')).toBe('“_” is not allowed here.');
  expect(refusal(gaccRegNo, 'ID ST 0001')).toBe('A space is not allowed here.');
  expect(refusal(ownerName, 'Andr\ufffd')).toBe('“\ufffd” is not allowed here.');
  expect(refusal(gaccRegNo, 'ID-1')).toBe('Use at least 6 characters.');
  expect(refusal(packingHouseFields.shape.addressText, '\u200b\n')).toBe('Fill this in.');
  expect(refusal(name, '  ')).toBe('Fill this in.');
  expect(refusal(name, 'Kebun ทุเรียน')).toBe('“ท” cannot be printed on a label.');
  expect(refusal(ownerName, 'Siti\u0000')).toBe('“U+0000” is not allowed here.');
});
