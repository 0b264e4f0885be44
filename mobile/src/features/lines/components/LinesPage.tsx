import { type ComponentProps, memo } from 'react';

import type { Line } from '@outlet-link/domain';

import { ListPage, Row } from '@/components';

import { amountText, nameText, piecesText, totalsText } from '../lineText';
import { ProductPicture, ProductPictures } from './ProductPicture';

export const LineRow = memo(function LineRow({
  line,
  remark,
}: {
  line: Line;
  /** Follows the pieces: a return's reason, for one. */
  remark?: string;
}) {
  return (
    <Row
      leading={<ProductPicture productId={line.productId} />}
      label={nameText(line.name)}
      detail={[
        line.sku,
        line.unit !== 'piece' && piecesText(line.pieces),
        remark,
      ]
        .filter(Boolean)
        .join(' · ')}
      value={amountText(line)}
    />
  );
});

interface WithLines {
  lines: readonly Line[];
}

type Props<Data extends WithLines> = Pick<
  ComponentProps<typeof ListPage<Data, Line>>,
  'title' | 'query' | 'actions' | 'footer' | 'above' | 'below'
> & { remarkOf?(line: Data['lines'][number]): string };

/** The detail screen of any document: its own parts above and below its lines. */
export function LinesPage<Data extends WithLines>({
  remarkOf,
  ...page
}: Props<Data>) {
  return (
    <ProductPictures lines={page.query?.data?.lines}>
      <ListPage<Data, Line>
        {...page}
        sections={({ lines }) => [{ title: totalsText(lines), items: lines }]}
        keyOf={line => line.productId}
        renderItem={line => <LineRow line={line} remark={remarkOf?.(line)} />}
      />
    </ProductPictures>
  );
}
