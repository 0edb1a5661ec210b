import { parseRouteTarget } from './parseRouteTarget';

const TOOLS = [{ screens: { Time: () => null } }];

it("accepts a tool's screen", () => {
  const target = { name: 'Time', params: { tab: 'alarms' } };
  expect(parseRouteTarget(JSON.stringify(target), TOOLS)).toEqual(target);
});

it.each(['', 'null', '{"name":"Removed"}', '{"name":"toString"}', '{"name":"Time","params":1}'])(
  'rejects %j',
  targetJson => {
    expect(parseRouteTarget(targetJson, TOOLS)).toBeNull();
  },
);
