import type { ComponentType } from 'react';

import { KitProvider, Page } from '@/components';

/** A story is shown on a page, unless it says that it draws its own. */
function onPage(
  Story: ComponentType,
  { parameters }: { parameters: { wholeScreen?: boolean } },
) {
  return (
    <KitProvider>
      {parameters.wholeScreen ? (
        <Story />
      ) : (
        <Page>
          <Story />
        </Page>
      )}
    </KitProvider>
  );
}

export const preview = { decorators: [onPage] };
