import { EmptyState, Loading } from './EmptyState';
import { notify } from './Toasts';

export default { title: 'EmptyState' };

export const Empty = () => (
  <EmptyState
    icon="file-edit-outline"
    title="No drafts"
    message="Start from the catalogue."
    action={{ label: 'New order', onPress: () => notify('Pressed') }}
  />
);

export const Waiting = () => <Loading />;
