import { isStaff } from '@dental/core/accounts';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CartTabButton } from '@/components/shell/CartTabButton';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';
import { colors, fonts, sizes, typeScale } from '@/theme';

const BAR_HEIGHT = 62;
const [fontSize, lineHeight] = typeScale.caption;

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    // A browser names the tab from what it shows; iOS would add its own English words to the title.
    tabBarAccessibilityLabel: Platform.OS === 'web' ? undefined : title,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={25} color={focused ? 'accent' : 'muted'} />,
  };
}

export default function TabsLayout(): ReactElement {
  const { t } = useLocale();
  const role = useProfile()?.role ?? 'student';
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = Math.max(0, (useWindowDimensions().width - sizes.column) / 2);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.deep,
        tabBarInactiveTintColor: colors.muted,
        tabBarHideOnKeyboard: true,
        // Five labels in a bar of fixed height have no room to grow.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize, lineHeight },
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingHorizontal,
          backgroundColor: colors.band,
          borderColor: colors.line,
        },
      }}
    >
      <Tabs.Protected guard={!isStaff(role)}>
        <Tabs.Screen name="index" options={tab(t('tabs.home'), 'home')} />
        <Tabs.Screen name="kits" options={tab(t('tabs.kits'), 'medkit')} />
        <Tabs.Screen
          name="cart"
          options={{ ...tab(t('tabs.cart'), 'cart'), tabBarButton: (props) => <CartTabButton {...props} /> }}
        />
        <Tabs.Screen name="orders" options={tab(t('tabs.orders'), 'receipt')} />
      </Tabs.Protected>
      <Tabs.Protected guard={isStaff(role)}>
        <Tabs.Screen name="queue" options={tab(t('tabs.queue'), 'file-tray-full')} />
      </Tabs.Protected>
      <Tabs.Protected guard={role === 'manager'}>
        <Tabs.Screen name="catalog" options={tab(t('tabs.catalog'), 'pricetags')} />
      </Tabs.Protected>
      <Tabs.Screen name="profile" options={tab(t('tabs.profile'), 'person')} />
    </Tabs>
  );
}
