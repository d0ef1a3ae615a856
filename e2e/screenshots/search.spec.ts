import { test } from '../support/fixtures';
import { openProject } from '../support/homeNavigation';

test('search', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone('supervisor@example.com');
  await openProject(phone);
  await phone.tapButton(t('common.search'));
  await captureScreen(phone, 'search--empty');
  const searches = [
    { state: 'title', searchText: 'pier', expectedText: t('search.records') },
    { state: 'no-match', searchText: 'tunnel', expectedText: t('common.noMatch.searchHint') },
    {
      state: 'stake',
      searchText: 'K7+380',
      expectedText: t('search.recordsAtStake', { stake: 'K7+380' }),
    },
    {
      state: 'incomplete-stake',
      searchText: 'K7+38',
      expectedText: t('search.searchStake', { stake: 'K7+038' }),
    },
  ];
  for (const { state, searchText, expectedText } of searches) {
    await phone.fillInput(t('search.placeholder'), searchText);
    await phone.expectText(expectedText);
    await captureScreen(phone, `search--${state}`);
  }
});
