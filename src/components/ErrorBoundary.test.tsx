import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';
import { createTestServices } from '../../test/testApp';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { LocalizerProvider } from '../hooks/useLocalizer';
import { getLocalizer } from '../i18n/localizer';

test('a render error offers a way back that remounts the content', async () => {
  const { logger, localeSource } = await createTestServices();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <LocalizerProvider value={getLocalizer({ settings: DEFAULT_SETTINGS, deviceLocale: localeSource.getLocale() })}>
      <ErrorBoundary logger={logger}>
        <Content />
      </ErrorBoundary>
    </LocalizerProvider>,
  );
  Content.mockImplementation(() => <Text>Home</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
