import {
  amountError,
  type LineFault,
  type OrderLine,
  piecesOf,
} from '@outlet-link/domain';

import {
  amountText,
  piecesText,
  quantityErrorText,
  type QuantityItem,
  sumText,
} from '@/features/lines';
import { i18n } from '@/i18n';

export function setByText(
  line: OrderLine,
  me: { id: string },
): string | undefined {
  if (line.setBy === me.id) return undefined;
  return i18n.t('ordering.draft.setBy', { name: line.setByName });
}

/** Why a line cannot be ordered, in terms of the product as the phone has it today. */
export function faultText(
  line: OrderLine,
  fault: LineFault,
  { product, rule }: QuantityItem,
): string {
  switch (fault) {
    case 'inactive':
    case 'wrong_line':
      return i18n.t(`ordering.faults.${fault}`);
    case 'already_ordered':
      return i18n.t('ordering.faults.already_ordered', {
        number: line.alreadyIn ?? '',
        amount: amountText(line),
      });
    case 'pack_changed':
      if (piecesOf(line, product) === line.pieces) break;
      return i18n.t('ordering.faults.pack_changed', {
        now: sumText(line, product),
        was: piecesText(line.pieces),
      });
    default:
      if (amountError(line, rule))
        return quantityErrorText(fault, line.unit, rule);
  }
  // The server knows of a change that has not reached the phone's catalogue.
  return i18n.t('ordering.faults.unknown');
}
