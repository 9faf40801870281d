import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createI18n } from '../../i18n/i18n';
import { measureViews, textsOutOfSight } from '../../test/native/layout';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { LayerHost } from './Layer';
import { Text } from './Text';

const i18n = createI18n('en');

const withDialog = (isOpen) => (
  <I18nextProvider i18n={i18n}>
    <LayerHost>
      <Button label="Delete" />
      {isOpen && (
        <Dialog title="Findings" actions={<Button label="Pass" />}>
          <Text>{'A finding. '.repeat(400)}</Text>
        </Dialog>
      )}
    </LayerHost>
  </I18nextProvider>
);

test('a screen reader cannot reach what a dialog covers', async () => {
  await render(withDialog(true));
  expect(screen.getByRole('button', { name: 'Pass' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();

  await screen.rerender(withDialog(false));
  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
});

test('a long dialog fits above the keyboard', async () => {
  useKeyboardState.mockImplementation((select) => select({ height: 300 }));
  await render(withDialog(true));
  const dialog = (await measureViews()).find(({ view }) => view.props.role === 'dialog');
  expect(dialog.layout.height).toBe(300);
  expect(await textsOutOfSight()).toEqual([]);
});
