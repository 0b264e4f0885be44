export {
  AccountProvider,
  PhoneProvider,
  useAccount,
  useOffline,
  usePhone,
  usePosting,
  useProfile,
} from './PhoneProvider';
export { type DataQuery, useData, useReadAhead } from './useData';
export { useKeepChanges } from './useKeepChanges';
export { useNow } from './useNow';
export { usePhoto } from './usePhoto';
export { useTime } from './useTime';
