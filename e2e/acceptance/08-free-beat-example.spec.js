import {expectAudioToPlay} from '../support/audio';
import {advanceToSound, fillStory} from '../support/creation';
import {expect, test} from '../support/fixtures';
import {getButton, getOption} from '../support/locators';

test('acceptance check 8: the 1980s pop beat plays at balance 0 and costs nothing', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await fillStory(page);
  await advanceToSound(page);
  await getOption(page, 'Pop').click();
  await getOption(page, '1980s').click();

  await getButton(page, 'Play beat example, 1980s Pop').click();

  await expectAudioToPlay(page, /\/beats\/pop\/1980s\/audio/);
  expect(await account.sendRequest('GET', '/credits')).toMatchObject({
    planCredits: 0,
    packCredits: 0,
  });
  expect((await account.sendRequest('GET', '/credits/ledger')).items).toEqual(
    [],
  );
});
