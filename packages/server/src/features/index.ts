import type { Feature } from '../http/route';
import { catalogue } from './catalogue/routes';
import { dashboard } from './dashboard/routes';
import { deliveries } from './deliveries/routes';
import { devices } from './devices/routes';
import { exportFeature } from './exports/routes';
import { feeds } from './feeds/routes';
import { imports } from './imports/routes';
import { labels } from './labels/routes';
import { media } from './media/routes';
import { operations } from './operations/routes';
import { orders } from './orders/routes';
import { receipts } from './receipts/routes';
import { returns } from './returns/routes';
import { schedule } from './schedule/routes';
import { signIn } from './sign-in/routes';
import { transfers } from './transfers/routes';
import { writeOffs } from './write-offs/routes';

export const features: Feature[] = [
  operations,
  signIn,
  catalogue,
  schedule,
  orders,
  imports,
  exportFeature,
  deliveries,
  labels,
  receipts,
  media,
  writeOffs,
  returns,
  transfers,
  dashboard,
  devices,
  feeds,
];
