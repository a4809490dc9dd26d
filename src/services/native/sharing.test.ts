import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./documentPicker', () => ({}));

test('shares a file by its URI and type', async () => {
  Share.open.mockResolvedValue({ success: true });

  const result = await sharing.shareFile({ uri: 'file:///a.ics', mimeType: 'text/calendar' });

  expect(result).toBe('completed');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///a.ics',
    type: 'text/calendar',
    failOnCancel: false,
  });
});

test('reports a dismissed share sheet as cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await sharing.shareText('Dr. Weber')).toBe('cancelled');
});
