import { mergeLatestPage } from './chatPages';

const buildPage = (ids, hasMore) => ({ messages: ids.map((id) => ({ id })), hasMore });

describe('mergeLatestPage', () => {
  it('keeps the older messages that were already loaded', () => {
    const merged = mergeLatestPage(buildPage([3, 2, 1], false), buildPage([4, 3], true));

    expect(merged).toEqual(buildPage([4, 3, 2, 1], false));
  });

  it('replaces a history that the page does not reach', () => {
    const page = buildPage([6, 5], true);

    expect(mergeLatestPage(buildPage([2, 1], false), page)).toBe(page);
  });

  it.each([[[2, 1]], [[]]])('ignores the outdated page %j', (ids) => {
    const history = buildPage([4, 3, 2, 1], false);

    expect(mergeLatestPage(history, buildPage(ids, false))).toBe(history);
  });
});
