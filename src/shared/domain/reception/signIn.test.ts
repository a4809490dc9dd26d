import { extractCode, signInSchema } from './signIn';

test.each([
  ['042 137', '042137'],
  ['Valid for 10 minutes: 042137', '042137'],
  ['04a2', '042'],
  ['0421379', '042137'],
])('the code in "%s" is %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test.each([
  [' Anna@Example.org ', 'anna@example.org'],
  ['anna@müller.example', 'anna@müller.example'],
  ['anna@example', undefined],
])('the address "%s" is read as %s', (email, expected) => {
  expect(signInSchema.safeParse({ email }).data?.email).toBe(expected);
});
