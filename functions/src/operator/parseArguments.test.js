import { parseArguments } from './parseArguments.js';

test('names a project only with --project', () => {
  expect(parseArguments(['reports']).projectId).toBeUndefined();
  expect(parseArguments(['reports', '--project', 'my-project']).projectId).toBe('my-project');
});

test.each([[[]], [['takedown', '--help']]])('%j asks for the usage', (args) => {
  expect(parseArguments(args)).toBeNull();
});

test.each([
  [['remove'], 'Unknown command "remove"'],
  [['takedown'], 'takedown takes one ACTIVITY_ID'],
  [['takedown', '42'], 'takedown takes one ACTIVITY_ID, received "42"'],
  [['suspend', 'a/b'], 'suspend takes one ORGANISER_ID'],
  [['suspend', 'a', 'b'], 'suspend takes one ORGANISER_ID'],
  [['reports', 'my-project'], 'reports takes no operand'],
  [['reports', '--limit', '0'], '--limit must be an integer from 1'],
])('refuses %j', (args, expectedMessage) => {
  expect(() => parseArguments(args)).toThrow(expectedMessage);
});
