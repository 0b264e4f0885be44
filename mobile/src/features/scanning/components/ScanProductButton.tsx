import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Product } from '@outlet-link/domain';

import { IconButton, Sheet } from '@/components';
import { findByCode } from '@/data/catalogue';
import { useAccount } from '@/data/hooks';
import { radius, space } from '@/theme';

import { useScanner } from '../hooks/useScanner';
import { TorchButton, TypeCodeButton } from './ScannerButtons';
import { ScannerPane } from './ScannerPane';

interface Props {
  /** Why this product cannot be taken here, if so. The scanner says it and stays open. */
  refusalOf?(product: Product): string | undefined;
  onProduct(product: Product): void;
}

function ProductScanner({ refusalOf, onProduct }: Props) {
  const { t } = useTranslation();
  const { db } = useAccount();
  const found = useRef(false);
  const scanner = useScanner({
    reads: 'products',
    async judge(code) {
      const product = await db.read(sql => findByCode(sql, code));
      // One frame may hold two barcodes.
      if (found.current) return undefined;
      const refusal = product
        ? refusalOf?.(product)
        : t('scanning.products.unknown', { code });
      if (!product || refusal)
        return { signal: 'wrong', message: refusal ?? '' };
      found.current = true;
      onProduct(product);
      return { signal: 'accepted', message: product.name };
    },
  });
  return (
    <>
      <View style={styles.pane}>
        <ScannerPane scanner={scanner} hint={t('scanning.products.hint')} />
      </View>
      <View style={styles.buttons}>
        <View style={styles.wide}>
          <TypeCodeButton scanner={scanner} />
        </View>
        <TorchButton scanner={scanner} />
      </View>
    </>
  );
}

/** For a SearchBox's `trailing`: reads one barcode and finds it in the phone's catalogue. */
export function ScanProductButton({ refusalOf, onProduct }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('scanning.products.title');
  return (
    <>
      <IconButton
        icon="barcode-scan"
        tone="accent"
        label={title}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <ProductScanner
          refusalOf={refusalOf}
          onProduct={product => {
            setOpen(false);
            onProduct(product);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pane: { borderRadius: radius.card, overflow: 'hidden' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1 },
});
