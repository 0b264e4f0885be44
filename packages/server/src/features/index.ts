import type { Feature } from '../http/route';
import { catalogue } from './catalogue/routes';
import { exportFeature } from './exports/routes';
import { imports } from './imports/routes';
import { operations } from './operations/routes';
import { orders } from './orders/routes';
import { schedule } from './schedule/routes';
import { signIn } from './sign-in/routes';

export const features: Feature[] = [
  operations,
  signIn,
  catalogue,
  schedule,
  orders,
  imports,
  exportFeature,
];
