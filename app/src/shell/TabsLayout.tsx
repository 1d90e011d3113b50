import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useIsWide } from '@/ui';
import { TabBar } from './navigation';

export function TabsLayout(): ReactNode {
  const isWide = useIsWide();
  return <Tabs screenOptions={{ headerShown: false }} detachInactiveScreens tabBar={() => !isWide && <TabBar />} />;
}
