import { act, fireEvent, screen } from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';
import { AccessibilityInfo, Dimensions, Text, TextInput, View } from 'react-native';
import { z } from 'zod';

import { CardGrid } from '@/components/CardGrid';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { Sheet } from '@/components/Sheet';
import { showToastAtom } from '@/stores/toasts';

import { fillField, pressButton } from '../support/interactions';
import { ACCOUNT_SESSION, createTestApp } from '../support/render';

const schema = z.object({
  name: z.string().min(1, 'Enter a name.'),
  city: z.string().min(1, 'Enter a city.'),
});

function TwoFieldForm() {
  const form = useAppForm({ schema, defaultValues: { name: '', city: '' }, onSubmit: jest.fn() });
  return (
    <>
      <form.AppField name="name">{(field) => <field.Text label="Name" />}</form.AppField>
      <form.AppField name="city">{(field) => <field.Text label="City" />}</form.AppField>
      <SubmitButton form={form} label="Save" />
    </>
  );
}

async function renderElement(element: React.ReactNode) {
  const app = await createTestApp(ACCOUNT_SESSION);
  app.render(element);
  return app;
}

function listFocusedLabels() {
  const inputs = jest.mocked(TextInput.prototype.focus).mock.contexts as TextInput[];
  return inputs.map(({ props }) => props.accessibilityLabel);
}

beforeEach(() => jest.clearAllMocks());

describe('a refused form', () => {
  it('announces the error', async () => {
    await renderElement(<TwoFieldForm />);

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
  });

  it('focuses its first invalid field', async () => {
    await renderElement(<TwoFieldForm />);
    await fillField('Name', 'Ruth');

    await pressButton('Save');

    expect(listFocusedLabels()).toEqual(['City']);
  });

  it('keeps the focus on a field while it is corrected', async () => {
    await renderElement(<TwoFieldForm />);
    await pressButton('Save');

    await fillField('Name', 'R');

    expect(listFocusedLabels()).toEqual(['Name']);
  });
});

test('a toast is announced', async () => {
  const { store } = await renderElement(null);

  act(() => store.set(showToastAtom, { tone: 'success', message: 'Saved.' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved.');
});

test("the screen reader's escape gesture closes a sheet", async () => {
  const onClose = jest.fn();
  await renderElement(
    <Sheet title="Pause" icon={Bell} onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );

  fireEvent(screen.getByText('Content'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalled();
});

test.each([
  [1, '45%'],
  [1.5, '100%'],
])('at font scale %d a grid cell is %s wide', async (fontScale, flexBasis) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await renderElement(
    <CardGrid>
      <View />
    </CardGrid>,
  );

  const [cell] = screen.getByTestId('card-grid').props.children;
  expect(cell.props.style).toEqual({ flexBasis });
});
