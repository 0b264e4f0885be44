import { api } from '@outlet-link/domain';

import { Refusal } from '../../http/refusal';
import { type Feature, route } from '../../http/route';
import { findDelivery } from '../deliveries/access';
import { deliveryIsVoid } from '../deliveries/moves';
import { readDelivery } from '../deliveries/read';

export const labels: Feature = {
  routes: [
    route(api.deliveryLabels, {
      access: ['dc_manager', 'back_office', 'warehouse'],
      async handle({ db, caller, params, query, reply }) {
        await findDelivery(db, caller, params.id);
        const delivery = await readDelivery(db, params.id);
        if (delivery.voided) throw deliveryIsVoid(delivery);
        if (query.only === 'labels' && delivery.palletCount === 0) {
          throw new Refusal(
            'invalid_request',
            `Delivery ${delivery.number} has no pallets.`,
          );
        }
        // Loaded on first use: the PDF and barcode libraries are large, and would slow every start.
        const { renderLabels } = await import('./render');
        const pdf = await renderLabels(delivery, query);
        reply
          .type('application/pdf')
          .header(
            'content-disposition',
            `inline; filename="${delivery.number}.pdf"`,
          );
        return pdf;
      },
    }),
  ],
};
