import { gradeAnswer } from './gradeAnswer';

test.each([
  ['Years.', 'years'],
  ['café', 'cafe'],
  ['isn’t', "isn't"],
  ['U.K.', 'uk'],
  ['part-time', 'part time'],
  ['mother-in-law', 'mother in law'],
  ['centre', 'center'],
  ['travelled', 'traveled'],
  ['practising', 'practicing'],
  ["neighbour's", "neighbor's"],
  ['enrolments', 'enrollments'],
  ['well-organised', 'well organized'],
  ['constructor', 'Constructor'],
])('accepts %j and %j for each other', (firstText, secondText) => {
  expect(gradeAnswer(firstText, secondText)).toEqual({ isCorrect: true });
  expect(gradeAnswer(secondText, firstText)).toEqual({ isCorrect: true });
});

test.each([
  ["don't", 'do not'],
  ["we're", 'were'],
  ['four', 'for'],
  ['resident', 'residents'],
  ['surprise', 'surprize'],
  ['filter', 'philtre'],
  ['ton', 'tonne'],
  ['snowploughs', 'snowplow'],
  ['part-time', 'parttime'],
  ['cat', 'cat dog'],
])('rejects %j and %j for each other', (firstText, secondText) => {
  expect(gradeAnswer(firstText, secondText).isCorrect).toBe(false);
  expect(gradeAnswer(secondText, firstText).isCorrect).toBe(false);
});

test('accepts a US spelling that is also another word', () => {
  expect(gradeAnswer('storey', 'story').isCorrect).toBe(true);
});

test('rejects a UK spelling that belongs to a rarer sense of the word', () => {
  expect(gradeAnswer('story', 'storey').isCorrect).toBe(false);
});

test.each([
  ['residents', 'resident', 'plural'],
  ['city', 'cities', 'plural'],
  ['children', 'child', 'plural'],
  ['criteria', 'criterion', 'plural'],
  ['analyses', 'analysis', 'plural'],
  ['centres', 'center', 'plural'],
  ['walked', 'walk', 'verbEnding'],
  ['stopping', 'stopped', 'verbEnding'],
  ['studied', 'study', 'verbEnding'],
  ['went', 'go', 'verbEnding'],
  ['goes', 'go', 'verbEnding'],
  ['is', 'are', 'verbEnding'],
  ['accommodation', 'acommodation', 'spelling'],
  ['their', 'thier', 'spelling'],
  ['stopped', 'stoped', 'spelling'],
  ['class', 'clas', 'spelling'],
  ['forty', 'fourty', 'spelling'],
  ['15', '50', 'number'],
  ['fifteen', 'fifty', 'number'],
  ['twenty five', 'twenty', 'number'],
  ['£25', '$25', 'number'],
  ['harbour', '', 'omission'],
  ['15', '...', 'omission'],
  ['part-time', 'part', 'omission'],
  ['harbour', 'market', 'substitution'],
  ['in', 'on', 'substitution'],
  ['thing', 'the', 'substitution'],
  ["don't", 'do not', 'substitution'],
])('marks %j answered with %j as %s', (expectedText, actualText, errorType) => {
  expect(gradeAnswer(expectedText, actualText)).toEqual({ isCorrect: false, errorType });
});
