import fc from 'fast-check';
import { toOrdinal, toWords, toWordsOrdinal } from 'number-to-words';

import { gradeAnswer } from '@/lib/drills/gradeAnswer';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };

test.each([
  ['15', 'fifteen'],
  ['1,500', '1500'],
  ['1,500', 'fifteen hundred'],
  ['100', 'a hundred'],
  ['105', 'one hundred five'],
  ['342', 'three hundred and forty-two'],
  ['2.5 million', 'two and a half million'],
  ['500,000', 'half a million'],
  ['3rd', 'third'],
  ['21st', 'twenty-first'],
  ['1998', 'nineteen ninety-eight'],
  ['2024', 'twenty twenty-four'],
  ['2005', 'two thousand and five'],
  ['1905', 'nineteen oh five'],
  ['1990s', 'nineteen nineties'],
  ['3.14', 'three point one four'],
  ['0.5', 'nought point five'],
  ['-5', 'minus five'],
  ['2/3', 'two-thirds'],
  ['£25', 'twenty-five pounds'],
  ['$1', 'a dollar'],
  ['15 €', '15 euros'],
  ['£3.50', 'three pounds fifty'],
  ['£3.50', 'three fifty'],
  ['$4.99', 'four dollars and ninety-nine cents'],
  ['50p', 'fifty pence'],
  ['£5m', 'five million pounds'],
  ['25%', 'twenty-five percent'],
  ['2.5%', '2.5 per cent'],
  ['5 km', 'five kilometres'],
  ['9:30', 'nine thirty'],
  ['9.30', 'half past nine'],
  ['12:45', 'a quarter to one'],
  ['9:00', 'nine o’clock'],
  ['9 a.m.', '9am'],
  ['007', 'double oh seven'],
  ['020 7946', 'oh two oh seven nine four six'],
  ['the 3rd of May', 'May 3'],
  ['25-year-old', 'twenty five year old'],
  ['15', '١٥'],
  ['fifteen', '१५'],
  ['3.5', '٣٫٥'],
])('accepts %j and %j for each other', (firstText, secondText) => {
  const grades = [gradeAnswer(firstText, secondText), gradeAnswer(secondText, firstText)];

  expect(grades).toEqual([{ isCorrect: true }, { isCorrect: true }]);
});

test.each([
  ['15', '50'],
  ['3.5', '35'],
  ['11', 'five six'],
  ['15', 'one five'],
  ['3rd', '3'],
  ['3.05', 'three point five'],
  ['£25', 'twenty-five dollars'],
  ['£25', '25 pound'],
  ['£3.50', '350'],
  ['£3.05', 'three pounds fifty'],
  ['9:30', '930'],
  ['10-15', '1015'],
  ['25%', '25'],
  ['-5', '5'],
  ['.5', '5'],
  ['007', '7'],
])('rejects %j and %j for each other', (firstText, secondText) => {
  const grades = [gradeAnswer(firstText, secondText), gradeAnswer(secondText, firstText)];

  expect(grades).toMatchObject([{ isCorrect: false }, { isCorrect: false }]);
});

test('accepts any integer in words', () => {
  const property = fc.property(
    fc.nat(999_999_999),
    (value) => gradeAnswer(String(value), toWords(value)).isCorrect,
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('accepts any ordinal in words', () => {
  const property = fc.property(
    fc.nat(9999),
    (value) => gradeAnswer(toOrdinal(value), toWordsOrdinal(value)).isCorrect,
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('marks the words of any other integer as a number mistake', () => {
  const property = fc.property(fc.nat(2100), fc.nat(2100), (expected, actual) => {
    fc.pre(expected !== actual);
    expect(gradeAnswer(String(expected), toWords(actual)).errorType).toBe('number');
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
