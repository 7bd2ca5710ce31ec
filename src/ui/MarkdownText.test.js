import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n/createI18n';
import MarkdownText from './MarkdownText';

const i18n = createI18n().cloneInstance({ lng: 'en' });

const renderMarkdown = (markdown) =>
  render(
    <I18nextProvider i18n={i18n}>
      <NavigationContainer>
        <MarkdownText markdown={markdown} />
      </NavigationContainer>
    </I18nextProvider>,
  );

const listExplanations = (directory) =>
  readdirSync(directory).map((fileName) => [
    `${directory}/${fileName}`,
    JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')).explanationBn,
  ]);

const countMarks = (markdown, mark) => markdown.split(mark).length - 1;

test('an error is marked as wrong, not with a bullet', () => {
  renderMarkdown('- ✗ Myself **Rahim**.');

  expect(screen.getByRole('img', { name: 'Wrong' })).toBeOnTheScreen();
  expect(screen.queryByText('•')).not.toBeOnTheScreen();
});

test('a mark that does not start a list item stays in the text', () => {
  renderMarkdown('✓ I am Rahim.');

  expect(screen.getByText('✓ I am Rahim.')).toBeOnTheScreen();
});

test.each([...listExplanations('content/units'), ...listExplanations('content/grammar')])(
  'every ✗ and ✓ of %s is shown',
  (_, markdown) => {
    renderMarkdown(markdown);

    expect(screen.queryAllByLabelText('Wrong')).toHaveLength(countMarks(markdown, '✗'));
    expect(screen.queryAllByLabelText('Right')).toHaveLength(countMarks(markdown, '✓'));
  },
);
