import { readdirSync } from 'node:fs';

import { render, screen } from '@testing-library/react-native';

import { preview } from '../../storybook/preview';

const [decorate] = preview.decorators;

const stories = readdirSync(__dirname)
  .filter(file => file.endsWith('.stories.tsx'))
  .flatMap(file => {
    const { default: meta, ...named } = require(`./${file}`);
    return Object.entries(named).map(([name, Story]) => ({
      name: `${meta.title}/${name}`,
      Story,
      parameters: meta.parameters ?? {},
    }));
  });

beforeEach(() => jest.useFakeTimers());

test.each(stories)('$name renders', ({ Story, parameters }) => {
  const complaints = jest.spyOn(console, 'error');
  render(decorate(Story, { parameters }));
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(complaints).not.toHaveBeenCalled();
});
