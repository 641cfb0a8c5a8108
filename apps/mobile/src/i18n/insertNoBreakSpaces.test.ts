import { insertNoBreakSpaces } from './insertNoBreakSpaces';

test.each([
  ['We received NPR 12,500 for your trek.', 'NPR\u00a012,500'],
  ['Your places are held until 11:48 am.', '11:48\u00a0am'],
  ['Up 830 m, where less is advised.', '830\u00a0m'],
])('a number is joined to its unit in "%s"', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toContain(expected);
});

test.each(['NPR 145,000', 'Includes 3 meals, priced in NPR only.'])('"%s" is unchanged', (text) => {
  expect(insertNoBreakSpaces(text)).toBe(text);
});
