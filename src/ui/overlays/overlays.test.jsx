import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button, PillInput, Sheet, showToast, Text, UiProvider, useDialog } from '..';
import { installFakeDevice } from '../../../test/ui/fakeDevice';
import { fillField, pressButton, runTimers } from '../../../test/ui/renderApp';

function DigitsField() {
  const [text, setText] = useState('');
  return <PillInput label="Minutes" mask={[/\d/, /\d/]} value={text} onChangeText={setText} />;
}

function Example({ onResult }) {
  const [isOpen, setIsOpen] = useState(false);
  const showDialog = useDialog();
  const dialog = { title: 'Delete?', actions: [{ label: 'Delete', value: 'delete' }] };
  const toast = { message: 'Deleted', action: { label: 'Undo', onPress: () => onResult('undo') } };
  return (
    <>
      <Button label="Open sheet" onPress={() => setIsOpen(true)} />
      <Button label="Show toast" onPress={() => showToast(toast)} />
      <Sheet title="Details" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text>Sheet content</Text>
        <DigitsField />
        <Button label="Open dialog" onPress={async () => onResult(await showDialog(dialog))} />
      </Sheet>
    </>
  );
}

function renderExample() {
  jest.useFakeTimers();
  const device = installFakeDevice();
  const onResult = jest.fn();
  render(
    <GestureHandlerRootView>
      <UiProvider>
        <Example onResult={onResult} />
      </UiProvider>
    </GestureHandlerRootView>,
  );
  return { ...device, onResult };
}

test('a sheet hides the screen behind it from screen readers', async () => {
  renderExample();

  await pressButton('Open sheet');

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Open sheet')).toBeNull();
});

test('a sheet unmounts after its backdrop is pressed', async () => {
  renderExample();
  await pressButton('Open sheet');

  await pressButton('Close');
  await runTimers(500);

  expect(screen.queryByText('Sheet content', { includeHiddenElements: true })).toBeNull();
});

test('an input in a sheet applies its mask', async () => {
  renderExample();
  await pressButton('Open sheet');

  await fillField('Minutes', '3x05');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('30');
});

test('a dialog resolves with the chosen action', async () => {
  const { onResult } = renderExample();
  await pressButton('Open sheet');
  await pressButton('Open dialog');

  await pressButton('Delete');

  expect(onResult).toHaveBeenCalledWith('delete');
});

test('the back button cancels a dialog and leaves the sheet under it open', async () => {
  const { onResult, pressBack } = renderExample();
  await pressButton('Open sheet');
  await pressButton('Open dialog');

  await pressBack();

  expect(onResult).toHaveBeenCalledWith(null);
  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

test('a toast runs its action and disappears', async () => {
  const { onResult } = renderExample();
  await pressButton('Show toast');

  await pressButton('Undo');

  expect(onResult).toHaveBeenCalledWith('undo');
  expect(screen.queryByText('Deleted')).toBeNull();
});
