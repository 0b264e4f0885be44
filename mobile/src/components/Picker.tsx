import { useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Picker as SystemPicker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';

import {
  fontFamily,
  makeStyles,
  radius,
  size,
  space,
  typography,
  useTheme,
} from '@/theme';

import { Button } from './Button';
import type { ChoiceProps } from './Choices';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { Sheet } from './Sheet';

interface Props<Value> extends Omit<ChoiceProps<Value>, 'value'> {
  value: Value | undefined;
  error?: string | false;
}

/** A row of a Section that opens the system's own list of options. */
export function Picker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  error,
}: Props<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [wheelOpen, setWheelOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const items = chosen
    ? options
    : [{ value: '', label: t('common.field.choose') }, ...options];
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <SystemPicker<string | number>
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={chosen?.value ?? ''}
      onValueChange={picked => {
        // Browsers hand every value back as text.
        const option = options.find(
          each => String(each.value) === String(picked),
        );
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.muted}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.dropdown}
    >
      {items.map(item => (
        <SystemPicker.Item key={item.value} {...item} />
      ))}
    </SystemPicker>
  );

  return (
    <View>
      {isWheel ? (
        <>
          <Row
            label={label}
            value={(chosen ?? items[0])?.label}
            chevron
            onPress={() => setWheelOpen(true)}
          />
          <Sheet
            open={wheelOpen}
            title={label}
            onClose={() => setWheelOpen(false)}
          >
            {picker}
            <Button
              label={t('common.done')}
              onPress={() => setWheelOpen(false)}
            />
          </Sheet>
        </>
      ) : (
        <Row label={label} trailing={picker} />
      )}
      <FieldError error={error} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  wheelItem: { color: colors.text },
  dropdown: {
    width: 180 * Math.min(1.6, PixelRatio.getFontScale()),
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderWidth: 0,
    borderRadius: radius.card,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
