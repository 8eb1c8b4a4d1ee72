import { act, fireEvent, screen } from '@testing-library/react-native';
import Info from 'lucide-react-native/icons/info';
import { Modal } from 'react-native';

import { Sheet } from '@/components/Sheet';
import { requestConfirmationAtom } from '@/stores/confirmation';

import { ACCOUNT_SESSION, createTestApp } from '../support/render';

async function confirmOverSheet() {
  const { render, store } = await createTestApp(ACCOUNT_SESSION);
  const onClose = jest.fn();
  const renderSheet = (isOpen: boolean) => (
    <Sheet isOpen={isOpen} title="Rename" icon={Info} onClose={onClose}>
      {null}
    </Sheet>
  );
  render(renderSheet(false)).rerender(renderSheet(true));
  const request = { title: 'Discard?', message: 'Not saved.', confirmLabel: 'Discard' };
  act(() => void store.set(requestConfirmationAtom, request));
  await screen.findByText('Not saved.');
  return onClose;
}

test('a confirmation over a sheet opens no second modal', async () => {
  await confirmOverSheet();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("Android's back button cancels the confirmation and keeps the sheet", async () => {
  const onClose = await confirmOverSheet();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Not saved.')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});
