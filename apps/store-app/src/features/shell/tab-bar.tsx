import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/i18n';
import { fontFamily, useTheme } from '@/theme';

interface Tab {
  name: 'leads' | 'quotes' | 'orders' | 'sales' | 'cockpit' | 'health' | 'me';
  icon: LucideIcon;
}

export function TabBar({ tabs }: { tabs: Tab[] }) {
  const t = useT();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: theme.page },
        tabBarActiveTintColor: theme.accent,
        tabBarInactiveTintColor: theme.muted,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600', fontFamily },
        tabBarStyle: {
          height: 60 + bottom,
          paddingTop: 2,
          backgroundColor: theme.surface,
          borderColor: theme.border,
        },
      }}
    >
      {tabs.map(({ name, icon: Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`shell.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon size={22} color={focused ? theme.accent : theme.muted} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
