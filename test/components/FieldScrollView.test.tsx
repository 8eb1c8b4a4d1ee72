import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';
import { z } from 'zod';

import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { PhonePage } from '@/components/PhonePage';

import { fillField, pressButton } from '../support/interactions';
import { ACCOUNT_SESSION, createTestApp } from '../support/render';

const DAY_OPTIONS = [{ value: 'MO', label: 'Monday' }];
const schema = z.object({
  title: z.string().min(1, 'Enter a title.'),
  days: z.array(z.string()).min(1, 'Choose a day.'),
});

function SampleForm() {
  const form = useAppForm({ schema, defaultValues: { title: '', days: [] }, onSubmit: jest.fn() });
  return (
    <PhonePage footer={<SubmitButton form={form} label="Save" />}>
      <form.AppField name="title">{(field) => <field.Text label="Title" />}</form.AppField>
      <form.AppField name="days">
        {(field) => <field.MultiChips label="Days" options={DAY_OPTIONS} />}
      </form.AppField>
    </PhonePage>
  );
}

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

beforeEach(async () => {
  scrollTo.mockClear();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 900, 320, 100));
  (await createTestApp(ACCOUNT_SESSION)).render(<SampleForm />);
  fireEvent(screen.getByLabelText('Title'), 'layout', { nativeEvent: { layout: { height: 400 } } });
});

test('an invalid chip field is scrolled into view on submit', async () => {
  await fillField('Title', 'Pills');
  await pressButton('Save');
  expect(scrollTo.mock.calls).toEqual([[expect.objectContaining({ y: 612 })]]);
});

test('each further submit scrolls to it again', async () => {
  await fillField('Title', 'Pills');
  await pressButton('Save');
  await pressButton('Save');
  expect(scrollTo).toHaveBeenCalledTimes(2);
});

test('correcting the first invalid field does not scroll to the next one', async () => {
  await pressButton('Save');
  await fillField('Title', 'P');
  expect(screen.getByText('Choose a day.')).toBeOnTheScreen();
  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test('the focused field is scrolled into view when the keyboard opens', () => {
  fireEvent(screen.getByLabelText('Title'), 'focus');
  act(() => void DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } }));
  expect(scrollTo.mock.calls).toEqual([[expect.objectContaining({ y: 612 })]]);
});
