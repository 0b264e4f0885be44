import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  amountOf,
  type CountedLine,
  countFields,
  countingUnits,
  type LineEntry,
  mostOf,
  piecesOf,
  type Unit,
  withTyped,
  withUnit,
} from '@outlet-link/domain';

import { Cell, Icon, notify, Row, Stepper, Tabs, Text } from '@/components';
import { differencesOf, differenceText } from '@/data/receiptText';
import { ProductPicture } from '@/features/lines';
import { makeStyles, space } from '@/theme';

interface Props {
  line: CountedLine;
  onChange(entry: LineEntry): void;
  onClose(): void;
}

function Figures({ line }: Pick<Props, 'line'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const figures = [
    ['ordered', line.orderedPieces],
    ['expected', line.expectedQty],
    ['received', line.receivedQty],
  ] as const;
  return (
    <View style={styles.figures}>
      {figures.map(([name, pieces]) => {
        const { unit, qty } = amountOf(pieces, line, line.entry.unit);
        const unreadable = name === 'received' && line.fault;
        return (
          <View key={name} accessible style={styles.figure}>
            <Text variant="caption" tone="muted">
              {t(`receiving.check.${name}`)}
            </Text>
            <Text variant="strong">
              {unreadable ? '–' : t(`common.quantity.${unit}`, { count: qty })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** Says what is wrong in one line of text: chips would move the steppers under a finger. */
function Heading({ line, onClose }: Pick<Props, 'line' | 'onClose'>) {
  const { t } = useTranslation();
  const differences = differencesOf(line).map(difference =>
    differenceText(difference, t, line.entry.unit),
  );
  return (
    <Row
      strong
      testID={`line-${line.sku}`}
      leading={<ProductPicture productId={line.productId} />}
      label={line.name}
      detail={differences.join(' · ') || line.sku}
      detailTone={differences.length > 0 ? 'warning' : 'muted'}
      value={<Icon name="chevron-up" tone="muted" />}
      onPress={onClose}
    />
  );
}

/** An opened line. Each key press is reported, so nothing is left in a field at Confirm. */
export function CountEditor({ line, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entry, fault } = line;
  const units = countingUnits(line);

  const unitSize = piecesOf({ unit: entry.unit, qty: 1 }, line);
  const most = mostOf(line);

  function switchUnit(unit: Unit) {
    const switched = withUnit(line, unit);
    if (switched) return onChange(switched);
    const words = t(`common.unitWords.${unit}`, { count: 2 });
    notify(t('receiving.check.notWholeUnits', { units: words }), {
      tone: 'warning',
    });
  }

  return (
    <View>
      <Heading line={line} onClose={onClose} />
      <Cell style={styles.head}>
        <Figures line={line} />
        {units.length > 1 && (
          <Tabs
            label={t('receiving.check.unit')}
            options={units.map(value => ({
              value,
              label: t(`common.units.${value}`),
            }))}
            value={entry.unit}
            onChange={switchUnit}
          />
        )}
      </Cell>
      {countFields.map(field => {
        const label = t(`receiving.check.fields.${field}`);
        const cause = fault?.field === field ? fault.cause : undefined;
        return (
          <Row
            key={field}
            label={label}
            detail={
              cause &&
              t(
                `receiving.check.faults.${cause === 'too_many' ? field : cause}`,
              )
            }
            detailTone="danger"
            value={
              <Stepper
                label={label}
                value={entry[field]}
                max={Math.floor(most[field] / unitSize)}
                invalid={!!cause}
                onChangeText={typed => onChange(withTyped(entry, field, typed))}
              />
            }
          />
        );
      })}
      <View style={styles.edge} />
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  // Shows where the opened line ends and the next begins.
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: space.xs,
    backgroundColor: tones.accent.color,
  },
  head: { gap: space.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1 },
}));
