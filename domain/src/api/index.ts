import { accountEndpoints } from './accounts';
import { backOfficeEndpoints } from './backOffice';
import { deliveryEndpoints } from './deliveries';
import { feedEndpoints } from './feeds';
import { orderingEndpoints } from './ordering';
import { stockEndpoints } from './stock';

export type { ImportLine } from './backOffice';
export * from './endpoint';

/** Every route. The server, the phone and the command are all built on this table. */
export const api = {
  ...accountEndpoints,
  ...orderingEndpoints,
  ...deliveryEndpoints,
  ...stockEndpoints,
  ...feedEndpoints,
  ...backOfficeEndpoints,
};
