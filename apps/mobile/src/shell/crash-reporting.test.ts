import { buildCrashReport } from './crash-reporting';

it('omits the message, which can quote a booking', () => {
  const report = buildCrashReport(new RangeError('Hotel Plaza Matriz at -34.9059,-56.2005'));

  expect(JSON.stringify(report)).not.toMatch(/Hotel|34\.9/);
});
