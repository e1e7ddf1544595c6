import { parseVideoLink } from './videoLink';

test.each([
  ['video/hometown001', undefined],
  ['video/hometown001?t=0', 0],
  ['/video/hometown001?from=mail&t=12.5', 12_500],
  ['video/hometown001?t=-5', undefined],
  ['video/hometown001?t=</script>%00', undefined],
])('reads the start time of %s as %s', (path, startMs) => {
  expect(parseVideoLink(path)).toEqual({ videoId: 'hometown001', startMs });
});

test.each(['video/', 'video/%E0%A4%A', 'video/../../health', 'video/😀😀😀', 'settings'])(
  'ignores the path %s',
  (path) => {
    expect(parseVideoLink(path)).toBeNull();
  },
);
