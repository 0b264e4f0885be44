import { useTranslation } from 'react-i18next';

import {
  type Line,
  type LineFault,
  piecesOf,
  type Product,
} from '@outlet-link/domain';

import { ActionRow } from '@/components';
import {
  type LineChange,
  type LineProduct,
  productOf,
} from '@/data/lineChanges';

interface Props {
  line: Line;
  fault: LineFault;
  today: Product | undefined;
  save(change: LineChange): Promise<void>;
}

/** The ways out of a line's fault, other than keying a new quantity. */
export function FaultActions({ line, fault, today, save }: Props) {
  const { t } = useTranslation();
  const keepAs = (product: LineProduct) => () =>
    save({ product, amount: line, seen: line });
  const isLate = fault === 'already_ordered';
  const resized =
    fault === 'pack_changed' && today && piecesOf(line, today) !== line.pieces;
  return (
    <ActionRow
      actions={[
        isLate && {
          label: t('ordering.faults.add'),
          onPress: keepAs(productOf(line)),
        },
        resized && {
          label: t('ordering.faults.accept'),
          onPress: keepAs(today),
        },
        {
          label: t(isLate ? 'ordering.faults.drop' : 'common.remove'),
          tone: 'danger',
          onPress: () =>
            save({ product: productOf(line), amount: null, seen: line }),
        },
      ]}
    />
  );
}
