import { start } from '@storybook/react-native';

import { preview } from './preview';

const stories = /\.stories\.tsx$/;

const view = start({
  annotations: [preview, require('@storybook/react-native/preview')],
  storyEntries: [
    {
      titlePrefix: '',
      directory: './src/components',
      files: '*.stories.tsx',
      importPathMatcher: stories,
      req: require.context('../src/components', false, /\.stories\.tsx$/),
    },
  ],
});

export const App = view.getStorybookUI({ shouldPersistSelection: false });
