import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text, View } from 'react-native';
import { askToConfirm } from '@/store/confirmation';
import { BareModal } from './BareModal';
import { ConfirmationDialog } from './ConfirmationDialog';

const onIos = Platform.OS === 'ios';

const modal = (name: string) => (
  <View>
    <BareModal key={name} label={name} onRequestClose={() => {}}>
      <Text>{name}</Text>
    </BareModal>
  </View>
);

beforeEach(() => jest.useFakeTimers());

test('on iOS, a modal that replaces another waits until that one is dismissed', () => {
  render(modal('Sector'));
  expect(screen.queryByText('Sector')).not.toBeNull();

  screen.rerender(modal('Add sector'));
  expect(screen.queryByText('Add sector') === null).toBe(onIos);
  act(() => jest.advanceTimersByTime(200));
  expect(screen.queryByText('Add sector')).not.toBeNull();
});

test('on iOS, a confirmation is no modal, so the sheet that asked can close with it', async () => {
  render(<ConfirmationDialog />);
  let answer;
  act(() => void (answer = askToConfirm({ title: 'Discard what you entered?', confirmLabel: 'Discard' })));
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(onIos ? 0 : 1);

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await expect(answer).resolves.toBe(true);
});
