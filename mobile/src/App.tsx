import { KitProvider, Loading, Page } from '@/components';

export function App() {
  return (
    <KitProvider>
      <Page>
        <Loading />
      </Page>
    </KitProvider>
  );
}
