import { act, fireEvent, render, renderHook, screen, within } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { createFormat, FormatContext } from '../../app/src/i18n';
import { useBackButton } from '../../app/src/runtime';
import { useIsKeyboardOpen } from '../../app/src/shell/use-is-keyboard-open';
import { Button, ConfirmProvider, Sheet, useConfirm } from '../../app/src/ui';
import { IS_IOS } from './stand-ins/native-module';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

it('asks a question inside the open sheet, where iOS can show it', async () => {
  const onAnswer = jest.fn();
  function ZoneSheet() {
    const confirm = useConfirm();
    const ask = () => confirm({ title: 'Sure?', body: 'It goes.', action: 'Yes' }).then(onAnswer);
    return (
      <Sheet title="Depo" onClose={() => {}}>
        <Button label="Remove" onPress={ask} />
      </Sheet>
    );
  }
  render(
    <FormatContext value={createFormat('en', [], null)}>
      <ConfirmProvider>
        <ZoneSheet />
      </ConfirmProvider>
    </FormatContext>,
  );

  await act(async () => fireEvent.press(screen.getByText('Remove')));
  const [sheet] = screen.UNSAFE_getAllByType(Modal);
  await act(async () => fireEvent.press(within(sheet).getByText('Yes')));
  expect(onAnswer).toHaveBeenCalledWith(true);
  expect(screen.queryByText('Sure?')).toBeNull();
});

it("takes Android's Back only past a screen's first step", () => {
  const onBack = jest.fn();
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const { rerender } = renderHook((isPastFirst) => useBackButton(isPastFirst, onBack), {
    initialProps: true,
  });
  DeviceEventEmitter.emit('hardwareBackPress');
  rerender(false);
  DeviceEventEmitter.emit('hardwareBackPress');

  expect(onBack).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
  expect(exitApp).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
});

it('follows the keyboard by the events that this system sends', () => {
  const [show, hide] = IS_IOS
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];
  const { result } = renderHook(useIsKeyboardOpen);
  act(() => DeviceEventEmitter.emit(show));
  expect(result.current).toBe(true);
  act(() => DeviceEventEmitter.emit(hide));
  expect(result.current).toBe(false);
});
