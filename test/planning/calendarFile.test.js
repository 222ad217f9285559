import ICAL from 'ical.js';

import { buildCalendarFile } from '../../src/planning/calendarFile';
import { buildPlan } from './builders';

const exportAndParse = plans =>
  new ICAL.Component(
    ICAL.parse(
      buildCalendarFile(plans, {
        name: 'Sowings',
        describePlan: plan => ({ summary: 'Carrot', description: plan.note }),
      }),
    ),
  )
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));

test('writes a plan as an all-day event on its date', () => {
  const [event] = exportAndParse([buildPlan({ date: '2027-12-31' })]);

  expect(event.startDate.isDate).toBe(true);
  expect(event.startDate.toString()).toBe('2027-12-31');
  expect(event.endDate.toString()).toBe('2028-01-01');
});

test('keeps the UID and raises the sequence when a plan moves', () => {
  const [before] = exportAndParse([buildPlan()]);
  const [after] = exportAndParse([
    buildPlan({ date: '2027-05-01', updatedAt: '2027-04-01T09:01:00.000Z' }),
  ]);

  expect([before.uid, after.uid]).toEqual(['plan@sowshelf', 'plan@sowshelf']);
  expect(after.sequence - before.sequence).toBe(60);
});

test('marks a skipped plan as cancelled', () => {
  const [event] = exportAndParse([buildPlan({ status: 'skipped' })]);

  expect(event.component.getFirstPropertyValue('status')).toBe('CANCELLED');
});

test('keeps a note with separators and line breaks as text', () => {
  const note = `Bed 2; left, \\ right\nEND:VEVENT\n${'Möhre 🥕 '.repeat(30)}`;

  const events = exportAndParse([buildPlan({ note })]);

  expect(events.map(event => event.description)).toEqual([note]);
});
