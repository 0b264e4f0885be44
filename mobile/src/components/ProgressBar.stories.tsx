import { ProgressBar } from './ProgressBar';

export default { title: 'ProgressBar' };

export const Pallets = () => (
  <ProgressBar label="Pallets scanned" value={9} total={14} tone="success" />
);
