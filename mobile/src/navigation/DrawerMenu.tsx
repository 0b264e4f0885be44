import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row, Section, Text } from '@/components';
import { space } from '@/theme';

import { type MenuEntry, menus, personalMenu } from './menus';

const slideMs = 300;

export interface MenuProps {
  role: keyof typeof menus;
  userName: string;
  locationName: string;
  onSignOut(): unknown;
}

export function DrawerMenu({
  role,
  userName,
  locationName,
  onSignOut,
  onOpen,
}: MenuProps & { onOpen(route: MenuEntry['route']): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closed = useDrawerStatus() === 'closed';
  const [slidAway, setSlidAway] = useState(closed);

  useEffect(() => {
    const timer = setTimeout(setSlidAway, closed ? slideMs : 0, closed);
    return () => clearTimeout(timer);
  }, [closed]);

  // A closed drawer only lies off screen, where the Tab key would still reach it.
  if (closed && slidAway) return null;

  const entryRow = ({ route, label, ...emblem }: MenuEntry) => (
    <Row
      key={route}
      {...emblem}
      label={t(label)}
      onPress={() => onOpen(route)}
    />
  );

  return (
    <ScrollView
      role="navigation"
      aria-label={t('common.menu')}
      aria-hidden={closed}
      contentContainerStyle={[
        styles.menu,
        {
          paddingTop: insets.top + space.xl,
          paddingBottom: insets.bottom + space.lg,
        },
      ]}
    >
      <View style={styles.person}>
        <Text variant="title">{userName}</Text>
        <Text variant="callout" tone="muted">
          {locationName}
        </Text>
      </View>
      <Section>{menus[role].map(entryRow)}</Section>
      <View style={styles.spacer} />
      <Section>
        {personalMenu.map(entryRow)}
        <Row
          icon="logout"
          tone="danger"
          label={t('common.signOut')}
          onPress={onSignOut}
        />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg },
  person: { paddingHorizontal: space.lg },
  spacer: { flex: 1 },
});
