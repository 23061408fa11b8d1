import { hasSameNumbers } from './numbers';

test.each([
  ['1,000,000', '1 000 000'],
  ['100,000', '1,00,000'],
  ['3.5', '3,5'],
  ['3.5', '٣٫٥'],
  ['$5.00', '5 $'],
  ['555 123 4567', '5551234567'],
  ['at 9', 'a las 9:00'],
  ['at 09:05', 'à 9h05'],
  ['at 5 pm', 'a las 17:00'],
  ['at 5 pm', 'a las 5 de la tarde'],
  ['um 19:30 uhr', 'at 7:30 p.m.'],
  ['on 03/04/2027', 'am 4.3.2027'],
  ['on 3/4/2027', 'am 04.03.2027'],
  ['on march 8', '3月8日'],
  ['on 3/8', '3월 8일'],
  ['50,000 yen', '5万円'],
  ['15,500', '1万5500'],
])('accepts %j translated as %j', (sourceText, translatedText) => {
  expect(hasSameNumbers(sourceText, translatedText)).toBe(true);
});

test.each([
  ['3.5', '35'],
  ['1.50', '150'],
  ['3.05', '3,5'],
  ['100', '1000'],
  ['code 0042', 'código 42'],
  ['at 5 pm', 'a las 18:00'],
  ['at 5 am', 'a las 17:00'],
  ['on march 8', '3月9日'],
  ['50,000 yen', '50万円'],
  ['pay 15', 'paga 15 15'],
  ['pay 15', 'paga'],
])('rejects %j translated as %j', (sourceText, translatedText) => {
  expect(hasSameNumbers(sourceText, translatedText)).toBe(false);
});
