import { Timeline } from './Timeline';

export default { title: 'Timeline' };

export const Order = () => (
  <Timeline
    title="Status"
    steps={[
      { label: 'Draft', detail: 'Today 06:20 · Alex', state: 'done' },
      { label: 'Submitted', detail: 'Today 14:01 · Alex', state: 'done' },
      { label: 'Accepted', state: 'ahead' },
    ]}
  />
);
