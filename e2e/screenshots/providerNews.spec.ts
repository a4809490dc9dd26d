import type { LocalNotification } from '../../src/services/device/Notifications';
import { createStaffedPractice } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { captureLoadingAndError } from '../support/captureStates';
import { test } from '../support/fixtures';
import { openPractice } from '../support/providers';
import { blockSocket } from '../support/reception';
import { SERVER_ERROR } from '../support/serverError';

test('news feed after a failure and after the last item is deleted', async ({ phone }) => {
  const { id, name, staff } = await createStaffedPractice({ name: 'Praxis am Nordertor' });
  const newsPath = `/practices/${id}/news`;
  const news = await staff.callApi<{ id: string }>('POST', newsPath, {
    title: 'Flu vaccine in stock',
    body: 'Ask at the front desk.',
  });
  await blockSocket(phone);
  await phone.launchApp();
  await openPractice(phone, name);
  await phone.page.route(new RegExp(newsPath), route => route.fulfill(SERVER_ERROR));
  await phone.pressButton('Show all');
  await phone.getButton('Retry').waitFor();
  await captureScreen(phone, 'providers-news-error');

  await staff.callApi('DELETE', `${newsPath}/${news.id}`);
  await phone.page.unrouteAll();
  await phone.pressButton('Retry');
  await phone.getText('No news yet').waitFor();
  await captureScreen(phone, 'providers-news-empty');
});

test('news feed of an uncached practice, opened from an alert', async ({ phone }) => {
  const { id: practiceId } = await createStaffedPractice();
  const notification: LocalNotification = {
    id: 'alert',
    channel: { id: 'alerts', name: 'Alerts' },
    title: 'News from your practice',
    body: '',
    data: { source: 'alert', kind: 'news', practiceId },
  };
  await phone.launchApp();
  await phone.page.getByRole('tablist').waitFor();
  await captureLoadingAndError(phone, /\/news/, 'providers-news-uncached', () =>
    phone.page.evaluate(tapped => window.preview.device.openNotification(tapped), notification),
  );
});
