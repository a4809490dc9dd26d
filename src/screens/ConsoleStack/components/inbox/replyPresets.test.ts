import { applyPreset } from './replyPresets';

const PRESETS = ['Ready tomorrow.', 'Sent by post.'];

test.each([
  ['', 'Sent by post.'],
  ['Ready tomorrow.', 'Sent by post.'],
  ['Get well soon.', 'Sent by post. Get well soon.'],
  ['Ready tomorrow. Get well soon.', 'Sent by post. Get well soon.'],
])('a preset turns the reply %j into %j', (reply, expected) => {
  expect(applyPreset(reply, 'Sent by post.', PRESETS)).toBe(expected);
});
